import { onSchedule } from 'firebase-functions/scheduler';
import { createCallable } from '../common/callable.js';
import { eraseUnusedMedia } from '../photos/erase-media.js';
import { commitChanges, commitRequestSchema } from './commit-changes.js';
import { eraseExpiredRecords } from './erase-expired-records.js';

async function handleCommitChanges(dependencies, caller, request) {
  const { response, writes } = await commitChanges(
    dependencies,
    caller.userId,
    request,
  );
  await eraseUnusedMedia(dependencies, request.ownerId, writes);
  return response;
}

export function createInventoryFunctions(dependencies) {
  return {
    commitChanges: createCallable(dependencies, {
      schema: commitRequestSchema,
      handler: handleCommitChanges,
    }),
    eraseExpiredRecords: onSchedule(
      { schedule: 'every 60 minutes', timeoutSeconds: 1800 },
      () => eraseExpiredRecords(dependencies),
    ),
  };
}
