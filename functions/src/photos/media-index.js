import { PHOTO_URL_FIELDS } from '#domain/photos';

/**
 * A photo URL is also the path of a server-only document,
 * `{ ownerId, table, recordId }`, that ties the files to one record.
 */
export async function readMediaEntry(firestore, photoUrl) {
  const snapshot = await firestore.doc(photoUrl).get();
  return snapshot.data() ?? null;
}

/** Returns the entry's record, or null when it no longer holds `photoUrl`. */
export async function readMediaRecord(firestore, photoUrl, entry) {
  const { ownerId, table, recordId } = entry;
  const snapshot = await firestore
    .doc(`inventories/${ownerId}/${table}/${recordId}`)
    .get();
  const record = snapshot.data();
  if (record?.[PHOTO_URL_FIELDS[table]] !== photoUrl) {
    return null;
  }
  // A deleted organizer can be restored, so it keeps its photo until the purge.
  return record.deletedAt === null || table === 'organizers' ? record : null;
}
