import { createDelete } from '#domain/changes';
import { readSharedOrganizer } from '../../../../functions/src/sharing/shared-organizer.js';
import { A1, buildMerge, ITEM_ID } from '../../../../test/domain-inventory.js';
import {
  createInventory,
  getQrCode,
  ORGANIZER_ID,
} from '../../../../test/factories.js';
import { createMemoryServer } from '../../../../test/memory-server.js';
import {
  commitChangeLists,
  seedAccount,
} from '../../../../test/server-accounts.js';

const INVENTORY = createInventory({
  organizers: [{ labels: { A1: 'Nuts' } }, { name: 'Private safe' }],
  categories: [{ name: 'Fasteners' }, { name: 'Private category' }],
  items: [
    {
      name: 'M3 nut',
      categoryId: 'category-1',
      minQuantity: 50,
      stock: { A1: 4, Unsorted: 30 },
    },
    {
      name: 'Private item',
      categoryId: 'category-2',
      organizerId: 'organizer-2',
    },
  ],
});

let server;

async function readGuestRecords() {
  const { records } = await readSharedOrganizer(server.dependencies, {
    ownerId: 'owner',
    organizerId: ORGANIZER_ID,
  });
  return records;
}

beforeEach(async () => {
  server = createMemoryServer();
  await seedAccount(server, 'owner', { inventory: INVENTORY });
});

test('returns the organizer with its items and their categories', async () => {
  expect(await readGuestRecords()).toMatchObject({
    organizers: [{ name: 'Bench cabinet' }],
    items: [{ name: 'M3 nut' }],
    categories: [{ name: 'Fasteners' }],
  });
});

test('returns nothing of another organizer', async () => {
  expect(JSON.stringify(await readGuestRecords())).not.toMatch(
    /Private|organizer-2/,
  );
});

test('omits an item’s other placements and its minimum', async () => {
  expect(await readGuestRecords()).toMatchObject({
    items: [{ minQuantity: null }],
    placements: [{ drawerId: A1, quantity: 4 }],
  });
});

test('omits a field that is not on the allow-list', async () => {
  const path = `inventories/owner/items/${ITEM_ID}`;
  server.setDocument(path, { ...server.getDocument(path), purchasePrice: 3 });

  const { items } = await readGuestRecords();

  expect(items[0]).not.toHaveProperty('purchasePrice');
});

test('omits a deleted item and its placement', async () => {
  await commitChangeLists(server, 'owner', [[createDelete('items', ITEM_ID)]]);

  expect(await readGuestRecords()).toMatchObject({ items: [], placements: [] });
});

test('keeps the code and position of a replaced drawer, without its label', async () => {
  await commitChangeLists(server, 'owner', [buildMerge()]);

  const { drawers } = await readGuestRecords();

  expect(drawers.find(({ id }) => id === A1)).toMatchObject({
    qrCode: getQrCode('A1'),
    row: 0,
    col: 0,
    label: '',
  });
});

test('returns no record of a deleted organizer', async () => {
  await commitChangeLists(server, 'owner', [
    [createDelete('organizers', ORGANIZER_ID)],
  ]);

  expect(Object.values(await readGuestRecords()).flat()).toEqual([]);
});
