export const CODE = '123456';

/** Returns a `jest.fn` for each action of the `accounts` function. `verifyCode` accepts `CODE`. */
export function createFakeAccountActions() {
  return {
    initializeAccount: jest.fn(() => ({ isSecondFactorRequired: false })),
    sendCode: jest.fn(() => ({
      maskedEmail: 'r•••@example.com',
      resendDelayMs: 30_000,
    })),
    verifyCode: jest.fn(({ code }) =>
      code === CODE
        ? { customToken: 'custom-token' }
        : { failure: 'incorrect', remainingAttemptCount: 4 },
    ),
    deleteAccount: jest.fn(),
  };
}
