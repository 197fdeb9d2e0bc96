import deburr from 'lodash/deburr.js';

export const NON_ASCII_PATTERN = /[^ -~]/;
// Longer than a barcode.
const SORT_KEY_DIGIT_COUNT = 16;

const countFormat = new Intl.NumberFormat();
const sortKeysByText = new Map();

/** Removes accents and letter case. */
export function foldText(text) {
  const unaccentedText = NON_ASCII_PATTERN.test(text)
    ? deburr(text.normalize('NFKD'))
    : text;
  return unaccentedText.toLowerCase();
}

/** Returns a string whose code unit order is the natural order of `text`. */
export function createSortKey(text) {
  return foldText(text).replace(/\d+/g, digits =>
    digits.padStart(SORT_KEY_DIGIT_COUNT, '0'),
  );
}

function getSortKey(text) {
  let sortKey = sortKeysByText.get(text);
  if (sortKey === undefined) {
    sortKey = createSortKey(text);
    sortKeysByText.set(text, sortKey);
  }
  return sortKey;
}

/**
 * Orders digit runs by value: A1, A2, A10. On Hermes, Intl.Collator would call
 * Java or Foundation for each of the 120,000 comparisons that 10,000 names take.
 */
export function compareNaturally(left, right) {
  const leftKey = getSortKey(left);
  const rightKey = getSortKey(right);
  if (leftKey === rightKey) {
    return 0;
  }
  return leftKey < rightKey ? -1 : 1;
}

/** Returns a key that is equal for names that differ only in case or spacing. */
export function normalizeName(text) {
  return text.normalize('NFKC').trim().replace(/\s+/g, ' ').toLowerCase();
}

export function formatCount(count, singular, plural = `${singular}s`) {
  return `${countFormat.format(count)} ${count === 1 ? singular : plural}`;
}
