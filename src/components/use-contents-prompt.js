import { formatCount } from '#domain/text';
import { Button } from '../common/button.js';
import { Dialog } from '../common/dialog.js';
import { useOverlays } from '../common/use-overlays.js';
import { useDrawerPicker } from './drawer-picker.js';

const CONTENTS_MESSAGE =
  'Move the contents first, or delete them too. An item left in no drawer stays in Unsorted with a count of 0.';

function ContentsDialog({ drawerCount, itemCount, note, onClose }) {
  const items = formatCount(itemCount, 'item');
  const subject =
    drawerCount === 1
      ? 'This drawer holds'
      : `These ${drawerCount} drawers hold`;
  return (
    <Dialog
      title={`${subject} ${items}`}
      message={[CONTENTS_MESSAGE, note].filter(Boolean).join(' ')}
      onClose={onClose}
      footer={
        <>
          <Button label={`Move ${items}`} onPress={() => onClose('move')} />
          <Button
            label="Delete the contents"
            variant="danger"
            onPress={() => onClose('remove')}
          />
          <Button label="Cancel" variant="text" onPress={() => onClose()} />
        </>
      }
    />
  );
}

/**
 * Returns a function that asks what happens to the contents of deleted drawers.
 * `contents` is `{ drawerIds, itemIds }`. It resolves to a transfer for `saveDraft`,
 * or to undefined when the user cancels.
 */
export function useContentsPrompt(organizer) {
  const { showOverlay } = useOverlays();
  const pickDrawer = useDrawerPicker();

  return async function requestTransfer({
    drawerCount,
    contents,
    droppedDrawerIds = [],
    note,
  }) {
    const fromDrawerIds = contents.drawerIds;
    const choice = await showOverlay(ContentsDialog, {
      drawerCount,
      note,
      itemCount: contents.itemIds.length,
    });
    if (!choice) {
      return undefined;
    }
    if (choice === 'remove') {
      return { fromDrawerIds, shouldRemove: true };
    }
    const destination = await pickDrawer({
      title: 'Move to',
      ownerId: organizer.ownerId,
      initialOrganizerId: organizer.id,
      excludedDrawerIds: [...fromDrawerIds, ...droppedDrawerIds],
    });
    return destination && { fromDrawerIds, toDrawerId: destination.drawerId };
  };
}
