import { randomUUID } from 'node:crypto';
import { millisecondsInDay, millisecondsInMinute } from 'date-fns/constants';
import { getPhotoFileName } from '#domain/photos';
import { testStore } from '../../../../dev/functions/stand-ins/test-store.js';
import { ensureAccountToken } from '../../../../functions/src/billing/billing-accounts.js';
import { recordSubscription } from '../../../../functions/src/billing/record-subscription.js';
import { createAccountClient } from '../../../../test/account-client.js';
import { addUploadedPhoto } from '../../../../test/emulator-photos.js';
import { addMember, addShare } from '../../../../test/emulator-sharing.js';
import {
  auth,
  createTestUser,
  firestore,
  readDocument,
  seedOrganizer,
} from '../../../../test/emulator.js';

let client;
let user;

beforeEach(async () => {
  client = createAccountClient();
  user = await createTestUser({ plan: 'pro' });
});

/** Lists what belongs or refers to `userId`, in every collection of the database. */
async function listUserPaths({ userId }) {
  const references = [];
  for (const collection of await firestore.listCollections()) {
    const { exists, ref } = await collection.doc(userId).get();
    references.push(...(exists ? [ref] : await ref.listCollections()));
    for (const field of ['ownerId', 'userId']) {
      const { docs } = await collection.where(field, '==', userId).get();
      references.push(...docs.map(snapshot => snapshot.ref));
    }
  }
  return references.map(reference => reference.path);
}

async function addSubscription({ userId }) {
  await recordSubscription(client.dependencies, {
    storeId: 'test-store',
    subscription: await testStore.readSubscription(
      JSON.stringify({
        subscriptionId: randomUUID(),
        productId: 'drawerdex.pro.yearly',
        accountToken: await ensureAccountToken(client.dependencies, userId),
        expiresAt: Date.now() + millisecondsInDay,
      }),
    ),
  });
}

test('deletes every document of the user', async () => {
  const { itemId, organizerId } = await seedOrganizer(user);
  await addUploadedPhoto(user, { itemId });
  await addMember(user, await createTestUser());
  await addShare(user, organizerId, await createTestUser());
  await addSubscription(user);
  await firestore.doc(`searchUsage/${user.userId}`).set({ count: 1 });
  const verifiedUser = await client.passChallenge(user, 'enable');

  await client.callAction(verifiedUser, 'deleteAccount');

  expect(await listUserPaths(user)).toEqual([]);
});

test('deletes the photo files', async () => {
  const { itemId } = await seedOrganizer(user);
  const { photoUrl } = await addUploadedPhoto(user, { itemId });

  await client.callAction(user, 'deleteAccount');

  const { mediaStore } = client.dependencies;
  expect(
    await mediaStore.readFile(getPhotoFileName(photoUrl, 'full')),
  ).toBeNull();
});

test('deletes what another device commits during the deletion', async () => {
  const deleteRecursively = firestore.recursiveDelete.bind(firestore);
  jest
    .spyOn(firestore, 'recursiveDelete')
    .mockImplementationOnce(async inventoryReference => {
      await deleteRecursively(inventoryReference);
      await seedOrganizer(user);
    });

  await client.callAction(user, 'deleteAccount');

  expect(await listUserPaths(user)).toEqual([]);
});

test('sends no code for the unexpired token of a deleted account', async () => {
  await client.callAction(user, 'deleteAccount');

  await expect(client.requestCode(user, 'enable')).rejects.toMatchObject({
    code: 'unauthenticated',
  });
});

test('deletes the Auth user', async () => {
  await client.callAction(user, 'deleteAccount');

  await expect(auth.getUser(user.userId)).rejects.toMatchObject({
    code: 'auth/user-not-found',
  });
});

test('leaves the inventory of another member unchanged', async () => {
  const member = await createTestUser();
  await addMember(user, member);
  const { itemId } = await seedOrganizer(member);
  const { photoUrl } = await addUploadedPhoto(user, {
    itemId,
    ownerId: member.userId,
  });

  await client.callAction(user, 'deleteAccount');

  expect(
    await readDocument(`inventories/${member.userId}/items/${itemId}`),
  ).toMatchObject({ deletedAt: null });
  expect(await listUserPaths(member)).toContain(photoUrl);
});

test('completes on a retry after a failure', async () => {
  const { itemId } = await seedOrganizer(user);
  await addUploadedPhoto(user, { itemId });
  jest
    .spyOn(client.dependencies.mediaStore, 'removeFile')
    .mockRejectedValueOnce(new Error('unavailable'));
  await expect(client.callAction(user, 'deleteAccount')).rejects.toThrow(
    'unavailable',
  );

  await client.callAction(user, 'deleteAccount');

  expect(await listUserPaths(user)).toEqual([]);
});

test('succeeds when repeated after a lost response', async () => {
  await client.callAction(user, 'deleteAccount');

  expect(await client.callAction(user, 'deleteAccount')).toEqual({});
});

test('requires the second factor', async () => {
  await client.passChallenge(user, 'enable');

  await expect(client.callAction(user, 'deleteAccount')).rejects.toMatchObject({
    code: 'permission-denied',
  });
});

test('requires a recent password even after a recent code', async () => {
  client.advanceClock(20 * millisecondsInMinute);
  const verifiedUser = await client.passChallenge(user, 'enable');

  await expect(
    client.callAction(verifiedUser, 'deleteAccount'),
  ).rejects.toMatchObject({ details: { isPasswordRequired: true } });
});
