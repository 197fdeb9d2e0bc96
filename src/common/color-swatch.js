import { StyleSheet, View } from 'react-native';
import { colord } from 'colord';
import { Icon } from './icon.js';
import { SIZES, THEMES } from './theme.js';
import { Touchable } from './touchable.js';

export const SWATCH_SIZE = 34;
export const SWATCH_PADDING = (SIZES.touchTarget - SWATCH_SIZE) / 2;

/** `children` are drawn inside the circle, under the check mark. */
export function ColorSwatch({ color, label, isSelected, children, ...props }) {
  const contrastTheme = colord(color).isDark() ? THEMES.dark : THEMES.light;
  return (
    <Touchable
      role="radio"
      aria-label={label}
      aria-checked={isSelected}
      style={styles.target}
      {...props}
    >
      <View style={[styles.circle, { backgroundColor: color }]}>
        {children}
        {isSelected && (
          <Icon name="check" size={22} color={contrastTheme.colors.text} />
        )}
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  target: {
    alignItems: 'center',
    justifyContent: 'center',
    width: SIZES.touchTarget,
    height: SIZES.touchTarget,
  },
  circle: {
    alignItems: 'center',
    justifyContent: 'center',
    width: SWATCH_SIZE,
    height: SWATCH_SIZE,
    borderRadius: SWATCH_SIZE / 2,
    overflow: 'hidden',
  },
});
