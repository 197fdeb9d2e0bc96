import { buildInventoryChanges } from '../../../dev/seed/inventory-changes.js';
import { createLargeInventory } from '../../../dev/seed/large-inventory.js';
import { createMemoryServer } from '../../../test/memory-server.js';
import { seedAccount } from '../../../test/server-accounts.js';

function describeCabinet(drawers) {
  return {
    organizers: [{ name: 'Cabinet', rowCount: 2, colCount: 2, drawers }],
  };
}

async function commitAndListRecords(description, table) {
  const server = createMemoryServer();
  await seedAccount(server, 'user-1', {
    inventory: buildInventoryChanges(description),
  });
  return server.listDocuments(`inventories/user-1/${table}`, {});
}

test('fills the cells around a merged drawer with blank drawers', async () => {
  const description = describeCabinet({ A1: { label: 'Wide', colSpan: 2 } });

  const drawers = await commitAndListRecords(description, 'drawers');

  expect(drawers.map(drawer => drawer.label).sort()).toEqual(['', '', 'Wide']);
});

test('creates one item for entries with the same name', async () => {
  const description = describeCabinet({
    A1: { items: [{ name: 'M3 nut', quantity: 4 }] },
    B1: { items: [{ name: 'M3 nut', quantity: 3 }] },
  });

  const placements = await commitAndListRecords(description, 'placements');

  expect(placements.map(placement => placement.quantity).sort()).toEqual([
    3, 4,
  ]);
  expect(placements[0].itemId).toBe(placements[1].itemId);
});

test('rejects an unknown categoryName', () => {
  const description = describeCabinet({
    A1: { items: [{ name: 'M3 nut', quantity: 4, categoryName: 'Nuts' }] },
  });

  expect(() => buildInventoryChanges(description)).toThrow('name=Nuts');
});

test('commits itemCount distinct items of a large inventory', async () => {
  const description = createLargeInventory({
    itemCount: 600,
    organizerCount: 2,
  });

  expect(await commitAndListRecords(description, 'items')).toHaveLength(600);
});
