import pick from 'lodash/pick.js';
import { v4 as createUuid } from 'uuid';
import {
  createDelete,
  createQuantityCount,
  createQuantityMove,
  createRestore,
  createUpsert,
} from '#domain/changes';
import { isActive } from '#domain/records';
import { itemFieldsSchema } from '#domain/schemas';
import { normalizeName } from '#domain/text';
import {
  selectCategories,
  selectDrawer,
  selectItem,
  selectRecord,
} from '../selectors.js';
import { findReplica } from '../selectors/records.js';
import {
  refuseMissingRecord,
  submitChanges,
  submitItemEdits,
  submitRecordChanges,
} from './submit.js';

/** `placements` is a list of `{ drawerId, quantity }`. */
export function createItem(
  session,
  { ownerId = session.userId, fields, placements = [] },
) {
  const itemId = createUuid();
  const result = submitChanges(session, {
    ownerId,
    description: `Add “${fields.name}”`,
    changes: [
      createUpsert('items', itemId, fields),
      ...placements.map(({ drawerId, quantity }) =>
        createQuantityCount({ itemId, drawerId, quantity }),
      ),
    ],
    undoChanges: [createDelete('items', itemId)],
  });
  return result.refusal ? result : { ...result, itemId };
}

export function editItem(session, itemId, changes) {
  return submitRecordChanges(session, 'items', itemId, item => ({
    description: `Edit “${item.name}”`,
    changes,
  }));
}

export function deleteItems(session, itemIds) {
  const items = itemIds.map(itemId =>
    selectRecord(session.inventory, 'items', itemId),
  );
  if (items.includes(null)) {
    return refuseMissingRecord(session, 'items');
  }
  const edits = items.map(item => ({
    item,
    changes: [createDelete('items', item.id)],
    undoChanges: [createRestore('items', item.id)],
  }));
  return submitItemEdits(session, 'Delete', edits);
}

/** An item whose organizers were all deleted after it comes back in Unsorted. */
function createUnsortedMoves(inventory, itemId) {
  const drawerIds = findReplica(inventory, 'items', itemId)
    .listRecords('placements', 'itemId', itemId)
    .filter(isActive)
    .map(placement => placement.drawerId);
  if (drawerIds.some(id => id === null || selectDrawer(inventory, id))) {
    return [];
  }
  return drawerIds.map(fromDrawerId =>
    createQuantityMove({ itemId, fromDrawerId, toDrawerId: null }),
  );
}

export function restoreItem(session, itemId) {
  return submitRecordChanges(session, 'items', itemId, item => ({
    description: `Restore “${item.name}”`,
    changes: [
      createRestore('items', itemId),
      ...createUnsortedMoves(session.inventory, itemId),
    ],
  }));
}

function findMatchingCategoryId(inventory, ownerId, category) {
  const match = selectCategories(inventory, ownerId).find(
    ({ name }) =>
      category && normalizeName(name) === normalizeName(category.name),
  );
  return match?.id ?? null;
}

/** Creates an item with the same details in a drawer of any owner. */
export function copyItem(session, { itemId, drawerId, quantity }) {
  const item = selectItem(session.inventory, itemId);
  const drawer = selectDrawer(session.inventory, drawerId);
  if (!item || !drawer) {
    return refuseMissingRecord(session, item ? 'drawers' : 'items');
  }
  return createItem(session, {
    ownerId: drawer.ownerId,
    fields: {
      ...pick(item, Object.keys(itemFieldsSchema.shape)),
      categoryId: findMatchingCategoryId(
        session.inventory,
        drawer.ownerId,
        item.category,
      ),
    },
    placements: [{ drawerId, quantity }],
  });
}
