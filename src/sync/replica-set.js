import groupBy from 'lodash/groupBy.js';
import isEqual from 'lodash/isEqual.js';
import union from 'lodash/union.js';
import xor from 'lodash/xor.js';
import { createPullEntries, purgeLostAccess } from './replica-storage.js';
import { createReplica } from './replica.js';
import { getShareKey, getTableCollection } from './storage-keys.js';

/**
 * Every inventory that the user can see, in memory and on the device. The
 * user's own replica is first, so its ids and QR codes take precedence.
 */
export function createReplicaSet({
  userId,
  storage,
  queue,
  initialAccess,
  readCollection,
  onRecordsChange,
  onReplicasChange,
}) {
  let access = initialAccess;
  let replicas = listEditableOwnerIds()
    .map(ownerId =>
      createEditableReplica(ownerId, table =>
        readCollection(getTableCollection(ownerId, table)),
      ),
    )
    .concat(loadGuestReplicas());

  function listEditableOwnerIds() {
    return union([userId], access.ownerIds);
  }

  /** A share adds nothing when its owner is also a household member. */
  function listGuestShares() {
    return access.shares.filter(
      ({ ownerId }) => !access.ownerIds.includes(ownerId),
    );
  }

  function createEditableReplica(ownerId, loadRecords) {
    const role = ownerId === userId ? 'owner' : 'member';
    const replica = createReplica({ ownerId, userId, role, loadRecords });
    replica.rebaseGroups([], queue.listGroups(ownerId));
    return replica;
  }

  function loadGuestReplicas() {
    const sharesByOwnerId = groupBy(listGuestShares(), 'ownerId');
    return Object.entries(sharesByOwnerId).map(([ownerId, shares]) => {
      const copies = shares.map(({ shareId }) =>
        storage.readValue(getShareKey(shareId)),
      );
      const loadRecords = table => copies.flatMap(copy => copy?.[table] ?? []);
      return createReplica({ ownerId, userId, role: 'guest', loadRecords });
    });
  }

  function getEditableReplica(ownerId) {
    return replicas.find(
      replica => replica.ownerId === ownerId && replica.role !== 'guest',
    );
  }

  function rebuildReplicas() {
    const previousReplicas = replicas;
    replicas = listEditableOwnerIds()
      .map(
        ownerId =>
          getEditableReplica(ownerId) ??
          createEditableReplica(ownerId, () => []),
      )
      .concat(loadGuestReplicas());
    onReplicasChange(xor(previousReplicas, replicas));
  }

  function applyAccess(nextAccess) {
    purgeLostAccess(storage, access, nextAccess);
    access = nextAccess;
    rebuildReplicas();
  }

  /** Ignores a pull for a `replica` that was purged while it was in flight. */
  function storePull(replica, pull) {
    if (!replicas.includes(replica)) {
      return;
    }
    const { ownerId } = replica;
    queue.removeAcknowledgedGroups(ownerId, createPullEntries(ownerId, pull));
    const writes = replica.rebaseGroups(pull.writes, queue.listGroups(ownerId));
    onRecordsChange(replica, writes);
  }

  function storeShareCopy(shareId, records) {
    const isAccessible = access.shares.some(share => share.shareId === shareId);
    const key = getShareKey(shareId);
    if (isAccessible && !isEqual(storage.readValue(key), records)) {
      storage.writeValue(key, records);
      rebuildReplicas();
    }
  }

  return {
    listReplicas: () => replicas,
    listGuestShares,
    getEditableReplica,
    applyAccess,
    storePull,
    storeShareCopy,
  };
}
