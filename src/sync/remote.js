import mapValues from 'lodash/mapValues.js';

/**
 * The server calls of the sync loop. After `closeRemote` their responses are
 * rejected, so a late one cannot write to the storage of a signed-out user.
 */
export function openRemote({ backend, database }) {
  let isOpen = true;

  function requireOpen() {
    if (!isOpen) {
      throw new Error('The sync loop was stopped');
    }
  }

  const calls = {
    callFunction: backend.callFunction,
    getDocument: database.getDocument,
    listDocuments: database.listDocuments,
    updateDocument: database.updateDocument,
  };
  const guardedCalls = mapValues(calls, call => async (...args) => {
    requireOpen();
    const response = await call(...args);
    requireOpen();
    return response;
  });

  function closeRemote() {
    isOpen = false;
  }

  return { ...guardedCalls, closeRemote };
}
