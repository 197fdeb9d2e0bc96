import { useNavigation } from '@react-navigation/native';

import { Badge } from '../../common/badge.js';
import { Card } from '../../common/card.js';
import { formatNumber } from '../../common/formatting.js';
import { Text } from '../../common/text.js';
import { ItemRow } from '../../components/item-row.js';
import { LocationRow } from '../../components/location-row.js';
import { useInventory } from '../../store/hooks.js';
import { selectItem } from '../../store/selectors.js';

const STRONG_MATCH_SCORE = 0.5;

export function MatchCard({ itemId, score }) {
  const navigation = useNavigation();
  const item = useInventory(selectItem, itemId);
  if (!item) {
    return null;
  }

  function openLocation(drawer) {
    if (drawer) {
      const { organizerId, id: drawerId } = drawer;
      navigation.push('Organizer', { organizerId, drawerId, itemId });
    } else {
      navigation.push('Unsorted');
    }
  }

  return (
    <Card>
      <ItemRow
        item={item}
        onPress={() => navigation.push('ItemDetail', { itemId })}
      >
        <Badge
          label={`${Math.round(score * 100)}% match`}
          tone={score >= STRONG_MATCH_SCORE ? 'success' : 'neutral'}
        />
      </ItemRow>
      {item.placements.map(({ id, drawer, quantity }) => (
        <LocationRow
          key={id}
          hasChevron
          drawer={drawer}
          value={<Text variant="number">{formatNumber(quantity)}</Text>}
          onPress={() => openLocation(drawer)}
        />
      ))}
    </Card>
  );
}
