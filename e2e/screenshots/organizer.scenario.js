import { createDelete } from '#domain/changes';
import { commitChangeGroups } from '../../dev/seed/seed-account.js';
import { createInventory, ORGANIZER_ID } from '../../test/factories.js';
import { getButton, openApp } from '../support/app.js';
import { createUser, test } from '../support/fixtures.js';
import { captureState, captureVariants } from './capture.js';
import {
  openWorkshop,
  pressButtons,
  pressSystemBack,
} from './scenario-setup.js';

const LARGEST_INVENTORY = createInventory({
  organizers: [
    {
      name: 'Grandfather’s oak watchmaker cabinet by the workshop window',
      rowCount: 12,
      colCount: 12,
      labels: { F6: 'Stainless countersunk machine screws, M3' },
    },
  ],
  items: [
    {
      name: 'Countersunk machine screw M3 × 12, hex socket, A4 marine-grade stainless steel, fully threaded, DIN 7991, passivated bag',
      minQuantity: 2_000_000,
      stock: { F6: 1_000_000, L12: 5 },
    },
  ],
});

test('an organizer and its menu', async ({ page }) => {
  await openWorkshop(page);
  await pressButtons(page, /^Bench cabinet,/);
  await captureVariants(page, 'organizer', 'Hand tools');
  await pressButtons(page, /^Low stock/);
  await captureState(page, 'organizer-low-stock', 'Hand tools');
  await pressButtons(page, 'All', 'Photo');
  await captureVariants(page, 'organizer-photo-menu', 'Take photo');
  await pressSystemBack(page);
  await pressButtons(page, 'More');
  await captureVariants(page, 'organizer-menu', 'Duplicate layout');
  await pressButtons(page, 'Rename');
  await captureVariants(page, 'organizer-rename', 'Rename organizer');
  await pressButtons(page, 'Cancel', 'More', 'Delete');
  await captureVariants(page, 'organizer-delete', 'This deletes');
});

test('the largest grid, names and quantity', async ({ page }) => {
  await openApp(page, await createUser({ inventory: LARGEST_INVENTORY }));
  await captureVariants(page, 'largest-home', 'Grandfather’s');
  await pressButtons(page, /^Grandfather’s/);
  await captureVariants(page, 'largest-organizer', '144 drawers');
  await pressButtons(page, 'Edit layout');
  await captureVariants(page, 'largest-layout-editor', 'Shape');
  await pressButtons(page, 'Cancel');
  await getButton(page, /^F6,/).dblclick();
  await captureVariants(page, 'largest-organizer-zoomed', 'Stainless');
  await pressButtons(page, 'Find');
  await page.getByRole('searchbox').fill('screw');
  await captureVariants(page, 'largest-search', 'DIN 7991');
  await pressButtons(page, /^Countersunk/);
  await captureVariants(page, 'largest-organizer-result', 'Open drawer');
  await pressButtons(page, 'Open drawer');
  await captureVariants(page, 'largest-drawer', 'In this drawer');
  await getButton(page, /^Countersunk/)
    .first()
    .click();
  await captureVariants(page, 'largest-item', 'Where it is');
});

test('an organizer deleted on another device', async ({ page }) => {
  const user = await createUser({ inventory: createInventory() });
  await openApp(page, user);
  await pressButtons(page, /^Bench cabinet,/, /^A1,/);
  await commitChangeGroups(user, [[createDelete('organizers', ORGANIZER_ID)]]);
  await captureState(page, 'drawer-unavailable', 'drawer is not available');
  await pressButtons(page, 'Back');
  await captureState(
    page,
    'organizer-unavailable',
    'organizer is not available',
  );
});
