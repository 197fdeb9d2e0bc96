import uniqBy from 'lodash/uniqBy.js';
import { v4 as createUuid } from 'uuid';
import { MAX_CATEGORY_NAME_LENGTH } from '#domain/schemas';
import { normalizeName } from '#domain/text';
import { truncateMiddle } from '../text-limits.js';
import { memoizeText } from '../memoize-text.js';

const DEFAULT_APPEARANCE = { color: '#8D99A6', icon: 'tag' };

/**
 * Matches categories by name. `getCategoryId(name)` adds a missing category to
 * `categoryWrites`, which also restores the colors and icons of a backup.
 */
export function createCategoryPlan(sourceCategories, storedCategories) {
  const categoriesByKey = new Map(
    storedCategories.map(category => [normalizeName(category.name), category]),
  );
  const categoryWrites = [];

  function writeCategory({ id = createUuid(), name, color, icon }) {
    const category = { id, name, color, icon };
    categoriesByKey.set(normalizeName(name), category);
    categoryWrites.push(category);
    return category;
  }

  function getCategoryId(text) {
    const name = truncateMiddle(text, MAX_CATEGORY_NAME_LENGTH);
    const category =
      categoriesByKey.get(normalizeName(name)) ??
      writeCategory({ name, ...DEFAULT_APPEARANCE });
    return category.id;
  }

  function isStored({ name, color, icon }) {
    return storedCategories.some(
      stored =>
        stored.name === name && stored.color === color && stored.icon === icon,
    );
  }

  uniqBy(sourceCategories, ({ name }) => normalizeName(name))
    .filter(category => !isStored(category))
    .forEach(category => {
      const id = categoriesByKey.get(normalizeName(category.name))?.id;
      writeCategory({ ...category, id });
    });
  return { categoryWrites, getCategoryId: memoizeText(getCategoryId) };
}
