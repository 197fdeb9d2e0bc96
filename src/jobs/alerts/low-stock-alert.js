import { getLocalValue, setLocalValue } from '../../store/local-values.js';
import { describeItems } from './alert-content.js';

const LOW_ITEM_IDS_KEY = 'lowItemIds';

/**
 * Stores which of `items` are low and returns those that were not at the last
 * call. The first call after a sign-in only sets that baseline.
 */
export function recordLowItems(session, items) {
  const lowItems = items.filter(item => item.isLow);
  const lowItemIds = lowItems.map(item => item.id);
  const storedIds = getLocalValue(session, LOW_ITEM_IDS_KEY);
  const previousIds = new Set(storedIds ?? lowItemIds);
  const newLowItems = lowItems.filter(item => !previousIds.has(item.id));
  if (newLowItems.length > 0 || storedIds?.length !== lowItemIds.length) {
    setLocalValue(session, LOW_ITEM_IDS_KEY, lowItemIds);
  }
  return newLowItems;
}

export function createLowStockAlert(items, { shouldHideNames }) {
  const [{ id, name, totalQuantity, minQuantity }] = items;
  return {
    id: `low-${id}`,
    title: 'Running low',
    body:
      items.length === 1 && !shouldHideNames
        ? `${name}: ${totalQuantity} of ${minQuantity} left`
        : `Time to restock ${describeItems(items, shouldHideNames)}`,
  };
}
