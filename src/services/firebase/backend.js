import { httpsCallableFromURL } from 'firebase/functions';
import { applyTimeout, DEFAULT_TIMEOUT_MS } from './timeout.js';

export function createBackendService(functions, functionsUrl) {
  function getFunctionUrl(name) {
    return `${functionsUrl}/${name}`;
  }

  async function callFunction(name, data, options = {}) {
    const { timeoutMs = DEFAULT_TIMEOUT_MS } = options;
    const callable = httpsCallableFromURL(functions, getFunctionUrl(name), {
      timeout: timeoutMs,
    });
    const response = await applyTimeout(callable(data), timeoutMs);
    return response.data;
  }

  return { callFunction, getFunctionUrl };
}
