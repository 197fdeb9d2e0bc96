import { startSearchIndexer } from '../../../src/jobs/search-indexer.js';
import { updateCategory } from '../../../src/store/actions/categories.js';
import { createItem, deleteItems } from '../../../src/store/actions/items.js';
import {
  deleteOrganizer,
  updateDrawer,
} from '../../../src/store/actions/organizers.js';
import { adjustQuantity } from '../../../src/store/actions/stock.js';
import { runQuery } from '../../../src/store/search/search-index.js';
import { updateItem } from '../../../test/device-edits.js';
import {
  createInventory,
  getDrawerId,
  ORGANIZER_ID,
} from '../../../test/factories.js';
import { createTestSession } from '../../../test/test-session.js';

let session;
let stopSearchIndexer;

function searchIds(query) {
  return runQuery(session.searchStore.getState().index, query).ids;
}

beforeEach(async () => {
  const testSession = await createTestSession({
    inventory: createInventory({
      categories: [{ name: 'Hardware' }],
      items: [
        { name: 'Brass hinge', categoryId: 'category-1' },
        { name: 'Brass latch', stock: { B1: 2 } },
      ],
    }),
  });
  testSession.stopSync();
  session = testSession.session;
  jest.useFakeTimers();
  stopSearchIndexer = startSearchIndexer(session);
});

afterEach(() => {
  stopSearchIndexer();
  jest.restoreAllMocks();
  jest.useRealTimers();
});

test('indexes nothing synchronously', () => {
  expect(searchIds('brass')).toEqual([]);
  expect(session.searchStore.getState().isIndexing).toBe(true);
});

test('publishes partial results when a slice reaches its deadline', () => {
  let time = 0;
  jest.spyOn(Date, 'now').mockImplementation(() => (time += 100));
  const states = [];
  session.searchStore.subscribe(({ isIndexing }) =>
    states.push({ isIndexing, resultCount: searchIds('brass').length }),
  );

  jest.runAllTimers();

  expect(states).toEqual([
    { isIndexing: true, resultCount: 1 },
    { isIndexing: false, resultCount: 2 },
  ]);
});

test('publishes partial results once for several consecutive slices', () => {
  for (const name of ['Bolt', 'Nut', 'Washer']) {
    createItem(session, {
      ownerId: session.userId,
      fields: { name },
      placements: [],
    });
  }
  let time = 0;
  jest.spyOn(Date, 'now').mockImplementation(() => (time += 10));
  const indexingFlags = [];
  session.searchStore.subscribe(({ isIndexing }) =>
    indexingFlags.push(isIndexing),
  );

  jest.runAllTimers();

  expect(indexingFlags).toEqual([true, false]);
});

describe('after the first build', () => {
  beforeEach(() => {
    jest.runAllTimers();
  });

  test.each([
    ['item', () => updateItem(session, 'item-1', { name: 'Cupboard' })],
    [
      'category',
      () => updateCategory(session, 'category-1', { name: 'Cupboard' }),
    ],
    [
      'drawer',
      () => updateDrawer(session, getDrawerId('A1'), { label: 'Cupboard' }),
    ],
  ])('follows a renamed %s', (_record, renameRecord) => {
    renameRecord();
    jest.runAllTimers();

    expect(searchIds('cupboard')).toEqual(['item-1']);
  });

  test('drops a deleted item', () => {
    deleteItems(session, ['item-1']);
    jest.runAllTimers();

    expect(searchIds('brass')).toEqual(['item-2']);
  });

  test('drops the items of a deleted organizer', () => {
    deleteOrganizer(session, ORGANIZER_ID);
    jest.runAllTimers();

    expect(searchIds('brass')).toEqual([]);
  });

  test('publishes nothing for a quantity change', () => {
    const listener = jest.fn();
    session.searchStore.subscribe(listener);

    adjustQuantity(session, {
      itemId: 'item-1',
      drawerId: getDrawerId('A1'),
      delta: 1,
    });
    jest.runAllTimers();

    expect(listener).not.toHaveBeenCalled();
  });

  test('ignores changes once stopped', () => {
    stopSearchIndexer();

    updateItem(session, 'item-1', { name: 'Cupboard' });
    jest.runAllTimers();

    expect(searchIds('cupboard')).toEqual([]);
  });
});
