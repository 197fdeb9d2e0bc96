import { toByteArray } from 'base64-js';
import uniqueId from 'lodash/uniqueId.js';

import { MAX_ITEM_PHOTO_COUNT } from '#domain/photos';
import { MAX_BRAND_LENGTH, MAX_ITEM_NAME_LENGTH } from '#domain/schemas';
import { openPhotoDirectory } from './media-client.js';
import { createDraftPhoto } from './photo-files.js';

async function importProductImage(session, imageBase64) {
  const directory = openPhotoDirectory(session);
  const fileName = uniqueId('product-image-');
  try {
    const uri = await directory.writeBytes(fileName, toByteArray(imageBase64));
    return await createDraftPhoto(session, uri);
  } catch {
    // The name and brand are still useful when the image cannot be decoded.
    return null;
  } finally {
    await directory.remove(fileName);
  }
}

/** Resolves to `{ name, brand, photoUrl, source }`, or null for an unknown code. */
export async function lookUpProduct(session, barcode) {
  const { product } = await session.services.backend.callFunction(
    'lookUpBarcode',
    { barcode },
  );
  if (!product) {
    return null;
  }
  const { name, brand, imageBase64, source } = product;
  return {
    name: name?.slice(0, MAX_ITEM_NAME_LENGTH),
    brand: brand?.slice(0, MAX_BRAND_LENGTH),
    photoUrl: imageBase64 && (await importProductImage(session, imageBase64)),
    source,
  };
}

/**
 * Returns the draft's values with those of `product` in place of blanks and of
 * what `previousProduct` filled in. Either product can be null.
 */
export function mergeProduct(draft, product, previousProduct) {
  function mergeText(field) {
    const text = draft[field] ?? '';
    const isTyped = text.trim() !== '' && text !== previousProduct?.[field];
    return isTyped ? text : (product?.[field] ?? '');
  }

  const photoUrls = draft.photoUrls
    .filter(photoUrl => photoUrl !== previousProduct?.photoUrl)
    .concat(product?.photoUrl ?? [])
    .slice(0, MAX_ITEM_PHOTO_COUNT);
  const savedSource = previousProduct ? null : draft.productSource;
  return {
    name: mergeText('name'),
    brand: mergeText('brand'),
    productSource: product?.source ?? savedSource,
    photoUrls,
  };
}
