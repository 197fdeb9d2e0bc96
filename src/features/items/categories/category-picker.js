import { Button } from '../../../common/button.js';
import { IconButton } from '../../../common/icon-button.js';
import { IconTile } from '../../../common/icon-tile.js';
import { OptionRow } from '../../../common/row.js';
import { Sheet } from '../../../common/sheet.js';
import { useOverlays } from '../../../common/use-overlays.js';
import { CategoryEditor } from './category-editor.js';
import { CategoryList } from './category-list.js';

/** Closes with the id of the chosen category of `ownerId`. */
export function CategoryPicker({ ownerId, selectedId, onClose }) {
  const { showOverlay } = useOverlays();

  async function openEditor(category) {
    const createdId = await showOverlay(CategoryEditor, { ownerId, category });
    if (createdId) {
      onClose(createdId);
    }
  }

  return (
    <Sheet
      title="Category"
      isScrollable={false}
      onClose={onClose}
      footer={
        <Button
          label="New category"
          icon="plus"
          variant="secondary"
          onPress={() => openEditor()}
        />
      }
    >
      <CategoryList
        ownerId={ownerId}
        renderRow={category => (
          <OptionRow
            title={category.name}
            leading={
              <IconTile icon={category.icon} color={category.color} size={36} />
            }
            isSelected={category.id === selectedId}
            onPress={() => onClose(category.id)}
            trailing={
              <IconButton
                icon="pencil-outline"
                label={`Edit ${category.name}`}
                onPress={() => openEditor(category)}
              />
            }
          />
        )}
      />
    </Sheet>
  );
}
