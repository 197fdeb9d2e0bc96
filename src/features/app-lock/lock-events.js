import { millisecondsInMinute } from 'date-fns/constants';

// The user can leave the app from a system sheet, which raises no further event.
export const SYSTEM_SHEET_TIMEOUT_MS = 5 * millisecondsInMinute;

/**
 * Calls `onLock` when the user leaves the app. On Android the app's own system
 * sheets also send it to the background; on iOS they at most make it inactive.
 */
export function subscribeToLockEvents({ appState, platform }, onLock) {
  let backgroundedAt = null;

  return appState.subscribe(state => {
    if (state === 'background') {
      if (platform === 'android' && appState.isSystemSheetOpen()) {
        backgroundedAt ??= Date.now();
      } else {
        onLock();
      }
    } else if (state === 'active' && backgroundedAt !== null) {
      if (Date.now() - backgroundedAt >= SYSTEM_SHEET_TIMEOUT_MS) {
        onLock();
      }
      backgroundedAt = null;
    }
  });
}
