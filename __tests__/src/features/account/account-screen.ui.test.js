import { screen, waitFor } from '@testing-library/react-native';
import packageManifest from '../../../../package.json';
import { THEMES } from '../../../../src/common/theme.js';
import credits from '../../../../src/features/account/credits.json';
import { addUploads } from '../../../../src/store/photos/photo-state.js';
import { createInventory } from '../../../../test/factories.js';
import { TEST_ACCOUNT } from '../../../../test/fake-auth.js';
import { renderApp } from '../../../../test/render-app.js';

const initialRoute = { name: 'Account' };

test('shows how much of the plan is used', async () => {
  await renderApp({
    initialRoute,
    plan: 'standard',
    inventory: createInventory(),
  });

  expect(screen.getByText('1 of 5 organizers')).toBeOnTheScreen();
});

test('saves the chosen theme to the account', async () => {
  const { user, server } = await renderApp({ initialRoute });

  await user.press(screen.getByRole('button', { name: /Theme/ }));
  await user.press(screen.getByText('Dark'));

  await waitFor(() =>
    expect(server.getDocument(`users/${TEST_ACCOUNT.id}`).theme).toBe('dark'),
  );
});

test('keeps the chosen theme after a sign-out', async () => {
  const { user } = await renderApp({
    initialRoute,
    profile: { theme: 'dark' },
  });

  await user.press(screen.getByRole('button', { name: 'Sign out' }));

  expect(await screen.findByLabelText('Email')).toHaveStyle({
    color: THEMES.dark.colors.text,
  });
});

test('counts a photo that has not been uploaded', async () => {
  await renderApp({
    initialRoute,
    prepareSession(session) {
      session.services.simulate.setOnline(false);
      addUploads(session, [{ photoUrl: 'media/photo-1' }]);
    },
  });

  expect(screen.getByText('1 photo to sync')).toBeOnTheScreen();
});

test('opens the privacy policy on the link host', async () => {
  const { user, services } = await renderApp({ initialRoute });

  await user.press(screen.getByRole('link', { name: 'Privacy policy' }));

  expect(services.links.openUrl).toHaveBeenCalledWith(
    `https://${services.config.linkHost}/privacy`,
  );
});

test('shows the license of a credited font', async () => {
  const { user } = await renderApp({ initialRoute: { name: 'Credits' } });

  await user.press(screen.getByRole('button', { name: /Barlow/ }));

  expect(screen.getByText(/SIL OPEN FONT LICENSE/)).toBeOnTheScreen();
});

test('credits every dependency of the app', () => {
  expect(credits.map(credit => credit.name)).toEqual(
    expect.arrayContaining(Object.keys(packageManifest.dependencies)),
  );
});
