import range from 'lodash/range.js';
import {
  copyItem,
  createItem,
  deleteItems,
  restoreItem,
} from '../../../src/store/actions/items.js';
import {
  createOrganizer,
  deleteOrganizer,
  replaceSampleOrganizer,
  saveLayout,
  updateDrawer,
} from '../../../src/store/actions/organizers.js';
import {
  moveStock,
  removePlacements,
} from '../../../src/store/actions/stock.js';
import {
  selectDrawer,
  selectItem,
  selectItemIds,
  selectOrganizer,
} from '../../../src/store/selectors.js';
import {
  adjustStock,
  countStock,
  PLACEMENT,
} from '../../../test/device-edits.js';
import {
  createGridDrawers,
  createInventory,
  getDrawerId,
  ORGANIZER_ID,
} from '../../../test/factories.js';
import { TEST_ACCOUNT } from '../../../test/fake-auth.js';
import { createMemoryServer } from '../../../test/memory-server.js';
import { seedAccount } from '../../../test/server-accounts.js';
import { createTestSession } from '../../../test/test-session.js';

const inventory = createInventory({
  items: [{ name: 'Rivet', stock: { A1: 10, A2: 5 } }],
});

function readStock(session, itemId = 'item-1') {
  const { placements } = selectItem(session.inventory, itemId);
  return Object.fromEntries(
    placements.map(({ drawer, quantity }) => [
      drawer?.address ?? 'Unsorted',
      quantity,
    ]),
  );
}

function moveFromA1(session, toAddress, quantity) {
  const toDrawerId = getDrawerId(toAddress);
  return moveStock(session, [
    { itemId: 'item-1', fromDrawerId: getDrawerId('A1'), toDrawerId, quantity },
  ]);
}

describe.each([
  [
    'a decrement below 0',
    session => adjustStock({ session }, -25),
    { A1: 0, A2: 5 },
  ],
  ['a count', session => countStock({ session }, 3), { A1: 3, A2: 5 }],
  [
    'a partial move',
    session => moveFromA1(session, 'B1', 4),
    { A1: 6, A2: 5, B1: 4 },
  ],
  [
    'a move onto other stock',
    session => moveFromA1(session, 'A2', null),
    { A2: 15 },
  ],
  ['a removal', session => removePlacements(session, [PLACEMENT]), { A2: 5 }],
])('%s', (title, runAction, expectedStock) => {
  test('changes the stock', async () => {
    const { session } = await createTestSession({ inventory });

    runAction(session);
    await session.sync.requestSync();

    expect(readStock(session)).toEqual(expectedStock);
  });

  test('can be undone after it synced', async () => {
    const { session } = await createTestSession({ inventory });
    const { undo } = runAction(session);
    await session.sync.requestSync();

    undo();

    expect(readStock(session)).toEqual({ A1: 10, A2: 5 });
  });
});

test('moves an item that has no placement out of Unsorted', async () => {
  const { session } = await createTestSession({ inventory });
  const { itemId } = createItem(session, { fields: { name: 'Washer' } });

  moveStock(session, [
    {
      itemId,
      fromDrawerId: null,
      toDrawerId: getDrawerId('B1'),
      quantity: null,
    },
  ]);

  expect(readStock(session, itemId)).toEqual({ B1: 0 });
});

test('deletes more items than one group can hold', async () => {
  const { session } = await createTestSession({
    inventory: createInventory({ items: range(401).map(() => ({})) }),
  });

  deleteItems(session, selectItemIds(session.inventory));

  expect(selectItemIds(session.inventory)).toEqual([]);
});

test('restores an item into Unsorted when its organizer was deleted', async () => {
  const { session } = await createTestSession({ inventory });
  deleteItems(session, ['item-1']);
  deleteOrganizer(session, ORGANIZER_ID);

  restoreItem(session, 'item-1');

  expect(readStock(session)).toEqual({ Unsorted: 15 });
});

test('moves the items of a replaced sample organizer to Unsorted', async () => {
  const { session } = await createTestSession({ inventory });

  replaceSampleOrganizer(session, ORGANIZER_ID);

  expect(readStock(session)).toEqual({ Unsorted: 15 });
});

test('queues nothing for an organizer above the plan limit', async () => {
  const { session } = await createTestSession({ inventory, plan: 'free' });

  const result = createOrganizer(session, {
    name: 'Tray',
    rowCount: 2,
    colCount: 2,
    drawers: createGridDrawers(2, 2),
  });

  expect(result.refusal.code).toBe('organizer-limit');
  expect(session.store.getState().pendingCount).toBe(0);
});

test('keeps a label that changed while the layout was being edited', async () => {
  const { session } = await createTestSession({ inventory });
  const baseOrganizer = selectOrganizer(session.inventory, ORGANIZER_ID);
  updateDrawer(session, getDrawerId('A1'), { label: 'Rivets' });

  saveLayout(
    session,
    ORGANIZER_ID,
    { ...baseOrganizer, name: 'Wall cabinet' },
    baseOrganizer,
  );

  expect(selectDrawer(session.inventory, getDrawerId('A1'))).toMatchObject({
    label: 'Rivets',
    organizer: { name: 'Wall cabinet' },
  });
});

test('gives a copy in another member’s drawer to that member', async () => {
  const server = createMemoryServer();
  await seedAccount(server, 'member', {
    inventory: createInventory({ organizers: [{ id: 'tray' }] }),
  });
  const { session } = await createTestSession({
    server,
    inventory,
    access: { ownerIds: [TEST_ACCOUNT.id, 'member'] },
  });

  const { itemId } = copyItem(session, {
    itemId: 'item-1',
    drawerId: getDrawerId('A1', 'tray'),
    quantity: 2,
  });

  expect(selectItem(session.inventory, itemId)).toMatchObject({
    name: 'Rivet',
    ownerId: 'member',
    totalQuantity: 2,
  });
});
