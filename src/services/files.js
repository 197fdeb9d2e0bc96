import memoize from 'lodash/memoize.js';
import BlobUtil from 'react-native-blob-util';
import { v4 as createUuid } from 'uuid';
import {
  convertPathToUri,
  convertUriToPath,
  ensureDirectory,
  getTemporaryDirectory,
  readFile,
  removePath,
  writeFile,
} from './file-system.js';

const { fs } = BlobUtil;
const TRANSFER_TIMEOUT_MS = 60_000;
const PARTIAL_SUFFIX = '.partial';

// The library's own timeout does not apply to a stalled download on Android.
async function waitForTransfer(task) {
  const timer = setTimeout(() => task.cancel(), TRANSFER_TIMEOUT_MS);
  try {
    return await task;
  } finally {
    clearTimeout(timer);
  }
}

function openDirectory(userId) {
  const directory = `${fs.dirs.DocumentDir}/users/${userId}`;
  const getPath = name => `${directory}/${name}`;
  const activeDownloads = new Set();

  // A file gets its name only when complete, so findUri never returns a truncated one.
  async function createPartialPath() {
    await ensureDirectory(directory);
    return getPath(createUuid() + PARTIAL_SUFFIX);
  }

  async function commitFile(partialPath, name) {
    // iOS refuses to move onto an existing file.
    await removePath(getPath(name));
    await fs.mv(partialPath, getPath(name));
    return convertPathToUri(getPath(name));
  }

  return {
    async findUri(name) {
      return (await fs.exists(getPath(name)))
        ? convertPathToUri(getPath(name))
        : null;
    },
    async listNames() {
      const names = (await fs.exists(directory)) ? await fs.ls(directory) : [];
      return names.filter(name => !name.endsWith(PARTIAL_SUFFIX));
    },
    async writeBytes(name, bytes) {
      const path = await createPartialPath();
      await writeFile(path, bytes);
      return commitFile(path, name);
    },
    async copyFile(name, sourceUri) {
      const path = await createPartialPath();
      await fs.cp(convertUriToPath(sourceUri), path);
      return commitFile(path, name);
    },
    async download(name, { url, headers }) {
      const path = await createPartialPath();
      const task = BlobUtil.config({ path }).fetch('GET', url, headers);
      activeDownloads.add(task);
      try {
        const { status } = (await waitForTransfer(task)).info();
        return {
          status,
          uri: status === 200 ? await commitFile(path, name) : null,
        };
      } finally {
        activeDownloads.delete(task);
        await removePath(path);
      }
    },
    remove: name => removePath(getPath(name)),
    async erase() {
      // A response that arrived later would create the directory again.
      activeDownloads.forEach(task => task.cancel());
      await removePath(directory);
      // It holds the user's imports, exports, label sheets and source images.
      await removePath(getTemporaryDirectory());
    },
  };
}

async function upload(uri, { url, headers, onProgress }) {
  const body = BlobUtil.wrap(convertUriToPath(uri));
  const task = BlobUtil.config({})
    .fetch('PUT', url, headers, body)
    .uploadProgress((sentByteCount, totalByteCount) =>
      onProgress?.(sentByteCount / totalByteCount),
    );
  const response = await waitForTransfer(task);
  return { status: response.info().status };
}

export const files = {
  openDirectory: memoize(openDirectory),
  readBytes: uri => readFile(convertUriToPath(uri)),
  readBase64: uri => fs.readFile(convertUriToPath(uri), 'base64'),
  upload,
};
