import { pullRecords } from './pull-records.js';
import { calibrateClock, pushPreferences, pushQueue } from './push-changes.js';
import { getCursorKey } from './storage-keys.js';

/** Lets the app handle touches between the pages of a large pull. */
async function runJournalSteps(journal, remote) {
  while (journal.hasPendingSteps()) {
    journal.runNextStep();
    await remote.yieldToEventLoop();
  }
}

async function pullInventories({ storage, replicas }, remote) {
  for (const replica of replicas.listReplicas()) {
    if (replica.role !== 'guest') {
      const cursor = storage.readValue(getCursorKey(replica.ownerId)) ?? 0;
      const pull = await pullRecords(remote, replica.ownerId, cursor);
      replicas.storePull(replica, pull);
      await runJournalSteps(storage.journal, remote);
    }
  }
}

function removeGroupsOfPurgedInventories({ queue, replicas }) {
  for (const ownerId of queue.listOwnerIds()) {
    if (!replicas.getEditableReplica(ownerId)) {
      queue.removeAcknowledgedGroups(ownerId, []);
    }
  }
}

async function pullShares({ replicas }, remote, currentShareIds) {
  for (const { shareId, ownerId, organizerId } of replicas.listGuestShares()) {
    if (!currentShareIds.has(shareId)) {
      const { records } = await remote.callFunction('getSharedOrganizer', {
        ownerId,
        organizerId,
      });
      replicas.storeShareCopy(shareId, records);
      currentShareIds.add(shareId);
    }
  }
}

/**
 * A failed push ends the pass before the pull: the server may have applied the
 * batch, and pulling it while it is still pending would show it twice.
 * Shares in `currentShareIds` are not downloaded again.
 */
export async function runSyncPass(localData, remote, currentShareIds) {
  await pushPreferences(localData, remote);
  await pushQueue(localData, remote);
  await pullInventories(localData, remote);
  removeGroupsOfPurgedInventories(localData);
  await pullShares(localData, remote, currentShareIds);
  localData.state.updateAccount({ lastSyncAt: localData.clock.getTime() });
  await calibrateClock(localData, remote);
}
