import { lightFormat } from 'date-fns/lightFormat';
import { createStore } from 'zustand/vanilla';
import { invalidateWrites } from './cache-invalidation.js';
import { createSelectorCache } from './selector-cache.js';

function getLocalDate() {
  return lightFormat(Date.now(), 'yyyy-MM-dd');
}

/**
 * What selectors read: the replicas, the local date and the cached results.
 * Records are modified in place so that an edit costs the same at any inventory
 * size; `store` only announces which items changed.
 */
export function createInventory(listReplicas) {
  const store = createStore(() => ({ itemIds: new Set() }));
  let batchedItemIds = null;

  function publishWrites(replica, writes) {
    if (writes.length === 0) {
      return;
    }
    const itemIds = invalidateWrites(inventory, { replica, writes });
    if (batchedItemIds) {
      itemIds.forEach(itemId => batchedItemIds.add(itemId));
    } else {
      store.setState({ itemIds });
    }
  }

  /**
   * Returns `runActions()` and announces its writes once, because every mounted
   * screen runs its selectors at each announcement. Calls must not be nested.
   */
  function batchUpdates(runActions) {
    const itemIds = new Set();
    batchedItemIds = itemIds;
    try {
      return runActions();
    } finally {
      batchedItemIds = null;
      store.setState({ itemIds });
    }
  }

  /** Announces that `changedReplicas` were added, removed or replaced. */
  function publishReplicas(changedReplicas) {
    inventory.cache = createSelectorCache();
    const items = changedReplicas.flatMap(replica =>
      replica.listRecords('items'),
    );
    store.setState({ itemIds: new Set(items.map(item => item.id)) });
  }

  function refreshDate() {
    if (inventory.today !== getLocalDate()) {
      inventory.today = getLocalDate();
      publishReplicas(listReplicas());
    }
  }

  const inventory = {
    store,
    subscribe: store.subscribe,
    today: getLocalDate(),
    cache: createSelectorCache(),
    listReplicas,
    publishWrites,
    batchUpdates,
    publishReplicas,
    refreshDate,
  };
  return inventory;
}
