import partition from 'lodash/partition.js';
import uniqBy from 'lodash/uniqBy.js';
import { MAX_GRID_SIZE, MIN_CELL_COUNT } from '#domain/layout';
import { compareNaturally } from '#domain/text';

const MAX_CELL_COUNT = MAX_GRID_SIZE * MAX_GRID_SIZE;

/** Returns `size` when it is an integer from 1 to `maxSize`, and otherwise 1. */
function getValidSize(size, maxSize = MAX_GRID_SIZE) {
  return Number.isInteger(size) && size >= 1 && size <= maxSize ? size : 1;
}

function getCellIndex(row, col) {
  return row * MAX_GRID_SIZE + col;
}

function listCellIndexes({ row, col, rowSpan, colSpan }) {
  const cellIndexes = [];
  for (let offset = 0; offset < rowSpan * colSpan; offset++) {
    const rowOffset = Math.floor(offset / colSpan);
    cellIndexes.push(getCellIndex(row + rowOffset, col + (offset % colSpan)));
  }
  return cellIndexes;
}

function createPositionedDrawer({ label, labelCell, positionCell, position }) {
  const { row, col } = positionCell ?? labelCell;
  // "B2" names an unlabelled drawer, unless an export says that it is the label too.
  const isAddressOnly =
    labelCell?.row === row &&
    labelCell.col === col &&
    position?.storedLabel !== label;
  return {
    row,
    col,
    rowSpan: getValidSize(position?.rowSpan, MAX_GRID_SIZE - row),
    colSpan: getValidSize(position?.colSpan, MAX_GRID_SIZE - col),
    label: isAddressOnly ? '' : label,
  };
}

/** A label whose position is taken, as in a row copied in an export, gets a free cell later. */
function positionDrawers(references) {
  const drawers = [];
  const displacedReferences = [];
  const referencesByCell = new Map();
  for (const reference of references) {
    const drawer = createPositionedDrawer(reference);
    const cellIndexes = listCellIndexes(drawer);
    const occupant = referencesByCell.get(
      cellIndexes.find(index => referencesByCell.has(index)),
    );
    if (!occupant) {
      drawers.push(drawer);
      cellIndexes.forEach(index => referencesByCell.set(index, reference));
    } else if (drawer.label && occupant.labelKey !== reference.labelKey) {
      displacedReferences.push(reference);
    }
  }
  return { drawers, displacedReferences, referencesByCell };
}

/** Grows the shorter side until the grid has `cellCount` cells or its maximum size. */
function fitGrid(drawers, position, cellCount) {
  let rowCount = Math.max(
    getValidSize(position?.rowCount),
    ...drawers.map(({ row, rowSpan }) => row + rowSpan),
  );
  let colCount = Math.max(
    getValidSize(position?.colCount),
    ...drawers.map(({ col, colSpan }) => col + colSpan),
  );
  while (rowCount * colCount < Math.min(cellCount, MAX_CELL_COUNT)) {
    if (rowCount <= colCount) {
      rowCount += 1;
    } else {
      colCount += 1;
    }
  }
  return { rowCount, colCount };
}

/**
 * Returns `{ rowCount, colCount, drawers }` for the drawers that a file names.
 * Addresses keep their cells, and labels fill the free cells in natural order.
 */
export function inferLayout(references) {
  const [positioned, unpositioned] = partition(
    references.filter(({ label }) => label !== null),
    ({ positionCell, labelCell }) => positionCell ?? labelCell,
  );
  const { drawers, displacedReferences, referencesByCell } =
    positionDrawers(positioned);
  const labels = uniqBy([...unpositioned, ...displacedReferences], 'labelKey')
    .slice(0, MAX_CELL_COUNT - referencesByCell.size)
    .map(({ label }) => label)
    .sort(compareNaturally);
  const { rowCount, colCount } = fitGrid(
    drawers,
    positioned[0]?.position,
    Math.max(MIN_CELL_COUNT, referencesByCell.size + labels.length),
  );
  for (let row = 0; row < rowCount; row++) {
    for (let col = 0; col < colCount; col++) {
      if (!referencesByCell.has(getCellIndex(row, col))) {
        const label = labels.shift() ?? '';
        drawers.push({ row, col, rowSpan: 1, colSpan: 1, label });
      }
    }
  }
  return { rowCount, colCount, drawers };
}
