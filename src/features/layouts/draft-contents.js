import union from 'lodash/union.js';
import uniq from 'lodash/uniq.js';

import { findDrawerAtCell } from '#domain/layout';
import { isOutsideGrid } from '../../canvas/grid-regions.js';

/*
 * Stock stays in the saved drawers until `saveDraft` runs. It first applies the
 * draft's transfers, which empty deleted drawers. The stock of each saved drawer
 * then goes to the draft drawer that covers its top-left cell.
 */

/** Returns the saved drawers that hold stock after `transfers`, each with its `itemIds`. */
export function listStockedDrawers(savedDrawers, summaries, transfers) {
  const itemIdsByDrawer = new Map(
    savedDrawers.map(({ id }) => [id, summaries[id]?.itemIds ?? []]),
  );
  for (const { fromDrawerIds, toDrawerId } of transfers) {
    const movedItemIds = fromDrawerIds.flatMap(id => itemIdsByDrawer.get(id));
    fromDrawerIds.forEach(id => itemIdsByDrawer.set(id, []));
    if (itemIdsByDrawer.has(toDrawerId)) {
      itemIdsByDrawer.set(
        toDrawerId,
        union(itemIdsByDrawer.get(toDrawerId), movedItemIds),
      );
    }
  }
  return savedDrawers
    .map(drawer => ({ ...drawer, itemIds: itemIdsByDrawer.get(drawer.id) }))
    .filter(({ itemIds }) => itemIds.length > 0);
}

/** Returns the saved drawers and the distinct items whose stock `draftDrawers` will hold. */
export function getDraftContents(stockedDrawers, draftDrawers) {
  const sources = stockedDrawers.filter(({ row, col }) =>
    findDrawerAtCell(draftDrawers, row, col),
  );
  return {
    drawerIds: sources.map(({ id }) => id),
    itemIds: uniq(sources.flatMap(({ itemIds }) => itemIds)),
  };
}

/** Returns the draft drawers with stock that a grid of `gridSize` would leave uncovered. */
export function findResizeBlockers(draft, stockedDrawers, gridSize) {
  const uncoveredDrawers = stockedDrawers.filter(drawer =>
    isOutsideGrid(drawer, gridSize),
  );
  return uniq(
    uncoveredDrawers
      .map(({ row, col }) => findDrawerAtCell(draft.drawers, row, col))
      .filter(Boolean),
  );
}
