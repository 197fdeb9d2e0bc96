import { useOverlays } from '../../common/use-overlays.js';
import { useSession } from '../../store/hooks.js';
import { setRecordPhoto } from '../../store/photos/photo-actions.js';
import { getDrawerTitle } from '../drawer-names.js';
import { PhotoViewer } from './photo-viewer.js';
import { IMAGE_SOURCES } from './use-image-source.js';
import { usePhotoImport } from './use-photo-import.js';

/** Returns `openPhotoMenu(table, record)` for an organizer or a drawer. */
export function usePhotoMenu() {
  const session = useSession();
  const { showActionSheet, showConfirmation, showOverlay } = useOverlays();
  const importPhotos = usePhotoImport();

  return function openPhotoMenu(table, record) {
    const title = table === 'drawers' ? getDrawerTitle(record) : record.name;
    const setPhoto = url => setRecordPhoto(session, table, record, url);
    const viewPhoto = () =>
      showOverlay(PhotoViewer, { title, photoUrls: [record.photoUrl] });

    async function confirmRemoval() {
      const isConfirmed = await showConfirmation({
        title: 'Remove this photo?',
        message: 'It will be erased for everyone. This can’t be undone.',
        confirmLabel: 'Remove photo',
        isDestructive: true,
      });
      if (isConfirmed) {
        setPhoto(null);
      }
    }

    if (record.role === 'guest') {
      viewPhoto();
      return;
    }
    showActionSheet({
      title,
      subtitle: record.photoUrl
        ? 'A new photo replaces this one'
        : 'Add a photo',
      groups: [
        record.photoUrl && [
          { label: 'View photo', icon: 'arrow-expand', onPress: viewPhoto },
        ],
        IMAGE_SOURCES.map(({ id, label, icon }) => ({
          label,
          icon,
          onPress: () => importPhotos({ sourceId: id, onPhoto: setPhoto }),
        })),
        record.photoUrl && [
          {
            label: 'Remove photo',
            icon: 'trash-can-outline',
            isDestructive: true,
            onPress: confirmRemoval,
          },
        ],
      ],
    });
  };
}
