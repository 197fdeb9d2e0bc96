import { act, screen } from '@testing-library/react-native';
import { createDrawerUrl } from '#domain/drawer-links';
import { writeStoredSignIn } from '../../../../src/store/auth/auth-storage.js';
import { findButton } from '../../../../test/buttons.js';
import {
  createInventory,
  getQrCode,
  ORGANIZER_ID,
} from '../../../../test/factories.js';
import { TEST_ACCOUNT } from '../../../../test/fake-auth.js';
import { createNetworkError } from '../../../../test/fake-backend.js';
import { createFakeDeviceServices } from '../../../../test/fake-device-services.js';
import { renderApp } from '../../../../test/render-app.js';
import { seedAccount, setAccess } from '../../../../test/server-accounts.js';

// A screen transition ends on a timer, which must not fire outside `act`.
jest.useFakeTimers();

const KNOWN_BARCODE = '0050000463916';
const UNKNOWN_BARCODE = '4006381333931';
const INVENTORY = createInventory({
  organizers: [{ labels: { A2: 'Adhesives' } }],
  items: [{ name: 'Wood glue', barcode: KNOWN_BARCODE, stock: { A2: 1 } }],
});
const LABEL_URL = createDrawerUrl('drawerdex.test', getQrCode('A2'));
const UNKNOWN_LABEL_URL = createDrawerUrl('drawerdex.test', 'unknown');
const NOT_FOUND_TITLE = 'Drawer not found or not shared with you';

const findDrawerTitle = () => screen.findByText('Adhesives');

async function addShare({ server }) {
  const ownerId = 'other-owner';
  await seedAccount(server, ownerId, { inventory: INVENTORY });
  const shares = [{ shareId: 'share-1', ownerId, organizerId: ORGANIZER_ID }];
  await act(() => setAccess(server, TEST_ACCOUNT.id, { shares }));
}

describe('scanner', () => {
  async function renderAndScan(value, symbology, services) {
    const app = await renderApp({
      inventory: INVENTORY,
      functions: { lookUpBarcode: () => ({ product: null }) },
      services,
    });
    await app.user.press(await findButton('Scan'));
    await scanCode(app, value, symbology);
    return app;
  }

  function scanCode({ services }, value, symbology = 'qr') {
    return act(() => services.simulate.scanCodes([{ value, symbology }]));
  }

  test('opens the drawer of a label', async () => {
    await renderAndScan(LABEL_URL);

    expect(await findDrawerTitle()).toBeOnTheScreen();
  });

  test('offers another scan after an unknown label', async () => {
    const { user } = await renderAndScan(UNKNOWN_LABEL_URL);
    await screen.findByText(NOT_FOUND_TITLE);

    await user.press(await findButton('Scan another label'));

    expect(screen.getByLabelText('Camera')).toBeOnTheScreen();
  });

  test('rejects a QR code of another host', async () => {
    await renderAndScan(createDrawerUrl('other.test', getQrCode('A2')));

    expect(
      screen.getByText('That code isn’t a Drawerdex label.'),
    ).toBeOnTheScreen();
  });

  test('opens the item of a known barcode', async () => {
    await renderAndScan(KNOWN_BARCODE.slice(1), 'upc-a');

    expect(
      await screen.findByRole('heading', { name: 'Wood glue' }),
    ).toBeOnTheScreen();
  });

  test('opens the item of a barcode that the user sees as a guest', async () => {
    const app = await renderApp();
    await addShare(app);
    await findButton(/^Bench cabinet/);
    await app.user.press(await findButton('Scan'));

    await scanCode(app, KNOWN_BARCODE, 'ean-13');

    expect(
      await screen.findByRole('heading', { name: 'Wood glue' }),
    ).toBeOnTheScreen();
  });

  test('offers no new item before the first sync', async () => {
    await renderAndScan(KNOWN_BARCODE, 'ean-13', {
      openStorage: createFakeDeviceServices().openStorage,
      database: { subscribeToDocument: () => jest.fn() },
    });

    expect(
      screen.getByText(/^Your inventory is still loading/),
    ).toBeOnTheScreen();
  });

  test('starts a new item from an unknown barcode', async () => {
    const { user } = await renderAndScan(UNKNOWN_BARCODE, 'ean-13');

    await user.press(await findButton('Add item'));

    await screen.findByText(/^No product found/);
    expect(screen.getByText(UNKNOWN_BARCODE)).toBeOnTheScreen();
  });

  test('scans again after a new item is declined', async () => {
    const app = await renderAndScan(UNKNOWN_BARCODE, 'ean-13');

    await app.user.press(await findButton('Keep scanning'));
    await scanCode(app, LABEL_URL);

    expect(await findDrawerTitle()).toBeOnTheScreen();
  });

  test('rejects a barcode with a wrong check digit', async () => {
    await renderAndScan('4006381333932', 'ean-13');

    expect(screen.getByText('Not a valid barcode')).toBeOnTheScreen();
  });
});

describe('drawer link', () => {
  const openLink = ({ services }, url) =>
    act(() => services.simulate.openLink(url));
  const setOnline = ({ services }, isOnline) =>
    act(() => services.simulate.setOnline(isOnline));

  /** Opens a link to a new share, whose every download first awaits `beforeDownload`. */
  async function openLinkToNewShare(beforeDownload) {
    const app = await renderApp({
      functions: {
        async getSharedOrganizer(request) {
          await beforeDownload();
          return app.server.getSharedOrganizer(TEST_ACCOUNT.id, request);
        },
      },
    });
    await addShare(app);
    await openLink(app, LABEL_URL);
    return app;
  }

  test('opens the drawer at a cold start', async () => {
    await renderApp({
      inventory: INVENTORY,
      prepareSession: ({ services }) =>
        services.links.getInitialUrl.mockResolvedValue(LABEL_URL),
    });

    expect(await findDrawerTitle()).toBeOnTheScreen();
  });

  test('opens the drawer offline on a paid plan', async () => {
    const app = await renderApp({ inventory: INVENTORY, plan: 'standard' });
    await setOnline(app, false);

    await openLink(app, LABEL_URL);

    expect(await findDrawerTitle()).toBeOnTheScreen();
  });

  test('shows the drawer only after the app is unlocked', async () => {
    const app = await renderApp({
      inventory: INVENTORY,
      profile: { appLock: true },
      prepareSession: ({ services }) =>
        services.biometrics.authenticateUser.mockResolvedValueOnce('cancelled'),
    });
    await openLink(app, LABEL_URL);
    expect(screen.queryByText('Adhesives')).not.toBeOnTheScreen();

    await app.user.press(await findButton(/^Unlock/));

    expect(await findDrawerTitle()).toBeOnTheScreen();
  });

  test('opens the drawer after the second factor', async () => {
    const responsesByAction = {
      sendCode: { maskedEmail: 'r…@example.com', resendDelayMs: 0 },
      verifyCode: { customToken: 'custom-token' },
    };
    const app = await renderApp({
      inventory: INVENTORY,
      functions: { accounts: ({ action }) => responsesByAction[action] },
      prepareSession: ({ services }) =>
        writeStoredSignIn(services, {
          user: TEST_ACCOUNT,
          isSecondFactorRequired: true,
        }),
    });
    await openLink(app, LABEL_URL);
    await screen.findByText(/^We sent a six-digit code/);

    await app.user.paste(screen.getByLabelText('Six-digit code'), '123456');

    expect(await findDrawerTitle()).toBeOnTheScreen();
  });

  test('waits for the sync that brings the drawer', async () => {
    let finishDownload;
    const download = new Promise(resolve => {
      finishDownload = resolve;
    });
    await openLinkToNewShare(() => download);
    expect(
      await screen.findByText('Looking for the drawer…'),
    ).toBeOnTheScreen();

    await act(async () => finishDownload());

    expect(await findDrawerTitle()).toBeOnTheScreen();
  });

  test('opens the drawer when a failed sync is retried', async () => {
    const beforeDownload = jest.fn().mockRejectedValue(createNetworkError());
    const { user } = await openLinkToNewShare(beforeDownload);
    const retryButton = await findButton('Try again');

    beforeDownload.mockResolvedValue();
    await user.press(retryButton);

    expect(await findDrawerTitle()).toBeOnTheScreen();
  });

  test('reports an unknown label as missing only after reconnecting', async () => {
    const app = await renderApp({ inventory: INVENTORY });
    await setOnline(app, false);
    await openLink(app, UNKNOWN_LABEL_URL);
    expect(await screen.findByText('Connection needed')).toBeOnTheScreen();

    await setOnline(app, true);

    expect(await screen.findByText(NOT_FOUND_TITLE)).toBeOnTheScreen();
  });
});
