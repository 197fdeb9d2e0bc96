import { memoizeText } from '../memoize-text.js';
import { getCellText, hasText } from './cell-text.js';
import { applyBarcode, applyExtraFields } from './extra-fields.js';
import { applyTextLimits } from './row-limits.js';

const TOTAL_PATTERN =
  /^((sub|grand|order)[ -]?)?totals?( (cost|price|value|amount|items|parts|qty|quantity))?( \(\S{1,3}\))?:?$/i;
const COMMENT_PATTERN = /^# \D/;
const NO_CUSTOM_FIELDS = Object.freeze({});

function findStructureError(record, columnCount) {
  const { cells, lineNumber, lineCount, hasQuoteError } = record;
  if (hasQuoteError) {
    return lineCount > 1
      ? `A quotation mark is not closed, so lines ${lineNumber} to ${lineNumber + lineCount - 1} can’t be read.`
      : 'A quotation mark is misplaced or not closed.';
  }
  if (cells.length > columnCount && cells.slice(columnCount).some(hasText)) {
    return 'This row has more cells than the header. Put quotation marks around text that contains a comma or semicolon.';
  }
  return undefined;
}

function findNameError(name, itemId) {
  if (name === null) {
    return 'This row has no name.';
  }
  if (itemId !== null) {
    return undefined;
  }
  if (name[0] === '#' && COMMENT_PATTERN.test(name)) {
    return 'This row is a comment, not an item.';
  }
  return TOTAL_PATTERN.test(name)
    ? 'This row is a total, not an item.'
    : undefined;
}

/**
 * Returns a function from a record to its row, or to null after reporting why
 * the record is skipped.
 *
 * @param readers The result of `createFieldReaders`.
 */
export function createRowParser(
  readers,
  { columnCount, addError, addWarning },
) {
  const { indexes, hasExtraFields, readName } = readers;
  const { parseQuantity, parseMinQuantity, parseExpiry } = readers;

  // Rows share one string for each repeated value, which makes later lookups faster.
  const getSharedText = memoizeText(getCellText);

  return function parseRow(record) {
    const { cells, lineNumber } = record;
    const name = readName(cells);
    const quantity = parseQuantity(cells[indexes.quantity]);
    const minQuantity = parseMinQuantity(cells[indexes.minQuantity]);
    const expiresOn = parseExpiry(cells[indexes.expiresOn]);
    const row = {
      lineNumber,
      name,
      brand: getCellText(cells[indexes.brand]),
      categoryName: getSharedText(cells[indexes.categoryName]),
      organizerName: getSharedText(cells[indexes.organizerName]),
      drawerLabel: getSharedText(cells[indexes.drawerLabel]),
      quantity: quantity.value,
      minQuantity: minQuantity.value,
      expiresOn: expiresOn.value,
      itemId: null,
      position: null,
      barcode: null,
      notes: null,
      customFields: NO_CUSTOM_FIELDS,
    };
    if (hasExtraFields) {
      applyExtraFields(row, cells, readers);
    }
    const error =
      findStructureError(record, columnCount) ??
      findNameError(name, row.itemId) ??
      quantity.error ??
      minQuantity.error ??
      expiresOn.error ??
      (hasExtraFields && applyBarcode(row, cells[indexes.barcode], addWarning));
    if (error) {
      addError(row, error);
      return null;
    }
    const warning = quantity.warning ?? minQuantity.warning;
    if (warning) {
      addWarning(row, warning);
    }
    applyTextLimits(row, addWarning);
    return row;
  };
}
