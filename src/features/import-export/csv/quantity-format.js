import { MAX_QUANTITY } from '#domain/schemas';

// Covers nearly every cell, and stays below MAX_QUANTITY.
const PLAIN_QUANTITY_PATTERN = /^\d{1,6}$/;
const QUANTITY_PATTERN =
  /^(~|≈|[<>]=?|about|around|approx\.?|ca\.?)?\s*[x×+']?\s*(\d(?:[\d.,'’ ]*\d)?)\.?\s*(\+|\?|ish)?\s*([^\d.,/%$€£+-][^\d]*)?$/;
const PIECE_UNIT_PATTERN =
  /^(x|×|pcs?|pieces?|ea|each|units?|items?|ct|count|nos?|stk?|stück)\.?$/;
const MULTIPLIER_PATTERN = /^(k|dozens?|doz|dz|gross|hundred|thousand)\b/;
const SCIENTIFIC_PATTERN = /^(\d+)[.,]?(\d*)e\+?(\d+)$/;
const UNIT_PATTERN = /^\(?\p{L}/u;

// By decimal mark: the integer part, with or without groups, and the fraction.
const NUMBER_PATTERNS = {
  '.': /^(\d+|[1-9]\d{0,2}(?:[,'’ ]\d{3})+)(?:\.(\d+))?$/,
  ',': /^(\d+|[1-9]\d{0,2}(?:[.'’ ]\d{3})+)(?:,(\d+))?$/,
};

function parseDecimal(text, decimalMark) {
  const [, integer, fraction = 0] =
    NUMBER_PATTERNS[decimalMark].exec(text) ?? [];
  return integer ? Number(`${integer.replace(/\D/g, '')}.${fraction}`) : null;
}

function isPlainUnit(unit) {
  return (
    PIECE_UNIT_PATTERN.test(unit) ||
    (UNIT_PATTERN.test(unit) && !MULTIPLIER_PATTERN.test(unit))
  );
}

/** Expands "2.50E+02", but not "1.23E+04", whose last digits were rounded away. */
function expandExponent(text) {
  return text.replace(
    SCIENTIFIC_PATTERN,
    (match, integer, fraction, exponent) =>
      fraction.length >= exponent
        ? Number(`${integer}.${fraction}e${exponent}`)
        : match,
  );
}

function parseQuantity(text, decimalMark) {
  if (PLAIN_QUANTITY_PATTERN.test(text)) {
    return { value: Number(text) };
  }
  const plainText = expandExponent(text.normalize('NFKC').toLowerCase());
  const [, prefix, digits = '', suffix, unit] =
    QUANTITY_PATTERN.exec(plainText) ?? [];
  const value = parseDecimal(digits, decimalMark);
  if (value === null || (unit && !isPlainUnit(unit))) {
    return null;
  }
  if (!Number.isInteger(value)) {
    return { value, error: 'is not a whole number' };
  }
  if (value > MAX_QUANTITY) {
    return { value, error: 'is too large. Use a number below 10 million' };
  }
  if (prefix || suffix) {
    return { value, warning: `is approximate and counts as ${value}` };
  }
  if (unit && !PIECE_UNIT_PATTERN.test(unit)) {
    return { value, warning: `counts as ${value}, without its unit` };
  }
  return { value };
}

/** A value format for `createColumnParser`. Its conventions are the decimal marks. */
export const QUANTITY_FORMAT = {
  kind: 'quantity',
  conventions: ['.', ','],
  parseValue: parseQuantity,
  invalidReason: 'is not a whole number of 0 or more',
  ambiguousReason: 'could have a decimal mark or a thousands separator',
  // Spreadsheets that write decimal commas separate cells with semicolons.
  getDefaultConvention: (texts, delimiter) =>
    delimiter !== ';' && !texts.some(text => /\d\.\d/.test(text))
      ? '.'
      : undefined,
};
