import omit from 'lodash/omit.js';
import { writeStoredSignIn } from '../src/store/auth/auth-storage.js';

export const TEST_ACCOUNT = {
  id: 'user-1',
  email: 'robin@example.com',
  password: 'correct horse battery',
  displayName: 'Robin',
  isEmailVerified: true,
};

export function createAuthError(code) {
  return Object.assign(new Error(`Firebase: Error (${code}).`), { code });
}

function toUser(account) {
  return account && omit(account, 'password');
}

/** Makes the app launch signed in, as after an earlier sign-in. */
export function storeSignedInUser(services, account = TEST_ACCOUNT) {
  writeStoredSignIn(services, {
    user: toUser(account),
    isSecondFactorRequired: false,
  });
}

/** Answers the `accounts` callable for an account without two-factor. */
export function handleFakeAccountsCall({ action }) {
  if (action !== 'initializeAccount') {
    throw new Error(`No fake exists for action=${action}`);
  }
  return {
    displayName: TEST_ACCOUNT.displayName,
    isSecondFactorRequired: false,
  };
}

export function createFakeAuth({
  accounts = [TEST_ACCOUNT],
  signedInUserId,
} = {}) {
  const knownAccounts = accounts.map(account => ({ ...account }));
  const listeners = new Set();
  let currentAccount =
    knownAccounts.find(({ id }) => id === signedInUserId) ?? null;

  function setCurrentAccount(account) {
    currentAccount = account;
    listeners.forEach(listener => listener(toUser(account)));
    return toUser(account);
  }

  function getCurrentAccount() {
    if (!currentAccount) {
      throw createAuthError('auth/no-current-user');
    }
    return currentAccount;
  }

  function findAccount(email) {
    return knownAccounts.find(account => account.email === email);
  }

  return {
    signIn: jest.fn(async (email, password) => {
      const account = findAccount(email);
      if (account?.password !== password) {
        throw createAuthError('auth/invalid-credential');
      }
      return setCurrentAccount(account);
    }),
    signUp: jest.fn(async credentials => {
      if (findAccount(credentials.email)) {
        throw createAuthError('auth/email-already-in-use');
      }
      const id = `user-${knownAccounts.length + 1}`;
      knownAccounts.push({ id, ...credentials, isEmailVerified: false });
      return setCurrentAccount(knownAccounts.at(-1));
    }),
    signInWithToken: jest.fn().mockResolvedValue(),
    signOut: jest.fn(async () => {
      setCurrentAccount(null);
    }),
    sendPasswordReset: jest.fn().mockResolvedValue(),
    sendEmailVerification: jest.fn().mockResolvedValue(),
    reloadUser: jest.fn(async () => toUser(getCurrentAccount())),
    getIdToken: jest.fn(async () => `token-${getCurrentAccount().id}`),
    subscribe(listener) {
      listeners.add(listener);
      listener(toUser(currentAccount));
      return () => listeners.delete(listener);
    },
    simulate: {
      revokeSignIn: () => setCurrentAccount(null),
      verifyEmail() {
        getCurrentAccount().isEmailVerified = true;
      },
    },
  };
}
