import uniqBy from 'lodash/uniqBy.js';
import { normalizeName } from '#domain/text';
import { useLocalValue } from '../../store/hooks.js';

const MAX_RECENT_QUERY_COUNT = 8;

export function useRecentSearches() {
  const [recentQueries, setRecentQueries] = useLocalValue('recentSearches', []);

  function addRecentQuery(query) {
    const queries = [query.trim(), ...recentQueries].filter(Boolean);
    setRecentQueries(
      uniqBy(queries, normalizeName).slice(0, MAX_RECENT_QUERY_COUNT),
    );
  }

  return { recentQueries, addRecentQuery, setRecentQueries };
}
