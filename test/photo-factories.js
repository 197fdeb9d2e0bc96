import { v4 as createUuid } from 'uuid';

import { createUpsert } from '#domain/changes';
import { getMediaId, getPhotoUrl, PHOTO_VARIANTS } from '#domain/photos';

export function createPhotoUrls(count) {
  return Array.from({ length: count }, () => getPhotoUrl(createUuid()));
}

/** Returns the change list that adds photos to an item. A photo's id is its media id. */
export function createPhotoChanges(itemId, photoUrls) {
  return photoUrls.map((url, position) =>
    createUpsert('itemPhotos', getMediaId(url), { itemId, url, position }),
  );
}

/** Makes every variant of `photoUrl` downloadable through the fake `services`. */
export function servePhoto(services, photoUrl) {
  const baseUrl = services.backend.getFunctionUrl('media');
  for (const variant of Object.keys(PHOTO_VARIANTS)) {
    services.simulate.setDownload(
      `${baseUrl}/${getMediaId(photoUrl)}/${variant}`,
      Uint8Array.of(1),
    );
  }
}
