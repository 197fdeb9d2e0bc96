/** What the Functions SDK throws when a request gets no response. */
export function createNetworkError() {
  return Object.assign(new Error('internal [0]'), {
    code: 'functions/internal',
  });
}

/**
 * One device's `backend` and `database` services over a memory server.
 * `functions` maps the name of any other callable to `data => response`.
 */
export function createFakeBackend({ server, network, userId, functions }) {
  let isOnline = true;
  network.subscribe(value => {
    isOnline = value;
  });
  const handlers = {
    commitChanges: data => server.commitChanges(userId, data),
    getSharedOrganizer: data => server.getSharedOrganizer(userId, data),
    ...functions,
  };

  async function sendRequest(handleRequest) {
    if (!isOnline) {
      throw createNetworkError();
    }
    return handleRequest();
  }

  function subscribeToDocument(path, onData) {
    function deliverDocument() {
      if (isOnline) {
        onData(server.getDocument(path) ?? null);
      }
    }
    const stopFunctions = [
      server.subscribeToDocument(path, deliverDocument),
      network.subscribe(deliverDocument),
    ];
    return () => stopFunctions.forEach(stop => stop());
  }

  return {
    backend: {
      callFunction: (name, data) => sendRequest(() => handlers[name](data)),
      getFunctionUrl: name => `https://functions.test/${name}`,
    },
    database: {
      subscribeToDocument,
      getDocument: path => sendRequest(() => server.getDocument(path) ?? null),
      listDocuments: (path, query) =>
        sendRequest(() => server.listDocuments(path, query)),
      updateDocument: (path, fields) =>
        sendRequest(() =>
          server.setDocument(path, { ...server.getDocument(path), ...fields }),
        ),
    },
  };
}
