import { PHOTO_URL_FIELDS } from '#domain/photos';
import { isActive } from '#domain/records';
import { selectItem } from '../selectors.js';

function listActiveRecords(inventory, ...query) {
  return inventory
    .listReplicas()
    .flatMap(replica => replica.listRecords(...query))
    .filter(isActive);
}

export function selectItemPhotos(inventory) {
  return listActiveRecords(inventory, 'itemPhotos').filter(photo =>
    selectItem(inventory, photo.itemId),
  );
}

export function selectDescribedPhotos(inventory) {
  return selectItemPhotos(inventory).filter(
    photo => photo.descriptorStatus === 'ready',
  );
}

/** The photos that `userId` added and whose descriptorStatus is in `statuses`. */
export function selectOwnPhotos(inventory, userId, statuses) {
  return statuses
    .flatMap(status =>
      listActiveRecords(inventory, 'itemPhotos', 'descriptorStatus', status),
    )
    .filter(
      photo => photo.addedBy === userId && selectItem(inventory, photo.itemId),
    );
}

/** Includes the photos of deleted items, which Undo shows again. */
export function selectPhotoUrls(inventory) {
  return Object.entries(PHOTO_URL_FIELDS)
    .flatMap(([table, field]) =>
      listActiveRecords(inventory, table).map(record => record[field]),
    )
    .filter(Boolean);
}

export function selectItemsByBarcode(inventory, barcode) {
  return listActiveRecords(inventory, 'items', 'barcode', barcode)
    .map(({ id }) => selectItem(inventory, id))
    .filter(Boolean);
}

/** Ignores the items that the user sees only as a guest. */
export function selectItemByBarcode(inventory, barcode, excludedItemId) {
  const item = selectItemsByBarcode(inventory, barcode).find(
    ({ id, role }) => id !== excludedItemId && role !== 'guest',
  );
  return item ?? null;
}
