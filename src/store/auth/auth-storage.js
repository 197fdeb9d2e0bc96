const STORAGE_ID = 'auth';
const SIGN_IN_KEY = 'signIn';

/** Returns `{ user, isSecondFactorRequired }`, or null when signed out. */
export function readStoredSignIn(services) {
  const json = services.openStorage(STORAGE_ID).getString(SIGN_IN_KEY);
  return json ? JSON.parse(json) : null;
}

export function writeStoredSignIn(services, { user, isSecondFactorRequired }) {
  const storage = services.openStorage(STORAGE_ID);
  if (user) {
    storage.set(SIGN_IN_KEY, JSON.stringify({ user, isSecondFactorRequired }));
  } else {
    storage.remove(SIGN_IN_KEY);
  }
}
