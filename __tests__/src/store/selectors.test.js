import {
  deleteCategory,
  updateCategory,
} from '../../../src/store/actions/categories.js';
import { deleteItems } from '../../../src/store/actions/items.js';
import {
  deleteOrganizer,
  updateDrawer,
} from '../../../src/store/actions/organizers.js';
import {
  selectDeletedRecords,
  selectDrawerByQrCode,
  selectDrawerSummary,
  selectItem,
  selectOrganizerSummary,
  selectRestockLists,
  selectUnsortedItemIds,
} from '../../../src/store/selectors.js';
import { adjustStock, mergeDrawers } from '../../../test/device-edits.js';
import {
  createInventory,
  getDrawerId,
  getQrCode,
  ORGANIZER_ID,
} from '../../../test/factories.js';
import { createTestSession } from '../../../test/test-session.js';

async function createSessionWith(description) {
  const { session } = await createTestSession({
    inventory: createInventory(description),
  });
  return { session, inventory: session.inventory };
}

function setLocalDate(date) {
  jest.spyOn(Date, 'now').mockReturnValue(new Date(`${date}T12:00`).getTime());
}

afterEach(() => jest.spyOn(Date, 'now').mockRestore());

test('totals an item’s placements against its minimum', async () => {
  const { inventory } = await createSessionWith({
    items: [{ minQuantity: 10, stock: { A1: 4, B2: 3 } }],
  });

  expect(selectItem(inventory, 'item-1')).toMatchObject({
    totalQuantity: 7,
    shortfall: 3,
    isLow: true,
  });
});

test('counts an item in two drawers once for its organizer', async () => {
  const { inventory } = await createSessionWith({
    items: [{ stock: { A1: 4, B2: 3 } }],
  });

  expect(selectOrganizerSummary(inventory, ORGANIZER_ID).itemCount).toBe(1);
});

test('orders a drawer’s items naturally', async () => {
  const { inventory } = await createSessionWith({
    items: [{ name: 'M10 nut' }, { name: 'M3 nut' }],
  });

  expect(selectDrawerSummary(inventory, getDrawerId('A1')).itemIds).toEqual([
    'item-2',
    'item-1',
  ]);
});

test('lists an item without a placement in Unsorted', async () => {
  const { inventory } = await createSessionWith({ items: [{ stock: {} }] });

  expect(selectUnsortedItemIds(inventory)).toEqual(['item-1']);
});

test('keeps other values identical after a quantity change', async () => {
  const { session, inventory } = await createSessionWith({ items: [{}, {}] });
  const otherItem = selectItem(inventory, 'item-2');
  const summary = selectOrganizerSummary(inventory, ORGANIZER_ID);

  adjustStock({ session }, 1);

  expect(selectItem(inventory, 'item-2')).toBe(otherItem);
  expect(selectOrganizerSummary(inventory, ORGANIZER_ID)).toBe(summary);
});

test('updates cached summaries when an item goes low', async () => {
  const { session, inventory } = await createSessionWith({
    items: [{ minQuantity: 1 }],
  });
  const readLowCounts = () => [
    selectDrawerSummary(inventory, getDrawerId('A1')).lowCount,
    selectOrganizerSummary(inventory, ORGANIZER_ID).lowCount,
    selectRestockLists(inventory).lowItemIds.length,
  ];
  expect(readLowCounts()).toEqual([0, 0, 0]);

  adjustStock({ session }, -1);

  expect(readLowCounts()).toEqual([1, 1, 1]);
});

test('updates a cached item when its drawer is renamed', async () => {
  const { session, inventory } = await createSessionWith({ items: [{}] });
  selectItem(inventory, 'item-1');

  updateDrawer(session, getDrawerId('A1'), { label: 'Nuts' });

  expect(selectItem(inventory, 'item-1').placements[0].drawer.label).toBe(
    'Nuts',
  );
});

describe('an item with a category', () => {
  const description = {
    categories: [{ name: 'Nuts' }],
    items: [{ categoryId: 'category-1' }],
  };

  test('follows a rename of the category', async () => {
    const { session, inventory } = await createSessionWith(description);
    selectItem(inventory, 'item-1');

    updateCategory(session, 'category-1', { name: 'Fasteners' });

    expect(selectItem(inventory, 'item-1').category.name).toBe('Fasteners');
  });

  test('stays when the category is deleted', async () => {
    const { session, inventory } = await createSessionWith(description);

    deleteCategory(session, 'category-1');

    expect(selectItem(inventory, 'item-1').category).toBeNull();
  });
});

test('hides only the placements of a deleted organizer', async () => {
  const { session, inventory } = await createSessionWith({
    items: [{ stock: { A1: 4 } }, { stock: { A1: 4, Unsorted: 3 } }],
  });

  deleteOrganizer(session, ORGANIZER_ID);

  expect(selectItem(inventory, 'item-1')).toBeNull();
  expect(selectItem(inventory, 'item-2').totalQuantity).toBe(3);
});

test('resolves the QR code of a merged drawer to the drawer that covers its cell', async () => {
  const { session, inventory } = await createSessionWith();

  mergeDrawers({ session }, 'A1', 'A2');

  expect(selectDrawerByQrCode(inventory, getQrCode('A2'))).toMatchObject({
    address: 'A1',
    colSpan: 2,
  });
});

test('expires an item when the local date changes', async () => {
  setLocalDate('2027-03-01');
  const { inventory } = await createSessionWith({
    items: [{ expiresOn: '2027-03-01' }],
  });
  expect(selectItem(inventory, 'item-1').expiryStatus).toBe('soon');

  setLocalDate('2027-03-02');
  inventory.refreshDate();

  expect(selectItem(inventory, 'item-1').expiryStatus).toBe('expired');
});

test('lists a deleted item for 30 days', async () => {
  setLocalDate('2027-01-01');
  const { session, inventory } = await createSessionWith({ items: [{}] });
  deleteItems(session, ['item-1']);
  expect(selectDeletedRecords(inventory).items).toHaveLength(1);

  setLocalDate('2027-02-01');
  inventory.refreshDate();

  expect(selectDeletedRecords(inventory).items).toEqual([]);
});
