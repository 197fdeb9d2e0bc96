import { createDrawerUrl } from '#domain/drawer-links';
import { createInventory } from '../../test/factories.js';
import { chooseFile, getButton, openApp, setOffline } from '../support/app.js';
import { createUser, test } from '../support/fixtures.js';
import { createBarcodeImage } from './barcode-image.js';
import { captureState, captureVariants } from './capture.js';
import {
  denyPermission,
  FIRESTORE_URL_PATTERN,
  openWorkshop,
  pressButtons,
  pressSystemBack,
  stallRequests,
} from './scenario-setup.js';

const UNKNOWN_DRAWER_URL = createDrawerUrl('drawerdex.test', 'unknown');

function openUnknownDrawerLink(page) {
  return page.evaluate(url => previewDevice.openLink(url), UNKNOWN_DRAWER_URL);
}

test('label printing', async ({ page }) => {
  await openWorkshop(page);
  await pressButtons(page, /^Bench cabinet,/, 'Labels');
  await getButton(page, /^Page 1 of/).waitFor();
  await captureVariants(page, 'labels', 'Share PDF');
  await pressButtons(page, /^Page 1 of/);
  await captureVariants(page, 'labels-enlarged', 'Page 1');
  await pressSystemBack(page);
  await pressButtons(page, /^Printer offset/);
  await captureVariants(page, 'labels-offset', 'Sideways');
  await pressButtons(page, 'Done', /^Brother/);
  await captureState(page, 'labels-roll', 'Share PDF');
  await pressButtons(page, /^Drawers/);
  await captureVariants(page, 'labels-drawers', 'Choose drawers');
  await pressButtons(page, 'None', 'Done');
  await captureState(page, 'labels-empty', 'No drawers chosen');
});

test('a label preview that does not load', async ({ page }) => {
  await openApp(page, await createUser({ inventory: createInventory() }));
  const abortRequests = await stallRequests(page, '**/fonts/IBMPlexSans-*');
  await pressButtons(page, /^Bench cabinet,/, 'Labels');
  await captureState(page, 'labels-loading', 'Preparing the preview');
  abortRequests();
  await captureState(page, 'labels-error', 'couldn’t be prepared');
});

test('the label scanner', async ({ page }) => {
  await openApp(page, await createUser({ plan: 'pro' }));
  await pressButtons(page, 'Scan');
  await captureVariants(page, 'scanner', 'Point at a drawer label');
  await chooseFile(page, 'Choose an image to scan', await createBarcodeImage());
  await captureVariants(
    page,
    'scanner-unknown-barcode',
    'Not in your inventory',
  );
  await pressButtons(page, 'Keep scanning');
  await denyPermission(page, 'camera');
  await pressButtons(page, 'Back', 'Scan');
  await captureState(page, 'scanner-denied', 'Camera access is off');
  await openUnknownDrawerLink(page);
  await captureState(page, 'drawer-link-not-found', 'Drawer not found');
  await setOffline(page, true);
  await captureState(page, 'drawer-link-offline', 'Connection needed');
});

test('a drawer link that does not load', async ({ page }) => {
  await openApp(page, await createUser());
  await getButton(page, 'Create organizer').waitFor();
  const abortRequests = await stallRequests(page, FIRESTORE_URL_PATTERN);
  await openUnknownDrawerLink(page);
  await captureState(page, 'drawer-link-loading', 'Looking for the drawer');
  abortRequests();
  await captureState(page, 'drawer-link-error', 'Couldn’t look for the drawer');
});
