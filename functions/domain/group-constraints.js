import { MAX_ITEM_PHOTO_COUNT } from './photos.js';
import { checkItemIsActive } from './record-changes.js';
import { isActive } from './records.js';
import { RefusalError } from './refusals.js';
import { MAX_CUSTOM_FIELD_COUNT } from './schemas.js';

/** The records of `table` that the transaction created, deleted or restored. */
function listAddedOrRemovedRecords(transaction, table) {
  return transaction.listChangedRecords(table, ['deletedAt']);
}

/** An account above its limit after a downgrade can do anything but add an organizer. */
export function checkOrganizerConstraints(
  transaction,
  { role, organizerLimit },
) {
  const organizers = listAddedOrRemovedRecords(transaction, 'organizers');
  if (organizers.length > 0 && role !== 'owner') {
    throw new RefusalError('owner-only');
  }
  if (
    organizers.some(isActive) &&
    transaction.listRecords('organizers').filter(isActive).length >
      organizerLimit
  ) {
    throw new RefusalError('organizer-limit', { organizerLimit });
  }
}

export function checkPhotoConstraints(transaction) {
  const addedPhotos = listAddedOrRemovedRecords(
    transaction,
    'itemPhotos',
  ).filter(isActive);
  for (const { itemId } of addedPhotos) {
    const photos = transaction.listRecords('itemPhotos', 'itemId', itemId);
    checkItemIsActive(transaction, itemId);
    if (photos.filter(isActive).length > MAX_ITEM_PHOTO_COUNT) {
      throw new RefusalError('photo-limit');
    }
  }
}

export function checkCustomFieldConstraints(transaction) {
  const items = transaction.listChangedRecords('items', ['customFields']);
  for (const { customFields } of items) {
    if (Object.keys(customFields).length > MAX_CUSTOM_FIELD_COUNT) {
      throw new RefusalError('custom-field-limit');
    }
  }
}
