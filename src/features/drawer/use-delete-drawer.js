import { useNavigation } from '@react-navigation/native';
import partition from 'lodash/partition.js';
import range from 'lodash/range.js';
import { useOverlays } from '../../common/use-overlays.js';
import { getDrawerName } from '../../components/drawer-names.js';
import { useDrawerPicker } from '../../components/drawer-picker.js';
import { showResultNotice } from '../../components/item-actions/result-notice.js';
import { deleteItems } from '../../store/actions/items.js';
import { saveLayout } from '../../store/actions/organizers.js';
import { moveStock, removePlacements } from '../../store/actions/stock.js';
import { useSession } from '../../store/hooks.js';
import { selectDrawerSummary, selectItem } from '../../store/selectors.js';
import { DeleteDrawerDialog } from './delete-drawer-dialog.js';

/** Returns `deleteDrawer(drawer)`, which first asks whether to move or delete its items. */
export function useDeleteDrawer() {
  const navigation = useNavigation();
  const session = useSession();
  const { showOverlay } = useOverlays();
  const pickDrawer = useDrawerPicker();

  async function moveContents(drawer, { itemIds }) {
    const destination = await pickDrawer({
      title: 'Move to',
      ownerId: drawer.ownerId,
      initialOrganizerId: drawer.organizerId,
      excludedDrawerIds: [drawer.id],
    });
    if (!destination) {
      return false;
    }
    const moves = itemIds.map(itemId => ({
      itemId,
      fromDrawerId: drawer.id,
      toDrawerId: destination.drawerId,
      quantity: null,
    }));
    return !moveStock(session, moves).refusal;
  }

  function deleteContents(drawer, { exclusiveItemIds, sharedItemIds }) {
    const placements = sharedItemIds.map(itemId => ({
      itemId,
      drawerId: drawer.id,
    }));
    return (
      !deleteItems(session, exclusiveItemIds).refusal &&
      !removePlacements(session, placements).refusal
    );
  }

  return async function deleteDrawer(drawer) {
    const contents = listDrawerContents(session.inventory, drawer.id);
    const choice = await showOverlay(DeleteDrawerDialog, { drawer, contents });
    const clearDrawer = choice === 'move' ? moveContents : deleteContents;
    if (!choice || !(await clearDrawer(drawer, contents))) {
      return;
    }
    const result = replaceWithBlankDrawers(session, drawer);
    if (showResultNotice(result, `Deleted drawer ${getDrawerName(drawer)}`)) {
      navigation.goBack();
    }
  };
}

/** An exclusive item has no placement outside the drawer. */
function listDrawerContents(inventory, drawerId) {
  const itemIds = selectDrawerSummary(inventory, drawerId)?.itemIds ?? [];
  const [exclusiveItemIds, sharedItemIds] = partition(
    itemIds,
    itemId => selectItem(inventory, itemId).placements.length === 1,
  );
  return { itemIds, exclusiveItemIds, sharedItemIds };
}

function replaceWithBlankDrawers(session, drawer) {
  const { organizer } = drawer;
  const blankDrawers = range(drawer.row, drawer.row + drawer.rowSpan).flatMap(
    row =>
      range(drawer.col, drawer.col + drawer.colSpan).map(col => ({ row, col })),
  );
  const otherDrawers = organizer.drawers.filter(({ id }) => id !== drawer.id);
  const drawers = [...otherDrawers, ...blankDrawers];
  return saveLayout(session, organizer.id, { drawers }, organizer);
}
