import jwt from 'jsonwebtoken';
import { createAccountFunctions } from '../functions/src/accounts/functions.js';
import { callAs, createTestDependencies } from './emulator.js';

/** Calls the `accounts` function in this process, with a clock that a test can advance. */
export function createAccountClient(overrides) {
  let now = Date.now();
  const dependencies = createTestDependencies({
    getNow: () => now,
    ...overrides,
  });
  const { accounts } = createAccountFunctions(dependencies);
  const { messages } = dependencies.mailer;

  function callAction(user, action, data) {
    return callAs(accounts, user, { action, ...data });
  }

  async function requestCode(user, purpose) {
    await callAction(user, 'sendCode', { purpose, isResend: true });
    return messages.at(-1).code;
  }

  /** Returns `user` with the ID token that signInWithCustomToken would give. */
  async function passChallenge(user, purpose) {
    const code = await requestCode(user, purpose);
    const { customToken } = await callAction(user, 'verifyCode', {
      purpose,
      code,
    });
    const token = {
      ...user.token,
      ...jwt.decode(customToken).claims,
      auth_time: Math.floor(now / 1000),
      firebase: { sign_in_provider: 'custom' },
    };
    return { ...user, token };
  }

  function advanceClock(durationMs) {
    now += durationMs;
  }

  return {
    dependencies,
    messages,
    callAction,
    requestCode,
    passChallenge,
    advanceClock,
  };
}
