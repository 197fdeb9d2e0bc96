// Each function takes a parsed row or a stored item.

import { normalizeName } from '#domain/text';
import { PART_NUMBER_FIELD } from '../csv/native-format.js';

/** A truncated name has its full text in the first line of the notes. */
function getFullName({ name, notes }) {
  const isTruncated =
    notes !== null && name.endsWith('…') && notes.startsWith(name.slice(0, -1));
  return isTruncated ? notes.split('\n', 1)[0] : name;
}

/** Like `normalizeName`, but runs its regular expression only when spaces repeat. */
function getTextKey(text) {
  const key = text.normalize('NFKC').toLowerCase();
  return key.includes('  ') ? normalizeName(key) : key;
}

export function getNameKey(item) {
  return getTextKey(getFullName(item));
}

/** Has a separator at both ends, so that it can join a name key and a code key. */
export function getBrandKey({ brand }) {
  return brand ? `\0${getTextKey(brand)}\0` : '\0\0';
}

export function getProductKey(item) {
  return getNameKey(item) + getBrandKey(item);
}

export function getPartNumberKey({ customFields }) {
  const partNumber = customFields[PART_NUMBER_FIELD];
  return partNumber ? `#${partNumber}`.toLowerCase() : null;
}

/** The barcode, or else the part number, or else ''. */
export function getCodeKey(item) {
  return item.barcode ?? getPartNumberKey(item) ?? '';
}
