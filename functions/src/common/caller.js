import { createDefaultAccess } from '#domain/access';
import { createUserError } from './user-error.js';

function createUnauthenticatedError(message) {
  return createUserError('unauthenticated', message, 'Sign in to continue.');
}

export function requireSecondFactor(caller) {
  if (!caller.hasSecondFactor) {
    throw createUserError(
      'permission-denied',
      `The secondFactorId claim does not match access/${caller.userId}`,
      'Enter your sign-in code to continue.',
      { reason: 'second-factor-required' },
    );
  }
}

/**
 * Returns the caller that the verified ID `token` identifies. Firebase issues a
 * token for a password alone, so the second factor is enforced here.
 */
export async function authenticateCaller(
  { firestore },
  token,
  { isSecondFactorOptional = false } = {},
) {
  if (!token) {
    throw createUnauthenticatedError('The request has no valid ID token');
  }
  const snapshot = await firestore.doc(`access/${token.uid}`).get();
  // The ID token of a deleted account stays valid for up to an hour.
  if (!snapshot.exists && !isSecondFactorOptional) {
    throw createUnauthenticatedError(`access/${token.uid} does not exist`);
  }
  const access = snapshot.data() ?? createDefaultAccess(token.uid);
  const caller = {
    userId: token.uid,
    email: token.email?.toLowerCase() ?? null,
    isEmailVerified: token.email_verified === true,
    hasSecondFactor:
      access.secondFactorId === null ||
      access.secondFactorId === token.secondFactorId,
    token,
    access,
  };
  if (!isSecondFactorOptional) {
    requireSecondFactor(caller);
  }
  return caller;
}
