import { createStore } from 'zustand/vanilla';
import { ACCOUNT_DELETION_TIMEOUT_MS } from '#domain/accounts';
import { readStoredSignIn, writeStoredSignIn } from './auth-storage.js';

const SIGNED_OUT_STATE = {
  user: null,
  isSecondFactorRequired: false,
  isPasswordRequired: false,
  isNewSignIn: false,
  hasRequestedDeletion: false,
};

/**
 * Holds the signed-in user. Only a sign-out or the account's deletion clears
 * `user`, so a revoked credential keeps the session and its queued changes.
 * `credentialVersion` increments whenever the ID token's claims may have changed.
 */
export function createAuthStore(services) {
  const { auth, backend } = services;
  let runningCredentialChangeCount = 0;

  const store = createStore(() => ({
    ...SIGNED_OUT_STATE,
    ...readStoredSignIn(services),
    credentialVersion: 0,
    wasAccountDeleted: false,
    signIn,
    signUp,
    signOut,
    acknowledgeSignIn: () => store.setState({ isNewSignIn: false }),
    confirmPassword,
    requireSecondFactor,
    sendCode,
    verifyCode,
    refreshEmailVerification,
    deleteAccount,
    handleAccountDeletion,
    watchCredential,
  }));
  store.subscribe(state => writeStoredSignIn(services, state));

  async function callAccountAction(action, data, options) {
    try {
      return await backend.callFunction(
        'accounts',
        { action, ...data },
        options,
      );
    } catch (error) {
      if (error.details?.isPasswordRequired) {
        store.setState({ isPasswordRequired: true });
      }
      throw error;
    }
  }

  function incrementCredentialVersion() {
    store.setState(state => ({
      credentialVersion: state.credentialVersion + 1,
    }));
  }

  async function changeCredential(runChange) {
    runningCredentialChangeCount += 1;
    try {
      return await runChange();
    } finally {
      runningCredentialChangeCount -= 1;
      incrementCredentialVersion();
    }
  }

  async function completeSignIn(authUser) {
    const { displayName, isSecondFactorRequired } =
      await callAccountAction('initializeAccount');
    store.setState({
      user: { ...authUser, displayName },
      isSecondFactorRequired,
      isPasswordRequired: false,
      isNewSignIn: store.getState().user === null,
      wasAccountDeleted: false,
    });
  }

  function startSignIn(authenticateUser) {
    return changeCredential(async () => {
      try {
        await completeSignIn(await authenticateUser());
      } catch (error) {
        // Not awaited: Firebase Auth queues it behind a stalled request.
        auth.signOut();
        throw error;
      }
    });
  }

  function signIn({ email, password }) {
    return startSignIn(() => auth.signIn(email, password));
  }

  function signUp(credentials) {
    return startSignIn(() => auth.signUp(credentials));
  }

  /** A password sign-in drops the second-factor claim, so a code follows it. */
  function confirmPassword(password) {
    return changeCredential(async () => {
      const { email } = store.getState().user;
      await completeSignIn(await auth.signIn(email, password));
    });
  }

  function signOut() {
    store.setState(SIGNED_OUT_STATE);
    return auth.signOut();
  }

  function requireSecondFactor() {
    // A token that was revoked or is being replaced is denied too.
    const { isPasswordRequired } = store.getState();
    if (!isPasswordRequired && runningCredentialChangeCount === 0) {
      store.setState({ isSecondFactorRequired: true });
    }
  }

  function sendCode({ purpose, isResend }) {
    return callAccountAction('sendCode', { purpose, isResend });
  }

  /** Resolves to `{ failure, remainingAttemptCount }`, or `{}` on success. */
  function verifyCode({ purpose, code }) {
    return changeCredential(async () => {
      const { customToken, ...result } = await callAccountAction('verifyCode', {
        purpose,
        code,
      });
      if (customToken) {
        await auth.signInWithToken(customToken);
        store.setState({ isSecondFactorRequired: false });
      }
      return result;
    });
  }

  async function refreshEmailVerification() {
    const { id, isEmailVerified } = await auth.reloadUser();
    const { user } = store.getState();
    if (isEmailVerified && user?.id === id) {
      store.setState({ user: { ...user, isEmailVerified } });
      incrementCredentialVersion();
    }
    return isEmailVerified;
  }

  function signOutDeletedUser() {
    store.setState({ wasAccountDeleted: true });
    return signOut();
  }

  function deleteAccount() {
    store.setState({ hasRequestedDeletion: true });
    return changeCredential(async () => {
      await callAccountAction(
        'deleteAccount',
        {},
        { timeoutMs: ACCOUNT_DELETION_TIMEOUT_MS },
      );
      await signOutDeletedUser();
    });
  }

  function handleAccountDeletion() {
    // The requesting device keeps its token until the server confirms, for a retry.
    if (!store.getState().hasRequestedDeletion) {
      signOutDeletedUser();
    }
  }

  function watchCredential() {
    return auth.subscribe(authUser => {
      const { user } = store.getState();
      if (user && user.id !== authUser?.id) {
        store.setState({ isPasswordRequired: true });
      } else if (!user && authUser && runningCredentialChangeCount === 0) {
        // The tokens belong to a sign-in that timed out or was interrupted.
        auth.signOut();
      }
    });
  }

  return store;
}
