import { StyleSheet, View } from 'react-native';
import { IconTile } from '../../common/icon-tile.js';
import { Text } from '../../common/text.js';
import { SPACING } from '../../common/theme.js';

export function StepIntro({ icon, heading, message }) {
  return (
    <View style={styles.container}>
      <View style={styles.headingRow}>
        <IconTile icon={icon} />
        <Text variant="heading" role="heading" style={styles.heading}>
          {heading}
        </Text>
      </View>
      <Text color="textMuted">{message}</Text>
    </View>
  );
}

const styles = StyleSheet.create({
  container: { gap: SPACING.md, paddingVertical: SPACING.sm },
  headingRow: { flexDirection: 'row', alignItems: 'center', gap: SPACING.md },
  heading: { flex: 1 },
});
