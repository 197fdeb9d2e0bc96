import { StyleSheet, View } from 'react-native';
import { formatCount } from '#domain/text';
import { Badge } from '../../common/badge.js';
import { FieldError } from '../../common/field-frame.js';
import { formatNumber } from '../../common/formatting.js';
import { IconButton } from '../../common/icon-button.js';
import { hideNotice } from '../../common/notices.js';
import { TextInput } from '../../common/text-input.js';
import { SPACING } from '../../common/theme.js';

const MAX_VISIBLE_LINE_COUNT = 5;

/** `quickEntry` is the result of useQuickEntry. */
export function EntryField({ quickEntry, ref, onScan, ...inputProps }) {
  const { text, setText, entries, error, submitEntries } = quickEntry;
  const lineCount = text.split('\n', MAX_VISIBLE_LINE_COUNT).length;

  function handleAddPress() {
    submitEntries(entries);
    ref.current.focus();
  }

  function handleTextChange(nextText) {
    // With the keyboard open, a notice covers the field.
    hideNotice();
    setText(nextText);
  }

  return (
    <>
      <View style={styles.field}>
        <IconButton
          icon="plus"
          label="Add to this drawer"
          onPress={handleAddPress}
        />
        {/* A single-line input would replace the line breaks of a pasted list. */}
        <TextInput
          ref={ref}
          multiline
          rows={lineCount > 1 ? lineCount : undefined}
          aria-label="New item name"
          accessibilityHint="To give a quantity, end with a comma and the number"
          placeholder="Type a name to add"
          autoCorrect={false}
          returnKeyType="next"
          submitBehavior="submit"
          value={text}
          onChangeText={handleTextChange}
          onSubmitEditing={() => submitEntries(entries)}
          style={styles.input}
          {...inputProps}
        />
        {entries.length > 0 && (
          <Badge label={describeEntries(entries)} style={styles.preview} />
        )}
        {text === '' && (
          <IconButton
            icon="barcode-scan"
            label="Add by barcode"
            onPress={onScan}
          />
        )}
      </View>
      <FieldError message={error} style={styles.error} />
    </>
  );
}

function describeEntries(entries) {
  return entries.length === 1
    ? `× ${formatNumber(entries[0].quantity)}`
    : formatCount(entries.length, 'item');
}

const styles = StyleSheet.create({
  field: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingHorizontal: SPACING.xs,
  },
  input: { flex: 1, maxHeight: 160, paddingTop: 15, paddingBottom: 15 },
  preview: { alignSelf: 'center', marginHorizontal: SPACING.sm },
  error: { paddingBottom: SPACING.md },
});
