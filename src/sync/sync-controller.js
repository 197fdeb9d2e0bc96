import noop from 'lodash/noop.js';
import { startDocumentListeners } from './document-listeners.js';
import { openRemote } from './remote.js';
import { createSerialLoop } from './serial-loop.js';
import { runSyncPass } from './sync-pass.js';

/** Decides when the sync loop runs. Requests are ignored while it is stopped. */
export function createSyncController(localData, services) {
  const { store } = localData.state;
  const currentShareIds = new Set();
  let loop = null;

  /** Resolves when the loop is idle. A failure shows in `failedAttemptCount`. */
  async function requestSync() {
    await loop?.requestPass();
  }

  /** Like `requestSync`, and downloads the organizers shared with the user too. */
  function refreshShares() {
    currentShareIds.clear();
    return requestSync();
  }

  /** For a sync that the user asked for: it rejects when the sync fails. */
  async function syncEverything() {
    await refreshShares();
    const { isOnline, lastSyncError } = store.getState();
    if (!isOnline) {
      throw Object.assign(new Error('The device is offline'), {
        code: 'unavailable',
      });
    }
    if (lastSyncError) {
      throw lastSyncError;
    }
  }

  async function runPassWhenReady(remote) {
    const { isAccessConfirmed, isOnline } = store.getState();
    if (isAccessConfirmed && isOnline) {
      await runSyncPass(localData, remote, currentShareIds);
      store.setState({ lastSyncError: null, failedAttemptCount: 0 });
    }
  }

  function handleNetworkChange(isOnline) {
    store.setState({ isOnline });
    refreshShares();
  }

  function handleAppStateChange(appState) {
    if (appState === 'active') {
      refreshShares();
    }
  }

  function startSync({ onAccessDenied = noop } = {}) {
    const remote = openRemote(services);
    loop = createSerialLoop({
      runPass: () => runPassWhenReady(remote),
      onError: (lastSyncError, failedAttemptCount) =>
        store.setState({ lastSyncError, failedAttemptCount }),
    });
    const stopFunctions = [
      loop.stopLoop,
      remote.closeRemote,
      services.network.subscribe(handleNetworkChange),
      services.appState.subscribe(handleAppStateChange),
      startDocumentListeners(localData, {
        database: services.database,
        requestSync,
        onAccessDenied,
      }),
    ];
    return () => stopFunctions.forEach(stop => stop());
  }

  return { startSync, requestSync, refreshShares, syncEverything };
}
