import difference from 'lodash/difference.js';
import isEqual from 'lodash/isEqual.js';
import pLimit from 'p-limit';

import { getPhotoFileName, PHOTO_VARIANTS } from '#domain/photos';
import { isPaidPlan } from '#domain/plans';
import { openPhotoDirectory } from '../../store/photos/media-client.js';
import { loadPhotoUri } from '../../store/photos/photo-files.js';
import { selectPhotoUrls } from '../../store/photos/photo-selectors.js';
import {
  listDraftPhotoUrls,
  listUploads,
} from '../../store/photos/photo-state.js';

const DOWNLOAD_CONCURRENCY = 4;

async function removeUnusedFiles(session, storedNames) {
  const usedNames = [
    ...selectPhotoUrls(session.inventory),
    ...listDraftPhotoUrls(session),
    ...listUploads(session).map(upload => upload.sourceUrl),
  ].flatMap(photoUrl =>
    Object.keys(PHOTO_VARIANTS).map(variant =>
      getPhotoFileName(photoUrl, variant),
    ),
  );
  const photoNames = storedNames.filter(name => name.endsWith('.jpg'));
  for (const name of difference(photoNames, usedNames)) {
    await openPhotoDirectory(session).remove(name);
  }
}

async function prefetchThumbnails(session, storedNames, signal) {
  const storedNameSet = new Set(storedNames);
  const missingUrls = selectPhotoUrls(session.inventory).filter(
    photoUrl => !storedNameSet.has(getPhotoFileName(photoUrl, 'thumbnail')),
  );
  const limit = pLimit(DOWNLOAD_CONCURRENCY);
  const uris = await limit
    .map(missingUrls, photoUrl =>
      signal.aborted ? null : loadPhotoUri(session, photoUrl, 'thumbnail'),
    )
    .finally(limit.clearQueue);
  // A record arrives before its photo, so a missing file needs another pass.
  if (uris.includes(null)) {
    throw new Error('A thumbnail has not been uploaded yet');
  }
}

/** Removes unused files and, on a paid plan, downloads every thumbnail. */
export function createCacheUpdater(session, signal) {
  let completedState = null;

  return async function updateCache() {
    const { isOnline, plan } = session.store.getState();
    const state = {
      photoUrls: selectPhotoUrls(session.inventory),
      shouldPrefetch: isOnline && isPaidPlan(plan),
    };
    if (isEqual(state, completedState)) {
      return;
    }
    const storedNames = await openPhotoDirectory(session).listNames();
    await removeUnusedFiles(session, storedNames);
    if (state.shouldPrefetch) {
      await prefetchThumbnails(session, storedNames, signal);
    }
    completedState = state;
  };
}
