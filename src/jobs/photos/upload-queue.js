import { createDelete } from '#domain/changes';
import { submitChanges } from '../../store/actions/submit.js';
import { uploadPhotoFile } from '../../store/photos/media-client.js';
import { loadPhotoUri } from '../../store/photos/photo-files.js';
import { selectPhotoUrls } from '../../store/photos/photo-selectors.js';
import {
  clearUploadProgress,
  listUploads,
  removeUpload,
  setUploadProgress,
} from '../../store/photos/photo-state.js';

// The part of the progress bar that each variant fills.
const UPLOAD_STEPS = [
  { variant: 'thumbnail', start: 0, length: 0.15 },
  { variant: 'full', start: 0.15, length: 0.85 },
];

// Another device's record arrives before its photo has been uploaded.
function isWaitingForSource({ inventory }, { photoUrl, sourceUrl }) {
  const photoUrls = selectPhotoUrls(inventory);
  return (
    sourceUrl !== photoUrl &&
    photoUrls.includes(sourceUrl) &&
    photoUrls.includes(photoUrl)
  );
}

// The source of a copied photo can be erased before the copy is uploaded.
function deleteEmptyCopy(session, { ownerId, table, recordId }) {
  if (table === 'itemPhotos') {
    const changes = [createDelete(table, recordId)];
    submitChanges(session, { ownerId, description: 'Remove a photo', changes });
  }
}

async function sendUpload(session, upload) {
  for (const { variant, start, length } of UPLOAD_STEPS) {
    const onProgress = fraction =>
      setUploadProgress(upload.photoUrl, start + fraction * length);
    onProgress(0);
    const uri = await loadPhotoUri(session, upload.photoUrl, variant);
    if (uri === null) {
      if (isWaitingForSource(session, upload)) {
        throw new Error(`sourceUrl ${upload.sourceUrl} has no file yet`);
      }
      deleteEmptyCopy(session, upload);
      return;
    }
    await uploadPhotoFile(session, upload, { uri, variant, onProgress });
  }
}

// The server accepts a photo only for a record that it already has.
function canUpload(session) {
  const { isOnline, pendingCount } = session.store.getState();
  return isOnline && pendingCount === 0;
}

/** Tries every queued upload, so one that keeps failing blocks no other. */
export async function sendQueuedUploads(session, signal) {
  const errors = [];
  for (const upload of listUploads(session)) {
    if (signal.aborted || !canUpload(session)) {
      break;
    }
    try {
      await sendUpload(session, upload);
      if (!signal.aborted) {
        removeUpload(session, upload.photoUrl);
      }
    } catch (error) {
      errors.push(error);
    } finally {
      clearUploadProgress(upload.photoUrl);
    }
  }
  if (errors.length > 0) {
    throw errors[0];
  }
}
