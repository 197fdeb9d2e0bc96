import { millisecondsInMinute } from 'date-fns/constants';
import { createUserError } from '../common/user-error.js';

const MAX_PASSWORD_AGE_MS = 15 * millisecondsInMinute;

/** The app answers this error by asking for the password. */
export function createPasswordRequiredError(message) {
  return createUserError(
    'unauthenticated',
    message,
    'Enter your password again to continue.',
    {
      isPasswordRequired: true,
    },
  );
}

/**
 * Returns when the password was entered, in epoch seconds. A custom token
 * restarts `auth_time` without a password, so it carries that time as a claim.
 */
export function getPasswordAuthTime(token) {
  return token.firebase.sign_in_provider === 'password'
    ? token.auth_time
    : (token.passwordAuthTime ?? 0);
}

export function requireRecentPassword(token, now) {
  const ageMs = now - getPasswordAuthTime(token) * 1000;
  if (ageMs > MAX_PASSWORD_AGE_MS) {
    throw createPasswordRequiredError(
      `Password age must be at most ${MAX_PASSWORD_AGE_MS} ms, received ${ageMs}`,
    );
  }
}
