import range from 'lodash/range.js';
import { getOrganizerLimit } from '#domain/plans';
import { createInventory } from '../../test/factories.js';
import { openApp, setOffline } from '../support/app.js';
import { createUser, test } from '../support/fixtures.js';
import { captureState, captureVariants } from './capture.js';
import {
  FIRESTORE_URL_PATTERN,
  openWorkshop,
  pressButtons,
  pressSystemBack,
  stallRequests,
} from './scenario-setup.js';

test('Home of a new account', async ({ page }) => {
  await openApp(page, await createUser({ isEmailVerified: false }));
  await captureVariants(page, 'home-empty', 'Map your first cabinet');
  await pressButtons(page, 'Start from sample cabinet');
  await captureState(page, 'organizer-empty', '16 drawers · 0 items');
  await pressButtons(page, 'Back', 'New organizer');
  await captureVariants(page, 'home-limit', 'Upgrade for more organizers');
});

test('Home with organizers', async ({ page }) => {
  await openWorkshop(page);
  await captureVariants(page, 'home', /Sewing box/);
  await pressButtons(page, 'Show as list');
  await captureVariants(page, 'home-list', 'Sewing box');
  await pressButtons(page, 'Sort');
  await captureVariants(page, 'home-sort', 'Sort by');
  await pressSystemBack(page);
  await setOffline(page, true);
  await captureState(page, 'home-offline', 'Offline');
});

test('Home before the first sync', async ({ page }) => {
  const abortRequests = await stallRequests(page, FIRESTORE_URL_PATTERN);
  await openApp(page, await createUser({ plan: 'pro' }));
  await captureState(page, 'home-loading', 'Loading your organizers');
  abortRequests();
  await captureState(page, 'home-error', 'Couldn’t load your organizers');
  await setOffline(page, true);
  await captureState(page, 'home-offline-first-sync', 'to download your');
});

test('Home on the Free plan', async ({ page }) => {
  const inventory = createInventory({ items: [{ stock: { Unsorted: 3 } }] });
  await openApp(page, await createUser({ inventory, isEmailVerified: false }));
  await captureVariants(page, 'home-cards', '1 item to put away');
  await setOffline(page, true);
  await captureState(page, 'home-offline-free', 'Connection needed');
});

test('Home at the limit of the Pro plan', async ({ page }) => {
  const organizers = range(getOrganizerLimit('pro')).map(index => ({
    name: `Cabinet ${index + 1}`,
  }));
  const inventory = createInventory({ organizers });
  await openApp(page, await createUser({ plan: 'pro', inventory }));
  await pressButtons(page, 'New organizer');
  await captureState(page, 'home-limit-pro', 'Organizer limit reached');
});
