import { useNavigation } from '@react-navigation/native';
import { useOverlays } from '../../common/use-overlays.js';
import { deleteItems } from '../../store/actions/items.js';
import { removePlacements } from '../../store/actions/stock.js';
import { useSession } from '../../store/hooks.js';
import { getDrawerName } from '../drawer-names.js';
import { ItemThumbnail } from '../item-thumbnail.js';
import { showResultNotice } from './result-notice.js';
import { useMoveItems } from './use-move-items.js';

/**
 * Returns `showItemMenu(item, { placement?, onDelete? })`. With `placement`, the
 * menu moves and removes the stock of that drawer only.
 */
export function useItemMenu() {
  const navigation = useNavigation();
  const session = useSession();
  const { showActionSheet } = useOverlays();
  const moveItems = useMoveItems();

  function createMoveAction(item, { drawer }) {
    return {
      label: `Move from ${getDrawerName(drawer)}`,
      subtitle: drawer?.organizer.name,
      icon: 'swap-horizontal',
      onPress: () => moveItems([item.id], drawer),
    };
  }

  function createRemoveAction(item, { drawerId, drawer }) {
    return {
      label: `Remove from ${getDrawerName(drawer)}`,
      icon: 'tray-remove',
      onPress: () =>
        showResultNotice(
          removePlacements(session, [{ itemId: item.id, drawerId }]),
          `Removed ${item.name} from ${getDrawerName(drawer)}`,
        ),
    };
  }

  function createDeleteAction(item, onDelete) {
    return {
      label: 'Delete item',
      icon: 'trash-can-outline',
      isDestructive: true,
      onPress() {
        const result = deleteItems(session, [item.id]);
        if (showResultNotice(result, `Deleted ${item.name}`)) {
          onDelete?.();
        }
      },
    };
  }

  function createEditorActions(item) {
    return [
      {
        label: 'Edit',
        icon: 'pencil-outline',
        onPress: () => navigation.push('ItemEditor', { itemId: item.id }),
      },
      {
        label: 'Duplicate',
        icon: 'content-copy',
        onPress: () => navigation.push('ItemEditor', { sourceItemId: item.id }),
      },
    ];
  }

  return function showItemMenu(item, { placement, onDelete }) {
    const placements = placement ? [placement] : item.placements;
    const isRemovable = placement && item.placements.length > 1;
    showActionSheet({
      title: item.name,
      subtitle: item.brand,
      leading: <ItemThumbnail item={item} />,
      groups: [
        createEditorActions(item),
        [
          ...placements.map(source => createMoveAction(item, source)),
          isRemovable && createRemoveAction(item, placement),
        ],
        [createDeleteAction(item, onDelete)],
      ],
    });
  };
}
