import {
  createPlacementRemoval,
  createQuantityAdjustment,
  createQuantityCount,
  createQuantityMove,
} from '#domain/changes';
import { findPlacement, selectDrawer, selectItem } from '../selectors.js';
import {
  refuseMissingRecord,
  submitChanges,
  submitItemEdits,
} from './submit.js';

/** An adjustment of 0 lists the item in the drawer without changing its stock. */
function createEmptyPlacement(itemId, drawerId) {
  return createQuantityAdjustment({ itemId, drawerId, delta: 0 });
}

/**
 * `createEdit(currentQuantity)` returns `{ change, delta, description }`. Undo
 * sends the opposite delta, so it keeps what other people changed meanwhile.
 */
function submitQuantityChange(session, { itemId, drawerId }, createEdit) {
  const item = selectItem(session.inventory, itemId);
  if (!item) {
    return refuseMissingRecord(session, 'items');
  }
  const placement = findPlacement(item, drawerId);
  const { change, delta, description } = createEdit(placement?.quantity ?? 0);
  const location =
    selectDrawer(session.inventory, drawerId)?.address ?? 'Unsorted';
  return submitChanges(session, {
    ownerId: item.ownerId,
    description: `${description} of “${item.name}” in ${location}`,
    changes: [change],
    undoChanges: [
      placement
        ? createQuantityAdjustment({ itemId, drawerId, delta: -delta })
        : createPlacementRemoval({ itemId, drawerId }),
    ],
  });
}

export function adjustQuantity(session, { itemId, drawerId, delta }) {
  return submitQuantityChange(
    session,
    { itemId, drawerId },
    currentQuantity => ({
      change: createQuantityAdjustment({ itemId, drawerId, delta }),
      delta: Math.max(delta, -currentQuantity),
      description: delta < 0 ? `Take ${-delta}` : `Add ${delta}`,
    }),
  );
}

export function setQuantity(session, { itemId, drawerId, quantity }) {
  return submitQuantityChange(
    session,
    { itemId, drawerId },
    currentQuantity => ({
      change: createQuantityCount({ itemId, drawerId, quantity }),
      delta: quantity - currentQuantity,
      description: `Count ${quantity}`,
    }),
  );
}

function submitPlacementEdits(session, verb, requests, createEdit) {
  const items = requests.map(({ itemId }) =>
    selectItem(session.inventory, itemId),
  );
  if (items.includes(null)) {
    return refuseMissingRecord(session, 'items');
  }
  const edits = items.map((item, index) => ({
    item,
    ...createEdit(item, requests[index]),
  }));
  return submitItemEdits(session, verb, edits);
}

function createMoveEdit(item, move) {
  const { itemId, fromDrawerId, toDrawerId, quantity } = move;
  const sourceQuantity = findPlacement(item, fromDrawerId)?.quantity;
  const movedQuantity = Math.min(quantity ?? Infinity, sourceQuantity ?? 0);
  // An item in no drawer is shown in Unsorted without a placement to move.
  const sourceChanges =
    sourceQuantity === 0 ? [createEmptyPlacement(itemId, fromDrawerId)] : [];
  const reverseMove = createQuantityMove({
    itemId,
    fromDrawerId: toDrawerId,
    toDrawerId: fromDrawerId,
    quantity: findPlacement(item, toDrawerId) ? movedQuantity : null,
  });
  return {
    changes: [...sourceChanges, createQuantityMove(move)],
    undoChanges: [reverseMove],
  };
}

/** A move is `{ itemId, fromDrawerId, toDrawerId, quantity }`; null moves all. */
export function moveStock(session, moves) {
  return submitPlacementEdits(session, 'Move', moves, createMoveEdit);
}

function createRemovalEdit(item, { itemId, drawerId }) {
  const delta = findPlacement(item, drawerId)?.quantity ?? 0;
  // Without it, a placement in a deleted organizer would hide the item.
  const unsortedChanges =
    item.placements.length === 1 ? [createEmptyPlacement(itemId, null)] : [];
  return {
    changes: [createPlacementRemoval({ itemId, drawerId }), ...unsortedChanges],
    undoChanges: [createQuantityAdjustment({ itemId, drawerId, delta })],
  };
}

/** Removes each `{ itemId, drawerId }`. An item left in no drawer is Unsorted. */
export function removePlacements(session, placements) {
  return submitPlacementEdits(session, 'Remove', placements, createRemovalEdit);
}
