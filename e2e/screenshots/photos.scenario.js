import { FREE_MONTHLY_PHOTO_SEARCH_LIMIT } from '#domain/plans';
import { firestore } from '../../dev/emulator-admin.js';
import { createInventory } from '../../test/factories.js';
import {
  chooseFile,
  getButton,
  getTextField,
  openApp,
  setOffline,
} from '../support/app.js';
import { createUser, test } from '../support/fixtures.js';
import { createPartImage } from '../support/part-images.js';
import { captureState, captureVariants } from './capture.js';
import {
  denyPermission,
  pressButtons,
  pressSystemBack,
  stallRequests,
} from './scenario-setup.js';

const inventory = createInventory({
  items: [{ name: 'Brass washer', stock: { A1: 40 } }],
});

test('an item photo and a search for it', async ({ page }) => {
  const matchingImage = await createPartImage('ring');
  await openApp(page, await createUser({ inventory }));
  await pressButtons(page, /^Bench cabinet,/, /^A1,/, 'Brass washer');
  await pressButtons(page, 'Edit item', 'Take photo');
  await captureVariants(page, 'camera', 'Take photo');
  await chooseFile(page, 'Shutter', matchingImage);
  await getButton(page, 'Photo 1 of 1').waitFor();
  await captureVariants(page, 'item-editor-photo', 'Alerts');
  await pressButtons(page, 'Photo 1 of 1');
  await captureVariants(page, 'item-editor-photo-menu', 'Remove photo');
  await pressSystemBack(page);
  await pressButtons(page, 'Save');
  await captureVariants(page, 'item-photo', 'Where it is');
  await pressButtons(page, /Photo 1 of 1/);
  await captureVariants(page, 'photo-viewer', 'Brass washer');
  await pressSystemBack(page);

  await pressButtons(page, 'Back', 'Back', 'Back', 'Search by photo');
  await captureVariants(page, 'photo-consent', 'Search with a photo?');
  await pressButtons(page, 'Yes, allow photo search');
  await captureVariants(page, 'photo-search-start', 'Take photo');
  await chooseFile(page, 'Library', matchingImage);
  await captureVariants(page, 'photo-search', '% match');
  await chooseFile(page, 'Library', await createPartImage('rod'));
  await captureState(page, 'photo-search-no-match', 'No match');

  const abortRequests = await stallRequests(page, '**/photoSearch');
  await chooseFile(page, 'Library', matchingImage);
  await captureState(page, 'photo-search-loading', 'Your photo');
  abortRequests();
  await captureState(page, 'photo-search-error', 'didn’t finish');
});

test('a photo search that cannot start', async ({ page }) => {
  const user = await createUser({ inventory });
  await openApp(page, user);
  await pressButtons(page, 'Search by photo', 'Yes, allow photo search');
  await captureState(page, 'photo-search-empty', 'Nothing to compare');
  await setOffline(page, true);
  await captureState(page, 'photo-search-offline', 'Connection needed');

  await firestore.doc(`searchUsage/${user.userId}`).set({
    month: new Date().toISOString().slice(0, 'YYYY-MM'.length),
    count: FREE_MONTHLY_PHOTO_SEARCH_LIMIT,
  });
  await setOffline(page, false);
  await captureState(page, 'photo-search-limit', 'No photo searches left');
});

test('removing an organizer photo', async ({ page }) => {
  await openApp(page, await createUser({ inventory }));
  await pressButtons(page, /^Bench cabinet,/, 'Photo');
  await chooseFile(page, /library/i, await createPartImage('rod'));
  await pressButtons(page, 'Open photo', 'Remove photo');
  await captureState(page, 'organizer-photo-remove', 'Remove this photo?');
});

test('barcode entry', async ({ page }) => {
  await openApp(page, await createUser({ inventory }));
  await pressButtons(page, 'Add item', 'Barcode');
  await captureVariants(page, 'barcode-scanner', 'Scan barcode');
  await pressButtons(page, 'Type it');
  await getTextField(page, 'Barcode number').fill('050000463917');
  await pressButtons(page, 'Look up');
  await captureState(page, 'barcode-error', 'Not a valid barcode');
  await getTextField(page, 'Barcode number').fill('050000463916');
  await pressButtons(page, 'Look up');
  await captureVariants(page, 'item-editor-barcode', 'Details from');
  await denyPermission(page, 'camera');
  await pressButtons(page, 'Take photo');
  await captureState(page, 'camera-denied', 'Camera access is off');
});

test('a barcode that an item already has', async ({ page }) => {
  const items = [{ name: 'Wood glue', barcode: '0050000463916' }];
  await openApp(
    page,
    await createUser({ inventory: createInventory({ items }) }),
  );
  await pressButtons(
    page,
    /^Bench cabinet,/,
    /^A2,/,
    'Add by barcode',
    'Type it',
  );
  await getTextField(page, 'Barcode number').fill(items[0].barcode);
  await pressButtons(page, 'Look up');
  await captureVariants(page, 'barcode-known', 'Already in your inventory');
});
