import isEqual from 'lodash/isEqual.js';
import { selectItem } from '../store/selectors.js';
import { createSearchDocument } from '../store/search/document-fields.js';
import {
  getDocument,
  removeDocument,
  setDocument,
} from '../store/search/search-index.js';

// Half of a 60 Hz frame, so touches are handled between slices.
const SLICE_DURATION_MS = 8;
// An open search runs and renders again at each update, which takes far longer than a slice.
// Counting slices instead of time keeps those renders from displacing the indexing on a slow phone.
const SLICES_PER_PROGRESS_UPDATE = 100;

// Unlike selectItemIds, this leaves the visibility check of each item to the slices.
function listStoredItemIds(inventory) {
  return inventory
    .listReplicas()
    .flatMap(replica => replica.listRecords('items').map(item => item.id));
}

/** Returns whether the index changed. A quantity change leaves it as it is. */
function updateItem(index, inventory, itemId) {
  const item = selectItem(inventory, itemId);
  const searchDocument = item ? createSearchDocument(item) : undefined;
  if (isEqual(searchDocument, getDocument(index, itemId))) {
    return false;
  }
  if (searchDocument) {
    setDocument(index, searchDocument);
  } else {
    removeDocument(index, itemId);
  }
  return true;
}

/** Builds the session's search index in slices and keeps it current. Returns the stop function. */
export function startSearchIndexer({ inventory, searchStore }) {
  const pendingItemIds = new Set();
  let sliceCount = 0;
  let timeoutId = null;
  let hasChanged = false;

  function runSlice() {
    const { index, isIndexing: wasIndexing } = searchStore.getState();
    const deadline = Date.now() + SLICE_DURATION_MS;
    for (const itemId of pendingItemIds) {
      pendingItemIds.delete(itemId);
      hasChanged = updateItem(index, inventory, itemId) || hasChanged;
      if (Date.now() >= deadline) {
        break;
      }
    }
    if (pendingItemIds.size > 0) {
      timeoutId = setTimeout(runSlice, 0);
      if (sliceCount % SLICES_PER_PROGRESS_UPDATE === 0) {
        searchStore.setState({ isIndexing: true });
      }
      sliceCount += 1;
      return;
    }
    timeoutId = null;
    sliceCount = 0;
    if (hasChanged || wasIndexing) {
      hasChanged = false;
      searchStore.setState({ isIndexing: false });
    }
  }

  function enqueueItems(itemIds) {
    itemIds.forEach(itemId => pendingItemIds.add(itemId));
    timeoutId ??= setTimeout(runSlice, 0);
  }

  const unsubscribe = inventory.subscribe(({ itemIds }) =>
    enqueueItems(itemIds),
  );
  // Listing every item is deferred too, until the first screen has rendered.
  const startTimeoutId = setTimeout(
    () => enqueueItems(listStoredItemIds(inventory)),
    0,
  );

  return function stopSearchIndexer() {
    unsubscribe();
    clearTimeout(startTimeoutId);
    clearTimeout(timeoutId);
  };
}
