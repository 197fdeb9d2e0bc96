import { StyleSheet, View } from 'react-native';
import { getDrawerAddress } from '#domain/layout';
import { formatCount } from '#domain/text';
import { formatNumber } from '../../../common/formatting.js';
import { Row } from '../../../common/row.js';
import { Text } from '../../../common/text.js';
import { SPACING } from '../../../common/theme.js';
import { LocationLine } from '../../../components/location-line.js';
import { quoteValue } from '../text-limits.js';

const MAX_VISIBLE_LINE_COUNT = 8;
const MAX_VISIBLE_PLACEMENT_COUNT = 8;
const POSITION_NAMES = { csv: 'Line', json: 'Item' };

const CHANGED_FIELD_LABELS = {
  brand: 'brand',
  categoryId: 'category',
  barcode: 'barcode',
  minQuantity: 'minimum',
  expiresOn: 'expiry date',
  notes: 'notes',
  customFields: 'custom fields',
};

/** Returns a Map from drawer id to the `drawer` prop of LocationLine. */
export function indexDrawers(organizers) {
  return new Map(
    organizers.flatMap(organizer =>
      organizer.drawers.map(drawer => [
        drawer.id,
        { address: getDrawerAddress(drawer), organizer },
      ]),
    ),
  );
}

function describeLines(lineNumbers, format) {
  if (lineNumbers.length === 1) {
    return `${POSITION_NAMES[format]} ${lineNumbers[0]}`;
  }
  const hiddenCount = lineNumbers.length - MAX_VISIBLE_LINE_COUNT;
  const list = lineNumbers.slice(0, MAX_VISIBLE_LINE_COUNT).join(', ');
  return `Lines ${list}${hiddenCount > 0 ? ` and ${hiddenCount} more` : ''} combined`;
}

function describeChangedFields({ status, fields }) {
  const labels = Object.entries(status === 'updated' ? fields : {}).map(
    ([name, value]) =>
      name === 'name'
        ? `name to ${quoteValue(value)}`
        : CHANGED_FIELD_LABELS[name],
  );
  return labels.length > 0 ? ` · changes ${labels.join(', ')}` : '';
}

function formatQuantityChange({ oldQuantity = 0, quantity }, status) {
  return status === 'updated' && oldQuantity !== quantity
    ? `${formatNumber(oldQuantity)} → ${formatNumber(quantity)}`
    : formatNumber(quantity);
}

function EntryTitle({ children }) {
  return (
    <Text variant="title" numberOfLines={2}>
      {children}
    </Text>
  );
}

export function PlannedItemRow({ item, format, drawersById }) {
  const hiddenCount = item.placements.length - MAX_VISIBLE_PLACEMENT_COUNT;
  return (
    <Row
      accessible
      title={<EntryTitle>{item.name}</EntryTitle>}
      subtitle={
        describeLines(item.lineNumbers, format) + describeChangedFields(item)
      }
    >
      {item.placements.slice(0, MAX_VISIBLE_PLACEMENT_COUNT).map(placement => (
        <View key={placement.drawerId} style={styles.placement}>
          <View style={styles.location}>
            <LocationLine drawer={drawersById.get(placement.drawerId)} />
          </View>
          <Text variant="bodyStrong">
            {formatQuantityChange(placement, item.status)}
          </Text>
        </View>
      ))}
      {hiddenCount > 0 && (
        <Text variant="detail" color="textMuted">
          and {formatCount(hiddenCount, 'more drawer')}
        </Text>
      )}
    </Row>
  );
}

export function MessageRow({ entry, format }) {
  const { lineNumber, name, message } = entry;
  const title = [lineNumber && describeLines([lineNumber], format), name]
    .filter(Boolean)
    .join(' · ');
  return (
    <Row
      accessible
      title={<EntryTitle>{title}</EntryTitle>}
      subtitle={message}
    />
  );
}

const styles = StyleSheet.create({
  placement: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    marginTop: 2,
  },
  location: { flex: 1 },
});
