import debounce from 'lodash/debounce.js';
import noop from 'lodash/noop.js';

import { createSerialLoop } from '../../sync/serial-loop.js';
import { createDescriptorRequester } from './descriptor-queue.js';
import { createCacheUpdater } from './photo-cache.js';
import { sendQueuedUploads } from './upload-queue.js';

// The cache and descriptor passes read every item, so they wait for a pause.
const SCAN_DEBOUNCE_MS = 500;

// A failed pass is retried with backoff. Until then each photo shows its state.
function createLoop(runPass) {
  return createSerialLoop({ runPass, onError: noop });
}

export function startPhotoJobs(session) {
  const controller = new AbortController();
  const { signal } = controller;
  const scanLoops = [
    createLoop(createCacheUpdater(session, signal)),
    createLoop(createDescriptorRequester(session, signal)),
  ];
  const scheduleScans = debounce(
    () => scanLoops.forEach(loop => loop.requestPass()),
    SCAN_DEBOUNCE_MS,
  );
  const uploadLoop = createLoop(() =>
    sendQueuedUploads(session, signal).finally(scheduleScans),
  );

  const unsubscribe = session.store.subscribe(uploadLoop.requestPass);
  uploadLoop.requestPass();

  return function stopPhotoJobs() {
    unsubscribe();
    controller.abort();
    scheduleScans.cancel();
    [uploadLoop, ...scanLoops].forEach(loop => loop.stopLoop());
  };
}
