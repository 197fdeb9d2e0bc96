import { View } from 'react-native';
import { Divider } from '../../common/card.js';
import { Row } from '../../common/row.js';
import { Text } from '../../common/text.js';
import { LocationLine } from '../../components/location-line.js';
import { useInventory } from '../../store/hooks.js';
import { useItemSearch } from '../../store/search/use-item-search.js';
import { selectItem } from '../../store/selectors.js';

const MAX_SUGGESTION_COUNT = 3;

function selectSuggestions(inventory, itemIds, ownerId) {
  const items = [];
  for (const itemId of itemIds) {
    const item = selectItem(inventory, itemId);
    if (item?.ownerId === ownerId) {
      items.push(item);
    }
    if (items.length === MAX_SUGGESTION_COUNT) {
      break;
    }
  }
  return items;
}

/** The existing items of `ownerId` that match `name`. */
export function EntrySuggestions({ name, ownerId, onSelect }) {
  const { itemIds } = useItemSearch(name);
  const items = useInventory(selectSuggestions, itemIds, ownerId);

  return items.map(item => (
    <View key={item.id}>
      <Divider />
      <Row
        aria-label={`Add ${item.name} here`}
        icon="tray-arrow-down"
        title={
          <Text variant="bodyStrong" color="primary" numberOfLines={2}>
            {item.name}
          </Text>
        }
        subtitle={
          <LocationLine
            drawer={item.placements[0]?.drawer}
            quantity={item.placements[0]?.quantity}
          />
        }
        onPress={() => onSelect(item)}
      />
    </View>
  ));
}
