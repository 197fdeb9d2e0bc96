import { StyleSheet } from 'react-native';
import { Chip, ChipRow } from '../../common/chip.js';
import { SPACING } from '../../common/theme.js';
import { useOverlays } from '../../common/use-overlays.js';
import { useInventory } from '../../store/hooks.js';
import { selectCategories, selectOrganizers } from '../../store/selectors.js';
import { FilterSheet } from './filter-sheet.js';
import { listCategoryNames } from './search-filters.js';

const EVERYWHERE_OPTION = { label: 'Everywhere', value: null };
const ANY_CATEGORY_OPTION = { label: 'Any category', value: null };

export function FilterChips({ filters, onChange }) {
  const { showOverlay } = useOverlays();
  const organizers = useInventory(selectOrganizers);
  const categories = useInventory(selectCategories);
  const organizer = organizers.find(({ id }) => id === filters.organizerId);

  async function chooseFilter(key, title, options) {
    const option = await showOverlay(FilterSheet, {
      title,
      options,
      selectedValue: filters[key],
    });
    if (option) {
      onChange({ ...filters, [key]: option.value });
    }
  }

  function chooseOrganizer() {
    return chooseFilter('organizerId', 'Search in', [
      EVERYWHERE_OPTION,
      ...organizers.map(({ id, name }) => ({ label: name, value: id })),
    ]);
  }

  function chooseCategory() {
    return chooseFilter('categoryName', 'Category', [
      ANY_CATEGORY_OPTION,
      ...listCategoryNames(categories).map(name => ({
        label: name,
        value: name,
      })),
    ]);
  }

  return (
    <ChipRow style={styles.row}>
      <Chip
        label={organizer?.name ?? EVERYWHERE_OPTION.label}
        accessibilityHint="Chooses the organizer to search in"
        isSelected
        onPress={chooseOrganizer}
      />
      {(categories.length > 0 || filters.categoryName !== null) && (
        <Chip
          label={filters.categoryName ?? 'Category'}
          isSelected={filters.categoryName !== null}
          onPress={chooseCategory}
        />
      )}
      <Chip
        label="Low stock"
        isSelected={filters.isLowStock}
        onPress={() =>
          onChange({ ...filters, isLowStock: !filters.isLowStock })
        }
      />
    </ChipRow>
  );
}

const styles = StyleSheet.create({
  row: { marginTop: SPACING.md, marginBottom: SPACING.xs },
});
