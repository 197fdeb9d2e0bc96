import debounce from 'lodash/debounce.js';
import differenceBy from 'lodash/differenceBy.js';
import {
  getAlertPermission,
  requestAlertPermission,
} from '../../store/alert-permission.js';
import { selectItem } from '../../store/selectors.js';
import { listEditableReplicas } from '../../store/selectors/records.js';
import { createSerialLoop } from '../../sync/serial-loop.js';
import { planExpiryAlerts } from './expiry-alerts.js';
import { createLowStockAlert, recordLowItems } from './low-stock-alert.js';

// A run of stepper taps causes one pass.
export const ALERT_DEBOUNCE_MS = 1500;

function listMonitoredItems(inventory) {
  return listEditableReplicas(inventory)
    .flatMap(replica => replica.listRecords('items'))
    .filter(record => record.minQuantity || record.expiresOn)
    .map(record => selectItem(inventory, record.id))
    .filter(Boolean);
}

function getAlertKey({ id, body, timestamp }) {
  return `${id} ${timestamp} ${body}`;
}

function replaceScheduledAlerts(notifications, scheduledAlerts, plannedAlerts) {
  const obsoleteAlerts = differenceBy(scheduledAlerts, plannedAlerts, 'id');
  const changedAlerts = differenceBy(
    plannedAlerts,
    scheduledAlerts,
    getAlertKey,
  );
  return Promise.all([
    ...obsoleteAlerts.map(alert => notifications.cancel(alert.id)),
    ...changedAlerts.map(alert => notifications.schedule(alert)),
  ]);
}

async function updateAlerts(session, signal) {
  const { appState, notifications } = session.services;
  const [permission, scheduledAlerts] = await Promise.all([
    getAlertPermission(session),
    notifications.listScheduled(),
  ]);
  const { hasSynced, profile } = session.store.getState();
  // Every write below starts synchronously, so none can follow a sign-out.
  if (signal.aborted || !hasSynced) {
    return;
  }

  const items = listMonitoredItems(session.inventory);
  const shouldRequestPermission =
    permission === 'undetermined' &&
    items.length > 0 &&
    appState.getState() === 'active';
  if (shouldRequestPermission) {
    if ((await requestAlertPermission(session)) !== 'undetermined') {
      await updateAlerts(session, signal);
    }
    return;
  }

  const newLowItems = recordLowItems(session, items);
  if (permission === 'granted') {
    const options = { now: Date.now(), shouldHideNames: profile.appLock };
    await Promise.all([
      replaceScheduledAlerts(
        notifications,
        scheduledAlerts,
        planExpiryAlerts(items, options),
      ),
      newLowItems.length > 0 &&
        notifications.show(createLowStockAlert(newLowItems, options)),
    ]);
  }
}

export function startAlertScheduler(session) {
  const abortController = new AbortController();
  const { requestPass, stopLoop } = createSerialLoop({
    runPass: () => updateAlerts(session, abortController.signal),
    onError: error =>
      console.warn('updateAlerts failed and will be retried', error),
  });
  const requestDebouncedPass = debounce(requestPass, ALERT_DEBOUNCE_MS);

  function handleSessionChange(state, previousState) {
    if (
      state.hasSynced !== previousState.hasSynced ||
      state.profile.appLock !== previousState.profile.appLock
    ) {
      requestPass();
    }
  }

  const stopFunctions = [
    stopLoop,
    requestDebouncedPass.cancel,
    () => abortController.abort(),
    session.inventory.subscribe(requestDebouncedPass),
    session.store.subscribe(handleSessionChange),
    // Entering the background needs a pass too, because timers stop there.
    session.services.appState.subscribe(requestPass),
  ];
  requestDebouncedPass();
  return () => stopFunctions.forEach(stop => stop());
}
