import { MaterialDesignIcons } from '@react-native-vector-icons/material-design-icons/static';
import { useTheme } from './theme.js';

/** A decorative icon. `color` is a color role of the theme or a hex color. */
export function Icon({ name, size = 24, color = 'primary' }) {
  const { colors } = useTheme();
  return (
    <MaterialDesignIcons
      aria-hidden
      name={name}
      size={size}
      color={colors[color] ?? color}
    />
  );
}
