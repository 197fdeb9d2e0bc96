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
async function waitForTransfer(task, signal) {
  const cancelTask = () => task.cancel();
  const timer = setTimeout(
    cancelTask,
    signal?.aborted ? 0 : TRANSFER_TIMEOUT_MS,
  );
  signal?.addEventListener('abort', cancelTask);
  try {
    return await task;
  } finally {
    clearTimeout(timer);
    signal?.removeEventListener('abort', cancelTask);
  }
}

function openDirectory(userId) {
  const directory = `${fs.dirs.DocumentDir}/users/${userId}`;
  const getPath = name => `${directory}/${name}`;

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
    async download(name, { url, headers, signal }) {
      const path = await createPartialPath();
      try {
        const task = BlobUtil.config({ path }).fetch('GET', url, headers);
        const { status } = (await waitForTransfer(task, signal)).info();
        return {
          status,
          uri: status === 200 ? await commitFile(path, name) : null,
        };
      } finally {
        await removePath(path);
      }
    },
    remove: name => removePath(getPath(name)),
    async erase() {
      await removePath(directory);
      // It holds the user's imports, exports, label sheets and camera shots.
      await removePath(getTemporaryDirectory());
    },
  };
}

async function upload(
  uri,
  { url, method = 'PUT', headers, onProgress, signal },
) {
  const body = BlobUtil.wrap(convertUriToPath(uri));
  const task = BlobUtil.config({})
    .fetch(method, url, headers, body)
    .uploadProgress((sentByteCount, totalByteCount) =>
      onProgress?.(sentByteCount / totalByteCount),
    );
  const response = await waitForTransfer(task, signal);
  return { status: response.info().status, body: await response.text() };
}

export const files = {
  openDirectory,
  readBytes: uri => readFile(convertUriToPath(uri)),
  readBase64: uri => fs.readFile(convertUriToPath(uri), 'base64'),
  upload,
};
