import chunk from 'lodash/chunk.js';
import pLimit from 'p-limit';

import {
  getPhotoFileName,
  PHOTO_URL_FIELDS,
  PHOTO_VARIANTS,
} from '#domain/photos';
import { MAX_QUERY_VALUE_COUNT } from '../common/document-store.js';
import { readMediaRecord } from './media-index.js';

const ERASE_CONCURRENCY = 20;

// The entry is deleted last, so an interrupted erase can be repeated.
export async function eraseMedia(mediaStore, entryReference) {
  for (const variant of Object.keys(PHOTO_VARIANTS)) {
    await mediaStore.removeFile(getPhotoFileName(entryReference.path, variant));
  }
  await entryReference.delete();
}

function queryMediaEntries(firestore, ownerId) {
  return firestore.collection('media').where('ownerId', '==', ownerId);
}

/** Erases the photos that the records in `writes` no longer hold. */
export async function eraseUnusedMedia(dependencies, ownerId, writes) {
  const { firestore, mediaStore } = dependencies;
  const recordIds = writes
    .filter(({ table }) => table in PHOTO_URL_FIELDS)
    .map(({ record }) => record.id);

  for (const ids of chunk(recordIds, MAX_QUERY_VALUE_COUNT)) {
    const entries = await queryMediaEntries(firestore, ownerId)
      .where('recordId', 'in', ids)
      .get();
    await pLimit(ERASE_CONCURRENCY).map(entries.docs, async entry => {
      if (!(await readMediaRecord(firestore, entry.ref.path, entry.data()))) {
        await eraseMedia(mediaStore, entry.ref);
      }
    });
  }
}

export async function eraseInventoryMedia({ firestore, mediaStore }, ownerId) {
  const entries = await queryMediaEntries(firestore, ownerId).select().get();
  await pLimit(ERASE_CONCURRENCY).map(entries.docs, entry =>
    eraseMedia(mediaStore, entry.ref),
  );
}
