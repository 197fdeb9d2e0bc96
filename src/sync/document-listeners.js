import isEqual from 'lodash/isEqual.js';
import noop from 'lodash/noop.js';
import { getActivePlan } from '#domain/plans';
import { getRetryDelayMs } from './serial-loop.js';

/** A Firestore listener ends on its first error, so this one subscribes again. */
function watchDocument(database, path, onData, onError = noop) {
  let attemptCount = 0;
  let retryTimer;
  let unsubscribe;

  function handleData(data) {
    attemptCount = 0;
    onData(data);
  }

  function handleError(error) {
    attemptCount += 1;
    retryTimer = setTimeout(openListener, getRetryDelayMs(attemptCount));
    onError(error);
  }

  function openListener() {
    unsubscribe = database.subscribeToDocument(path, handleData, handleError);
  }

  openListener();
  return () => {
    clearTimeout(retryTimer);
    unsubscribe();
  };
}

/**
 * Keeps the stored profile, plan and access current, and calls `requestSync`
 * when an accessible inventory changes.
 */
export function startDocumentListeners(
  { userId, state, replicas, clock },
  { database, remote, requestSync, onAccessDenied, onAccountDeleted },
) {
  let inventoryStopFunctions = [];

  function handleProfile(confirmedProfile) {
    if (confirmedProfile) {
      state.updateAccount({ confirmedProfile });
    }
  }

  function handleEntitlement(entitlement) {
    const plan = getActivePlan(entitlement, clock.getTime());
    state.updateAccount({ entitlement, plan });
  }

  function handleAccess(access) {
    if (!access) {
      onAccountDeleted();
      return;
    }
    if (!isEqual(access, state.store.getState().access)) {
      replicas.applyAccess(access);
    }
    state.updateAccount({ access, isAccessConfirmed: true });
    inventoryStopFunctions.forEach(stop => stop());
    inventoryStopFunctions = access.ownerIds.map(ownerId =>
      watchDocument(database, `inventories/${ownerId}`, requestSync),
    );
    requestSync();
  }

  /** Reads the document directly, because a listener can lag or stay silent. */
  async function refreshAccess() {
    const previousAccess = state.store.getState().access;
    const access = await remote.getDocument(`access/${userId}`);
    // A snapshot that arrived during the request may be the newer of the two.
    if (state.store.getState().access === previousAccess) {
      handleAccess(access);
    }
  }

  function handleAccessError(error) {
    if (error.code === 'permission-denied') {
      onAccessDenied();
    }
  }

  const stopFunctions = [
    watchDocument(database, `users/${userId}`, handleProfile),
    watchDocument(database, `entitlements/${userId}`, handleEntitlement),
    watchDocument(
      database,
      `access/${userId}`,
      handleAccess,
      handleAccessError,
    ),
  ];
  return {
    refreshAccess,
    stopListeners: () =>
      stopFunctions.concat(inventoryStopFunctions).forEach(stop => stop()),
  };
}
