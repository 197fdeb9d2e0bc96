import memoize from 'lodash/memoize.js';

/** An in-memory `files` service, with functions that add files and downloads. */
export function createFakeFiles() {
  const bytesByUri = new Map();
  const bytesByUrl = new Map();
  let temporaryFileCount = 0;

  function writeFile(uri, bytes) {
    bytesByUri.set(uri, bytes);
    return uri;
  }

  function readFile(uri) {
    if (!bytesByUri.has(uri)) {
      throw new Error(`No file exists at uri ${uri}`);
    }
    return bytesByUri.get(uri);
  }

  function createFile(content) {
    temporaryFileCount += 1;
    return writeFile(
      `file:///temporary/${temporaryFileCount}`,
      Uint8Array.from(Buffer.from(content)),
    );
  }

  function openDirectory(userId) {
    const prefix = `file:///users/${userId}/`;
    const listUris = () =>
      [...bytesByUri.keys()].filter(uri => uri.startsWith(prefix));
    return {
      findUri: jest.fn(async name =>
        bytesByUri.has(prefix + name) ? prefix + name : null,
      ),
      listNames: jest.fn(async () =>
        listUris().map(uri => uri.slice(prefix.length)),
      ),
      writeBytes: jest.fn(async (name, bytes) =>
        writeFile(prefix + name, bytes),
      ),
      copyFile: jest.fn(async (name, sourceUri) =>
        writeFile(prefix + name, readFile(sourceUri)),
      ),
      download: jest.fn(async (name, { url }) =>
        bytesByUrl.has(url)
          ? { status: 200, uri: writeFile(prefix + name, bytesByUrl.get(url)) }
          : { status: 404, uri: null },
      ),
      remove: jest.fn(async name => {
        bytesByUri.delete(prefix + name);
      }),
      erase: jest.fn(async () =>
        listUris().forEach(uri => bytesByUri.delete(uri)),
      ),
    };
  }

  return {
    files: {
      openDirectory: memoize(openDirectory),
      readBytes: jest.fn(async uri => readFile(uri)),
      readBase64: jest.fn(async uri =>
        Buffer.from(readFile(uri)).toString('base64'),
      ),
      upload: jest.fn(async () => ({ status: 200 })),
    },
    createFile,
    setDownload: (url, bytes) => bytesByUrl.set(url, bytes),
  };
}
