export const CONNECTION_MESSAGE =
  'Connection needed. Check your internet and try again.';

// Firestore Lite reports a request without a response as `unknown`.
const CONNECTION_ERROR_CODES = [
  'auth/network-request-failed',
  'unavailable',
  'unknown',
];
const SERVER_ERROR_CODES = ['functions/internal', 'functions/unavailable'];
const TIMEOUT_ERROR_CODES = ['timeout', 'functions/deadline-exceeded'];

// The Functions SDK gives a request without a response the same code as a server
// fault. Its message ends with the HTTP status, which is then 0.
function isConnectionError({ code, message }) {
  return (
    CONNECTION_ERROR_CODES.includes(code) ||
    (code === 'functions/internal' && message.endsWith('[0]'))
  );
}

/** Returns the user-facing message; the error's own message is for developers. */
export function getErrorMessage(error) {
  if (error.details?.userMessage) {
    return error.details.userMessage;
  }
  if (isConnectionError(error)) {
    return CONNECTION_MESSAGE;
  }
  if (SERVER_ERROR_CODES.includes(error.code)) {
    return 'Something went wrong on our side. Try again in a moment.';
  }
  if (TIMEOUT_ERROR_CODES.includes(error.code)) {
    return 'That took too long. Try again.';
  }
  return 'Something went wrong. Try again.';
}
