import { StyleSheet, View } from 'react-native';

import { formatNumber } from '../common/formatting.js';
import { Text } from '../common/text.js';
import { SPACING } from '../common/theme.js';
import { DrawerAddressTag } from './drawer-address-tag.js';
import { getDrawerTitle } from './drawer-names.js';

/** One line with a drawer's address, its organizer and an optional quantity. */
export function LocationLine({
  drawer,
  text = drawer?.organizer.name ?? getDrawerTitle(null),
  quantity,
}) {
  return (
    <View style={styles.line}>
      {drawer && <DrawerAddressTag address={drawer.address} />}
      <Text
        variant="detail"
        color="textMuted"
        numberOfLines={1}
        style={styles.text}
      >
        {text}
      </Text>
      {quantity !== undefined && (
        <Text variant="detailStrong" color="textMuted">
          {`· ${formatNumber(quantity)}`}
        </Text>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  line: { flexDirection: 'row', alignItems: 'center', gap: SPACING.xs },
  text: { flexShrink: 1 },
});
