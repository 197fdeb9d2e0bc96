import range from 'lodash/range.js';
import { createDelete, createUpsert } from '#domain/changes';
import { getPlacementId } from '#domain/placements';
import {
  A1,
  buildAdjustment,
  ITEM_ID,
} from '../../../../test/domain-inventory.js';
import { createInventory } from '../../../../test/factories.js';
import { createMemoryServer } from '../../../../test/memory-server.js';
import {
  commitChangeLists,
  seedAccount,
  setAccess,
} from '../../../../test/server-accounts.js';

const NOW = 1_000_000;
const INCREMENT = buildAdjustment(A1, 1);
const INVALID_CHANGES = [createUpsert('items', ITEM_ID, { name: '' })];

let server;

/** `changesBySequence` is `{ [sequence]: changes }`. */
function sendGroups(
  changesBySequence,
  { userId = 'owner', queueId = 'queue-1', updatedAt = NOW } = {},
) {
  const groups = Object.entries(changesBySequence).map(
    ([sequence, changes]) => ({
      sequence: Number(sequence),
      updatedAt,
      changes,
    }),
  );
  return server.commitChanges(userId, { ownerId: 'owner', queueId, groups });
}

const getRevision = () => server.getDocument('inventories/owner').revision;
const getPlacement = () =>
  server.getDocument(
    `inventories/owner/placements/${getPlacementId(ITEM_ID, A1)}`,
  );

beforeEach(async () => {
  server = createMemoryServer({ getNow: () => NOW });
  await seedAccount(server, 'owner', {
    inventory: createInventory({ items: [{ stock: { A1: 10 } }] }),
  });
});

test('applies a repeated group once', async () => {
  await sendGroups({ 1: INCREMENT });
  await sendGroups({ 1: INCREMENT, 2: INCREMENT });

  expect(getPlacement().quantity).toBe(12);
});

test('applies a group once when its duplicate arrives at the same time', async () => {
  await Promise.all([
    sendGroups({ 1: INCREMENT }),
    sendGroups({ 1: INCREMENT }),
  ]);

  expect(getPlacement().quantity).toBe(11);
});

test('tracks the sequence of each queue separately', async () => {
  await sendGroups({ 1: INCREMENT });
  await sendGroups({ 1: INCREMENT }, { queueId: 'queue-2' });

  expect(getPlacement().quantity).toBe(12);
});

test('copies the incremented revision to each written record', async () => {
  const expectedRevision = getRevision() + 1;

  await sendGroups({ 1: INCREMENT, 2: INCREMENT });

  expect([getRevision(), getPlacement().revision]).toEqual([
    expectedRevision,
    expectedRevision,
  ]);
});

test('applies the groups after a refused one', async () => {
  const response = await sendGroups({ 1: INVALID_CHANGES, 2: INCREMENT });

  expect(response).toMatchObject({
    lastSequence: 2,
    refusals: [{ sequence: 1, code: 'invalid-change' }],
  });
  expect(getPlacement().quantity).toBe(11);
});

test('repeats a refusal while requests still include its sequence', async () => {
  await sendGroups({ 1: INVALID_CHANGES });
  await sendGroups({ 1: INVALID_CHANGES, 2: INCREMENT });

  const { refusals } = await sendGroups({ 1: INVALID_CHANGES, 2: INCREMENT });

  expect(refusals).toMatchObject([{ sequence: 1 }]);
});

test('drops a refusal once a request starts above its sequence', async () => {
  await sendGroups({ 1: INVALID_CHANGES });

  const { refusals } = await sendGroups({ 2: INCREMENT });

  expect(refusals).toEqual([]);
});

test('clamps a future timestamp to the server time', async () => {
  await sendGroups({ 1: INCREMENT }, { updatedAt: NOW + 60_000 });

  expect(getPlacement().updatedAt).toBe(NOW);
});

test('returns the server time without a commit when groups is empty', async () => {
  const revision = getRevision();

  const response = await sendGroups({});

  expect(response.serverTime).toBe(NOW);
  expect(getRevision()).toBe(revision);
});

test('refuses a stranger without changing the revision', async () => {
  const revision = getRevision();

  const { refusals } = await sendGroups(
    { 1: INCREMENT },
    { userId: 'stranger' },
  );

  expect(refusals).toEqual([{ sequence: 1, code: 'access-denied' }]);
  expect(getRevision()).toBe(revision);
});

test('acknowledges a group that was applied before its member was removed', async () => {
  setAccess(server, 'member', { ownerIds: ['member', 'owner'] });
  await sendGroups({ 1: INCREMENT }, { userId: 'member' });
  setAccess(server, 'member', { ownerIds: ['member'] });

  const { refusals } = await sendGroups(
    { 1: INCREMENT, 2: INCREMENT },
    { userId: 'member' },
  );

  expect(refusals).toEqual([{ sequence: 2, code: 'access-denied' }]);
});

test('loads the targets of a large group in one round trip', async () => {
  const items = range(100).map(index => ({ id: `bulk-${index}` }));
  await commitChangeLists(
    server,
    'owner',
    createInventory({ organizers: [], items }),
  );
  const getDocuments = jest.spyOn(
    server.dependencies.documentStore,
    'getDocuments',
  );

  await sendGroups({ 1: items.map(({ id }) => createDelete('items', id)) });

  const inventoryReads = getDocuments.mock.calls.filter(([paths]) =>
    paths[0].startsWith('inventories/'),
  );
  expect(inventoryReads).toHaveLength(1);
});
