import { useImperativeHandle, useRef, useState } from 'react';
import { useController } from 'react-hook-form';
import { Pressable, StyleSheet } from 'react-native';
import { FieldFrame } from './field-frame.js';
import { Text } from './text.js';
import { TextInput } from './text-input.js';
import { SPACING } from './theme.js';

export function TextField({
  label,
  error,
  hint,
  trailing,
  style,
  ref,
  onFocus,
  onBlur,
  ...inputProps
}) {
  const inputRef = useRef(null);
  const [isFocused, setIsFocused] = useState(false);
  useImperativeHandle(ref, () => inputRef.current, []);

  return (
    <FieldFrame isFocused={isFocused} error={error} hint={hint} style={style}>
      <Pressable
        accessible={false}
        tabIndex={-1}
        onPress={() => inputRef.current.focus()}
        style={styles.content}
      >
        <Text aria-hidden variant="label" color="textMuted">
          {label}
        </Text>
        <TextInput
          ref={inputRef}
          aria-label={label}
          // On iOS, this makes the enclosing scroll view follow a multiline caret.
          scrollEnabled={!inputProps.multiline}
          style={inputProps.multiline ? styles.multilineInput : styles.input}
          onFocus={event => {
            setIsFocused(true);
            onFocus?.(event);
          }}
          onBlur={event => {
            setIsFocused(false);
            onBlur?.(event);
          }}
          {...inputProps}
        />
      </Pressable>
      {trailing}
    </FieldFrame>
  );
}

/**
 * A TextField bound to the field `name` of a react-hook-form `form`. The Return
 * key focuses the field `nextName` or, without one, calls `onSubmit`.
 */
export function FormTextField({ form, name, nextName, onSubmit, ...props }) {
  const { field, fieldState } = useController({ control: form.control, name });
  const returnKeyProps = nextName
    ? {
        returnKeyType: 'next',
        submitBehavior: 'submit',
        onSubmitEditing: () => form.setFocus(nextName),
      }
    : {
        returnKeyType: props.multiline ? 'default' : 'done',
        onSubmitEditing: () => onSubmit?.(),
      };
  return (
    <TextField
      ref={field.ref}
      value={field.value}
      onChangeText={field.onChange}
      onBlur={field.onBlur}
      error={fieldState.error?.message}
      {...returnKeyProps}
      {...props}
    />
  );
}

const styles = StyleSheet.create({
  content: { flex: 1, paddingHorizontal: SPACING.md, paddingVertical: 6 },
  input: { minHeight: 24 },
  multilineInput: { minHeight: 88, paddingTop: 2, textAlignVertical: 'top' },
});
