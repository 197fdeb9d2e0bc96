import { act, screen } from '@testing-library/react-native';
import { millisecondsInDay } from 'date-fns/constants';
import { createInventory } from '../../test/factories.js';
import { TEST_ACCOUNT } from '../../test/fake-auth.js';
import { launchApp, renderApp } from '../../test/render-app.js';

const inventory = createInventory({ items: [{ name: 'Rivet' }] });

jest.useFakeTimers();

test('shows a paid user’s data after 90 days on a network that never answers', async () => {
  const { services, server, unmount } = await renderApp({ inventory });
  const entitlement = {
    plan: 'standard',
    source: 'purchase',
    expiresAt: Date.now() + millisecondsInDay,
  };
  await act(() =>
    server.setDocument(`entitlements/${TEST_ACCOUNT.id}`, entitlement),
  );
  await unmount();
  const sendUnansweredRequest = () => new Promise(jest.fn());
  const subscribeWithoutEvents = () => jest.fn();
  jest.setSystemTime(Date.now() + 90 * millisecondsInDay);

  await launchApp({
    ...services,
    auth: {
      subscribe: subscribeWithoutEvents,
      getIdToken: sendUnansweredRequest,
    },
    backend: { callFunction: sendUnansweredRequest },
    database: {
      subscribeToDocument: subscribeWithoutEvents,
      getDocument: sendUnansweredRequest,
    },
  });

  expect(screen.getByText('Bench cabinet')).toBeOnTheScreen();
  await act(() => services.simulate.setOnline(false));
  await act(() => jest.advanceTimersByTime(60_000));
  expect(screen.getByText('Bench cabinet')).toBeOnTheScreen();
});

test('restores the open screen after a restart', async () => {
  const { user, services, unmount } = await renderApp();
  await user.press(screen.getByRole('button', { name: 'Account' }));
  await unmount();

  await launchApp(services);

  expect(screen.getByText(TEST_ACCOUNT.email)).toBeOnTheScreen();
});

test('erases the user’s storage, files and alerts on sign-out', async () => {
  const { user, services } = await renderApp({
    inventory,
    initialRoute: { name: 'Account' },
  });
  const directory = services.files.openDirectory(TEST_ACCOUNT.id);
  await directory.writeBytes('note.txt', new Uint8Array(1));

  await user.press(screen.getByRole('button', { name: 'Sign out' }));

  await screen.findByRole('button', { name: 'Sign in' });
  expect(await directory.listNames()).toEqual([]);
  expect(services.openStorage(`user-${TEST_ACCOUNT.id}`).getAllKeys()).toEqual(
    [],
  );
  expect(services.notifications.cancelAll).toHaveBeenCalled();
});

test('shows an uncaught error without its exception text', async () => {
  const { services } = await renderApp();

  await act(() =>
    services.simulate.throwGlobalError(new TypeError('x is undefined')),
  );

  expect(
    screen.getByText('Something went wrong. Try again.'),
  ).toBeOnTheScreen();
});
