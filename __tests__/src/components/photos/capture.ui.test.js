import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import times from 'lodash/times.js';

import { findButton, pressButtons } from '../../../../test/buttons.js';
import { createInventory, getDrawerId } from '../../../../test/factories.js';
import { TEST_ACCOUNT } from '../../../../test/fake-auth.js';
import {
  createPhotoChanges,
  createPhotoUrls,
} from '../../../../test/photo-factories.js';
import { launchApp, renderApp } from '../../../../test/render-app.js';
import { commitChangeLists } from '../../../../test/server-accounts.js';

const PHOTO_URLS = createPhotoUrls(2);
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
let photoSearch;

async function renderRoute(initialRoute, profile) {
  photoSearch = jest.fn(() => ({ name: 'Hex nut' }));
  ({ user, services, server, unmount } = await renderApp({
    inventory: [
      ...createInventory({
        items: [{ name: 'AA battery' }],
      }),
      createPhotoChanges('item-1', PHOTO_URLS),
    ],
    functions: { photoSearch },
    initialRoute,
    profile,
  }));
}

function mockLibraryImages(count) {
  services.imagePicker.pickImages.mockResolvedValueOnce(
    times(count, () => ({ uri: services.simulate.createFile('image') })),
  );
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
    await pressButtons(user, 'Take photo', 'Shutter');
    await findButton('Photo 3 of 3');
    await screen.findByRole('button', { name: 'Save', disabled: false });
  }

  test('saves a photo from the camera', async () => {
    await renderRoute(EDIT_ITEM_ROUTE);

    await takeThirdPhoto();
    await pressButtons(user, 'Save');

    await waitFor(() => expect(listServerPhotoUrls()).toHaveLength(3));
  });

  test('uploads the photo of a draft that is saved after a restart', async () => {
    await renderRoute(EDIT_ITEM_ROUTE);
    await takeThirdPhoto();
    await unmount();
    await launchApp(services);

    await pressButtons(user, 'Save');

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

    await pressButtons(user, 'Save');

    expect(screen.getByText(/up to 5 photos/)).toBeOnTheScreen();
    expect(await findButton('Photo 3 of 3')).toBeOnTheScreen();
  });

  test('asks before a sign-out erases a photo that is not uploaded', async () => {
    await renderRoute(EDIT_ITEM_ROUTE);
    services.files.upload.mockResolvedValue({ status: 500 });
    await takeThirdPhoto();
    await pressButtons(user, 'Save');
    await waitFor(() => expect(services.files.upload).toHaveBeenCalled());

    await pressButtons(user, 'Account', 'Sign out');

    expect(await findButton('Stay signed in')).toBeOnTheScreen();
  });

  test('stops at five photos', async () => {
    await renderRoute(EDIT_ITEM_ROUTE);
    mockLibraryImages(3);

    await pressButtons(user, 'Library');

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

    await pressButtons(user, 'Library');

    expect(await screen.findByText(/couldn’t be opened/)).toBeOnTheScreen();
    expect(await findButton('Photo 1 of 1')).toBeOnTheScreen();
  });

  test.each([
    ['Move right', PHOTO_URLS.toReversed()],
    ['Remove photo', PHOTO_URLS.slice(1)],
  ])('saves the action "%s"', async (action, expectedUrls) => {
    await renderRoute(EDIT_ITEM_ROUTE);

    await pressButtons(user, 'Photo 1 of 2', action, 'Save');

    await waitFor(() => expect(listServerPhotoUrls()).toEqual(expectedUrls));
  });

  test('offers the described kind as the name', async () => {
    await renderRoute(NEW_ITEM_ROUTE, { photoConsent: 'granted' });

    await pressButtons(user, 'Take photo', 'Shutter', 'Name it “Hex nut”');

    expect(screen.getByDisplayValue('Hex nut')).toBeOnTheScreen();
  });

  test('asks for no name without consent', async () => {
    await renderRoute(NEW_ITEM_ROUTE);

    await pressButtons(user, 'Take photo', 'Shutter', 'Photo 1 of 1');

    expect(photoSearch).not.toHaveBeenCalled();
  });

  test('opens the viewer at the pressed photo', async () => {
    await renderRoute({ name: 'ItemDetail', params: { itemId: 'item-1' } });

    await pressButtons(user, 'Photo 2 of 2');

    expect(screen.getByText('Photo 2 of 2')).toBeOnTheScreen();
  });
});

describe('drawer photo', () => {
  test('shows the progress of its upload', async () => {
    await renderRoute(DRAWER_ROUTE);
    services.files.upload.mockReturnValue(new Promise(() => {}));

    await pressButtons(user, 'Add photo', /Take photo/, 'Shutter');

    expect(await screen.findByLabelText('Uploading photo')).toBeOnTheScreen();
  });

  test('waits for a connection', async () => {
    await renderRoute(DRAWER_ROUTE);
    await act(() => services.simulate.setOnline(false));

    await pressButtons(user, 'Add photo', /Take photo/, 'Shutter');

    expect(await screen.findByLabelText('Waiting to upload')).toBeOnTheScreen();
  });

  test('is removed after a confirmation', async () => {
    await renderRoute(DRAWER_ROUTE);
    await pressButtons(user, 'Add photo', /Take photo/, 'Shutter');

    await pressButtons(user, 'Open photo', /Remove photo/, 'Remove photo');

    expect(await findButton('Add photo')).toBeOnTheScreen();
  });
});

describe('camera', () => {
  async function openDeniedCamera() {
    await renderRoute(NEW_ITEM_ROUTE);
    services.camera.getPermission.mockReturnValue('denied');
    await pressButtons(user, 'Take photo');
  }

  test('links to Settings when the permission is denied', async () => {
    await openDeniedCamera();

    await pressButtons(user, 'Open Settings');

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
    await pressButtons(user, 'Take photo');

    await fireEvent(screen.getByLabelText('Camera'), 'error');

    expect(screen.getByText('The camera didn’t start')).toBeOnTheScreen();
  });

  test('turns the torch on', async () => {
    await renderRoute(NEW_ITEM_ROUTE);

    await pressButtons(user, 'Barcode', 'Turn the light on');

    expect(screen.getByLabelText('Camera')).toHaveProp('isTorchOn', true);
  });
});
