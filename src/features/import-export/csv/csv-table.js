import findLastIndex from 'lodash/findLastIndex.js';
import Papa from 'papaparse';
import {
  checkColumnCount,
  checkRowCount,
  ImportFileError,
  MAX_ROW_COUNT,
} from '../import-file.js';
import { hasText } from './cell-text.js';
import { detectDelimiter } from './delimiter.js';
import { findHeader } from './header-row.js';

const SEPARATOR_LINE_PATTERN = /^"?sep=(.)"?[,; \t]*(?=[\r\n])/i;
const BLANK_ROW_CHARACTERS = ' ,;\t\r\n';

// Parsing stops here. The margin is for blank rows between the others.
const MAX_RECORD_COUNT = MAX_ROW_COUNT * 4;

function countNewlines(text, newline) {
  return text.split(newline, MAX_RECORD_COUNT).length - 1;
}

/** A spreadsheet can append a million blank rows, which are not worth parsing. */
function removeTrailingBlankRows(text, newline) {
  let index = text.length - 1;
  while (index > 0 && BLANK_ROW_CHARACTERS.includes(text[index])) {
    index -= 1;
  }
  const endIndex = text.indexOf(newline, index);
  return (endIndex === -1 ? text : text.slice(0, endIndex)).trimEnd();
}

/** A list that was copied from a chat can be wrapped in Markdown fences. */
function hasContent(cells) {
  // The first cell decides for nearly every row, which is faster than `some`.
  return hasText(cells[0])
    ? cells.length > 1 || !cells[0].startsWith('```')
    : cells.some(hasText);
}

function parseRecords(text, { delimiter, newline }) {
  const { data, errors, meta } = Papa.parse(text, {
    delimiter,
    newline,
    preview: MAX_RECORD_COUNT,
  });
  if (meta.truncated) {
    checkRowCount(data.length);
  }
  const malformedIndexes = new Set(errors.map(error => error.row));
  const hasMultilineCells = countNewlines(text, newline) >= data.length;
  const records = [];
  let lineNumber = 1;
  data.forEach((cells, index) => {
    const lineCount = hasMultilineCells
      ? 1 + countNewlines(cells.join(''), newline)
      : 1;
    if (hasContent(cells)) {
      const hasQuoteError = malformedIndexes.has(index);
      records.push({ cells, lineNumber, lineCount, hasQuoteError });
    }
    lineNumber += lineCount;
  });
  return records;
}

/**
 * Returns `{ records, delimiter, headerIndex, hasHeader }`. A record is a row
 * that is not blank: `{ cells, lineNumber, lineCount, hasQuoteError }`.
 */
export function readCsvTable(fileText) {
  // Cells are trimmed, so splitting at \n also reads CRLF and mixed line endings.
  const newline = fileText.includes('\n') ? '\n' : '\r';
  const [separatorLine = '', declaredDelimiter] =
    SEPARATOR_LINE_PATTERN.exec(fileText) ?? [];
  const text = removeTrailingBlankRows(
    fileText.slice(separatorLine.length),
    newline,
  );
  const delimiter = declaredDelimiter ?? detectDelimiter(text, newline);
  const records = parseRecords(text, { delimiter, newline });
  if (records.length === 0) {
    throw new ImportFileError('fileText has no records', 'This file is empty.');
  }
  checkColumnCount(findLastIndex(records[0].cells, hasText) + 1);
  const { headerIndex, hasHeader } = findHeader(records);
  checkRowCount(records.length - (hasHeader ? headerIndex + 1 : 0));
  return { records, delimiter, headerIndex, hasHeader };
}

export function listDataRecords({ records, headerIndex }, hasHeader) {
  return hasHeader ? records.slice(headerIndex + 1) : records;
}
