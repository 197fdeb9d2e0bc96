import { findDrawerAtCell } from './layout.js';
import { isActive } from './records.js';

export function listActiveDrawers(reader, organizerId) {
  return reader
    .listRecords('drawers', 'organizerId', organizerId)
    .filter(isActive);
}

/**
 * Returns the id of the drawer that now covers the top-left cell of `drawerId`.
 * Returns null (Unsorted) when the drawer is unknown, its organizer is deleted or
 * its cell is outside the grid.
 */
export function getCurrentDrawerId(reader, drawerId) {
  const drawer = drawerId && reader.getRecord('drawers', drawerId);
  if (
    !drawer ||
    !isActive(reader.getRecord('organizers', drawer.organizerId))
  ) {
    return null;
  }
  if (isActive(drawer)) {
    return drawerId;
  }
  const drawers = listActiveDrawers(reader, drawer.organizerId);
  return findDrawerAtCell(drawers, drawer.row, drawer.col)?.id ?? null;
}
