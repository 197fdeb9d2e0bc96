import { fromByteArray, toByteArray } from 'base64-js';
import BlobUtil from 'react-native-blob-util';
import { v4 as createUuid } from 'uuid';
import { sanitizeFileName } from './file-name.js';

const { fs } = BlobUtil;

// The native libraries take plain paths; Image and the share sheet take URIs.
export function convertUriToPath(uri) {
  return decodeURIComponent(uri.replace(/^file:(\/\/)?/, ''));
}

export function convertPathToUri(path) {
  return `file://${encodeURI(path)}`;
}

export async function readFile(path) {
  return toByteArray(await fs.readFile(path, 'base64'));
}

export async function writeFile(path, bytes) {
  await fs.writeFile(path, fromByteArray(bytes), 'base64');
}

export async function ensureDirectory(path) {
  try {
    await fs.mkdir(path);
  } catch (error) {
    if (error.code !== 'EEXIST') {
      throw error;
    }
  }
}

/** Removes a file or a directory tree. Android rejects a `path` that is missing. */
export async function removePath(path) {
  if (await fs.exists(path)) {
    await fs.unlink(path);
  }
}

export function getTemporaryDirectory() {
  return `${fs.dirs.CacheDir}/temporary`;
}

export async function createTemporaryPath(fileName) {
  await ensureDirectory(getTemporaryDirectory());
  return `${getTemporaryDirectory()}/${sanitizeFileName(fileName)}`;
}

/** Moves a library's output into the directory that sign-out erases; returns the new path. */
export async function moveToTemporaryDirectory(sourcePath) {
  const fileName = sourcePath.split('/').at(-1);
  const path = await createTemporaryPath(`${createUuid()}-${fileName}`);
  await fs.mv(sourcePath, path);
  return path;
}
