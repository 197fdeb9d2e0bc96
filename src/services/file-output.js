import Print from 'react-native-print';
import Share from 'react-native-share';
import {
  convertPathToUri,
  createTemporaryPath,
  writeFile,
} from './file-system.js';
import { trackSystemSheet } from './system-sheets.js';

// The file outlives the sheet, because the receiving app may read it later.
async function writeTemporaryFile(fileName, bytes) {
  const path = await createTemporaryPath(fileName);
  await writeFile(path, bytes);
  return path;
}

async function openShareSheet(options) {
  await trackSystemSheet(() => Share.open({ ...options, failOnCancel: false }));
}

export const share = {
  async shareFile({ fileName, mimeType, bytes }) {
    const path = await writeTemporaryFile(fileName, bytes);
    await openShareSheet({ url: convertPathToUri(path), type: mimeType });
  },
  shareText: ({ title, text }) =>
    openShareSheet({ title, subject: title, message: text }),
};

export const printer = {
  async printPdf({ fileName, bytes, isLandscape = false }) {
    const filePath = await writeTemporaryFile(fileName, bytes);
    await trackSystemSheet(() =>
      Print.print({ filePath, jobName: fileName, isLandscape }),
    );
  },
};
