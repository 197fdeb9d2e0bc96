import { randomUUID } from 'node:crypto';
import { millisecondsInDay } from 'date-fns/constants';
import difference from 'lodash/difference.js';
import {
  createDelete,
  createQuantityAdjustment,
  createRestore,
  createUpsert,
} from '#domain/changes';
import { getPhotoUrl } from '#domain/photos';
import { testStore } from '../../dev/functions/stand-ins/test-store.js';
import { createFunctions } from '../../functions/src/create-functions.js';
import {
  createAccessScenario,
  HOUSEHOLD_ACTORS,
  PASSWORD_ONLY_ACTORS,
  SIGNED_IN_ACTORS,
  VERIFIED_OUTSIDERS,
} from '../../test/access-scenario.js';
import {
  buildOrganizer,
  callAs,
  createTestDependencies,
  createTestEmail,
  firestore,
} from '../../test/emulator.js';
import { JPEG_BYTES } from '../../test/emulator-photos.js';
import { createFakeBarcodeSource } from '../../test/fake-barcode-source.js';

const DENIAL_CODES = [
  'unauthenticated',
  'permission-denied',
  'not-found',
  'failed-precondition',
];
const DESCRIPTION = {
  kind: 'nut',
  synonyms: [],
  material: '',
  color: '',
  shape: '',
  markings: '',
};
const IMAGE_INPUT = { image: JPEG_BYTES.toString('base64') };

// `media` has its own access table and `links` is public. No user calls the others.
const NON_CALLABLE_FUNCTION_NAMES = [
  'eraseExpiredRecords',
  'links',
  'media',
  'receiveAppStoreNotification',
  'receivePlayNotification',
];

const functions = createFunctions(
  createTestDependencies({
    barcodeSource: createFakeBarcodeSource(),
    billingStores: { 'test-store': testStore },
    photoDescriber: { describeImage: async () => DESCRIPTION },
  }),
);

function createReceipt() {
  return JSON.stringify({
    subscriptionId: randomUUID(),
    productId: 'drawerdex.pro.yearly',
    accountToken: null,
    expiresAt: Date.now() + millisecondsInDay,
  });
}

function createCommitRow(title, actors, getChanges) {
  return {
    endpoint: 'commitChanges',
    title,
    actors,
    getInput: scenario => ({
      ownerId: scenario.ownerId,
      queueId: title.replaceAll(' ', '-'),
      groups: [
        { sequence: 1, updatedAt: Date.now(), changes: getChanges(scenario) },
      ],
    }),
    isGranted: ({ refusals }) => refusals.length === 0,
  };
}

// `endpoint` is the function name and its action. `actors` are those who succeed.
const ACCESS_TABLE = [
  createCommitRow(
    'change a quantity',
    HOUSEHOLD_ACTORS,
    ({ itemId, drawerId }) => [
      createQuantityAdjustment({ itemId, drawerId, delta: 1 }),
    ],
  ),
  createCommitRow('edit a label', HOUSEHOLD_ACTORS, ({ drawerId }) => [
    createUpsert('drawers', drawerId, { label: 'Nuts' }),
  ]),
  createCommitRow('edit an item', HOUSEHOLD_ACTORS, ({ itemId }) => [
    createUpsert('items', itemId, { name: 'M4 nut' }),
  ]),
  createCommitRow('add a photo', HOUSEHOLD_ACTORS, ({ itemId }) => [
    createUpsert('itemPhotos', randomUUID(), {
      itemId,
      url: getPhotoUrl(randomUUID()),
      position: 0,
    }),
  ]),
  createCommitRow(
    'rename an organizer',
    HOUSEHOLD_ACTORS,
    ({ organizerId }) => [
      createUpsert('organizers', organizerId, { name: 'Garage cabinet' }),
    ],
  ),
  createCommitRow(
    'restore an organizer',
    ['owner'],
    ({ deletedOrganizerId }) => [
      createRestore('organizers', deletedOrganizerId),
    ],
  ),
  createCommitRow(
    'create an organizer',
    ['owner'],
    () => buildOrganizer().changes,
  ),
  {
    endpoint: 'getSharedOrganizer',
    title: 'the shared organizer',
    actors: ['guest', ...HOUSEHOLD_ACTORS],
    getInput: ({ ownerId, organizerId }) => ({ ownerId, organizerId }),
  },
  {
    endpoint: 'getSharedOrganizer',
    title: 'another organizer',
    actors: HOUSEHOLD_ACTORS,
    getInput: ({ ownerId }) => ({ ownerId, organizerId: 'another-organizer' }),
  },
  {
    endpoint: 'sharing.getHousehold',
    actors: HOUSEHOLD_ACTORS,
    isGranted: ({ household }) => household !== null,
  },
  {
    endpoint: 'sharing.listShares',
    actors: ['owner'],
    getInput: ({ organizerId }) => ({ organizerId }),
    isGranted: ({ shares }) => shares.length > 0,
  },
  {
    endpoint: 'sharing.shareOrganizer',
    actors: ['owner'],
    getInput: ({ organizerId }) => ({ organizerId, email: createTestEmail() }),
  },
  {
    endpoint: 'sharing.acceptInvitation',
    title: 'of an unverified address',
    actors: [],
    getInput: scenario => ({ membershipId: scenario.unverifiedInvitationId }),
  },
  { endpoint: 'sharing.claimInvitations', actors: SIGNED_IN_ACTORS },
  {
    endpoint: 'accounts.initializeAccount',
    actors: [...SIGNED_IN_ACTORS, ...PASSWORD_ONLY_ACTORS],
  },
  ...['accounts.sendCode', 'accounts.verifyCode'].flatMap(endpoint => [
    {
      endpoint,
      title: 'to sign in',
      actors: [...HOUSEHOLD_ACTORS, ...PASSWORD_ONLY_ACTORS],
      getInput: () => ({ purpose: 'sign-in', code: '000000' }),
    },
    {
      endpoint,
      title: 'to enable',
      actors: [...VERIFIED_OUTSIDERS, 'unverified'],
      getInput: () => ({ purpose: 'enable', code: '000000' }),
    },
    {
      endpoint,
      title: 'to disable',
      actors: HOUSEHOLD_ACTORS,
      getInput: () => ({ purpose: 'disable', code: '000000' }),
    },
  ]),
  { endpoint: 'photoSearch.getStatus', actors: SIGNED_IN_ACTORS },
  {
    endpoint: 'photoSearch.suggestName',
    actors: SIGNED_IN_ACTORS,
    getInput: () => IMAGE_INPUT,
  },
  {
    endpoint: 'photoSearch.describeSearchPhoto',
    actors: SIGNED_IN_ACTORS,
    getInput: () => IMAGE_INPUT,
  },
  {
    endpoint: 'photoSearch.describePhotos',
    actors: HOUSEHOLD_ACTORS,
    getInput: ({ ownerId }) => ({ ownerId, photoIds: [] }),
  },
  {
    endpoint: 'lookUpBarcode',
    actors: SIGNED_IN_ACTORS,
    getInput: () => ({ barcode: '0050000463916' }),
  },
  {
    endpoint: 'billing.preparePurchase',
    actors: SIGNED_IN_ACTORS,
    getInput: () => ({ storeId: 'test-store' }),
  },
  {
    endpoint: 'billing.verifyPurchase',
    actors: SIGNED_IN_ACTORS,
    getInput: () => ({ storeId: 'test-store', receipt: createReceipt() }),
  },
];

// These calls change the actors' relations, so each gets its own scenario.
const DESTRUCTIVE_ACCESS_TABLE = [
  createCommitRow('delete an organizer', ['owner'], ({ organizerId }) => [
    createDelete('organizers', organizerId),
  ]),
  {
    endpoint: 'sharing.inviteMember',
    title: 'to the caller’s own household',
    actors: [...VERIFIED_OUTSIDERS, 'owner'],
    getInput: () => ({ email: createTestEmail() }),
  },
  {
    endpoint: 'sharing.acceptInvitation',
    actors: ['invited'],
    getInput: ({ invitationId }) => ({ membershipId: invitationId }),
  },
  {
    endpoint: 'sharing.removeMembership',
    actors: HOUSEHOLD_ACTORS,
    getInput: ({ membershipId }) => ({ membershipId }),
  },
  {
    endpoint: 'sharing.revokeShare',
    actors: ['guest', 'owner'],
    getInput: ({ shareId }) => ({ shareId }),
  },
  {
    endpoint: 'accounts.deleteAccount',
    title: 'of the caller',
    actors: SIGNED_IN_ACTORS,
  },
];

async function isCallGranted(row, scenario, actor) {
  const { endpoint, getInput = () => ({}), isGranted = () => true } = row;
  const [functionName, action] = endpoint.split('.');
  try {
    return isGranted(
      await callAs(functions[functionName], actor, {
        action,
        ...getInput(scenario),
      }),
    );
  } catch (error) {
    if (!DENIAL_CODES.includes(error.code)) {
      throw error;
    }
    return false;
  }
}

/** The expected actors go last, so that no denial results from their calls. */
async function listGrantedActors(row, scenario) {
  const otherActors = difference(Object.keys(scenario.actors), row.actors);
  const grantedActors = [];
  for (const name of [...otherActors, ...row.actors]) {
    if (await isCallGranted(row, scenario, scenario.actors[name])) {
      grantedActors.push(name);
    }
  }
  return grantedActors;
}

function createTestCases(table) {
  return table.map(row => [
    [row.endpoint, row.title].filter(Boolean).join(' '),
    row,
  ]);
}

describe('calls that leave the relations unchanged', () => {
  let scenario;

  beforeAll(async () => {
    scenario = await createAccessScenario();
    for (const name of SIGNED_IN_ACTORS) {
      await firestore
        .doc(`users/${scenario.actors[name].userId}`)
        .update({ photoConsent: 'granted' });
    }
  });

  test.each(createTestCases(ACCESS_TABLE))('%s', async (title, row) => {
    expect(await listGrantedActors(row, scenario)).toEqual(row.actors);
  });
});

test.each(createTestCases(DESTRUCTIVE_ACCESS_TABLE))(
  '%s',
  async (title, row) => {
    const scenario = await createAccessScenario();

    expect(await listGrantedActors(row, scenario)).toEqual(row.actors);
  },
);

test('the tables cover every callable function', () => {
  const coveredNames = [...ACCESS_TABLE, ...DESTRUCTIVE_ACCESS_TABLE].map(
    ({ endpoint }) => endpoint.split('.')[0],
  );

  expect(
    difference(
      Object.keys(functions),
      coveredNames,
      NON_CALLABLE_FUNCTION_NAMES,
    ),
  ).toEqual([]);
});

test('the token of a deleted account is not accepted', async () => {
  const deletedUser = {
    userId: 'deleted-user',
    token: { uid: 'deleted-user' },
  };

  await expect(
    callAs(functions.sharing, deletedUser, { action: 'getHousehold' }),
  ).rejects.toMatchObject({ code: 'unauthenticated' });
});
