import { useEffect, useState } from 'react';
import { usePanGesture, usePinchGesture } from 'react-native-gesture-handler';
import { useSharedValue, withTiming } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

import { ANIMATION_DURATION_MS } from '../common/theme.js';
import {
  clampTransform,
  getFocusTransform,
  IDENTITY_TRANSFORM,
  zoomTransform,
} from './zoom-transform.js';

/**
 * `transform` follows the fingers on the UI thread. `layoutScale` is updated when
 * a gesture ends, and the caller can then lay its content out again with more detail.
 */
export function useZoom(limits, panPointerCount) {
  const transform = useSharedValue(IDENTITY_TRANSFORM);
  const [layoutScale, setLayoutScale] = useState(1);
  const isZoomed = layoutScale > 1;

  useEffect(() => {
    transform.set(clampTransform(transform.get(), limits));
  }, [limits, transform]);

  const pinchGesture = usePinchGesture({
    onUpdate: ({ scaleChange, focalX, focalY }) => {
      'worklet';
      const focalPoint = { x: focalX, y: focalY };
      transform.set(
        zoomTransform(transform.get(), scaleChange, focalPoint, limits),
      );
    },
    onDeactivate: () => {
      'worklet';
      scheduleOnRN(setLayoutScale, transform.get().scale);
    },
  });

  // Disabled at scale 1, where it would block swipe-back and pull-to-refresh.
  const panGesture = usePanGesture({
    enabled: isZoomed,
    minPointers: panPointerCount,
    averageTouches: true,
    onUpdate: ({ changeX, changeY }) => {
      'worklet';
      const { scale, x, y } = transform.get();
      transform.set(
        clampTransform({ scale, x: x + changeX, y: y + changeY }, limits),
      );
    },
  });

  function toggleZoom(focusRect) {
    const target = isZoomed
      ? IDENTITY_TRANSFORM
      : getFocusTransform(focusRect, limits);
    transform.set(withTiming(target, { duration: ANIMATION_DURATION_MS }));
    setLayoutScale(target.scale);
  }

  return {
    transform,
    layoutScale,
    isZoomed,
    pinchGesture,
    panGesture,
    toggleZoom,
  };
}
