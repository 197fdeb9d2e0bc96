import { millisecondsInDay, millisecondsInHour } from 'date-fns/constants';
import * as logger from 'firebase-functions/logger';

import { consumeRateLimit } from '../common/rate-limit.js';
import { createUserError } from '../common/user-error.js';

const HIT_TTL_MS = 90 * millisecondsInDay;
export const MISS_TTL_MS = 7 * millisecondsInDay;

// The source limits requests per IP address, which all users share.
const LOOKUP_RATE_LIMIT = {
  name: 'barcodeLookups',
  limit: 300,
  windowMs: millisecondsInHour,
  userMessage: 'You’ve looked up 300 barcodes this hour. Try again later.',
};

async function findProduct(barcodeSource, barcode) {
  try {
    return await barcodeSource.findProduct(barcode);
  } catch (error) {
    logger.warn('barcodeSource.findProduct failed', error);
    throw createUserError(
      'unavailable',
      `The lookup of barcode ${barcode} failed`,
      'The product database didn’t answer.',
    );
  }
}

/** `product` is null for an unknown barcode. A failure is never cached. */
export async function lookUpBarcode(dependencies, { userId }, { barcode }) {
  const { firestore, barcodeSource, getNow } = dependencies;
  if (!barcodeSource) {
    throw createUserError(
      'failed-precondition',
      'barcodeSource is not configured',
      'Product lookup isn’t available.',
    );
  }
  const cacheReference = firestore.doc(`barcodeCache/${barcode}`);
  const cacheEntry = (await cacheReference.get()).data();
  if (cacheEntry?.expiresAt > getNow()) {
    return { product: cacheEntry.product };
  }

  await consumeRateLimit(dependencies, userId, LOOKUP_RATE_LIMIT);
  const product = await findProduct(barcodeSource, barcode);
  if (!product?.hasImageFailed) {
    const expiresAt = getNow() + (product ? HIT_TTL_MS : MISS_TTL_MS);
    await cacheReference.set({ product, expiresAt });
  }
  return { product };
}
