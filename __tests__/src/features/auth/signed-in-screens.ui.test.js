import { act, screen, waitFor } from '@testing-library/react-native';
import { saveRoutes } from '../../../../src/navigation/route-persistence.js';
import { writeStoredSignIn } from '../../../../src/store/auth/auth-storage.js';
import { createSession } from '../../../../src/store/session.js';
import { pressButtons } from '../../../../test/buttons.js';
import { updateItem } from '../../../../test/device-edits.js';
import { createInventory } from '../../../../test/factories.js';
import {
  createFakeAuth,
  storeSignedInUser,
  TEST_ACCOUNT,
} from '../../../../test/fake-auth.js';
import { createNetworkError } from '../../../../test/fake-backend.js';
import { launchApp, renderApp } from '../../../../test/render-app.js';

const CODE = '123456';

let actions;
let server;
let services;
let unmount;
let user;

beforeEach(() => {
  actions = {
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
});

function handleAccountsCall(data) {
  return actions[data.action](data);
}

async function renderRoute(name, options) {
  ({ server, services, unmount, user } = await renderApp({
    initialRoute: name && { name },
    inventory: createInventory({ items: [{}, {}] }),
    functions: { accounts: handleAccountsCall },
    ...options,
  }));
}

async function openAccountRow(title, options) {
  await renderRoute('Account', options);
  await user.press(screen.getByText(title));
}

async function enterCode(code) {
  await screen.findByText(/^We sent a six-digit code/);
  await user.paste(screen.getByLabelText('Six-digit code'), code);
}

async function enterPassword(password = TEST_ACCOUNT.password) {
  await user.paste(await screen.findByLabelText('Password'), password);
  await pressButtons(user, 'Continue');
}

function queueOfflineEdit(session) {
  session.services.simulate.setOnline(false);
  updateItem(session, 'item-1', { name: 'Wing nut' });
}

function findSignInScreen() {
  return screen.findByRole('button', { name: 'Create an account' });
}

describe('two-factor setup', () => {
  async function requestCode() {
    await openAccountRow('Two-factor sign-in');
    await pressButtons(user, 'Turn on');
  }

  test('accepts a code pasted with spaces', async () => {
    await requestCode();

    await enterCode(' 123 456 ');

    expect(
      await screen.findByText('Two-factor sign-in is on'),
    ).toBeOnTheScreen();
    expect(services.auth.signInWithToken).toHaveBeenCalledWith('custom-token');
  });

  test('shows the remaining attempts after an incorrect code', async () => {
    await requestCode();

    await enterCode('000000');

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

    await enterCode(CODE);

    expect(
      await screen.findByText('Two-factor sign-in is off'),
    ).toBeOnTheScreen();
    expect(actions.verifyCode.mock.lastCall).toMatchObject([
      { purpose: 'disable' },
    ]);
  });
});

test('a revoked sign-in keeps queued edits and syncs them after the password', async () => {
  await renderRoute('Account', { prepareSession: queueOfflineEdit });
  await act(() => services.auth.simulate.revokeSignIn());
  services.backend.callFunction.mockRejectedValueOnce(createNetworkError());
  await act(() => services.simulate.setOnline(true));

  await enterPassword();

  await waitFor(() =>
    expect(server.getDocument('inventories/user-1/items/item-1').name).toBe(
      'Wing nut',
    ),
  );
  expect(screen.queryByLabelText('Password')).not.toBeOnTheScreen();
});

test('repeats the invitation claim that was denied before the code', async () => {
  const sharing = jest.fn().mockRejectedValue(new Error('permission-denied'));
  await renderRoute(null, {
    functions: { accounts: handleAccountsCall, sharing },
    prepareSession: session =>
      writeStoredSignIn(session.services, {
        user: TEST_ACCOUNT,
        isSecondFactorRequired: true,
      }),
  });
  await screen.findByText(/^We sent a six-digit code/);
  sharing.mockClear();

  await enterCode(CODE);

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

describe('sign out', () => {
  test('clears the stored data and alerts', async () => {
    await renderRoute('Account');

    await pressButtons(user, 'Sign out');

    await findSignInScreen();
    expect(services.openStorage('user-user-1').getAllKeys()).toEqual([]);
    expect(services.notifications.cancelAll).toHaveBeenCalled();
  });

  test('warns about an item draft left by an earlier launch', async () => {
    await renderRoute('ItemEditor');
    await user.paste(screen.getByLabelText('Name'), 'Wing nut');
    await unmount();
    saveRoutes(createSession({ userId: TEST_ACCOUNT.id, services }), []);
    ({ user } = await launchApp(services));

    await pressButtons(user, 'Account', 'Sign out');

    expect(screen.getByText('1 unsaved item draft')).toBeOnTheScreen();
    expect(services.auth.signOut).not.toHaveBeenCalled();
  });

  test.each([
    ['Stay signed in', 0],
    ['Sign out anyway', 1],
  ])(
    'warns about unsynced edits and follows "%s"',
    async (buttonName, expectedCallCount) => {
      await renderRoute('Account', { prepareSession: queueOfflineEdit });
      await pressButtons(user, 'Sign out');
      expect(screen.getByText('1 change not synced')).toBeOnTheScreen();

      await pressButtons(user, buttonName);

      expect(services.auth.signOut).toHaveBeenCalledTimes(expectedCallCount);
    },
  );
});

test('erases the stored data when another device deletes the account', async () => {
  await renderRoute('Account');

  await act(() => server.setDocument('access/user-1', null));

  expect(
    await screen.findByText(/^Your account was deleted/),
  ).toBeOnTheScreen();
  expect(services.openStorage('user-user-1').getAllKeys()).toEqual([]);
});

describe('account deletion', () => {
  beforeEach(() => openAccountRow('Delete account'));

  async function confirmDeletion() {
    await pressButtons(user, 'Delete my account');
    await pressButtons(user, 'Delete for good');
  }

  test('counts the records, offers Export and warns about billing', () => {
    expect(screen.getByText(/1 organizer and 2 items/)).toBeOnTheScreen();
    expect(screen.getByText('Export first')).toBeOnTheScreen();
    expect(screen.getByText(/keeps billing/)).toBeOnTheScreen();
  });

  test('requires the correct password', async () => {
    await enterPassword('incorrect');

    expect(await screen.findByRole('alert')).toBeOnTheScreen();
    expect(screen.queryByText('Delete my account')).not.toBeOnTheScreen();
  });

  test('signs out after the password, the code and a confirmation', async () => {
    actions.initializeAccount.mockReturnValue({ isSecondFactorRequired: true });
    await enterPassword();
    await enterCode(CODE);

    await confirmDeletion();

    expect(await findSignInScreen()).toBeOnTheScreen();
    expect(actions.deleteAccount).toHaveBeenCalledTimes(1);
  });

  test('stays signed in after a failure', async () => {
    actions.deleteAccount.mockRejectedValue(createNetworkError());
    await enterPassword();

    await confirmDeletion();

    expect(await screen.findByText('Deleting didn’t finish')).toBeOnTheScreen();
    expect(services.auth.signOut).not.toHaveBeenCalled();
  });
});
