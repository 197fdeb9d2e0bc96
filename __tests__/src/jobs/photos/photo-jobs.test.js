import { getMediaId, getPhotoFileName } from '#domain/photos';
import { startPhotoJobs } from '../../../../src/jobs/photos/photo-jobs.js';
import { updatePreferences } from '../../../../src/store/actions/preferences.js';
import { openPhotoDirectory } from '../../../../src/store/photos/media-client.js';
import {
  discardDraftPhotos,
  saveItemPhotos,
} from '../../../../src/store/photos/photo-actions.js';
import { createDraftPhoto } from '../../../../src/store/photos/photo-files.js';
import { listUploads } from '../../../../src/store/photos/photo-state.js';
import { selectItem } from '../../../../src/store/selectors.js';
import { createInventory } from '../../../../test/factories.js';
import {
  createPhotoChanges,
  createPhotoUrls,
  servePhoto,
} from '../../../../test/photo-factories.js';
import {
  createTestSession,
  launchSession,
} from '../../../../test/test-session.js';

const [STORED_URL] = createPhotoUrls(1);

let session;
let services;
let stopSync;
let stopJobs;
let photoSearch;

beforeEach(() => jest.useFakeTimers());

afterEach(() => stopJobs());

// Covers the debounce and the first retries.
function runJobs() {
  return jest.advanceTimersByTimeAsync(10_000);
}

async function startSession({ photoChanges = [], ...options } = {}) {
  photoSearch = jest.fn();
  ({ session, services, stopSync } = await createTestSession({
    inventory: [...createInventory({ items: [{}, {}] }), ...photoChanges],
    functions: { photoSearch },
    ...options,
  }));
  services.auth = { getIdToken: async () => 'test-token' };
  stopJobs = startPhotoJobs(session);
}

async function startSessionWithStoredPhoto(options) {
  const photoChanges = [createPhotoChanges('item-1', [STORED_URL])];
  await startSession({ photoChanges, ...options });
}

function importImage() {
  return createDraftPhoto(session, services.simulate.createFile('image'));
}

async function saveNewPhoto(itemId = 'item-1') {
  const photoUrl = await importImage();
  saveItemPhotos(session, itemId, [photoUrl]);
  return photoUrl;
}

function listUploadedPaths() {
  return services.files.upload.mock.calls.map(
    ([, { url }]) => new URL(url).pathname,
  );
}

function listStoredNames() {
  return openPhotoDirectory(session).listNames();
}

describe('uploads', () => {
  test('sends both variants of a saved photo', async () => {
    await startSession();
    const photoUrl = await saveNewPhoto();

    await runJobs();

    expect(listUploadedPaths()).toEqual([
      `/${photoUrl}/thumbnail`,
      `/${photoUrl}/full`,
    ]);
  });

  test('waits until the server has the record', async () => {
    await startSession();
    services.backend.callFunction.mockRejectedValue(
      new Error('Simulated failure'),
    );
    await saveNewPhoto();

    await runJobs();

    expect(services.files.upload).not.toHaveBeenCalled();
  });

  test('sends a photo that was saved offline before a restart', async () => {
    await startSession();
    services.simulate.setOnline(false);
    const photoUrl = await saveNewPhoto();
    await runJobs();
    stopJobs();
    stopSync();

    stopJobs = startPhotoJobs(launchSession(services).session);
    services.simulate.setOnline(true);
    await runJobs();

    expect(listUploadedPaths()).toContain(`/${photoUrl}/full`);
  });

  test('retries after a network failure', async () => {
    await startSession();
    services.files.upload.mockRejectedValueOnce(new Error('Simulated failure'));
    const photoUrl = await saveNewPhoto();

    await runJobs();

    expect(listUploadedPaths()).toContain(`/${photoUrl}/full`);
  });

  test('keeps a failing upload without blocking the next', async () => {
    await startSession();
    services.simulate.setOnline(false);
    const failingUrl = await saveNewPhoto();
    await saveNewPhoto('item-2');
    services.files.upload.mockImplementation(async (_uri, { url }) => ({
      status: url.includes(failingUrl) ? 500 : 200,
    }));

    services.simulate.setOnline(true);
    await runJobs();

    expect(listUploads(session)).toMatchObject([{ photoUrl: failingUrl }]);
  });

  test('drops an upload whose record no longer holds the photo', async () => {
    await startSession();
    services.files.upload.mockResolvedValue({ status: 410 });
    await saveNewPhoto();

    await runJobs();

    expect(listUploads(session)).toEqual([]);
  });

  test('sends the files of its source for a copied photo', async () => {
    await startSessionWithStoredPhoto();
    servePhoto(services, STORED_URL);
    saveItemPhotos(session, 'item-2', [STORED_URL]);

    await runJobs();

    expect(services.files.upload.mock.lastCall[0]).toContain(
      getPhotoFileName(STORED_URL, 'full'),
    );
  });

  test('sends a copied photo whose source is uploaded later', async () => {
    await startSessionWithStoredPhoto();
    saveItemPhotos(session, 'item-2', [STORED_URL]);
    await runJobs();

    servePhoto(services, STORED_URL);
    await jest.advanceTimersByTimeAsync(60_000);

    const [{ url }] = selectItem(session.inventory, 'item-2').photos;
    expect(listUploadedPaths()).toContain(`/${url}/full`);
  });

  test('deletes a copied photo whose source has been erased', async () => {
    await startSession();
    saveItemPhotos(session, 'item-2', [STORED_URL]);

    await runJobs();

    expect(selectItem(session.inventory, 'item-2').photos).toEqual([]);
  });
});

describe('file cache', () => {
  test.each([
    ['standard', [getPhotoFileName(STORED_URL, 'thumbnail')]],
    ['free', []],
  ])('prefetches according to the %s plan', async (plan, expectedNames) => {
    await startSessionWithStoredPhoto({ plan });
    servePhoto(services, STORED_URL);

    await runJobs();

    expect(await listStoredNames()).toEqual(expectedNames);
  });

  test('prefetches a thumbnail that is uploaded after its record', async () => {
    await startSessionWithStoredPhoto();
    await runJobs();

    servePhoto(services, STORED_URL);
    await runJobs();

    expect(await listStoredNames()).toHaveLength(1);
  });

  test('removes the files of a removed photo', async () => {
    await startSession();
    const photoUrl = await saveNewPhoto();
    await runJobs();

    saveItemPhotos(session, 'item-1', [], [photoUrl]);
    await runJobs();

    expect(await listStoredNames()).toEqual([]);
  });

  test('removes the files of a discarded draft only', async () => {
    await startSession();
    const keptUrl = await importImage();
    discardDraftPhotos(session, [await importImage()]);

    await runJobs();

    expect(await listStoredNames()).toEqual([
      getPhotoFileName(keptUrl, 'full'),
      getPhotoFileName(keptUrl, 'thumbnail'),
    ]);
  });
});

describe('descriptors', () => {
  test('requests none without consent', async () => {
    await startSessionWithStoredPhoto();

    await runJobs();

    expect(photoSearch).not.toHaveBeenCalled();
  });

  test('requests existing photos in batches after a later grant', async () => {
    const photoUrls = createPhotoUrls(10);
    await startSession({
      photoChanges: [
        createPhotoChanges('item-1', photoUrls.slice(0, 5)),
        createPhotoChanges('item-2', photoUrls.slice(5)),
      ],
    });

    updatePreferences(session, { photoConsent: 'granted' });
    await runJobs();

    const batches = photoSearch.mock.calls.map(([request]) => request.photoIds);
    expect(batches.map(batch => batch.length)).toEqual([8, 2]);
    expect(new Set(batches.flat())).toEqual(new Set(photoUrls.map(getMediaId)));
  });

  test('waits for the upload of a new photo', async () => {
    await startSession({ profile: { photoConsent: 'granted' } });
    services.files.upload.mockResolvedValue({ status: 500 });
    await saveNewPhoto();
    await runJobs();
    expect(photoSearch).not.toHaveBeenCalled();

    services.files.upload.mockResolvedValue({ status: 200 });
    await jest.advanceTimersByTimeAsync(60_000);

    expect(photoSearch).toHaveBeenCalledTimes(1);
  });
});
