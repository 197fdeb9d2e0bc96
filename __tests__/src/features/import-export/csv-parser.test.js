import { parseInventoryCsv } from '../../../../src/features/import-export/csv-parser.js';
import { parseCsv } from '../../../../test/imports.js';

function listPairs({ rows }) {
  return rows.map(({ name, quantity }) => [name, quantity]);
}

test('reads the eight basic columns, with null for a blank cell', () => {
  const { rows } = parseCsv(
    'name,brand,category,organizer,drawer,quantity,min,expires\nPlasters,Curad,First aid,Desk,A2,20,5,2028-01-02\nTape,,,,,,,',
  );

  expect(rows).toMatchObject([
    {
      lineNumber: 2,
      name: 'Plasters',
      brand: 'Curad',
      categoryName: 'First aid',
      organizerName: 'Desk',
      drawerLabel: 'A2',
      quantity: 20,
      minQuantity: 5,
      expiresOn: '2028-01-02',
    },
    {
      name: 'Tape',
      brand: null,
      drawerLabel: null,
      quantity: 1,
      minQuantity: null,
      expiresOn: null,
    },
  ]);
});

test.each([
  ['a byte order mark', '\uFEFFname,qty\nNut,4\nBolt,1'],
  ['CRLF', 'name,qty\r\nNut,"4"\r\nBolt,"1"\r\n'],
  ['CR', 'name,qty\rNut,4\rBolt,1\r'],
  ['mixed line endings', 'name,qty\r\nNut,4\nBolt,1\r\n'],
  ['semicolons', 'name;qty\nNut;4\nBolt;1'],
  ['decimal commas', 'name;price, net;qty\nNut;0,10;4\nBolt;0,25;1'],
  ['tabs', 'name\tqty\nNut\t4\nBolt\t1'],
  ['a sep= line', 'sep=;\r\nname;qty\r\nNut;4\r\nBolt;1'],
  ['a title', 'Parts\nExported, March 2027\n\nname;qty\nNut;4\nBolt;1'],
  ['a padded title', 'Name:,Sam\n,\nname,qty\nNut,4\nBolt,1'],
  ['empty rows', '\nname,qty\n\nNut,4\n , \nBolt,1\n,\n,\n'],
  ['a missing last cell', 'name,qty\nNut,4\nBolt'],
  ['trailing delimiters', 'name,qty\nNut,4,\nBolt,1,,'],
  ['another column order', 'qty,name\n4,Nut\n1,Bolt'],
  ['padded cells', ' Item Name , Qty \n Nut , 4 \n Bolt , 1 '],
  ['spaces before quotes', '"qty", "name"\n"4", "Nut"\n"1", "Bolt"'],
  ['text formulas', 'name,qty\n="Nut",="4"\nBolt,1'],
  ['Markdown fences', '```csv\nname,qty\nNut,4\nBolt,1\n```'],
  ['no header', 'Nut,4\nBolt,1'],
  ['no header and the quantity first', '4,Nut\n1,Bolt'],
  ['no header and numeric ids', '1001,Nut,4\n1007,Bolt,1'],
  ['no header and whole prices', 'Nut,2.00,4\nBolt,3.00,1'],
  ['no header and prefixed ids', 'P001,Nut,4\nP002,Bolt,1'],
  ['a header in an unknown language', 'Tuote,Määrä\nNut,4\nBolt,1'],
])('reads a file with %s like a clean one', (description, text) => {
  const result = parseCsv(text);

  expect(result.errors).toEqual([]);
  expect(listPairs(result)).toEqual([
    ['Nut', 4],
    ['Bolt', 1],
  ]);
});

test.each([
  ['Order Qty.', '7', { quantity: 7 }],
  ['quantityOnHand', '7', { quantity: 7 }],
  ['Stück (pcs)', '7', { quantity: 7 }],
  ['Available Stock', '7', { quantity: 7 }],
  ['Skeins', '7', { quantity: 7 }],
  ['Stock location', '7', { quantity: 1, drawerLabel: '7' }],
  ['Min. Stock Level', '7', { quantity: 1, minQuantity: 7 }],
  ['reorder_point', '7', { quantity: 1, minQuantity: 7 }],
  ['Min Order Qty', '7', { quantity: 1, minQuantity: null }],
  ['Amount', '$7.50', { quantity: 1 }],
  ['Manufacturer', 'Wera', { brand: 'Wera' }],
  ['Mfr. #', 'X-1', { brand: null, customFields: { 'Part number': 'X-1' } }],
  ['Component Type', 'Diode', { categoryName: 'Diode' }],
  ['Storage Place', 'B4', { drawerLabel: 'B4' }],
  ['Drawer label', 'Nuts', { drawerLabel: 'Nuts' }],
  ['Expiry date', '2027-03-31', { expiresOn: '2027-03-31' }],
  ['UPC/EAN', '036000291452', { barcode: '0036000291452' }],
  ['Description', 'Zinc', { name: 'Nut', notes: 'Zinc' }],
  ['HB.field.Thread', 'M3', { customFields: { Thread: 'M3' } }],
  ['Package', '0805', { customFields: { Package: '0805' } }],
  ['__proto__', 'x', { customFields: { 'Column 2': 'x' } }],
])('maps the header "%s"', (header, value, expectedFields) => {
  expect(parseCsv(`name,${header}\nNut,${value}`).rows).toMatchObject([
    expectedFields,
  ]);
});

test.each([
  ['Item,Description,Qty\n1,Red LED,4', 'Red LED'],
  ['Supplier Name,Internal Part Name,Qty\nAcme,Wire,4', 'Wire'],
  ['Part Number,Qty\nNE555P,4', 'NE555P'],
  ['MPN,Description,Qty\nNE555P,,4\nLM358,Op amp,2', 'NE555P'],
  ['Description,Material,Qty\nM3 nut,Steel,4', 'M3 nut'],
  ['Comment,Designator,Footprint,Qty\n100nF,"C1,C2",0402,2', '100nF'],
  ['Qty,Value,Parts\n2,100nF,"C1, C2"', '100nF'],
  ['Value,Package,Qty\n220,0805,4', '220'],
  ['Component,Value,Qty\nResistor,10k,4\nResistor,1k,2', 'Resistor 10k'],
  ['Item,Size,Qty\nHex nut,M3,4\nHex nut,M4,2', 'Hex nut M3'],
  ['Item,Value,Qty\nLamp,$20,4\nLamp,$20,2', 'Lamp'],
  ['Name,Size,Qty\nHex nut,M3,4\nHex nut,M3,2', 'Hex nut'],
])('finds the name in %j', (text, expectedName) => {
  expect(parseCsv(text).rows[0].name).toBe(expectedName);
});

test.each(['Bin', 'Shelf', 'Position'])(
  'takes a location as the organizer when "%s" is the drawer',
  header => {
    expect(
      parseCsv(`Item,Location,${header}\nNut,Garage,12`).rows,
    ).toMatchObject([{ organizerName: 'Garage', drawerLabel: '12' }]);
  },
);

test('does not take the line numbers under "Position" as drawers', () => {
  const { rows } = parseCsv('Position,Item\n1,Nut\n2,Bolt\n3,Washer');

  expect(rows.map(row => row.drawerLabel)).toEqual([null, null, null]);
});

test.each([
  [
    'Belt, toothed\nBox\nLabel\nChain',
    ['Belt, toothed', 'Box', 'Label', 'Chain'],
  ],
  ['Name\nScrew, M3\nNut, M4', ['Screw, M3', 'Nut, M4']],
  ['My belts\nName\nFan belt', ['Fan belt']],
])('reads the single column %j', (text, expectedNames) => {
  expect(parseCsv(text).rows.map(row => row.name)).toEqual(expectedNames);
});

test('skips the first row when told that it is a header', () => {
  expect(listPairs(parseCsv('Belts\nFan belt', { hasHeader: true }))).toEqual([
    ['Fan belt', 1],
  ]);
});

test('counts blank lines and line breaks in cells in line numbers', () => {
  const { rows } = parseCsv('sep=,\nname,notes\n\nNut,"one\ntwo"\nBolt,');

  expect(rows.map(row => row.lineNumber)).toEqual([4, 6]);
});

test.each([
  [',12', /no name/],
  ['# Exported today', /is a comment/],
  ['Total,12', /is a total/],
  ['Total cost (USD),', /is a total/],
  ['Bolt,1,000', /more cells than the header/],
  ['"Bolt,1\nWasher,2', /lines 3 to 4 can’t be read/],
])('skips and reports the row %j', (line, expectedMessage) => {
  const result = parseCsv(`name,qty\nNut,4\n${line}`);

  expect(listPairs(result)).toEqual([['Nut', 4]]);
  expect(result.errors).toMatchObject([
    { lineNumber: 3, message: expect.stringMatching(expectedMessage) },
  ]);
});

test('shortens a long name and keeps its full text in the notes', () => {
  const name = 'x'.repeat(121);

  const [row] = parseCsv(`name,notes\n${name},Spare`).rows;

  expect(row.name).toHaveLength(120);
  expect(row.notes).toBe(`${name}\nSpare`);
});

test.each([
  ['Windows-1252', Buffer.from('name\nWürth', 'latin1'), /CSV UTF-8/],
  ['UTF-16', Buffer.from('\uFEFFname\nNut', 'utf16le'), /CSV UTF-8/],
  ['no content', Buffer.from(' \n'), /empty/],
  ['only a header', Buffer.from('name,qty\n'), /no rows/],
  ['over 10 MB', Buffer.alloc(10 * 1024 * 1024 + 1), /10 MB/],
  ['1,001 columns', Buffer.from('size,'.repeat(1001)), /1,000 columns/],
  ['50,001 rows', Buffer.from('Nut\n'.repeat(50_001)), /50,000 rows/],
])('rejects a file with %s', (description, bytes, expectedMessage) => {
  expect(parseInventoryCsv(bytes)).toMatchObject({
    rows: [],
    errors: [{ message: expect.stringMatching(expectedMessage) }],
  });
});

test('accepts 50,000 rows followed by any number of blank ones', () => {
  const text = `name,qty\n${'Nut,1\n'.repeat(50_000)}${',\n'.repeat(300_000)}`;

  expect(parseCsv(text).rows).toHaveLength(50_000);
});

test('asks no question about a stray cell far beyond the header', () => {
  const { questions } = parseCsv(`name,brand\nA,x\nB,y${','.repeat(999)}1.000`);

  expect(questions).toEqual([]);
});

test('skips a total whose id is a placeholder', () => {
  const { errors } = parseCsv('name,qty,item_id\nNut,5,1\nTotal,5,-');

  expect(errors).toMatchObject([
    { lineNumber: 3, message: expect.stringContaining('is a total') },
  ]);
});
