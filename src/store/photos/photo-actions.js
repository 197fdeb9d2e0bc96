import difference from 'lodash/difference.js';
import union from 'lodash/union.js';
import { v4 as createUuid } from 'uuid';

import { createDelete, createUpsert } from '#domain/changes';
import { getPhotoUrl, MAX_ITEM_PHOTO_COUNT } from '#domain/photos';
import { submitChanges } from '../actions/submit.js';
import { selectItem } from '../selectors.js';
import {
  addUploads,
  getSourceUrl,
  listDraftPhotoUrls,
  removeDraftPhotoUrls,
  removeUpload,
} from './photo-state.js';

// A URL belongs to one record, so another record's photo is copied to a new URL.
function createUpload(session, url, target) {
  const isDraft = listDraftPhotoUrls(session).includes(url);
  const photoUrl = isDraft ? url : getPhotoUrl(createUuid());
  return { photoUrl, sourceUrl: getSourceUrl(session, url), ...target };
}

function submitPhotoChanges(session, group, uploads) {
  const photoUrls = uploads.map(upload => upload.photoUrl);
  // Queued first, so that an interruption cannot leave a record without its upload.
  addUploads(session, uploads);
  const result = submitChanges(session, group);
  if (result.refusal) {
    photoUrls.forEach(photoUrl => removeUpload(session, photoUrl));
  } else {
    removeDraftPhotoUrls(session, photoUrls);
  }
  return result;
}

/** Sets the photo of an organizer or drawer; a null `photoUrl` removes it. */
export function setRecordPhoto(session, table, record, photoUrl) {
  const { ownerId, id: recordId } = record;
  const group = {
    ownerId,
    description: photoUrl ? 'Add a photo' : 'Remove a photo',
    changes: [createUpsert(table, recordId, { photoUrl })],
  };
  const uploads = photoUrl
    ? [{ photoUrl, sourceUrl: photoUrl, ownerId, table, recordId }]
    : [];
  return submitPhotoChanges(session, group, uploads);
}

// Keeps what another device added or removed since the editor opened.
function mergePhotoUrls({ draftUrls, baseUrls, currentUrls }) {
  return union(
    difference(draftUrls, difference(baseUrls, currentUrls)),
    difference(currentUrls, baseUrls),
  );
}

/** `baseUrls` are the photos that the item had when its editor opened. */
export function saveItemPhotos(session, itemId, draftUrls, baseUrls = []) {
  const { ownerId, name, photos } = selectItem(session.inventory, itemId);
  const currentUrls = photos.map(photo => photo.url);
  const urls = mergePhotoUrls({ draftUrls, baseUrls, currentUrls });
  const table = 'itemPhotos';

  const uploads = [];
  const changes = photos
    .filter(photo => !urls.includes(photo.url))
    .map(photo => createDelete(table, photo.id));

  urls.forEach((url, index) => {
    // A merge can exceed the limit, and must be refused for that reason.
    const position = Math.min(index, MAX_ITEM_PHOTO_COUNT - 1);
    const photo = photos.find(candidate => candidate.url === url);
    if (!photo) {
      const recordId = createUuid();
      const upload = createUpload(session, url, { ownerId, table, recordId });
      const fields = { itemId, url: upload.photoUrl, position };
      uploads.push(upload);
      changes.push(createUpsert(table, recordId, fields));
    } else if (photo.position !== position) {
      changes.push(createUpsert(table, photo.id, { position }));
    }
  });

  if (changes.length === 0) {
    return {};
  }
  const description = `Change the photos of “${name}”`;
  return submitPhotoChanges(
    session,
    { ownerId, description, changes },
    uploads,
  );
}

/** The cache job removes the files afterwards. Saved photos are not affected. */
export function discardDraftPhotos(session, photoUrls) {
  removeDraftPhotoUrls(session, photoUrls);
}
