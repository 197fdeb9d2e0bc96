import pLimit from 'p-limit';
import { RETENTION_PERIOD_MS } from '#domain/records';
import { eraseUnusedMedia } from '../photos/erase-media.js';
import { deleteShares, queryShares } from '../sharing/shares.js';
import { commitInventoryWrites } from './commit-writes.js';
import { listDrawerErasures, listRecordErasures } from './erasure-writes.js';

const MAX_ENTRY_COUNT_PER_RUN = 2000;
const DELETE_CONCURRENCY = 20;

async function deleteItemHistory(firestore, ownerId, itemId) {
  const { docs } = await firestore
    .collection(`inventories/${ownerId}/stockMovements`)
    .where('itemId', '==', itemId)
    .select()
    .get();
  await pLimit(DELETE_CONCURRENCY).map(docs, snapshot => snapshot.ref.delete());
}

async function commitErasures(dependencies, ownerId, listErasures) {
  const writes = await commitInventoryWrites(
    dependencies,
    ownerId,
    listErasures,
  );
  await eraseUnusedMedia(dependencies, ownerId, writes);
  for (const { record } of writes.filter(({ table }) => table === 'items')) {
    await deleteItemHistory(dependencies.firestore, ownerId, record.id);
  }
  return writes;
}

/** One commit per drawer keeps a large organizer below Firestore's request size limit. */
async function eraseDrawers(dependencies, { ownerId, recordId, deletedAt }) {
  const drawers = await dependencies.documentStore.listDocuments(
    `inventories/${ownerId}/drawers`,
    { field: 'organizerId', values: [recordId] },
  );
  for (const drawer of drawers) {
    await commitErasures(dependencies, ownerId, reader =>
      listDrawerErasures(reader, drawer, deletedAt),
    );
  }
}

/** The entry is deleted last, so the next run repeats an interrupted erasure. */
async function processPendingErasure(dependencies, snapshot, cutoff) {
  const entry = snapshot.data();
  const writes = await commitErasures(dependencies, entry.ownerId, reader =>
    listRecordErasures(reader, entry, cutoff),
  );
  if (entry.table === 'organizers' && writes.length > 0) {
    await eraseDrawers(dependencies, entry);
    await deleteShares(
      dependencies,
      queryShares(dependencies.firestore, entry.ownerId, entry.recordId),
    );
  }
  await snapshot.ref.delete({ lastUpdateTime: snapshot.updateTime });
}

/** Erases the content, photos and history of records past the retention period. */
export async function eraseExpiredRecords(dependencies) {
  const cutoff = dependencies.getNow() - RETENTION_PERIOD_MS;
  const { docs } = await dependencies.firestore
    .collectionGroup('pendingErasures')
    .where('deletedAt', '<', cutoff)
    .limit(MAX_ENTRY_COUNT_PER_RUN)
    .get();

  // A failing entry must not block the entries after it.
  const errors = [];
  for (const snapshot of docs) {
    await processPendingErasure(dependencies, snapshot, cutoff).catch(error =>
      errors.push(error),
    );
  }
  if (errors.length > 0) {
    throw new AggregateError(
      errors,
      `${errors.length} of ${docs.length} erasures failed`,
    );
  }
}
