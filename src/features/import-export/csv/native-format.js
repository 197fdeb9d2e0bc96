/** The header of each column that an export writes, by field name, in order. */
export const NATIVE_HEADERS = {
  name: 'name',
  brand: 'brand',
  categoryName: 'category',
  organizerName: 'organizer',
  drawerLabel: 'drawer',
  quantity: 'quantity',
  minQuantity: 'min',
  expiresOn: 'expires',
  itemId: 'item_id',
  drawerAddress: 'drawer_address',
  storedLabel: 'drawer_label',
  rowSpan: 'drawer_row_span',
  colSpan: 'drawer_col_span',
  rowCount: 'grid_rows',
  colCount: 'grid_cols',
  barcode: 'barcode',
  notes: 'notes',
  organizerId: 'organizer_id',
};

/** The fields of the eight columns that an export starts with. */
export const BASIC_FIELD_NAMES = Object.keys(NATIVE_HEADERS).slice(0, 8);

/** CSV has no types, so the header of a custom field holds the type of its values. */
export const CUSTOM_HEADER_PREFIXES = { string: 'field:', number: 'number:' };

/** The custom field that holds a part number, which is part of an item's identity. */
export const PART_NUMBER_FIELD = 'Part number';

/**
 * Text that a spreadsheet would evaluate, after any number of apostrophes. An
 * export adds one apostrophe to it and an import removes one, which is lossless.
 */
export const FORMULA_PATTERN = /^'*[=+\-@\t\r\n＝＋－＠]/;
