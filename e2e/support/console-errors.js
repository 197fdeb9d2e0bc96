// Chromium and Firestore log these when a flow goes offline or the server refuses a request.
const NETWORK_ERROR_PATTERNS = [
  /^Failed to load resource: (net::ERR_|the server responded with a status of 4)/,
  /Could not reach Cloud Firestore backend/,
  /RPC_ERROR HTTP error has no status/,
];

/** Returns an array that receives the console errors and uncaught exceptions of `context`. */
export function collectConsoleErrors(context) {
  const errors = [];
  context.on('weberror', webError => errors.push(webError.error().stack));
  context.on('console', message => {
    const text = message.text();
    if (
      message.type() === 'error' &&
      !NETWORK_ERROR_PATTERNS.some(pattern => pattern.test(text))
    ) {
      errors.push(`${text} (${message.location().url})`);
    }
  });
  return errors;
}
