import range from 'lodash/range.js';
import { selectItemIds } from '../../../src/store/selectors.js';
import { createSession } from '../../../src/store/session.js';
import { createInventory } from '../../../test/factories.js';
import { TEST_ACCOUNT } from '../../../test/fake-auth.js';
import { createMemoryServer } from '../../../test/memory-server.js';
import { seedAccount, setAccess } from '../../../test/server-accounts.js';
import {
  createTestServices,
  launchSession,
} from '../../../test/test-session.js';

// With their placements these items fill two journal pages, which take six steps.
const ITEM_COUNT = 300;
const STEP_COUNT = 6;
const userId = TEST_ACCOUNT.id;

let server;

beforeAll(async () => {
  server = createMemoryServer();
  const items = range(ITEM_COUNT).map(() => ({ name: 'Rivet' }));
  await seedAccount(server, 'other-user', {
    inventory: createInventory({ items }),
  });
});

/** Pulls a member's inventory and calls `interruptPull` between two steps of storing it. */
async function runInterruptedPull(completedStepCount, interruptPull) {
  await seedAccount(server, userId, {
    access: { ownerIds: [userId, 'other-user'] },
  });
  const services = createTestServices({ server });
  const { session, stopSync } = launchSession(services);
  const { journal } = session.storage;
  const { runNextStep } = journal;
  const stepSpy = jest.spyOn(journal, 'runNextStep').mockImplementation(() => {
    runNextStep();
    if (stepSpy.mock.calls.length === completedStepCount) {
      setTimeout(() => interruptPull(stopSync), 0);
    }
  });
  await session.sync.requestSync();
  stopSync();
  return { services, stepCount: stepSpy.mock.calls.length };
}

test.each([
  [1, 0],
  [2, 0],
  [3, ITEM_COUNT],
  [4, ITEM_COUNT],
  [5, ITEM_COUNT],
])(
  'a launch after %i steps of storing a pull shows %i items',
  async (completedStepCount, expectedCount) => {
    const { services, stepCount } = await runInterruptedPull(
      completedStepCount,
      stopSync => stopSync(),
    );

    const { inventory } = createSession({ userId, services });

    expect(stepCount).toBe(completedStepCount);
    expect(selectItemIds(inventory)).toHaveLength(expectedCount);
  },
);

test.each(range(1, STEP_COUNT))(
  'losing access after %i steps leaves no record on the device',
  async completedStepCount => {
    const { services } = await runInterruptedPull(completedStepCount, () =>
      setAccess(server, userId, {}),
    );

    const storage = services.openStorage(`user-${userId}`);

    expect(storage.getAllKeys().map(storage.getString).join()).not.toContain(
      'Rivet',
    );
  },
);
