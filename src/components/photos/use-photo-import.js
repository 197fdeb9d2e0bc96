import { useIsMutating, useMutation } from '@tanstack/react-query';

import { useSession } from '../../store/hooks.js';
import { createDraftPhoto } from '../../store/photos/photo-files.js';
import { showImageFailure, useImageSource } from './use-image-source.js';

const mutationKey = ['importPhotos'];

/**
 * Returns `importPhotos({ sourceId, limit, onPhoto })`, which calls `onPhoto`
 * with the URL of each chosen image once that is stored on the device.
 */
export function usePhotoImport() {
  const session = useSession();
  const chooseImageUris = useImageSource();
  const { mutate: storeImages } = useMutation({
    mutationKey,
    async mutationFn({ uris, onPhoto }) {
      // One at a time, because a decoded camera image takes tens of megabytes.
      for (const uri of uris) {
        await createDraftPhoto(session, uri).then(onPhoto, showImageFailure);
      }
    },
  });

  return async function importPhotos({ sourceId, limit, onPhoto }) {
    storeImages({ uris: await chooseImageUris(sourceId, limit), onPhoto });
  };
}

export function useIsImportingPhotos() {
  return useIsMutating({ mutationKey }) > 0;
}
