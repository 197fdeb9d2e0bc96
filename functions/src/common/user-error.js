import { HttpsError } from 'firebase-functions/https';

/** `message` is for logs and developers; the app displays `userMessage`. */
export function createUserError(code, message, userMessage, details) {
  return new HttpsError(code, message, { ...details, userMessage });
}
