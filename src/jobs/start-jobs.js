import { startAlertScheduler } from './alerts/alert-scheduler.js';
import { startDateRefresher } from './date-refresher.js';
import { startPhotoJobs } from './photos/photo-jobs.js';
import { startPurchaseUpdates } from './purchase-updates.js';
import { startSearchIndexer } from './search-indexer.js';

/** Starts the background work of a session and returns its stop function. */
export function startJobs(session) {
  const stopFunctions = [
    startDateRefresher(session),
    startSearchIndexer(session),
    startPhotoJobs(session),
    startAlertScheduler(session),
    startPurchaseUpdates(session),
  ];
  return () => stopFunctions.forEach(stop => stop());
}
