import { useImageSource } from '../../components/photos/use-image-source.js';
import { usePhotoSearchStatus } from '../../components/photos/use-photo-search-status.js';
import { useSession } from '../../store/hooks.js';
import { describeSearchPhoto } from '../../store/photos/photo-search-client.js';
import { selectDescribedPhotos } from '../../store/photos/photo-selectors.js';
import { useServerMutation } from '../../store/server-hooks.js';
import { rankPhotoMatches } from './photo-matches.js';

// Resolves to null when another device has used the last search of the quota.
async function searchByImage(session, uri) {
  const { description, kind } = await describeSearchPhoto(session, uri);
  if (description === null) {
    return null;
  }
  const photos = selectDescribedPhotos(session.inventory);
  return { kind, matches: rankPhotoMatches(description, photos) };
}

/** `search` is a mutation whose variable is the URI of the query image. */
export function usePhotoSearch() {
  const session = useSession();
  const chooseImageUris = useImageSource();
  const status = usePhotoSearchStatus();
  const search = useServerMutation({
    mutationFn: uri => searchByImage(session, uri),
    onSuccess() {
      status.refetch();
    },
  });

  async function startSearch(sourceId) {
    const [uri] = await chooseImageUris(sourceId);
    if (uri) {
      search.mutate(uri);
    }
  }

  return { status, search, startSearch };
}
