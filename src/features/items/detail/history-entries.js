import { formatNumber } from '../../../common/formatting.js';

// Adjustments that are at most this far apart form one entry.
const MAX_ADJUSTMENT_GAP_MS = 60_000;

/**
 * Reduces stock `movements`, newest first, to history entries. Consecutive
 * adjustments by one user in one drawer are summed, and a move appears once.
 */
export function createHistoryEntries(movements) {
  const entries = [];
  let previousMovement = null;
  for (const movement of movements) {
    if (previousMovement && areConsecutiveSteps(previousMovement, movement)) {
      entries.at(-1).delta += movement.delta;
    } else {
      entries.push({ ...movement });
    }
    previousMovement = movement;
  }
  return entries.filter(({ kind, delta }) =>
    kind === 'move' ? delta < 0 : kind === 'count' || delta !== 0,
  );
}

function areConsecutiveSteps(newer, older) {
  return (
    newer.kind === 'adjustment' &&
    older.kind === 'adjustment' &&
    newer.userId === older.userId &&
    newer.drawerId === older.drawerId &&
    newer.createdAt - older.createdAt <= MAX_ADJUSTMENT_GAP_MS
  );
}

/** Returns a sentence without its subject, such as "took 2 from A2". */
export function describeHistoryEntry(entry, getAddress) {
  const { kind, delta, quantity } = entry;
  const amount = formatNumber(Math.abs(delta));
  const address = getAddress(entry.drawerId);
  if (kind === 'move') {
    return `moved ${amount} from ${address} to ${getAddress(entry.otherDrawerId)}`;
  }
  if (kind === 'removal') {
    return `removed ${amount} from ${address}`;
  }
  const isInitialStock = delta > 0 && delta === quantity;
  if (kind === 'count' && !isInitialStock) {
    return `counted ${formatNumber(quantity)} in ${address}`;
  }
  return delta < 0
    ? `took ${amount} from ${address}`
    : `added ${amount} to ${address}`;
}
