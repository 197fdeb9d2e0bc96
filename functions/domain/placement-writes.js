// A placement whose drawer no longer exists is a tombstone that keeps its quantity
// and names a `successor`. A late change applies to the tombstone, and the
// difference is forwarded along the chain of successors.
//
// A placement whose whole stock was moved is an empty tombstone with `movedTo`. A
// late debit follows the stock there, instead of stopping at 0.

import { getCurrentDrawerId } from './drawers.js';
import { getPlacementId } from './placements.js';
import { createRecord, isActive } from './records.js';

function createEmptyPlacement(itemId, drawerId, timestamp) {
  return createRecord(
    getPlacementId(itemId, drawerId),
    { itemId, drawerId, quantity: 0, countedAt: null, deletedAt: timestamp },
    timestamp,
  );
}

function activatePlacement({ movedTo, ...placement }) {
  return { ...placement, deletedAt: null };
}

/** Returns the placement to change, or an empty tombstone when none is stored. */
export function resolvePlacement(transaction, itemId, drawerId) {
  const emptyPlacement = createEmptyPlacement(
    itemId,
    drawerId,
    transaction.timestamp,
  );
  const placement =
    transaction.getRecord('placements', emptyPlacement.id) ?? emptyPlacement;
  if (isActive(placement)) {
    return placement;
  }
  const currentDrawerId = getCurrentDrawerId(transaction, drawerId);
  if (currentDrawerId !== drawerId) {
    const successor = placement.successor ?? { drawerId: currentDrawerId };
    return { ...placement, successor };
  }
  // Stock that was forwarded while the organizer was deleted stays in Unsorted.
  return placement.successor ? emptyPlacement : placement;
}

export function resolveSuccessor(transaction, { itemId, successor }) {
  return resolvePlacement(transaction, itemId, successor.drawerId);
}

/** A count already includes every change made before it. */
export function isCountedAfter(placement, timestamp) {
  return placement.countedAt !== null && placement.countedAt > timestamp;
}

/**
 * `options.isActiveWhenEmpty` decides whether a `quantity` of 0 leaves the item
 * listed in the drawer. By default the placement keeps its current state.
 */
export function writeQuantity(transaction, placement, quantity, options = {}) {
  const { timestamp } = transaction;
  const { isActiveWhenEmpty = isActive(placement) } = options;
  const shouldBeActive =
    !placement.successor && (quantity > 0 || isActiveWhenEmpty);
  const tombstone = {
    ...placement,
    deletedAt: placement.deletedAt ?? timestamp,
  };
  transaction.putRecord('placements', {
    ...(shouldBeActive ? activatePlacement(placement) : tombstone),
    quantity,
    updatedAt: Math.max(placement.updatedAt, timestamp),
  });
  if (placement.successor) {
    const successor = resolveSuccessor(transaction, placement);
    addQuantity(transaction, successor, quantity - placement.quantity, options);
  }
}

export function addQuantity(transaction, placement, delta, options) {
  if (isCountedAfter(placement, transaction.timestamp)) {
    return;
  }
  const { itemId, movedTo } = placement;
  if (movedTo && delta < 0 && placement.quantity === 0) {
    const destination = resolvePlacement(transaction, itemId, movedTo.drawerId);
    addQuantity(transaction, destination, delta);
  } else {
    const quantity = Math.max(0, placement.quantity + delta);
    writeQuantity(transaction, placement, quantity, options);
  }
}

/** `movedTo` only ever names an active placement, so following it cannot loop. */
export function linkMovedPlacement(
  transaction,
  { itemId, fromDrawerId, toDrawerId },
) {
  const source = resolvePlacement(transaction, itemId, fromDrawerId);
  const destination = resolvePlacement(transaction, itemId, toDrawerId);
  if (!isActive(source) && isActive(destination)) {
    transaction.putRecord('placements', {
      ...source,
      movedTo: { drawerId: toDrawerId },
    });
  }
}

/** Adds the stock of the active `placement` to `drawerId` and makes that its successor. */
export function forwardPlacement(transaction, placement, drawerId) {
  const { timestamp } = transaction;
  const updatedAt = Math.max(placement.updatedAt, timestamp);
  const successor = resolvePlacement(transaction, placement.itemId, drawerId);
  transaction.putRecord('placements', {
    ...placement,
    successor: { drawerId },
    updatedAt,
    deletedAt: timestamp,
  });
  transaction.putRecord('placements', {
    ...activatePlacement(successor),
    quantity: successor.quantity + placement.quantity,
    updatedAt: Math.max(successor.updatedAt, updatedAt),
  });
}
