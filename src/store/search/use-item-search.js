import { useMemo } from 'react';
import { useStore } from 'zustand';
import { useSession } from '../hooks.js';
import { listDocumentIds, runQuery } from './search-index.js';

/**
 * Returns the ids of the items that match `query`, best first, and the `matches`
 * for createRangeFinder. The results are partial while `isIndexing` is true.
 * With `shouldListAll`, returns every item in natural name order instead.
 * `isVisible` is passed to runQuery.
 */
export function useItemSearch(
  query,
  { shouldListAll = false, isVisible } = {},
) {
  const searchState = useStore(useSession().searchStore);
  return useMemo(() => {
    const { index, isIndexing } = searchState;
    const { ids, matches } = shouldListAll
      ? { ids: listDocumentIds(index), matches: [] }
      : runQuery(index, query, isVisible);
    return { itemIds: ids, matches, isIndexing };
  }, [searchState, query, shouldListAll, isVisible]);
}
