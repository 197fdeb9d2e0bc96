import { StyleSheet, View } from 'react-native';
import differenceBy from 'lodash/differenceBy.js';
import { normalizeName } from '#domain/text';
import { CardCell } from '../../../common/card.js';
import { Chip } from '../../../common/chip.js';
import { List } from '../../../common/list.js';
import { SectionCaption } from '../../../common/section-caption.js';
import { EmptyState } from '../../../common/states.js';
import { SPACING } from '../../../common/theme.js';
import { createCategory } from '../../../store/actions/categories.js';
import { useInventory, useSession } from '../../../store/hooks.js';
import { selectCategories } from '../../../store/selectors.js';
import { STARTER_CATEGORIES } from './category-presets.js';

/**
 * The categories of `ownerId`, followed by the starter categories that are not
 * among them. A press on a starter creates it and calls `onCreate(categoryId)`.
 */
export function CategoryList({ ownerId, renderRow, onCreate }) {
  const session = useSession();
  const categories = useInventory(selectCategories, ownerId);
  const starters = differenceBy(STARTER_CATEGORIES, categories, ({ name }) =>
    normalizeName(name),
  );

  function addStarter(fields) {
    const { categoryId } = createCategory(session, { ownerId, fields });
    onCreate?.(categoryId);
  }

  return (
    <List
      data={categories}
      keyExtractor={category => category.id}
      renderItem={({ item: category, index }) => (
        <CardCell
          isFirst={index === 0}
          isLast={index === categories.length - 1}
        >
          {renderRow(category)}
        </CardCell>
      )}
      ListEmptyComponent={
        <EmptyState
          icon="tag-multiple-outline"
          title="No categories yet"
          message="A category gives its items a color and an icon, so they are easy to spot."
        />
      }
      ListFooterComponent={
        <StarterChips starters={starters} onSelect={addStarter} />
      }
    />
  );
}

function StarterChips({ starters, onSelect }) {
  if (starters.length === 0) {
    return null;
  }
  return (
    <>
      <SectionCaption title="Tap to add" isInList />
      <View style={styles.chips}>
        {starters.map(starter => (
          <Chip
            key={starter.name}
            aria-label={`Add ${starter.name}`}
            label={starter.name}
            icon={starter.icon}
            onPress={() => onSelect(starter)}
          />
        ))}
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  chips: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.sm },
});
