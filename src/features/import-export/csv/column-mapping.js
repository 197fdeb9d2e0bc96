// A mapping is `{ hasHeader, columns }`. A column is `{ index, header, headerKey,
// samples, fieldName }`, where a null `fieldName` means that it is not imported.

import maxBy from 'lodash/maxBy.js';
import { MAX_COLUMN_COUNT } from '../import-file.js';
import { getCellText } from './cell-text.js';
import { inferFieldsFromValues, isRowCounter } from './column-content.js';
import { listDataRecords } from './csv-table.js';
import { matchHeaders } from './header-matching.js';
import { normalizeHeader } from './header-names.js';

export const CUSTOM_FIELD = 'customField';

const SAMPLE_COUNT = 15;
const MULTI_COLUMN_FIELD_NAMES = ['name', 'notes', CUSTOM_FIELD, null];

function listSamples(records, columnIndex) {
  const samples = [];
  for (const { cells } of records) {
    const text = getCellText(cells[columnIndex]);
    if (text !== null && samples.push(text) === SAMPLE_COUNT) {
      break;
    }
  }
  return samples;
}

/** A spreadsheet can pad each row with thousands of blank cells. */
function listHeaders({ records, headerIndex }, hasHeader) {
  const { cells } = hasHeader
    ? records[headerIndex]
    : maxBy(records, record => record.cells.length);
  return cells
    .slice(0, MAX_COLUMN_COUNT)
    .map(cell => (hasHeader && getCellText(cell)) || '');
}

function isWorthKeeping(column) {
  return column.samples.length > 0 && !isRowCounter(column);
}

export function suggestMapping(table, hasHeader = table.hasHeader) {
  const records = listDataRecords(table, hasHeader);
  const columns = listHeaders(table, hasHeader).map((header, index) => ({
    index,
    header,
    headerKey: normalizeHeader(header),
    samples: listSamples(records, index),
  }));
  const headerMatches = matchHeaders(columns);
  const fieldNames =
    headerMatches.size > 0 ? headerMatches : inferFieldsFromValues(columns);
  const mappedColumns = columns.map(column => ({
    ...column,
    fieldName: fieldNames.get(column) ?? null,
  }));
  return setCustomFieldsEnabled({ hasHeader, columns: mappedColumns }, true);
}

export function listColumns(mapping, fieldName) {
  return mapping.columns.filter(column => column.fieldName === fieldName);
}

function remapColumns(mapping, getFieldName) {
  const columns = mapping.columns.map(column => ({
    ...column,
    fieldName: getFieldName(column),
  }));
  return { ...mapping, columns };
}

/** Imports, or leaves out, every column that maps to no built-in field. */
export function setCustomFieldsEnabled(mapping, isEnabled) {
  return remapColumns(mapping, column => {
    if (column.fieldName !== null && column.fieldName !== CUSTOM_FIELD) {
      return column.fieldName;
    }
    return isEnabled && isWorthKeeping(column) ? CUSTOM_FIELD : null;
  });
}

/** The column that held a single-column field before becomes a custom field. */
export function assignField(mapping, columnIndex, fieldName) {
  const isExclusive = !MULTI_COLUMN_FIELD_NAMES.includes(fieldName);
  return remapColumns(mapping, column => {
    if (column.index === columnIndex) {
      return fieldName;
    }
    return isExclusive && column.fieldName === fieldName
      ? CUSTOM_FIELD
      : column.fieldName;
  });
}
