import { screen } from '@testing-library/react-native';
import { createAuthError, TEST_ACCOUNT } from '../../../../test/fake-auth.js';
import { renderApp } from '../../../../test/render-app.js';
import { seedAccount } from '../../../../test/server-accounts.js';

const CREDENTIALS = {
  Email: TEST_ACCOUNT.email,
  Password: TEST_ACCOUNT.password,
};

let server;
let services;
let user;

beforeEach(async () => {
  ({ server, services, user } = await renderApp({ isSignedIn: false }));
});

async function submitForm(buttonName, valuesByLabel = {}) {
  for (const [label, value] of Object.entries(valuesByLabel)) {
    await user.paste(await screen.findByLabelText(label), value);
  }
  await user.press(screen.getByRole('button', { name: buttonName }));
}

function findHomeScreen() {
  return screen.findByRole('button', { name: 'Account' });
}

describe('Sign in', () => {
  test('ignores case and surrounding spaces in the email', async () => {
    await submitForm('Sign in', {
      ...CREDENTIALS,
      Email: ' Robin@Example.com ',
    });

    expect(await findHomeScreen()).toBeOnTheScreen();
  });

  test('sends no request for an invalid email', async () => {
    await submitForm('Sign in', { ...CREDENTIALS, Email: 'robin' });

    expect(
      await screen.findByText(/^Enter an email address/),
    ).toBeOnTheScreen();
    expect(services.auth.signIn).not.toHaveBeenCalled();
  });

  test('shows a spinner while the request is pending', async () => {
    services.auth.signIn.mockReturnValue(new Promise(() => {}));

    await submitForm('Sign in', CREDENTIALS);

    expect(screen.getByRole('button', { name: 'Sign in' })).toBeBusy();
  });

  test('shows a refusal for an incorrect password', async () => {
    await submitForm('Sign in', { ...CREDENTIALS, Password: 'incorrect' });

    expect(await screen.findByRole('alert')).toHaveTextContent(
      'That email and password don’t match.',
    );
  });

  test.each([
    ['timeout', /took too long/],
    ['auth/network-request-failed', /^Connection needed/],
  ])(
    'retries with the typed values after %s',
    async (code, expectedMessage) => {
      services.auth.signIn.mockRejectedValueOnce(createAuthError(code));
      await submitForm('Sign in', CREDENTIALS);
      expect(await screen.findByText(expectedMessage)).toBeOnTheScreen();

      await submitForm('Try again');

      expect(await findHomeScreen()).toBeOnTheScreen();
    },
  );
});

describe('Sign up', () => {
  const NEW_ACCOUNT = {
    Name: 'Sam',
    Email: 'sam@example.com',
    Password: 'long password',
  };

  beforeEach(() =>
    user.press(screen.getByRole('button', { name: 'Create an account' })),
  );

  test('opens Home for a new account', async () => {
    // The real initializeAccount creates these documents.
    await seedAccount(server, 'user-2');

    await submitForm('Create account', NEW_ACCOUNT);

    expect(await findHomeScreen()).toBeOnTheScreen();
  });

  test('requires a password of eight characters', async () => {
    await submitForm('Create account', { ...NEW_ACCOUNT, Password: '1234567' });

    expect(
      await screen.findByText('Use at least 8 characters.'),
    ).toBeOnTheScreen();
  });

  test('links to the terms of use', async () => {
    await user.press(screen.getByRole('link', { name: 'Terms of use' }));

    expect(services.links.openUrl).toHaveBeenCalledWith(
      `https://${services.config.linkHost}/terms`,
    );
  });

  test('reports a registered email', async () => {
    await submitForm('Create account', {
      ...NEW_ACCOUNT,
      Email: TEST_ACCOUNT.email,
    });

    expect(await screen.findByText(/already has an account/)).toBeOnTheScreen();
  });
});

test('Forgot password sends the link to the email typed at sign-in', async () => {
  await submitForm('Forgot password?', { Email: TEST_ACCOUNT.email });

  await submitForm('Send link');

  expect(await screen.findByText('Check your email')).toBeOnTheScreen();
  expect(services.auth.sendPasswordReset).toHaveBeenCalledWith(
    TEST_ACCOUNT.email,
  );
});
