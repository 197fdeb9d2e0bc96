import { createInventory } from '../../test/factories.js';
import { getTextField, openApp, setOffline } from '../support/app.js';
import { createUser, test } from '../support/fixtures.js';
import { captureState, captureVariants } from './capture.js';
import {
  failRequests,
  FIRESTORE_URL_PATTERN,
  openWorkshop,
  pressButtons,
} from './scenario-setup.js';

async function openItem(page) {
  await openWorkshop(page);
  await pressButtons(page, /^Bench cabinet,/, /^A2,/, /^M3 × 10 socket cap /);
}

test('an item', async ({ page }) => {
  await openItem(page);
  await captureVariants(page, 'item', 'Where it is');
  await page
    .getByText(/^You added/)
    .last()
    .scrollIntoViewIfNeeded();
  await captureState(page, 'item-history', /^You added/);
  await setOffline(page, true);
  await page.getByText('Connect to the internet').scrollIntoViewIfNeeded();
  await captureState(page, 'item-offline', 'Connect to the internet');
  await setOffline(page, false);
  await pressButtons(page, /^Quantity in A2/);
  await captureVariants(page, 'item-count', 'Count');
  await pressButtons(page, 'Cancel', 'Edit item');
  await captureVariants(page, 'item-editor', 'Alerts');
  await page.getByText('Add a custom field').scrollIntoViewIfNeeded();
  await captureVariants(page, 'item-editor-fields', 'Add a custom field');
});

test('a long history', async ({ page }) => {
  const stock = { A1: 40, A2: 25, A3: 12, B1: 8, B2: 100, B3: 3 };
  const inventory = createInventory({ items: [{ stock }] });
  await openApp(page, await createUser({ inventory }));
  await pressButtons(page, /^Bench cabinet,/, /^A1,/, 'M3 nut');
  await pressButtons(page, 'Show all history');
  await captureVariants(page, 'item-history-all', 'You added 100');
});

test('a history that does not load', async ({ page }) => {
  const inventory = createInventory({ items: [{ stock: { A1: 40 } }] });
  await openApp(page, await createUser({ inventory }));
  await pressButtons(page, /^Bench cabinet,/, /^A1,/);
  await failRequests(page, FIRESTORE_URL_PATTERN);
  await pressButtons(page, 'M3 nut');
  await captureState(page, 'item-history-error', 'could not be loaded');
});

test('a deleted item', async ({ page }) => {
  await openItem(page);
  await pressButtons(page, 'Item menu');
  await captureVariants(page, 'item-menu', 'Delete item');
  await pressButtons(page, 'Delete item', 'Back', 'Back', 'Account');
  await pressButtons(page, 'Recently deleted');
  await captureVariants(page, 'recently-deleted', 'Kept for');
  await pressButtons(page, /^Restore/);
  await captureState(page, 'recently-deleted-empty', 'Nothing to restore');
});

test('a new item', async ({ page }) => {
  await openWorkshop(page);
  await pressButtons(page, 'Add item');
  await captureVariants(page, 'item-editor-empty', 'Save, add next');
  await getTextField(page, 'Minimum').fill('a few');
  await pressButtons(page, 'Save');
  await captureState(page, 'item-editor-error', 'Enter a name');
  await pressButtons(page, 'Expires: Never');
  await page.getByLabel('Date picker').scrollIntoViewIfNeeded();
  await captureState(page, 'item-editor-date', 'Expires');
  await pressButtons(page, /^Category:/);
  await captureVariants(page, 'category-picker', 'New category');
});

test('categories', async ({ page }) => {
  await openWorkshop(page);
  await pressButtons(page, 'Account', 'Categories');
  await captureVariants(page, 'categories', 'Fasteners');
  await pressButtons(page, /Fasteners/);
  await captureVariants(page, 'category-editor', 'Category name');
});
