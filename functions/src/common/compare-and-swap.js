import { setTimeout as sleep } from 'node:timers/promises';

// The gRPC statuses of a write that lost a race.
export const CONFLICT_CODES = {
  notFound: 5,
  alreadyExists: 6,
  failedPrecondition: 9,
  aborted: 10,
};

const MAX_ATTEMPT_COUNT = 40;
const BASE_DELAY_MS = 25;
const MAX_DELAY_MS = 1000;

/** Runs `attempt` again, with jittered exponential backoff, while its write conflicts. */
export async function retryOnConflict(attempt) {
  for (let attemptCount = 1; ; attemptCount++) {
    try {
      return await attempt();
    } catch (error) {
      const isConflict = Object.values(CONFLICT_CODES).includes(error.code);
      if (!isConflict || attemptCount === MAX_ATTEMPT_COUNT) {
        throw error;
      }
    }
    const delayMs = Math.min(MAX_DELAY_MS, BASE_DELAY_MS * 2 ** attemptCount);
    await sleep(Math.random() * delayMs);
  }
}

/**
 * Returns a batch that writes the fields of `data` to `reference`, and fails unless
 * the document is still at `updateTime`, or still missing when that is undefined.
 */
export function createConditionalBatch(reference, updateTime, data) {
  const batch = reference.firestore.batch();
  return updateTime
    ? batch.update(reference, data, { lastUpdateTime: updateTime })
    : batch.create(reference, data);
}

/**
 * Atomically writes and returns `computeData(currentData)`, or writes nothing when
 * that is undefined. Unlike `runTransaction`, contending callers hold no locks.
 */
export function updateDocument(reference, computeData) {
  return retryOnConflict(async () => {
    const snapshot = await reference.get();
    const data = computeData(snapshot.data());
    if (data !== undefined) {
      await createConditionalBatch(
        reference,
        snapshot.updateTime,
        data,
      ).commit();
    }
    return data;
  });
}
