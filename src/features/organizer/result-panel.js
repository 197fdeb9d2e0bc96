import { StyleSheet, View } from 'react-native';
import { useNavigation } from '@react-navigation/native';
import sumBy from 'lodash/sumBy.js';

import { describeDrawerPosition } from '../../canvas/drawer-position.js';
import { Button } from '../../common/button.js';
import { formatNumber } from '../../common/formatting.js';
import { Text } from '../../common/text.js';
import { SIZES, SPACING } from '../../common/theme.js';
import { Touchable } from '../../common/touchable.js';
import { getDrawerName } from '../../components/drawer-names.js';
import { ItemRow } from '../../components/item-row.js';
import { LocationLine } from '../../components/location-line.js';
import { LocationRow } from '../../components/location-row.js';
import { PlacementStepper } from '../../components/placement-stepper.js';
import { useInventory } from '../../store/hooks.js';
import { findPlacement, selectItem } from '../../store/selectors.js';

function describeLocations(placements, organizerId) {
  if (placements.length > 1) {
    return `${placements.length} other places`;
  }
  const [{ drawer }] = placements;
  if (!drawer) {
    return getDrawerName(null);
  }
  return drawer.organizerId === organizerId
    ? `drawer ${drawer.address}`
    : drawer.organizer.name;
}

/** Names the item's other stock. A press shows the other drawer, or the item's list of them. */
function OtherStockLink({ item, placements, organizerId }) {
  const navigation = useNavigation();
  const quantity = formatNumber(sumBy(placements, 'quantity'));

  function showOtherStock() {
    const [{ drawer }] = placements;
    if (placements.length === 1 && drawer) {
      navigation.setParams({
        organizerId: drawer.organizerId,
        drawerId: drawer.id,
      });
    } else {
      navigation.navigate('ItemDetail', { itemId: item.id });
    }
  }

  return (
    <Touchable onPress={showOtherStock} style={styles.link}>
      <Text variant="detail" color="primary">
        {`${quantity} more in ${describeLocations(placements, organizerId)}`}
      </Text>
    </Touchable>
  );
}

/** The footer for a highlighted drawer: the found item with its stepper, while it is there. */
export function ResultPanel({ drawer, itemId }) {
  const navigation = useNavigation();
  const item = useInventory(selectItem, itemId);
  const position = describeDrawerPosition(drawer.organizer, drawer);
  const otherPlacements =
    item?.placements.filter(({ drawerId }) => drawerId !== drawer.id) ?? [];

  return (
    <View>
      <View style={styles.row}>
        {findPlacement(item, drawer.id) ? (
          <ItemRow
            item={item}
            trailing={<PlacementStepper itemId={itemId} drawerId={drawer.id} />}
            onPress={() => navigation.navigate('ItemDetail', { itemId })}
          >
            <LocationLine
              drawer={drawer}
              text={drawer.label || drawer.organizer.name}
            />
          </ItemRow>
        ) : (
          <LocationRow drawer={drawer} />
        )}
      </View>
      <View style={styles.actions}>
        <View style={styles.note}>
          {otherPlacements.length > 0 ? (
            <OtherStockLink
              item={item}
              placements={otherPlacements}
              organizerId={drawer.organizerId}
            />
          ) : (
            <Text variant="detail" color="textMuted">
              {position}
            </Text>
          )}
        </View>
        <Button
          label="Open drawer"
          variant="text"
          trailingIcon="chevron-right"
          onPress={() => navigation.navigate('Drawer', { drawerId: drawer.id })}
        />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  // Cancels the row's padding, which the footer already provides.
  row: {
    marginHorizontal: -SPACING.md,
    marginTop: -SPACING.md,
    marginBottom: -SPACING.xs,
  },
  actions: { flexDirection: 'row', alignItems: 'center', gap: SPACING.sm },
  note: { flex: 1 },
  link: { justifyContent: 'center', minHeight: SIZES.touchTarget },
});
