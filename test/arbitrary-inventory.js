import fc from 'fast-check';
import { v5 as createNameBasedUuid } from 'uuid';
import { createQuantityCount, createUpsert } from '#domain/changes';
import { createGridDrawers } from './factories.js';

// Text that CSV, spreadsheets or the importer's own rules treat specially.
const TEXT_FRAGMENTS = [
  'nut',
  'A1',
  'B2',
  'name',
  'Total',
  'Unsorted',
  'N/A',
  '007',
  '1.000',
  '=A1',
  '="x"',
  '-5V',
  '+',
  '@',
  "'",
  '"',
  ',',
  ';',
  '\t',
  '\n',
  '\r\n',
  ' ',
  'é',
  'Ω',
  '🔩',
  '＝',
  '…',
];

const text = fc
  .array(fc.constantFrom(...TEXT_FRAGMENTS), { minLength: 1, maxLength: 4 })
  .map(fragments => fragments.join('').trim())
  .filter(value => value !== '');
const quantity = fc.oneof(fc.nat(3), fc.nat(9_999_999));
const color = fc.constantFrom('#E5604D', '#5596E0');

const organizer = fc.record({
  name: fc.oneof(text, fc.constant('Cabinet')),
  rowCount: fc.integer({ min: 2, max: 4 }),
  colCount: fc.integer({ min: 2, max: 4 }),
  cellAspectRatio: fc.constantFrom(1, 1.5),
  firstDrawerSpan: fc.record({
    rowSpan: fc.constantFrom(1, 2),
    colSpan: fc.constantFrom(1, 2),
  }),
  appearances: fc.array(
    fc.record({
      label: fc.oneof(text, fc.constantFrom('', 'Spare', 'A1', 'B2')),
      color: fc.option(color),
    }),
  ),
});

const item = fc.record({
  name: fc.oneof(text, fc.constant('M3 nut')),
  brand: fc.option(text),
  notes: fc.option(text),
  categoryId: fc.constantFrom(null, 'category-1'),
  barcode: fc.constantFrom(null, '0036000291452', '4006381333931', '96385074'),
  minQuantity: fc.option(quantity),
  expiresOn: fc.constantFrom(null, '2027-01-02', '2028-02-29'),
  customFields: fc.dictionary(
    fc.oneof(text, fc.constantFrom('Size', 'Part number')),
    fc.oneof(text, fc.constantFrom(0, -5, 4.7, 1e21, '2027-03-31')),
    { maxKeys: 3 },
  ),
  productSource: fc.constantFrom(null, {
    name: 'Catalog',
    url: 'https://example.com/1',
  }),
  stock: fc.array(fc.record({ locationIndex: fc.nat(), quantity }), {
    maxLength: 3,
  }),
});

function createDrawerChanges(organizerId, fields) {
  const { rowCount, colCount, firstDrawerSpan, appearances } = fields;
  const otherDrawers = createGridDrawers(rowCount, colCount).filter(
    ({ row, col }) =>
      row >= firstDrawerSpan.rowSpan || col >= firstDrawerSpan.colSpan,
  );
  return [{ row: 0, col: 0, ...firstDrawerSpan }, ...otherDrawers].map(
    (drawer, index) =>
      createUpsert('drawers', `${organizerId}-${index}`, {
        ...drawer,
        ...appearances[index],
        organizerId,
        qrCode: `qr-${organizerId}-${index}`,
      }),
  );
}

function createOrganizerChanges(fields, index) {
  const { name, rowCount, colCount, cellAspectRatio } = fields;
  const id = `organizer-${index}`;
  return [
    createUpsert('organizers', id, {
      name,
      rowCount,
      colCount,
      cellAspectRatio,
    }),
    ...createDrawerChanges(id, fields),
  ];
}

function createItemChanges({ stock, ...fields }, index, drawerIds) {
  const itemId = createNameBasedUuid(String(index), createNameBasedUuid.URL);
  return [
    createUpsert('items', itemId, fields),
    ...stock.map(entry =>
      createQuantityCount({
        itemId,
        drawerId: drawerIds[entry.locationIndex % drawerIds.length],
        quantity: entry.quantity,
      }),
    ),
  ];
}

/** Generates the change lists of an inventory, as `createInventory` returns them. */
export const arbitraryInventory = fc
  .record({
    category: fc.record({ name: text, color, icon: fc.constant('nut') }),
    organizers: fc.array(organizer, { maxLength: 3 }),
    items: fc.array(item, { minLength: 1, maxLength: 8 }),
  })
  .map(({ category, organizers, items }) => {
    const organizerChanges = organizers.map(createOrganizerChanges);
    const drawerIds = organizerChanges
      .flat()
      .filter(change => change.table === 'drawers')
      .map(change => change.recordId);
    return [
      [createUpsert('categories', 'category-1', category)],
      ...organizerChanges,
      ...items.map((fields, index) =>
        createItemChanges(fields, index, [null, ...drawerIds]),
      ),
    ];
  });
