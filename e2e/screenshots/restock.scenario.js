import { openApp, setOffline } from '../support/app.js';
import { createUser, test } from '../support/fixtures.js';
import { captureState, captureVariants } from './capture.js';
import {
  openWorkshop,
  pressButtons,
  pressSystemBack,
} from './scenario-setup.js';

test('the restock list', async ({ page }) => {
  await openWorkshop(page);
  await pressButtons(page, /^Restock/);
  await captureVariants(page, 'restock', 'Running low');
  await pressButtons(page, /^Add stock of .*epoxy/i);
  await captureVariants(page, 'restock-add-stock', 'Quantity bought');
  await pressSystemBack(page);
  await setOffline(page, true);
  await captureState(page, 'restock-offline', 'Offline');
});

test('an empty restock list', async ({ page }) => {
  await openApp(page, await createUser());
  await pressButtons(page, 'Restock');
  await captureState(page, 'restock-empty', 'Nothing to restock');
});
