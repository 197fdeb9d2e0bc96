import { createUpsert } from '#domain/changes';
import {
  ALERT_DEBOUNCE_MS,
  startAlertScheduler,
} from '../../../../src/jobs/alerts/alert-scheduler.js';
import { deleteItems } from '../../../../src/store/actions/items.js';
import { updatePreferences } from '../../../../src/store/actions/preferences.js';
import { setQuantity } from '../../../../src/store/actions/stock.js';
import { updateItem } from '../../../../test/device-edits.js';
import { createInventory, getDrawerId } from '../../../../test/factories.js';
import { commitChangeLists } from '../../../../test/server-accounts.js';
import {
  createTestSession,
  launchSession,
} from '../../../../test/test-session.js';

const DATED_ITEM = { name: 'Epoxy', expiresOn: '2027-03-01' };
const STOCKED_ITEM = { name: 'M3 nut', minQuantity: 10, stock: { A1: 10 } };

beforeEach(() => jest.useFakeTimers({ now: new Date(2027, 0, 10, 12) }));
afterEach(() => jest.useRealTimers());

function runScheduler() {
  return jest.advanceTimersByTimeAsync(ALERT_DEBOUNCE_MS);
}

async function startScheduler(item, configureNotifications) {
  const context = await createTestSession({
    inventory: createInventory({ items: [item] }),
  });
  const { notifications } = context.services;
  configureNotifications?.(notifications);
  const stopScheduler = startAlertScheduler(context.session);
  await runScheduler();
  return { ...context, notifications, stopScheduler };
}

async function applyQuantities(session, quantities) {
  for (const quantity of quantities) {
    setQuantity(session, {
      itemId: 'item-1',
      drawerId: getDrawerId('A1'),
      quantity,
    });
    await runScheduler();
  }
}

describe('permission', () => {
  test('is not requested without a minimum or a date', async () => {
    const { notifications } = await startScheduler({});

    expect(notifications.requestPermission).not.toHaveBeenCalled();
  });

  test('is requested when a sync brings the first minimum', async () => {
    const { notifications, server, session } = await startScheduler({});

    await commitChangeLists(server, session.userId, [
      [createUpsert('items', 'item-1', { minQuantity: 1 })],
    ]);
    await session.sync.requestSync();
    await runScheduler();

    expect(notifications.requestPermission).toHaveBeenCalledTimes(1);
  });

  test('is requested exactly once when the system reports it denied', async () => {
    const { notifications, session } = await startScheduler(
      DATED_ITEM,
      ({ getPermission, requestPermission }) => {
        getPermission.mockResolvedValue('denied');
        requestPermission.mockResolvedValue('denied');
      },
    );

    await applyQuantities(session, [2]);

    expect(notifications.requestPermission).toHaveBeenCalledTimes(1);
  });
});

describe('expiry alerts', () => {
  test('follow a changed date', async () => {
    const { notifications, session } = await startScheduler(DATED_ITEM);

    updateItem(session, 'item-1', { expiresOn: '2027-01-20' });
    await runScheduler();

    expect(await notifications.listScheduled()).toMatchObject([
      { timestamp: new Date(2027, 0, 20, 9).getTime() },
    ]);
  });

  test('are cancelled with their item', async () => {
    const { notifications, session } = await startScheduler(DATED_ITEM);

    deleteItems(session, ['item-1']);
    await runScheduler();

    expect(await notifications.listScheduled()).toEqual([]);
  });

  test('are not scheduled again after an unrelated edit', async () => {
    const { notifications, session } = await startScheduler(DATED_ITEM);

    await applyQuantities(session, [2]);

    expect(notifications.schedule).toHaveBeenCalledTimes(2);
  });

  test('are refilled on foreground', async () => {
    const { notifications, services } = await startScheduler(DATED_ITEM);
    await notifications.cancelAll();

    services.simulate.setAppState('active');
    await runScheduler();

    expect(await notifications.listScheduled()).toHaveLength(2);
  });

  test('lose their item names when app lock is enabled', async () => {
    const { notifications, session } = await startScheduler(DATED_ITEM);

    updatePreferences(session, { appLock: true });
    await runScheduler();

    expect(await notifications.listScheduled()).toMatchObject([
      { body: 'Expiring in 30 days: 1 item' },
      { body: 'Expiring today: 1 item' },
    ]);
  });

  test('are not scheduled by a pass that outlives the job', async () => {
    const { notifications, services, stopScheduler } =
      await startScheduler(DATED_ITEM);
    await notifications.cancelAll();
    notifications.getPermission.mockImplementationOnce(async () => {
      stopScheduler();
      return 'granted';
    });

    services.simulate.setAppState('active');
    await runScheduler();

    expect(await notifications.listScheduled()).toEqual([]);
  });
});

describe('the low-stock alert', () => {
  test('is shown once while the item stays low', async () => {
    const { notifications, session } = await startScheduler(STOCKED_ITEM);

    await applyQuantities(session, [7, 6]);

    expect(notifications.show.mock.calls).toMatchObject([
      [{ body: 'M3 nut: 7 of 10 left' }],
    ]);
  });

  test('is shown for the minimum that caused the permission request', async () => {
    const { notifications, session } = await startScheduler({
      name: 'M3 nut',
      stock: { A1: 7 },
    });

    updateItem(session, 'item-1', { minQuantity: 10 });
    await runScheduler();

    expect(notifications.show.mock.calls).toMatchObject([
      [{ body: 'M3 nut: 7 of 10 left' }],
    ]);
  });

  test('is shown again after the item was restocked', async () => {
    const { notifications, session } = await startScheduler(STOCKED_ITEM);

    await applyQuantities(session, [7, 10, 7]);

    expect(notifications.show).toHaveBeenCalledTimes(2);
  });

  test('is not repeated after a restart', async () => {
    const { notifications, services, session, stopScheduler } =
      await startScheduler(STOCKED_ITEM);
    await applyQuantities(session, [7]);
    stopScheduler();

    startAlertScheduler(launchSession(services).session);
    await runScheduler();

    expect(notifications.show).toHaveBeenCalledTimes(1);
  });

  test('is not shown for an item that was low before sign-in', async () => {
    const { notifications } = await startScheduler({ minQuantity: 5 });

    expect(notifications.show).not.toHaveBeenCalled();
  });

  test('names no item when app lock is enabled', async () => {
    const { notifications, session } = await startScheduler(STOCKED_ITEM);
    updatePreferences(session, { appLock: true });

    await applyQuantities(session, [7]);

    expect(notifications.show.mock.calls).toMatchObject([
      [{ title: 'Running low', body: 'Time to restock 1 item' }],
    ]);
  });
});
