import { suggestMapping } from './csv/column-mapping.js';
import { listDataRecords, readCsvTable } from './csv/csv-table.js';
import { createFieldReaders } from './csv/field-readers.js';
import { createRowParser } from './csv/row-parser.js';
import { checkFileSize, decodeFile, ImportFileError } from './import-file.js';
import { createMessageList } from './message-list.js';

function createFileFailure(message) {
  const errors = [{ lineNumber: 1, name: null, message }];
  return { rows: [], errors, warnings: [], questions: [] };
}

/**
 * Converts the records of `table` to inventory rows.
 *
 * @param answers By column index, the convention chosen for each of `questions`.
 *   A row that depends on an unanswered question is skipped.
 * @returns `{ rows, errors, warnings, questions }`. An error (the row is skipped)
 *   and a warning (it is imported) are `{ lineNumber, name, message }`.
 */
export function parseCsvTable(table, mapping, answers = {}) {
  const records = listDataRecords(table, mapping.hasHeader);
  if (records.length === 0) {
    return createFileFailure('This file has a header but no rows below it.');
  }
  const readers = createFieldReaders(mapping, {
    records,
    answers,
    delimiter: table.delimiter,
  });
  const errors = createMessageList();
  const warnings = createMessageList();
  const parseRow = createRowParser(readers, {
    columnCount: mapping.columns.length,
    addError: errors.addMessage,
    addWarning: warnings.addMessage,
  });
  const rows = records.map(parseRow).filter(Boolean);
  return {
    rows,
    errors: errors.listMessages(),
    warnings: warnings.listMessages(),
    questions: readers.listQuestions(),
  };
}

/**
 * Parses a CSV file with the suggested column mapping; see `parseCsvTable`. A
 * file that is rejected as a whole gives no rows and one error.
 */
export function parseInventoryCsv(bytes, { hasHeader, answers } = {}) {
  try {
    checkFileSize(bytes.byteLength, 'csv');
    const table = readCsvTable(decodeFile(bytes));
    return parseCsvTable(table, suggestMapping(table, hasHeader), answers);
  } catch (error) {
    if (error instanceof ImportFileError) {
      return createFileFailure(error.details.userMessage);
    }
    throw error;
  }
}
