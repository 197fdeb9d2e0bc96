import { getStockStatus, listVisiblePlacements } from './items.js';

function isUnsortedPlacement(placement) {
  return placement.drawerId === null;
}

function addItemIfFlagged({ cache, today }, replica, item) {
  const placements = listVisiblePlacements(replica, item);
  if (placements.length === 0) {
    return;
  }
  const isUnsorted = placements.some(isUnsortedPlacement);
  if (isUnsorted || item.minQuantity || item.expiresOn) {
    const { isLow, expiryStatus } = getStockStatus(item, placements, today);
    if (isUnsorted || isLow || expiryStatus) {
      cache.flaggedItems.set(item.id, {
        item,
        role: replica.role,
        isUnsorted,
        isLow,
        expiryStatus,
      });
    }
  }
}

/**
 * Maps the id of each unsorted, low or expiring item to
 * `{ item, role, isUnsorted, isLow, expiryStatus }`. It is built once and then
 * updated per item, so that no edit scans the inventory.
 */
export function selectFlaggedItems(inventory) {
  if (!inventory.cache.flaggedItems) {
    inventory.cache.flaggedItems = new Map();
    for (const replica of inventory.listReplicas()) {
      replica
        .listRecords('items')
        .forEach(item => addItemIfFlagged(inventory, replica, item));
    }
  }
  return inventory.cache.flaggedItems;
}

export function updateItemFlags(inventory, replica, itemId) {
  if (inventory.cache.flaggedItems) {
    inventory.cache.flaggedItems.delete(itemId);
    addItemIfFlagged(inventory, replica, replica.getRecord('items', itemId));
  }
}
