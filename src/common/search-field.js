import { View } from 'react-native';
import { Icon } from './icon.js';
import { IconButton } from './icon-button.js';
import { Text } from './text.js';
import { TextInput } from './text-input.js';
import { createThemedStyles, RADIUS, SPACING } from './theme.js';
import { Touchable } from './touchable.js';

export function SearchField({ trailing, ...inputProps }) {
  const styles = useStyles();
  return (
    <View style={styles.field}>
      <View style={styles.content}>
        <Icon name="magnify" color="textMuted" />
        <TextInput
          role="searchbox"
          aria-label={inputProps.placeholder}
          autoCapitalize="none"
          autoCorrect={false}
          returnKeyType="search"
          style={styles.input}
          {...inputProps}
        />
      </View>
      {Boolean(inputProps.value) && (
        <IconButton
          icon="close-circle"
          label="Clear search"
          color="textMuted"
          size={20}
          onPress={() => inputProps.onChangeText('')}
        />
      )}
      {trailing}
    </View>
  );
}

/** A button with the appearance of a SearchField. */
export function SearchFieldButton({ placeholder, onPress, trailing }) {
  const styles = useStyles();
  return (
    <View style={styles.field}>
      <Touchable
        aria-label={placeholder}
        onPress={onPress}
        style={styles.content}
      >
        <Icon name="magnify" color="textMuted" />
        <Text variant="input" color="textMuted">
          {placeholder}
        </Text>
      </Touchable>
      {trailing}
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  field: {
    flexDirection: 'row',
    alignItems: 'center',
    borderRadius: RADIUS.control,
    backgroundColor: colors.surface,
  },
  content: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.sm,
    minHeight: 46,
    paddingLeft: SPACING.md,
  },
  input: { flex: 1, alignSelf: 'stretch' },
}));
