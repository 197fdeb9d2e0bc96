import { StyleSheet, View } from 'react-native';
import sortBy from 'lodash/sortBy.js';
import { formatCount } from '#domain/text';
import { DrawerLocator } from '../../canvas/drawer-locator.js';
import { Text } from '../../common/text.js';
import { SPACING } from '../../common/theme.js';
import { getDrawerName } from '../../components/drawer-names.js';
import { ItemRow } from '../../components/item-row.js';
import { LocationLine } from '../../components/location-line.js';
import { useInventory } from '../../store/hooks.js';
import { selectItem } from '../../store/selectors.js';
import { HighlightedText } from './highlighted-text.js';
import { MatchedField } from './matched-field.js';
import { isInOrganizer } from './search-filters.js';

const MAX_LOCATION_COUNT = 3;

/** The first placement is the one to open: in the searched organizer, and in stock if possible. */
function sortPlacements(placements, organizerId) {
  return sortBy(placements, [
    placement => !isInOrganizer(placement, organizerId),
    placement => placement.quantity === 0,
  ]);
}

function describePlacement({ drawer, quantity }) {
  const location = [getDrawerName(drawer), drawer?.organizer.name];
  return `${quantity} in ${location.filter(Boolean).join(', ')}`;
}

export function ResultRow({ itemId, organizerId, findMatchRanges, onOpen }) {
  const item = useInventory(selectItem, itemId);
  // The index drops a deleted item in its next slice.
  if (!item) {
    return null;
  }
  const placements = sortPlacements(item.placements, organizerId);
  const visiblePlacements = placements.slice(0, MAX_LOCATION_COUNT);
  const hiddenCount = placements.length - visiblePlacements.length;
  const { drawer } = placements[0];
  const nameRanges = findMatchRanges(item.name);

  return (
    <ItemRow
      item={item}
      aria-label={[item.name, ...placements.map(describePlacement)].join(', ')}
      title={<HighlightedText text={item.name} ranges={nameRanges} />}
      accessory={
        drawer && <DrawerLocator layout={drawer.organizer} drawer={drawer} />
      }
      onPress={() => onOpen(itemId, drawer)}
    >
      <View style={styles.details}>
        {nameRanges.length === 0 && (
          <MatchedField item={item} findMatchRanges={findMatchRanges} />
        )}
        {visiblePlacements.map((placement, index) => (
          <LocationLine
            key={index}
            drawer={placement.drawer}
            quantity={placement.quantity}
          />
        ))}
        {hiddenCount > 0 && (
          <Text variant="detail" color="textMuted">
            {`and ${formatCount(hiddenCount, 'more place')}`}
          </Text>
        )}
      </View>
    </ItemRow>
  );
}

const styles = StyleSheet.create({ details: { gap: SPACING.xs } });
