import { Pressable, StyleSheet } from 'react-native';
import Animated, { FadeIn, FadeOut } from 'react-native-reanimated';
import { ANIMATION_DURATION_MS, createThemedStyles } from './theme.js';
import { useBackHandler } from './use-back-handler.js';

export const FADE_IN = FadeIn.duration(ANIMATION_DURATION_MS);
export const FADE_OUT = FadeOut.duration(ANIMATION_DURATION_MS);

/** Dims the screen behind an overlay. A press on it, or Android's Back button, calls `onDismiss`. */
export function Scrim({ onDismiss }) {
  const styles = useStyles();
  useBackHandler(true, onDismiss);
  return (
    <Animated.View
      entering={FADE_IN}
      exiting={FADE_OUT}
      style={StyleSheet.absoluteFill}
    >
      <Pressable
        role="button"
        aria-label="Dismiss"
        onPress={onDismiss}
        style={styles.scrim}
      />
    </Animated.View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  scrim: { flex: 1, backgroundColor: colors.scrim },
}));
