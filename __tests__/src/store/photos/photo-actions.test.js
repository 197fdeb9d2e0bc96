import { createDelete } from '#domain/changes';
import { getMediaId, PHOTO_VARIANTS } from '#domain/photos';
import { submitChanges } from '../../../../src/store/actions/submit.js';
import { saveItemPhotos } from '../../../../src/store/photos/photo-actions.js';
import {
  createDraftPhoto,
  loadPhotoUri,
} from '../../../../src/store/photos/photo-files.js';
import { listUploads } from '../../../../src/store/photos/photo-state.js';
import { selectItem } from '../../../../src/store/selectors.js';
import { createInventory } from '../../../../test/factories.js';
import {
  createPhotoChanges,
  createPhotoUrls,
} from '../../../../test/photo-factories.js';
import { createTestSession } from '../../../../test/test-session.js';

const [FIRST_URL, SECOND_URL, THIRD_URL] = createPhotoUrls(3);
const BASE_URLS = [FIRST_URL, SECOND_URL];

let session;
let services;

beforeEach(async () => {
  ({ session, services } = await createTestSession({
    inventory: [
      ...createInventory({ items: [{}, {}] }),
      createPhotoChanges('item-1', BASE_URLS),
    ],
  }));
});

function getPhotoUrls(itemId = 'item-1') {
  return selectItem(session.inventory, itemId).photos.map(photo => photo.url);
}

function submitConcurrentChanges(changes) {
  submitChanges(session, { ownerId: session.userId, description: '', changes });
}

async function readStoredText(photoUrl) {
  const uri = await loadPhotoUri(session, photoUrl, 'full');
  return Buffer.from(await services.files.readBytes(uri)).toString();
}

function mockEncodedFile(content) {
  services.images.createJpeg.mockResolvedValueOnce({
    uri: services.simulate.createFile(content),
  });
}

function importImage() {
  return createDraftPhoto(session, services.simulate.createFile('original'));
}

test('stores the re-encoded image and not the original', async () => {
  mockEncodedFile('encoded');

  expect(await readStoredText(await importImage())).toBe('encoded');
});

test('encodes an image again when it exceeds the size limit', async () => {
  mockEncodedFile(Buffer.alloc(PHOTO_VARIANTS.full.maxByteCount + 1));
  mockEncodedFile('lower quality');

  expect(await readStoredText(await importImage())).toBe('lower quality');
});

test('saves a new photo before it is uploaded', async () => {
  const photoUrl = await importImage();

  saveItemPhotos(session, 'item-2', [photoUrl]);

  expect(getPhotoUrls('item-2')).toEqual([photoUrl]);
  expect(listUploads(session)).toMatchObject([{ photoUrl }]);
});

test('reorders photos', () => {
  saveItemPhotos(session, 'item-1', [SECOND_URL, FIRST_URL], BASE_URLS);

  expect(getPhotoUrls()).toEqual([SECOND_URL, FIRST_URL]);
});

test('removes a photo', () => {
  saveItemPhotos(session, 'item-1', [SECOND_URL], BASE_URLS);

  expect(getPhotoUrls()).toEqual([SECOND_URL]);
});

test('keeps a photo that was added while the editor was open', () => {
  submitConcurrentChanges(createPhotoChanges('item-1', [THIRD_URL]));

  saveItemPhotos(session, 'item-1', BASE_URLS, BASE_URLS);

  expect(getPhotoUrls()).toEqual([...BASE_URLS, THIRD_URL]);
});

test('does not restore a photo that was removed while the editor was open', () => {
  submitConcurrentChanges([createDelete('itemPhotos', getMediaId(FIRST_URL))]);

  saveItemPhotos(session, 'item-1', BASE_URLS, BASE_URLS);

  expect(getPhotoUrls()).toEqual([SECOND_URL]);
});

test('refuses a merge that gives more than five photos', () => {
  submitConcurrentChanges(createPhotoChanges('item-1', [THIRD_URL]));
  const draftUrls = [...BASE_URLS, ...createPhotoUrls(3)];

  expect(saveItemPhotos(session, 'item-1', draftUrls, BASE_URLS)).toEqual({
    refusal: { code: 'photo-limit' },
  });
});

test('copies the photo of another item to a new URL', () => {
  saveItemPhotos(session, 'item-2', [FIRST_URL]);

  const [photoUrl] = getPhotoUrls('item-2');
  expect(photoUrl).not.toBe(FIRST_URL);
  expect(listUploads(session)).toMatchObject([
    { photoUrl, sourceUrl: FIRST_URL },
  ]);
});

test('copies a copy that is not uploaded yet from the original files', () => {
  saveItemPhotos(session, 'item-2', [FIRST_URL]);

  saveItemPhotos(session, 'item-1', getPhotoUrls('item-2'));

  expect(listUploads(session).at(-1).sourceUrl).toBe(FIRST_URL);
});

test('queues no upload for a refused save', () => {
  saveItemPhotos(session, 'item-1', createPhotoUrls(4));

  expect(listUploads(session)).toEqual([]);
});
