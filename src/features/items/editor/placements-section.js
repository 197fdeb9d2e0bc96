import sumBy from 'lodash/sumBy.js';
import { MAX_QUANTITY } from '#domain/schemas';
import { formatNumber } from '../../../common/formatting.js';
import { Row } from '../../../common/row.js';
import { SectionCaption } from '../../../common/section-caption.js';
import { Stepper } from '../../../common/stepper.js';
import { useOverlays } from '../../../common/use-overlays.js';
import { getDrawerName } from '../../../components/drawer-names.js';
import { LocationRow } from '../../../components/location-row.js';
import {
  PlacementsCard,
  PlacementsSheet,
} from '../../../components/placements-card.js';
import { useInventory } from '../../../store/hooks.js';
import { selectDrawer } from '../../../store/selectors.js';
import { usePlacementsField } from './use-placements-field.js';

export function PlacementsSection({ form, isNewItem }) {
  const { showOverlay } = useOverlays();
  const field = usePlacementsField(form, isNewItem);
  const { placements } = field;
  const hasDrawer = placements.some(({ drawerId }) => drawerId !== null);
  return (
    <>
      <SectionCaption
        title="Drawers"
        trailing={`Total ${formatNumber(sumBy(placements, 'quantity'))}`}
      />
      <PlacementsCard
        placements={placements}
        renderRow={placement => (
          <PlacementEditor placement={placement} field={field} />
        )}
        onShowAll={() => showOverlay(PlacementEditorSheet, { form, isNewItem })}
      >
        <Row
          title={hasDrawer ? 'Add another drawer' : 'Choose a drawer'}
          icon={hasDrawer ? 'plus' : 'view-grid-outline'}
          tone="primary"
          onPress={() => field.chooseDrawer(hasDrawer ? null : placements[0])}
        />
      </PlacementsCard>
    </>
  );
}

function PlacementEditorSheet({ form, isNewItem, onClose }) {
  const field = usePlacementsField(form, isNewItem);
  return (
    <PlacementsSheet
      title="Drawers"
      placements={field.placements}
      renderRow={placement => (
        <PlacementEditor placement={placement} field={field} />
      )}
      onClose={onClose}
    />
  );
}

function PlacementEditor({ placement, field }) {
  const { showActionSheet } = useOverlays();
  const drawer = useInventory(selectDrawer, placement.drawerId);
  const changeDrawer = () => field.chooseDrawer(placement);

  function showPlacementMenu() {
    showActionSheet({
      title: getDrawerName(drawer),
      subtitle: drawer?.organizer.name,
      groups: [
        [
          {
            label: 'Change drawer',
            icon: 'swap-horizontal',
            onPress: changeDrawer,
          },
          {
            label: 'Remove from here',
            icon: 'tray-remove',
            isDestructive: true,
            onPress: () => field.removePlacement(placement),
          },
        ],
      ],
    });
  }

  return (
    <LocationRow
      drawer={drawer}
      accessibilityHint="Changes the drawer"
      onPress={field.placements.length > 1 ? showPlacementMenu : changeDrawer}
      trailing={
        <Stepper
          label={`Quantity in ${getDrawerName(drawer)}`}
          value={placement.quantity}
          max={MAX_QUANTITY}
          onStep={delta =>
            field.updatePlacement(placement, {
              quantity: placement.quantity + delta,
            })
          }
          onChange={quantity =>
            field.updatePlacement(placement, { quantity, isCounted: true })
          }
        />
      }
    />
  );
}
