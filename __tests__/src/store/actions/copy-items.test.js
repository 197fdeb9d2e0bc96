import { copyItems } from '../../../../src/store/actions/copy-items.js';
import { deleteItems } from '../../../../src/store/actions/items.js';
import {
  selectDrawerSummary,
  selectItem,
} from '../../../../src/store/selectors.js';
import { createInventory, getDrawerId } from '../../../../test/factories.js';
import {
  createPhotoChanges,
  createPhotoUrls,
} from '../../../../test/photo-factories.js';
import { createTestSession } from '../../../../test/test-session.js';

const drawerId = getDrawerId('B1');
const COPIES = [
  { itemId: 'item-1', drawerId, quantity: 2 },
  { itemId: 'item-2', drawerId, quantity: 3 },
];

let session;

beforeEach(async () => {
  ({ session } = await createTestSession({
    inventory: [
      ...createInventory({ items: [{ name: 'Rivet' }, { name: 'Washer' }] }),
      createPhotoChanges('item-1', createPhotoUrls(1)),
    ],
  }));
});

function listCopyIds() {
  return selectDrawerSummary(session.inventory, drawerId).itemIds;
}

/** Returns an array that receives the item ids of each later screen update. */
function recordUpdates() {
  const updates = [];
  session.inventory.subscribe(({ itemIds }) => updates.push([...itemIds]));
  return updates;
}

test('copies each item with its photos', () => {
  copyItems(session, COPIES);

  expect(
    listCopyIds().map(itemId => selectItem(session.inventory, itemId)),
  ).toMatchObject([
    { name: 'Rivet', totalQuantity: 2, photos: [{ position: 0 }] },
    { name: 'Washer', totalQuantity: 3, photos: [] },
  ]);
});

test('announces all copies in one update', () => {
  const updates = recordUpdates();

  copyItems(session, COPIES);

  expect(updates).toEqual([listCopyIds()]);
});

test('removes all copies in one update on undo', () => {
  const { undo } = copyItems(session, COPIES);
  const copyIds = listCopyIds();
  const updates = recordUpdates();

  undo();

  expect(listCopyIds()).toEqual([]);
  expect(updates).toEqual([copyIds]);
});

test('keeps the other copies when one is refused', () => {
  deleteItems(session, ['item-1']);

  const { refusal } = copyItems(session, COPIES);

  expect(refusal.code).toBe('record-not-found');
  expect(listCopyIds()).toHaveLength(1);
});

test('announces the stored copies when storing a later one throws', () => {
  const { writeValue } = session.storage;
  jest
    .spyOn(session.storage, 'writeValue')
    .mockImplementationOnce(writeValue)
    .mockImplementationOnce(() => {
      throw new Error('The storage is full');
    });
  const updates = recordUpdates();

  expect(() => copyItems(session, COPIES)).toThrow('The storage is full');

  expect(updates).toEqual([[listCopyIds()[0]]]);
});
