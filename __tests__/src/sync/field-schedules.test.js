import { millisecondsInDay } from 'date-fns/constants';
import { deleteItems } from '../../../src/store/actions/items.js';
import { selectRecord } from '../../../src/store/selectors.js';
import { updateItem } from '../../../test/device-edits.js';
import { createInventory } from '../../../test/factories.js';
import { createHouseholdDevices } from '../../../test/household-devices.js';

const inventory = createInventory({ items: [{ name: 'Nut' }] });

test('keeps concurrent edits to different fields', async () => {
  const { owner, member } = await createHouseholdDevices({ inventory });
  updateItem(member.session, 'item-1', { name: 'Hex nut' });
  updateItem(owner.session, 'item-1', { notes: 'Zinc plated' });

  await owner.syncOnce();
  await member.syncOnce();

  expect(member.getItem()).toMatchObject({
    name: 'Hex nut',
    notes: 'Zinc plated',
  });
});

test('keeps the later rename when the earlier device’s clock is a day fast', async () => {
  const { owner, member } = await createHouseholdDevices({
    inventory,
    memberClockSkewMs: millisecondsInDay,
  });
  updateItem(member.session, 'item-1', { name: 'Earlier name' });
  await owner.syncOnce();
  updateItem(owner.session, 'item-1', { name: 'Later name' });
  await owner.syncOnce();

  await member.syncOnce();

  expect(member.getItem().name).toBe('Later name');
});

test('keeps an edit visible when a pull finishes while it is pending', async () => {
  const { owner, member } = await createHouseholdDevices({ inventory });
  updateItem(owner.session, 'item-1', {
    name: 'Pulled name',
    notes: 'Pulled notes',
  });
  await owner.syncOnce();
  const { database } = member.services;
  const { listDocuments } = database;
  jest.spyOn(database, 'listDocuments').mockImplementationOnce((...args) => {
    updateItem(member.session, 'item-1', { name: 'Pending name' });
    member.services.backend.callFunction.mockRejectedValue(
      new Error('No response'),
    );
    return listDocuments(...args);
  });
  // The sync loop binds its database functions at launch.
  member.restartApp();

  await member.syncOnce();

  expect(member.getItem()).toMatchObject({
    name: 'Pending name',
    notes: 'Pulled notes',
  });
});

test('starts the retention period when a delete syncs, not when it was queued', async () => {
  const { server, member, advanceTime } = await createHouseholdDevices({
    inventory,
  });
  deleteItems(member.session, ['item-1']);
  advanceTime(40 * millisecondsInDay);
  const reconnectedAt = server.dependencies.getNow();

  await member.syncOnce();

  const item = selectRecord(member.session.inventory, 'items', 'item-1');
  expect(item.deletedAt).toBeGreaterThan(reconnectedAt);
});
