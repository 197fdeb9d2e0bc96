// The user can leave the app from a system sheet, which raises no further event.
export const SYSTEM_SHEET_TIMEOUT_MS = 5 * 60_000;

/** Calls `onLock` when the app enters the background, except for its own system sheets. */
export function subscribeToLockEvents(appState, onLock) {
  let backgroundedAt = null;

  return appState.subscribe(state => {
    if (state === 'background') {
      if (appState.isSystemSheetOpen()) {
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
