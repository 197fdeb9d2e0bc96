import groupBy from 'lodash/groupBy.js';
import { formatCount } from '#domain/text';
import { Button } from '../../common/button.js';
import { CardList } from '../../common/list.js';
import { Screen } from '../../common/screen.js';
import { EmptyState } from '../../common/states.js';
import { useOverlays } from '../../common/use-overlays.js';
import { useMoveItems } from '../../components/item-actions/use-move-items.js';
import { UNSORTED_ICON } from '../../components/location-row.js';
import { useInventory, useSession } from '../../store/hooks.js';
import { selectItem, selectUnsortedItemIds } from '../../store/selectors.js';
import { PlacementRow } from './placement-row.js';

export function UnsortedScreen({ navigation }) {
  const itemIds = useInventory(selectUnsortedItemIds);

  if (itemIds.length === 0) {
    return (
      <Screen title="Unsorted">
        <EmptyState
          icon={UNSORTED_ICON}
          title="Everything has a drawer"
          message="Items that you add without a drawer wait here."
          action={{ label: 'Done', onPress: () => navigation.goBack() }}
        />
      </Screen>
    );
  }
  return (
    <Screen
      title="Unsorted"
      subtitle={`${formatCount(itemIds.length, 'item')} without a drawer`}
      footer={<MoveButton itemIds={itemIds} />}
    >
      <CardList
        data={itemIds}
        keyExtractor={itemId => itemId}
        renderRow={itemId => <PlacementRow itemId={itemId} drawerId={null} />}
      />
    </Screen>
  );
}

// Unsorted lists the items of the whole household, and a move has one owner.
function MoveButton({ itemIds }) {
  const { userId, inventory, store } = useSession();
  const { showActionSheet } = useOverlays();
  const moveItems = useMoveItems();

  function createOwnerAction([ownerId, ownedItemIds]) {
    const { displayNames } = store.getState().access;
    return {
      label:
        ownerId === userId ? 'My items' : `${displayNames[ownerId]}’s items`,
      subtitle: formatCount(ownedItemIds.length, 'item'),
      icon: 'account-outline',
      onPress: () => moveItems(ownedItemIds, null),
    };
  }

  function startMove() {
    const ownerEntries = Object.entries(
      groupBy(itemIds, itemId => selectItem(inventory, itemId).ownerId),
    );
    if (ownerEntries.length === 1) {
      moveItems(itemIds, null);
    } else {
      showActionSheet({
        title: 'Move whose items?',
        groups: [ownerEntries.map(createOwnerAction)],
      });
    }
  }

  return (
    <Button
      label="Move to a drawer"
      icon="swap-horizontal"
      onPress={startMove}
    />
  );
}
