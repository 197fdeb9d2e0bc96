import {
  AuthErrorCodes,
  createUserWithEmailAndPassword,
  onAuthStateChanged,
  sendEmailVerification,
  sendPasswordResetEmail,
  signInWithCustomToken,
  signInWithEmailAndPassword,
  signOut,
  updateProfile,
} from 'firebase/auth';
import mapValues from 'lodash/mapValues.js';
import { applyTimeout } from './timeout.js';

function toUser(firebaseUser) {
  return {
    id: firebaseUser.uid,
    email: firebaseUser.email,
    displayName: firebaseUser.displayName,
    isEmailVerified: firebaseUser.emailVerified,
  };
}

export function createAuthService(firebaseAuth) {
  async function getCurrentUser() {
    await firebaseAuth.authStateReady();
    if (!firebaseAuth.currentUser) {
      throw Object.assign(new Error('firebaseAuth.currentUser is null'), {
        code: 'auth/no-current-user',
      });
    }
    return firebaseAuth.currentUser;
  }

  // An interrupted sign-up leaves an Auth user, whom its retry must reach.
  async function createOrResumeUser(email, password) {
    try {
      return await createUserWithEmailAndPassword(
        firebaseAuth,
        email,
        password,
      );
    } catch (error) {
      if (error.code !== AuthErrorCodes.EMAIL_EXISTS) {
        throw error;
      }
      return signInWithEmailAndPassword(firebaseAuth, email, password).catch(
        () => Promise.reject(error),
      );
    }
  }

  const requests = {
    async signIn(email, password) {
      const { user } = await signInWithEmailAndPassword(
        firebaseAuth,
        email,
        password,
      );
      return toUser(user);
    },

    async signUp({ email, password, displayName }) {
      const { user } = await createOrResumeUser(email, password);
      if (!user.displayName) {
        await updateProfile(user, { displayName });
      }
      return toUser(user);
    },

    async signInWithToken(customToken) {
      await signInWithCustomToken(firebaseAuth, customToken);
    },

    /** Resolves for an unknown address too, so that it reveals no account. */
    async sendPasswordReset(email) {
      try {
        await sendPasswordResetEmail(firebaseAuth, email);
      } catch (error) {
        if (error.code !== AuthErrorCodes.USER_DELETED) {
          throw error;
        }
      }
    },

    async sendEmailVerification() {
      await sendEmailVerification(await getCurrentUser());
    },

    async reloadUser() {
      const firebaseUser = await getCurrentUser();
      await firebaseUser.reload();
      if (firebaseUser.emailVerified) {
        // The server reads email_verified from the token, which is cached.
        await firebaseUser.getIdToken(true);
      }
      return toUser(firebaseUser);
    },

    async getIdToken() {
      return (await getCurrentUser()).getIdToken();
    },
  };

  return {
    ...mapValues(
      requests,
      sendRequest =>
        (...args) =>
          applyTimeout(sendRequest(...args)),
    ),
    signOut: () => signOut(firebaseAuth),
    subscribe: listener =>
      onAuthStateChanged(firebaseAuth, firebaseUser =>
        listener(firebaseUser && toUser(firebaseUser)),
      ),
  };
}
