import { v4 as createUuid } from 'uuid';

import { getPhotoFileName, getPhotoUrl, PHOTO_VARIANTS } from '#domain/photos';
import { downloadPhotoFile, openPhotoDirectory } from './media-client.js';
import { addDraftPhotoUrl, getSourceUrl } from './photo-state.js';

// The lower value is for fine textures, which exceed the limit at the first.
const JPEG_QUALITIES = [78, 40];

// A list and the prefetch must not download to the same file at once.
const activeDownloads = new Map();

/** Encodes an upright JPEG without EXIF and resolves to its temporary URI. */
export async function encodePhoto({ services }, sourceUri, variant) {
  const { maxSize, maxByteCount } = PHOTO_VARIANTS[variant];
  for (const quality of JPEG_QUALITIES) {
    const { uri } = await services.images.createJpeg(sourceUri, {
      maxSize,
      quality,
    });
    const bytes = await services.files.readBytes(uri);
    if (bytes.length <= maxByteCount) {
      return uri;
    }
  }
  throw new RangeError(`The ${variant} JPEG exceeds ${maxByteCount} bytes`);
}

/** Stores every variant of an image on the device and resolves to its URL. */
export async function createDraftPhoto(session, sourceUri) {
  const fullUri = await encodePhoto(session, sourceUri, 'full');
  const thumbnailUri = await encodePhoto(session, fullUri, 'thumbnail');
  const photoUrl = getPhotoUrl(createUuid());
  const directory = openPhotoDirectory(session);

  // Registered first: the cache job removes files that nothing refers to.
  addDraftPhotoUrl(session, photoUrl);
  await directory.copyFile(getPhotoFileName(photoUrl, 'full'), fullUri);
  await directory.copyFile(
    getPhotoFileName(photoUrl, 'thumbnail'),
    thumbnailUri,
  );
  return photoUrl;
}

function downloadOnce(session, photoUrl, variant) {
  const key = `${session.userId}/${photoUrl}/${variant}`;
  if (!activeDownloads.has(key)) {
    activeDownloads.set(
      key,
      downloadPhotoFile(session, photoUrl, variant).finally(() =>
        activeDownloads.delete(key),
      ),
    );
  }
  return activeDownloads.get(key);
}

/** Resolves to a local URI, or null when device and server lack the file. */
export async function loadPhotoUri(session, photoUrl, variant) {
  const sourceUrl = getSourceUrl(session, photoUrl);
  const uri = await openPhotoDirectory(session).findUri(
    getPhotoFileName(sourceUrl, variant),
  );
  return uri ?? downloadOnce(session, sourceUrl, variant);
}
