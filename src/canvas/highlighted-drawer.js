import { useEffect } from 'react';
import Animated, {
  interpolate,
  useAnimatedStyle,
  useSharedValue,
  withDelay,
  withTiming,
} from 'react-native-reanimated';

import { ANIMATION_DURATION_MS } from '../common/theme.js';
import {
  getDrawerRect,
  getHighlightRect,
  getRectCenter,
} from './cabinet-geometry.js';
import { DrawerButton } from './drawer-button.js';
import { getRectStyle } from './drawer-decorations.js';

// The animation starts after the screen transition, which would hide it.
const START_DELAY_MS = 250;

/** Animates a drawer from `rect` to its enlarged position in front of the cabinet. */
export function HighlightedDrawer({ zIndex, ...buttonProps }) {
  const { geometry, drawer } = buttonProps;
  const progress = useSharedValue(0);
  useEffect(() => {
    progress.set(
      withDelay(
        START_DELAY_MS,
        withTiming(1, { duration: ANIMATION_DURATION_MS }),
      ),
    );
  }, [progress]);

  const rect = getDrawerRect(geometry, drawer);
  const endRect = getHighlightRect(geometry, rect);
  const startX = getRectCenter(rect).x - getRectCenter(endRect).x;
  const startY = getRectCenter(rect).y - getRectCenter(endRect).y;
  const startScale = rect.width / endRect.width;
  const animatedStyle = useAnimatedStyle(() => ({
    transform: [
      { translateX: interpolate(progress.value, [0, 1], [startX, 0]) },
      { translateY: interpolate(progress.value, [0, 1], [startY, 0]) },
      { scale: interpolate(progress.value, [0, 1], [startScale, 1]) },
    ],
  }));

  return (
    <Animated.View style={[getRectStyle(endRect), { zIndex }, animatedStyle]}>
      <DrawerButton
        {...buttonProps}
        rect={{ ...endRect, x: 0, y: 0 }}
        emphasis="highlighted"
      />
    </Animated.View>
  );
}
