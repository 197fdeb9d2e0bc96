export const MAX_ITEM_PHOTO_COUNT = 5;

// One describePhotos call must finish within the function's timeout.
export const MAX_DESCRIBE_BATCH_SIZE = 8;

// maxSize is the longer edge in pixels. A Firestore document holds 1 MiB.
export const PHOTO_VARIANTS = {
  thumbnail: { maxSize: 400, maxByteCount: 200_000 },
  full: { maxSize: 1280, maxByteCount: 1_000_000 },
};

// The field that holds the photo URL in each table that has one.
export const PHOTO_URL_FIELDS = {
  organizers: 'photoUrl',
  drawers: 'photoUrl',
  itemPhotos: 'url',
};

export const PHOTO_URL_PATTERN =
  /^media\/[0-9a-f]{8}(-[0-9a-f]{4}){3}-[0-9a-f]{12}$/;

export function getPhotoUrl(mediaId) {
  return `media/${mediaId}`;
}

export function getMediaId(photoUrl) {
  return photoUrl.split('/')[1];
}

export function getPhotoFileName(photoUrl, variant) {
  return `${getMediaId(photoUrl)}.${variant}.jpg`;
}
