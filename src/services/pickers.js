import {
  errorCodes,
  keepLocalCopy,
  pick,
} from '@react-native-documents/picker';
import { Platform } from 'react-native';
import BlobUtil from 'react-native-blob-util';
import { launchImageLibrary } from 'react-native-image-picker';
import {
  convertPathToUri,
  convertUriToPath,
  moveToTemporaryDirectory,
} from './file-system.js';
import { trackSystemSheet } from './system-sheets.js';

const DOCUMENT_TYPES = {
  ios: ['public.text'],
  // Android's document providers report CSV files under each of these types.
  android: [
    'text/*',
    'application/json',
    'application/csv',
    'application/vnd.ms-excel',
    'application/octet-stream',
  ],
};

// The library copies each image, with its GPS tags, to a directory of its own.
async function moveImageCopy({ uri }) {
  const path = await moveToTemporaryDirectory(convertUriToPath(uri));
  return { uri: convertPathToUri(path) };
}

export const imagePicker = {
  async pickImages({ limit = 1 } = {}) {
    const {
      assets = [],
      errorCode,
      errorMessage,
    } = await trackSystemSheet(() =>
      launchImageLibrary({ mediaType: 'photo', selectionLimit: limit }),
    );
    if (errorCode) {
      throw new Error(
        `launchImageLibrary failed with errorCode ${errorCode}: ${errorMessage}`,
      );
    }
    // The picker of older Android versions ignores selectionLimit.
    return Promise.all(assets.slice(0, limit).map(moveImageCopy));
  },
};

async function showDocumentPicker() {
  try {
    const [file] = await pick({ type: DOCUMENT_TYPES[Platform.OS] });
    return file;
  } catch (error) {
    if (error.code === errorCodes.OPERATION_CANCELED) {
      return null;
    }
    throw error;
  }
}

export const documentPicker = {
  async pickDocument() {
    const file = await trackSystemSheet(showDocumentPicker);
    if (!file) {
      return null;
    }
    // Android returns a content:// URI, whose provider may omit the name and size.
    const [copy] = await keepLocalCopy({
      files: [{ uri: file.uri, fileName: 'document' }],
      destination: 'cachesDirectory',
    });
    if (copy.status === 'error') {
      throw new Error(
        `keepLocalCopy failed for uri ${file.uri}: ${copy.copyError}`,
      );
    }
    const path = await moveToTemporaryDirectory(
      convertUriToPath(copy.localUri),
    );
    const { size } = await BlobUtil.fs.stat(path);
    return { name: file.name ?? 'Untitled', size, uri: convertPathToUri(path) };
  },
};
