import { getCellText, isPlaceholder } from './cell-text.js';
import { CUSTOM_FIELD, listColumns } from './column-mapping.js';
import { findCustomPrefix, getCustomFieldName } from './header-names.js';
import { CUSTOM_HEADER_PREFIXES, PART_NUMBER_FIELD } from './native-format.js';

function parseNumberOrText(text) {
  return Number.isFinite(Number(text)) ? Number(text) : text;
}

function parsePartNumber(text) {
  return isPlaceholder(text) ? null : text;
}

/** An export has two columns of one name when a field holds text and numbers. */
function listCustomColumns(mapping) {
  const columns = listColumns(mapping, 'partNumber').map(({ index }) => ({
    index,
    name: PART_NUMBER_FIELD,
    parseText: parsePartNumber,
  }));
  const usedNames = new Set(columns.map(({ name }) => name));
  for (const column of listColumns(mapping, CUSTOM_FIELD)) {
    const prefix = findCustomPrefix(column.header);
    const isDuplicate = !prefix && usedNames.has(getCustomFieldName(column));
    const name = getCustomFieldName(column, isDuplicate);
    const parseText =
      prefix === CUSTOM_HEADER_PREFIXES.number ? parseNumberOrText : String;
    usedNames.add(name);
    columns.push({ index: column.index, name, parseText });
  }
  return columns;
}

/** Returns a function from a row's cells to its `customFields`. */
export function createCustomFieldReader(mapping) {
  const columns = listCustomColumns(mapping);
  return function readCustomFields(cells) {
    const customFields = {};
    columns.forEach(({ index, name, parseText }) => {
      const text = getCellText(cells[index]);
      const value = text && parseText(text);
      if (value !== null) {
        customFields[name] = value;
      }
    });
    return customFields;
  };
}
