import { StyleSheet } from 'react-native';
import { FieldFrame } from './field-frame.js';
import { IconButton } from './icon-button.js';
import { Text } from './text.js';
import { SPACING } from './theme.js';
import { Touchable } from './touchable.js';

/** A field whose `value` is chosen in a picker that `onPress` opens. */
export function SelectField({
  label,
  value,
  placeholder,
  onPress,
  onClear,
  ...frameProps
}) {
  const text = value || placeholder;
  const isClearable = Boolean(value && onClear);
  return (
    <FieldFrame {...frameProps}>
      <Touchable
        aria-label={`${label}: ${text}`}
        onPress={onPress}
        style={[styles.content, isClearable && styles.clearableContent]}
      >
        <Text variant="label" color="textMuted">
          {label}
        </Text>
        <Text
          variant="input"
          color={value ? 'text' : 'textMuted'}
          style={styles.value}
        >
          {text}
        </Text>
      </Touchable>
      {isClearable && (
        <IconButton
          icon="close-circle"
          label={`Clear ${label}`}
          color="textMuted"
          size={20}
          onPress={onClear}
        />
      )}
    </FieldFrame>
  );
}

const styles = StyleSheet.create({
  content: { flex: 1, paddingHorizontal: SPACING.md, paddingVertical: 6 },
  clearableContent: { paddingRight: 0 },
  value: { lineHeight: 24 },
});
