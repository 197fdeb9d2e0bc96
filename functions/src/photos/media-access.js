import { canEditInventory, getRole } from '#domain/access';
import { isActive } from '#domain/records';
import { readRecord } from './media-index.js';

export function canEditMedia({ userId, access }, ownerId) {
  return canEditInventory(getRole(access, { userId, ownerId }));
}

// A guest sees a record only through a chain of undeleted records that ends
// at a shared organizer.
function createGuestChecks(firestore, { userId, access }, ownerId) {
  const readOwnerRecord = (table, recordId) =>
    readRecord(firestore, { ownerId, table, recordId });

  async function canViewOrganizer(organizer) {
    return (
      isActive(organizer) &&
      getRole(access, { userId, ownerId, organizerId: organizer.id }) !== null
    );
  }

  async function canViewDrawer(drawer) {
    return (
      isActive(drawer) &&
      canViewOrganizer(await readOwnerRecord('organizers', drawer.organizerId))
    );
  }

  async function canViewItemPhoto({ itemId }) {
    if (!isActive(await readOwnerRecord('items', itemId))) {
      return false;
    }
    const placements = await firestore
      .collection(`inventories/${ownerId}/placements`)
      .where('itemId', '==', itemId)
      .get();
    const results = await Promise.all(
      placements.docs
        .map(snapshot => snapshot.data())
        .filter(placement => isActive(placement) && placement.drawerId !== null)
        .map(({ drawerId }) =>
          readOwnerRecord('drawers', drawerId).then(canViewDrawer),
        ),
    );
    return results.includes(true);
  }

  return {
    organizers: canViewOrganizer,
    drawers: canViewDrawer,
    itemPhotos: canViewItemPhoto,
  };
}

export async function canViewMedia(firestore, caller, entry, record) {
  return (
    canEditMedia(caller, entry.ownerId) ||
    createGuestChecks(firestore, caller, entry.ownerId)[entry.table](record)
  );
}
