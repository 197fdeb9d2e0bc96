import { memo } from 'react';
import { useNavigation } from '@react-navigation/native';
import { useItemMenu } from '../../components/item-actions/use-item-menu.js';
import { ItemRow } from '../../components/item-row.js';
import { PlacementStepper } from '../../components/placement-stepper.js';
import { useInventory } from '../../store/hooks.js';
import { findPlacement, selectItem } from '../../store/selectors.js';

/** An item with its quantity in `drawerId` (null is Unsorted). */
export const PlacementRow = memo(({ itemId, drawerId }) => {
  const navigation = useNavigation();
  const showItemMenu = useItemMenu();
  const item = useInventory(selectItem, itemId);
  if (!item) {
    return null;
  }
  const openMenu = () =>
    showItemMenu(item, { placement: findPlacement(item, drawerId) });
  return (
    <ItemRow
      item={item}
      onPress={() => navigation.push('ItemDetail', { itemId })}
      onLongPress={item.role === 'guest' ? undefined : openMenu}
      trailing={<PlacementStepper itemId={itemId} drawerId={drawerId} />}
    />
  );
});
