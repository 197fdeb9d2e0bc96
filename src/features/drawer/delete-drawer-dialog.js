import { RETENTION_DAY_COUNT } from '#domain/records';
import { formatCount } from '#domain/text';
import { Button } from '../../common/button.js';
import { Dialog } from '../../common/dialog.js';
import { getDrawerName } from '../../components/drawer-names.js';

/** Closes with 'move' or 'delete'. `contents` is the result of listDrawerContents. */
export function DeleteDrawerDialog({ drawer, contents, onClose }) {
  const itemCount = contents.itemIds.length;
  const itemCountText = formatCount(itemCount, 'item');
  return (
    <Dialog
      title={`Delete drawer ${getDrawerName(drawer)}?`}
      message={describeDeletion(contents)}
      onClose={onClose}
      footer={
        <>
          {itemCount > 0 && (
            <Button
              label={`Move ${itemCountText} first`}
              onPress={() => onClose('move')}
            />
          )}
          <Button
            label={itemCount > 0 ? `Delete with ${itemCountText}` : 'Delete'}
            variant="danger"
            onPress={() => onClose('delete')}
          />
          <Button
            label="Cancel"
            variant="secondary"
            onPress={() => onClose()}
          />
        </>
      }
    />
  );
}

function describeDeletion({ exclusiveItemIds, sharedItemIds }) {
  return [
    'Its label, color and photo are removed, and its space becomes blank.',
    exclusiveItemIds.length > 0 &&
      `Unless moved, ${formatCount(exclusiveItemIds.length, 'item')} will go to Recently deleted for ${RETENTION_DAY_COUNT} days.`,
    sharedItemIds.length > 0 &&
      `${formatCount(sharedItemIds.length, 'item')} will keep the stock in other drawers.`,
  ]
    .filter(Boolean)
    .join(' ');
}
