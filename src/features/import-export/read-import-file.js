import { readCsvTable } from './csv/csv-table.js';
import { checkFileSize, decodeFile } from './import-file.js';
import { parseInventoryJson } from './json/json-parser.js';

// Android's document providers can omit the file name, so the content decides.
const JSON_START_PATTERN = /^\s*(\[\s*)?\{\s*["}]/;

/** Returns `{ name, format }` with the `source` of a backup or the `table` of a CSV file. */
export async function readImportFile(files, { name, size, uri }) {
  checkFileSize(size);
  const text = decodeFile(await files.readBytes(uri));
  return JSON_START_PATTERN.test(text)
    ? { name, format: 'json', source: parseInventoryJson(text) }
    : { name, format: 'csv', table: readCsvTable(text) };
}
