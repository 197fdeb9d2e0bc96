import { StyleSheet, View } from 'react-native';

import { CabinetLogo } from '../../canvas/cabinet-logo.js';
import { Card } from '../../common/card.js';
import { IconTile } from '../../common/icon-tile.js';
import { Icon } from '../../common/icon.js';
import { ScrollBody } from '../../common/screen.js';
import { Text } from '../../common/text.js';
import { SPACING } from '../../common/theme.js';

export function Introduction() {
  return (
    <ScrollBody>
      <View style={styles.content}>
        <View style={styles.illustration}>
          <IconTile icon="camera-outline" size={84} />
          <Icon name="arrow-right-thick" size={28} />
          <CabinetLogo width={136} />
        </View>
        <Card isPadded style={styles.card}>
          <Text role="heading" variant="heading" style={styles.text}>
            Hold up a part
          </Text>
          <Text color="textMuted" style={styles.text}>
            Take a picture of it to find its drawer. One part on a plain
            background works best.
          </Text>
        </Card>
      </View>
    </ScrollBody>
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1, justifyContent: 'center', gap: SPACING.xl },
  illustration: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.md,
  },
  card: { gap: SPACING.xs, paddingVertical: SPACING.lg },
  text: { textAlign: 'center' },
});
