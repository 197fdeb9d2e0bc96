import {
  addQuantity,
  isCountedAfter,
  linkMovedPlacement,
  resolvePlacement,
  resolveSuccessor,
  writeQuantity,
} from './placement-writes.js';
import {
  checkItemIsActive,
  checkOrganizerIsNotDeleted,
} from './record-changes.js';
import { isActive } from './records.js';
import { RefusalError } from './refusals.js';
import {
  excludeNewerStock,
  getQuantityBeforeNextCount,
  reapplyNewerMovements,
  recordMovement,
} from './stock-movements.js';

const KEEP_WHEN_EMPTY = { isActiveWhenEmpty: true };
const REMOVE_WHEN_EMPTY = { isActiveWhenEmpty: false };

/** A deleted organizer hides its active placements; new ones go to Unsorted. */
function requirePlacement(transaction, itemId, drawerId) {
  checkItemIsActive(transaction, itemId);
  const placement = resolvePlacement(transaction, itemId, drawerId);
  if (isActive(placement)) {
    checkOrganizerIsNotDeleted(transaction, drawerId);
  }
  return placement;
}

export function applyAdjustment(transaction, { itemId, drawerId, delta }) {
  const placement = requirePlacement(transaction, itemId, drawerId);
  addQuantity(transaction, placement, delta, delta < 0 ? {} : KEEP_WHEN_EMPTY);
  if (delta !== 0) {
    recordMovement(transaction, placement, { kind: 'adjustment', delta });
  }
}

/** Returns the resulting change of quantity, which is 0 when a later count exists. */
function writeCount(transaction, placement, countedQuantity, options) {
  const { timestamp } = transaction;
  if (isCountedAfter(placement, timestamp)) {
    return 0;
  }
  const quantity = reapplyNewerMovements(
    transaction,
    placement,
    countedQuantity,
  );
  const countedPlacement = { ...placement, countedAt: timestamp };
  writeQuantity(transaction, countedPlacement, quantity, options);
  return quantity - placement.quantity;
}

export function applyCount(transaction, { itemId, drawerId, quantity }) {
  const placement = requirePlacement(transaction, itemId, drawerId);
  const isLatestChange = transaction.timestamp >= placement.updatedAt;
  const options = isLatestChange ? KEEP_WHEN_EMPTY : {};
  const delta = writeCount(transaction, placement, quantity, options);
  recordMovement(transaction, placement, { kind: 'count', delta, quantity });
}

/** A removal is a count of 0, so stock that was added after it stays in the drawer. */
export function applyRemoval(transaction, { itemId, drawerId }) {
  const placement = requirePlacement(transaction, itemId, drawerId);
  const delta = writeCount(transaction, placement, 0, REMOVE_WHEN_EMPTY);
  recordMovement(transaction, placement, {
    kind: 'removal',
    delta,
    quantity: 0,
  });
}

/** Returns the most that a move can debit, or null when the placement was removed. */
function getAvailableQuantity(transaction, placement) {
  if (isCountedAfter(placement, transaction.timestamp)) {
    return getQuantityBeforeNextCount(transaction, placement);
  }
  if (!placement.successor) {
    return isActive(placement)
      ? excludeNewerStock(transaction, placement)
      : null;
  }
  const successor = resolveSuccessor(transaction, placement);
  const successorQuantity = getAvailableQuantity(transaction, successor);
  return successorQuantity === null
    ? null
    : Math.min(placement.quantity, successorQuantity);
}

function writeMoveEntry(transaction, placement, fields, options) {
  addQuantity(transaction, placement, fields.delta, options);
  if (fields.delta !== 0) {
    recordMovement(transaction, placement, { kind: 'move', ...fields });
  }
}

export function applyMove(transaction, change) {
  const { itemId, fromDrawerId, toDrawerId, quantity } = change;
  checkItemIsActive(transaction, itemId);
  const source = resolvePlacement(transaction, itemId, fromDrawerId);
  const availableQuantity = getAvailableQuantity(transaction, source);
  const isAlreadyMoved =
    availableQuantity === null && source.movedTo?.drawerId === toDrawerId;
  if (isAlreadyMoved || fromDrawerId === toDrawerId) {
    return;
  }
  if (availableQuantity === null || (availableQuantity === 0 && quantity > 0)) {
    throw new RefusalError('stock-not-found');
  }
  const movedQuantity = Math.min(quantity ?? Infinity, availableQuantity);
  writeMoveEntry(
    transaction,
    source,
    { delta: -movedQuantity, otherDrawerId: toDrawerId },
    quantity === null ? REMOVE_WHEN_EMPTY : {},
  );
  writeMoveEntry(
    transaction,
    requirePlacement(transaction, itemId, toDrawerId),
    { delta: movedQuantity, otherDrawerId: fromDrawerId },
    KEEP_WHEN_EMPTY,
  );
  if (quantity === null) {
    linkMovedPlacement(transaction, change);
  }
}
