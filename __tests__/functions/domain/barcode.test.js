import { normalizeBarcode } from '#domain/barcode';

test('keeps a valid EAN-13 code', () => {
  expect(normalizeBarcode('4006381333931')).toBe('4006381333931');
});

test('keeps a valid EAN-8 code', () => {
  expect(normalizeBarcode('96385074')).toBe('96385074');
});

test.each(['050000463916', '0050000463916'])(
  'gives the UPC-A code %s as 13 digits',
  text => {
    expect(normalizeBarcode(text)).toBe('0050000463916');
  },
);

test.each([
  ['04963406', '0049000006346'],
  ['04252614', '0042100005264'],
  ['01234531', '0012300000451'],
  ['01234543', '0012340000053'],
  ['01234565', '0012345000065'],
])('expands the UPC-E code %s to %s', (text, expected) => {
  expect(normalizeBarcode(text)).toBe(expected);
});

test('uses the symbology for digits that are valid as UPC-E and EAN-8', () => {
  expect(normalizeBarcode('01234565', 'ean-8')).toBe('01234565');
  expect(normalizeBarcode('01234565', 'upc-e')).toBe('0012345000065');
});

test('rejects a UPC-E code that the scanner reports as EAN-8', () => {
  expect(normalizeBarcode('04252614', 'ean-8')).toBeNull();
});

test.each([
  ' 0 50000 46391 6\n',
  '0-50000-46391-6',
  '0–50000–46391–6',
  '\u200e050000463916',
])('ignores the separators in %j', text => {
  expect(normalizeBarcode(text)).toBe('0050000463916');
});

test.each(['4006381333932', '050000463917', '96385075', '04963407'])(
  'rejects the wrong check digit in %s',
  text => {
    expect(normalizeBarcode(text)).toBeNull();
  },
);

test.each(['', '50000463916', '00050000463916', '05000046391x'])(
  'rejects %j, which is not 8, 12 or 13 digits',
  text => {
    expect(normalizeBarcode(text)).toBeNull();
  },
);
