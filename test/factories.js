import range from 'lodash/range.js';
import { createQuantityAdjustment, createUpsert } from '#domain/changes';
import { getDrawerAddress } from '#domain/layout';

export const ORGANIZER_ID = 'organizer-1';

export function getDrawerId(address, organizerId = ORGANIZER_ID) {
  return `${organizerId}-${address.toLowerCase()}`;
}

export function getQrCode(address, organizerId = ORGANIZER_ID) {
  return `qr-${getDrawerId(address, organizerId)}`;
}

export function createGridDrawers(rowCount, colCount) {
  return range(rowCount).flatMap(row =>
    range(colCount).map(col => ({ row, col, rowSpan: 1, colSpan: 1 })),
  );
}

function createOrganizerChanges(organizer, index) {
  const {
    id = `organizer-${index + 1}`,
    labels = {},
    ...overrides
  } = organizer;
  const fields = {
    name: 'Bench cabinet',
    rowCount: 2,
    colCount: 3,
    ...overrides,
  };
  const drawerChanges = createGridDrawers(fields.rowCount, fields.colCount).map(
    drawer => {
      const address = getDrawerAddress(drawer);
      return createUpsert('drawers', getDrawerId(address, id), {
        ...drawer,
        organizerId: id,
        label: labels[address],
        qrCode: getQrCode(address, id),
      });
    },
  );
  return [createUpsert('organizers', id, fields), ...drawerChanges];
}

function createCategoryChanges(category, index) {
  const { id = `category-${index + 1}`, ...fields } = category;
  return [
    createUpsert('categories', id, {
      color: '#5596E0',
      icon: 'nut',
      ...fields,
    }),
  ];
}

function createItemChanges(item, index) {
  const {
    id = `item-${index + 1}`,
    organizerId,
    stock = { A1: 1 },
    ...fields
  } = item;
  const stockChanges = Object.entries(stock).map(([address, delta]) =>
    createQuantityAdjustment({
      itemId: id,
      drawerId:
        address === 'Unsorted' ? null : getDrawerId(address, organizerId),
      delta,
    }),
  );
  return [
    createUpsert('items', id, { name: 'M3 nut', ...fields }),
    ...stockChanges,
  ];
}

/**
 * Returns the change lists that build an inventory. Ids default to
 * `organizer-1`, `category-1`, `item-1` and so on.
 *
 * @param organizers Record fields, with `labels` such as `{ A1: 'Screws' }`.
 * @param items Record fields, with `stock` such as `{ A1: 4, Unsorted: 3 }` and
 *   the `organizerId` of those addresses.
 */
export function createInventory({
  organizers = [{}],
  categories = [],
  items = [],
} = {}) {
  return [
    ...organizers.map(createOrganizerChanges),
    ...categories.map(createCategoryChanges),
    ...items.map(createItemChanges),
  ];
}
