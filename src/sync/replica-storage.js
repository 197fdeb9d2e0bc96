import difference from 'lodash/difference.js';
import differenceBy from 'lodash/differenceBy.js';
import {
  getCursorKey,
  getInventoryPrefix,
  getRecordKey,
  getShareKey,
} from './storage-keys.js';

/** Returns the storage entries for the result of a pull. */
export function createPullEntries(ownerId, { writes, cursor }) {
  const recordEntries = writes.map(({ table, record }) => ({
    key: getRecordKey(ownerId, table, record.id),
    value: record,
  }));
  return recordEntries.concat({ key: getCursorKey(ownerId), value: cursor });
}

function purgeInventory(storage, ownerId) {
  // A pull that is still being stored would write its records back.
  storage.journal.finishWrite();
  // The cursor goes first: after an interruption it would cover missing records.
  storage.writeValue(getCursorKey(ownerId), undefined);
  storage
    .listKeys()
    .filter(key => key.startsWith(getInventoryPrefix(ownerId)))
    .forEach(key => storage.writeValue(key, undefined));
}

/** Erases the inventories and shares that `access` no longer lists. */
export function purgeLostAccess(storage, previousAccess, access) {
  for (const ownerId of difference(previousAccess.ownerIds, access.ownerIds)) {
    purgeInventory(storage, ownerId);
  }
  const lostShares = differenceBy(
    previousAccess.shares,
    access.shares,
    'shareId',
  );
  for (const { shareId } of lostShares) {
    storage.writeValue(getShareKey(shareId), undefined);
  }
}
