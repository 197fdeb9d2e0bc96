import uniqBy from 'lodash/uniqBy.js';
import { normalizeName } from '#domain/text';
import { selectCategories, selectItem } from '../../store/selectors.js';

export const EMPTY_FILTERS = {
  organizerId: null,
  categoryName: null,
  isLowStock: false,
};

export function isInOrganizer(placement, organizerId) {
  return placement.drawer?.organizerId === organizerId;
}

// Categories are filtered by name because each household member has their own.
export function listCategoryNames(categories) {
  return uniqBy(
    categories.map(category => category.name),
    normalizeName,
  );
}

function selectCategoryIds(inventory, categoryName) {
  return selectCategories(inventory)
    .filter(({ name }) => normalizeName(name) === normalizeName(categoryName))
    .map(category => category.id);
}

/** Returns a predicate over item ids. */
export function createItemFilter(inventory, filters) {
  const { organizerId, categoryName, isLowStock } = filters;
  const categoryIds =
    categoryName && selectCategoryIds(inventory, categoryName);
  return itemId => {
    const item = selectItem(inventory, itemId);
    return (
      item !== null &&
      (!isLowStock || item.isLow) &&
      (!categoryName || categoryIds.includes(item.categoryId)) &&
      (!organizerId ||
        item.placements.some(placement =>
          isInOrganizer(placement, organizerId),
        ))
    );
  };
}

/** Returns null without filters, so that useInventory does not compare every result. */
export function selectFilteredItemIds(inventory, itemIds, filters) {
  return Object.values(filters).some(Boolean)
    ? itemIds.filter(createItemFilter(inventory, filters))
    : null;
}
