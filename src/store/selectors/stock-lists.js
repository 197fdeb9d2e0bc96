import { createListSelector } from '../selector-cache.js';
import { getStockStatus, listVisiblePlacements } from './items.js';
import { compareByName } from './ordering.js';
import { listEditableReplicas } from './records.js';

/** The records of the items that need attention, found in one pass, unordered. */
const selectFlaggedItems = createListSelector(inventory => {
  const flaggedItems = { unsorted: [], low: [], expired: [], soon: [] };
  for (const replica of listEditableReplicas(inventory)) {
    for (const item of replica.listRecords('items')) {
      const placements = listVisiblePlacements(replica, item);
      if (placements.some(({ drawerId }) => drawerId === null)) {
        flaggedItems.unsorted.push(item);
      }
      if (placements.length > 0 && (item.minQuantity || item.expiresOn)) {
        const { isLow, expiryStatus } = getStockStatus(
          item,
          placements,
          inventory.today,
        );
        if (isLow) {
          flaggedItems.low.push(item);
        }
        flaggedItems[expiryStatus]?.push(item);
      }
    }
  }
  return flaggedItems;
});

function compareByExpiry(left, right) {
  return (
    left.expiresOn.localeCompare(right.expiresOn) || compareByName(left, right)
  );
}

function listSortedIds(items, compare) {
  return [...items].sort(compare).map(item => item.id);
}

export const selectUnsortedItemIds = createListSelector(inventory =>
  listSortedIds(selectFlaggedItems(inventory).unsorted, compareByName),
);

export function selectUnsortedCount(inventory) {
  return selectFlaggedItems(inventory).unsorted.length;
}

export const selectRestockLists = createListSelector(inventory => {
  const { low, expired, soon } = selectFlaggedItems(inventory);
  return {
    lowItemIds: listSortedIds(low, compareByName),
    expiredItemIds: listSortedIds(expired, compareByExpiry),
    expiringItemIds: listSortedIds(soon, compareByExpiry),
  };
});

/** The number of rows in `selectRestockLists`, without the cost of sorting. */
export function selectRestockCount(inventory) {
  const { low, expired, soon } = selectFlaggedItems(inventory);
  return low.length + expired.length + soon.length;
}
