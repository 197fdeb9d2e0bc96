import times from 'lodash/times.js';
import { createItem, deleteItems } from '../../../src/store/actions/items.js';
import { MAX_INCREMENTAL_ITEM_COUNT } from '../../../src/store/cache-invalidation.js';
import {
  selectItem,
  selectRestockCount,
} from '../../../src/store/selectors.js';
import { createSession } from '../../../src/store/session.js';
import { createMemoryStorage } from '../../../test/memory-storage.js';

describe.each([MAX_INCREMENTAL_ITEM_COUNT, MAX_INCREMENTAL_ITEM_COUNT + 1])(
  'deleting %i items in one action',
  itemCount => {
    let session;
    let itemIds;

    function createLowItem() {
      const fields = { name: 'Rivet', minQuantity: 1 };
      return createItem(session, { fields }).itemId;
    }

    beforeEach(() => {
      const services = { openStorage: createMemoryStorage };
      session = createSession({ userId: 'user-1', services });
      itemIds = times(itemCount, createLowItem);
    });

    test('updates a cached item', () => {
      expect(selectItem(session.inventory, itemIds[0])).not.toBeNull();

      deleteItems(session, itemIds);

      expect(selectItem(session.inventory, itemIds[0])).toBeNull();
    });

    test('updates a cached count', () => {
      createLowItem();
      expect(selectRestockCount(session.inventory)).toBe(itemCount + 1);

      deleteItems(session, itemIds);

      expect(selectRestockCount(session.inventory)).toBe(1);
    });

    test('announces only those items', () => {
      createLowItem();

      deleteItems(session, itemIds);

      expect([...session.inventory.store.getState().itemIds]).toEqual(itemIds);
    });
  },
);
