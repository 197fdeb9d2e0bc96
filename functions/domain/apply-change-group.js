import once from 'lodash/once.js';
import { z } from 'zod';
import { canEditInventory } from './access.js';
import { changeSchema } from './change-schema.js';
import { MAX_BATCH_CHANGE_COUNT } from './changes.js';
import {
  checkCustomFieldConstraints,
  checkOrganizerConstraints,
  checkPhotoConstraints,
} from './group-constraints.js';
import { reconcileLayouts } from './layout-changes.js';
import { applyDelete, applyRestore, applyUpsert } from './record-changes.js';
import { RefusalError } from './refusals.js';
import {
  applyAdjustment,
  applyCount,
  applyMove,
  applyRemoval,
} from './stock-changes.js';
import { createWriteBuffer } from './write-buffer.js';

const CHANGE_HANDLERS = {
  upsert: applyUpsert,
  delete: applyDelete,
  restore: applyRestore,
  adjustQuantity: applyAdjustment,
  setQuantity: applyCount,
  moveQuantity: applyMove,
  removePlacement: applyRemoval,
};

// Every launch parses the whole queue again, and a compiled schema is much
// faster. It is compiled on first use, so a launch with no queue does not wait.
const getCompiledChangeSchema = once(() => z.compile(changeSchema));

function parseChange(change) {
  const { data, error } = getCompiledChangeSchema().safeParse(change);
  if (error) {
    // Deeper path segments are custom field names, which Firestore may reject.
    const path = error.issues[0].path.slice(0, 2).join('.');
    throw new RefusalError('invalid-change', { path });
  }
  return data;
}

function computeWrites(reader, group, context) {
  if (!canEditInventory(context.role)) {
    throw new RefusalError('access-denied');
  }
  if (group.changes.length > MAX_BATCH_CHANGE_COUNT) {
    throw new RefusalError('too-many-changes');
  }
  const transaction = {
    groupId: `${context.userId}_${group.queueId}_${group.sequence}`,
    userId: context.userId,
    timestamp: group.updatedAt,
    commitTime: context.commitTime ?? group.updatedAt,
    // Without a JIT, properties that follow a spread are slow to add.
    ...createWriteBuffer(reader),
  };
  for (const change of group.changes.map(parseChange)) {
    CHANGE_HANDLERS[change.op](transaction, change);
  }
  checkOrganizerConstraints(transaction, context);
  checkPhotoConstraints(transaction);
  checkCustomFieldConstraints(transaction);
  reconcileLayouts(transaction);
  return transaction.listWrites();
}

/**
 * Applies all changes of `group` or none, without modifying `reader`. The app runs
 * it to show pending edits, and the server to commit them.
 *
 * @param reader One inventory, tombstones included: `getRecord(table, id)` and
 *   `listRecords(table, field?, value?)`.
 * @param group `{ queueId, sequence, updatedAt, changes }`
 * @param context `{ userId, role, organizerLimit }`; the server adds `commitTime`
 * @returns `{ writes: [{ table, record }] }` or `{ refusal: { code, ...details } }`
 */
export function applyChangeGroup(reader, group, context) {
  try {
    return { writes: computeWrites(reader, group, context) };
  } catch (error) {
    if (error instanceof RefusalError) {
      return { refusal: error.refusal };
    }
    throw error;
  }
}
