import { act, screen } from '@testing-library/react-native';
import { OFFLINE_GRACE_PERIOD_MS } from '../../../../src/features/sync-status/connection-gate.js';
import { SLOW_SYNC_DELAY_MS } from '../../../../src/features/sync-status/sync-banner.js';
import { createOrganizer } from '../../../../src/store/actions/organizers.js';
import { adjustStock } from '../../../../test/device-edits.js';
import {
  createGridDrawers,
  createInventory,
} from '../../../../test/factories.js';
import { TEST_ACCOUNT } from '../../../../test/fake-auth.js';
import { createNetworkError } from '../../../../test/fake-backend.js';
import { createMemoryServer } from '../../../../test/memory-server.js';
import { renderApp } from '../../../../test/render-app.js';
import { setPlan } from '../../../../test/server-accounts.js';

const inventory = createInventory({ items: [{}] });
const initialRoute = { name: 'Account' };

function advanceTime(durationMs) {
  return act(() => jest.advanceTimersByTimeAsync(durationMs));
}

function queueEditOnFailingServer(session) {
  adjustStock({ session }, 1);
  session.services.backend.callFunction.mockRejectedValue(createNetworkError());
}

jest.useFakeTimers();

describe('on the Free plan', () => {
  async function renderOfflineApp() {
    const { services } = await renderApp({ plan: 'free', initialRoute });
    await act(() => services.simulate.setOnline(false));
    return () => act(() => services.simulate.setOnline(true));
  }

  test('covers the app while offline', async () => {
    await renderOfflineApp();

    await advanceTime(OFFLINE_GRACE_PERIOD_MS);

    expect(screen.getByText('Connection needed')).toBeOnTheScreen();
    expect(screen.queryByText(TEST_ACCOUNT.email)).toBeNull();
  });

  test('does not cover the app for a brief drop', async () => {
    await renderOfflineApp();

    await advanceTime(OFFLINE_GRACE_PERIOD_MS - 1);

    expect(screen.queryByText('Connection needed')).toBeNull();
  });

  test('returns to the same screen on reconnect', async () => {
    const reconnectNetwork = await renderOfflineApp();
    await advanceTime(OFFLINE_GRACE_PERIOD_MS);

    await reconnectNetwork();

    expect(screen.getByText(TEST_ACCOUNT.email)).toBeOnTheScreen();
  });
});

test('shows the pending count while offline', async () => {
  await renderApp({
    inventory,
    prepareSession(session) {
      adjustStock({ session }, 1);
      session.services.simulate.setOnline(false);
    },
  });

  expect(
    screen.getByText('Offline · 1 change will sync later'),
  ).toBeOnTheScreen();
});

test('shows the pending count when the server does not acknowledge', async () => {
  await renderApp({ inventory, prepareSession: queueEditOnFailingServer });

  await advanceTime(SLOW_SYNC_DELAY_MS);

  expect(screen.getByText('1 change waiting to sync')).toBeOnTheScreen();
});

test('keeps showing the pending count on the next screen', async () => {
  const { user } = await renderApp({
    inventory,
    prepareSession: queueEditOnFailingServer,
  });
  await advanceTime(SLOW_SYNC_DELAY_MS);

  await user.press(screen.getByRole('button', { name: 'Account' }));

  expect(screen.getByText('1 change waiting to sync')).toBeOnTheScreen();
});

test('syncs on Retry', async () => {
  const { user, services, server } = await renderApp({
    inventory,
    initialRoute,
    prepareSession: queueEditOnFailingServer,
  });
  services.backend.callFunction.mockImplementation((name, request) =>
    server.commitChanges(TEST_ACCOUNT.id, request),
  );

  await user.press(screen.getByRole('button', { name: 'Retry' }));

  expect(screen.getByText('Up to date')).toBeOnTheScreen();
});

describe('a refused change', () => {
  async function openRefusedChanges() {
    const server = createMemoryServer();
    const { user } = await renderApp({
      server,
      inventory,
      prepareSession(session) {
        createOrganizer(session, {
          name: 'Tray',
          rowCount: 2,
          colCount: 2,
          drawers: createGridDrawers(2, 2),
        });
        setPlan(server, TEST_ACCOUNT.id, 'free');
      },
    });
    await user.press(await screen.findByRole('button', { name: 'See why' }));
    return user;
  }

  test('is listed with its reason', async () => {
    await openRefusedChanges();

    expect(screen.getByText('Create the organizer “Tray”')).toBeOnTheScreen();
    expect(
      screen.getByText(/Your plan includes 1 organizer/),
    ).toBeOnTheScreen();
  });

  test('leaves the banner once the list is cleared', async () => {
    const user = await openRefusedChanges();

    await user.press(screen.getByRole('button', { name: 'Clear this list' }));

    expect(screen.queryByText('1 change couldn’t be saved')).toBeNull();
  });
});
