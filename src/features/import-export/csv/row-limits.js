import {
  MAX_BRAND_LENGTH,
  MAX_CUSTOM_FIELD_VALUE_LENGTH,
  MAX_ITEM_NAME_LENGTH,
  MAX_NOTES_LENGTH,
} from '#domain/schemas';
import { formatCount } from '#domain/text';
import { quoteValue, truncateEnd } from '../text-limits.js';

function truncateField(fields, fieldName, maxLength, addWarning) {
  if (fields[fieldName]?.length > maxLength) {
    fields[fieldName] = truncateEnd(fields[fieldName], maxLength);
    addWarning(
      `The text in ${quoteValue(fieldName)} is shortened to ${formatCount(maxLength, 'character')}.`,
    );
  }
}

/** Truncates the texts of `row` in place, to the lengths that an item can hold. */
export function applyTextLimits(row, addWarning) {
  if (row.name.length > MAX_ITEM_NAME_LENGTH) {
    // Item matching finds the full name in the first line of the notes.
    const fullName = row.name.replace(/[\r\n]+/g, ' ');
    row.name = truncateEnd(fullName, MAX_ITEM_NAME_LENGTH);
    row.notes = row.notes ? `${fullName}\n${row.notes}` : fullName;
    addWarning('The name is shortened. Its full text is in the notes.');
  }
  truncateField(row, 'brand', MAX_BRAND_LENGTH, addWarning);
  truncateField(row, 'notes', MAX_NOTES_LENGTH, addWarning);
  for (const fieldName in row.customFields) {
    truncateField(
      row.customFields,
      fieldName,
      MAX_CUSTOM_FIELD_VALUE_LENGTH,
      addWarning,
    );
  }
}
