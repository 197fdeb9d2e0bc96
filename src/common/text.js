import { Text as NativeText } from 'react-native';
import { TYPOGRAPHY, useTheme } from './theme.js';

/** `variant` is a key of TYPOGRAPHY and `color` is a color role of the theme. */
export function Text({ variant = 'body', color = 'text', style, ...props }) {
  const { colors } = useTheme();
  return (
    <NativeText
      style={[TYPOGRAPHY[variant], { color: colors[color] }, style]}
      {...props}
    />
  );
}
