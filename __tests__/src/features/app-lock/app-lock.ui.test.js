import { act, fireEvent, screen } from '@testing-library/react-native';
import { AccessibilityInfo } from 'react-native';
import { showNotice } from '../../../../src/common/notices.js';
import { clearUserStorage } from '../../../../src/sync/user-storage.js';
import { pressButtons } from '../../../../test/buttons.js';
import { TEST_ACCOUNT } from '../../../../test/fake-auth.js';
import { renderApp } from '../../../../test/render-app.js';

const LOCK_HEADING = 'Drawerdex is locked';

async function renderAccount({ appLock = true, promptResult, ...options }) {
  const authenticateUser = jest.fn().mockResolvedValue(promptResult);
  const app = await renderApp({
    profile: { appLock },
    initialRoute: { name: 'Account' },
    services: { biometrics: { authenticateUser } },
    ...options,
  });
  return { ...app, authenticateUser };
}

async function resumeApp({ simulate }) {
  await act(() => simulate.setAppState('background'));
  await act(() => simulate.setAppState('active'));
}

test('hides the restored screen from screen readers at launch', async () => {
  await renderAccount({ promptResult: 'cancelled' });

  expect(screen.getByText(LOCK_HEADING)).toBeOnTheScreen();
  expect(screen.queryByText('App lock')).not.toBeOnTheScreen();
});

test('announces no notice while locked', async () => {
  await renderAccount({ promptResult: 'cancelled' });

  await act(() => showNotice({ message: 'Imported “Bench cabinet”' }));

  expect(AccessibilityInfo.announceForAccessibility).not.toHaveBeenCalled();
});

describe('on a device that has never synced', () => {
  const options = {
    promptResult: 'cancelled',
    prepareSession: ({ services, userId }) =>
      clearUserStorage(services, userId),
  };

  test('locks when the preference arrives after a restart', async () => {
    await renderAccount(options);

    expect(await screen.findByText(LOCK_HEADING)).toBeOnTheScreen();
  });

  test('does not lock directly after the password was entered', async () => {
    const { authenticateUser, user } = await renderAccount({
      ...options,
      isSignedIn: false,
    });

    await user.paste(screen.getByLabelText('Email'), TEST_ACCOUNT.email);
    await user.paste(screen.getByLabelText('Password'), TEST_ACCOUNT.password);
    await user.press(screen.getByRole('button', { name: 'Sign in' }));

    await screen.findByRole('button', { name: 'Create organizer' });
    expect(authenticateUser).not.toHaveBeenCalled();
  });
});

test('hides the app in the app switcher', async () => {
  const { services } = await renderAccount({ promptResult: 'success' });

  expect(services.privacyScreen.setEnabled).toHaveBeenLastCalledWith(true);
});

test.each([
  ['cancelled', 0],
  ['success', 1],
])(
  'after the prompt result "%s", an open scanner reads %i codes',
  async (promptResult, expectedScanCount) => {
    const { authenticateUser, services, user } = await renderAccount({
      promptResult: 'success',
    });
    await pressButtons(user, 'Back', 'Scan');
    authenticateUser.mockResolvedValue(promptResult);
    await resumeApp(services);

    await act(() =>
      services.simulate.scanCodes([{ value: 'text', symbology: 'qr' }]),
    );

    expect(services.haptics.trigger).toHaveBeenCalledTimes(expectedScanCount);
  },
);

test('unlocks without a network', async () => {
  const { authenticateUser, services } = await renderAccount({
    promptResult: 'success',
  });
  await act(() => services.simulate.setOnline(false));

  await resumeApp(services);

  expect(authenticateUser).toHaveBeenCalledTimes(2);
  expect(screen.getByText('App lock')).toBeOnTheScreen();
});

test('does not reopen a cancelled prompt', async () => {
  const { authenticateUser, services } = await renderAccount({
    promptResult: 'cancelled',
  });

  await act(() => services.simulate.setAppState('inactive'));
  await act(() => services.simulate.setAppState('active'));

  expect(authenticateUser).toHaveBeenCalledTimes(1);
});

test('covers an open sheet and keeps Android Back from closing it', async () => {
  const { authenticateUser, services, user } = await renderAccount({
    promptResult: 'success',
  });
  await user.press(screen.getByText('Retailer'));
  authenticateUser.mockResolvedValueOnce('cancelled');

  await resumeApp(services);
  await act(() => services.simulate.pressBack());

  expect(screen.queryByText('eBay')).not.toBeOnTheScreen();
  await user.press(screen.getByRole('button', { name: 'Unlock' }));
  expect(screen.getByText('eBay')).toBeOnTheScreen();
});

test('unlocks with the account password on a phone without a passcode', async () => {
  const { user } = await renderAccount({ promptResult: 'unavailable' });

  await user.press(
    screen.getByRole('button', { name: 'Use account password' }),
  );
  await user.paste(screen.getByLabelText('Password'), TEST_ACCOUNT.password);
  await user.press(screen.getByRole('button', { name: 'Continue' }));

  expect(await screen.findByText('App lock')).toBeOnTheScreen();
});

test('returns from the password screen on Android Back', async () => {
  const { services, user } = await renderAccount({ promptResult: 'cancelled' });
  await user.press(
    screen.getByRole('button', { name: 'Use account password' }),
  );

  await act(() => services.simulate.pressBack());

  expect(screen.getByText(LOCK_HEADING)).toBeOnTheScreen();
});

test.each([
  ['success', true],
  ['cancelled', false],
  ['unavailable', false],
])(
  'after enabling with the prompt result %s, a resume locks: %s',
  async (promptResult, isLocked) => {
    const { authenticateUser, services } = await renderAccount({
      appLock: false,
      promptResult,
    });
    await fireEvent(screen.getByLabelText('App lock'), 'valueChange', true);
    authenticateUser.mockResolvedValue('cancelled');

    await resumeApp(services);

    expect(screen.queryByText(LOCK_HEADING) !== null).toBe(isLocked);
  },
);
