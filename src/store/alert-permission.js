import { getLocalValue, setLocalValue } from './local-values.js';

// Android reports 'denied' before the first request, so the request is recorded.
const REQUESTED_KEY = 'hasRequestedAlertPermission';

/** Resolves to 'granted', 'denied', or 'undetermined' before the first request. */
export async function getAlertPermission(session) {
  const permission = await session.services.notifications.getPermission();
  const isUnrequested =
    permission === 'denied' && !getLocalValue(session, REQUESTED_KEY);
  return isUnrequested ? 'undetermined' : permission;
}

export function requestAlertPermission(session) {
  setLocalValue(session, REQUESTED_KEY, true);
  return session.services.notifications.requestPermission();
}
