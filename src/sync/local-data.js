import { getGroupTimestamp } from '#domain/changes';
import { getOrganizerLimit } from '#domain/plans';
import { createChangeQueue } from './change-queue.js';
import { createReplicaSet } from './replica-set.js';
import { createServerClock } from './server-clock.js';
import { GROUP_COLLECTION, REFUSAL_COLLECTION } from './storage-keys.js';
import { createSyncState } from './sync-state.js';
import { loadCollections } from './user-storage.js';

/** Loads everything that the device holds for one user. It uses no network. */
export function createLocalData({
  userId,
  storage,
  getDeviceTime,
  onRecordsChange,
  onReplicasChange,
}) {
  const readCollection = loadCollections(storage);
  const queue = createChangeQueue(storage, readCollection(GROUP_COLLECTION));
  const state = createSyncState(storage, {
    userId,
    storedRefusals: readCollection(REFUSAL_COLLECTION),
    pendingCount: queue.getPendingCount(),
  });
  const replicas = createReplicaSet({
    userId,
    storage,
    queue,
    initialAccess: state.store.getState().access,
    readCollection,
    onRecordsChange,
    onReplicasChange,
  });
  const clock = createServerClock(storage, getDeviceTime);
  return { userId, storage, queue, state, replicas, clock };
}

/**
 * Stores one user action in the queue, then applies it to its replica.
 * Returns `{ replica, writes }`, or `{ refusal }` without storing anything.
 */
export function enqueueGroup(localData, { ownerId, description, changes }) {
  const { queue, state, replicas, clock } = localData;
  const replica = replicas.getEditableReplica(ownerId);
  if (!replica) {
    return { refusal: { code: 'access-denied' } };
  }
  const group = queue.createNextGroup({
    ownerId,
    description,
    changes,
    updatedAt: getGroupTimestamp(replica, changes, clock.getTime()),
    // The server stamps such a group on arrival. The groups behind it inherit
    // the flag, because their own timestamps would lose against it.
    isClockWrong: clock.isSetBack() || queue.getLastGroup()?.isClockWrong,
  });
  const organizerLimit = getOrganizerLimit(state.store.getState().plan);
  const { writes, refusal } = replica.evaluateGroup(group, organizerLimit);
  if (refusal) {
    return { refusal };
  }
  queue.appendGroup(group);
  return { replica, writes: replica.applyPendingWrites(writes) };
}
