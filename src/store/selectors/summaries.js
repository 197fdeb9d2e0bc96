import { isActive } from '#domain/records';
import { createCachedSelector } from '../selector-cache.js';
import { selectFlaggedItems } from './flagged-items.js';
import { compareByName } from './ordering.js';
import { selectDrawer, selectOrganizer } from './organizers.js';
import { findReplica } from './records.js';

/** Returns each item record that is placed in one of `drawers`, once. */
function listItemsInDrawers(replica, drawers) {
  const items = new Set();
  for (const drawer of drawers) {
    for (const placement of replica.listRecords(
      'placements',
      'drawerId',
      drawer.id,
    )) {
      const item = replica.getRecord('items', placement.itemId);
      if (isActive(placement) && isActive(item)) {
        items.add(item);
      }
    }
  }
  return [...items];
}

function countAlerts(inventory, items) {
  const flaggedItems = selectFlaggedItems(inventory);
  const statuses = items.map(item => flaggedItems.get(item.id)).filter(Boolean);
  const countStatuses = isMatch => statuses.filter(isMatch).length;
  return {
    lowCount: countStatuses(status => status.isLow),
    expiredCount: countStatuses(status => status.expiryStatus === 'expired'),
    expiringCount: countStatuses(status => status.expiryStatus === 'soon'),
  };
}

export const selectDrawerSummary = createCachedSelector(
  'drawerSummaries',
  (inventory, drawerId) => {
    const drawer = selectDrawer(inventory, drawerId);
    if (!drawer) {
      return null;
    }
    const replica = findReplica(inventory, 'drawers', drawerId);
    const items = listItemsInDrawers(replica, [drawer]).sort(compareByName);
    return {
      itemIds: items.map(item => item.id),
      ...countAlerts(inventory, items),
    };
  },
);

export const selectOrganizerSummary = createCachedSelector(
  'organizerSummaries',
  (inventory, organizerId) => {
    const organizer = selectOrganizer(inventory, organizerId);
    if (!organizer) {
      return null;
    }
    const replica = findReplica(inventory, 'organizers', organizerId);
    const items = listItemsInDrawers(replica, organizer.drawers);
    return {
      itemCount: items.length,
      ...countAlerts(inventory, items),
    };
  },
);
