import { keepPreviousData } from '@tanstack/react-query';
import { useSession, useSessionState } from '../../../store/hooks.js';
import { useServerQuery } from '../../../store/server-hooks.js';
import { createHistoryEntries } from './history-entries.js';

/** A query whose data is `{ entries, hasMore }` for the item's latest `entryLimit` entries. */
export function useItemHistory(item, entryLimit) {
  const { services } = useSession();
  const hasPendingChanges = useSessionState(state => state.pendingCount > 0);
  const quantities = item.placements.map(({ id, quantity }) => [id, quantity]);

  async function fetchHistory(movementLimit) {
    const movements = await services.database.listDocuments(
      `inventories/${item.ownerId}/stockMovements`,
      {
        where: [['itemId', '==', item.id]],
        orderBy: ['createdAt', 'desc'],
        limit: movementLimit,
      },
    );
    const entries = createHistoryEntries(movements);
    const hasMore = entries.length > entryLimit;
    // The oldest entry can lack the steps beyond movementLimit, so it must not be shown.
    if (!hasMore && movements.length === movementLimit) {
      return fetchHistory(movementLimit * 2);
    }
    return { entries: entries.slice(0, entryLimit), hasMore };
  }

  // The server writes the history, so it is read again once a quantity change has synced.
  return useServerQuery({
    queryKey: ['itemHistory', item.id, entryLimit, quantities],
    queryFn: () => fetchHistory(entryLimit * 2),
    enabled: !hasPendingChanges,
    placeholderData: keepPreviousData,
  });
}
