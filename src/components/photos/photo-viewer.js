import { useState } from 'react';
import { StyleSheet } from 'react-native';

import { EmptyState } from '../../common/states.js';
import { MediaOverlay } from './media-overlay.js';
import { PhotoImage } from './photo-image.js';
import { PhotoPager } from './photo-pager.js';
import { getPhotoLabel, PhotoStrip } from './photo-strip.js';
import { ZoomableView } from './zoomable-view.js';

const UNAVAILABLE_STATE = (
  <EmptyState
    icon="image-off-outline"
    title="Not on this phone yet"
    message="The photo appears once it has been uploaded and you’re online."
  />
);

export function PhotoViewer({ title, photoUrls, initialIndex = 0, onClose }) {
  const [index, setIndex] = useState(initialIndex);
  const [isZoomed, setIsZoomed] = useState(false);
  const hasSeveralPhotos = photoUrls.length > 1;

  function renderPage({ url, index: pageIndex, size }) {
    return (
      <ZoomableView
        size={size}
        onZoomChange={pageIndex === index ? setIsZoomed : undefined}
      >
        <PhotoImage
          url={url}
          variant="full"
          resizeMode="contain"
          fallback={UNAVAILABLE_STATE}
          style={[styles.photo, size]}
        />
      </ZoomableView>
    );
  }

  return (
    <MediaOverlay
      title={title}
      subtitle={hasSeveralPhotos && getPhotoLabel(index, photoUrls.length)}
      onClose={onClose}
      footer={
        hasSeveralPhotos && (
          <PhotoStrip
            photoUrls={photoUrls}
            selectedIndex={index}
            style={styles.strip}
            onPhotoPress={setIndex}
          />
        )
      }
    >
      <PhotoPager
        photoUrls={photoUrls}
        index={index}
        isScrollEnabled={!isZoomed}
        renderPage={renderPage}
        onIndexChange={setIndex}
      />
    </MediaOverlay>
  );
}

const styles = StyleSheet.create({
  photo: { backgroundColor: 'black' },
  strip: { justifyContent: 'center' },
});
