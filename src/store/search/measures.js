import { findUnits, normalizeUnitSpelling } from './units.js';

// Only the fractions of inch sizes and power ratings: 60/40 solder and 12/2 cable are not fractions.
// At the end of the text, the denominator may be incomplete (5/1 for 5/16).
const FRACTION = String.raw`(?:\d?[13579]/(?:16|32|64|[136]$)|[1357]/8|[13]/4|[12]/3|1/(?:10|20|[256]))(?!\d)|[¼-¾⅓-⅞]`;
// The whole part is neither a thread pitch (8-32 1/2") nor a resistance (10 1/4W).
const MIXED_FRACTION_PATTERN = new RegExp(
  String.raw`(?<![\d"]-)(\d{1,2})(?: +|-|(?=\D))(${FRACTION})(?! *w(?:att)?\b)`,
  'iy',
);
const FRACTION_PATTERN = new RegExp(FRACTION, 'y');
const PLAIN_INTEGER_PATTERN = /[1-9]\d{0,6}(?![^x]?[\d¼-¾⅓-⅞])/y;
const THREAD_PATTERN = /m(?: +(?=[\d.,]+ *[x*]))?(\d{1,2}(?:[.,]\d(?!\d))?)/iy;
const GAUGE_PATTERN = /#(\d{1,3})/y;
// IEC 60062 (RKM) code, in which the prefix replaces the decimal point: 4k7, 3V3, 2n2F, R47.
const RKM_PATTERN =
  /(\d{1,3}|(?=r\d\d))([rkmunpv])(\d{1,2})(?: *(?:ohms?|Ω)|([fh]))?/iy;
const THOUSANDS_PATTERN = /[1-9]\d{0,2}(?:,\d{3})+(?!\d)/y;
// A leading zero (0805) or more than 7 digits marks a part number. 3,4,5 is a list.
const DECIMAL_PATTERN =
  /(?!0\d\d)\d{1,7}(?!\d)(?:\.\d+|(?<!\d,\d+),\d+(?![\d/]|[.,]\d))?|\.\d+/y;

// A unit's letters end with the word, before AC or DC (12VDC), or before a times sign
// (6mmx3). Without the exception, "10 max" would be 10 mA times something.
const UNIT_PATTERN =
  /(-| *)(?!max)(''|["'%]|[a-zΩ]+?(?:[ -]+(?:ohms?|Ω|farads?))?(?=[ad]c\b|x\d|x?(?![a-zΩ\dÀ-ž])))/iy;
const BOUNDARY_PATTERN = /x(?!\p{L})|(?![\p{L}\d])/iuy;

const DIAMETER_UNITS = [...findUnits('mm'), ...findUnits('in')];

export function matchAt(pattern, text, index) {
  pattern.lastIndex = index;
  return pattern.exec(text);
}

function parseInteger(match) {
  return { notation: 'decimal', value: Number(match[0]), numberText: match[0] };
}

function parseDecimal(text) {
  const numberText = (text[0] === '.' ? '0' : '') + text.replace(',', '.');
  return { notation: 'decimal', value: Number(numberText), numberText };
}

function splitFraction(text) {
  return text.normalize('NFKD').split(/[/⁄]/);
}

function parseFraction(fractionText, wholeText) {
  const [numerator, denominator] = splitFraction(fractionText);
  return {
    notation: 'fraction',
    value: Number(wholeText ?? 0) + numerator / denominator,
    numberText: `${wholeText ? `${wholeText}-` : ''}${numerator}/${denominator}`,
  };
}

function parseGauge([, digits]) {
  return { notation: 'gauge', value: Number(digits), numberText: digits };
}

function parseThread([, diameter]) {
  const { value } = parseDecimal(diameter);
  return { notation: 'thread', value, numberText: `m${value}` };
}

function parseRkmCode([, whole, prefix, decimals, symbol = '']) {
  return {
    notation: 'rkm',
    value: Number(`${whole}.${decimals}`),
    numberText: (whole + prefix + decimals + symbol).toLowerCase(),
    units: findUnits(prefix + symbol),
  };
}

// In order of precedence. Plain integers are first only because they are the most common.
const NUMBER_FORMATS = [
  { pattern: PLAIN_INTEGER_PATTERN, parse: parseInteger },
  { pattern: THREAD_PATTERN, parse: parseThread },
  { pattern: GAUGE_PATTERN, parse: parseGauge },
  { pattern: RKM_PATTERN, parse: parseRkmCode },
  {
    pattern: MIXED_FRACTION_PATTERN,
    parse: match => parseFraction(match[2], match[1]),
  },
  { pattern: FRACTION_PATTERN, parse: match => parseFraction(match[0]) },
  {
    pattern: THOUSANDS_PATTERN,
    parse: match => parseDecimal(match[0].replace(/,/g, '')),
  },
  { pattern: DECIMAL_PATTERN, parse: match => parseDecimal(match[0]) },
];

function readUnit(text, index) {
  const match = matchAt(UNIT_PATTERN, text, index);
  if (!match) {
    return null;
  }
  const spelling = normalizeUnitSpelling(match[2]);
  const units = findUnits(spelling);
  if (!units) {
    return null;
  }
  return {
    units,
    text: spelling.toLowerCase(),
    isDetached: match[1] !== '',
    end: index + match[0].length,
  };
}

function createMeasure(number, text, start, numberEnd) {
  const { notation, value, numberText } = number;
  const acceptsUnit = notation === 'decimal' || notation === 'fraction';
  const isDiameter = text.charAt(start - 1) === '⌀';
  const unit = acceptsUnit ? readUnit(text, numberEnd) : null;
  return {
    type: 'measure',
    text: numberText + (unit?.text ?? ''),
    start,
    end: unit?.end ?? numberEnd,
    notation,
    value,
    numberText,
    units: unit?.units ?? number.units ?? (isDiameter ? DIAMETER_UNITS : []),
    unitText: unit?.text ?? '',
    hasDetachedUnit: unit?.isDetached ?? false,
  };
}

/** Reads the number at `start` with its unit, if any. Returns null when there is no number. */
export function readMeasure(text, start) {
  for (const { pattern, parse } of NUMBER_FORMATS) {
    const match = matchAt(pattern, text, start);
    if (match) {
      return createMeasure(parse(match), text, start, start + match[0].length);
    }
  }
  return null;
}

/** False when `measure` is only the beginning of a part number, as 74 is in 74HC595. */
export function isStandaloneMeasure(text, measure) {
  return (
    measure.unitText !== '' ||
    matchAt(BOUNDARY_PATTERN, text, measure.end) !== null
  );
}
