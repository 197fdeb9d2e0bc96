import { ScrollScreen } from '../../../common/screen.js';
import { UnavailableScreen } from '../../../common/unavailable-screen.js';
import { useItemMenu } from '../../../components/item-actions/use-item-menu.js';
import { ItemPhotoCarousel } from '../../../components/photos/item-photo-carousel.js';
import { FindReplacementButton } from '../../../components/retailers/find-replacement-button.js';
import { useInventory } from '../../../store/hooks.js';
import { selectItem } from '../../../store/selectors.js';
import { ItemDetails } from './item-details.js';
import { ItemHistory } from './item-history.js';
import { ItemPlacements } from './item-placements.js';
import { ItemHeading, ItemTotal } from './item-summary.js';

export function ItemDetailScreen({ navigation, route }) {
  const { itemId } = route.params;
  const item = useInventory(selectItem, itemId);
  const showItemMenu = useItemMenu();
  if (!item) {
    return (
      <UnavailableScreen title="Item" heading="This item is not available" />
    );
  }

  const isReadOnly = item.role === 'guest';
  const actions = [
    {
      label: 'Edit item',
      icon: 'pencil-outline',
      onPress: () => navigation.push('ItemEditor', { itemId }),
    },
    {
      label: 'Item menu',
      icon: 'dots-horizontal-circle-outline',
      onPress: () =>
        showItemMenu(item, { onDelete: () => navigation.goBack() }),
    },
  ];

  return (
    <ScrollScreen
      title="Item"
      subtitle={isReadOnly && 'View only'}
      actions={isReadOnly ? [] : actions}
      footer={<FindReplacementButton item={item} />}
    >
      <ItemPhotoCarousel item={item} />
      <ItemHeading item={item} />
      <ItemTotal item={item} />
      <ItemPlacements item={item} />
      <ItemDetails item={item} />
      {!isReadOnly && <ItemHistory key={itemId} item={item} />}
    </ScrollScreen>
  );
}
