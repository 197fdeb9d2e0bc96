import { randomInt } from 'node:crypto';
import times from 'lodash/times.js';

import { normalizeBarcode } from '#domain/barcode';
import { MISS_TTL_MS } from '../../../../functions/src/barcodes/barcode-lookup.js';
import { createBarcodeFunctions } from '../../../../functions/src/barcodes/functions.js';
import {
  callAs,
  createTestDependencies,
  createTestUser,
} from '../../../../test/emulator.js';

jest.mock('firebase-functions/logger');

const PRODUCT = { name: 'Wood glue', brand: 'Joinwell' };

let user;
let upcCode;
let findProduct;

// The cache is shared by all users, so each test needs a code of its own.
function createUpcCode() {
  const digits = randomInt(1e10, 1e11);
  return times(10, checkDigit => `${digits}${checkDigit}`).find(code =>
    normalizeBarcode(code),
  );
}

function lookUpBarcode(barcode, overrides) {
  const functions = createBarcodeFunctions(
    createTestDependencies({ barcodeSource: { findProduct }, ...overrides }),
  );
  return callAs(functions.lookUpBarcode, user, { barcode });
}

beforeAll(async () => {
  user = await createTestUser();
});

beforeEach(() => {
  upcCode = createUpcCode();
  findProduct = jest.fn(async () => PRODUCT);
});

test('caches one product for the 12-digit and 13-digit forms', async () => {
  await lookUpBarcode(upcCode);

  expect(await lookUpBarcode(`0${upcCode}`)).toEqual({ product: PRODUCT });
  expect(findProduct.mock.calls).toEqual([[`0${upcCode}`]]);
});

test('caches a miss', async () => {
  findProduct.mockResolvedValueOnce(null);
  await lookUpBarcode(upcCode);

  expect(await lookUpBarcode(upcCode)).toEqual({ product: null });
});

test('asks the source again after a miss has expired', async () => {
  findProduct.mockResolvedValueOnce(null);
  await lookUpBarcode(upcCode);

  expect(
    await lookUpBarcode(upcCode, { getNow: () => Date.now() + MISS_TTL_MS }),
  ).toEqual({ product: PRODUCT });
});

test('does not cache a failure', async () => {
  findProduct.mockRejectedValueOnce(new Error('Simulated failure'));

  await expect(lookUpBarcode(upcCode)).rejects.toMatchObject({
    code: 'unavailable',
  });
  expect(await lookUpBarcode(upcCode)).toEqual({ product: PRODUCT });
});

test('does not cache a product whose image failed to download', async () => {
  findProduct.mockResolvedValueOnce({ ...PRODUCT, hasImageFailed: true });
  await lookUpBarcode(upcCode);

  expect(await lookUpBarcode(upcCode)).toEqual({ product: PRODUCT });
});

test('does not expand an EAN-8 code that is also valid as UPC-E', async () => {
  findProduct.mockImplementation(async barcode => ({ name: barcode }));

  expect(await lookUpBarcode('12345670')).toEqual({
    product: { name: '12345670' },
  });
});

test('makes no lookup for a wrong check digit', async () => {
  await expect(lookUpBarcode('050000463917')).rejects.toMatchObject({
    code: 'invalid-argument',
  });
  expect(findProduct).not.toHaveBeenCalled();
});

test('reports itself unavailable without a source', async () => {
  await expect(
    lookUpBarcode(upcCode, { barcodeSource: null }),
  ).rejects.toMatchObject({ code: 'failed-precondition' });
});
