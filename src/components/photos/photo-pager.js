import { useEffect, useRef, useState } from 'react';
import { ScrollView, useWindowDimensions, View } from 'react-native';

/** Shows the page at `index`. `renderPage` receives `{ url, index, size }`. */
export function PhotoPager({
  photoUrls,
  index,
  onIndexChange,
  isScrollEnabled = true,
  renderPage,
}) {
  const { width, height } = useWindowDimensions();
  const [size, setSize] = useState({ width, height });
  const scrollViewRef = useRef(null);
  const visiblePageRef = useRef({ index: 0, width });

  // A swipe has already scrolled to its page, and must not be interrupted.
  function scrollToIndex() {
    const visiblePage = visiblePageRef.current;
    if (visiblePage.index !== index || visiblePage.width !== size.width) {
      scrollViewRef.current.scrollTo({
        x: index * size.width,
        animated: false,
      });
    }
  }

  useEffect(scrollToIndex, [index, size.width]);

  function handleScroll({ nativeEvent: { contentOffset } }) {
    const visibleIndex = Math.round(contentOffset.x / size.width);
    if (visibleIndex in photoUrls) {
      visiblePageRef.current = { index: visibleIndex, width: size.width };
      onIndexChange(visibleIndex);
    }
  }

  function handleLayout({ nativeEvent: { layout } }) {
    setSize({ width: layout.width, height: layout.height });
  }

  return (
    <ScrollView
      ref={scrollViewRef}
      horizontal
      pagingEnabled
      scrollEnabled={isScrollEnabled}
      scrollEventThrottle={32}
      showsHorizontalScrollIndicator={false}
      onContentSizeChange={scrollToIndex}
      onLayout={handleLayout}
      onScroll={handleScroll}
    >
      {photoUrls.map((url, pageIndex) => (
        <View key={url} style={{ width: size.width }}>
          {renderPage({ url, index: pageIndex, size })}
        </View>
      ))}
    </ScrollView>
  );
}
