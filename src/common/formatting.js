import { isToday } from 'date-fns/isToday';
import { isYesterday } from 'date-fns/isYesterday';
import { parseISO } from 'date-fns/parseISO';

const numberFormat = new Intl.NumberFormat(undefined, {
  maximumFractionDigits: 15,
});
const dateFormat = new Intl.DateTimeFormat(undefined, {
  year: 'numeric',
  month: 'short',
  day: 'numeric',
});
const timeFormat = new Intl.DateTimeFormat(undefined, {
  hour: 'numeric',
  minute: '2-digit',
});

const LOCALE_DECIMAL_MARK = numberFormat.format(1.5).includes(',') ? ',' : '.';

// Keyed by decimal mark: a number whose thousands are separated by the other mark.
const GROUPED_NUMBERS = {
  '.': { groupMark: ',', pattern: /^[+-]?[1-9]\d{0,2}(,\d{3})+(\.\d*)?$/ },
  ',': { groupMark: '.', pattern: /^[+-]?[1-9]\d{0,2}(\.\d{3})+(,\d*)?$/ },
};
const DECIMAL_PATTERN = /^[+-]?(\d+\.?\d*|\.\d+)$/;

export function formatNumber(value) {
  return numberFormat.format(value);
}

/** Formats `value` for a text field, so that parseNumber returns it unchanged. */
export function formatNumberInput(value, decimalMark = LOCALE_DECIMAL_MARK) {
  return value
    .toLocaleString('en-US', { useGrouping: false, maximumFractionDigits: 20 })
    .replace('.', decimalMark);
}

/**
 * Parses a typed number, or returns NaN. Either mark is accepted as the decimal
 * mark; `decimalMark` decides the ambiguous cases, such as "1,500".
 */
export function parseNumber(text, decimalMark = LOCALE_DECIMAL_MARK) {
  const { groupMark, pattern } = GROUPED_NUMBERS[decimalMark];
  const compactText = text.trim().replace(/\s(?=\d{3}(\D|$))/g, '');
  const ungroupedText = pattern.test(compactText)
    ? compactText.replaceAll(groupMark, '')
    : compactText;
  const decimalText = ungroupedText.replace(',', '.');
  return DECIMAL_PATTERN.test(decimalText) ? Number(decimalText) : NaN;
}

/** `date` is a local 'YYYY-MM-DD' date or epoch milliseconds. */
export function formatDate(date) {
  return dateFormat.format(typeof date === 'string' ? parseISO(date) : date);
}

export function formatRelativeDay(timestamp) {
  if (isToday(timestamp)) {
    return 'Today';
  }
  return isYesterday(timestamp) ? 'Yesterday' : formatDate(timestamp);
}

export function formatDateTime(timestamp) {
  return `${formatRelativeDay(timestamp)}, ${timeFormat.format(timestamp)}`;
}
