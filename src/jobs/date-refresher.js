const CHECK_INTERVAL_MS = 60_000;

/** Recomputes expiry statuses when the local date changes. */
export function startDateRefresher({ inventory, services }) {
  const timer = setInterval(inventory.refreshDate, CHECK_INTERVAL_MS);
  const unsubscribe = services.appState.subscribe(inventory.refreshDate);
  return () => {
    clearInterval(timer);
    unsubscribe();
  };
}
