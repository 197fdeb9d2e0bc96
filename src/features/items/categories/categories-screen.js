import { Button } from '../../../common/button.js';
import { IconTile } from '../../../common/icon-tile.js';
import { Row } from '../../../common/row.js';
import { Screen } from '../../../common/screen.js';
import { useOverlays } from '../../../common/use-overlays.js';
import { useSession } from '../../../store/hooks.js';
import { CategoryEditor } from './category-editor.js';
import { CategoryList } from './category-list.js';

export function CategoriesScreen() {
  const { userId: ownerId } = useSession();
  const { showOverlay } = useOverlays();
  const openEditor = category =>
    showOverlay(CategoryEditor, { ownerId, category });

  return (
    <Screen
      title="Categories"
      footer={
        <Button label="New category" icon="plus" onPress={() => openEditor()} />
      }
    >
      <CategoryList
        ownerId={ownerId}
        renderRow={category => (
          <Row
            hasChevron
            title={category.name}
            leading={
              <IconTile icon={category.icon} color={category.color} size={40} />
            }
            onPress={() => openEditor(category)}
          />
        )}
      />
    </Screen>
  );
}
