import mapValues from 'lodash/mapValues.js';
import pick from 'lodash/pick.js';
import uniq from 'lodash/uniq.js';
import { isActive } from '#domain/records';
import { EDITABLE_TABLES } from '#domain/tables';
import { readInventory } from '../inventory/read-inventory.js';

const RECORD_FIELDS = ['id', 'createdAt', 'updatedAt', 'deletedAt'];

// Enough of a replaced drawer for its printed label to open the current one.
const DRAWER_TOMBSTONE_FIELDS = [
  'organizerId',
  'row',
  'col',
  'rowSpan',
  'colSpan',
  'qrCode',
];

// minQuantity is omitted: it refers to a total that includes other organizers.
const GUEST_FIELDS = {
  organizers: ['name', 'rowCount', 'colCount', 'cellAspectRatio', 'photoUrl'],
  drawers: [...DRAWER_TOMBSTONE_FIELDS, 'label', 'color', 'photoUrl'],
  categories: ['name', 'color', 'icon'],
  items: [
    'name',
    'brand',
    'categoryId',
    'barcode',
    'expiresOn',
    'notes',
    'customFields',
    'productSource',
  ],
  placements: ['itemId', 'drawerId', 'quantity'],
  itemPhotos: ['itemId', 'url', 'position', 'descriptor', 'descriptorStatus'],
};

/** A field outside the allow-list gets its default, so the record keeps its shape. */
function createGuestRecord(table, record) {
  const fields = isActive(record)
    ? GUEST_FIELDS[table]
    : DRAWER_TOMBSTONE_FIELDS;
  return {
    ...EDITABLE_TABLES[table]?.defaults,
    ...pick(record, RECORD_FIELDS, fields),
  };
}

function getActiveRecords(reader, table, ids) {
  return uniq(ids)
    .filter(id => id !== null)
    .map(id => reader.getRecord(table, id))
    .filter(isActive);
}

function listOrganizerRecords(reader, organizerId) {
  const organizers = getActiveRecords(reader, 'organizers', [organizerId]);
  const drawers = organizers.flatMap(({ id }) =>
    reader.listRecords('drawers', 'organizerId', id),
  );
  const placements = drawers
    .filter(isActive)
    .flatMap(({ id }) => reader.listRecords('placements', 'drawerId', id))
    .filter(isActive)
    .filter(({ itemId }) => isActive(reader.getRecord('items', itemId)));
  const itemIds = placements.map(placement => placement.itemId);
  const items = getActiveRecords(reader, 'items', itemIds);
  const categoryIds = items.map(item => item.categoryId);
  const categories = getActiveRecords(reader, 'categories', categoryIds);
  const itemPhotos = items
    .flatMap(({ id }) => reader.listRecords('itemPhotos', 'itemId', id))
    .filter(isActive);
  return { organizers, drawers, categories, items, placements, itemPhotos };
}

/** Returns what a guest may see of one organizer. The caller checks the role. */
export async function readSharedOrganizer(
  { documentStore },
  { ownerId, organizerId },
) {
  const recordsByTable = await readInventory(documentStore, ownerId, reader =>
    listOrganizerRecords(reader, organizerId),
  );
  return {
    records: mapValues(recordsByTable, (records, table) =>
      records.map(record => createGuestRecord(table, record)),
    ),
  };
}
