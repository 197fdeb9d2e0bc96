import fc from 'fast-check';
import sortBy from 'lodash/sortBy.js';
import sumBy from 'lodash/sumBy.js';
import { millisecondsInDay, millisecondsInMinute } from 'date-fns/constants';
import {
  selectDrawerSummary,
  selectItems,
  selectOrganizers,
  selectOrganizerSummary,
  selectUnsortedItemIds,
} from '../../../src/store/selectors.js';
import { ORGANIZER_ID } from '../../../test/factories.js';
import { MEMBER_ID, OWNER_ID } from '../../../test/household-devices.js';
import { createMemoryServer } from '../../../test/memory-server.js';
import { seedAccount } from '../../../test/server-accounts.js';
import { createSimulatedDevice } from '../../../test/simulated-device.js';
import {
  COUNTED_ITEM_ID,
  createExpectedState,
  DELETED_ITEM_ID,
  editArbitrary,
  INITIAL_INVENTORY,
  MOVED_ITEM_ID,
} from '../../../test/simulation/edit-steps.js';
import { networkEventArbitrary } from '../../../test/simulation/network-steps.js';

const SEED = 20270109;
const SCHEDULE_COUNT = Number(process.env.SCHEDULE_COUNT ?? 100);
// Unlimited shrinking of a failure outlasts the timeout, which hides the counterexample.
const MAX_SHRINK_COUNT = 100;
const MAX_CLOCK_SKEW_MS = 2 * millisecondsInDay;
const DEVICE_USER_IDS = [OWNER_ID, OWNER_ID, MEMBER_ID];

const stepArbitrary = fc.record({
  runStep: fc.oneof(editArbitrary, editArbitrary, networkEventArbitrary),
  deviceIndex: fc.nat(DEVICE_USER_IDS.length - 1),
  choice: fc.nat(11),
  amount: fc.integer({ min: 1, max: 9 }),
});
const skewArbitrary = fc.integer({
  min: -MAX_CLOCK_SKEW_MS,
  max: MAX_CLOCK_SKEW_MS,
});
const scheduleArbitrary = fc.record({
  steps: fc.array(stepArbitrary, { maxLength: 60, size: 'max' }),
  clockSkews: fc.tuple(...DEVICE_USER_IDS.map(() => skewArbitrary)),
});

function readVisibleState({ session: { inventory } }) {
  const [organizer] = selectOrganizers(inventory);
  return {
    organizer,
    drawerSummaries: organizer.drawers.map(({ id }) =>
      selectDrawerSummary(inventory, id),
    ),
    summary: selectOrganizerSummary(inventory, ORGANIZER_ID),
    unsortedItemIds: selectUnsortedItemIds(inventory),
    items: sortBy(selectItems(inventory), 'id'),
  };
}

async function runSchedule({ steps, clockSkews }) {
  let now = Date.UTC(2027, 0, 1);
  const server = createMemoryServer({ getNow: () => now });
  const access = { ownerIds: [OWNER_ID, MEMBER_ID] };
  await seedAccount(server, OWNER_ID, { access, inventory: INITIAL_INVENTORY });
  await seedAccount(server, MEMBER_ID, { access });
  const devices = await Promise.all(
    DEVICE_USER_IDS.map((userId, index) =>
      createSimulatedDevice({
        server,
        userId,
        getDeviceTime: () => now + clockSkews[index],
      }),
    ),
  );

  const expected = createExpectedState();
  for (const step of steps) {
    now += millisecondsInMinute;
    await step.runStep(devices[step.deviceIndex], expected, step, server);
    // Fills the selector cache, so that a missed invalidation shows as divergence.
    readVisibleState(devices[step.deviceIndex]);
  }
  // The first round pushes every queue; the second pulls the results.
  for (const device of [...devices, ...devices]) {
    await device.syncOnce();
  }
  const newDevice = await createSimulatedDevice({
    server,
    userId: OWNER_ID,
    getDeviceTime: () => now,
  });
  [...devices, newDevice].forEach(device => device.stopApp());
  // Jest retains every spied object, which exhausts the heap in a long run.
  jest.restoreAllMocks();
  return { server, devices, newDevice, expected };
}

/** Serializes without `role`, the one value that differs between users. */
function serializeVisibleState(device) {
  return JSON.stringify(readVisibleState(device), (key, value) =>
    key === 'role' ? undefined : value,
  );
}

function expectConvergence({ devices, newDevice }) {
  for (const device of devices) {
    expect(device.session.store.getState().pendingCount).toBe(0);
    expect(serializeVisibleState(device)).toBe(
      serializeVisibleState(newDevice),
    );
  }
}

function expectEditsAppliedOnce({ newDevice, expected }) {
  expect(newDevice.getItem(MOVED_ITEM_ID)).toMatchObject({
    name: expected.name,
    customFields: expected.customFields,
    totalQuantity: expected.movedTotal,
  });
  expect(newDevice.getItem(COUNTED_ITEM_ID).totalQuantity).toBe(
    expected.countedTotal,
  );
  expect(
    expected.createdItems.map(({ id }) => newDevice.getItem(id)),
  ).toMatchObject(expected.createdItems);
}

function isReported({ device, index }) {
  const { refusals } = device.session.store.getState();
  return refusals.some(refusal => refusal.index === index);
}

function expectAdditionsAppliedOrReported({ server, expected }) {
  const [placement] = server.listDocuments(
    `inventories/${OWNER_ID}/placements`,
    {
      where: [['itemId', '==', DELETED_ITEM_ID]],
    },
  );
  const unreportedAdditions = expected.refusableAdditions.filter(
    addition => !isReported(addition),
  );
  expect(placement.quantity).toBe(sumBy(unreportedAdditions, 'amount'));
}

function expectLayoutsAppliedOrReported({ server, expected }) {
  const drawers = server.listDocuments(`inventories/${OWNER_ID}/drawers`);
  for (const change of expected.layoutChanges) {
    const isApplied = drawers.some(drawer => drawer.label === change.label);
    expect(isReported(change)).toBe(!isApplied);
  }
}

test(
  'three devices converge and apply every edit once under random faults',
  () =>
    fc.assert(
      fc.asyncProperty(
        fc.limitShrink(scheduleArbitrary, MAX_SHRINK_COUNT),
        async schedule => {
          const result = await runSchedule(schedule);
          expectConvergence(result);
          expectEditsAppliedOnce(result);
          expectAdditionsAppliedOrReported(result);
          expectLayoutsAppliedOrReported(result);
        },
      ),
      { seed: SEED, numRuns: SCHEDULE_COUNT },
    ),
  SCHEDULE_COUNT * 1000,
);
