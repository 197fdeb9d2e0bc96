import { createUpsert } from '#domain/changes';
import { editItem } from '../src/store/actions/items.js';
import { saveLayout } from '../src/store/actions/organizers.js';
import { adjustQuantity, setQuantity } from '../src/store/actions/stock.js';
import { selectOrganizer } from '../src/store/selectors.js';
import { getDrawerId, ORGANIZER_ID } from './factories.js';

export const PLACEMENT = { itemId: 'item-1', drawerId: getDrawerId('A1') };

export function adjustStock({ session }, delta) {
  return adjustQuantity(session, { ...PLACEMENT, delta });
}

export function countStock({ session }, quantity) {
  return setQuantity(session, { ...PLACEMENT, quantity });
}

export function findDrawer({ session }, address) {
  const { drawers } = selectOrganizer(session.inventory, ORGANIZER_ID);
  return drawers.find(drawer => drawer.address === address);
}

/** Merges two horizontally adjacent drawers. */
export function mergeDrawers({ session }, leftAddress, rightAddress) {
  const organizer = selectOrganizer(session.inventory, ORGANIZER_ID);
  const left = findDrawer({ session }, leftAddress);
  const right = findDrawer({ session }, rightAddress);
  const drawers = organizer.drawers
    .filter(drawer => drawer !== left && drawer !== right)
    .concat({ ...left, id: 'merged', colSpan: left.colSpan + right.colSpan });
  return saveLayout(session, ORGANIZER_ID, { drawers }, organizer);
}

export function updateItem(session, itemId, fields) {
  return editItem(session, itemId, [createUpsert('items', itemId, fields)]);
}
