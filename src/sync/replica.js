import { applyChangeGroup } from '#domain/apply-change-group';
import { REPLICATED_TABLES } from '#domain/records';
import { createRecordTable } from './record-table.js';

/**
 * One owner's inventory as the user sees it: the confirmed records with the
 * pending groups applied on top. Functions that modify it return a list of
 * `{ table, record }` for the records that changed.
 */
export function createReplica({ ownerId, userId, role, loadRecords }) {
  const tables = Object.fromEntries(
    REPLICATED_TABLES.map(table => [
      table,
      createRecordTable(loadRecords(table)),
    ]),
  );
  // What each pending write replaced, oldest first.
  let undoLog = [];

  const reader = {
    getRecord: (table, recordId) => tables[table]?.getRecord(recordId),
    listRecords: (table, field, value) =>
      tables[table]?.listRecords(field, value) ?? [],
  };

  /** Returns the `{ writes }` or `{ refusal }` of `group` without applying it. */
  function evaluateGroup(group, organizerLimit) {
    return applyChangeGroup(reader, group, { userId, role, organizerLimit });
  }

  function applyPendingWrites(writes) {
    const replicatedWrites = writes.filter(({ table }) => table in tables);
    for (const { table, record } of replicatedWrites) {
      const previous = tables[table].getRecord(record.id);
      undoLog.push({ table, record, previous });
      tables[table].setRecord(record.id, record);
    }
    return replicatedWrites;
  }

  function revertPendingWrites() {
    const revertedWrites = undoLog.reverse();
    undoLog = [];
    for (const { table, record, previous } of revertedWrites) {
      tables[table].setRecord(record.id, previous);
    }
    return revertedWrites;
  }

  /** Stores `confirmedWrites` and applies `pendingGroups` on top of them. */
  function rebaseGroups(confirmedWrites, pendingGroups) {
    const revertedWrites = revertPendingWrites();
    for (const { table, record } of confirmedWrites) {
      tables[table].setRecord(record.id, record);
    }
    // Only the server refuses a queued group, so no plan limit applies here.
    const pendingWrites = pendingGroups.flatMap(group =>
      applyPendingWrites(evaluateGroup(group, Infinity).writes ?? []),
    );
    return revertedWrites.concat(confirmedWrites, pendingWrites);
  }

  return {
    ownerId,
    role,
    ...reader,
    evaluateGroup,
    applyPendingWrites,
    rebaseGroups,
  };
}
