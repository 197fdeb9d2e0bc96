import { compareNaturally } from '#domain/text';

test.each([
  ['digit runs by value', ['A1', 'A2', 'A10']],
  ['several digit runs', ['M3 × 8', 'M3 × 10', 'M10 × 6']],
  ['long digit runs', ['Part 96385074', 'Part 4006381333931']],
  ['letters of either case', ['anchor', 'Bolt', 'clamp']],
  ['accented letters with their base letter', ['Drill', 'Écrou', 'File']],
  ['a prefix first', ['Nut', 'Nut driver', 'Nutmeg']],
])('orders %s', (_description, expectedNames) => {
  expect(expectedNames.toReversed().sort(compareNaturally)).toEqual(
    expectedNames,
  );
});
