import times from 'lodash/times.js';

import { DESCRIBE_CONCURRENCY } from '../../../../functions/src/photos/descriptors.js';
import { createPhotoFunctions } from '../../../../functions/src/photos/functions.js';
import {
  addUploadedPhoto,
  commitPhoto,
  grantMemberAccess,
  JPEG_BYTES,
} from '../../../../test/emulator-photos.js';
import {
  callAs,
  createTestDependencies,
  createTestUser,
  firestore,
  readDocument,
  seedOrganizer,
} from '../../../../test/emulator.js';

jest.mock('firebase-functions/logger');

const DESCRIPTION = {
  kind: 'hex nut',
  synonyms: ['fastener'],
  material: 'steel',
  color: 'silver',
  shape: '',
  markings: 'A2',
};
const DESCRIPTOR = 'hex nut; fastener; steel; silver; A2';

let user;
let describeImage;
let dependencies;

beforeEach(async () => {
  user = await createTestUser();
  await setConsent(user, 'granted');
  describeImage = jest.fn(async () => DESCRIPTION);
  dependencies = createTestDependencies({
    photoDescriber: { providerName: 'Test AI', describeImage },
    getNow: () => Date.parse('2027-01-31T23:59:00Z'),
  });
});

function setConsent({ userId }, photoConsent) {
  return firestore.doc(`users/${userId}`).update({ photoConsent });
}

function callAction(action, input) {
  const { photoSearch } = createPhotoFunctions(dependencies);
  return callAs(photoSearch, user, { action, ...input });
}

function sendImage(action = 'describeSearchPhoto') {
  return callAction(action, { image: JPEG_BYTES.toString('base64') });
}

function exhaustRateLimit(name, count) {
  return firestore
    .doc(`users/${user.userId}/rateLimits/${name}`)
    .set({ count, resetsAt: dependencies.getNow() + 1 });
}

describe('search', () => {
  function setUsage(month, count) {
    return firestore.doc(`searchUsage/${user.userId}`).set({ month, count });
  }

  async function getRemainingCount() {
    return (await callAction('getStatus')).remainingCount;
  }

  test('describes the image and counts one search', async () => {
    expect(await sendImage()).toEqual({
      description: DESCRIPTOR,
      kind: 'hex nut',
    });
    expect(await getRemainingCount()).toBe(19);
  });

  test('lets exactly 20 of 25 concurrent Free searches succeed', async () => {
    const results = await Promise.all(times(25, () => sendImage()));

    expect(results.filter(result => result.description)).toHaveLength(20);
    expect(describeImage).toHaveBeenCalledTimes(20);
    expect(await getRemainingCount()).toBe(0);
  });

  test('refuses the 21st search and leaves the counter unchanged', async () => {
    await setUsage('2027-01', 20);

    expect(await sendImage()).toEqual({ description: null });
    expect(await readDocument(`searchUsage/${user.userId}`)).toMatchObject({
      count: 20,
    });
  });

  test('starts a new count in the next UTC month', async () => {
    await setUsage('2027-01', 20);
    dependencies.getNow = () => Date.parse('2027-02-01T00:00:00Z');

    await sendImage();

    expect(await getRemainingCount()).toBe(19);
  });

  test('does not count a failed search', async () => {
    describeImage.mockRejectedValue(new Error('Simulated failure'));

    await expect(sendImage()).rejects.toMatchObject({ code: 'unavailable' });
    expect(await getRemainingCount()).toBe(20);
  });

  test('applies no monthly quota on a paid plan', async () => {
    user = await createTestUser({ plan: 'standard' });
    await setConsent(user, 'granted');
    await setUsage('2027-01', 20);

    expect(await sendImage()).toMatchObject({ description: DESCRIPTOR });
    expect(await getRemainingCount()).toBeNull();
  });

  test('refuses more than 500 searches a day', async () => {
    await exhaustRateLimit('photoSearches', 500);

    await expect(sendImage()).rejects.toMatchObject({
      code: 'resource-exhausted',
    });
  });

  test('rejects an image that is not a JPEG', async () => {
    await expect(
      callAction('describeSearchPhoto', { image: 'dGV4dA==' }),
    ).rejects.toMatchObject({ code: 'invalid-argument' });
  });

  test('reports itself unavailable without a describer', async () => {
    dependencies.photoDescriber = null;

    expect(await callAction('getStatus')).toMatchObject({ isAvailable: false });
  });

  test('suggests the kind as a name without counting a search', async () => {
    expect(await sendImage('suggestName')).toEqual({ name: 'Hex nut' });
    expect(await getRemainingCount()).toBe(20);
  });

  test.each([
    ['describeSearchPhoto', 'unasked'],
    ['describeSearchPhoto', 'denied'],
    ['suggestName', 'denied'],
  ])('%s sends no image when consent is %s', async (action, consent) => {
    await setConsent(user, consent);

    await expect(sendImage(action)).rejects.toMatchObject({
      code: 'failed-precondition',
    });
    expect(describeImage).not.toHaveBeenCalled();
  });
});

describe('descriptors', () => {
  let itemId;

  beforeEach(async () => {
    ({ itemId } = await seedOrganizer(user));
  });

  function describePhotos(...photos) {
    const photoIds = photos.map(photo => photo.recordId);
    return callAction('describePhotos', {
      ownerId: photos[0].ownerId,
      photoIds,
    });
  }

  function readPhoto({ ownerId, recordId }) {
    return readDocument(`inventories/${ownerId}/itemPhotos/${recordId}`);
  }

  test('stores the descriptor of an uploaded photo', async () => {
    const photo = await addUploadedPhoto(user, { itemId });

    await describePhotos(photo);

    expect(await readPhoto(photo)).toMatchObject({
      descriptor: DESCRIPTOR,
      descriptorStatus: 'ready',
    });
  });

  test('describes a photo only once', async () => {
    const photo = await addUploadedPhoto(user, { itemId });

    await describePhotos(photo);
    await describePhotos(photo);

    expect(describeImage).toHaveBeenCalledTimes(1);
  });

  test('marks a failure, which a second request repairs', async () => {
    const photo = await addUploadedPhoto(user, { itemId });
    describeImage.mockRejectedValueOnce(new Error('Simulated failure'));

    await describePhotos(photo);
    expect(await readPhoto(photo)).toMatchObject({
      descriptorStatus: 'failed',
    });

    await describePhotos(photo);
    expect(await readPhoto(photo)).toMatchObject({ descriptorStatus: 'ready' });
  });

  test('skips a photo that has not been uploaded', async () => {
    const photo = await commitPhoto(user, { itemId });

    await describePhotos(photo);

    expect(await readPhoto(photo)).toMatchObject({ descriptorStatus: 'none' });
  });

  test('sends no stored photo without consent', async () => {
    await setConsent(user, 'denied');

    await describePhotos(await addUploadedPhoto(user, { itemId }));

    expect(describeImage).not.toHaveBeenCalled();
  });

  test('sends no photo that a member without consent added', async () => {
    const member = await createTestUser();
    await grantMemberAccess(member, user);

    await describePhotos(
      await addUploadedPhoto(member, { itemId, ownerId: user.userId }),
    );

    expect(describeImage).not.toHaveBeenCalled();
  });

  test('sends only the photos in flight once consent is withdrawn', async () => {
    const photos = await Promise.all(
      times(DESCRIBE_CONCURRENCY + 1, () => addUploadedPhoto(user, { itemId })),
    );
    describeImage.mockImplementation(async () => {
      await setConsent(user, 'denied');
      return DESCRIPTION;
    });

    await describePhotos(...photos);

    expect(describeImage.mock.calls.length).toBeLessThanOrEqual(
      DESCRIBE_CONCURRENCY,
    );
    expect(await readPhoto(photos.at(-1))).toMatchObject({
      descriptorStatus: 'none',
    });
  });

  test('refuses more than 2,000 photos a day', async () => {
    const photo = await addUploadedPhoto(user, { itemId });
    await exhaustRateLimit('photoDescriptors', 2000);

    await expect(describePhotos(photo)).rejects.toMatchObject({
      code: 'resource-exhausted',
    });
  });
});
