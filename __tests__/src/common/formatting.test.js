import { subDays } from 'date-fns/subDays';
import {
  formatDate,
  formatNumberInput,
  formatRelativeDay,
  parseNumber,
} from '../../../src/common/formatting.js';

describe('parseNumber', () => {
  test.each([
    ['2.5', '.', 2.5],
    ['2,5', '.', 2.5],
    ['2,5', ',', 2.5],
    ['2.5', ',', 2.5],
    ['1,500', '.', 1500],
    ['1,500', ',', 1.5],
    ['1.500', ',', 1500],
    ['0,125', '.', 0.125],
    ['1,234,567.5', '.', 1234567.5],
    ['1.234,5', ',', 1234.5],
    ['1\u202f000', ',', 1000],
    [' -40 ', '.', -40],
    ['.5', '.', 0.5],
  ])('parses %j with decimal mark %j as %d', (text, decimalMark, expected) => {
    expect(parseNumber(text, decimalMark)).toBe(expected);
  });

  test.each(['', 'ten', '1e3', '0x10', '1,2,3', '4 5', '5 mm'])(
    'returns NaN for %j',
    text => {
      expect(parseNumber(text, '.')).toBeNaN();
    },
  );
});

test.each([
  [1.125, ','],
  [1234.5, '.'],
  [0.0000001, '.'],
])('formatNumberInput round-trips %d with decimal mark %j', (value, mark) => {
  expect(parseNumber(formatNumberInput(value, mark), mark)).toBe(value);
});

test('formatDate reads a date string in the local time zone', () => {
  expect(formatDate('2028-03-31')).toBe(
    formatDate(new Date(2028, 2, 31, 12).getTime()),
  );
});

test.each([
  [0, 'Today'],
  [1, 'Yesterday'],
])('formatRelativeDay names %d days ago %j', (dayCount, expected) => {
  expect(formatRelativeDay(subDays(Date.now(), dayCount).getTime())).toBe(
    expected,
  );
});
