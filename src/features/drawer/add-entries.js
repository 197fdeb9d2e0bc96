import memoize from 'lodash/memoize.js';
import { v4 as createUuid } from 'uuid';
import {
  createDelete,
  createPlacementRemoval,
  createQuantityAdjustment,
  createQuantityCount,
  createUpsert,
} from '#domain/changes';
import { isActive } from '#domain/records';
import { normalizeName } from '#domain/text';
import { submitChanges } from '../../store/actions/submit.js';
import { findPlacement, selectItem } from '../../store/selectors.js';
import { findReplica } from '../../store/selectors/records.js';

// Each submission compares the name of every item, and Unicode normalization is slow.
const getNameKey = memoize(normalizeName);

/**
 * Adds `entries` (`{ name, quantity, item? }`) to `drawer` as one change group.
 * An entry with an `item`, or with the name of one, adds to that item's stock.
 */
export function addEntries(session, drawer, entries) {
  const itemsByName = indexMatchingItems(session.inventory, drawer, entries);
  const additions = entries.map(entry => {
    const item = entry.item ?? itemsByName.get(getNameKey(entry.name));
    return item
      ? createStockAddition(item, drawer.id, entry.quantity)
      : createItemAddition(entry, drawer.id);
  });
  const result = submitChanges(session, {
    ownerId: drawer.ownerId,
    description: `Add ${entries.map(({ name }) => `“${name}”`).join(', ')}`,
    changes: additions.flatMap(addition => addition.changes),
    undoChanges: additions.map(addition => addition.undoChange),
  });
  return {
    ...result,
    itemIds: additions.map(addition => addition.itemId),
    newItemCount: additions.filter(addition => addition.isNewItem).length,
  };
}

/** Among items of the same name, one that is already in `drawer` takes precedence. */
function indexMatchingItems(inventory, drawer, entries) {
  const nameKeys = new Set(entries.map(({ name }) => getNameKey(name)));
  const items = findReplica(inventory, 'drawers', drawer.id)
    .listRecords('items')
    .filter(record => isActive(record) && nameKeys.has(getNameKey(record.name)))
    .map(({ id }) => selectItem(inventory, id))
    .filter(Boolean);
  const itemsInDrawer = items.filter(item => findPlacement(item, drawer.id));
  return new Map(
    [...items, ...itemsInDrawer].map(item => [getNameKey(item.name), item]),
  );
}

function createItemAddition({ name, quantity }, drawerId) {
  const itemId = createUuid();
  return {
    itemId,
    isNewItem: true,
    changes: [
      createUpsert('items', itemId, { name }),
      createQuantityCount({ itemId, drawerId, quantity }),
    ],
    undoChange: createDelete('items', itemId),
  };
}

function createStockAddition(item, drawerId, quantity) {
  const location = { itemId: item.id, drawerId };
  return {
    itemId: item.id,
    isNewItem: false,
    changes: [createQuantityAdjustment({ ...location, delta: quantity })],
    undoChange: findPlacement(item, drawerId)
      ? createQuantityAdjustment({ ...location, delta: -quantity })
      : createPlacementRemoval(location),
  };
}
