import { TextInput as NativeTextInput } from 'react-native';
import { createThemedStyles, TYPOGRAPHY, useTheme } from './theme.js';

/** A themed input without an outline or a visible label. */
export function TextInput({ style, ...props }) {
  const styles = useStyles();
  const { colors, isDark } = useTheme();
  return (
    <NativeTextInput
      placeholderTextColor={colors.textMuted}
      cursorColor={colors.primary}
      keyboardAppearance={isDark ? 'dark' : 'light'}
      style={[TYPOGRAPHY.input, styles.input, style]}
      {...props}
    />
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  input: {
    minWidth: 0,
    padding: 0,
    color: colors.text,
    // The enclosing field draws the focus indicator.
    outlineStyle: 'solid',
    outlineWidth: 0,
  },
}));
