const INITIAL_RETRY_DELAY_MS = 1000;
const MAX_RETRY_DELAY_MS = 30_000;

export function getRetryDelayMs(attemptCount) {
  return Math.min(
    MAX_RETRY_DELAY_MS,
    INITIAL_RETRY_DELAY_MS * 2 ** (attemptCount - 1),
  );
}

/**
 * Runs `runPass` on request, never concurrently. A request during a pass
 * causes one more pass. A failed pass is retried with backoff, without limit.
 */
export function createSerialLoop({ runPass, onError }) {
  let activeRun = null;
  let isRequested = false;
  let isStopped = false;
  let attemptCount = 0;
  let retryTimer;

  async function runRequestedPasses() {
    while (isRequested && !isStopped) {
      isRequested = false;
      clearTimeout(retryTimer);
      try {
        await runPass();
        attemptCount = 0;
      } catch (error) {
        scheduleRetry(error);
      }
    }
    activeRun = null;
  }

  function scheduleRetry(error) {
    if (isStopped) {
      return;
    }
    attemptCount += 1;
    retryTimer = setTimeout(requestPass, getRetryDelayMs(attemptCount));
    onError(error, attemptCount);
  }

  /** Resolves when the loop is idle, after a success or a failure. */
  function requestPass() {
    isRequested = true;
    activeRun ??= Promise.resolve().then(runRequestedPasses);
    return activeRun;
  }

  function stopLoop() {
    isStopped = true;
    clearTimeout(retryTimer);
  }

  return { requestPass, stopLoop };
}
