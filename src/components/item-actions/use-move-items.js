import { formatCount } from '#domain/text';
import { formatNumber } from '../../common/formatting.js';
import { useOverlays } from '../../common/use-overlays.js';
import { copyItems } from '../../store/actions/copy-items.js';
import { moveStock } from '../../store/actions/stock.js';
import { useSession } from '../../store/hooks.js';
import {
  findPlacement,
  selectDrawer,
  selectItem,
} from '../../store/selectors.js';
import { getDrawerName } from '../drawer-names.js';
import { useDrawerPicker } from '../drawer-picker.js';
import { showResultNotice } from './result-notice.js';
import { MoveSheet } from './move-sheet.js';

/**
 * Returns `moveItems(itemIds, drawer)`, which asks what to move out of `drawer`
 * (null is Unsorted) and where to. The items must have one owner.
 */
export function useMoveItems() {
  const session = useSession();
  const { showOverlay } = useOverlays();
  const pickDrawer = useDrawerPicker();

  async function chooseEntries(entries, drawer) {
    const hasChoice = entries.length > 1 || entries[0].quantity > 1;
    const selection = hasChoice
      ? await showOverlay(MoveSheet, {
          entries,
          sourceName: getDrawerName(drawer),
        })
      : { [entries[0].itemId]: null };
    return entries
      .filter(({ itemId }) => selection?.[itemId] !== undefined)
      .map(entry => ({ ...entry, movedQuantity: selection[entry.itemId] }));
  }

  return async function moveItems(itemIds, drawer) {
    const fromDrawerId = drawer?.id ?? null;
    const items = itemIds
      .map(itemId => selectItem(session.inventory, itemId))
      .filter(item => item && findPlacement(item, fromDrawerId));
    if (items.length === 0) {
      return;
    }
    const entries = await chooseEntries(
      items.map(item => ({
        itemId: item.id,
        name: item.name,
        quantity: findPlacement(item, fromDrawerId).quantity,
      })),
      drawer,
    );
    if (entries.length === 0) {
      return;
    }
    const destination = await pickDrawer({
      title: 'Move to',
      ownerId: items[0].ownerId,
      initialOrganizerId: drawer?.organizerId,
      excludedDrawerIds: [fromDrawerId],
      canCopy: true,
    });
    if (destination) {
      transferEntries(session, entries, fromDrawerId, destination);
    }
  };
}

function transferEntries(session, entries, fromDrawerId, destination) {
  const { drawerId: toDrawerId, shouldCopy } = destination;
  const drawerName = getDrawerName(selectDrawer(session.inventory, toDrawerId));
  const result = shouldCopy
    ? copyItems(
        session,
        entries.map(({ itemId, quantity, movedQuantity }) => ({
          itemId,
          drawerId: toDrawerId,
          quantity: movedQuantity ?? quantity,
        })),
      )
    : moveStock(
        session,
        entries.map(({ itemId, movedQuantity }) => ({
          itemId,
          fromDrawerId,
          toDrawerId,
          quantity: movedQuantity,
        })),
      );
  showResultNotice(
    result,
    `${shouldCopy ? 'Copied' : 'Moved'} ${describeEntries(entries)} to ${drawerName}`,
  );
}

function describeEntries(entries) {
  if (entries.length > 1) {
    return formatCount(entries.length, 'item');
  }
  const [{ name, movedQuantity }] = entries;
  return movedQuantity === null
    ? name
    : `${formatNumber(movedQuantity)} of ${name}`;
}
