import { useSession, useSessionState } from '../../store/hooks.js';
import { getPhotoSearchStatus } from '../../store/photos/photo-search-client.js';
import { useServerQuery } from '../../store/server-hooks.js';

/** Queries `{ isAvailable, providerName, remainingCount }`. */
export function usePhotoSearchStatus() {
  const session = useSession();
  const plan = useSessionState(state => state.plan);
  return useServerQuery({
    queryKey: ['photoSearchStatus', plan],
    queryFn: () => getPhotoSearchStatus(session),
  });
}
