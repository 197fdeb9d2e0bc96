import { View } from 'react-native';
import clamp from 'lodash/clamp.js';
import { createThemedStyles } from './theme.js';

/** `progress` ranges from 0 to 1. */
export function ProgressBar({ progress, label, style }) {
  const styles = useStyles();
  const percentage = Math.round(clamp(progress, 0, 1) * 100);
  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={percentage}
      style={[styles.track, style]}
    >
      <View style={[styles.fill, { width: `${percentage}%` }]} />
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  track: {
    alignSelf: 'stretch',
    height: 6,
    borderRadius: 3,
    overflow: 'hidden',
    backgroundColor: colors.surfaceInset,
  },
  fill: { height: '100%', backgroundColor: colors.accent },
}));
