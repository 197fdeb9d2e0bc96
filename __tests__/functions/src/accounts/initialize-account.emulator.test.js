import { categoryFieldsSchema } from '#domain/schemas';
import { createAccountClient } from '../../../../test/account-client.js';
import {
  auth,
  createTestEmail,
  firestore,
  readDocument,
} from '../../../../test/emulator.js';

const STARTER_CATEGORY_COUNT = 7;

async function createAuthUser(displayName) {
  const { uid, email } = await auth.createUser({
    email: createTestEmail(),
    displayName,
  });
  return { userId: uid, email, token: { uid, email } };
}

function initializeAccount(user) {
  return createAccountClient().callAction(user, 'initializeAccount');
}

async function listCategories({ userId }) {
  const { docs } = await firestore
    .collection(`inventories/${userId}/categories`)
    .select('name', 'color', 'icon')
    .get();
  return docs.map(snapshot => snapshot.data());
}

test('creates the profile, access and inventory documents', async () => {
  const user = await createAuthUser('Robin');

  await initializeAccount(user);

  const { userId, email } = user;
  expect(await readDocument(`users/${userId}`)).toMatchObject({
    email,
    displayName: 'Robin',
    photoConsent: 'unasked',
  });
  expect(await readDocument(`access/${userId}`)).toMatchObject({
    ownerIds: [userId],
    secondFactorId: null,
  });
  expect(await readDocument(`inventories/${userId}`)).toEqual({ revision: 1 });
});

test('creates starter categories that pass the category schema', async () => {
  const user = await createAuthUser('Robin');

  await initializeAccount(user);

  expect(
    categoryFieldsSchema.array().parse(await listCategories(user)),
  ).toHaveLength(STARTER_CATEGORY_COUNT);
});

test('creates the starter categories once under concurrent calls', async () => {
  const user = await createAuthUser('Robin');

  await Promise.all([user, user, user].map(initializeAccount));

  expect(await listCategories(user)).toHaveLength(STARTER_CATEGORY_COUNT);
});

test('keeps the preferences at a later sign-in', async () => {
  const user = await createAuthUser('Robin');
  await initializeAccount(user);
  await firestore.doc(`users/${user.userId}`).update({ theme: 'dark' });

  await initializeAccount(user);

  expect(await readDocument(`users/${user.userId}`)).toMatchObject({
    theme: 'dark',
  });
});

test('completes a sign-up that stopped before the profile was written', async () => {
  const user = await createAuthUser('Robin');
  await initializeAccount(user);
  await firestore.doc(`users/${user.userId}`).delete();

  await initializeAccount(user);

  expect(await readDocument(`users/${user.userId}`)).toMatchObject({
    displayName: 'Robin',
  });
  expect(await listCategories(user)).toHaveLength(STARTER_CATEGORY_COUNT);
});

test('derives a missing display name from the email', async () => {
  const user = await createAuthUser();

  const { displayName } = await initializeAccount(user);

  expect(`${displayName}@drawerdex.test`).toBe(user.email);
});

test('creates nothing for the token of a deleted user', async () => {
  const user = await createAuthUser('Robin');
  await auth.deleteUser(user.userId);

  await expect(initializeAccount(user)).rejects.toMatchObject({
    code: 'unauthenticated',
  });
  expect(await readDocument(`access/${user.userId}`)).toBeUndefined();
});
