import { getCurrentDrawerId, listActiveDrawers } from '#domain/drawers';
import { getDrawerAddress } from '#domain/layout';
import { isActive } from '#domain/records';
import { createCachedSelector, createListSelector } from '../selector-cache.js';
import { compareByCell, compareByName } from './ordering.js';
import { findReplica, selectRecord } from './records.js';

export const selectOrganizer = createCachedSelector(
  'organizers',
  (inventory, organizerId) => {
    const organizer = selectRecord(inventory, 'organizers', organizerId);
    if (!isActive(organizer)) {
      return null;
    }
    const replica = findReplica(inventory, 'organizers', organizerId);
    const drawers = listActiveDrawers(replica, organizerId)
      .sort(compareByCell)
      // Without a JIT, properties that follow a spread are slow to add.
      .map(drawer => ({ address: getDrawerAddress(drawer), ...drawer }));
    return { ...organizer, drawers };
  },
);

/** Every organizer that the user can see, by name. */
export const selectOrganizers = createListSelector(inventory =>
  inventory
    .listReplicas()
    .flatMap(replica => replica.listRecords('organizers'))
    .map(({ id }) => selectOrganizer(inventory, id))
    .filter(Boolean)
    .sort(compareByName),
);

export function selectOwnedOrganizers(inventory) {
  return selectOrganizers(inventory).filter(({ role }) => role === 'owner');
}

export const selectDrawer = createCachedSelector(
  'drawers',
  (inventory, drawerId) => {
    const drawer = selectRecord(inventory, 'drawers', drawerId);
    const organizer =
      isActive(drawer) && selectOrganizer(inventory, drawer.organizerId);
    return organizer
      ? { ...drawer, address: getDrawerAddress(drawer), organizer }
      : null;
  },
);

/** Returns the drawer that now covers the cell that the label was printed for. */
export function selectDrawerByQrCode(inventory, qrCode) {
  const drawerId = inventory
    .listReplicas()
    .flatMap(replica =>
      replica
        .listRecords('drawers', 'qrCode', qrCode)
        .map(drawer => getCurrentDrawerId(replica, drawer.id)),
    )
    .find(Boolean);
  return drawerId ? selectDrawer(inventory, drawerId) : null;
}
