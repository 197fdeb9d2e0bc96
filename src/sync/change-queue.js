import sortedLastIndexBy from 'lodash/sortedLastIndexBy.js';
import { v4 as createUuid } from 'uuid';
import { MAX_BATCH_CHANGE_COUNT } from '#domain/changes';
import { getGroupKey } from './storage-keys.js';

const ACKNOWLEDGED_INDEX_KEY = 'acknowledgedIndex';
// A request must not time out on a slow connection.
const MAX_BATCH_JSON_LENGTH = 250_000;

/**
 * The persisted change groups in the order the user made them. `index` orders
 * all groups on this device; `sequence` orders those of one queue and owner.
 */
export function createChangeQueue(storage, storedGroups) {
  // A device restored from a backup must not reuse a committed sequence.
  const queueId = createUuid();
  const lastSequenceByOwnerId = new Map();
  let groups = storedGroups.sort((left, right) => left.index - right.index);
  let acknowledgedIndex = storage.readValue(ACKNOWLEDGED_INDEX_KEY) ?? 0;
  let lastIndex = Math.max(acknowledgedIndex, groups.at(-1)?.index ?? 0);

  function createNextGroup(fields) {
    const sequence = (lastSequenceByOwnerId.get(fields.ownerId) ?? 0) + 1;
    return { ...fields, index: lastIndex + 1, queueId, sequence };
  }

  function appendGroup(group) {
    storage.writeValue(getGroupKey(group.index), group);
    groups.push(group);
    lastIndex = group.index;
    lastSequenceByOwnerId.set(group.ownerId, group.sequence);
  }

  /** Returns the oldest unacknowledged groups that fit one request. */
  function getNextBatch() {
    const unsentGroups = groups.slice(
      sortedLastIndexBy(groups, { index: acknowledgedIndex }, 'index'),
    );
    const batch = [];
    let changeCount = 0;
    let jsonLength = 0;
    for (const group of unsentGroups) {
      changeCount += group.changes.length;
      jsonLength += JSON.stringify(group.changes).length;
      const fitsBatch =
        group.ownerId === unsentGroups[0].ownerId &&
        group.queueId === unsentGroups[0].queueId &&
        changeCount <= MAX_BATCH_CHANGE_COUNT &&
        jsonLength <= MAX_BATCH_JSON_LENGTH;
      if (!fitsBatch && batch.length > 0) {
        break;
      }
      batch.push(group);
    }
    return batch;
  }

  function acknowledgeBatch(batch) {
    storage.writeValue(ACKNOWLEDGED_INDEX_KEY, batch.at(-1).index);
    acknowledgedIndex = batch.at(-1).index;
  }

  /** Removes the owner's acknowledged groups and writes `entries` in one step. */
  function removeAcknowledgedGroups(ownerId, entries) {
    const isRemoved = group =>
      group.ownerId === ownerId && group.index <= acknowledgedIndex;
    const removals = groups
      .filter(isRemoved)
      .map(group => ({ key: getGroupKey(group.index) }));
    storage.journal.startWrite(entries.concat(removals));
    groups = groups.filter(group => !isRemoved(group));
  }

  return {
    queueId,
    createNextGroup,
    appendGroup,
    getNextBatch,
    acknowledgeBatch,
    removeAcknowledgedGroups,
    getLastGroup: () => groups.at(-1),
    getPendingCount: () => lastIndex - acknowledgedIndex,
    listGroups: ownerId => groups.filter(group => group.ownerId === ownerId),
    listOwnerIds: () => [...new Set(groups.map(group => group.ownerId))],
  };
}
