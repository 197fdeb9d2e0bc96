import { useState } from 'react';
import { Keyboard, StyleSheet, View } from 'react-native';
import { formatDate } from './formatting.js';
import { SelectField } from './select-field.js';
import { useServices } from './services-context.js';
import { useTheme } from './theme.js';

/** `value` is 'YYYY-MM-DD' or null. The picker opens below the field, at its parent's width. */
export function DateField({
  value,
  onChange,
  placeholder = 'No date',
  ...fieldProps
}) {
  const { DatePicker } = useServices();
  const { colors, isDark } = useTheme();
  const [isPickerOpen, setIsPickerOpen] = useState(false);

  function togglePicker() {
    Keyboard.dismiss();
    setIsPickerOpen(!isPickerOpen);
  }

  function clearDate() {
    setIsPickerOpen(false);
    onChange(null);
  }

  return (
    <>
      <SelectField
        value={value && formatDate(value)}
        placeholder={placeholder}
        isFocused={isPickerOpen}
        onPress={togglePicker}
        onClear={clearDate}
        {...fieldProps}
      />
      {isPickerOpen && (
        <View style={styles.picker}>
          <DatePicker
            value={value}
            onChange={onChange}
            onClose={() => setIsPickerOpen(false)}
            colorScheme={isDark ? 'dark' : 'light'}
            accentColor={colors.primary}
          />
        </View>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  picker: { width: '100%' },
});
