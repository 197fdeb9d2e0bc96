import { createStore, entries, promisifyRequest } from 'idb-keyval';
import memoize from 'lodash/memoize.js';

// localStorage is too small for a large inventory and IndexedDB is
// asynchronous. Values are therefore read from memory and persisted in
// IndexedDB, and writes still uncommitted at unload are journaled in localStorage.
const JOURNAL_KEY = 'drawerdex-storage-journal';

function commitWrites(runTransaction, writes) {
  return runTransaction('readwrite', objectStore => {
    for (const { storageId, key, value } of writes) {
      if (value === null) {
        objectStore.delete([storageId, key]);
      } else {
        objectStore.put(value, [storageId, key]);
      }
    }
    return promisifyRequest(objectStore.transaction);
  });
}

async function replayJournal(runTransaction) {
  const writes = JSON.parse(localStorage.getItem(JOURNAL_KEY)) ?? [];
  await commitWrites(runTransaction, writes);
  localStorage.removeItem(JOURNAL_KEY);
}

function createWriteQueue(runTransaction) {
  const uncommittedWrites = [];

  async function flushWrites() {
    while (uncommittedWrites.length > 0) {
      const batch = [...uncommittedWrites];
      await commitWrites(runTransaction, batch);
      uncommittedWrites.splice(0, batch.length);
    }
  }

  window.addEventListener('pagehide', () =>
    localStorage.setItem(JOURNAL_KEY, JSON.stringify(uncommittedWrites)),
  );

  return function enqueueWrite(write) {
    uncommittedWrites.push(write);
    if (uncommittedWrites.length === 1) {
      queueMicrotask(flushWrites);
    }
  };
}

/** Loads the stored values and returns the synchronous `openStorage` service. */
export async function loadStorage() {
  const runTransaction = createStore('drawerdex-storage', 'values');
  await replayJournal(runTransaction);

  const getValues = memoize(() => new Map());
  for (const [[storageId, key], value] of await entries(runTransaction)) {
    getValues(storageId).set(key, value);
  }
  const enqueueWrite = createWriteQueue(runTransaction);

  return function openStorage(storageId) {
    const values = getValues(storageId);
    function remove(key) {
      values.delete(key);
      enqueueWrite({ storageId, key, value: null });
    }
    return {
      getString: key => values.get(key),
      set(key, value) {
        values.set(key, value);
        enqueueWrite({ storageId, key, value });
      },
      remove,
      getAllKeys: () => [...values.keys()],
      clearAll: () => [...values.keys()].forEach(remove),
    };
  };
}
