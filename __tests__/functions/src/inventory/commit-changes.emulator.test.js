import range from 'lodash/range.js';
import {
  createQuantityAdjustment,
  createQuantityCount,
  createUpsert,
  MAX_BATCH_CHANGE_COUNT,
} from '#domain/changes';
import { getPlacementId } from '#domain/placements';
import { callFunction } from '../../../../dev/emulator-requests.js';
import {
  buildOrganizer,
  commitAs,
  createTestUser,
  firestore,
  readDocument,
  seedOrganizer,
} from '../../../../test/emulator.js';

async function countRecords({ userId }, table) {
  const { size } = await firestore
    .collection(`inventories/${userId}/${table}`)
    .get();
  return size;
}

async function readQuantity({ userId }, { itemId, drawerId }) {
  const placement = await readDocument(
    `inventories/${userId}/placements/${getPlacementId(itemId, drawerId)}`,
  );
  return placement.quantity;
}

test('a direct HTTP call cannot exceed the organizer limit', async () => {
  const user = await createTestUser({ plan: 'free' });
  await seedOrganizer(user);

  const { refusals } = await callFunction(user, 'commitChanges', {
    ownerId: user.userId,
    queueId: 'queue-1',
    organizerLimit: 25,
    groups: [
      { sequence: 1, updatedAt: Date.now(), changes: buildOrganizer().changes },
    ],
  });

  expect(refusals).toEqual([
    { sequence: 1, code: 'organizer-limit', organizerLimit: 1 },
  ]);
  expect(await countRecords(user, 'organizers')).toBe(1);
});

test.each([
  ['free', 2, 1],
  ['standard', 7, 5],
])(
  'on the %s plan, %i concurrent creations store %i',
  async (plan, callCount, expectedCount) => {
    const user = await createTestUser({ plan });

    await Promise.all(
      range(callCount).map(() => commitAs(user, buildOrganizer().changes)),
    );

    expect(await countRecords(user, 'organizers')).toBe(expectedCount);
  },
);

test('20 concurrent increments of one placement give 20', async () => {
  const user = await createTestUser();
  const { itemId, drawerIds } = await seedOrganizer(user);
  const placement = { itemId, drawerId: drawerIds[1] };

  await Promise.all(
    range(20).map(() =>
      commitAs(user, [createQuantityAdjustment({ ...placement, delta: 1 })]),
    ),
  );

  expect(await readQuantity(user, placement)).toBe(20);
});

test('a delayed count reapplies a newer delta from the stored history', async () => {
  const user = await createTestUser();
  const { itemId, drawerIds } = await seedOrganizer(user, { updatedAt: 1000 });
  const placement = { itemId, drawerId: drawerIds[0] };

  await commitAs(
    user,
    [createQuantityAdjustment({ ...placement, delta: -3 })],
    { updatedAt: 3000 },
  );
  await commitAs(user, [createQuantityCount({ ...placement, quantity: 20 })], {
    updatedAt: 2000,
  });

  expect(await readQuantity(user, placement)).toBe(17);
});

test('commits a full batch', async () => {
  const user = await createTestUser();
  const itemIds = range(MAX_BATCH_CHANGE_COUNT / 2).map(
    index => `item-${index}`,
  );

  await commitAs(
    user,
    itemIds.flatMap(itemId => [
      createUpsert('items', itemId, {
        name: itemId,
        customFields: { 'Size (in.) / `x`': 1 },
      }),
      createQuantityCount({ itemId, drawerId: null, quantity: 1 }),
    ]),
  );

  expect(await countRecords(user, 'placements')).toBe(itemIds.length);
});
