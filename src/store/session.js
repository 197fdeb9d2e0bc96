import { createLocalData } from '../sync/local-data.js';
import { createSyncController } from '../sync/sync-controller.js';
import { openUserStorage } from '../sync/user-storage.js';
import { createInventory } from './inventory.js';
import { createLocalValueStore } from './local-values.js';
import { createSearchStore } from './search/search-store.js';

/** Opens one signed-in user's data from the device, without waiting for a network. */
export function createSession({
  userId,
  services,
  getDeviceTime = () => Date.now(),
}) {
  const storage = openUserStorage(services, userId);
  const inventory = createInventory(() => localData.replicas.listReplicas());
  const localData = createLocalData({
    userId,
    storage,
    getDeviceTime,
    onRecordsChange: inventory.publishWrites,
    onReplicasChange: inventory.publishReplicas,
  });
  return {
    userId,
    services,
    storage,
    localData,
    inventory,
    store: localData.state.store,
    localValues: createLocalValueStore(),
    searchStore: createSearchStore(),
    sync: createSyncController(localData, services),
  };
}
