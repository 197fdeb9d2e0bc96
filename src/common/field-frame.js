import { View } from 'react-native';
import { Text } from './text.js';
import { createThemedStyles, RADIUS, SIZES, SPACING } from './theme.js';

/** The outline that text and select fields share, with the error or hint below it. */
export function FieldFrame({ isFocused, error, hint, style, children }) {
  const styles = useStyles();
  return (
    <View style={[styles.field, style]}>
      <View
        style={[
          styles.outline,
          isFocused && styles.focusedOutline,
          Boolean(error) && styles.invalidOutline,
        ]}
      >
        {children}
      </View>
      <FieldError message={error} />
      {Boolean(hint) && !error && (
        <Text variant="detail" color="textMuted" style={styles.message}>
          {hint}
        </Text>
      )}
    </View>
  );
}

export function FieldError({ message, style }) {
  const styles = useStyles();
  if (!message) {
    return null;
  }
  return (
    <Text
      role="alert"
      accessibilityLiveRegion="polite"
      variant="detail"
      color="danger"
      style={[styles.message, style]}
    >
      {message}
    </Text>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  field: { gap: SPACING.xs },
  outline: {
    flexDirection: 'row',
    alignItems: 'center',
    minHeight: SIZES.field,
    borderRadius: RADIUS.control,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
  focusedOutline: { borderColor: colors.primary },
  invalidOutline: { borderColor: colors.danger },
  message: { paddingHorizontal: SPACING.md },
}));
