import { Children } from 'react';
import { ActivityIndicator, View } from 'react-native';
import { Icon } from './icon.js';
import { Text } from './text.js';
import {
  createThemedStyles,
  RADIUS,
  SIZES,
  SPACING,
  useTheme,
} from './theme.js';
import { Touchable } from './touchable.js';

const LABEL_COLORS = {
  primary: 'onAccent',
  secondary: 'primary',
  danger: 'danger',
  text: 'primary',
};

export function Button({
  label,
  variant = 'primary',
  icon,
  trailingIcon,
  isDisabled = false,
  isLoading = false,
  style,
  ...props
}) {
  const styles = useStyles();
  const { colors } = useTheme();
  const color = LABEL_COLORS[variant];
  return (
    <Touchable
      aria-label={label}
      aria-busy={isLoading}
      isDisabled={isDisabled}
      disabled={isDisabled || isLoading}
      style={[styles.button, styles[variant], style]}
      {...props}
    >
      {isLoading && <ActivityIndicator color={colors[color]} />}
      {icon && !isLoading && <Icon name={icon} size={22} color={color} />}
      <Text
        variant={variant === 'text' ? 'bodyStrong' : 'title'}
        color={color}
        style={styles.label}
      >
        {label}
      </Text>
      {trailingIcon && <Icon name={trailingIcon} size={22} color={color} />}
    </Touchable>
  );
}

/** Lays its children out side by side, at equal widths. */
export function ButtonRow({ children }) {
  const styles = useStyles();
  return (
    <View style={styles.row}>
      {Children.toArray(children).map(child => (
        <View key={child.key} style={styles.rowCell}>
          {child}
        </View>
      ))}
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.sm,
    minHeight: SIZES.button,
    paddingHorizontal: SPACING.sm,
    paddingVertical: SPACING.xs,
    borderRadius: RADIUS.control,
  },
  primary: { backgroundColor: colors.accent },
  secondary: {
    backgroundColor: colors.surface,
    borderWidth: 1,
    borderColor: colors.border,
  },
  danger: { backgroundColor: colors.dangerSurface },
  text: {
    gap: SPACING.xs,
    minWidth: SIZES.touchTarget,
    minHeight: SIZES.touchTarget,
    paddingHorizontal: 0,
  },
  label: { flexShrink: 1, textAlign: 'center' },
  row: { flexDirection: 'row', gap: SPACING.md },
  rowCell: { flex: 1 },
}));
