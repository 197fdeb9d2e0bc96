import { applyChangeGroup } from '#domain/apply-change-group';
import {
  createDelete,
  createPlacementRemoval,
  createQuantityAdjustment,
  createQuantityCount,
  createQuantityMove,
  createUpsert,
} from '#domain/changes';
import { isActive } from '#domain/records';
import { createWriteBuffer } from '#domain/write-buffer';
import { createInventory, getDrawerId, ORGANIZER_ID } from './factories.js';

export const ITEM_ID = 'item-1';
export const [A1, A2, A3, B1, B2, B3] = [
  'A1',
  'A2',
  'A3',
  'B1',
  'B2',
  'B3',
].map(address => getDrawerId(address));

const EMPTY_READER = { getRecord: () => undefined, listRecords: () => [] };

/**
 * A reader over the result of `createInventory(options)`. `applyChanges` stamps each
 * group 1000 ms after the previous one, or `ageMs` earlier than that.
 */
export function createDomainInventory(options) {
  const reader = createWriteBuffer(EMPTY_READER);
  let sequence = 0;

  function applyChanges(changes, { ageMs = 0, ...context } = {}) {
    sequence += 1;
    const { writes = [], refusal } = applyChangeGroup(
      reader,
      {
        queueId: 'queue-1',
        sequence,
        updatedAt: sequence * 1000 - ageMs,
        changes,
      },
      { userId: 'user-1', role: 'owner', organizerLimit: 25, ...context },
    );
    writes.forEach(({ table, record }) => reader.putRecord(table, record));
    return refusal;
  }

  /** Returns the quantity of ITEM_ID by drawer id, or 'Unsorted'. */
  function getStock() {
    const placements = reader.listRecords('placements', 'itemId', ITEM_ID);
    return Object.fromEntries(
      placements
        .filter(isActive)
        .map(({ drawerId, quantity }) => [drawerId ?? 'Unsorted', quantity]),
    );
  }

  createInventory(options).forEach(changes => applyChanges(changes));
  return { ...reader, applyChanges, getStock };
}

export function createStockedInventory(stock) {
  return createDomainInventory({ items: [{ stock }] });
}

export function buildAdjustment(drawerId, delta) {
  return [createQuantityAdjustment({ itemId: ITEM_ID, drawerId, delta })];
}

export function buildCount(drawerId, quantity) {
  return [createQuantityCount({ itemId: ITEM_ID, drawerId, quantity })];
}

export function buildMove(fromDrawerId, toDrawerId, quantity) {
  return [
    createQuantityMove({ itemId: ITEM_ID, fromDrawerId, toDrawerId, quantity }),
  ];
}

export function buildRemoval(drawerId) {
  return [createPlacementRemoval({ itemId: ITEM_ID, drawerId })];
}

/** Replaces `oldDrawerIds` with drawers in row A, given as `{ [id]: geometry }`. */
export function buildReplacement(oldDrawerIds, newDrawers) {
  return [
    ...oldDrawerIds.map(id => createDelete('drawers', id)),
    ...Object.entries(newDrawers).map(([id, geometry]) =>
      createUpsert('drawers', id, {
        organizerId: ORGANIZER_ID,
        qrCode: id,
        row: 0,
        ...geometry,
      }),
    ),
  ];
}

/** Merges A1 and A2 into the drawer with id 'merged'. */
export function buildMerge() {
  return buildReplacement([A1, A2], { merged: { col: 0, colSpan: 2 } });
}
