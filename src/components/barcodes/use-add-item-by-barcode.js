import { useNavigation } from '@react-navigation/native';

import { useOverlays } from '../../common/use-overlays.js';
import { adjustQuantity } from '../../store/actions/stock.js';
import { useSession } from '../../store/hooks.js';
import { selectItemByBarcode } from '../../store/photos/photo-selectors.js';
import { selectDrawer } from '../../store/selectors.js';
import { showResultNotice } from '../item-actions/result-notice.js';
import { ItemThumbnail } from '../item-thumbnail.js';
import { BarcodeOverlay } from './barcode-overlay.js';

/** Returns `addItemByBarcode(drawerId)`, which opens the scanner. */
export function useAddItemByBarcode() {
  const navigation = useNavigation();
  const session = useSession();
  const { showActionSheet, showOverlay } = useOverlays();

  function incrementQuantity(item, drawerId) {
    showResultNotice(
      adjustQuantity(session, { itemId: item.id, drawerId, delta: 1 }),
      `Added 1 of ${item.name}`,
    );
  }

  function offerExistingItem(item, drawerId, onCreate) {
    const ownerId = drawerId
      ? selectDrawer(session.inventory, drawerId)?.ownerId
      : item.ownerId;
    showActionSheet({
      title: item.name,
      subtitle: 'Already in your inventory',
      leading: <ItemThumbnail item={item} />,
      groups: [
        [
          item.ownerId === ownerId && {
            label: 'Add one here',
            icon: 'plus',
            onPress: () => incrementQuantity(item, drawerId),
          },
          {
            label: 'Open item',
            icon: 'cube-outline',
            onPress: () => navigation.push('ItemDetail', { itemId: item.id }),
          },
        ],
        [
          {
            label: 'Add as a new item',
            icon: 'plus-box-outline',
            onPress: onCreate,
          },
        ],
      ],
    });
  }

  return async function addItemByBarcode(drawerId) {
    const barcode = await showOverlay(BarcodeOverlay);
    if (!barcode) {
      return;
    }
    const openEditor = () =>
      navigation.navigate('ItemEditor', { drawerId, barcode });
    const item = selectItemByBarcode(session.inventory, barcode);
    if (item) {
      offerExistingItem(item, drawerId, openEditor);
    } else {
      openEditor();
    }
  };
}
