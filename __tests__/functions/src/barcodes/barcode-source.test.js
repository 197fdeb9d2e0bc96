import { createBarcodeSource } from '../../../../functions/src/barcodes/barcode-source.js';
import { startLoopbackServer } from '../../../../test/loopback-server.js';

const BARCODE = '0050000463916';

let server;

beforeEach(async () => {
  server = await startLoopbackServer();
});

afterEach(() => server.close());

function findProduct(options) {
  return createBarcodeSource({
    baseUrl: server.url,
    sourceName: 'Test catalogue',
    contactEmail: 'team@example.com',
    ...options,
  }).findProduct(BARCODE);
}

function createProductReply(product) {
  const result = { id: 'product_found' };
  return { body: { status: 'success_with_warnings', result, product } };
}

function addImageReplies({ status, contentType = 'image/jpeg', body }) {
  server.replies.push(
    createProductReply({ image_front_url: `${server.url}/front.jpg` }),
    { status, headers: { 'content-type': contentType }, body },
  );
}

test('returns the name, the first brand and the source', async () => {
  server.replies.push(
    createProductReply({ product_name: 'Wood glue ', brands: 'Joinwell, JW' }),
  );

  expect(await findProduct()).toEqual({
    name: 'Wood glue',
    brand: 'Joinwell',
    imageBase64: null,
    source: { name: 'Test catalogue', url: `${server.url}/product/${BARCODE}` },
  });
});

test('identifies the app and asks for every product type', async () => {
  server.replies.push(createProductReply({}));

  await findProduct();

  expect(server.requests[0]).toMatchObject({
    url: expect.stringContaining(`/api/v3/product/${BARCODE}?product_type=all`),
    headers: { 'user-agent': 'Drawerdex/1.0 (team@example.com)' },
  });
});

test('returns null for blank fields', async () => {
  server.replies.push(createProductReply({ product_name: '' }));

  expect(await findProduct()).toMatchObject({ name: null, brand: null });
});

test('follows the redirect for another product type', async () => {
  server.replies.push(
    { status: 302, headers: { location: '/sibling' }, body: '' },
    createProductReply({ product_name: 'Wood glue' }),
  );

  expect(await findProduct()).toMatchObject({ name: 'Wood glue' });
});

test('downloads the product image', async () => {
  addImageReplies({ body: 'image' });

  const { imageBase64 } = await findProduct();

  expect(Buffer.from(imageBase64, 'base64').toString()).toBe('image');
});

test.each([
  ['missing', { status: 404, body: '' }],
  ['not an image', { contentType: 'text/html', body: '<p>' }],
  ['too large', { body: 'x'.repeat(600_001) }],
])('omits a product image that is %s', async (_name, reply) => {
  addImageReplies(reply);

  expect(await findProduct()).toMatchObject({ imageBase64: null });
});

test('returns the product when its image fails to download', async () => {
  addImageReplies({ status: 503, body: '' });

  expect(await findProduct()).toMatchObject({
    imageBase64: null,
    hasImageFailed: true,
  });
});

test('returns null for an unknown product', async () => {
  server.replies.push({
    status: 404,
    body: { status: 'failure', result: { id: 'product_not_found' } },
  });

  expect(await findProduct()).toBeNull();
});

test('rejects a 404 page that does not come from the API', async () => {
  server.replies.push({ status: 404, body: '<h1>Not found</h1>' });

  await expect(findProduct()).rejects.toThrow(/JSON/);
});

test.each([429, 503])('rejects after status %i', async status => {
  server.replies.push({ status, body: '<h1>Unavailable</h1>' });

  await expect(findProduct()).rejects.toThrow(`status ${status}`);
});

test('rejects when the source does not answer within the timeout', async () => {
  server.replies.push(null);

  await expect(findProduct({ timeoutMs: 50 })).rejects.toThrow(/timeout/);
});
