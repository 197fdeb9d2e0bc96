import range from 'lodash/range.js';

/* A region is `{ row, col, rowSpan, colSpan }`, so every drawer is one. */

/** Returns the one-cell regions of `region` in reading order. */
export function listRegionCells({ row, col, rowSpan, colSpan }) {
  return range(row, row + rowSpan).flatMap(cellRow =>
    range(col, col + colSpan).map(cellCol => ({
      row: cellRow,
      col: cellCol,
      rowSpan: 1,
      colSpan: 1,
    })),
  );
}

export function listGridCells({ rowCount, colCount }) {
  return listRegionCells({
    row: 0,
    col: 0,
    rowSpan: rowCount,
    colSpan: colCount,
  });
}

/** Returns the smallest region around `regions`. A missing span counts as 1. */
export function getBoundingRegion(regions) {
  'worklet';
  const top = Math.min(...regions.map(({ row }) => row));
  const left = Math.min(...regions.map(({ col }) => col));
  const bottom = Math.max(
    ...regions.map(({ row, rowSpan = 1 }) => row + rowSpan),
  );
  const right = Math.max(
    ...regions.map(({ col, colSpan = 1 }) => col + colSpan),
  );
  return { row: top, col: left, rowSpan: bottom - top, colSpan: right - left };
}

export function findIntersectingDrawers(drawers, region) {
  return drawers.filter(
    drawer =>
      drawer.row < region.row + region.rowSpan &&
      region.row < drawer.row + drawer.rowSpan &&
      drawer.col < region.col + region.colSpan &&
      region.col < drawer.col + drawer.colSpan,
  );
}

/** Tests the top-left cell of a region. */
export function isOutsideGrid({ row, col }, { rowCount, colCount }) {
  return row >= rowCount || col >= colCount;
}
