import deburr from 'lodash/deburr.js';

// English, German, French and Spanish names, by their distinguishing start.
const MONTH_PATTERNS = [
  /^(jan|ene)/,
  /^fe[bv]/,
  /^(mar|mrz)/,
  /^a[pvb]r/,
  /^ma[yi]/,
  /^(jun|juin)/,
  /^(jul|juil)/,
  /^(aug|aou|ago)/,
  /^sep/,
  /^o[ck]t/,
  /^nov/,
  /^(de[cz]|dic)/,
];

const ISO_DATE_PATTERN = /^(\d{4})-?(\d\d)-?(\d\d)$/;
const TIME_PATTERN = /(t|,?\s+(at )?)\d{1,2}:\d\d.*$/;
const WEEKDAY_PATTERN = /^(mon|tue|wed|thu|fri|sat|sun)[a-z]*/;
const FILLER_PATTERN = /^(st|nd|rd|th|of|de)$/;
const SERIAL_NUMBER_PATTERN = /^[3-6]\d{4}(\.\d+)?$/;

const MIN_YEAR = 1900;
const MAX_YEAR = 9999;

function formatUtcDate(year, monthIndex, day) {
  return new Date(Date.UTC(year, monthIndex, day)).toISOString().slice(0, 10);
}

/** Returns null for a date that does not exist. Without `day` it is the month's last. */
function createDate(yearText, month, day) {
  const year = Number(yearText.length === 2 ? `20${yearText}` : yearText);
  if (!(year >= MIN_YEAR && year <= MAX_YEAR && month >= 1 && month <= 12)) {
    return null;
  }
  if (day === undefined) {
    return formatUtcDate(year, month, 0);
  }
  const isInMonth =
    day >= 1 && Date.UTC(year, month - 1, day) < Date.UTC(year, month, 1);
  return isInMonth ? formatUtcDate(year, month - 1, day) : null;
}

function parseNamedMonthDate(monthName, [first, second]) {
  const month =
    MONTH_PATTERNS.findIndex(pattern => pattern.test(monthName)) + 1;
  if (second === undefined) {
    return createDate(first, month);
  }
  return first.length === 4
    ? createDate(first, month, second)
    : createDate(second, month, first);
}

function parseNumericDate([first, second, third], dateOrder) {
  if (first.length === 4) {
    return createDate(first, second ?? 12, third);
  }
  if (third === undefined) {
    return createDate(second ?? '', first);
  }
  return dateOrder === 'day-first'
    ? createDate(third, second, first)
    : createDate(third, first, second);
}

/** "31 Mar" and "3/12" lack a year. "Mar-28" and "03/28" are a month and a year. */
function lacksYear(text, tokens) {
  return (
    tokens.length === 2 && !/\d{4}|^[a-z]+-\d\d$|^\d\d[/.-][2-9]\d$/.test(text)
  );
}

function parseDate(text, dateOrder) {
  const isoMatch = ISO_DATE_PATTERN.exec(text);
  if (isoMatch) {
    return createDate(isoMatch[1], isoMatch[2], isoMatch[3]);
  }
  // A spreadsheet stores a date as the number of days since 1899-12-30.
  if (SERIAL_NUMBER_PATTERN.test(text)) {
    return formatUtcDate(1899, 11, 30 + Math.floor(text));
  }
  const dateText = deburr(text.normalize('NFKC'))
    .toLowerCase()
    .replace(TIME_PATTERN, '')
    .replace(WEEKDAY_PATTERN, '');
  const numbers = dateText.match(/\d+/g) ?? [];
  const words = (dateText.match(/[a-z]+/g) ?? []).filter(
    word => !FILLER_PATTERN.test(word),
  );
  const tokens = [...words, ...numbers];
  const hasDateShape =
    numbers.length > 0 && words.length <= 1 && tokens.length <= 3;
  if (!hasDateShape || lacksYear(dateText, tokens)) {
    return null;
  }
  return words.length === 1
    ? parseNamedMonthDate(words[0], numbers)
    : parseNumericDate(numbers, dateOrder);
}

/** A value format for `createColumnParser`. Values are 'YYYY-MM-DD' strings. */
export const DATE_FORMAT = {
  kind: 'date',
  conventions: ['month-first', 'day-first'],
  parseValue(text, dateOrder) {
    const value = parseDate(text, dateOrder);
    return value && { value };
  },
  invalidReason: 'is not a date. Write it like 2027-03-31',
  ambiguousReason: 'could start with the day or the month',
};
