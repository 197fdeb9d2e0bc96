import { readCsvTable } from './csv/csv-table.js';
import { checkFileSize, decodeFile } from './import-file.js';
import { parseInventoryJson } from './json/json-parser.js';

// Android's document providers can omit the file name, so the content decides.
const JSON_START_PATTERN = /^\s*(\[\s*)?\{\s*["}]/;

/** Returns `{ name, format }` with the `source` of a backup or the `table` of a CSV file. */
export async function readImportFile(files, { name, size, uri }) {
  // Until the file is read, anything but a .csv file gets the higher limit.
  checkFileSize(size, /\.csv$/i.test(name) ? 'csv' : 'json');
  const bytes = await files.readBytes(uri);
  const text = decodeFile(bytes);
  const format = JSON_START_PATTERN.test(text) ? 'json' : 'csv';
  checkFileSize(bytes.byteLength, format);
  return format === 'json'
    ? { name, format, source: parseInventoryJson(text) }
    : { name, format, table: readCsvTable(text) };
}
