import { quoteValue } from '../text-limits.js';
import { isRoundedBarcode, parseBarcode } from './barcode-value.js';
import { hasText, isPlaceholder } from './cell-text.js';
import { applyTextLimits } from './row-limits.js';

const TOTAL_PATTERN =
  /^((sub|grand|order)[ -]?)?totals?( (cost|price|value|amount|items|parts|qty|quantity))?( \(\S{1,3}\))?:?$/i;
const COMMENT_PATTERN = /^# \D/;
const OTHER_BARCODE_FIELD = 'Other barcode';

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

/** Returns the columns that an export adds to a location, or null without them. */
function readPosition(readers, cells) {
  const address = readers.drawerAddress(cells);
  return (
    address && {
      address,
      storedLabel: readers.storedLabel(cells),
      organizerId: readers.organizerId(cells),
      rowSpan: Number(readers.rowSpan(cells)),
      colSpan: Number(readers.colSpan(cells)),
      rowCount: Number(readers.rowCount(cells)),
      colCount: Number(readers.colCount(cells)),
    }
  );
}

/** Sets the barcode of `row` from `text`. Returns the error that skips the row, if any. */
function applyBarcode(row, text, addWarning) {
  row.barcode = parseBarcode(text);
  if (row.barcode || isPlaceholder(text)) {
    return undefined;
  }
  if (!isRoundedBarcode(text)) {
    row.customFields[OTHER_BARCODE_FIELD] ??= text;
    addWarning(
      row,
      `${quoteValue(text)} is not a valid barcode. It is kept in the custom field “${OTHER_BARCODE_FIELD}”.`,
    );
    return undefined;
  }
  const cause = `Barcode ${quoteValue(text)} was rounded by a spreadsheet`;
  if (row.itemId) {
    addWarning(row, `${cause} and is left out.`);
    return undefined;
  }
  // Without an id, the lost digits are part of the item's identity.
  return `${cause}. Format that column as a whole number and save again, or don’t import it.`;
}

/**
 * Returns the row, or null after reporting why the record is skipped.
 *
 * @param context `{ readers, columnCount, addError, addWarning }`
 */
export function parseRow(
  record,
  { readers, columnCount, addError, addWarning },
) {
  const { cells, lineNumber } = record;
  const name = readers.name(cells);
  const itemId = readers.itemId(cells);
  const quantity = readers.quantity(cells);
  const minQuantity = readers.minQuantity(cells);
  const expiresOn = readers.expiresOn(cells);
  const barcodeText = readers.barcode(cells);
  const row = {
    lineNumber,
    name,
    brand: readers.brand(cells),
    categoryName: readers.categoryName(cells),
    organizerName: readers.organizerName(cells),
    drawerLabel: readers.drawerLabel(cells),
    quantity: quantity.value,
    minQuantity: minQuantity.value,
    expiresOn: expiresOn.value,
    itemId: itemId && !isPlaceholder(itemId) ? itemId : null,
    position: readPosition(readers, cells),
    barcode: null,
    notes: readers.notes(cells),
    customFields: readers.customFields(cells),
  };
  const error =
    findStructureError(record, columnCount) ??
    findNameError(name, itemId) ??
    quantity.error ??
    minQuantity.error ??
    expiresOn.error ??
    (barcodeText && applyBarcode(row, barcodeText, addWarning));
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
}
