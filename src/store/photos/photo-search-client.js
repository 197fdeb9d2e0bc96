import chunk from 'lodash/chunk.js';
import groupBy from 'lodash/groupBy.js';

import { MAX_DESCRIBE_BATCH_SIZE } from '#domain/photos';
import { selectItem } from '../selectors.js';
import { encodePhoto, loadPhotoUri } from './photo-files.js';

// Above the server's timeouts, so a counted search always reaches the user.
const SINGLE_PHOTO_TIMEOUT_MS = 60_000;
const BATCH_TIMEOUT_MS = 120_000;

async function sendImage({ services }, action, uri) {
  const image = await services.files.readBase64(uri);
  return services.backend.callFunction(
    'photoSearch',
    { action, image },
    { timeoutMs: SINGLE_PHOTO_TIMEOUT_MS },
  );
}

/** `remainingCount` is null on a plan without a quota. */
export function getPhotoSearchStatus({ services }) {
  return services.backend.callFunction('photoSearch', { action: 'getStatus' });
}

/** Uses one search. `description` is null when the quota was already used up. */
export async function describeSearchPhoto(session, sourceUri) {
  const uri = await encodePhoto(session, sourceUri, 'full');
  return sendImage(session, 'describeSearchPhoto', uri);
}

export async function suggestItemName(session, photoUrl) {
  const uri = await loadPhotoUri(session, photoUrl, 'full');
  const { name } = await sendImage(session, 'suggestName', uri);
  return name;
}

// "pending" is included because the request that set it may have been lost.
export const WAITING_STATUSES = ['none', 'pending'];

export function createDescribeBatches({ inventory }, photos) {
  const photosByOwnerId = groupBy(
    photos,
    photo => selectItem(inventory, photo.itemId).ownerId,
  );
  return Object.entries(photosByOwnerId).flatMap(([ownerId, ownerPhotos]) =>
    chunk(ownerPhotos, MAX_DESCRIBE_BATCH_SIZE).map(batch => ({
      ownerId,
      photoIds: batch.map(photo => photo.id),
    })),
  );
}

/** The descriptors arrive by sync. */
export function describePhotoBatch({ services }, batch) {
  return services.backend.callFunction(
    'photoSearch',
    { action: 'describePhotos', ...batch },
    { timeoutMs: BATCH_TIMEOUT_MS },
  );
}
