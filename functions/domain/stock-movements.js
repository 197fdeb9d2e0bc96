import clamp from 'lodash/clamp.js';
import sumBy from 'lodash/sumBy.js';

/**
 * Appends one entry to the item's history. `fields.kind` is 'adjustment', 'count',
 * 'removal' or 'move', and `fields.delta` is signed. A count or removal adds the
 * typed `quantity`; each of a move's two entries adds `otherDrawerId`.
 */
export function recordMovement(transaction, { itemId, drawerId }, fields) {
  const { groupId, userId, timestamp } = transaction;
  transaction.putRecord('stockMovements', {
    id: `${groupId}_${transaction.countWrites('stockMovements')}`,
    itemId,
    drawerId,
    userId,
    createdAt: timestamp,
    ...fields,
  });
}

/** Returns `drawerId` and the id of every drawer whose stock was forwarded to it. */
function listSourceDrawerIds(placements, drawerId) {
  const predecessorIds = placements
    .filter(({ successor }) => successor?.drawerId === drawerId)
    .flatMap(placement => listSourceDrawerIds(placements, placement.drawerId));
  return [drawerId, ...predecessorIds];
}

/** Oldest first. On a tie credits come first, so that a move never stops at 0 halfway. */
function listMovements(reader, { itemId, drawerId }) {
  const placements = reader.listRecords('placements', 'itemId', itemId);
  const drawerIds = listSourceDrawerIds(placements, drawerId);
  return reader
    .listRecords('stockMovements', 'itemId', itemId)
    .filter(movement => drawerIds.includes(movement.drawerId))
    .sort((a, b) => a.createdAt - b.createdAt || b.delta - a.delta);
}

function listNewerMovements(transaction, placement) {
  // Avoids reading the item's history in the usual case.
  if (placement.updatedAt <= transaction.timestamp) {
    return [];
  }
  return listMovements(transaction, placement).filter(
    movement => movement.createdAt > transaction.timestamp,
  );
}

/** Returns `countedQuantity` after the movements made later than the transaction. */
export function reapplyNewerMovements(transaction, placement, countedQuantity) {
  return listNewerMovements(transaction, placement).reduce(
    (quantity, { delta }) => Math.max(0, quantity + delta),
    countedQuantity,
  );
}

/** Returns the current quantity without the stock added later than the transaction. */
export function excludeNewerStock(transaction, placement) {
  const netDelta = sumBy(listNewerMovements(transaction, placement), 'delta');
  return clamp(placement.quantity - netDelta, 0, placement.quantity);
}

/** Returns the quantity that the first count after the transaction replaced. */
export function getQuantityBeforeNextCount(transaction, placement) {
  let quantity = 0;
  for (const movement of listMovements(transaction, placement)) {
    const isCount =
      'quantity' in movement && movement.drawerId === placement.drawerId;
    if (isCount && movement.createdAt > transaction.timestamp) {
      break;
    }
    quantity = isCount
      ? movement.quantity
      : Math.max(0, quantity + movement.delta);
  }
  return quantity;
}
