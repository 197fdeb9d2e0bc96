import { v4 as createUuid } from 'uuid';
import { createDelete, createRestore, createUpsert } from '#domain/changes';
import { getDrawerAddress } from '#domain/layout';
import { selectDrawerSummary, selectOrganizer } from '../selectors.js';
import { createDrawerInsert, createLayoutChanges } from './layout-diff.js';
import { moveStock } from './stock.js';
import {
  refuseMissingRecord,
  submitChanges,
  submitRecordChanges,
} from './submit.js';

export function createOrganizer(session, { drawers, ...fields }) {
  const organizerId = createUuid();
  const result = submitChanges(session, {
    ownerId: session.userId,
    description: `Create the organizer “${fields.name}”`,
    changes: [
      createUpsert('organizers', organizerId, fields),
      ...drawers.map(drawer => createDrawerInsert(organizerId, drawer)),
    ],
  });
  return result.refusal ? result : { organizerId };
}

export function updateOrganizer(session, organizerId, fields) {
  return submitRecordChanges(session, 'organizers', organizerId, organizer => ({
    description: `Edit “${organizer.name}”`,
    changes: [createUpsert('organizers', organizerId, fields)],
  }));
}

/**
 * Saves `layout`, which was edited from `baseOrganizer`. A drawer whose id is
 * not in `baseOrganizer` is new.
 */
export function saveLayout(session, organizerId, layout, baseOrganizer) {
  const changes = createLayoutChanges(baseOrganizer, layout);
  if (changes.length === 0) {
    return {};
  }
  return submitRecordChanges(session, 'organizers', organizerId, organizer => ({
    description: `Change the layout of “${organizer.name}”`,
    changes,
  }));
}

export function updateDrawer(session, drawerId, fields) {
  return submitRecordChanges(session, 'drawers', drawerId, drawer => ({
    description: `Edit drawer ${getDrawerAddress(drawer)}`,
    changes: [createUpsert('drawers', drawerId, fields)],
  }));
}

export function deleteOrganizer(session, organizerId) {
  return submitRecordChanges(session, 'organizers', organizerId, organizer => ({
    description: `Delete “${organizer.name}”`,
    changes: [createDelete('organizers', organizerId)],
    undoChanges: [createRestore('organizers', organizerId)],
  }));
}

export function restoreOrganizer(session, organizerId) {
  return submitRecordChanges(session, 'organizers', organizerId, organizer => ({
    description: `Restore “${organizer.name}”`,
    changes: [createRestore('organizers', organizerId)],
  }));
}

/** Deletes the sample organizer after moving its items to Unsorted. */
export function replaceSampleOrganizer(session, organizerId) {
  const organizer = selectOrganizer(session.inventory, organizerId);
  if (!organizer) {
    return refuseMissingRecord(session, 'organizers');
  }
  const moves = organizer.drawers.flatMap(drawer =>
    selectDrawerSummary(session.inventory, drawer.id).itemIds.map(itemId => ({
      itemId,
      fromDrawerId: drawer.id,
      toDrawerId: null,
      quantity: null,
    })),
  );
  const result = moveStock(session, moves);
  return result.refusal ? result : deleteOrganizer(session, organizerId);
}
