import { isActive } from '#domain/records';
import { getStockStatus, listVisiblePlacements } from './items.js';

function isActiveInDrawer(placement) {
  return isActive(placement) && placement.drawerId !== null;
}

/** Rules out most items cheaply, which shortens the launch. */
function canHaveFlag(replica, item) {
  if (item.minQuantity || item.expiresOn) {
    return true;
  }
  const placements = replica.listRecords('placements', 'itemId', item.id);
  return placements.length === 0 || !placements.every(isActiveInDrawer);
}

function addItemIfFlagged({ cache, today }, replica, item) {
  if (!item || !canHaveFlag(replica, item)) {
    return;
  }
  const placements = listVisiblePlacements(replica, item);
  const isUnsorted = placements.some(({ drawerId }) => drawerId === null);
  const { isLow, expiryStatus } = getStockStatus(item, placements, today);
  if (placements.length > 0 && (isUnsorted || isLow || expiryStatus)) {
    cache.flaggedItems.set(item.id, {
      item,
      role: replica.role,
      isUnsorted,
      isLow,
      expiryStatus,
    });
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
