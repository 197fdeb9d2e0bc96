import sumBy from 'lodash/sumBy.js';
import { getPlacementId } from '#domain/placements';
import { isActive } from '#domain/records';
import { getExpiryStatus, getShortfall } from '#domain/stock';
import { createCachedSelector, createListSelector } from '../selector-cache.js';
import { compareByLocation } from './ordering.js';
import { selectDrawer } from './organizers.js';
import { addOwnership, findReplica } from './records.js';

function isInDeletedOrganizer(replica, { drawerId }) {
  const drawer = replica.getRecord('drawers', drawerId);
  return (
    drawerId !== null &&
    !isActive(replica.getRecord('organizers', drawer?.organizerId))
  );
}

/**
 * Returns the placements to show for `item`; none means that it is hidden. An
 * item in no drawer is listed in Unsorted, and one that sits only in deleted
 * organizers is hidden with them.
 */
export function listVisiblePlacements(replica, item) {
  if (!isActive(item)) {
    return [];
  }
  const activePlacements = replica
    .listRecords('placements', 'itemId', item.id)
    .filter(isActive);
  if (activePlacements.length === 0) {
    return [{ id: getPlacementId(item.id, null), drawerId: null, quantity: 0 }];
  }
  const placements = activePlacements.filter(
    placement => !isInDeletedOrganizer(replica, placement),
  );
  return placements.length > 1
    ? placements.filter(
        ({ drawerId, quantity }) => drawerId !== null || quantity > 0,
      )
    : placements;
}

export function getStockStatus({ minQuantity, expiresOn }, placements, today) {
  const totalQuantity = sumBy(placements, placement => placement.quantity);
  const shortfall = getShortfall(minQuantity ?? null, totalQuantity);
  return {
    totalQuantity,
    shortfall,
    isLow: shortfall > 0,
    expiryStatus: getExpiryStatus({ expiresOn, totalQuantity }, today),
  };
}

function listPhotos(replica, itemId) {
  return replica
    .listRecords('itemPhotos', 'itemId', itemId)
    .filter(isActive)
    .sort(
      (left, right) =>
        left.position - right.position || left.createdAt - right.createdAt,
    );
}

export const selectItem = createCachedSelector('items', (inventory, itemId) => {
  const replica = findReplica(inventory, 'items', itemId);
  const item = replica?.getRecord('items', itemId);
  const placements = listVisiblePlacements(replica, item);
  if (placements.length === 0) {
    return null;
  }
  const category = replica.getRecord('categories', item.categoryId);
  return {
    ...addOwnership(replica, item),
    ...getStockStatus(item, placements, inventory.today),
    category: isActive(category) ? category : null,
    photos: listPhotos(replica, itemId),
    placements: placements
      .map(({ id, drawerId, quantity }) => ({
        id,
        drawerId,
        quantity,
        drawer: drawerId && selectDrawer(inventory, drawerId),
      }))
      .sort(compareByLocation),
  };
});

export function findPlacement(item, drawerId) {
  return item.placements.find(placement => placement.drawerId === drawerId);
}

export const selectItemIds = createListSelector(inventory =>
  inventory.listReplicas().flatMap(replica =>
    replica
      .listRecords('items')
      .filter(item => listVisiblePlacements(replica, item).length > 0)
      .map(item => item.id),
  ),
);

/** O(n) in the item count, so hooks must not call it. */
export function selectItems(inventory) {
  return selectItemIds(inventory).map(itemId => selectItem(inventory, itemId));
}
