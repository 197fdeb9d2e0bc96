import { formatCount } from '#domain/text';

// A backup cannot be split, so its limit allows 1 kB for each of MAX_ROW_COUNT items.
export const MAX_SIZE_MB_BY_FORMAT = { csv: 10, json: 50 };
export const MAX_ROW_COUNT = 50_000;
export const MAX_COLUMN_COUNT = 1000;

/** Rejects a whole file. `getErrorMessage` returns its `userMessage`. */
export class ImportFileError extends Error {
  constructor(message, userMessage) {
    super(message);
    this.details = { userMessage };
  }
}

export function exceedsSizeLimit(byteCount, format) {
  return byteCount > MAX_SIZE_MB_BY_FORMAT[format] * 1024 * 1024;
}

export function checkFileSize(byteCount, format) {
  if (exceedsSizeLimit(byteCount, format)) {
    const maxSizeMb = MAX_SIZE_MB_BY_FORMAT[format];
    throw new ImportFileError(
      `byteCount must be at most ${maxSizeMb} MB, received ${byteCount}`,
      `This file is larger than ${maxSizeMb} MB. Split it into smaller files and import them one by one.`,
    );
  }
}

export function checkRowCount(rowCount) {
  if (rowCount > MAX_ROW_COUNT) {
    throw new ImportFileError(
      `rowCount must be at most ${MAX_ROW_COUNT}, received ${rowCount}`,
      `This file has more than ${formatCount(MAX_ROW_COUNT, 'row')}. Split it into smaller files and import them one by one.`,
    );
  }
}

export function checkColumnCount(columnCount) {
  if (columnCount > MAX_COLUMN_COUNT) {
    throw new ImportFileError(
      `columnCount must be at most ${MAX_COLUMN_COUNT}, received ${columnCount}`,
      `This file has more than ${formatCount(MAX_COLUMN_COUNT, 'column')}. Remove the ones that you don’t need.`,
    );
  }
}

export function decodeFile(bytes) {
  try {
    return new TextDecoder('utf-8', { fatal: true }).decode(bytes);
  } catch (error) {
    throw new ImportFileError(
      `bytes must be UTF-8: ${error.message}`,
      'This file can’t be read as text. Open it in your spreadsheet app, save it as “CSV UTF-8” and choose that file.',
    );
  }
}
