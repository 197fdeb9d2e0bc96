import { Image, StyleSheet, View } from 'react-native';

import { Icon } from '../../common/icon.js';
import { createThemedStyles } from '../../common/theme.js';
import { UploadIndicator } from './upload-indicator.js';
import { usePhotoUri } from './use-photo-uri.js';

const DEFAULT_FALLBACK = <Icon name="image-off-outline" color="textMuted" />;

/** The thumbnail is the placeholder until the full variant has loaded. */
export function PhotoImage({
  url,
  variant = 'thumbnail',
  resizeMode = 'cover',
  fallback = DEFAULT_FALLBACK,
  style,
}) {
  const styles = useStyles();
  const requestedFile = usePhotoUri(url, variant);
  const thumbnailFile = usePhotoUri(url, 'thumbnail');
  const uri = requestedFile.uri ?? thumbnailFile.uri;

  return (
    <View style={[styles.frame, style]}>
      {uri ? (
        <Image
          accessibilityIgnoresInvertColors
          testID="photo-image"
          source={{ uri }}
          resizeMode={resizeMode}
          style={StyleSheet.absoluteFill}
        />
      ) : (
        !requestedFile.isLoading && fallback
      )}
      <UploadIndicator photoUrl={url} />
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  frame: {
    alignItems: 'center',
    justifyContent: 'center',
    overflow: 'hidden',
    backgroundColor: colors.surfaceInset,
  },
}));
