import {
  assertFails,
  assertSucceeds,
  initializeTestEnvironment,
} from '@firebase/rules-unit-testing';
import {
  collection,
  collectionGroup,
  deleteDoc,
  doc,
  getDoc,
  getDocs,
  setDoc,
  setLogLevel,
  updateDoc,
} from 'firebase/firestore';
import mapValues from 'lodash/mapValues.js';
import omit from 'lodash/omit.js';
import { REPLICATED_TABLES } from '#domain/records';
import { HOST, PORTS, PROJECT_ID } from '../../dev/config.js';
import {
  createAccessScenario,
  HOUSEHOLD_ACTORS,
} from '../../test/access-scenario.js';
import { firestore } from '../../test/emulator.js';

const INVENTORY_COLLECTIONS = [...REPLICATED_TABLES, 'stockMovements'].map(
  table => `inventories/:ownerId/${table}`,
);

const SERVER_ONLY_COLLECTIONS = [
  'barcodeCache',
  'billingAccounts',
  'households',
  'inventories/:ownerId/pendingErasures',
  'media',
  'mediaFiles',
  'memberships',
  'secondFactors',
  'shares',
  'subscriptions',
  'users/:ownerId/changeQueues',
  'users/:ownerId/rateLimits',
];

// Who can get the owner's document in each collection, and who can list it.
const ACCESS_TABLE = [
  { path: 'users', get: ['owner'], list: [] },
  { path: 'access', get: ['owner'], list: [] },
  { path: 'entitlements', get: ['owner'], list: [] },
  { path: 'searchUsage', get: ['owner'], list: [] },
  { path: 'inventories', get: HOUSEHOLD_ACTORS, list: [] },
  ...INVENTORY_COLLECTIONS.map(path => ({
    path,
    get: HOUSEHOLD_ACTORS,
    list: HOUSEHOLD_ACTORS,
  })),
  ...SERVER_ONLY_COLLECTIONS.map(path => ({ path, get: [], list: [] })),
];

let environment;
let ownerId;
let databases;

beforeAll(async () => {
  // The SDK logs every denied write as an error.
  setLogLevel('silent');
  environment = await initializeTestEnvironment({
    projectId: PROJECT_ID,
    firestore: { host: HOST, port: PORTS.firestore },
  });
  const scenario = await createAccessScenario();
  ownerId = scenario.ownerId;
  databases = mapValues(scenario.actors, actor => {
    const context = actor
      ? environment.authenticatedContext(actor.userId, omit(actor.token, 'uid'))
      : environment.unauthenticatedContext();
    return context.firestore();
  });
});

afterAll(() => environment.cleanup());

async function listAllowedActors(sendRequest) {
  const names = await Promise.all(
    Object.entries(databases).map(async ([name, database]) => {
      try {
        await sendRequest(database);
        return [name];
      } catch (error) {
        if (error.code !== 'permission-denied') {
          throw error;
        }
        return [];
      }
    }),
  );
  return names.flat();
}

describe.each(ACCESS_TABLE)('$path', ({ path, get, list }) => {
  const getCollectionPath = () => path.replace(':ownerId', ownerId);
  const getReference = (database, id = ownerId) =>
    doc(database, getCollectionPath(), id);

  // The merge creates the document where it is missing and leaves it unchanged elsewhere.
  beforeAll(() =>
    firestore.doc(`${getCollectionPath()}/${ownerId}`).set({}, { merge: true }),
  );

  test.each([
    ['get', get, database => getDoc(getReference(database))],
    [
      'list',
      list,
      database => getDocs(collection(database, getCollectionPath())),
    ],
    [
      'create',
      [],
      database => setDoc(getReference(database, 'new'), { ownerId }),
    ],
    [
      'update',
      [],
      database => updateDoc(getReference(database), { name: 'New' }),
    ],
    ['delete', [], database => deleteDoc(getReference(database))],
  ])('allows %s for %j', async (operation, expectedActors, sendRequest) => {
    expect(await listAllowedActors(sendRequest)).toEqual(expectedActors);
  });
});

test('only the owner can update their preferences', async () => {
  const preferences = { photoConsent: 'granted', theme: 'dark', appLock: true };

  const actors = await listAllowedActors(database =>
    updateDoc(doc(database, 'users', ownerId), preferences),
  );

  expect(actors).toEqual(['owner']);
});

test.each([
  ['entitlements', { plan: 'pro', expiresAt: null }],
  ['searchUsage', { count: 0 }],
  ['memberships', { role: 'owner' }],
  ['access', { ownerIds: ['another-user'] }],
  ['access', { secondFactorId: null }],
  ['users', { householdId: 'another-household' }],
  ['users', { theme: 'dark', twoFactorEnabled: true }],
  ['users', { email: 'other@drawerdex.test' }],
  ['users', { theme: 'sepia' }],
  ['users', { appLock: 'yes' }],
])(
  'the owner cannot update their document in %s with %j',
  async (path, fields) => {
    await assertFails(updateDoc(doc(databases.owner, path, ownerId), fields));
  },
);

test('nobody can query items across inventories', async () => {
  const actors = await listAllowedActors(database =>
    getDocs(collectionGroup(database, 'items')),
  );

  expect(actors).toEqual([]);
});

describe('a new user whose access document does not exist yet', () => {
  const getDatabase = () =>
    environment.authenticatedContext('new-user').firestore();

  test('can read their own inventory', async () => {
    await assertSucceeds(getDoc(doc(getDatabase(), 'inventories/new-user')));
  });

  test('cannot read another inventory', async () => {
    await assertFails(getDoc(doc(getDatabase(), 'inventories', ownerId)));
  });

  test.each(['access', 'entitlements', 'users'])(
    'cannot create their document in %s',
    async path => {
      await assertFails(
        setDoc(doc(getDatabase(), path, 'new-user'), { plan: 'pro' }),
      );
    },
  );
});
