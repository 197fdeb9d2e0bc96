import { dateSchema } from '#domain/schemas';
import { compareNaturally } from '#domain/text';

/** Lists an item's `customFields` as `{ name, type, value }`, by name: a stored map has no order. */
export function listCustomFields(customFields) {
  return Object.entries(customFields)
    .map(([name, value]) => ({ name, type: getValueType(value), value }))
    .sort((left, right) => compareNaturally(left.name, right.name));
}

function getValueType(value) {
  if (typeof value === 'number') {
    return 'number';
  }
  return dateSchema.safeParse(value).success ? 'date' : 'text';
}
