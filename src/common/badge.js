import { StyleSheet, View } from 'react-native';
import { Text } from './text.js';
import { RADIUS, useTheme } from './theme.js';
import { TONES } from './tones.js';

export function Badge({ label, tone = 'neutral', style }) {
  const { colors } = useTheme();
  const { foreground, background } = TONES[tone];
  return (
    <View
      style={[styles.badge, { backgroundColor: colors[background] }, style]}
    >
      <Text variant="labelStrong" color={foreground}>
        {label}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  badge: {
    alignSelf: 'flex-start',
    maxWidth: '100%',
    paddingHorizontal: 7,
    paddingVertical: 3,
    borderRadius: RADIUS.badge,
  },
});
