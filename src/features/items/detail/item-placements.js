import { useNavigation } from '@react-navigation/native';
import { SectionCaption } from '../../../common/section-caption.js';
import { useOverlays } from '../../../common/use-overlays.js';
import { getDrawerName } from '../../../components/drawer-names.js';
import { useMoveItems } from '../../../components/item-actions/use-move-items.js';
import { LocationRow } from '../../../components/location-row.js';
import { PlacementStepper } from '../../../components/placement-stepper.js';
import {
  PlacementsCard,
  PlacementsSheet,
} from '../../../components/placements-card.js';
import { useInventory } from '../../../store/hooks.js';
import { selectItem } from '../../../store/selectors.js';

export function ItemPlacements({ item }) {
  const navigation = useNavigation();
  const { showOverlay } = useOverlays();
  const moveItems = useMoveItems();

  function openPlacement({ drawerId }) {
    if (drawerId) {
      navigation.push('Drawer', { drawerId });
    } else {
      moveItems([item.id], null);
    }
  }

  async function showAllPlacements() {
    const placement = await showOverlay(StockSheet, { itemId: item.id });
    if (placement) {
      openPlacement(placement);
    }
  }

  return (
    <>
      <SectionCaption title="Where it is" />
      <PlacementsCard
        placements={item.placements}
        renderRow={placement => (
          <StockRow
            itemId={item.id}
            placement={placement}
            onPress={openPlacement}
          />
        )}
        onShowAll={showAllPlacements}
      />
    </>
  );
}

/** Closes with the pressed placement. */
function StockSheet({ itemId, onClose }) {
  const item = useInventory(selectItem, itemId);
  return (
    <PlacementsSheet
      title="Where it is"
      subtitle={item?.name}
      placements={item?.placements ?? []}
      renderRow={placement => (
        <StockRow itemId={itemId} placement={placement} onPress={onClose} />
      )}
      onClose={onClose}
    />
  );
}

function StockRow({ itemId, placement, onPress }) {
  const { drawerId, drawer } = placement;
  return (
    <LocationRow
      drawer={drawer}
      subtitle={drawer?.organizer.name ?? 'Tap to choose a drawer'}
      onPress={() => onPress(placement)}
      trailing={
        <PlacementStepper
          itemId={itemId}
          drawerId={drawerId}
          label={`Quantity in ${getDrawerName(drawer)}`}
        />
      }
    />
  );
}
