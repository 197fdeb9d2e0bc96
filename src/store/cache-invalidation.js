import { createSelectorCache } from './selector-cache.js';
import { updateItemFlags } from './selectors/flagged-items.js';
import { selectItem } from './selectors/items.js';

// Above this count, deriving Home again costs less than updating it item by item.
export const MAX_INCREMENTAL_ITEM_COUNT = 2000;

/** The properties of an item that summaries and lists are derived from. */
function getSummaryKey(item) {
  if (!item) {
    return item;
  }
  const drawerIds = item.placements.map(placement => placement.drawerId);
  const { name, isLow, expiresOn, expiryStatus } = item;
  return JSON.stringify([name, isLow, expiresOn, expiryStatus, drawerIds]);
}

function invalidateDrawerSummary({ cache }, replica, drawerId) {
  const drawer = replica.getRecord('drawers', drawerId);
  cache.drawerSummaries.delete(drawerId);
  cache.organizerSummaries.delete(drawer?.organizerId);
}

/** Returns the ids of the items in the organizer, whose values embed it. */
function invalidateOrganizer({ cache }, replica, organizerId) {
  cache.organizers.delete(organizerId);
  cache.organizerSummaries.delete(organizerId);
  cache.lists.clear();
  return replica
    .listRecords('drawers', 'organizerId', organizerId)
    .flatMap(drawer => {
      cache.drawers.delete(drawer.id);
      cache.drawerSummaries.delete(drawer.id);
      return replica.listRecords('placements', 'drawerId', drawer.id);
    })
    .map(placement => placement.itemId);
}

function listRecordsOfTable(writes, table) {
  return writes
    .filter(write => write.table === table)
    .map(write => write.record);
}

/** Invalidates the layouts in `writes` and returns the ids of all affected items. */
function invalidateLayouts(inventory, { replica, writes }) {
  const drawers = listRecordsOfTable(writes, 'drawers');
  // A reverted drawer is no longer listed under its organizer.
  for (const { id } of drawers) {
    inventory.cache.drawers.delete(id);
    inventory.cache.drawerSummaries.delete(id);
  }
  const organizerIds = new Set([
    ...listRecordsOfTable(writes, 'organizers').map(({ id }) => id),
    ...drawers.map(drawer => drawer.organizerId),
  ]);
  return [...organizerIds].flatMap(organizerId =>
    invalidateOrganizer(inventory, replica, organizerId),
  );
}

function listWrittenItemIds({ replica, writes }) {
  return writes.flatMap(({ table, record }) => {
    if (table === 'categories') {
      return replica
        .listRecords('items', 'categoryId', record.id)
        .map(({ id }) => id);
    }
    return table === 'items' ? record.id : (record.itemId ?? []);
  });
}

function invalidateSummaries(inventory, { replica, writes }, itemIds) {
  const placements = itemIds
    .flatMap(itemId => replica.listRecords('placements', 'itemId', itemId))
    // A reverted placement is no longer listed under its item.
    .concat(listRecordsOfTable(writes, 'placements'));
  for (const { drawerId } of placements) {
    invalidateDrawerSummary(inventory, replica, drawerId);
  }
  itemIds.forEach(itemId => updateItemFlags(inventory, replica, itemId));
  inventory.cache.lists.clear();
}

/** Invalidates the item and returns whether its summary key may have changed. */
function invalidateItem(inventory, itemId) {
  const previousItem = inventory.cache.items.get(itemId);
  inventory.cache.items.delete(itemId);
  return (
    !previousItem ||
    getSummaryKey(previousItem) !== getSummaryKey(selectItem(inventory, itemId))
  );
}

/**
 * Drops the cached values that depend on the written records and returns the
 * set of affected item ids. A quantity change that alters no badge drops only
 * its own item.
 */
export function invalidateWrites(inventory, update) {
  const itemIds = new Set(
    invalidateLayouts(inventory, update).concat(listWrittenItemIds(update)),
  );
  if (itemIds.size > MAX_INCREMENTAL_ITEM_COUNT) {
    inventory.cache = createSelectorCache();
    return itemIds;
  }
  const summaryItemIds = [...itemIds].filter(itemId =>
    invalidateItem(inventory, itemId),
  );
  if (summaryItemIds.length > 0) {
    invalidateSummaries(inventory, update, summaryItemIds);
  }
  return itemIds;
}
