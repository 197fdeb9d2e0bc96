import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';

import { getMediaId } from '#domain/photos';
import { commitInventoryWrites } from '../../../../functions/src/inventory/commit-writes.js';
import { findButton } from '../../../../test/buttons.js';
import { createInventory } from '../../../../test/factories.js';
import { TEST_ACCOUNT } from '../../../../test/fake-auth.js';
import { createNetworkError } from '../../../../test/fake-backend.js';
import {
  createPhotoChanges,
  createPhotoUrls,
} from '../../../../test/photo-factories.js';
import { renderApp } from '../../../../test/render-app.js';

const [PHOTO_URL] = createPhotoUrls(1);
const PHOTO_ID = getMediaId(PHOTO_URL);
const READY_FIELDS = { descriptorStatus: 'ready', descriptor: 'hex nut' };

function updateServerPhoto(server, fields) {
  return commitInventoryWrites(server.dependencies, TEST_ACCOUNT.id, reader => {
    const photo = reader.getRecord('itemPhotos', PHOTO_ID);
    return photo
      ? [{ table: 'itemPhotos', record: { ...photo, ...fields } }]
      : [];
  });
}

async function renderWithPhoto({
  photoConsent = 'granted',
  photoFields = READY_FIELDS,
  routeName = 'Search',
  status,
} = {}) {
  const actions = {
    getStatus: jest.fn(() => ({
      isAvailable: true,
      providerName: 'Test AI',
      remainingCount: 5,
      ...status,
    })),
    describeSearchPhoto: jest.fn(() => ({
      description: 'hex nut',
      kind: 'hex nut',
    })),
    describePhotos: jest.fn(),
  };
  const app = await renderApp({
    inventory: [
      ...createInventory({
        organizers: [{ labels: { B2: 'Nuts' } }],
        items: [{ name: 'M3 nut', stock: { B2: 7 } }],
      }),
      createPhotoChanges('item-1', [PHOTO_URL]),
    ],
    profile: { photoConsent },
    initialRoute: { name: routeName },
    functions: { photoSearch: request => actions[request.action](request) },
  });
  await act(() => updateServerPhoto(app.server, photoFields));
  return { ...app, actions };
}

async function openPhotoSearch(options) {
  const app = await renderWithPhoto(options);
  await app.user.press(await findButton('Photo search'));
  return app;
}

async function searchLibraryImage({ services, user }) {
  const uri = services.simulate.createFile('query');
  services.imagePicker.pickImages.mockResolvedValueOnce([{ uri }]);
  await user.press(await findButton('Library'));
}

describe('consent', () => {
  test('names the provider the first time', async () => {
    await openPhotoSearch({ photoConsent: 'unasked' });

    expect(await screen.findByText(/are sent to Test AI/)).toBeOnTheScreen();
  });

  test('hides photo search after No', async () => {
    const { user } = await openPhotoSearch({ photoConsent: 'unasked' });

    await user.press(await findButton('No'));

    expect(screen.queryByRole('button', { name: /photo/i })).toBeNull();
  });

  test('keeps photo search visible when the sheet is dismissed', async () => {
    const { services } = await openPhotoSearch({ photoConsent: 'unasked' });

    await act(() => services.simulate.pressBack());

    expect(await findButton('Photo search')).toBeOnTheScreen();
  });

  test('can be granted later in Account', async () => {
    const { user, server } = await renderWithPhoto({
      photoConsent: 'denied',
      routeName: 'Account',
    });

    await fireEvent(
      await screen.findByRole('switch', { name: 'Photo search' }),
      'valueChange',
      true,
    );
    await user.press(await findButton('Yes, allow photo search'));

    await waitFor(() =>
      expect(server.getDocument(`users/${TEST_ACCOUNT.id}`)).toMatchObject({
        photoConsent: 'granted',
      }),
    );
  });
});

test('shows a match with its score and drawer', async () => {
  await searchLibraryImage(await openPhotoSearch());

  expect(await findButton(/M3 nut.*100% match/)).toBeOnTheScreen();
  expect(await findButton(/B2.*Nuts.*Bench cabinet/)).toBeOnTheScreen();
});

test('suggests text search when nothing matches', async () => {
  const app = await openPhotoSearch();
  app.actions.describeSearchPhoto.mockReturnValue({
    description: 'hammer',
    kind: 'hammer',
  });

  await searchLibraryImage(app);

  expect(
    await screen.findByText('No match; try text search'),
  ).toBeOnTheScreen();
});

test('repeats a failed search with the same image', async () => {
  const app = await openPhotoSearch();
  app.actions.describeSearchPhoto.mockRejectedValueOnce(createNetworkError());
  await searchLibraryImage(app);

  await app.user.press(await findButton('Try again'));

  expect(await screen.findByText('100% match')).toBeOnTheScreen();
});

describe('after the last free search', () => {
  async function runLastSearch() {
    const app = await openPhotoSearch({ status: { remainingCount: 1 } });
    await screen.findByText('1 of 20 left this month');
    app.actions.getStatus.mockReturnValue({
      isAvailable: true,
      remainingCount: 0,
    });

    await searchLibraryImage(app);

    await screen.findByText('0 of 20 left this month');
    return app;
  }

  test('keeps the results', async () => {
    await runLastSearch();

    expect(screen.getByText('100% match')).toBeOnTheScreen();
  });

  test('offers an upgrade for a new search', async () => {
    const { user } = await runLastSearch();

    await user.press(await findButton('New search'));

    expect(await findButton('See plans')).toBeOnTheScreen();
  });
});

test.each([
  ['No photo searches left', { status: { remainingCount: 0 } }],
  ['Photo search isn’t available', { status: { isAvailable: false } }],
  [
    'Nothing to compare with yet',
    { photoFields: { descriptorStatus: 'pending' } },
  ],
])('offers no search in the state "%s"', async (title, options) => {
  await openPhotoSearch(options);

  expect(await screen.findByText(title)).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: 'Take photo' })).toBeNull();
});

test('asks for a connection when offline', async () => {
  const { services } = await openPhotoSearch();

  await act(() => services.simulate.setOnline(false));

  expect(await screen.findByText('Connection needed')).toBeOnTheScreen();
});

test('retries a failed descriptor', async () => {
  const { user, server, actions } = await openPhotoSearch({
    photoFields: { descriptorStatus: 'failed' },
  });
  actions.describePhotos.mockImplementation(() =>
    updateServerPhoto(server, READY_FIELDS),
  );

  await user.press(await findButton('Retry'));

  expect(await findButton('Take photo')).toBeOnTheScreen();
});
