import { useInventory } from '../store/hooks.js';
import { selectDrawerSummary, selectOrganizer } from '../store/selectors.js';

function selectDrawerSummaries(inventory, organizerId) {
  const drawers = selectOrganizer(inventory, organizerId)?.drawers ?? [];
  return Object.fromEntries(
    drawers.map(({ id }) => [id, selectDrawerSummary(inventory, id)]),
  );
}

/** Returns the summary of each drawer of an organizer, keyed by drawer id. */
export function useDrawerSummaries(organizerId) {
  return useInventory(selectDrawerSummaries, organizerId);
}
