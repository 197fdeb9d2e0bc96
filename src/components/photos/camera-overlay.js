import { useRef } from 'react';
import { View } from 'react-native';
import { useMutation } from '@tanstack/react-query';

import { Button } from '../../common/button.js';
import { showNotice } from '../../common/notices.js';
import { useServices } from '../../common/services-context.js';
import { createThemedStyles, SPACING } from '../../common/theme.js';
import { Touchable } from '../../common/touchable.js';
import { MediaOverlay } from './media-overlay.js';
import { Viewfinder } from './viewfinder.js';

const SHUTTER_SIZE = 76;

/** Closes with an array of `{ uri }`: the shot, or up to `limit` library images. */
export function CameraOverlay({ limit, onClose }) {
  const styles = useStyles();
  const { haptics, imagePicker } = useServices();
  const cameraRef = useRef(null);

  const { mutate: closeWithImages, isPending } = useMutation({
    mutationFn: getImages => getImages(),
    onSuccess: images => images.length > 0 && onClose(images),
    onError: () =>
      showNotice({ tone: 'danger', message: 'That didn’t work. Try again.' }),
  });

  async function capturePhoto() {
    haptics.trigger('impact');
    const image = await cameraRef.current.capturePhoto();
    return image ? [image] : [];
  }

  return (
    <MediaOverlay
      title="Take photo"
      leading="cancel"
      onClose={onClose}
      footer={
        <Button
          label="Choose from library"
          icon="image-multiple-outline"
          variant="secondary"
          onPress={() =>
            closeWithImages(() => imagePicker.pickImages({ limit }))
          }
        />
      }
    >
      <Viewfinder ref={cameraRef}>
        <Touchable
          aria-label="Shutter"
          isDisabled={isPending}
          style={styles.shutter}
          onPress={() => closeWithImages(capturePhoto)}
        >
          <View style={styles.shutterCenter} />
        </Touchable>
      </Viewfinder>
    </MediaOverlay>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  shutter: {
    position: 'absolute',
    alignSelf: 'center',
    bottom: SPACING.xl,
    width: SHUTTER_SIZE,
    height: SHUTTER_SIZE,
    padding: SPACING.xs,
    borderRadius: SHUTTER_SIZE / 2,
    borderWidth: 4,
    borderColor: colors.headerText,
    backgroundColor: colors.scrim,
  },
  shutterCenter: {
    flex: 1,
    borderRadius: SHUTTER_SIZE / 2,
    backgroundColor: colors.accent,
  },
}));
