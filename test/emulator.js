import { randomUUID } from 'node:crypto';
import { deleteApp } from 'firebase-admin/app';
import { createDefaultAccess } from '#domain/access';
import { createQuantityCount, createUpsert } from '#domain/changes';
import { app, auth, firestore } from '../dev/emulator-admin.js';
import { createDocumentStore } from '../functions/src/common/document-store.js';
import { createInventoryFunctions } from '../functions/src/inventory/functions.js';
import { createFirestoreMediaStore } from '../functions/src/photos/firestore-media-store.js';
import { createFakeMailer } from './fake-mailer.js';

export { getIdToken } from '../dev/emulator-requests.js';
export { auth, firestore };

afterAll(async () => {
  await firestore.terminate();
  await deleteApp(app);
});

export function createTestDependencies(overrides) {
  return {
    firestore,
    auth,
    documentStore: createDocumentStore(firestore),
    getNow: Date.now,
    mailer: createFakeMailer(),
    mediaStore: createFirestoreMediaStore(firestore),
    ...overrides,
  };
}

export function createTestEmail() {
  return `${randomUUID()}@drawerdex.test`;
}

/** Creates an account with an empty inventory. `token` is its decoded ID token. */
export async function createTestUser({
  plan = 'free',
  isEmailVerified = true,
  displayName = 'Test User',
  email = createTestEmail(),
} = {}) {
  const password = 'test-password';
  const { uid: userId } = await auth.createUser({
    email,
    password,
    displayName,
    emailVerified: isEmailVerified,
  });
  const batch = firestore.batch();
  batch.set(firestore.doc(`users/${userId}`), {
    email,
    displayName,
    twoFactorEnabled: false,
    householdId: null,
    photoConsent: 'unasked',
    theme: 'system',
    appLock: false,
  });
  batch.set(firestore.doc(`access/${userId}`), {
    ...createDefaultAccess(userId),
    displayNames: { [userId]: displayName },
  });
  if (plan !== 'free') {
    batch.set(firestore.doc(`entitlements/${userId}`), {
      plan,
      source: 'purchase',
      expiresAt: null,
    });
  }
  await batch.commit();

  const token = {
    uid: userId,
    email,
    email_verified: isEmailVerified,
    auth_time: Math.floor(Date.now() / 1000),
    firebase: { sign_in_provider: 'password' },
  };
  return { userId, email, password, displayName, token };
}

/** Runs `callable` in this process as `user`, or signed out when `user` is null. */
export async function callAs(callable, user, data) {
  const requestAuth = user
    ? { uid: user.userId, token: user.token }
    : undefined;
  return callable.run({ auth: requestAuth, data });
}

export async function readDocument(path) {
  const snapshot = await firestore.doc(path).get();
  return snapshot.data();
}

/** Commits `changes` as one group and returns the response of `commitChanges`. */
export function commitAs(
  user,
  changes,
  {
    ownerId = user.userId,
    updatedAt = Date.now(),
    dependencies = createTestDependencies(),
  } = {},
) {
  return callAs(createInventoryFunctions(dependencies).commitChanges, user, {
    ownerId,
    queueId: randomUUID(),
    groups: [{ sequence: 1, updatedAt, changes }],
  });
}

/** Returns the changes that create a 2 × 2 organizer, and the ids that they use. */
export function buildOrganizer() {
  const organizerId = randomUUID();
  const drawerIds = Array.from({ length: 4 }, () => randomUUID());
  const changes = [
    createUpsert('organizers', organizerId, {
      name: 'Bench cabinet',
      rowCount: 2,
      colCount: 2,
    }),
    ...drawerIds.map((drawerId, index) =>
      createUpsert('drawers', drawerId, {
        organizerId,
        row: Math.floor(index / 2),
        col: index % 2,
        qrCode: randomUUID(),
      }),
    ),
  ];
  return { organizerId, drawerIds, changes };
}

/** Commits a 2 × 2 organizer whose first drawer holds 10 of one item. */
export async function seedOrganizer(user, commitOptions) {
  const { organizerId, drawerIds, changes } = buildOrganizer();
  const itemId = randomUUID();
  const { refusals } = await commitAs(
    user,
    [
      ...changes,
      createUpsert('items', itemId, { name: 'M3 nut' }),
      createQuantityCount({ itemId, drawerId: drawerIds[0], quantity: 10 }),
    ],
    commitOptions,
  );
  if (refusals.length > 0) {
    throw new Error(`seedOrganizer was refused: ${JSON.stringify(refusals)}`);
  }
  return { organizerId, drawerIds, itemId };
}
