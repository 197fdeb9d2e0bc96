import {
  MAX_ENTRY_LINE_COUNT,
  parseEntries,
} from '../../../../src/features/drawer/entry-parser.js';

test.each([
  ['M3 nut', 'M3 nut', 1],
  ['M3 nut, 40', 'M3 nut', 40],
  ['  M3   nut ,  40 ', 'M3 nut', 40],
  ['M3 nut, 0', 'M3 nut', 0],
  ['M3 nut, 1,000,000', 'M3 nut', 1_000_000],
  ['M3 nut, ', 'M3 nut', 1],
  ['M3 nut\t40', 'M3 nut', 40],
  ['- M3 nut, 40', 'M3 nut', 40],
  ['Screw, wood, 25', 'Screw, wood', 25],
  ['Screw, 10 mm', 'Screw, 10 mm', 1],
  ['Drill bit 2,5', 'Drill bit 2,5', 1],
  ['Drill bit, 2.5', 'Drill bit, 2.5', 1],
  ['Drill bit, 3.0', 'Drill bit, 3.0', 1],
  ['Resistor 10k, 0603', 'Resistor 10k, 0603', 1],
  ['Resistor 10k, 0603, 50', 'Resistor 10k, 0603', 50],
  ['2. M3 nut, 40', 'M3 nut', 40],
  ['2.5 mm bit', '2.5 mm bit', 1],
  ['7805', '7805', 1],
])('parses %j as %j with quantity %d', (text, name, quantity) => {
  expect(parseEntries(text).entries).toEqual([{ name, quantity }]);
});

test('parses one entry per line and skips blank lines', () => {
  expect(parseEntries('Nut, 4\r\n\r\nBolt\n').entries).toEqual([
    { name: 'Nut', quantity: 4 },
    { name: 'Bolt', quantity: 1 },
  ]);
});

test('sums lines whose names differ only in case', () => {
  expect(parseEntries('Nut, 4\nNUT, 3').entries).toEqual([
    { name: 'Nut', quantity: 7 },
  ]);
});

test('returns neither entries nor an error for blank text', () => {
  expect(parseEntries(' \n')).toEqual({ entries: [], error: null });
});

test('refuses the whole text and names the invalid line', () => {
  expect(parseEntries(`Nut\n\n${'x'.repeat(121)}`)).toEqual({
    entries: [],
    error: 'Line 3: Use 120 characters or fewer.',
  });
});

test('refuses a quantity above the limit', () => {
  expect(parseEntries('Nut, 10000000').error).toBe(
    'Enter a number below 10 million.',
  );
});

test('refuses more lines than one change group holds', () => {
  expect(parseEntries('Nut\n'.repeat(MAX_ENTRY_LINE_COUNT + 1)).error).toMatch(
    /^Add up to 200 lines/,
  );
});
