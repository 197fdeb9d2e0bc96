import mapValues from 'lodash/mapValues.js';

/**
 * Everything that the sync loop awaits. After `closeRemote` each call rejects,
 * so a late response cannot write to the storage of a signed-out user.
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
    yieldToEventLoop: () => new Promise(resolve => setTimeout(resolve, 0)),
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
