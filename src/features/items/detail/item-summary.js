import { StyleSheet, View } from 'react-native';
import { Badge } from '../../../common/badge.js';
import { Card } from '../../../common/card.js';
import { formatNumber } from '../../../common/formatting.js';
import { ProgressBar } from '../../../common/progress-bar.js';
import { Text } from '../../../common/text.js';
import { SPACING } from '../../../common/theme.js';
import { ItemThumbnail } from '../../../components/item-thumbnail.js';
import { ExpiryBadge } from '../../../components/stock-badges.js';

// A longer name would fill a small screen at the heading size.
const MAX_HEADING_LENGTH = 40;

export function ItemHeading({ item }) {
  const subtitle = [item.brand, item.category?.name]
    .filter(Boolean)
    .join(' · ');
  const hasLongName = item.name.length > MAX_HEADING_LENGTH;
  return (
    <View style={[styles.heading, hasLongName && styles.longHeading]}>
      {item.photos.length === 0 && (
        <ItemThumbnail item={item} size={hasLongName ? 52 : 96} />
      )}
      <View style={styles.headingTexts}>
        <Text
          selectable
          role="heading"
          variant={hasLongName ? 'header' : 'heading'}
        >
          {item.name}
        </Text>
        {subtitle !== '' && <Text color="textMuted">{subtitle}</Text>}
        <View style={styles.badges}>
          {item.isLow && (
            <Badge
              tone="warning"
              label={`Low · ${formatNumber(item.shortfall)} short`}
            />
          )}
          <ExpiryBadge item={item} />
        </View>
      </View>
    </View>
  );
}

export function ItemTotal({ item: { role, totalQuantity, minQuantity } }) {
  // A guest receives only the placements of the shared organizer.
  const label = role === 'guest' ? 'In this organizer' : 'Total';
  const total = formatNumber(totalQuantity);
  return (
    <Card isPadded style={styles.totalCard}>
      <View accessible aria-label={`${label}: ${total}`} style={styles.total}>
        <Text variant="title">{label}</Text>
        <Text variant="heading">{total}</Text>
      </View>
      {minQuantity > 0 && (
        <>
          <ProgressBar
            progress={totalQuantity / minQuantity}
            label="Stock compared with the minimum"
          />
          <Text variant="detail" color="textMuted">
            {`Minimum ${formatNumber(minQuantity)}`}
          </Text>
        </>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  heading: { flexDirection: 'row', alignItems: 'center', gap: SPACING.lg },
  longHeading: { alignItems: 'flex-start' },
  headingTexts: { flex: 1, gap: 2 },
  badges: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.xs },
  totalCard: { gap: SPACING.xs },
  total: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
  },
});
