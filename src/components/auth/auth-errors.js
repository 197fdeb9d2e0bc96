import { getErrorMessage } from '../../store/error-messages.js';

// One message for all three, so that it does not reveal which accounts exist.
const CREDENTIAL_ERROR_CODES = [
  'auth/invalid-credential',
  'auth/user-not-found',
  'auth/wrong-password',
];

const REFUSAL_MESSAGES = {
  'auth/email-already-in-use':
    'That email already has an account. Sign in instead.',
  'auth/invalid-email': 'That doesn’t look like an email address.',
  'auth/password-does-not-meet-requirements': 'Choose a stronger password.',
  'auth/too-many-requests': 'Too many tries. Wait a few minutes first.',
  'auth/user-disabled': 'This account has been disabled.',
  'auth/weak-password': 'Choose a stronger password.',
};

/** Returns a form error whose `type` is 'refusal', or 'failure' if a retry can succeed. */
export function toAuthFormError(error) {
  const refusalMessage = CREDENTIAL_ERROR_CODES.includes(error.code)
    ? 'That email and password don’t match.'
    : REFUSAL_MESSAGES[error.code];
  return refusalMessage
    ? { type: 'refusal', message: refusalMessage }
    : { type: 'failure', message: getErrorMessage(error) };
}
