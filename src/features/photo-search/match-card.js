import { useNavigation } from '@react-navigation/native';

import { Badge } from '../../common/badge.js';
import { formatNumber } from '../../common/formatting.js';
import { Text } from '../../common/text.js';
import { ItemRow } from '../../components/item-row.js';
import { LocationRow } from '../../components/location-row.js';
import { PlacementsCard } from '../../components/placements-card.js';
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

  const openItem = () => navigation.push('ItemDetail', { itemId });

  return (
    <PlacementsCard
      header={
        <ItemRow item={item} onPress={openItem}>
          <Badge
            label={`${Math.round(score * 100)}% match`}
            tone={score >= STRONG_MATCH_SCORE ? 'success' : 'neutral'}
          />
        </ItemRow>
      }
      placements={item.placements}
      renderRow={({ drawer, quantity }) => (
        <LocationRow
          hasChevron
          drawer={drawer}
          value={<Text variant="number">{formatNumber(quantity)}</Text>}
          onPress={() => openLocation(drawer)}
        />
      )}
      onShowAll={openItem}
    />
  );
}
