import { createPasswordRequiredError } from './password-claim.js';

/** Throws for a deleted user, whose ID token stays valid for up to an hour. */
export async function readAuthUser(auth, userId) {
  const { users } = await auth.getUsers([{ uid: userId }]);
  if (!users[0]?.email) {
    throw createPasswordRequiredError(
      `No Auth user with an email has uid=${userId}`,
    );
  }
  return users[0];
}

export async function deleteAuthUser(auth, userId) {
  try {
    await auth.deleteUser(userId);
  } catch (error) {
    if (error.code !== 'auth/user-not-found') {
      throw error;
    }
  }
}
