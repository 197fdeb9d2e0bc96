import { act, screen, waitFor } from '@testing-library/react-native';
import { saveRoutes } from '../../../../src/navigation/route-persistence.js';
import { createSession } from '../../../../src/store/session.js';
import {
  CODE,
  createFakeAccountActions,
  enterCode,
  renderWithAccountActions,
} from '../../../../test/account-screens.js';
import { pressButtons } from '../../../../test/buttons.js';
import { updateItem } from '../../../../test/device-edits.js';
import { TEST_ACCOUNT } from '../../../../test/fake-auth.js';
import { createNetworkError } from '../../../../test/fake-backend.js';
import { launchApp } from '../../../../test/render-app.js';

let actions;
let server;
let services;
let unmount;
let user;

beforeEach(() => {
  actions = createFakeAccountActions();
});

async function renderRoute(name, options) {
  ({ server, services, unmount, user } = await renderWithAccountActions(
    actions,
    name,
    options,
  ));
}

async function openAccountRow(title, options) {
  await renderRoute('Account', options);
  await user.press(screen.getByText(title));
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
    await enterCode(user, CODE);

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
