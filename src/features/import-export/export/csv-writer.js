import Papa from 'papaparse';
import { compareNaturally } from '#domain/text';
import {
  CUSTOM_HEADER_PREFIXES,
  FORMULA_PATTERN,
  NATIVE_HEADERS,
} from '../csv/native-format.js';

const FIELD_NAMES = Object.keys(NATIVE_HEADERS);

function getCustomValuesByHeader({ customFields }) {
  return new Map(
    Object.entries(customFields).map(([name, value]) => [
      CUSTOM_HEADER_PREFIXES[typeof value] + name,
      value,
    ]),
  );
}

function listCustomHeaders(items) {
  const headers = items.flatMap(item => [
    ...getCustomValuesByHeader(item).keys(),
  ]);
  return [...new Set(headers)].sort(compareNaturally);
}

function getLocationValues(drawer) {
  return {
    organizerName: drawer.organizer.name,
    drawerLabel: drawer.label || drawer.address,
    drawerAddress: drawer.address,
    storedLabel: drawer.label,
    rowSpan: drawer.rowSpan,
    colSpan: drawer.colSpan,
    rowCount: drawer.organizer.rowCount,
    colCount: drawer.organizer.colCount,
    organizerId: drawer.organizerId,
  };
}

function createItemRows(item, customHeaders) {
  const customValues = getCustomValuesByHeader(item);
  const customCells = customHeaders.map(header => customValues.get(header));
  return item.placements.map(({ drawer, quantity }) => {
    const values = {
      ...item,
      ...(drawer && getLocationValues(drawer)),
      itemId: item.id,
      categoryName: item.category?.name,
      quantity,
    };
    return FIELD_NAMES.map(fieldName => values[fieldName]).concat(customCells);
  });
}

/** One row per placement. Excel needs the byte order mark to read UTF-8. */
export function formatInventoryCsv({ items }) {
  const customHeaders = listCustomHeaders(items);
  const rows = [
    [...Object.values(NATIVE_HEADERS), ...customHeaders],
    ...items.flatMap(item => createItemRows(item, customHeaders)),
  ];
  const text = Papa.unparse(rows, { escapeFormulae: FORMULA_PATTERN });
  return `${Papa.BYTE_ORDER_MARK}${text}\r\n`;
}
