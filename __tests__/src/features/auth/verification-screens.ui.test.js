import { act, screen, waitFor } from '@testing-library/react-native';
import { writeStoredSignIn } from '../../../../src/store/auth/auth-storage.js';
import {
  CODE,
  createFakeAccountActions,
  enterCode,
  renderWithAccountActions,
} from '../../../../test/account-screens.js';
import { pressButtons } from '../../../../test/buttons.js';
import {
  createFakeAuth,
  storeSignedInUser,
  TEST_ACCOUNT,
} from '../../../../test/fake-auth.js';
import { createNetworkError } from '../../../../test/fake-backend.js';

let actions;
let services;
let user;

beforeEach(() => {
  actions = createFakeAccountActions();
});

async function renderRoute(name, options) {
  ({ services, user } = await renderWithAccountActions(actions, name, options));
}

async function openAccountRow(title, options) {
  await renderRoute('Account', options);
  await user.press(screen.getByText(title));
}

describe('two-factor setup', () => {
  async function requestCode() {
    await openAccountRow('Two-factor sign-in');
    await pressButtons(user, 'Turn on');
  }

  test('accepts a code pasted with spaces', async () => {
    await requestCode();

    await enterCode(user, ' 123 456 ');

    expect(
      await screen.findByText('Two-factor sign-in is on'),
    ).toBeOnTheScreen();
    expect(services.auth.signInWithToken).toHaveBeenCalledWith('custom-token');
  });

  test('shows the remaining attempts after an incorrect code', async () => {
    await requestCode();

    await enterCode(user, '000000');

    expect(await screen.findByText(/4 tries left/)).toBeOnTheScreen();
  });

  test('offers no resend during the resend delay', async () => {
    await requestCode();

    await screen.findByText(/send a new code in \d+ s/);
    expect(screen.queryByText('Send a new code')).not.toBeOnTheScreen();
  });

  test('resends after the resend delay', async () => {
    actions.sendCode.mockReturnValueOnce({
      maskedEmail: 'r•••@example.com',
      resendDelayMs: 0,
    });
    await requestCode();

    await pressButtons(user, 'Send a new code');

    await screen.findByText(/send a new code in \d+ s/);
    expect(actions.sendCode.mock.calls).toMatchObject([
      [{ isResend: false }],
      [{ isResend: true }],
    ]);
  });

  test('retries a failed delivery', async () => {
    actions.sendCode.mockRejectedValueOnce(createNetworkError());
    await requestCode();

    await pressButtons(user, 'Try again');

    expect(
      await screen.findByText(/^We sent a six-digit code/),
    ).toBeOnTheScreen();
  });

  test('takes a code to turn off', async () => {
    await openAccountRow('Two-factor sign-in', {
      profile: { twoFactorEnabled: true },
    });
    await pressButtons(user, 'Turn off');

    await enterCode(user, CODE);

    expect(
      await screen.findByText('Two-factor sign-in is off'),
    ).toBeOnTheScreen();
    expect(actions.verifyCode.mock.lastCall).toMatchObject([
      { purpose: 'disable' },
    ]);
  });
});

test('repeats the invitation claim that was denied before the code', async () => {
  const sharing = jest.fn().mockRejectedValue(new Error('permission-denied'));
  await renderRoute(null, {
    functions: { sharing },
    prepareSession: session =>
      writeStoredSignIn(session.services, {
        user: TEST_ACCOUNT,
        isSecondFactorRequired: true,
      }),
  });
  await screen.findByText(/^We sent a six-digit code/);
  sharing.mockClear();

  await enterCode(user, CODE);

  await waitFor(() =>
    expect(sharing).toHaveBeenCalledWith({ action: 'claimInvitations' }),
  );
});

test('the verification card closes on return from opening the link', async () => {
  const account = { ...TEST_ACCOUNT, isEmailVerified: false };
  const auth = createFakeAuth({
    accounts: [account],
    signedInUserId: account.id,
  });
  await renderRoute(null, {
    services: { auth },
    prepareSession: session => storeSignedInUser(session.services, account),
  });
  await pressButtons(user, 'Send link');
  await screen.findByText(/^Open the link/);

  auth.simulate.verifyEmail();
  await act(() => services.simulate.setAppState('active'));

  await waitFor(() =>
    expect(screen.queryByText('Verify your email')).not.toBeOnTheScreen(),
  );
});
