import {
  ensureAccountToken,
  findTokenUserId,
} from '../../../../functions/src/billing/billing-accounts.js';
import { createSharingFunctions } from '../../../../functions/src/sharing/functions.js';
import { createAccountClient } from '../../../../test/account-client.js';
import { addUploadedPhoto } from '../../../../test/emulator-photos.js';
import {
  auth,
  callAs,
  createTestUser,
  firestore,
  readDocument,
  seedOrganizer,
} from '../../../../test/emulator.js';

const USER_COLLECTIONS = [
  'access',
  'entitlements',
  'inventories',
  'searchUsage',
  'secondFactors',
  'users',
];
const SHARED_COLLECTIONS = ['households', 'media', 'memberships', 'shares'];

let client;
let user;

beforeEach(async () => {
  client = createAccountClient();
  user = await createTestUser({ plan: 'pro' });
});

/** Lists the documents and subcollections that belong or refer to `userId`. */
async function listUserPaths({ userId }) {
  const references = [];
  for (const name of USER_COLLECTIONS) {
    const { exists, ref } = await firestore.doc(`${name}/${userId}`).get();
    references.push(...(exists ? [ref] : await ref.listCollections()));
  }
  for (const name of SHARED_COLLECTIONS) {
    for (const field of ['ownerId', 'userId']) {
      const { docs } = await firestore
        .collection(name)
        .where(field, '==', userId)
        .get();
      references.push(...docs.map(snapshot => snapshot.ref));
    }
  }
  return references.map(reference => reference.path);
}

function callSharing(caller, action, data) {
  return callAs(createSharingFunctions(client.dependencies).sharing, caller, {
    action,
    ...data,
  });
}

async function addHouseholdMember() {
  const member = await createTestUser();
  await callSharing(user, 'inviteMember', { email: member.email });
  const { invitations } = await readDocument(`access/${member.userId}`);
  await callSharing(member, 'acceptInvitation', {
    membershipId: invitations[0].membershipId,
  });
  return member;
}

test('deletes every document of the user', async () => {
  const { itemId, organizerId } = await seedOrganizer(user);
  await addUploadedPhoto(user, { itemId });
  await addHouseholdMember();
  await callSharing(user, 'shareOrganizer', {
    organizerId,
    email: (await createTestUser()).email,
  });
  await firestore.doc(`searchUsage/${user.userId}`).set({ count: 1 });
  const verifiedUser = await client.passChallenge(user, 'enable');

  await client.callAction(verifiedUser, 'deleteAccount');

  expect(await listUserPaths(user)).toEqual([]);
});

test('deletes the Auth user', async () => {
  await client.callAction(user, 'deleteAccount');

  await expect(auth.getUser(user.userId)).rejects.toMatchObject({
    code: 'auth/user-not-found',
  });
});

test('unbinds the billing account', async () => {
  const accountToken = await ensureAccountToken(
    client.dependencies,
    user.userId,
  );

  await client.callAction(user, 'deleteAccount');

  expect(await findTokenUserId(client.dependencies, accountToken)).toBeNull();
});

test('leaves the inventory of another member unchanged', async () => {
  const member = await addHouseholdMember();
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
  client.advanceClock(20 * 60_000);
  const verifiedUser = await client.passChallenge(user, 'enable');

  await expect(
    client.callAction(verifiedUser, 'deleteAccount'),
  ).rejects.toMatchObject({ details: { isPasswordRequired: true } });
});
