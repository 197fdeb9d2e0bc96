import { isActive } from '#domain/records';
import { EDITABLE_TABLES } from '#domain/tables';
import { retryOnConflict } from '../common/compare-and-swap.js';
import { readInventory } from './read-inventory.js';

/** The erasure job reads these entries, so it never scans tombstones that it erased. */
function listPendingErasures(ownerId, writes) {
  return writes
    .filter(({ table }) => table in EDITABLE_TABLES)
    .filter(({ record }) => !isActive(record) && !record.isErased)
    .map(({ table, record }) => ({
      path: `inventories/${ownerId}/pendingErasures/${table}_${record.id}`,
      data: {
        ownerId,
        table,
        recordId: record.id,
        deletedAt: record.deletedAt,
      },
    }));
}

/**
 * The only path that writes inventory records. `update(commit)` reads what it needs
 * and calls `commit(writes, otherDocuments?)` at most once. It runs again when
 * another commit changed the inventory in the meantime.
 */
export function updateInventory(documentStore, ownerId, update) {
  const path = `inventories/${ownerId}`;
  return retryOnConflict(async () => {
    const { data, version } = await documentStore.getVersionedDocument(path);
    const revision = (data?.revision ?? 0) + 1;

    return update((writes, otherDocuments = []) =>
      documentStore.compareAndSwap({ path, version, data: { revision } }, [
        ...writes.map(({ table, record }) => ({
          path: `${path}/${table}/${record.id}`,
          data: { ...record, revision },
        })),
        ...listPendingErasures(ownerId, writes),
        ...otherDocuments,
      ]),
    );
  });
}

/** Commits and returns `computeWrites(reader)`, which runs as in `readInventory`. */
export function commitInventoryWrites(
  { documentStore },
  ownerId,
  computeWrites,
) {
  return updateInventory(documentStore, ownerId, async commit => {
    const writes = await readInventory(documentStore, ownerId, computeWrites);
    if (writes.length > 0) {
      await commit(writes);
    }
    return writes;
  });
}
