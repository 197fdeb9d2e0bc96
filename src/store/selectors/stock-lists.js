import { compareNaturally } from '#domain/text';
import { createListSelector } from '../selector-cache.js';
import { selectFlaggedItems } from './flagged-items.js';
import { compareByName } from './ordering.js';

/** The records of the items that the user can put away or restock, unordered. */
const selectItemsByFlag = createListSelector(inventory => {
  const entries = [...selectFlaggedItems(inventory).values()].filter(
    entry => entry.role !== 'guest',
  );
  const listItems = isMatch => entries.filter(isMatch).map(entry => entry.item);
  return {
    unsorted: listItems(entry => entry.isUnsorted),
    low: listItems(entry => entry.isLow),
    expired: listItems(entry => entry.expiryStatus === 'expired'),
    soon: listItems(entry => entry.expiryStatus === 'soon'),
  };
});

function compareByExpiry(left, right) {
  return (
    compareNaturally(left.expiresOn, right.expiresOn) ||
    compareByName(left, right)
  );
}

function listSortedIds(items, compare) {
  return [...items].sort(compare).map(item => item.id);
}

export const selectUnsortedItemIds = createListSelector(inventory =>
  listSortedIds(selectItemsByFlag(inventory).unsorted, compareByName),
);

export function selectUnsortedCount(inventory) {
  return selectItemsByFlag(inventory).unsorted.length;
}

export const selectRestockLists = createListSelector(inventory => {
  const { low, expired, soon } = selectItemsByFlag(inventory);
  return {
    lowItemIds: listSortedIds(low, compareByName),
    expiredItemIds: listSortedIds(expired, compareByExpiry),
    expiringItemIds: listSortedIds(soon, compareByExpiry),
  };
});

/** The number of rows in `selectRestockLists`, without the cost of sorting. */
export function selectRestockCount(inventory) {
  const { low, expired, soon } = selectItemsByFlag(inventory);
  return low.length + expired.length + soon.length;
}
