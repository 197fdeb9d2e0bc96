import { StyleSheet, View } from 'react-native';
import { Icon } from './icon.js';
import { mixColors, RADIUS, useTheme } from './theme.js';

const DEFAULT_COLOR = '#5596E0';

/** An icon on a square that is tinted with the hex `color`. */
export function IconTile({ icon, color, size = 52 }) {
  const { colors } = useTheme();
  const tintColor = color ?? DEFAULT_COLOR;
  const backgroundColor = mixColors(colors.surface, tintColor, 0.22);
  return (
    <View style={[styles.tile, { width: size, height: size, backgroundColor }]}>
      <Icon
        name={icon}
        size={Math.round(size * 0.54)}
        color={mixColors(colors.text, tintColor, 0.62)}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  tile: {
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS.tile,
  },
});
