import { createListEntries } from '../../../../src/features/home/organizer-sections.js';

const ORGANIZERS = [
  { id: 'first', role: 'owner', name: 'Shelf 10', createdAt: 1 },
  { id: 'second', role: 'owner', name: 'bench', createdAt: 2 },
  { id: 'third', role: 'owner', name: 'Shelf 2', createdAt: 3 },
];

function listRowNames(options) {
  return createListEntries(ORGANIZERS, options)
    .filter(({ type }) => type === 'row')
    .map(({ organizers }) => organizers.map(({ name }) => name));
}

test.each([
  ['name', ['bench', 'Shelf 2', 'Shelf 10']],
  ['newest', ['Shelf 2', 'bench', 'Shelf 10']],
  ['oldest', ['Shelf 10', 'bench', 'Shelf 2']],
])('sorts by %s', (sortOrder, expectedNames) => {
  expect(listRowNames({ sortOrder, columnCount: 1 }).flat()).toEqual(
    expectedNames,
  );
});

test('fills each row up to the column count', () => {
  expect(listRowNames({ sortOrder: 'name', columnCount: 2 })).toEqual([
    ['bench', 'Shelf 2'],
    ['Shelf 10'],
  ]);
});
