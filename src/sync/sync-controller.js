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
  let listeners = null;

  /** Resolves when the loop is idle. A failure shows in `failedAttemptCount`. */
  async function requestSync() {
    await loop?.requestPass();
  }

  /** Like `requestSync`, and downloads the organizers shared with the user too. */
  function refreshShares() {
    currentShareIds.clear();
    return requestSync();
  }

  function requireOnline() {
    if (!store.getState().isOnline) {
      throw Object.assign(new Error('The device is offline'), {
        code: 'unavailable',
      });
    }
  }

  /** Resolves only when the device holds everything that the user can access now. */
  async function syncEverything() {
    requireOnline();
    await listeners.refreshAccess();
    await refreshShares();
    // The loop skips its pass when the connection has dropped meanwhile.
    requireOnline();
    const { lastSyncError } = store.getState();
    if (lastSyncError) {
      throw lastSyncError;
    }
  }

  function clearSyncError() {
    store.setState({ lastSyncError: null, failedAttemptCount: 0 });
  }

  async function runPassWhenOnline(remote) {
    const { isAccessConfirmed, isOnline } = store.getState();
    if (!isOnline) {
      return;
    }
    if (!isAccessConfirmed) {
      await listeners.refreshAccess();
    }
    await runSyncPass(localData, remote, currentShareIds);
    clearSyncError();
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

  function startSync({ onAccessDenied = noop, onAccountDeleted = noop } = {}) {
    const remote = openRemote(services);
    clearSyncError();
    loop = createSerialLoop({
      runPass: () => runPassWhenOnline(remote),
      onError: (lastSyncError, failedAttemptCount) =>
        store.setState({ lastSyncError, failedAttemptCount }),
    });
    listeners = startDocumentListeners(localData, {
      database: services.database,
      remote,
      requestSync,
      onAccessDenied,
      onAccountDeleted,
    });
    const stopFunctions = [
      loop.stopLoop,
      remote.closeRemote,
      services.network.subscribe(handleNetworkChange),
      services.appState.subscribe(handleAppStateChange),
      listeners.stopListeners,
    ];
    return () => stopFunctions.forEach(stop => stop());
  }

  return { startSync, requestSync, refreshShares, syncEverything };
}
