export const CONNECTION_MESSAGE =
  'Connection needed. Check your internet and try again.';

// The Functions SDK reports a failed request as `internal` and a failed token
// refresh as `unauthenticated`; Firestore Lite reports it as `unknown`.
const CONNECTION_ERROR_CODES = [
  'auth/network-request-failed',
  'functions/internal',
  'functions/unauthenticated',
  'functions/unavailable',
  'unavailable',
  'unknown',
];
const TIMEOUT_ERROR_CODES = ['timeout', 'functions/deadline-exceeded'];

/** Returns words for the user; the error's own message is for developers. */
export function getErrorMessage(error) {
  if (error.details?.userMessage) {
    return error.details.userMessage;
  }
  if (CONNECTION_ERROR_CODES.includes(error.code)) {
    return CONNECTION_MESSAGE;
  }
  if (TIMEOUT_ERROR_CODES.includes(error.code)) {
    return 'That took too long. Try again.';
  }
  return 'Something went wrong. Try again.';
}
