// The extra fields of a row are those beyond the eight basic ones.

import { quoteValue } from '../text-limits.js';
import { isRoundedBarcode, parseBarcode } from './barcode-value.js';
import { getCellText, isPlaceholder } from './cell-text.js';

const OTHER_BARCODE_FIELD = 'Other barcode';

/** Returns the columns that an export adds to a location, or null without them. */
function readPosition(cells, indexes) {
  const address = getCellText(cells[indexes.drawerAddress]);
  return (
    address && {
      address,
      storedLabel: getCellText(cells[indexes.storedLabel]),
      organizerId: getCellText(cells[indexes.organizerId]),
      rowSpan: Number(getCellText(cells[indexes.rowSpan])),
      colSpan: Number(getCellText(cells[indexes.colSpan])),
      rowCount: Number(getCellText(cells[indexes.rowCount])),
      colCount: Number(getCellText(cells[indexes.colCount])),
    }
  );
}

/** Sets the extra fields of `row`, except for its barcode. */
export function applyExtraFields(row, cells, readers) {
  const { indexes } = readers;
  const itemId = getCellText(cells[indexes.itemId]);
  row.itemId = itemId && !isPlaceholder(itemId) ? itemId : null;
  row.position = readPosition(cells, indexes);
  row.notes = readers.readNotes(cells);
  row.customFields = readers.readCustomFields(cells);
}

/** Sets the barcode of `row` from `cell`. Returns the error that skips the row, if any. */
export function applyBarcode(row, cell, addWarning) {
  const text = getCellText(cell);
  if (text === null) {
    return undefined;
  }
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
