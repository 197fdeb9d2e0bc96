import { PHOTO_URL_FIELDS } from '#domain/photos';
import { isActive } from '#domain/records';

export async function readRecord(firestore, { ownerId, table, recordId }) {
  const snapshot = await firestore
    .doc(`inventories/${ownerId}/${table}/${recordId}`)
    .get();
  return snapshot.data();
}

/**
 * A photo URL is also the path of a server-only document,
 * `{ ownerId, table, recordId }`, that ties the files to one record.
 */
export async function readMediaEntry(firestore, photoUrl) {
  const snapshot = await firestore.doc(photoUrl).get();
  return snapshot.data();
}

/** Returns the entry's record, or null when it no longer holds `photoUrl`. */
export async function readMediaRecord(firestore, photoUrl, entry) {
  const record = await readRecord(firestore, entry);
  if (record?.[PHOTO_URL_FIELDS[entry.table]] !== photoUrl) {
    return null;
  }
  // A deleted organizer can be restored, so it keeps its photo until the purge.
  return isActive(record) || entry.table === 'organizers' ? record : null;
}
