import { createInventory } from '../../test/factories.js';
import { getTextField, openApp, setOffline } from '../support/app.js';
import { createUser, test } from '../support/fixtures.js';
import { captureState, captureVariants } from './capture.js';
import {
  openWorkshop,
  pressButtons,
  pressSystemBack,
} from './scenario-setup.js';

test('a drawer', async ({ page }) => {
  await openWorkshop(page);
  await pressButtons(page, /^Bench cabinet,/, /^D4,/);
  await captureState(page, 'drawer-empty', 'Drawer D4');
  await pressButtons(page, 'Back', /^A2,/);
  await captureVariants(page, 'drawer', 'M3 × 16 socket cap');
  await getTextField(page, 'New item name').fill('M3 nut, 40');
  await captureVariants(page, 'drawer-entry', 'In this drawer');
  await setOffline(page, true);
  await page.keyboard.press('Enter');
  await captureState(page, 'drawer-offline', 'will sync later');
});

test('the sheets of a drawer', async ({ page }) => {
  await openWorkshop(page);
  await pressButtons(page, /^Bench cabinet,/, /^A2,/, 'Drawer menu');
  await captureVariants(page, 'drawer-menu', 'Delete drawer');
  await pressButtons(page, 'Delete drawer');
  await captureVariants(page, 'drawer-delete', 'This drawer holds');
  await pressSystemBack(page);
  await pressButtons(page, 'Move item');
  await page.getByRole('checkbox', { name: 'M3 × 8 flat head' }).click();
  await captureVariants(page, 'move-items', '1 item selected');
  await pressButtons(page, 'Choose drawer');
  await captureVariants(page, 'drawer-picker', 'Move to');
});

test('Unsorted', async ({ page }) => {
  const inventory = createInventory({ items: [{ stock: { Unsorted: 3 } }] });
  await openApp(page, await createUser({ inventory }));
  await pressButtons(page, /^Unsorted/);
  await captureVariants(page, 'unsorted', 'M3 nut');
  await pressButtons(page, 'Move to a drawer', 'Choose drawer', /^A1,/);
  await captureState(page, 'unsorted-empty', 'Everything has a drawer');
});
