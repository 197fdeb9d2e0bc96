import { CardList } from '../../../common/list.js';
import { EmptyState } from '../../../common/states.js';
import { useInventory } from '../../../store/hooks.js';
import { selectCategories } from '../../../store/selectors.js';

export function CategoryList({ ownerId, renderRow }) {
  const categories = useInventory(selectCategories, ownerId);
  if (categories.length === 0) {
    return (
      <EmptyState
        icon="tag-multiple-outline"
        title="No categories yet"
        message="A category gives its items a color and an icon, so they are easy to spot."
      />
    );
  }
  return (
    <CardList
      data={categories}
      keyExtractor={category => category.id}
      renderRow={renderRow}
    />
  );
}
