import {
  createDescribeBatches,
  describePhotoBatch,
  WAITING_STATUSES,
} from '../../store/photos/photo-search-client.js';
import { selectOwnPhotos } from '../../store/photos/photo-selectors.js';
import { listUploads } from '../../store/photos/photo-state.js';

/** Requests descriptors for the user's uploaded photos, one batch at a time. */
export function createDescriptorRequester(session, signal) {
  // A result arrives by sync, later than the response to its request.
  const requestedIds = new Set();

  function canRequest() {
    const { isOnline, profile, confirmedProfile } = session.store.getState();
    // A refusal applies at once; a grant applies when the server has stored it.
    const hasConsent = [profile, confirmedProfile].every(
      ({ photoConsent }) => photoConsent === 'granted',
    );
    return !signal.aborted && isOnline && hasConsent;
  }

  function listUnrequestedPhotos() {
    const uploadUrls = new Set(
      listUploads(session).map(upload => upload.photoUrl),
    );
    return selectOwnPhotos(
      session.inventory,
      session.userId,
      WAITING_STATUSES,
    ).filter(
      photo => !requestedIds.has(photo.id) && !uploadUrls.has(photo.url),
    );
  }

  return async function requestDescriptors() {
    while (canRequest()) {
      const [batch] = createDescribeBatches(session, listUnrequestedPhotos());
      if (!batch) {
        return;
      }
      await describePhotoBatch(session, batch);
      batch.photoIds.forEach(photoId => requestedIds.add(photoId));
    }
    // The server skips the rest of a batch when consent is withdrawn.
    requestedIds.clear();
  };
}
