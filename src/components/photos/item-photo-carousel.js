import { useState } from 'react';
import { View } from 'react-native';

import { Badge } from '../../common/badge.js';
import { createThemedStyles, RADIUS, SPACING } from '../../common/theme.js';
import { Touchable } from '../../common/touchable.js';
import { useOverlays } from '../../common/use-overlays.js';
import { PhotoImage } from './photo-image.js';
import { PhotoPager } from './photo-pager.js';
import { getPhotoLabel } from './photo-strip.js';
import { PhotoViewer } from './photo-viewer.js';

export function ItemPhotoCarousel({ item }) {
  const styles = useStyles();
  const { showOverlay } = useOverlays();
  const [scrolledIndex, setScrolledIndex] = useState(0);
  const photoUrls = item.photos.map(photo => photo.url);
  if (photoUrls.length === 0) {
    return null;
  }
  const visibleIndex = Math.min(scrolledIndex, photoUrls.length - 1);

  function renderPage({ url, index }) {
    const viewerProps = { title: item.name, photoUrls, initialIndex: index };
    return (
      <Touchable
        aria-label={getPhotoLabel(index, photoUrls.length)}
        style={styles.page}
        onPress={() => showOverlay(PhotoViewer, viewerProps)}
      >
        <PhotoImage
          url={url}
          variant="full"
          resizeMode="contain"
          style={styles.page}
        />
      </Touchable>
    );
  }

  return (
    <View style={styles.carousel}>
      <PhotoPager
        photoUrls={photoUrls}
        index={visibleIndex}
        renderPage={renderPage}
        onIndexChange={setScrolledIndex}
      />
      {photoUrls.length > 1 && (
        <Badge
          label={`${visibleIndex + 1} / ${photoUrls.length}`}
          tone="inverse"
          style={styles.counter}
        />
      )}
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  carousel: {
    aspectRatio: 3 / 2,
    overflow: 'hidden',
    borderRadius: RADIUS.card,
    borderWidth: 1,
    borderColor: colors.border,
  },
  page: { flex: 1 },
  counter: { position: 'absolute', top: SPACING.sm, right: SPACING.sm },
}));
