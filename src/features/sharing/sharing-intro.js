import { StyleSheet, View } from 'react-native';
import { Card } from '../../common/card.js';
import { Row } from '../../common/row.js';
import { Text } from '../../common/text.js';
import { SPACING } from '../../common/theme.js';

/** The empty state of a sharing screen. Each of `points` is `{ icon, title, subtitle }`. */
export function SharingIntro({ illustration, title, points }) {
  return (
    <>
      <View style={styles.heading}>
        {illustration}
        <Text role="heading" variant="heading" style={styles.title}>
          {title}
        </Text>
      </View>
      <Card>
        {points.map(point => (
          <Row key={point.title} {...point} />
        ))}
      </Card>
    </>
  );
}

const styles = StyleSheet.create({
  heading: {
    alignItems: 'center',
    gap: SPACING.md,
    paddingTop: SPACING.xl,
    paddingBottom: SPACING.sm,
  },
  title: { textAlign: 'center' },
});
