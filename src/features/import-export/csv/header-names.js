import deburr from 'lodash/deburr.js';
import {
  customFieldNameSchema,
  MAX_CUSTOM_FIELD_NAME_LENGTH,
} from '#domain/schemas';
import { truncateEnd } from '../text-limits.js';
import { HEADER_RULES } from './header-rules.js';
import { CUSTOM_HEADER_PREFIXES } from './native-format.js';

const MAX_HEADER_LENGTH = 80;
const HOMEBOX_PREFIX_PATTERN = /^\s*HB\./i;
const CUSTOM_PREFIXES = [...Object.values(CUSTOM_HEADER_PREFIXES), 'hb.field.'];

const HEADER_ROW_RULES = Object.values(HEADER_RULES)
  .flat()
  .filter(rule => rule.identifiesHeaderRow);

/** Turns " Order Qty. (pcs)" into "order qty" and "partNo" into "part no". */
export function normalizeHeader(header) {
  return deburr(header.slice(0, MAX_HEADER_LENGTH))
    .replace(HOMEBOX_PREFIX_PATTERN, '')
    .replace(/\(.*?\)|\[.*?\]/g, ' ')
    .replace(/([a-z])([A-Z])/g, '$1 $2')
    .replace(/^#\s*(?=\w{3})/, '')
    .replaceAll('#', ' number ')
    .replace(/[^\p{L}\p{N}]+/gu, ' ')
    .trim()
    .toLowerCase();
}

export function countKnownHeaders(cells) {
  return cells
    .map(normalizeHeader)
    .filter(key => key && HEADER_ROW_RULES.some(rule => rule.pattern.test(key)))
    .length;
}

/** Returns the prefix that marks `header` as a custom field, or undefined. */
export function findCustomPrefix(header) {
  return CUSTOM_PREFIXES.find(prefix =>
    header.toLowerCase().startsWith(prefix),
  );
}

/** Returns a valid custom field name. `isDuplicate` appends the column number. */
export function getCustomFieldName({ header, index }, isDuplicate = false) {
  const suffix = isDuplicate ? ` (${index + 1})` : '';
  const name = truncateEnd(
    header.slice(findCustomPrefix(header)?.length),
    MAX_CUSTOM_FIELD_NAME_LENGTH - suffix.length,
  );
  const { data } = customFieldNameSchema.safeParse(name);
  return data ? data + suffix : `Column ${index + 1}`;
}
