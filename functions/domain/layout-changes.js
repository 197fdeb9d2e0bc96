import { listActiveDrawers } from './drawers.js';
import {
  findDrawerAtCell,
  getDrawerAddress,
  validateLayout,
} from './layout.js';
import { forwardPlacement } from './placement-writes.js';
import { isActive } from './records.js';
import { RefusalError } from './refusals.js';

function listActivePlacements(reader, drawer) {
  return reader
    .listRecords('placements', 'drawerId', drawer.id)
    .filter(isActive);
}

function requireValidDrawers(reader, organizerId) {
  const organizer = reader.getRecord('organizers', organizerId);
  const drawers = listActiveDrawers(reader, organizerId);
  if (!isActive(organizer)) {
    throw new RefusalError('record-not-found', { table: 'organizers' });
  }
  const reason = validateLayout({ ...organizer, drawers });
  if (reason) {
    throw new RefusalError('invalid-layout', { reason });
  }
  return drawers;
}

function checkDrawersAreEmpty(reader, drawers) {
  const occupiedDrawers = drawers.filter(drawer =>
    listActivePlacements(reader, drawer).some(({ itemId }) =>
      isActive(reader.getRecord('items', itemId)),
    ),
  );
  if (occupiedDrawers.length > 0) {
    throw new RefusalError('drawers-not-empty', {
      drawers: occupiedDrawers.map(drawer => ({
        address: getDrawerAddress(drawer),
        label: drawer.label,
      })),
    });
  }
}

function reconcileLayout(transaction, organizerId, deletedDrawers) {
  const drawers = requireValidDrawers(transaction, organizerId);
  const findSuccessorId = ({ row, col }) =>
    findDrawerAtCell(drawers, row, col)?.id ?? null;

  checkDrawersAreEmpty(
    transaction,
    deletedDrawers.filter(drawer => findSuccessorId(drawer) === null),
  );
  for (const drawer of deletedDrawers) {
    for (const placement of listActivePlacements(transaction, drawer)) {
      forwardPlacement(transaction, placement, findSuccessorId(drawer));
    }
  }
}

/**
 * Validates each layout that the transaction changed, and moves the stock of each
 * deleted drawer to the drawer that now covers its top-left cell.
 */
export function reconcileLayouts(transaction) {
  const organizers = transaction.listChangedRecords('organizers', [
    'rowCount',
    'colCount',
  ]);
  const drawers = transaction.listChangedRecords('drawers', [
    'rowSpan',
    'colSpan',
    'deletedAt',
  ]);
  const organizerIds = new Set([
    ...organizers.map(organizer => organizer.id),
    ...drawers.map(drawer => drawer.organizerId),
  ]);
  for (const organizerId of organizerIds) {
    const deletedDrawers = drawers.filter(
      drawer => drawer.organizerId === organizerId && !isActive(drawer),
    );
    reconcileLayout(transaction, organizerId, deletedDrawers);
  }
}
