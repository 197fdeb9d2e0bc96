import without from 'lodash/without.js';

import { MAX_ITEM_PHOTO_COUNT } from '#domain/photos';
import { SectionCaption } from '../../common/section-caption.js';
import { useOverlays } from '../../common/use-overlays.js';
import { useSession } from '../../store/hooks.js';
import { discardDraftPhotos } from '../../store/photos/photo-actions.js';
import { getPhotoLabel, PhotoStrip } from './photo-strip.js';
import { PhotoViewer } from './photo-viewer.js';

export function DraftPhotos({ photoUrls, isImporting, onChange }) {
  const session = useSession();
  const { showActionSheet, showOverlay } = useOverlays();

  function openPhotoActions(index) {
    const photoUrl = photoUrls[index];
    const otherUrls = without(photoUrls, photoUrl);

    const createMoveAction = (label, icon, newIndex) =>
      newIndex !== index &&
      newIndex in photoUrls && {
        label,
        icon,
        onPress: () => onChange(otherUrls.toSpliced(newIndex, 0, photoUrl)),
      };

    function viewPhoto() {
      showOverlay(PhotoViewer, {
        title: 'Photos',
        photoUrls,
        initialIndex: index,
      });
    }

    function removePhoto() {
      onChange(otherUrls);
      discardDraftPhotos(session, [photoUrl]);
    }

    showActionSheet({
      title: getPhotoLabel(index, photoUrls.length),
      subtitle: index === 0 && 'The cover, shown in lists',
      groups: [
        [{ label: 'View photo', icon: 'arrow-expand', onPress: viewPhoto }],
        [
          createMoveAction('Use as cover', 'star-outline', 0),
          createMoveAction('Move left', 'arrow-left', index - 1),
          createMoveAction('Move right', 'arrow-right', index + 1),
        ],
        [
          {
            label: 'Remove photo',
            icon: 'trash-can-outline',
            isDestructive: true,
            onPress: removePhoto,
          },
        ],
      ],
    });
  }

  if (photoUrls.length === 0 && !isImporting) {
    return null;
  }
  return (
    <>
      <SectionCaption
        title="Photos"
        trailing={`${photoUrls.length} of ${MAX_ITEM_PHOTO_COUNT}`}
      />
      <PhotoStrip
        photoUrls={photoUrls}
        isLoading={isImporting}
        onPhotoPress={openPhotoActions}
      />
    </>
  );
}
