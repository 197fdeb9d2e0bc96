import mapValues from 'lodash/mapValues.js';
import { getCellText } from './cell-text.js';
import { listColumns } from './column-mapping.js';
import { createColumnParser } from './column-parser.js';
import { createCustomFieldReader } from './custom-fields.js';
import { DATE_FORMAT } from './date-format.js';
import { isDescriptionColumn } from './header-matching.js';
import { BASIC_FIELD_NAMES, NATIVE_HEADERS } from './native-format.js';
import { QUANTITY_FORMAT } from './quantity-format.js';

// The index of a field without a column. No file within the size limit has this many cells.
const UNMAPPED_INDEX = 2 ** 29;

const PARSED_FIELDS = {
  quantity: { format: QUANTITY_FORMAT, label: 'Quantity', blankValue: 1 },
  minQuantity: { format: QUANTITY_FORMAT, label: 'Minimum', blankValue: null },
  expiresOn: { format: DATE_FORMAT, label: 'Expiry', blankValue: null },
};

function getColumnIndex(mapping, fieldName) {
  return listColumns(mapping, fieldName)[0]?.index ?? UNMAPPED_INDEX;
}

function createTextReader(columns, separator = ' ') {
  if (columns.length === 0) {
    return () => null;
  }
  if (columns.length === 1) {
    const [{ index }] = columns;
    return cells => getCellText(cells[index]);
  }
  return cells =>
    columns
      .map(({ index }) => getCellText(cells[index]))
      .filter(Boolean)
      .join(separator) || null;
}

/** Distributors leave some descriptions blank; the part number names those rows. */
function createNameReader(mapping) {
  const columns = listColumns(mapping, 'name');
  const readName = createTextReader(columns);
  const readPartNumber = createTextReader(listColumns(mapping, 'partNumber'));
  return columns.some(isDescriptionColumn)
    ? cells => readName(cells) ?? readPartNumber(cells)
    : readName;
}

/**
 * Returns the column `indexes` by field name, a reader of a row's cells for each
 * field that can have several columns, and a parser of one cell for each of
 * PARSED_FIELDS. `listQuestions` covers the cells that were parsed.
 */
export function createFieldReaders(mapping, { records, delimiter, answers }) {
  const indexes = mapValues(NATIVE_HEADERS, (header, fieldName) =>
    getColumnIndex(mapping, fieldName),
  );
  const parsers = mapValues(PARSED_FIELDS, (field, fieldName) => {
    const index = indexes[fieldName];
    return createColumnParser(field, {
      column: mapping.columns[index],
      listCells: () => records.map(({ cells }) => cells[index]),
      delimiter,
      answer: answers[index],
    });
  });
  return {
    indexes,
    hasExtraFields: mapping.columns.some(
      ({ fieldName }) => fieldName && !BASIC_FIELD_NAMES.includes(fieldName),
    ),
    readName: createNameReader(mapping),
    readNotes: createTextReader(listColumns(mapping, 'notes'), '\n'),
    readCustomFields: createCustomFieldReader(mapping),
    parseQuantity: parsers.quantity.parseCell,
    parseMinQuantity: parsers.minQuantity.parseCell,
    parseExpiry: parsers.expiresOn.parseCell,
    listQuestions: () =>
      Object.values(parsers).flatMap(parser => parser.getQuestion() ?? []),
  };
}
