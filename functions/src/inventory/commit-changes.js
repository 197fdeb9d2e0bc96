import { Buffer } from 'node:buffer';
import sumBy from 'lodash/sumBy.js';
import { z } from 'zod';
import { canEditInventory, createDefaultAccess, getRole } from '#domain/access';
import { applyChangeGroup } from '#domain/apply-change-group';
import { changeSchema } from '#domain/change-schema';
import { listChangeTargets, MAX_BATCH_CHANGE_COUNT } from '#domain/changes';
import { getActivePlan, getOrganizerLimit } from '#domain/plans';
import { recordIdSchema, userIdSchema } from '#domain/schemas';
import { createWriteBuffer } from '#domain/write-buffer';
import { updateInventory } from './commit-writes.js';
import { readInventory } from './read-inventory.js';

const EMPTY_QUEUE_STATE = { lastSequence: 0, refusals: [] };
// Firestore rejects a commit above 10 MiB, document names and index entries included.
const MAX_COMMIT_BYTE_COUNT = 3_000_000;

// Only the envelope is validated here. An invalid change or an oversized group
// must become a refusal, because the app retries a thrown error without limit.
const groupSchema = z.object({
  sequence: z.int().positive(),
  // Null when the device's clock was known to be wrong.
  updatedAt: z.number().nullable(),
  changes: z.array(z.unknown()),
});

export const commitRequestSchema = z.object({
  ownerId: userIdSchema,
  queueId: recordIdSchema,
  groups: z
    .array(groupSchema)
    .max(MAX_BATCH_CHANGE_COUNT)
    .refine(
      groups =>
        groups.length === 1 ||
        sumBy(groups, 'changes.length') <= MAX_BATCH_CHANGE_COUNT,
      `groups must contain at most ${MAX_BATCH_CHANGE_COUNT} changes`,
    )
    .refine(
      groups =>
        groups
          .slice(1)
          .every((group, index) => group.sequence > groups[index].sequence),
      'groups must be in ascending order of sequence',
    ),
});

/**
 * A group stops at its first missing record. Requesting the records that the changes
 * name up front loads them in one round trip, instead of one round trip each.
 */
function prefetchRecords(reader, groups) {
  for (const input of groups.flatMap(group => group.changes)) {
    const { success, data: change } = changeSchema.safeParse(input);
    if (success) {
      listChangeTargets(change).forEach(({ table, id }) =>
        reader.getRecord(table, id),
      );
      if ('itemId' in change) {
        reader.getRecord('items', change.itemId);
      }
    }
  }
}

/** Stops before the group that would overfill the commit; the app sends the rest again. */
function applyGroups(reader, groups, context) {
  if (canEditInventory(context.role)) {
    prefetchRecords(reader, groups);
  }
  const buffer = createWriteBuffer(reader);
  const refusals = [];
  let totalByteCount = 0;
  let lastSequence;
  for (const group of groups) {
    const { sequence } = group;
    const { writes = [], refusal } = applyChangeGroup(buffer, group, context);
    const byteCount = Buffer.byteLength(JSON.stringify(writes));
    if (refusal) {
      refusals.push({ sequence, ...refusal });
    } else if (byteCount > MAX_COMMIT_BYTE_COUNT) {
      refusals.push({ sequence, code: 'too-many-changes' });
    } else if (totalByteCount + byteCount > MAX_COMMIT_BYTE_COUNT) {
      break;
    } else {
      totalByteCount += byteCount;
      writes.forEach(({ table, record }) => buffer.putRecord(table, record));
    }
    lastSequence = sequence;
  }
  return { writes: buffer.listWrites(), refusals, lastSequence };
}

async function attemptCommit(dependencies, userId, request, commit) {
  const { documentStore, getNow } = dependencies;
  const { ownerId, queueId, groups } = request;
  const queuePath = `users/${userId}/changeQueues/${ownerId}_${queueId}`;
  const [
    storedState = EMPTY_QUEUE_STATE,
    access = createDefaultAccess(userId),
    entitlement,
  ] = await documentStore.getDocuments([
    queuePath,
    `access/${userId}`,
    `entitlements/${ownerId}`,
  ]);

  const now = getNow();
  const newGroups = groups
    .filter(group => group.sequence > storedState.lastSequence)
    .map(group => ({
      ...group,
      queueId,
      updatedAt: Math.min(group.updatedAt ?? now, now),
    }));
  const context = {
    userId,
    role: getRole(access, { userId, ownerId }),
    organizerLimit: getOrganizerLimit(getActivePlan(entitlement, now)),
    commitTime: now,
  };
  const { writes, refusals, lastSequence } = await readInventory(
    documentStore,
    ownerId,
    reader => applyGroups(reader, newGroups, context),
  );

  // The app has stored a refusal only once a request starts above its sequence.
  const unacknowledgedRefusals = storedState.refusals.filter(
    refusal => refusal.sequence >= groups[0]?.sequence,
  );
  const queueState = {
    lastSequence: lastSequence ?? storedState.lastSequence,
    refusals: [...unacknowledgedRefusals, ...refusals],
  };
  if (newGroups.length > 0 && canEditInventory(context.role)) {
    await commit(writes, [{ path: queuePath, data: queueState }]);
  }
  return { response: { ...queueState, serverTime: getNow() }, writes };
}

/**
 * Applies each group of `request` at most once, however often it is sent. Returns
 * the `response` for the app and the committed `writes`.
 */
export function commitChanges(dependencies, userId, request) {
  return updateInventory(dependencies.documentStore, request.ownerId, commit =>
    attemptCommit(dependencies, userId, request, commit),
  );
}
