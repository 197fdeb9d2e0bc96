import { getPlacementId } from './placements.js';

/** The most changes in one `commitChanges` request, and therefore in one group. */
export const MAX_BATCH_CHANGE_COUNT = 400;

/** Omits undefined values of `fields`, which the callable protocol would send as null. */
export function createUpsert(table, recordId, fields) {
  const definedFields = Object.fromEntries(
    Object.entries(fields).filter(([, value]) => value !== undefined),
  );
  return { op: 'upsert', table, recordId, fields: definedFields };
}

export function createDelete(table, recordId) {
  return { op: 'delete', table, recordId };
}

export function createRestore(table, recordId) {
  return { op: 'restore', table, recordId };
}

export function createQuantityAdjustment({ itemId, drawerId, delta }) {
  return { op: 'adjustQuantity', itemId, drawerId, delta };
}

export function createQuantityCount({ itemId, drawerId, quantity }) {
  return { op: 'setQuantity', itemId, drawerId, quantity };
}

/** A null `quantity` moves all of the stock and removes the source placement. */
export function createQuantityMove({
  itemId,
  fromDrawerId,
  toDrawerId,
  quantity = null,
}) {
  return { op: 'moveQuantity', itemId, fromDrawerId, toDrawerId, quantity };
}

export function createPlacementRemoval({ itemId, drawerId }) {
  return { op: 'removePlacement', itemId, drawerId };
}

/** Returns the `{ table, id }` of each record that `change` addresses. */
export function listChangeTargets(change) {
  if ('table' in change) {
    return [{ table: change.table, id: change.recordId }];
  }
  const drawerIds =
    change.op === 'moveQuantity'
      ? [change.fromDrawerId, change.toDrawerId]
      : [change.drawerId];
  return drawerIds.map(drawerId => ({
    table: 'placements',
    id: getPlacementId(change.itemId, drawerId),
  }));
}

/**
 * Returns `now`, raised above the `updatedAt` of every target record, so that an
 * edit wins over the values that its author saw even when the clock is slow.
 */
export function getGroupTimestamp(reader, changes, now) {
  const minTimestamps = changes
    .flatMap(listChangeTargets)
    .map(({ table, id }) => (reader.getRecord(table, id)?.updatedAt ?? 0) + 1);
  return Math.max(Math.round(now), ...minTimestamps);
}
