import { enqueueGroup } from '../../sync/local-data.js';
import { selectRecord } from '../selectors.js';

function reportRefusal(session, refusal) {
  session.store.setState({ localRefusal: refusal });
  return { refusal };
}

/** The result of an action whose record was deleted or is no longer shared. */
export function refuseMissingRecord(session, table) {
  return reportRefusal(session, { code: 'record-not-found', table });
}

/**
 * Queues each `{ ownerId, description, changes }` as one group, with one screen
 * update for all. Returns `{ refusal }` or `{}` per group; the caller reports
 * the refusals.
 */
export function submitChangeGroups(session, groups) {
  const { localData, inventory, store, sync } = session;
  const results = groups.map(group => enqueueGroup(localData, group));
  for (const replica of inventory.listReplicas()) {
    const writes = results
      .filter(result => result.replica === replica)
      .flatMap(result => result.writes);
    inventory.publishWrites(replica, writes);
  }
  store.setState({ pendingCount: localData.queue.getPendingCount() });
  sync.requestSync();
  return results.map(({ refusal }) => (refusal ? { refusal } : {}));
}

function submitReversibleGroups(session, groups) {
  const failure = submitChangeGroups(session, groups).find(
    result => result.refusal,
  );
  if (failure) {
    return reportRefusal(session, failure.refusal);
  }
  if (!groups.every(group => group.undoChanges)) {
    return {};
  }
  const undoGroups = groups.map(({ ownerId, description, undoChanges }) => ({
    ownerId,
    description: `Undo: ${description}`,
    changes: undoChanges,
  }));
  return { undo: () => submitReversibleGroups(session, undoGroups) };
}

/**
 * Queues one user action, `{ ownerId, description, changes, undoChanges? }`.
 * `description` names it if the server refuses it. Returns `{ undo? }`, or
 * `{ refusal }`, which the app shows to the user.
 */
export function submitChanges(session, group) {
  return submitReversibleGroups(session, [group]);
}

/** Submits the group that `createGroup(record)` returns to the record's owner. */
export function submitRecordChanges(session, table, recordId, createGroup) {
  const record = selectRecord(session.inventory, table, recordId);
  if (!record) {
    return refuseMissingRecord(session, table);
  }
  return submitChanges(session, {
    ownerId: record.ownerId,
    ...createGroup(record),
  });
}

/**
 * Submits one action on several items, `{ item, changes, undoChanges }` each.
 * Each item is its own group, so that a refusal for one keeps the others.
 */
export function submitItemEdits(session, verb, edits) {
  const groups = edits.map(({ item, changes, undoChanges }) => ({
    ownerId: item.ownerId,
    description: `${verb} “${item.name}”`,
    changes,
    undoChanges,
  }));
  return submitReversibleGroups(session, groups);
}
