import { StyleSheet, View } from 'react-native';
import upperFirst from 'lodash/upperFirst.js';

import { getDaysUntilExpiry } from '#domain/stock';
import { formatCount } from '#domain/text';
import { Badge } from '../common/badge.js';
import { formatNumber } from '../common/formatting.js';
import { SPACING } from '../common/theme.js';
import { useInventory } from '../store/hooks.js';

const selectToday = inventory => inventory.today;

function formatDayDistance(expiresOn, today) {
  const dayCount = getDaysUntilExpiry(expiresOn, today);
  if (dayCount === 0) {
    return 'today';
  }
  const duration = formatCount(Math.abs(dayCount), 'day');
  return dayCount > 0 ? `in ${duration}` : `${duration} ago`;
}

export function hasStockAlert(item) {
  return Boolean(item.isLow || item.expiryStatus);
}

function LowStockBadge({ item }) {
  if (!item.isLow) {
    return null;
  }
  const total = formatNumber(item.totalQuantity);
  return (
    <Badge
      tone="warning"
      label={`Low · ${total} of ${formatNumber(item.minQuantity)}`}
    />
  );
}

export function ExpiryBadge({ item, isCompact = false }) {
  const today = useInventory(selectToday);
  if (!item.expiryStatus) {
    return null;
  }
  const isExpired = item.expiryStatus === 'expired';
  const distance = formatDayDistance(item.expiresOn, today);
  const fullLabel = isExpired ? 'Expired' : `Expires ${distance}`;
  return (
    <Badge
      tone={isExpired ? 'danger' : 'warning'}
      label={isCompact ? upperFirst(distance) : fullLabel}
    />
  );
}

export function StockBadges({ item }) {
  if (!hasStockAlert(item)) {
    return null;
  }
  return (
    <View style={styles.badges}>
      <LowStockBadge item={item} />
      <ExpiryBadge item={item} />
    </View>
  );
}

const styles = StyleSheet.create({
  badges: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.xs },
});
