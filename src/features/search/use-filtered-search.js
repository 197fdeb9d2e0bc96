import { useMemo } from 'react';
import {
  useInventory,
  useSession,
  useSessionState,
} from '../../store/hooks.js';
import { useItemSearch } from '../../store/search/use-item-search.js';
import { createItemFilter, selectFilteredItemIds } from './search-filters.js';

/** Without a query, the category and low-stock filters list every item that passes them. */
export function useFilteredSearch(query, filters) {
  const isQueryBlank = query.trim() === '';
  const shouldListAll =
    isQueryBlank && (filters.categoryName !== null || filters.isLowStock);
  const { inventory } = useSession();
  const isVisible = useMemo(
    () => createItemFilter(inventory, filters),
    [inventory, filters],
  );
  const result = useItemSearch(query, { shouldListAll, isVisible });
  const itemIds =
    useInventory(selectFilteredItemIds, result.itemIds, filters) ??
    result.itemIds;
  const isDownloading = useSessionState(
    state => !state.hasSynced && state.isOnline,
  );
  return {
    query,
    filters,
    itemIds,
    matches: result.matches,
    unfilteredCount: result.itemIds.length,
    isIdle: isQueryBlank && !shouldListAll,
    isLoading: result.isIndexing || isDownloading,
  };
}
