import { describeDrawerPosition } from '../../../src/canvas/drawer-position.js';
import { listGridCells } from '../../../src/canvas/grid-regions.js';

test.each([
  [4, 4, 1, 'Top row, 2nd from left'],
  [4, 4, 8, '3rd row, far left'],
  [4, 4, 15, 'Bottom row, far right'],
  [12, 12, 130, '11th row, 11th from left'],
  [6, 1, 1, '2nd row'],
  [1, 7, 3, '4th from left'],
])(
  'in a %d x %d grid, drawer index %d is "%s"',
  (rowCount, colCount, index, expected) => {
    const drawers = listGridCells({ rowCount, colCount });

    expect(
      describeDrawerPosition({ rowCount, colCount, drawers }, drawers[index]),
    ).toBe(expected);
  },
);

test('counts a merged drawer on the left once', () => {
  const drawers = [0, 2, 4].map(col => ({
    row: 0,
    col,
    rowSpan: 1,
    colSpan: 2,
  }));

  expect(
    describeDrawerPosition({ rowCount: 1, colCount: 6, drawers }, drawers[1]),
  ).toBe('2nd from left');
});
