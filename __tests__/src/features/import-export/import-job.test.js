import range from 'lodash/range.js';
import {
  endImportJob,
  runImportSlice,
} from '../../../../src/features/import-export/job/import-job.js';
import { deleteItems } from '../../../../src/store/actions/items.js';
import { adjustQuantity } from '../../../../src/store/actions/stock.js';
import { createInventory, getDrawerId } from '../../../../test/factories.js';
import {
  finishImport,
  importText,
  listStock,
  startImport,
} from '../../../../test/imports.js';
import {
  createTestSession,
  launchSession,
} from '../../../../test/test-session.js';

const NAMES = range(100, 160).map(number => `Part ${number}`);
const ORDER_TEXT = ['name,qty', ...NAMES.map(name => `${name},5`)].join('\n');

/** Ends the process, as far as storage can tell, after `writeCount` more writes. */
function failStorageAfter(session, writeCount) {
  const { writeValue } = session.storage;
  let remainingCount = writeCount;
  session.storage.writeValue = (key, value) => {
    if (remainingCount === 0) {
      throw new Error('The process was killed');
    }
    remainingCount -= 1;
    writeValue(key, value);
  };
}

test('queues each item as its own change group', async () => {
  const { session } = await createTestSession();

  importText(session, ORDER_TEXT);

  expect(session.store.getState().pendingCount).toBe(NAMES.length);
});

// A slice of this file is one checkpoint, 50 groups and another checkpoint.
test.each([0, 1, 2, 25, 51, 52, 53, 58, 63])(
  'adds each quantity once when killed after %i writes',
  async writeCount => {
    const storedNames = NAMES.filter((name, index) => index % 2 === 0);
    const { session, services, stopSync } = await createTestSession({
      inventory: createInventory({
        items: storedNames.map(name => ({ name })),
      }),
    });
    startImport(session, ORDER_TEXT, { quantityMode: 'add' });
    stopSync();
    failStorageAfter(session, writeCount);
    expect(() => finishImport(session)).toThrow('killed');

    const { session: nextSession } = launchSession(services);
    await nextSession.sync.requestSync();
    finishImport(nextSession);
    await nextSession.sync.requestSync();

    expect(listStock(nextSession)).toEqual(
      NAMES.map(
        name =>
          `${name}: ${storedNames.includes(name) ? 'A1 6' : 'Unsorted 5'}`,
      ),
    );
  },
);

test('adds to stock that changed after the preview', async () => {
  const { session } = await createTestSession({
    inventory: createInventory({ items: [{ stock: { A1: 10 } }] }),
  });
  startImport(session, 'name,qty\nM3 nut,5', { quantityMode: 'add' });
  adjustQuantity(session, {
    itemId: 'item-1',
    drawerId: getDrawerId('A1'),
    delta: -3,
  });

  finishImport(session);

  expect(listStock(session)).toEqual(['M3 nut: A1 12']);
});

test('reports a refused item as failed and imports the others', async () => {
  const { session } = await createTestSession({
    inventory: createInventory({ items: [{}] }),
  });
  startImport(session, 'name,qty\nM3 nut,5\nTape,1');
  deleteItems(session, ['item-1']);

  expect(finishImport(session)).toMatchObject({
    importedItems: [{ name: 'Tape' }],
    failures: [{ lineNumber: 2, name: 'M3 nut' }],
  });
});

test('reports only what was queued when stopped early', async () => {
  const { session } = await createTestSession();
  startImport(session, ORDER_TEXT);
  runImportSlice(session);

  const report = endImportJob(session);

  expect(report.importedItems).toHaveLength(listStock(session).length);
  expect(report.remainingCount).toBe(10);
});
