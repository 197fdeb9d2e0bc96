import { createDelete, createUpsert } from '#domain/changes';
import { getPhotoFileName } from '#domain/photos';
import { eraseInventoryMedia } from '../../../../functions/src/photos/erase-media.js';
import {
  addUploadedPhoto,
  commitPhoto,
  grantMemberAccess,
  JPEG_BYTES,
  sendMediaRequest,
  uploadPhoto,
} from '../../../../test/emulator-photos.js';
import {
  commitAs,
  createTestDependencies,
  createTestUser,
  firestore,
  seedOrganizer,
} from '../../../../test/emulator.js';

let owner;
let seed;

beforeEach(async () => {
  owner = await createTestUser({ plan: 'standard' });
  seed = await seedOrganizer(owner);
});

function getTarget(table, { organizerId, drawerIds, itemId } = seed) {
  return {
    organizers: { table, recordId: organizerId },
    drawers: { table, recordId: drawerIds[0] },
    itemPhotos: { itemId },
  }[table];
}

async function createMember() {
  const member = await createTestUser();
  await grantMemberAccess(member, owner);
  return member;
}

async function createGuest() {
  const guest = await createTestUser();
  const share = { ownerId: owner.userId, organizerId: seed.organizerId };
  await firestore.doc(`access/${guest.userId}`).update({ shares: [share] });
  return guest;
}

async function getOwnerWithoutSecondFactor() {
  await firestore.doc(`access/${owner.userId}`).update({ secondFactorId: 'a' });
  return owner;
}

async function getDownloadStatus(user, { photoUrl }) {
  return (await sendMediaRequest(user, photoUrl)).status;
}

function readStoredFile({ photoUrl }) {
  const { mediaStore } = createTestDependencies();
  return mediaStore.readFile(getPhotoFileName(photoUrl, 'full'));
}

test('serves the bytes that were uploaded', async () => {
  const { photoUrl } = await addUploadedPhoto(owner, getTarget('itemPhotos'));

  expect(await sendMediaRequest(owner, photoUrl)).toEqual({
    status: 200,
    type: 'image/jpeg',
    body: JPEG_BYTES,
  });
});

test.each([
  ['a household member', 200, 200, createMember],
  ['a guest', 200, 403, createGuest],
  ['an unrelated user', 404, 403, createTestUser],
  ['a signed-out caller', 401, 401, () => null],
  [
    'the owner without the second factor',
    401,
    401,
    getOwnerWithoutSecondFactor,
  ],
])(
  'answers %s with %i to a download and %i to an upload',
  async (_name, downloadStatus, uploadStatus, createCaller) => {
    const photo = await addUploadedPhoto(owner, getTarget('itemPhotos'));
    const caller = await createCaller();

    expect(await getDownloadStatus(caller, photo)).toBe(downloadStatus);
    expect(await uploadPhoto(caller, photo)).toEqual({ status: uploadStatus });
  },
);

test.each(['organizers', 'drawers', 'itemPhotos'])(
  'limits a guest to the shared organizer in %s',
  async table => {
    const guest = await createGuest();
    const privateSeed = await seedOrganizer(owner);
    const sharedPhoto = await addUploadedPhoto(owner, getTarget(table));
    const privatePhoto = await addUploadedPhoto(
      owner,
      getTarget(table, privateSeed),
    );

    expect(await getDownloadStatus(guest, sharedPhoto)).toBe(200);
    expect(await getDownloadStatus(guest, privatePhoto)).toBe(404);
  },
);

test('hides the photo of a deleted item from a guest', async () => {
  const photo = await addUploadedPhoto(owner, getTarget('itemPhotos'));
  await commitAs(owner, [createDelete('items', seed.itemId)]);

  expect(await getDownloadStatus(await createGuest(), photo)).toBe(404);
});

test('grants nothing to a record that copies the URL of another', async () => {
  const { photoUrl } = await addUploadedPhoto(owner, getTarget('itemPhotos'));
  const otherUser = await createTestUser();
  const { itemId } = await seedOrganizer(otherUser);
  const copy = await commitPhoto(otherUser, { itemId, photoUrl });

  expect(await getDownloadStatus(otherUser, copy)).toBe(404);
  expect(await uploadPhoto(otherUser, copy)).toEqual({ status: 410 });
});

test.each([
  ['is not a JPEG', Buffer.from('<svg/>'), /must be a JPEG/],
  ['is too large', Buffer.concat([JPEG_BYTES], 1_000_001), /at most 1000000/],
])('rejects a file that %s', async (_name, rawBody, expectedMessage) => {
  const photo = await commitPhoto(owner, getTarget('itemPhotos'));

  expect(await uploadPhoto(owner, photo, { rawBody })).toEqual({
    status: 400,
    body: expect.stringMatching(expectedMessage),
  });
});

test('stores nothing for a photo that was removed before its upload', async () => {
  const photo = await commitPhoto(owner, getTarget('itemPhotos'));
  await commitAs(owner, [createDelete('itemPhotos', photo.recordId)]);

  expect(await uploadPhoto(owner, photo)).toEqual({ status: 410 });
  expect(await readStoredFile(photo)).toBeNull();
});

test('erases a removed item photo', async () => {
  const photo = await addUploadedPhoto(owner, getTarget('itemPhotos'));

  await commitAs(owner, [createDelete('itemPhotos', photo.recordId)]);

  expect(await readStoredFile(photo)).toBeNull();
});

test('erases a replaced drawer photo', async () => {
  const photo = await addUploadedPhoto(owner, getTarget('drawers'));

  await commitPhoto(owner, getTarget('drawers'));

  expect(await readStoredFile(photo)).toBeNull();
});

test.each([
  ['renamed', id => createUpsert('organizers', id, { name: 'Garage' })],
  ['deleted but restorable', id => createDelete('organizers', id)],
])('keeps the photo of a %s organizer', async (_name, createChange) => {
  const photo = await addUploadedPhoto(owner, getTarget('organizers'));

  await commitAs(owner, [createChange(seed.organizerId)]);

  expect(await readStoredFile(photo)).toEqual(JPEG_BYTES);
});

test('erases the photos of one inventory only', async () => {
  const photo = await addUploadedPhoto(owner, getTarget('itemPhotos'));
  const otherUser = await createTestUser();
  const { itemId } = await seedOrganizer(otherUser);
  const otherPhoto = await addUploadedPhoto(otherUser, { itemId });

  await eraseInventoryMedia(createTestDependencies(), owner.userId);

  expect(await readStoredFile(photo)).toBeNull();
  expect(await readStoredFile(otherPhoto)).toEqual(JPEG_BYTES);
});
