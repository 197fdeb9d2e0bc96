import { useNavigation } from '@react-navigation/native';
import { listRegionCells } from '../../canvas/grid-regions.js';
import { showNotice } from '../../common/notices.js';
import { useOverlays } from '../../common/use-overlays.js';
import { getDrawerName } from '../../components/drawer-names.js';
import { useContentsPrompt } from '../../components/use-contents-prompt.js';
import { saveDraft } from '../../store/actions/save-draft.js';
import { useSession } from '../../store/hooks.js';

const DELETION_NOTE =
  'The drawer’s label, color and photo are removed, and its space becomes blank.';

/** Returns `deleteDrawer()`, which first asks whether to move or delete the drawer's `itemIds`. */
export function useDeleteDrawer(drawer, itemIds) {
  const navigation = useNavigation();
  const session = useSession();
  const { showConfirmation } = useOverlays();
  const requestTransfer = useContentsPrompt(drawer.organizer);

  /** Resolves to the transfers that empty the drawer, or to null when the user cancels. */
  async function confirmDeletion() {
    if (itemIds.length > 0) {
      const transfer = await requestTransfer({
        drawerCount: 1,
        contents: { drawerIds: [drawer.id], itemIds },
        note: DELETION_NOTE,
      });
      return transfer ? [transfer] : null;
    }
    const isConfirmed = await showConfirmation({
      title: `Delete drawer ${getDrawerName(drawer)}?`,
      message: DELETION_NOTE,
      confirmLabel: 'Delete',
      isDestructive: true,
    });
    return isConfirmed ? [] : null;
  }

  return async function deleteDrawer() {
    const { organizer } = drawer;
    const transfers = await confirmDeletion();
    const drawers = [
      ...organizer.drawers.filter(({ id }) => id !== drawer.id),
      ...listRegionCells(drawer),
    ];
    if (transfers && saveDraft(session, { drawers, transfers }, organizer)) {
      showNotice({ message: `Deleted drawer ${getDrawerName(drawer)}` });
      navigation.goBack();
    }
  };
}
