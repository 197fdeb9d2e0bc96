import sortBy from 'lodash/sortBy.js';
import unionBy from 'lodash/unionBy.js';
import { createStore } from 'zustand/vanilla';
import { createDefaultAccess } from '#domain/access';
import { getRefusalKey } from './storage-keys.js';

const ACCOUNT_KEY = 'account';

const INITIAL_ACCOUNT = {
  isAccessConfirmed: false,
  confirmedProfile: {
    theme: 'system',
    appLock: false,
    photoConsent: 'unasked',
  },
  pendingPreferences: {},
  entitlement: null,
  plan: 'free',
  lastSyncAt: null,
};

function deriveState(account) {
  return {
    ...account,
    profile: { ...account.confirmedProfile, ...account.pendingPreferences },
    hasSynced: account.lastSyncAt !== null,
  };
}

/** The observable account and sync status. Launch reads it from the device. */
export function createSyncState(
  storage,
  { userId, storedRefusals, pendingCount },
) {
  let account = {
    ...INITIAL_ACCOUNT,
    access: createDefaultAccess(userId),
    ...storage.readValue(ACCOUNT_KEY),
  };
  const store = createStore(() => ({
    ...deriveState(account),
    isOnline: true,
    pendingCount,
    lastSyncError: null,
    failedAttemptCount: 0,
    localRefusal: null,
    refusals: sortBy(storedRefusals, 'index'),
  }));

  function updateAccount(fields) {
    account = { ...account, ...fields };
    storage.writeValue(ACCOUNT_KEY, account);
    store.setState(deriveState(account));
  }

  function addRefusals(refusals) {
    for (const refusal of refusals) {
      storage.writeValue(getRefusalKey(refusal.index), refusal);
    }
    store.setState(state => ({
      refusals: unionBy(state.refusals, refusals, 'index'),
    }));
  }

  function dismissRefusals() {
    for (const refusal of store.getState().refusals) {
      storage.writeValue(getRefusalKey(refusal.index), undefined);
    }
    store.setState({ refusals: [] });
  }

  return { store, updateAccount, addRefusals, dismissRefusals };
}
