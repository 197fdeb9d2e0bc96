import {
  findIntersectingDrawers,
  getBoundingRegion,
} from '../../../src/canvas/grid-regions.js';

test('bounds two cells given in any order', () => {
  expect(
    getBoundingRegion([
      { row: 3, col: 1 },
      { row: 1, col: 2 },
    ]),
  ).toEqual({
    row: 1,
    col: 1,
    rowSpan: 3,
    colSpan: 2,
  });
});

test('finds a partly covered drawer and not one that only borders the region', () => {
  const wideDrawer = { row: 0, col: 0, rowSpan: 1, colSpan: 2 };
  const nextDrawer = { row: 0, col: 2, rowSpan: 1, colSpan: 1 };
  const region = { row: 0, col: 1, rowSpan: 1, colSpan: 1 };

  expect(findIntersectingDrawers([wideDrawer, nextDrawer], region)).toEqual([
    wideDrawer,
  ]);
});
