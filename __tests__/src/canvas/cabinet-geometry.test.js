import {
  fitGeometry,
  getDrawerRect,
  getHighlightRect,
  getNearestCell,
  getRectCenter,
  scaleGeometry,
  stretchGeometry,
} from '../../../src/canvas/cabinet-geometry.js';
import { listGridCells } from '../../../src/canvas/grid-regions.js';

const BOUNDS = { width: 358, height: 500 };
const LARGEST_LAYOUT = { rowCount: 12, colCount: 12, cellAspectRatio: 1 };
const TOWER_LAYOUT = { rowCount: 6, colCount: 1, cellAspectRatio: 2.5 };

test('fits a 12 x 12 grid to the width of its bounds', () => {
  expect(fitGeometry(LARGEST_LAYOUT, BOUNDS).width).toBeCloseTo(358);
});

test('fits a tower to the height of its bounds', () => {
  expect(fitGeometry(TOWER_LAYOUT, BOUNDS).height).toBeCloseTo(500);
});

test('keeps the aspect ratio of the cells', () => {
  const { cellWidth, cellHeight } = fitGeometry(TOWER_LAYOUT, BOUNDS);

  expect(cellWidth / cellHeight).toBeCloseTo(2.5);
});

test('a stretched geometry fills both dimensions', () => {
  const { width, height } = stretchGeometry(TOWER_LAYOUT, BOUNDS);

  expect([width, height]).toEqual([expect.closeTo(358), expect.closeTo(500)]);
});

test('a merged drawer covers its cells and the gap between them', () => {
  const geometry = fitGeometry(LARGEST_LAYOUT, BOUNDS);
  const cell = { row: 0, col: 0, rowSpan: 1, colSpan: 1 };

  const mergedRect = getDrawerRect(geometry, { ...cell, colSpan: 2 });

  expect(mergedRect.width).toBeCloseTo(
    2 * getDrawerRect(geometry, cell).width + geometry.gap,
  );
});

test.each([1, 3.5])(
  'hit testing finds every cell from its center at scale %d',
  scale => {
    const geometry = scaleGeometry(fitGeometry(LARGEST_LAYOUT, BOUNDS), scale);

    for (const cell of listGridCells(LARGEST_LAYOUT)) {
      const center = getRectCenter(getDrawerRect(geometry, cell));
      expect(cell).toMatchObject(
        getNearestCell(LARGEST_LAYOUT, geometry, center),
      );
    }
  },
);

test('a point outside the cabinet maps to the nearest cell', () => {
  const geometry = fitGeometry(LARGEST_LAYOUT, BOUNDS);

  expect(getNearestCell(LARGEST_LAYOUT, geometry, { x: -40, y: 900 })).toEqual({
    row: 11,
    col: 0,
  });
});

test('a highlighted corner drawer stays within the screen margin', () => {
  const geometry = fitGeometry(LARGEST_LAYOUT, BOUNDS);
  const cornerRect = getDrawerRect(
    geometry,
    listGridCells(LARGEST_LAYOUT).at(-1),
  );

  const { x, width } = getHighlightRect(geometry, cornerRect);

  expect(width).toBeGreaterThan(cornerRect.width);
  expect(x + width).toBeLessThan(geometry.width + 16);
});
