import { fromByteArray } from 'base64-js';
import { clear, createStore, del, get, keys, set } from 'idb-keyval';
import memoize from 'lodash/memoize.js';
import { readBlob, readBytes } from './dom.js';

function openDirectory(userId) {
  const blobStore = createStore(`drawerdex-files-${userId}`, 'files');
  const urisByName = new Map();

  async function writeBlob(name, blob) {
    await set(name, blob, blobStore);
    urisByName.set(name, URL.createObjectURL(blob));
    return urisByName.get(name);
  }

  return {
    async findUri(name) {
      const blob = await get(name, blobStore);
      if (!blob) {
        return null;
      }
      if (!urisByName.has(name)) {
        urisByName.set(name, URL.createObjectURL(blob));
      }
      return urisByName.get(name);
    },
    listNames: () => keys(blobStore),
    writeBytes: (name, bytes) => writeBlob(name, new Blob([bytes])),
    copyFile: async (name, sourceUri) =>
      writeBlob(name, await readBlob(sourceUri)),
    async download(name, { url, headers }) {
      const response = await fetch(url, { headers });
      const { status } = response;
      const uri =
        status === 200 ? await writeBlob(name, await response.blob()) : null;
      return { status, uri };
    },
    remove: name => del(name, blobStore),
    erase: () => clear(blobStore),
  };
}

export const files = {
  openDirectory: memoize(openDirectory),
  readBytes,
  readBase64: async uri => fromByteArray(await readBytes(uri)),
  async upload(uri, { url, headers, onProgress }) {
    const body = await readBlob(uri);
    const response = await fetch(url, { method: 'PUT', headers, body });
    onProgress?.(1);
    return { status: response.status };
  },
};
