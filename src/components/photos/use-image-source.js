import { showNotice } from '../../common/notices.js';
import { useServices } from '../../common/services-context.js';
import { useOverlays } from '../../common/use-overlays.js';
import { CameraOverlay } from './camera-overlay.js';

export const IMAGE_SOURCES = [
  { id: 'camera', label: 'Take photo', icon: 'camera-outline' },
  { id: 'library', label: 'Library', icon: 'image-multiple-outline' },
];

export function showImageFailure() {
  showNotice({
    tone: 'danger',
    message: 'A photo couldn’t be opened. Try another one.',
  });
}

/** Returns `chooseImageUris(sourceId, limit)`, which gives [] when cancelled. */
export function useImageSource() {
  const { imagePicker } = useServices();
  const { showOverlay } = useOverlays();

  return async function chooseImageUris(sourceId, limit = 1) {
    const images = await (sourceId === 'camera'
      ? showOverlay(CameraOverlay, { limit })
      : imagePicker.pickImages({ limit }).catch(showImageFailure));
    return images?.map(image => image.uri) ?? [];
  };
}
