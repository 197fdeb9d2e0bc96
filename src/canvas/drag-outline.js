import Animated, { useAnimatedStyle } from 'react-native-reanimated';
import { colord } from 'colord';

import { createThemedStyles } from '../common/theme.js';
import { getDrawerRect } from './cabinet-geometry.js';

/** Outlines the cells of the shared value `region`, which is null between drags. */
export function DragOutline({ region, geometry, zIndex }) {
  const styles = useStyles();
  const animatedStyle = useAnimatedStyle(() => {
    if (!region.value) {
      return { opacity: 0 };
    }
    const { x, y, width, height } = getDrawerRect(geometry, region.value);
    return { opacity: 1, left: x, top: y, width, height };
  });
  return (
    <Animated.View
      style={[
        styles.outline,
        { zIndex, borderRadius: geometry.drawerRadius },
        animatedStyle,
      ]}
    />
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  outline: {
    position: 'absolute',
    borderWidth: 3,
    borderColor: colors.accent,
    backgroundColor: colord(colors.accent).alpha(0.35).toRgbString(),
    pointerEvents: 'none',
  },
}));
