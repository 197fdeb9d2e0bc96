import {
  MAX_BRAND_LENGTH,
  MAX_CUSTOM_FIELD_VALUE_LENGTH,
  MAX_ITEM_NAME_LENGTH,
  MAX_NOTES_LENGTH,
} from '#domain/schemas';
import { formatCount } from '#domain/text';
import { quoteValue, truncateEnd } from '../text-limits.js';

function truncateName(row, addWarning) {
  // Item matching finds the full name in the first line of the notes.
  const fullName = row.name.replace(/[\r\n]+/g, ' ');
  row.name = truncateEnd(fullName, MAX_ITEM_NAME_LENGTH);
  row.notes = row.notes ? `${fullName}\n${row.notes}` : fullName;
  addWarning(row, 'The name is shortened. Its full text is in the notes.');
}

/** Truncates `fields[fieldName]` and returns the warning. */
function truncateField(fields, fieldName, maxLength) {
  fields[fieldName] = truncateEnd(fields[fieldName], maxLength);
  return `The text in ${quoteValue(fieldName)} is shortened to ${formatCount(maxLength, 'character')}.`;
}

/** Truncates the texts of `row` in place, to the lengths that an item can hold. */
export function applyTextLimits(row, addWarning) {
  const { customFields } = row;
  if (row.name.length > MAX_ITEM_NAME_LENGTH) {
    truncateName(row, addWarning);
  }
  if (row.brand !== null && row.brand.length > MAX_BRAND_LENGTH) {
    addWarning(row, truncateField(row, 'brand', MAX_BRAND_LENGTH));
  }
  if (row.notes !== null && row.notes.length > MAX_NOTES_LENGTH) {
    addWarning(row, truncateField(row, 'notes', MAX_NOTES_LENGTH));
  }
  for (const name in customFields) {
    if (customFields[name].length > MAX_CUSTOM_FIELD_VALUE_LENGTH) {
      addWarning(
        row,
        truncateField(customFields, name, MAX_CUSTOM_FIELD_VALUE_LENGTH),
      );
    }
  }
}
