import { millisecondsInDay } from 'date-fns/constants';
import { HttpsError } from 'firebase-functions/https';
import isEqual from 'lodash/isEqual.js';
import truncate from 'lodash/truncate.js';
import upperFirst from 'lodash/upperFirst.js';
import pLimit from 'p-limit';

import { getPhotoFileName } from '#domain/photos';
import { isActive } from '#domain/records';
import { MAX_ITEM_NAME_LENGTH } from '#domain/schemas';
import { consumeRateLimit } from '../common/rate-limit.js';
import { commitInventoryWrites } from '../inventory/commit-writes.js';
import {
  describeImage,
  formatDescriptor,
  hasPhotoConsent,
} from './describe-image.js';
import { canEditMedia } from './media-access.js';
import { readMediaEntry, readRecord } from './media-index.js';

export const DESCRIBE_CONCURRENCY = 4;

const DESCRIPTOR_RATE_LIMIT = {
  name: 'photoDescriptors',
  limit: 2000,
  windowMs: millisecondsInDay,
  userMessage: 'Up to 2,000 photos a day can be read. Try again tomorrow.',
};

const TABLE = 'itemPhotos';

// Resolves to null for a photo that is described, not uploaded or not the caller's.
async function readUndescribedPhoto(dependencies, userId, entry) {
  const { firestore, mediaStore } = dependencies;
  const photo = await readRecord(firestore, entry);
  const isEligible =
    isActive(photo) &&
    photo.addedBy === userId &&
    photo.descriptorStatus !== 'ready' &&
    isEqual(await readMediaEntry(firestore, photo.url), entry);
  const bytes =
    isEligible &&
    (await mediaStore.readFile(getPhotoFileName(photo.url, 'full')));
  return bytes ? { id: photo.id, bytes } : null;
}

function updatePhotos(dependencies, ownerId, updates) {
  return commitInventoryWrites(dependencies, ownerId, reader =>
    updates.flatMap(update => {
      const photo = reader.getRecord(TABLE, update.id);
      return isActive(photo)
        ? [{ table: TABLE, record: { ...photo, ...update } }]
        : [];
    }),
  );
}

async function createDescriptorUpdate(dependencies, userId, { id, bytes }) {
  try {
    const description = await describeImage(dependencies, userId, bytes);
    const descriptor = formatDescriptor(description);
    return { id, descriptor, descriptorStatus: 'ready' };
  } catch (error) {
    const isConsentWithdrawn = error.code === 'failed-precondition';
    return { id, descriptorStatus: isConsentWithdrawn ? 'none' : 'failed' };
  }
}

export async function describePhotos(dependencies, caller, input) {
  const { userId } = caller;
  const { ownerId, photoIds } = input;
  if (!canEditMedia(caller, ownerId)) {
    throw new HttpsError(
      'permission-denied',
      `The caller cannot edit the inventory of ownerId ${ownerId}`,
    );
  }
  if (
    !dependencies.photoDescriber ||
    !(await hasPhotoConsent(dependencies, userId))
  ) {
    return;
  }
  const candidates = await Promise.all(
    [...new Set(photoIds)].map(recordId =>
      readUndescribedPhoto(dependencies, userId, {
        ownerId,
        table: TABLE,
        recordId,
      }),
    ),
  );
  const photos = candidates.filter(Boolean);

  await consumeRateLimit(dependencies, userId, {
    ...DESCRIPTOR_RATE_LIMIT,
    cost: photos.length,
  });
  await updatePhotos(
    dependencies,
    ownerId,
    photos.map(({ id }) => ({ id, descriptorStatus: 'pending' })),
  );
  const updates = await pLimit(DESCRIBE_CONCURRENCY).map(photos, photo =>
    createDescriptorUpdate(dependencies, userId, photo),
  );
  await updatePhotos(dependencies, ownerId, updates);
}

export async function suggestName(dependencies, { userId }, { image }) {
  await consumeRateLimit(dependencies, userId, DESCRIPTOR_RATE_LIMIT);
  const { kind } = await describeImage(dependencies, userId, image);
  const name = truncate(kind.trim(), { length: MAX_ITEM_NAME_LENGTH });
  return { name: upperFirst(name) };
}
