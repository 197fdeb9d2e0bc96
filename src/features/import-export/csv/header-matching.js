import findKey from 'lodash/findKey.js';
import { fitsField, isRowCounter } from './column-content.js';
import { findCustomPrefix } from './header-names.js';
import { HEADER_RULES } from './header-rules.js';
import { listNameColumns } from './name-columns.js';
import { NATIVE_HEADERS } from './native-format.js';

function hasNativeHeader({ headerKey }, header) {
  return headerKey.replaceAll(' ', '_') === header;
}

function findLayoutFieldName(column) {
  return findKey(
    NATIVE_HEADERS,
    (header, fieldName) =>
      !HEADER_RULES[fieldName] && hasNativeHeader(column, header),
  );
}

/** Outside an export, a header such as "Drawer label" names the drawer itself. */
function matchLayoutHeaders(columns) {
  const isExport = [
    NATIVE_HEADERS.drawerLabel,
    NATIVE_HEADERS.drawerAddress,
  ].every(header => columns.some(column => hasNativeHeader(column, header)));
  return new Map(
    (isExport ? columns : [])
      .map(column => [column, findLayoutFieldName(column)])
      .filter(([, fieldName]) => fieldName),
  );
}

/** The best rule needs no support from the values, so that bad ones are reported. */
function listFieldColumns(fieldName, columns) {
  const matchesByRule = HEADER_RULES[fieldName].map(({ pattern }) =>
    columns.filter(({ headerKey }) => pattern.test(headerKey)),
  );
  const matches = matchesByRule.flat();
  if (fieldName === 'notes') {
    return matches;
  }
  const match =
    matches.find(column => fitsField(column, fieldName)) ?? matchesByRule[0][0];
  return match ? [match] : [];
}

/** On an order or a parts list, "Position" is the line number and not a drawer. */
function isLinePosition(column) {
  return column.headerKey === 'position' && isRowCounter(column);
}

/** Returns a Map from column to field name, for the headers that a rule matches. */
export function matchHeaders(allColumns) {
  const columns = allColumns.filter(
    column => !findCustomPrefix(column.header) && !isLinePosition(column),
  );
  const fieldNames = matchLayoutHeaders(columns);
  for (const fieldName of Object.keys(HEADER_RULES)) {
    const freeColumns = columns.filter(column => !fieldNames.has(column));
    for (const column of listFieldColumns(fieldName, freeColumns)) {
      fieldNames.set(column, fieldName);
    }
  }
  if (fieldNames.size > 0) {
    for (const column of listNameColumns(columns, fieldNames)) {
      fieldNames.set(column, 'name');
    }
  }
  return fieldNames;
}

export function isDescriptionColumn({ headerKey }) {
  return HEADER_RULES.name.some(
    ({ pattern, isDescription }) => isDescription && pattern.test(headerKey),
  );
}
