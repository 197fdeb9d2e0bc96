import { StyleSheet, View } from 'react-native';
import { Text } from './text.js';
import { SPACING } from './theme.js';

/** `isInList` adds the spacing that the gap of a ScrollScreen gives elsewhere. */
export function SectionCaption({ title, trailing, isInList = false, style }) {
  return (
    <View
      style={[
        styles.caption,
        isInList ? styles.listSpacing : styles.gapSpacing,
        style,
      ]}
    >
      <Text
        role="heading"
        variant="caption"
        color="textMuted"
        style={styles.title}
      >
        {title}
      </Text>
      {typeof trailing === 'string' ? (
        <Text variant="caption" color="textMuted">
          {trailing}
        </Text>
      ) : (
        trailing
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  caption: { flexDirection: 'row', alignItems: 'center', gap: SPACING.sm },
  gapSpacing: { marginTop: SPACING.sm, marginBottom: -SPACING.xs },
  listSpacing: { paddingTop: 20, paddingBottom: SPACING.sm },
  title: { flex: 1 },
});
