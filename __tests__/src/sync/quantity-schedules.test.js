import { millisecondsInDay } from 'date-fns/constants';
import { createItem } from '../../../src/store/actions/items.js';
import {
  moveStock,
  removePlacements,
} from '../../../src/store/actions/stock.js';
import {
  adjustStock,
  countStock,
  findDrawer,
  mergeDrawers,
  PLACEMENT,
} from '../../../test/device-edits.js';
import { createInventory, getDrawerId } from '../../../test/factories.js';
import { createHouseholdDevices } from '../../../test/household-devices.js';

function createDevices({ stock = { A1: 10 }, ...options } = {}) {
  return createHouseholdDevices({
    inventory: createInventory({ items: [{ stock }] }),
    ...options,
  });
}

function getTotal(device) {
  return device.getItem().totalQuantity;
}

function recordShownTotals(device) {
  const totals = new Set();
  device.session.inventory.subscribe(() => totals.add(getTotal(device)));
  return totals;
}

test('counts the offline decrements of two devices', async () => {
  const { owner, member } = await createDevices();
  adjustStock(member, -2);
  adjustStock(owner, -3);

  await member.syncOnce();
  await owner.syncOnce();
  await member.syncOnce();

  expect([member, owner].map(getTotal)).toEqual([5, 5]);
});

test('applies a decrement once when its response is lost', async () => {
  const { member } = await createDevices();
  const shownTotals = recordShownTotals(member);
  adjustStock(member, -2);

  await member.syncWithLostResponses();
  await member.syncOnce();

  expect([...shownTotals]).toEqual([8]);
  expect(member.session.store.getState().pendingCount).toBe(0);
});

test('applies a decrement once when its drawer is merged before the retry', async () => {
  const { owner, member } = await createDevices();
  const shownTotals = recordShownTotals(member);
  adjustStock(member, -2);
  await member.syncWithLostResponses();
  mergeDrawers(owner, 'A1', 'A2');
  await owner.syncOnce();

  await member.syncOnce();

  expect([...shownTotals]).toEqual([8]);
  expect(member.getItem().placements[0].drawer.colSpan).toBe(2);
});

test('converges when the earlier commit gets the later response', async () => {
  const { owner, member } = await createDevices();
  adjustStock(member, -2);
  adjustStock(owner, -3);

  await member.syncWithDelayedResponse(owner.syncOnce);

  expect([member, owner].map(getTotal)).toEqual([5, 5]);
});

test('reapplies a newer decrement on top of an offline count', async () => {
  const { owner, member } = await createDevices();
  countStock(member, 20);
  adjustStock(owner, -3);
  await owner.syncOnce();

  await member.syncOnce();

  expect(getTotal(member)).toBe(17);
});

test('keeps the total when two devices move the same stock', async () => {
  const { owner, member } = await createDevices();
  const move = {
    itemId: 'item-1',
    fromDrawerId: getDrawerId('A1'),
    toDrawerId: getDrawerId('A2'),
    quantity: 10,
  };
  moveStock(member.session, [move]);
  moveStock(owner.session, [move]);

  await member.syncOnce();
  await owner.syncOnce();

  expect(getTotal(owner)).toBe(10);
});

test('forwards the difference of a count in a drawer that was merged', async () => {
  const { owner, member } = await createDevices({ stock: { A1: 5, A2: 100 } });
  mergeDrawers(owner, 'A1', 'A2');
  await owner.syncOnce();
  countStock(member, 4);

  await member.syncOnce();

  expect(getTotal(member)).toBe(104);
});

test('starts from 0 when stock is added to a removed placement', async () => {
  const { member } = await createDevices();
  removePlacements(member.session, [PLACEMENT]);
  adjustStock(member, 1);

  await member.syncOnce();

  expect(getTotal(member)).toBe(1);
});

test('applies new edits of a device that was restored from a backup', async () => {
  const { member } = await createDevices();
  const { storage } = member;
  const backup = storage.getAllKeys().map(key => [key, storage.getString(key)]);
  adjustStock(member, 1);
  await member.syncOnce();
  storage.clearAll();
  backup.forEach(([key, value]) => storage.set(key, value));
  member.restartApp();

  adjustStock(member, 5);
  await member.syncOnce();

  expect(getTotal(member)).toBe(16);
});

test('reports an overlapping merge and moves its stock to Unsorted', async () => {
  const { owner, member } = await createDevices();
  mergeDrawers(owner, 'A1', 'A2');
  await owner.syncOnce();
  mergeDrawers(member, 'A2', 'A3');
  const { id: drawerId } = findDrawer(member, 'A2');
  const { itemId } = createItem(member.session, {
    ownerId: owner.session.userId,
    fields: { name: 'Rivet' },
    placements: [{ drawerId, quantity: 50 }],
  });

  await member.syncOnce();

  expect(member.session.store.getState().refusals).toMatchObject([
    {
      description: 'Change the layout of “Bench cabinet”',
      refusal: { code: 'layout-conflict' },
    },
  ]);
  expect(member.getItem(itemId).placements).toMatchObject([
    { drawerId: null, quantity: 50 },
  ]);
});

test('applies a later decrement from a device whose clock is a day slow', async () => {
  const { owner, member } = await createDevices({
    stock: { A1: 30 },
    memberClockSkewMs: -millisecondsInDay,
  });
  countStock(owner, 10);
  await owner.syncOnce();
  adjustStock(member, -2);

  await member.syncOnce();

  expect(getTotal(member)).toBe(8);
});

test('applies a later decrement after the clock was set back offline', async () => {
  const { owner, member, setMemberClockSkew } = await createDevices();
  setMemberClockSkew(-millisecondsInDay);
  countStock(owner, 20);
  await owner.syncOnce();
  adjustStock(member, -2);

  await member.syncOnce();

  expect(getTotal(member)).toBe(18);
});

test('keeps the order of a device’s edits when its clock is corrected between them', async () => {
  const { member, setMemberClockSkew } = await createDevices();
  setMemberClockSkew(-millisecondsInDay);
  countStock(member, 20);
  setMemberClockSkew(0);
  adjustStock(member, -2);

  await member.syncOnce();

  expect(getTotal(member)).toBe(18);
});
