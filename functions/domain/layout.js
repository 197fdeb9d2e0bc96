export const MIN_GRID_SIZE = 1;
export const MAX_GRID_SIZE = 12;
export const MIN_CELL_COUNT = 4;

const ROW_LETTERS = 'ABCDEFGHIJKL';

/** The row letter and column number of the drawer's top-left cell, such as C4. */
export function getDrawerAddress({ row, col }) {
  return `${ROW_LETTERS[row]}${col + 1}`;
}

/** Returns the element of `drawers` that covers the cell, or undefined. */
export function findDrawerAtCell(drawers, row, col) {
  return drawers.find(
    drawer =>
      row >= drawer.row &&
      row < drawer.row + drawer.rowSpan &&
      col >= drawer.col &&
      col < drawer.col + drawer.colSpan,
  );
}

export function isValidGridSize(rowCount, colCount) {
  const isInRange = size =>
    Number.isInteger(size) && size >= MIN_GRID_SIZE && size <= MAX_GRID_SIZE;
  return (
    isInRange(rowCount) &&
    isInRange(colCount) &&
    rowCount * colCount >= MIN_CELL_COUNT
  );
}

function isInsideGrid({ row, col, rowSpan, colSpan }, rowCount, colCount) {
  return (
    row >= 0 &&
    col >= 0 &&
    row + rowSpan <= rowCount &&
    col + colSpan <= colCount
  );
}

function listCellIndexes(drawer, colCount) {
  const cellIndexes = [];
  for (let row = drawer.row; row < drawer.row + drawer.rowSpan; row++) {
    for (let col = drawer.col; col < drawer.col + drawer.colSpan; col++) {
      cellIndexes.push(row * colCount + col);
    }
  }
  return cellIndexes;
}

/**
 * Returns null when `drawers` cover every cell exactly once, and otherwise
 * 'grid-size', 'out-of-bounds', 'overlap' or 'uncovered-cell'.
 */
export function validateLayout({ rowCount, colCount, drawers }) {
  if (!isValidGridSize(rowCount, colCount)) {
    return 'grid-size';
  }
  if (!drawers.every(drawer => isInsideGrid(drawer, rowCount, colCount))) {
    return 'out-of-bounds';
  }
  const cellIndexes = drawers.flatMap(drawer =>
    listCellIndexes(drawer, colCount),
  );
  if (new Set(cellIndexes).size < cellIndexes.length) {
    return 'overlap';
  }
  return cellIndexes.length < rowCount * colCount ? 'uncovered-cell' : null;
}
