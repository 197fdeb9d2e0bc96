import { ActivityIndicator, View } from 'react-native';

import { MAX_ITEM_PHOTO_COUNT } from '#domain/photos';
import {
  createThemedStyles,
  RADIUS,
  SPACING,
  useTheme,
} from '../../common/theme.js';
import { Touchable } from '../../common/touchable.js';
import { PhotoImage } from './photo-image.js';

export function getPhotoLabel(index, photoCount) {
  return `Photo ${index + 1} of ${photoCount}`;
}

export function PhotoStrip({
  photoUrls,
  selectedIndex,
  isLoading = false,
  onPhotoPress,
  style,
}) {
  const styles = useStyles();
  const { colors } = useTheme();
  return (
    <View style={[styles.strip, style]}>
      {photoUrls.map((url, index) => (
        <Touchable
          key={url}
          aria-label={getPhotoLabel(index, photoUrls.length)}
          style={styles.cell}
          onPress={() => onPhotoPress(index)}
        >
          <PhotoImage
            url={url}
            style={[
              styles.tile,
              index === selectedIndex && styles.selectedTile,
            ]}
          />
        </Touchable>
      ))}
      {isLoading && (
        <View style={styles.cell}>
          <ActivityIndicator
            accessible
            accessibilityLabel="Preparing photo"
            color={colors.primary}
            style={styles.tile}
          />
        </View>
      )}
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  strip: { flexDirection: 'row', marginHorizontal: -SPACING.xs },
  cell: {
    width: `${100 / MAX_ITEM_PHOTO_COUNT}%`,
    paddingHorizontal: SPACING.xs,
  },
  tile: {
    aspectRatio: 1,
    borderRadius: RADIUS.tile,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surfaceInset,
  },
  selectedTile: { borderWidth: 3, borderColor: colors.accent },
}));
