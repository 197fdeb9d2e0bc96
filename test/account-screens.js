import { screen } from '@testing-library/react-native';
import { createInventory } from './factories.js';
import { renderApp } from './render-app.js';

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

/** Like `renderApp`, with two items, and with `actions` as the `accounts` function. */
export function renderWithAccountActions(actions, routeName, options = {}) {
  return renderApp({
    initialRoute: routeName && { name: routeName },
    inventory: createInventory({ items: [{}, {}] }),
    ...options,
    functions: {
      accounts: data => actions[data.action](data),
      ...options.functions,
    },
  });
}

export async function enterCode(user, code) {
  await screen.findByText(/^We sent a six-digit code/);
  await user.paste(screen.getByLabelText('Six-digit code'), code);
}
