export const DEFAULT_TIMEOUT_MS = 15_000;

/**
 * Rejects with the code `timeout` after `timeoutMs`. The SDK's own timeouts
 * start after a token refresh, which takes 60 s on an unresponsive network.
 */
export function applyTimeout(promise, timeoutMs = DEFAULT_TIMEOUT_MS) {
  return new Promise((resolve, reject) => {
    const timer = setTimeout(() => {
      const error = new Error(`No response within timeoutMs=${timeoutMs}`);
      reject(Object.assign(error, { code: 'timeout' }));
    }, timeoutMs);
    promise.then(resolve, reject).finally(() => clearTimeout(timer));
  });
}
