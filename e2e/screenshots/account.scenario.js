import { createDelete } from '#domain/changes';
import { commitChangeGroups } from '../../dev/seed/seed-account.js';
import { createInventory, ORGANIZER_ID } from '../../test/factories.js';
import {
  getButton,
  getTextField,
  openApp,
  setOffline,
} from '../support/app.js';
import { createUser, test } from '../support/fixtures.js';
import { captureState, captureVariants } from './capture.js';
import {
  denyPermission,
  openWorkshop,
  pressButtons,
  pressSystemBack,
} from './scenario-setup.js';

test('Account', async ({ page }) => {
  await openWorkshop(page);
  await denyPermission(page, 'notifications');
  await pressButtons(page, 'Account');
  await captureVariants(page, 'account', 'Up to date');
  await pressButtons(page, /^Theme/);
  await captureVariants(page, 'account-theme', 'Dark');
  await pressSystemBack(page);
  await pressButtons(page, /^Retailer/);
  await captureVariants(page, 'account-retailer', 'Find replacements at');
  await pressSystemBack(page);
  await pressButtons(page, /^Alerts/);
  await captureState(page, 'account-alerts-denied', 'in Settings');
  await pressButtons(page, 'Open-source credits');
  await captureVariants(page, 'credits', 'MIT');
  await getButton(page, /MIT/).first().click();
  await captureVariants(
    page,
    'credits-license',
    'Permission is hereby granted',
  );
  await pressSystemBack(page);
  await pressButtons(page, 'Back', 'Delete account');
  await captureVariants(page, 'delete-account', 'This can’t be undone');
  await pressButtons(page, 'Back');
  await captureState(page, 'account-bottom', 'Sign out');
});

test('unsynced and refused changes', async ({ page }) => {
  const user = await createUser({ plan: 'pro', inventory: createInventory() });
  await openApp(page, user);
  await pressButtons(page, /^Bench cabinet,/, 'Edit layout', 'Increase Rows');
  await setOffline(page, true);
  await pressButtons(page, 'Save', 'Back', 'Account');
  await captureState(page, 'account-offline', '1 change to sync');
  await pressButtons(page, 'Sign out');
  await captureVariants(page, 'sign-out-unsynced', 'Sign out anyway');
  await pressButtons(page, 'Stay signed in');

  await commitChangeGroups(user, [[createDelete('organizers', ORGANIZER_ID)]]);
  await setOffline(page, false);
  await pressButtons(page, /^Changes not saved/);
  await captureVariants(page, 'refused-changes', 'Clear this list');
});

test('account deletion', async ({ page }) => {
  const user = await createUser({
    inventory: createInventory({ items: [{}] }),
  });
  await openApp(page, user);
  await pressButtons(page, 'Account', 'Delete account');
  await getTextField(page, 'Password').fill(user.password);
  await pressButtons(page, 'Continue', 'Delete my account');
  await captureVariants(page, 'delete-account-confirm', 'Delete for good');
});

test('plans', async ({ page }) => {
  await openApp(page, await createUser());
  await pressButtons(page, 'Account', /^Free plan/);
  await captureVariants(page, 'plans', 'Get Standard');
  await pressButtons(page, /^Get Standard/, 'Decline payment');
  await captureState(page, 'plans-error', 'The store couldn’t');
  await pressButtons(page, /^Get Standard/, 'Buy');
  await captureVariants(page, 'plans-subscribed', 'You’re on Standard');
  await setOffline(page, true);
  await captureState(page, 'plans-offline', 'Offline');
});
