import omitBy from 'lodash/omitBy.js';
import union from 'lodash/union.js';
import { MAX_CUSTOM_FIELD_COUNT } from '#domain/schemas';

/**
 * Returns `row` without the custom fields that its item has no room for. The
 * fields that the item stores, `storedNames`, stay.
 */
export function limitCustomFields(row, storedNames, addWarning) {
  const rowNames = Object.keys(row.customFields);
  if (storedNames.length + rowNames.length <= MAX_CUSTOM_FIELD_COUNT) {
    return row;
  }
  const droppedNames = union(storedNames, rowNames).slice(
    MAX_CUSTOM_FIELD_COUNT,
  );
  if (droppedNames.length > 0) {
    addWarning(
      row,
      `An item holds ${MAX_CUSTOM_FIELD_COUNT} custom fields. The others are left out.`,
    );
  }
  const customFields = omitBy(row.customFields, (value, name) =>
    droppedNames.includes(name),
  );
  return { ...row, customFields };
}
