import { createStore } from 'zustand/vanilla';
import { createSearchIndex } from './search-index.js';

/** The index is modified in place; each new state object announces a change to it. */
export function createSearchStore() {
  return createStore(() => ({
    index: createSearchIndex([]),
    isIndexing: true,
  }));
}
