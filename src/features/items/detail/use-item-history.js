import { keepPreviousData } from '@tanstack/react-query';
import { useSession, useSessionState } from '../../../store/hooks.js';
import { useServerQuery } from '../../../store/server-hooks.js';
import { createHistoryEntries } from './history-entries.js';

/** A query whose data is `{ entries, hasMore }` for the item's latest `movementLimit` movements. */
export function useItemHistory(item, movementLimit) {
  const { services } = useSession();
  const hasPendingChanges = useSessionState(state => state.pendingCount > 0);
  const quantities = item.placements.map(({ id, quantity }) => [id, quantity]);

  async function fetchHistory() {
    const movements = await services.database.listDocuments(
      `inventories/${item.ownerId}/stockMovements`,
      {
        where: [['itemId', '==', item.id]],
        orderBy: ['createdAt', 'desc'],
        limit: movementLimit,
      },
    );
    return {
      entries: createHistoryEntries(movements),
      hasMore: movements.length === movementLimit,
    };
  }

  // The server writes the history, so it is read again once a quantity change has synced.
  return useServerQuery({
    queryKey: ['itemHistory', item.id, movementLimit, quantities],
    queryFn: fetchHistory,
    enabled: !hasPendingChanges,
    placeholderData: keepPreviousData,
  });
}
