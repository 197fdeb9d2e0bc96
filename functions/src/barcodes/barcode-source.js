import { z } from 'zod';

const DEFAULT_TIMEOUT_MS = 8000;

// The image is cached with its product in one Firestore document, as base64.
const MAX_IMAGE_BYTE_COUNT = 600_000;

const responseSchema = z.object({
  result: z.object({ id: z.enum(['product_found', 'product_not_found']) }),
  product: z
    .object({
      product_name: z.string().nullish(),
      brands: z.string().nullish(),
      image_front_url: z.string().nullish(),
    })
    .optional(),
});

/** A client of any service that implements the Open Food Facts API, v3. */
export function createBarcodeSource({
  baseUrl,
  sourceName,
  contactEmail,
  timeoutMs = DEFAULT_TIMEOUT_MS,
}) {
  const headers = { 'User-Agent': `Drawerdex/1.0 (${contactEmail})` };

  async function sendRequest(url, signal) {
    const response = await fetch(url, { headers, signal });
    if (!response.ok && response.status !== 404) {
      throw new Error(`GET ${url} returned status ${response.status}`);
    }
    return response;
  }

  async function downloadImage(imageUrl, signal) {
    // An https source must not direct the server to a plain http address.
    if (!imageUrl?.startsWith(new URL(baseUrl).protocol)) {
      return null;
    }
    const response = await sendRequest(imageUrl, signal);
    const bytes = Buffer.from(await response.arrayBuffer());
    const isUsable =
      response.ok &&
      response.headers.get('content-type')?.startsWith('image/') &&
      bytes.length <= MAX_IMAGE_BYTE_COUNT;
    return isUsable ? bytes.toString('base64') : null;
  }

  /** Resolves to null for an unknown product and rejects on any failure. */
  async function findProduct(barcode) {
    const signal = AbortSignal.timeout(timeoutMs);
    const url = new URL(`/api/v3/product/${barcode}`, baseUrl);
    url.searchParams.set('product_type', 'all');
    url.searchParams.set('fields', 'product_name,brands,image_front_url');

    const response = await sendRequest(url, signal);
    const { result, product } = responseSchema.parse(await response.json());
    if (result.id === 'product_not_found') {
      return null;
    }
    // The name and brand are useful without the image, which another host serves.
    const imageFields = await downloadImage(
      product.image_front_url,
      signal,
    ).then(
      imageBase64 => ({ imageBase64 }),
      () => ({ imageBase64: null, hasImageFailed: true }),
    );
    return {
      name: product.product_name?.trim() || null,
      brand: product.brands?.split(',')[0].trim() || null,
      ...imageFields,
      source: {
        name: sourceName,
        url: new URL(`/product/${barcode}`, response.url).href,
      },
    };
  }

  return { findProduct };
}
