import { useEffect, useMemo } from 'react';
import { StyleSheet, View } from 'react-native';
import {
  GestureDetector,
  useSimultaneousGestures,
  useTapGesture,
} from 'react-native-gesture-handler';
import Animated, { useAnimatedStyle } from 'react-native-reanimated';

import { useZoom } from '../../canvas/use-zoom.js';

const MAX_SCALE = 4;

/** Zooms `children`, which have the given `size`, by pinch and double tap. */
export function ZoomableView({ size, onZoomChange, children }) {
  const limits = useMemo(
    () => ({ viewport: size, content: size, margin: 0, maxScale: MAX_SCALE }),
    [size],
  );
  const { transform, isZoomed, pinchGesture, panGesture, toggleZoom } = useZoom(
    limits,
    1,
  );
  const doubleTapGesture = useTapGesture({
    numberOfTaps: 2,
    runOnJS: true,
    onActivate: ({ x, y }) => toggleZoom({ x, y, width: 0, height: 0 }),
  });
  const gesture = useSimultaneousGestures(
    pinchGesture,
    panGesture,
    doubleTapGesture,
  );
  const zoomStyle = useAnimatedStyle(() => {
    const { x, y, scale } = transform.value;
    return { transform: [{ translateX: x }, { translateY: y }, { scale }] };
  });

  useEffect(() => {
    onZoomChange?.(isZoomed);
  }, [isZoomed, onZoomChange]);

  return (
    <GestureDetector gesture={gesture}>
      <View collapsable={false} style={[styles.viewport, size]}>
        <Animated.View style={zoomStyle}>{children}</Animated.View>
      </View>
    </GestureDetector>
  );
}

const styles = StyleSheet.create({
  viewport: { overflow: 'hidden' },
});
