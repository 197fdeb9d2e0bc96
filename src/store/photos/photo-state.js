import difference from 'lodash/difference.js';
import find from 'lodash/find.js';
import omit from 'lodash/omit.js';
import { createStore } from 'zustand/vanilla';

import { getLocalValue, setLocalValue } from '../local-values.js';

// Photos that exist only on the device and that no record holds yet.
const DRAFTS_KEY = 'draftPhotoUrls';

// `{ photoUrl, sourceUrl, ownerId, table, recordId }`, oldest first.
// `sourceUrl` names the files to send, and differs from `photoUrl` for a copy.
export const UPLOADS_KEY = 'photoUploads';

/** The fraction sent, by photo URL, for the uploads in flight. */
export const uploadProgressStore = createStore(() => ({}));

export function setUploadProgress(photoUrl, fraction) {
  uploadProgressStore.setState({ [photoUrl]: fraction });
}

export function clearUploadProgress(photoUrl) {
  uploadProgressStore.setState(state => omit(state, photoUrl), true);
}

export function listDraftPhotoUrls(session) {
  return getLocalValue(session, DRAFTS_KEY) ?? [];
}

export function addDraftPhotoUrl(session, photoUrl) {
  setLocalValue(session, DRAFTS_KEY, [
    ...listDraftPhotoUrls(session),
    photoUrl,
  ]);
}

export function removeDraftPhotoUrls(session, photoUrls) {
  setLocalValue(
    session,
    DRAFTS_KEY,
    difference(listDraftPhotoUrls(session), photoUrls),
  );
}

export function listUploads(session) {
  return getLocalValue(session, UPLOADS_KEY) ?? [];
}

/** Returns the URL that names the files of `photoUrl`: its source, for a copy that is not uploaded yet. */
export function getSourceUrl(session, photoUrl) {
  return find(listUploads(session), { photoUrl })?.sourceUrl ?? photoUrl;
}

export function addUploads(session, uploads) {
  setLocalValue(session, UPLOADS_KEY, [...listUploads(session), ...uploads]);
}

export function removeUpload(session, photoUrl) {
  setLocalValue(
    session,
    UPLOADS_KEY,
    listUploads(session).filter(upload => upload.photoUrl !== photoUrl),
  );
}
