import { saveLayout } from './organizers.js';
import { moveStock, removePlacements } from './stock.js';
import { selectDrawerSummary } from '../selectors.js';

function applyTransfer(session, { fromDrawerIds, toDrawerId, shouldRemove }) {
  const placements = fromDrawerIds.flatMap(drawerId => {
    const itemIds =
      selectDrawerSummary(session.inventory, drawerId)?.itemIds ?? [];
    return itemIds.map(itemId => ({ itemId, drawerId }));
  });
  if (placements.length === 0) {
    return {};
  }
  if (shouldRemove) {
    return removePlacements(session, placements);
  }
  const moves = placements.map(({ itemId, drawerId }) => ({
    itemId,
    fromDrawerId: drawerId,
    toDrawerId,
    quantity: null,
  }));
  return moveStock(session, moves);
}

/**
 * Applies `draft.transfers`, each `{ fromDrawerIds, toDrawerId }` or
 * `{ fromDrawerIds, shouldRemove: true }`, then saves the layout. Returns false
 * after a refusal, with the earlier steps undone.
 */
export function saveDraft(session, draft, baseOrganizer) {
  const steps = [
    ...draft.transfers.map(transfer => () => applyTransfer(session, transfer)),
    () => saveLayout(session, baseOrganizer.id, draft, baseOrganizer),
  ];
  const results = [];
  for (const runStep of steps) {
    const result = runStep();
    if (result.refusal) {
      results.reverse().forEach(({ undo }) => undo?.());
      return false;
    }
    results.push(result);
  }
  return true;
}
