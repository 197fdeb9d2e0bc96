import range from 'lodash/range.js';
import { adjustStock } from '../../../test/device-edits.js';
import { createInventory } from '../../../test/factories.js';
import { createHouseholdDevices } from '../../../test/household-devices.js';

const inventory = createInventory({ items: [{ stock: { A1: 10 } }] });

class ProcessKilledError extends Error {}

/** Makes every storage write after the first `allowedWriteCount` fail. */
function limitStorageWrites(storage, allowedWriteCount) {
  let writeCount = 0;
  const spies = ['set', 'remove'].map(method => {
    const write = storage[method];
    return jest.spyOn(storage, method).mockImplementation((...args) => {
      writeCount += 1;
      if (writeCount > allowedWriteCount) {
        throw new ProcessKilledError();
      }
      write(...args);
    });
  });
  return {
    getWriteCount: () => writeCount,
    removeLimit: () => spies.forEach(spy => spy.mockRestore()),
  };
}

/** Runs one sync that pushes two edits and pulls a third, then restarts the app. */
async function interruptSync(allowedWriteCount) {
  const { owner, member } = await createHouseholdDevices({ inventory });
  adjustStock(owner, 100);
  await owner.syncOnce();
  adjustStock(member, 1);
  adjustStock(member, 2);
  const { getWriteCount, removeLimit } = limitStorageWrites(
    member.storage,
    allowedWriteCount,
  );
  // The listeners store the account on connect, outside the sync loop.
  await member
    .syncOnce()
    .catch(error => expect(error).toBeInstanceOf(ProcessKilledError));
  removeLimit();
  member.disconnectNetwork();
  member.restartApp();
  return { member, writeCount: getWriteCount() };
}

test('applies every edit once when the app is killed at any write of a sync', async () => {
  const { writeCount } = await interruptSync(Infinity);

  for (const allowedWriteCount of range(writeCount)) {
    const { member } = await interruptSync(allowedWriteCount);
    expect([13, 113]).toContain(member.getItem().totalQuantity);
    await member.syncOnce();
    expect(member.getItem().totalQuantity).toBe(113);
  }
});

test('does not show an edit that could not be stored', async () => {
  const { member } = await createHouseholdDevices({ inventory });
  limitStorageWrites(member.storage, 0);

  expect(() => adjustStock(member, 1)).toThrow(ProcessKilledError);

  expect(member.getItem().totalQuantity).toBe(10);
});

test('saves at once and counts the edit as pending while the server is silent', async () => {
  const { member } = await createHouseholdDevices({ inventory });
  const requestSent = new Promise(resolve => {
    member.services.backend.callFunction.mockImplementation(
      () => new Promise(() => resolve()),
    );
  });
  member.services.simulate.setOnline(true);
  adjustStock(member, 1);
  await requestSent;

  adjustStock(member, 1);

  expect(member.getItem().totalQuantity).toBe(12);
  expect(member.session.store.getState().pendingCount).toBe(2);
});
