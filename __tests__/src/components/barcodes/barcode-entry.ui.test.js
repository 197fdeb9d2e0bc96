import { act, screen } from '@testing-library/react-native';

import { findButton, pressButtons } from '../../../../test/buttons.js';
import { createInventory, getDrawerId } from '../../../../test/factories.js';
import { createNetworkError } from '../../../../test/fake-backend.js';
import { renderApp } from '../../../../test/render-app.js';

const STORED_BARCODE = '0049000006346';
const NEW_BARCODE = '050000463916';
const PRODUCT = {
  name: 'Wood glue',
  brand: 'Joinwell',
  imageBase64: '/9j/',
  source: { name: 'Test catalogue', url: 'https://catalogue.test' },
};
const NEW_ITEM_ROUTE = { name: 'ItemEditor', params: {} };
const DRAWER_ROUTE = {
  name: 'Drawer',
  params: { drawerId: getDrawerId('B1') },
};

let user;
let services;
let lookUpBarcode;

async function renderRoute(initialRoute) {
  lookUpBarcode = jest.fn(() => ({ product: PRODUCT }));
  ({ user, services } = await renderApp({
    inventory: createInventory({
      items: [{ name: 'AA battery', barcode: STORED_BARCODE }],
    }),
    functions: { lookUpBarcode },
    initialRoute,
  }));
}

function mockLibraryImage() {
  services.imagePicker.pickImages.mockResolvedValueOnce([
    { uri: services.simulate.createFile('image') },
  ]);
}

function scanCode(value, symbology = 'upc-a') {
  return act(() => services.simulate.scanCodes([{ value, symbology }]));
}

describe('barcodes', () => {
  async function openScanner() {
    await renderRoute(NEW_ITEM_ROUTE);
    await pressButtons(user, 'Barcode');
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

    await pressButtons(user, /Look up again/);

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
    mockLibraryImage();
    services.barcodeReader.readCodes.mockResolvedValue([
      { value: NEW_BARCODE, symbology: 'upc-a' },
    ]);

    await pressButtons(user, 'From photo');

    expect(await screen.findByDisplayValue('Wood glue')).toBeOnTheScreen();
  });

  test('reports a library photo without a barcode', async () => {
    await openScanner();
    mockLibraryImage();

    await pressButtons(user, 'From photo');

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
    await pressButtons(user, 'Add by barcode');

    await scanCode(NEW_BARCODE);

    expect(await screen.findByDisplayValue('Wood glue')).toBeOnTheScreen();
  });

  test('credits the source on the saved item', async () => {
    await renderRoute(DRAWER_ROUTE);
    await pressButtons(user, 'Add by barcode');
    await scanCode(NEW_BARCODE);
    await screen.findByDisplayValue('Wood glue');
    await pressButtons(user, 'Save', /Wood glue.*Joinwell/);

    await user.press(
      screen.getByRole('link', { name: 'Details from Test catalogue' }),
    );

    expect(services.links.openUrl).toHaveBeenCalledWith(PRODUCT.source.url);
  });

  test('adds one of a known item scanned in a drawer', async () => {
    await renderRoute(DRAWER_ROUTE);
    await pressButtons(user, 'Add by barcode');
    await scanCode(STORED_BARCODE, 'ean-13');

    await pressButtons(user, /Add one here/);

    expect(await findButton('AA battery: 1')).toBeOnTheScreen();
  });
});
