import isEmpty from 'lodash/isEmpty.js';
import keyBy from 'lodash/keyBy.js';
import omitBy from 'lodash/omitBy.js';

// A full batch takes longer than the default on a slow connection.
const COMMIT_TIMEOUT_MS = 45_000;

function commitChanges({ clock }, remote, request) {
  return clock.calibrateWithRequest(() =>
    remote.callFunction('commitChanges', request, {
      timeoutMs: COMMIT_TIMEOUT_MS,
    }),
  );
}

function describeRefusals(batch, refusals) {
  const refusalsBySequence = keyBy(refusals, 'sequence');
  return batch.flatMap(({ index, sequence, description, updatedAt }) => {
    const refusal = refusalsBySequence[sequence];
    return refusal ? [{ index, description, updatedAt, refusal }] : [];
  });
}

/** Sends every unacknowledged group, in order, including those added meanwhile. */
export async function pushQueue(localData, remote) {
  const { queue, state } = localData;
  let batch = queue.getNextBatch();
  while (batch.length > 0) {
    const { refusals, lastSequence } = await commitChanges(localData, remote, {
      ownerId: batch[0].ownerId,
      queueId: batch[0].queueId,
      groups: batch.map(({ sequence, updatedAt, isClockWrong, changes }) => ({
        sequence,
        updatedAt: isClockWrong ? null : updatedAt,
        changes,
      })),
    });
    // Refusals are stored first, so that an interruption cannot lose one.
    state.addRefusals(describeRefusals(batch, refusals));
    queue.acknowledgeBatch(
      batch.filter(({ sequence }) => sequence <= lastSequence),
    );
    state.store.setState({ pendingCount: queue.getPendingCount() });
    batch = queue.getNextBatch();
  }
}

export async function pushPreferences({ userId, state }, remote) {
  const sentPreferences = state.store.getState().pendingPreferences;
  if (isEmpty(sentPreferences)) {
    return;
  }
  await remote.updateDocument(`users/${userId}`, sentPreferences);
  const { confirmedProfile, pendingPreferences } = state.store.getState();
  state.updateAccount({
    confirmedProfile: { ...confirmedProfile, ...sentPreferences },
    pendingPreferences: omitBy(
      pendingPreferences,
      (value, name) => value === sentPreferences[name],
    ),
  });
}

/** Calibrates the clock once per launch, also when there is nothing to push. */
export async function calibrateClock(localData, remote) {
  const { userId, queue, clock } = localData;
  if (!clock.isCalibrated()) {
    const request = { ownerId: userId, queueId: queue.queueId, groups: [] };
    await commitChanges(localData, remote, request);
  }
}
