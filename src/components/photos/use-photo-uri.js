import { useQuery } from '@tanstack/react-query';

import { useSession } from '../../store/hooks.js';
import { loadPhotoUri } from '../../store/photos/photo-files.js';

// Another device's record arrives before its photo has been uploaded.
const MISSING_FILE_REFETCH_INTERVAL_MS = 10_000;

/** `uri` is null while the file is loading or unavailable. */
export function usePhotoUri(photoUrl, variant) {
  const session = useSession();
  const { data, isLoading } = useQuery({
    queryKey: ['photoUri', photoUrl, variant],
    queryFn: () => loadPhotoUri(session, photoUrl, variant),
    staleTime: query => (query.state.data ? Infinity : 0),
    refetchInterval: query =>
      query.state.data ? false : MISSING_FILE_REFETCH_INTERVAL_MS,
  });
  return { uri: data ?? null, isLoading };
}
