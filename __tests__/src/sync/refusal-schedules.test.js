import { createItem, deleteItems } from '../../../src/store/actions/items.js';
import { createOrganizer } from '../../../src/store/actions/organizers.js';
import { moveStock } from '../../../src/store/actions/stock.js';
import { selectOrganizer } from '../../../src/store/selectors.js';
import { adjustStock, updateItem } from '../../../test/device-edits.js';
import {
  createGridDrawers,
  createInventory,
  getDrawerId,
} from '../../../test/factories.js';
import {
  createHouseholdDevices,
  MEMBER_ID,
  OWNER_ID,
} from '../../../test/household-devices.js';
import { setAccess, setPlan } from '../../../test/server-accounts.js';

const inventory = createInventory({
  items: [{ name: 'Nut', stock: { A1: 10 } }],
});

function addSecondOrganizer({ session }) {
  const layout = { rowCount: 2, colCount: 2, drawers: createGridDrawers(2, 2) };
  const { organizerId } = createOrganizer(session, { name: 'Tray', ...layout });
  return selectOrganizer(session.inventory, organizerId);
}

function listRefusalCodes({ session }) {
  return session.store.getState().refusals.map(({ refusal }) => refusal.code);
}

test('moves the items of an organizer refused after a downgrade to Unsorted', async () => {
  const { server, owner } = await createHouseholdDevices({ inventory });
  const organizer = addSecondOrganizer(owner);
  const { itemId } = createItem(owner.session, {
    fields: { name: 'Rivet' },
    placements: [{ drawerId: organizer.drawers[0].id, quantity: 7 }],
  });
  setPlan(server, OWNER_ID, 'free');

  await owner.syncOnce();

  expect(listRefusalCodes(owner)).toEqual(['organizer-limit']);
  expect(selectOrganizer(owner.session.inventory, organizer.id)).toBeNull();
  expect(owner.getItem(itemId).placements).toMatchObject([
    { drawerId: null, quantity: 7 },
  ]);
});

test('syncs an edit that was queued before a downgrade', async () => {
  const { server, owner, member } = await createHouseholdDevices({ inventory });
  adjustStock(owner, 1);
  setPlan(server, OWNER_ID, 'free');

  await owner.syncOnce();
  await member.syncOnce();

  expect(member.getItem().totalQuantity).toBe(11);
});

test('reports a refusal after two lost responses', async () => {
  const { server, owner } = await createHouseholdDevices({ inventory });
  addSecondOrganizer(owner);
  setPlan(server, OWNER_ID, 'free');
  await owner.syncWithLostResponses();
  await owner.syncWithLostResponses();

  await owner.syncOnce();

  expect(listRefusalCodes(owner)).toEqual(['organizer-limit']);
});

test('keeps a refusal across a restart', async () => {
  const { server, owner } = await createHouseholdDevices({ inventory });
  addSecondOrganizer(owner);
  setPlan(server, OWNER_ID, 'free');
  await owner.syncOnce();

  owner.restartApp();

  expect(listRefusalCodes(owner)).toEqual(['organizer-limit']);
});

test('syncs a removed member’s own edit behind a refused one', async () => {
  const memberInventory = createInventory({
    organizers: [],
    items: [{ id: 'own-item', stock: {} }],
  });
  const { server, member } = await createHouseholdDevices({
    inventory,
    memberInventory,
  });
  updateItem(member.session, 'item-1', { name: 'Refused name' });
  updateItem(member.session, 'own-item', { name: 'Accepted name' });
  setAccess(server, MEMBER_ID, {});

  await member.syncOnce();

  expect(listRefusalCodes(member)).toEqual(['access-denied']);
  expect(
    server.getDocument(`inventories/${MEMBER_ID}/items/own-item`).name,
  ).toBe('Accepted name');
});

test('moves the other items of a bulk move and reports the one that was deleted', async () => {
  const { owner, member } = await createHouseholdDevices({
    inventory: createInventory({ items: [{ name: 'Nut' }, { name: 'Bolt' }] }),
  });
  const moves = ['item-1', 'item-2'].map(itemId => ({
    itemId,
    fromDrawerId: getDrawerId('A1'),
    toDrawerId: getDrawerId('B1'),
    quantity: null,
  }));
  moveStock(member.session, moves);
  deleteItems(owner.session, ['item-1']);
  await owner.syncOnce();

  await member.syncOnce();

  expect(member.session.store.getState().refusals).toMatchObject([
    { description: 'Move “Nut”', refusal: { code: 'record-deleted' } },
  ]);
  expect(member.getItem('item-2').placements[0].drawer.address).toBe('B1');
});
