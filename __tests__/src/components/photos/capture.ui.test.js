import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import times from 'lodash/times.js';

import { createInventory, getDrawerId } from '../../../../test/factories.js';
import { TEST_ACCOUNT } from '../../../../test/fake-auth.js';
import { createNetworkError } from '../../../../test/fake-backend.js';
import {
  createPhotoChanges,
  createPhotoUrls,
} from '../../../../test/photo-factories.js';
import { launchApp, renderApp } from '../../../../test/render-app.js';
import { commitChangeLists } from '../../../../test/server-accounts.js';

const PHOTO_URLS = createPhotoUrls(2);
const STORED_BARCODE = '0049000006346';
const NEW_BARCODE = '050000463916';
const PRODUCT = {
  name: 'Wood glue',
  brand: 'Joinwell',
  imageBase64: '/9j/',
  source: { name: 'Test catalogue', url: 'https://catalogue.test' },
};
const NEW_ITEM_ROUTE = { name: 'ItemEditor', params: {} };
const EDIT_ITEM_ROUTE = { name: 'ItemEditor', params: { itemId: 'item-1' } };
const DRAWER_ROUTE = {
  name: 'Drawer',
  params: { drawerId: getDrawerId('B1') },
};

let user;
let services;
let server;
let unmount;
let lookUpBarcode;
let photoSearch;

async function renderRoute(initialRoute, profile) {
  lookUpBarcode = jest.fn(() => ({ product: PRODUCT }));
  photoSearch = jest.fn(() => ({ name: 'Hex nut' }));
  ({ user, services, server, unmount } = await renderApp({
    inventory: [
      ...createInventory({
        items: [{ name: 'AA battery', barcode: STORED_BARCODE }],
      }),
      createPhotoChanges('item-1', PHOTO_URLS),
    ],
    functions: { lookUpBarcode, photoSearch },
    initialRoute,
    profile,
  }));
}

function findButton(name) {
  return screen.findByRole('button', { name });
}

async function pressButtons(...names) {
  for (const name of names) {
    await user.press(await findButton(name));
  }
}

function mockLibraryImages(count) {
  services.imagePicker.pickImages.mockResolvedValueOnce(
    times(count, () => ({ uri: services.simulate.createFile('image') })),
  );
}

function scanCode(value, symbology = 'upc-a') {
  return act(() => services.simulate.scanCodes([{ value, symbology }]));
}

function listServerPhotoUrls() {
  return server
    .listDocuments(`inventories/${TEST_ACCOUNT.id}/itemPhotos`, {
      where: [['deletedAt', '==', null]],
      orderBy: ['position', 'asc'],
    })
    .map(photo => photo.url);
}

describe('item photos', () => {
  async function takeThirdPhoto() {
    await pressButtons('Take photo', 'Shutter');
    await findButton('Photo 3 of 3');
    await screen.findByRole('button', { name: 'Save', disabled: false });
  }

  test('saves a photo from the camera', async () => {
    await renderRoute(EDIT_ITEM_ROUTE);

    await takeThirdPhoto();
    await pressButtons('Save');

    await waitFor(() => expect(listServerPhotoUrls()).toHaveLength(3));
  });

  test('uploads the photo of a draft that is saved after a restart', async () => {
    await renderRoute(EDIT_ITEM_ROUTE);
    await takeThirdPhoto();
    await unmount();
    await launchApp(services);

    await pressButtons('Save');

    await waitFor(() => expect(services.files.upload).toHaveBeenCalledTimes(2));
  });

  test('keeps the draft when photos from another device reach the limit', async () => {
    await renderRoute(EDIT_ITEM_ROUTE);
    await takeThirdPhoto();
    await act(() =>
      commitChangeLists(server, TEST_ACCOUNT.id, [
        createPhotoChanges('item-1', createPhotoUrls(3)),
      ]),
    );

    await pressButtons('Save');

    expect(screen.getByText(/up to 5 photos/)).toBeOnTheScreen();
    expect(await findButton('Photo 3 of 3')).toBeOnTheScreen();
  });

  test('asks before a sign-out erases a photo that is not uploaded', async () => {
    await renderRoute(EDIT_ITEM_ROUTE);
    services.files.upload.mockResolvedValue({ status: 500 });
    await takeThirdPhoto();
    await pressButtons('Save');
    await waitFor(() => expect(services.files.upload).toHaveBeenCalled());

    await pressButtons('Account', 'Sign out');

    expect(await findButton('Stay signed in')).toBeOnTheScreen();
  });

  test('stops at five photos', async () => {
    await renderRoute(EDIT_ITEM_ROUTE);
    mockLibraryImages(3);

    await pressButtons('Library');

    await findButton('Photo 5 of 5');
    expect(services.imagePicker.pickImages).toHaveBeenCalledWith({ limit: 3 });
    expect(await findButton('Take photo')).toBeDisabled();
  });

  test('keeps the other images when one cannot be opened', async () => {
    await renderRoute(NEW_ITEM_ROUTE);
    mockLibraryImages(2);
    services.images.createJpeg.mockRejectedValueOnce(
      new Error('Simulated failure'),
    );

    await pressButtons('Library');

    expect(await screen.findByText(/couldn’t be opened/)).toBeOnTheScreen();
    expect(await findButton('Photo 1 of 1')).toBeOnTheScreen();
  });

  test.each([
    ['Move right', PHOTO_URLS.toReversed()],
    ['Remove photo', PHOTO_URLS.slice(1)],
  ])('saves the action "%s"', async (action, expectedUrls) => {
    await renderRoute(EDIT_ITEM_ROUTE);

    await pressButtons('Photo 1 of 2', action, 'Save');

    await waitFor(() => expect(listServerPhotoUrls()).toEqual(expectedUrls));
  });

  test('offers the described kind as the name', async () => {
    await renderRoute(NEW_ITEM_ROUTE, { photoConsent: 'granted' });

    await pressButtons('Take photo', 'Shutter', 'Name it “Hex nut”');

    expect(screen.getByDisplayValue('Hex nut')).toBeOnTheScreen();
  });

  test('asks for no name without consent', async () => {
    await renderRoute(NEW_ITEM_ROUTE);

    await pressButtons('Take photo', 'Shutter', 'Photo 1 of 1');

    expect(photoSearch).not.toHaveBeenCalled();
  });

  test('opens the viewer at the pressed photo', async () => {
    await renderRoute({ name: 'ItemDetail', params: { itemId: 'item-1' } });

    await pressButtons('Photo 2 of 2');

    expect(screen.getByText('Photo 2 of 2')).toBeOnTheScreen();
  });
});

describe('drawer photo', () => {
  test('shows the progress of its upload', async () => {
    await renderRoute(DRAWER_ROUTE);
    services.files.upload.mockReturnValue(new Promise(() => {}));

    await pressButtons('Add photo', /Take photo/, 'Shutter');

    expect(await screen.findByLabelText('Uploading photo')).toBeOnTheScreen();
  });

  test('waits for a connection', async () => {
    await renderRoute(DRAWER_ROUTE);
    await act(() => services.simulate.setOnline(false));

    await pressButtons('Add photo', /Take photo/, 'Shutter');

    expect(await screen.findByLabelText('Waiting to upload')).toBeOnTheScreen();
  });

  test('is removed after a confirmation', async () => {
    await renderRoute(DRAWER_ROUTE);
    await pressButtons('Add photo', /Take photo/, 'Shutter');

    await pressButtons('Open photo', /Remove photo/, 'Remove photo');

    expect(await findButton('Add photo')).toBeOnTheScreen();
  });
});

describe('camera', () => {
  async function openDeniedCamera() {
    await renderRoute(NEW_ITEM_ROUTE);
    services.camera.getPermission.mockReturnValue('denied');
    await pressButtons('Take photo');
  }

  test('links to Settings when the permission is denied', async () => {
    await openDeniedCamera();

    await pressButtons('Open Settings');

    expect(services.links.openSettings).toHaveBeenCalled();
  });

  test('starts after the permission is granted in Settings', async () => {
    await openDeniedCamera();

    services.camera.getPermission.mockReturnValue('granted');
    await act(() => services.simulate.setAppState('active'));

    expect(await findButton('Shutter')).toBeOnTheScreen();
  });

  test('explains a failure to start', async () => {
    await renderRoute(NEW_ITEM_ROUTE);
    await pressButtons('Take photo');

    await fireEvent(screen.getByLabelText('Camera'), 'error');

    expect(screen.getByText('The camera didn’t start')).toBeOnTheScreen();
  });

  test('turns the torch on', async () => {
    await renderRoute(NEW_ITEM_ROUTE);

    await pressButtons('Barcode', 'Turn the light on');

    expect(screen.getByLabelText('Camera')).toHaveProp('isTorchOn', true);
  });
});

describe('barcodes', () => {
  async function openScanner() {
    await renderRoute(NEW_ITEM_ROUTE);
    await pressButtons('Barcode');
  }

  test('fills name, brand and image, and credits the source', async () => {
    await openScanner();

    await scanCode(NEW_BARCODE);

    expect(
      await screen.findByText('Details from Test catalogue'),
    ).toBeOnTheScreen();
    expect(screen.getByDisplayValue('Wood glue')).toBeOnTheScreen();
    expect(screen.getByDisplayValue('Joinwell')).toBeOnTheScreen();
    expect(await findButton('Photo 1 of 1')).toBeOnTheScreen();
  });

  test('keeps a name that is typed during the lookup', async () => {
    await openScanner();
    let resolveLookup;
    lookUpBarcode.mockReturnValue(
      new Promise(resolve => (resolveLookup = resolve)),
    );
    await scanCode(NEW_BARCODE);

    await user.paste(screen.getByLabelText('Name'), 'My glue');
    await act(() => resolveLookup({ product: PRODUCT }));

    await screen.findByDisplayValue('Joinwell');
    expect(screen.getByDisplayValue('My glue')).toBeOnTheScreen();
  });

  test('leaves the fields blank for an unknown product', async () => {
    await openScanner();
    lookUpBarcode.mockReturnValue({ product: null });

    await scanCode(NEW_BARCODE);

    await screen.findByText(/No product found/);
    expect(screen.getByLabelText('Name')).toHaveDisplayValue('');
  });

  test('repeats a failed lookup', async () => {
    await openScanner();
    lookUpBarcode.mockRejectedValueOnce(createNetworkError());
    await scanCode(NEW_BARCODE);

    await pressButtons(/Look up again/);

    expect(await screen.findByDisplayValue('Wood glue')).toBeOnTheScreen();
  });

  test('makes no lookup for a wrong check digit', async () => {
    await openScanner();

    await scanCode('050000463917');

    expect(screen.getByText('Not a valid barcode')).toBeOnTheScreen();
    expect(lookUpBarcode).not.toHaveBeenCalled();
  });

  test('reacts once to a code that stays in view', async () => {
    await openScanner();

    await scanCode('050000463917');
    await scanCode('050000463917');

    expect(services.haptics.trigger.mock.calls).toEqual([['error']]);
  });

  test('reads a barcode from a library photo', async () => {
    await openScanner();
    mockLibraryImages(1);
    services.barcodeReader.readCodes.mockResolvedValue([
      { value: NEW_BARCODE, symbology: 'upc-a' },
    ]);

    await pressButtons('From photo');

    expect(await screen.findByDisplayValue('Wood glue')).toBeOnTheScreen();
  });

  test('reports a library photo without a barcode', async () => {
    await openScanner();
    mockLibraryImages(1);

    await pressButtons('From photo');

    expect(await screen.findByText(/No barcode found/)).toBeOnTheScreen();
  });

  test('offers the item that has the expanded form of a UPC-E code', async () => {
    await openScanner();

    await scanCode('04963406', 'upc-e');

    expect(
      await findButton(/AA battery.*Already in your inventory/),
    ).toBeOnTheScreen();
  });

  test('opens a filled editor for a new code scanned in a drawer', async () => {
    await renderRoute(DRAWER_ROUTE);
    await pressButtons('Add by barcode');

    await scanCode(NEW_BARCODE);

    expect(await screen.findByDisplayValue('Wood glue')).toBeOnTheScreen();
  });

  test('credits the source on the saved item', async () => {
    await renderRoute(DRAWER_ROUTE);
    await pressButtons('Add by barcode');
    await scanCode(NEW_BARCODE);
    await screen.findByDisplayValue('Wood glue');
    await pressButtons('Save', /Wood glue.*Joinwell/);

    await user.press(
      screen.getByRole('link', { name: 'Details from Test catalogue' }),
    );

    expect(services.links.openUrl).toHaveBeenCalledWith(PRODUCT.source.url);
  });

  test('adds one of a known item scanned in a drawer', async () => {
    await renderRoute(DRAWER_ROUTE);
    await pressButtons('Add by barcode');
    await scanCode(STORED_BARCODE, 'ean-13');

    await pressButtons(/Add one here/);

    expect(await findButton('AA battery: 1')).toBeOnTheScreen();
  });
});
