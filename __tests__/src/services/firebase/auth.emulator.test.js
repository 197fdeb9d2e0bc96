import { randomUUID } from 'node:crypto';
import { deleteApp, initializeApp } from 'firebase/app';
import { connectAuthEmulator, initializeAuth } from 'firebase/auth';
import jwt from 'jsonwebtoken';
import { AUTH_URL, FIREBASE_CONFIG } from '../../../../dev/config.js';
import { createAuthService } from '../../../../src/services/firebase/auth.js';
import { waitForMail } from '../../../../test/mail-inbox.js';

const app = initializeApp(FIREBASE_CONFIG);
const firebaseAuth = initializeAuth(app);
connectAuthEmulator(firebaseAuth, AUTH_URL, { disableWarnings: true });
const auth = createAuthService(firebaseAuth);

let credentials;

beforeEach(() => {
  credentials = {
    email: `${randomUUID()}@drawerdex.test`,
    password: 'test-password',
    displayName: 'Robin',
  };
  return auth.signOut();
});

afterAll(() => deleteApp(app));

test('signs up with a display name', async () => {
  await auth.signUp(credentials);

  expect(
    await auth.signIn(credentials.email, credentials.password),
  ).toMatchObject({ displayName: 'Robin', isEmailVerified: false });
});

test('resumes a repeated sign-up as the same user', async () => {
  const { id } = await auth.signUp(credentials);

  expect(await auth.signUp(credentials)).toMatchObject({ id });
});

test('refuses a sign-up with a registered email and another password', async () => {
  await auth.signUp(credentials);

  await expect(
    auth.signUp({ ...credentials, password: 'other-password' }),
  ).rejects.toMatchObject({ code: 'auth/email-already-in-use' });
});

test('accepts a password reset for an unknown email', async () => {
  await expect(
    auth.sendPasswordReset(credentials.email),
  ).resolves.toBeUndefined();
});

test('refreshes the ID token after the email is verified', async () => {
  await auth.signUp(credentials);
  await auth.sendEmailVerification();
  const mail = await waitForMail({ to: credentials.email });
  await fetch(mail.text.trim());

  await auth.reloadUser();

  expect(jwt.decode(await auth.getIdToken()).email_verified).toBe(true);
});

test('has no ID token while signed out', async () => {
  await expect(auth.getIdToken()).rejects.toMatchObject({
    code: 'auth/no-current-user',
  });
});

test('times out after 15 seconds without a response', async () => {
  jest.useFakeTimers();
  const stalledAuth = createAuthService({
    authStateReady: () => new Promise(() => {}),
  });

  const request = stalledAuth.getIdToken();
  jest.advanceTimersByTime(15_000);
  jest.useRealTimers();

  await expect(request).rejects.toMatchObject({ code: 'timeout' });
});
