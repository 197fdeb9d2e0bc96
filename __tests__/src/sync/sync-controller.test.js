import range from 'lodash/range.js';
import {
  createDelete,
  createUpsert,
  MAX_BATCH_CHANGE_COUNT,
} from '#domain/changes';
import { deleteItems } from '../../../src/store/actions/items.js';
import { updatePreferences } from '../../../src/store/actions/preferences.js';
import { submitChanges } from '../../../src/store/actions/submit.js';
import {
  selectItem,
  selectItemIds,
  selectOrganizers,
} from '../../../src/store/selectors.js';
import { adjustStock, updateItem } from '../../../test/device-edits.js';
import { createInventory, ORGANIZER_ID } from '../../../test/factories.js';
import { TEST_ACCOUNT } from '../../../test/fake-auth.js';
import { createNetworkError } from '../../../test/fake-backend.js';
import { createMemoryServer } from '../../../test/memory-server.js';
import {
  commitChangeLists,
  seedAccount,
  setAccess,
} from '../../../test/server-accounts.js';
import {
  createTestServices,
  createTestSession,
  launchSession,
} from '../../../test/test-session.js';

const inventory = createInventory({
  items: [{ name: 'Rivet', stock: { A1: 10 } }],
});
const MEMBER_ACCESS = { ownerIds: [TEST_ACCOUNT.id, 'other-user'] };
const GUEST_ACCESS = {
  shares: [
    { shareId: 'share-1', ownerId: 'other-user', organizerId: ORGANIZER_ID },
  ],
};

async function createSessionWithAccess(access) {
  const server = createMemoryServer();
  await seedAccount(server, 'other-user', { inventory });
  return createTestSession({ server, access });
}

afterEach(() => jest.useRealTimers());

test('downloads no inventory record on a restart with nothing changed', async () => {
  const { services, stopSync } = await createTestSession({ inventory });
  stopSync();
  const listDocuments = jest.spyOn(services.database, 'listDocuments');

  await launchSession(services).session.sync.requestSync();

  expect(listDocuments).not.toHaveBeenCalled();
});

test('splits a long queue into batches', async () => {
  const { session, services } = await createTestSession({ inventory });
  services.backend.callFunction.mockClear();
  for (let count = 0; count <= MAX_BATCH_CHANGE_COUNT; count += 1) {
    adjustStock({ session }, 1);
  }

  await session.sync.requestSync();

  const batchSizes = services.backend.callFunction.mock.calls.map(
    ([, { groups }]) => groups.length,
  );
  expect(batchSizes).toEqual([MAX_BATCH_CHANGE_COUNT, 1]);
});

test('splits few but large changes into batches', async () => {
  const { session, services } = await createTestSession({ inventory });
  services.backend.callFunction.mockClear();
  for (let count = 0; count < 60; count += 1) {
    updateItem(session, 'item-1', { notes: 'x'.repeat(5000) });
  }

  await session.sync.requestSync();

  expect(services.backend.callFunction).toHaveBeenCalledTimes(2);
});

describe('changes that write more than one commit can hold', () => {
  const customFields = Object.fromEntries(
    range(50).map(index => [`Field ${index}`, 'x'.repeat(1000)]),
  );
  const largeInventory = createInventory({
    items: range(70).map(() => ({ customFields })),
  });

  test('are committed in parts when they are separate groups', async () => {
    const { session, services } = await createTestSession({
      inventory: largeInventory,
    });
    services.backend.callFunction.mockClear();
    deleteItems(session, selectItemIds(session.inventory));

    await session.sync.requestSync();

    expect(services.backend.callFunction).toHaveBeenCalledTimes(2);
    expect(selectItemIds(session.inventory)).toEqual([]);
  });

  test('are refused when they are one group', async () => {
    const { session } = await createTestSession({ inventory: largeInventory });
    submitChanges(session, {
      ownerId: session.userId,
      changes: selectItemIds(session.inventory).map(id =>
        createDelete('items', id),
      ),
    });

    await session.sync.requestSync();

    expect(session.store.getState()).toMatchObject({
      pendingCount: 0,
      refusals: [{ refusal: { code: 'too-many-changes' } }],
    });
  });
});

test('retries a failed push with backoff', async () => {
  const { session, services } = await createTestSession({ inventory });
  jest.useFakeTimers();
  services.backend.callFunction
    .mockRejectedValueOnce(createNetworkError())
    .mockRejectedValueOnce(createNetworkError());
  adjustStock({ session }, 1);

  await jest.advanceTimersByTimeAsync(2999);
  expect(session.store.getState()).toMatchObject({
    pendingCount: 1,
    failedAttemptCount: 2,
  });

  await jest.advanceTimersByTimeAsync(1);
  expect(session.store.getState()).toMatchObject({
    pendingCount: 0,
    failedAttemptCount: 0,
  });
});

test('pushes on foreground without waiting for the backoff', async () => {
  const { session, services } = await createTestSession({ inventory });
  jest.useFakeTimers();
  services.backend.callFunction.mockRejectedValueOnce(createNetworkError());
  adjustStock({ session }, 1);
  await jest.advanceTimersByTimeAsync(0);

  services.simulate.setAppState('active');
  await jest.advanceTimersByTimeAsync(0);

  expect(session.store.getState().pendingCount).toBe(0);
});

test('writes nothing when a response arrives after the sync stopped', async () => {
  const { session, services, stopSync } = await createTestSession({
    inventory,
  });
  const storage = services.openStorage(`user-${session.userId}`);
  services.backend.callFunction.mockImplementationOnce(async () => {
    stopSync();
    storage.clearAll();
    return { refusals: [], serverTime: Date.now() };
  });
  adjustStock({ session }, 1);

  await session.sync.requestSync();

  expect(storage.getAllKeys()).toEqual([]);
});

test('sends a preference that was changed offline on reconnect', async () => {
  const { session, services, server } = await createTestSession();
  services.simulate.setOnline(false);
  updatePreferences(session, { theme: 'dark' });
  await session.sync.requestSync();

  services.simulate.setOnline(true);
  await session.sync.requestSync();

  expect(server.getDocument(`users/${session.userId}`).theme).toBe('dark');
});

test('replaces a guest’s copy on refresh', async () => {
  const { session, server } = await createSessionWithAccess(GUEST_ACCESS);
  await commitChangeLists(server, 'other-user', [
    [createUpsert('items', 'item-1', { name: 'Pop rivet' })],
  ]);

  await session.sync.refreshShares();

  expect(selectItem(session.inventory, 'item-1')).toMatchObject({
    name: 'Pop rivet',
    role: 'guest',
  });
});

test.each([
  ['member', MEMBER_ACCESS],
  ['guest', GUEST_ACCESS],
])('purges the device of a %s who loses access', async (role, access) => {
  const { session, server } = await createSessionWithAccess(access);
  const { storage } = session;
  expect(selectOrganizers(session.inventory)).toMatchObject([{ role }]);

  setAccess(server, session.userId, {});

  expect(selectOrganizers(session.inventory)).toEqual([]);
  expect(
    JSON.stringify(storage.listKeys().map(storage.readValue)),
  ).not.toContain('Rivet');
});

describe('while the listeners deliver no snapshot', () => {
  async function createServicesWithoutListeners() {
    const server = createMemoryServer();
    await seedAccount(server, 'other-user', { inventory });
    await seedAccount(server, TEST_ACCOUNT.id);
    const services = createTestServices({ server });
    services.database.subscribeToDocument = () => jest.fn();
    return { server, services };
  }

  test('syncEverything downloads a share that was added meanwhile', async () => {
    const { server, services } = await createServicesWithoutListeners();
    const { session } = launchSession(services);
    await session.sync.requestSync();
    setAccess(server, session.userId, GUEST_ACCESS);

    await session.sync.syncEverything();

    expect(selectOrganizers(session.inventory)).toMatchObject([
      { role: 'guest' },
    ]);
  });

  test('a failed first sync is reported', async () => {
    const { services } = await createServicesWithoutListeners();
    const error = createNetworkError();
    jest.spyOn(services.database, 'getDocument').mockRejectedValue(error);
    const { session } = launchSession(services);

    await session.sync.requestSync();

    expect(session.store.getState().lastSyncError).toBe(error);
  });
});
