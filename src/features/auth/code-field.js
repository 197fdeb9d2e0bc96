import range from 'lodash/range.js';
import { useState } from 'react';
import { StyleSheet, TextInput, View } from 'react-native';
import { CODE_LENGTH } from '#domain/accounts';
import { FieldError } from '../../common/field-frame.js';
import { Text } from '../../common/text.js';
import {
  createThemedStyles,
  RADIUS,
  SIZES,
  SPACING,
} from '../../common/theme.js';

/** Draws one box per digit under a single input, which takes paste and autofill. */
export function CodeField({ value, error, onChange }) {
  const styles = useStyles();
  const [isFocused, setIsFocused] = useState(false);

  function changeText(text) {
    onChange(text.replace(/\D/g, '').slice(0, CODE_LENGTH));
  }

  return (
    <View style={styles.container}>
      <View>
        <View style={styles.boxes} aria-hidden>
          {range(CODE_LENGTH).map(index => (
            <View
              key={index}
              style={[
                styles.box,
                error && styles.invalidBox,
                isFocused && index === value.length && styles.focusedBox,
              ]}
            >
              <Text variant="heading">{value[index]}</Text>
            </View>
          ))}
        </View>
        <TextInput
          aria-label="Six-digit code"
          autoComplete="one-time-code"
          autoFocus
          inputMode="numeric"
          style={[StyleSheet.absoluteFill, styles.input]}
          value={value}
          onChangeText={changeText}
          onFocus={() => setIsFocused(true)}
          onBlur={() => setIsFocused(false)}
        />
      </View>
      <FieldError message={error} style={styles.error} />
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  container: { gap: SPACING.sm },
  boxes: { flexDirection: 'row', gap: SPACING.sm },
  box: {
    flex: 1,
    minHeight: SIZES.field,
    alignItems: 'center',
    justifyContent: 'center',
    borderWidth: 1,
    borderColor: colors.border,
    borderRadius: RADIUS.control,
    backgroundColor: colors.surface,
  },
  error: { paddingHorizontal: 0 },
  invalidBox: { borderColor: colors.danger },
  focusedBox: { borderWidth: 2, borderColor: colors.primary },
  // iOS delivers no touches to a view whose opacity is 0.01 or less. The opacity
  // also hides the caret: `caretHidden` would disable Android's Paste menu.
  input: { opacity: 0.02, color: colors.surface },
}));
