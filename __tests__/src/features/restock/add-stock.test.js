import { randomUUID } from 'node:crypto';
import { createUpsert } from '#domain/changes';
import { getPhotoUrl } from '#domain/photos';
import { addStock } from '../../../../src/features/restock/add-stock.js';
import { selectItem, selectItems } from '../../../../src/store/selectors.js';
import { createInventory, getDrawerId } from '../../../../test/factories.js';
import { createTestSession } from '../../../../test/test-session.js';

const OLD_DATE = '2027-02-01';
const NEW_DATE = '2029-02-01';
const DATED_ITEM = {
  name: 'Epoxy',
  expiresOn: OLD_DATE,
  minQuantity: 10,
  stock: { A1: 4, A2: 3 },
};

async function listSyncedItems(session) {
  await session.sync.requestSync();
  return selectItems(session.inventory);
}

async function restockItem(fields, purchase, extraChangeLists = []) {
  const { session } = await createTestSession({
    inventory: [...createInventory({ items: [fields] }), ...extraChangeLists],
  });
  const { undo } = addStock(session, selectItem(session.inventory, 'item-1'), {
    drawerId: getDrawerId('A1'),
    quantity: 20,
    expiresOn: NEW_DATE,
    oldStockAction: 'separate',
    ...purchase,
  });
  return { session, undo, items: await listSyncedItems(session) };
}

test('adds undated stock to the chosen drawer', async () => {
  const { items } = await restockItem(
    { stock: { A1: 4, A2: 3 } },
    { drawerId: getDrawerId('A2'), expiresOn: null },
  );

  expect(items).toMatchObject([
    { placements: [{ quantity: 4 }, { quantity: 23 }] },
  ]);
});

test('takes the new date when no old stock remains', async () => {
  const { items } = await restockItem({ ...DATED_ITEM, stock: { A1: 0 } });

  expect(items).toMatchObject([{ totalQuantity: 20, expiresOn: NEW_DATE }]);
});

test('adds stock of the same date to the same item', async () => {
  const { items } = await restockItem(DATED_ITEM, { expiresOn: OLD_DATE });

  expect(items).toMatchObject([{ totalQuantity: 27, expiresOn: OLD_DATE }]);
});

test('keeps both dates with a separate item', async () => {
  const { items } = await restockItem(DATED_ITEM);

  expect(items).toMatchObject([
    { name: 'Epoxy', totalQuantity: 7, expiresOn: OLD_DATE },
    { name: 'Epoxy', totalQuantity: 20, expiresOn: NEW_DATE },
  ]);
});

test('copies the photos to a separate item', async () => {
  const photo = {
    itemId: 'item-1',
    url: getPhotoUrl(randomUUID()),
    position: 0,
  };

  const { items } = await restockItem(DATED_ITEM, {}, [
    [createUpsert('itemPhotos', 'photo-1', photo)],
  ]);

  expect(items.map(item => item.photos.length)).toEqual([1, 1]);
});

test.each([
  [3, [7, 3]],
  [20, [null, 10]],
])(
  'divides a minimum of 10 after buying %i as %j',
  async (quantity, expectedMinimums) => {
    const { items } = await restockItem(DATED_ITEM, { quantity });

    expect(items.map(item => item.minQuantity)).toEqual(expectedMinimums);
  },
);

test.each([
  [NEW_DATE, OLD_DATE],
  ['2027-01-15', '2027-01-15'],
])(
  'combines stock dated %s under the earlier date',
  async (expiresOn, expectedDate) => {
    const { items } = await restockItem(DATED_ITEM, {
      expiresOn,
      oldStockAction: 'combine',
    });

    expect(items).toMatchObject([
      { totalQuantity: 27, expiresOn: expectedDate },
    ]);
  },
);

test('discards the old stock from every drawer', async () => {
  const { items } = await restockItem(DATED_ITEM, {
    oldStockAction: 'discard',
  });

  expect(items).toMatchObject([{ totalQuantity: 20, expiresOn: NEW_DATE }]);
});

test.each(['separate', 'combine', 'discard'])(
  'undoes a restock with oldStockAction %s',
  async oldStockAction => {
    const { session, undo } = await restockItem(DATED_ITEM, { oldStockAction });

    undo();

    expect(await listSyncedItems(session)).toMatchObject([
      {
        expiresOn: OLD_DATE,
        minQuantity: 10,
        placements: [{ quantity: 4 }, { quantity: 3 }],
      },
    ]);
  },
);
