import { formatCount } from '#domain/text';
import { useLocalValue, useSessionState } from '../store/hooks.js';
import { UPLOADS_KEY } from '../store/photos/photo-state.js';

/** Returns what exists only on this device, such as "2 changes and 1 photo", or ''. */
export function useUnsyncedSummary() {
  const pendingCount = useSessionState(state => state.pendingCount);
  const [uploads] = useLocalValue(UPLOADS_KEY, []);
  return [
    pendingCount > 0 && formatCount(pendingCount, 'change'),
    uploads.length > 0 && formatCount(uploads.length, 'photo'),
  ]
    .filter(Boolean)
    .join(' and ');
}
