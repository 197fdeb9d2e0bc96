const naturalCollator = new Intl.Collator(undefined, {
  numeric: true,
  sensitivity: 'base',
});
const countFormat = new Intl.NumberFormat();

/** Orders digit runs by value: A1, A2, A10. */
export function compareNaturally(left, right) {
  return naturalCollator.compare(left, right);
}

/** Returns a key that is equal for names that differ only in case or spacing. */
export function normalizeName(text) {
  return text.normalize('NFKC').trim().replace(/\s+/g, ' ').toLowerCase();
}

export function formatCount(count, singular, plural = `${singular}s`) {
  return `${countFormat.format(count)} ${count === 1 ? singular : plural}`;
}
