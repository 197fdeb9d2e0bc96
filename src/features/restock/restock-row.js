import { useNavigation } from '@react-navigation/native';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { formatNumber } from '../../common/formatting.js';
import { IconButton } from '../../common/icon-button.js';
import { ProgressBar } from '../../common/progress-bar.js';
import { Text } from '../../common/text.js';
import { SPACING } from '../../common/theme.js';
import { useOverlays } from '../../common/use-overlays.js';
import { ItemRow } from '../../components/item-row.js';
import { LocationLine } from '../../components/location-line.js';
import { ExpiryBadge } from '../../components/stock-badges.js';
import { useInventory } from '../../store/hooks.js';
import { selectItem } from '../../store/selectors.js';
import { AddStockSheet } from './add-stock-sheet.js';
import { formatStockLevel } from './restock-text.js';

const MIN_INLINE_BADGE_WINDOW_WIDTH = 360;

export function RestockRow({ itemId, kind }) {
  const navigation = useNavigation();
  const { showOverlay } = useOverlays();
  const item = useInventory(selectItem, itemId);
  if (!item) {
    return null;
  }

  const SectionRow = kind === 'low' ? LowStockRow : ExpiryRow;
  return (
    <SectionRow
      item={item}
      onPress={() => navigation.navigate('ItemDetail', { itemId })}
      trailing={
        <View style={styles.addButton}>
          <IconButton
            icon="cart-plus"
            label={`Add stock of ${item.name}`}
            onPress={() => showOverlay(AddStockSheet, { itemId })}
          />
        </View>
      }
    />
  );
}

function LowStockRow({ item, ...rowProps }) {
  const shortfall = formatNumber(item.shortfall);
  const stockLevel = formatStockLevel(item);
  return (
    <ItemRow
      item={item}
      aria-label={`${item.name}, ${stockLevel}, ${shortfall} short`}
      accessory={
        <View style={styles.shortfall}>
          <Text variant="number">{shortfall}</Text>
          <Text variant="detail" color="textMuted">
            short
          </Text>
        </View>
      }
      {...rowProps}
    >
      <ProgressBar
        progress={item.totalQuantity / item.minQuantity}
        label="Stock"
        style={styles.progress}
      />
      <Text variant="detail" color="textMuted">
        {stockLevel}
      </Text>
    </ItemRow>
  );
}

function ExpiryRow({ item, ...rowProps }) {
  const { width, fontScale } = useWindowDimensions();
  const isBadgeInline = width / fontScale >= MIN_INLINE_BADGE_WINDOW_WIDTH;
  const badge = (
    <View>
      <ExpiryBadge item={item} isCompact />
    </View>
  );
  return (
    <ItemRow item={item} accessory={isBadgeInline && badge} {...rowProps}>
      {!isBadgeInline && badge}
      {item.placements
        .filter(placement => placement.quantity > 0)
        .map(placement => (
          <LocationLine key={placement.id} drawer={placement.drawer} />
        ))}
    </ItemRow>
  );
}

const styles = StyleSheet.create({
  addButton: { marginHorizontal: -SPACING.sm },
  progress: { marginVertical: 2 },
  shortfall: { alignItems: 'flex-end' },
});
