import difference from 'lodash/difference.js';
import pick from 'lodash/pick.js';
import sortBy from 'lodash/sortBy.js';
import sumBy from 'lodash/sumBy.js';

import {
  getBoundingRegion,
  isOutsideGrid,
  listGridCells,
  listRegionCells,
} from '../../canvas/grid-regions.js';

/*
 * A draft is the unsaved layout: `{ name, rowCount, colCount, cellAspectRatio,
 * drawers, transfers }`. A drawer keeps its saved id only while its region is
 * unchanged. `saveDraft` describes `transfers`.
 */

const GRID_FIELDS = ['rowCount', 'colCount', 'cellAspectRatio'];

function createDrawer({
  row,
  col,
  rowSpan,
  colSpan,
  label = '',
  color = null,
}) {
  const id = `draft-${row}-${col}-${rowSpan}-${colSpan}`;
  return { id, row, col, rowSpan, colSpan, label, color };
}

function replaceDrawers(draft, oldDrawers, newDrawers) {
  const drawers = [
    ...difference(draft.drawers, oldDrawers),
    ...newDrawers.map(createDrawer),
  ];
  return { ...draft, drawers: sortBy(drawers, ['row', 'col']) };
}

function getCellCount({ rowSpan, colSpan }) {
  return rowSpan * colSpan;
}

export function createOrganizerDraft(organizer) {
  return {
    ...pick(organizer, ['name', 'drawers', ...GRID_FIELDS]),
    transfers: [],
  };
}

/** Copies the regions, labels and colors of `layout`, and none of its ids or photos. */
export function createNewDraft(name, layout) {
  return createOrganizerDraft({
    ...layout,
    name,
    drawers: layout.drawers.map(createDrawer),
  });
}

export function canMergeDrawers(drawers) {
  return (
    drawers.length > 1 &&
    sumBy(drawers, getCellCount) === getCellCount(getBoundingRegion(drawers))
  );
}

export function isMergedDrawer(drawer) {
  return getCellCount(drawer) > 1;
}

/** The merged drawer takes the first label and the first color among `drawers`. */
export function mergeDrawers(draft, drawers) {
  const mergedDrawer = {
    ...getBoundingRegion(drawers),
    label: drawers.find(({ label }) => label)?.label,
    color: drawers.find(({ color }) => color)?.color,
  };
  return replaceDrawers(draft, drawers, [mergedDrawer]);
}

/** Every cell keeps the color. The top-left cell keeps the label. */
export function splitDrawers(draft, drawers) {
  const mergedDrawers = drawers.filter(isMergedDrawer);
  const cells = mergedDrawers.flatMap(({ label, color, ...region }) =>
    listRegionCells(region).map((cell, index) => ({
      ...cell,
      color,
      label: index === 0 ? label : '',
    })),
  );
  return replaceDrawers(draft, mergedDrawers, cells);
}

/** Replaces `drawers` with blank cells. `transfer` is required when they hold stock. */
export function deleteDrawers(draft, drawers, transfer) {
  return {
    ...replaceDrawers(draft, drawers, drawers.flatMap(listRegionCells)),
    transfers: transfer ? [...draft.transfers, transfer] : draft.transfers,
  };
}

export function updateDrawers(draft, drawers, fields) {
  return {
    ...draft,
    drawers: draft.drawers.map(drawer =>
      drawers.includes(drawer) ? { ...drawer, ...fields } : drawer,
    ),
  };
}

/** Drops the drawers outside the new grid, trims those across its edge and fills new cells. */
export function resizeGrid(draft, { rowCount, colCount }) {
  const overflowingDrawers = draft.drawers.filter(
    ({ row, col, rowSpan, colSpan }) =>
      row + rowSpan > rowCount || col + colSpan > colCount,
  );
  const trimmedDrawers = overflowingDrawers
    .filter(drawer => !isOutsideGrid(drawer, { rowCount, colCount }))
    .map(drawer => ({
      ...drawer,
      rowSpan: Math.min(drawer.rowSpan, rowCount - drawer.row),
      colSpan: Math.min(drawer.colSpan, colCount - drawer.col),
    }));
  const addedCells = listGridCells({ rowCount, colCount }).filter(cell =>
    isOutsideGrid(cell, draft),
  );
  return replaceDrawers({ ...draft, rowCount, colCount }, overflowingDrawers, [
    ...trimmedDrawers,
    ...addedCells,
  ]);
}
