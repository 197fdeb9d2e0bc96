import mapValues from 'lodash/mapValues.js';
import { getCellText } from './cell-text.js';
import { listColumns } from './column-mapping.js';
import { parseColumn } from './column-parser.js';
import { createCustomFieldReader } from './custom-fields.js';
import { DATE_FORMAT } from './date-format.js';
import { isDescriptionColumn } from './header-matching.js';
import { NATIVE_HEADERS } from './native-format.js';
import { QUANTITY_FORMAT } from './quantity-format.js';

const PARSED_FIELDS = {
  quantity: { format: QUANTITY_FORMAT, label: 'Quantity', blankValue: 1 },
  minQuantity: { format: QUANTITY_FORMAT, label: 'Minimum', blankValue: null },
  expiresOn: { format: DATE_FORMAT, label: 'Expiry', blankValue: null },
};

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

function createParsedField(field, column, { records, delimiter, answers }) {
  if (!column) {
    const blankResult = { value: field.blankValue };
    return { readResult: () => blankResult };
  }
  const { index } = column;
  const { resultsByCell, question } = parseColumn(
    field,
    records.map(({ cells }) => cells[index]),
    { delimiter, answer: answers[index] },
  );
  return {
    readResult: cells => resultsByCell.get(cells[index]),
    question: question && { ...question, column },
  };
}

/**
 * Returns `{ readers, questions }`. Each reader takes a row's cells and returns
 * text or null; those of PARSED_FIELDS return `{ value, error?, warning? }`.
 *
 * @param context `{ records, delimiter, answers }`
 */
export function createFieldReaders(mapping, context) {
  const parsedFields = mapValues(PARSED_FIELDS, (field, fieldName) =>
    createParsedField(field, listColumns(mapping, fieldName)[0], context),
  );
  return {
    readers: {
      ...mapValues(NATIVE_HEADERS, (header, fieldName) =>
        createTextReader(listColumns(mapping, fieldName)),
      ),
      ...mapValues(parsedFields, 'readResult'),
      name: createNameReader(mapping),
      notes: createTextReader(listColumns(mapping, 'notes'), '\n'),
      customFields: createCustomFieldReader(mapping),
    },
    questions: Object.values(parsedFields).flatMap(
      ({ question }) => question ?? [],
    ),
  };
}
