import { createItem, editItem } from '../../../store/actions/items.js';
import { saveItemPhotos } from '../../../store/photos/photo-actions.js';
import { createItemChanges } from './item-changes.js';
import { itemFormSchema } from './item-form-schema.js';

/**
 * Saves the valid form `values` to `itemId`, or as a new item without it.
 * `baseValues` are the values that the form started from.
 */
export function saveItem(session, { itemId, baseValues, values }) {
  return itemId
    ? saveExistingItem(session, { itemId, baseValues, values })
    : saveNewItem(session, values);
}

function saveNewItem(session, values) {
  const result = createItem(session, {
    ownerId: values.ownerId,
    fields: itemFormSchema.parse(values),
    placements: values.placements,
  });
  return result.refusal
    ? result
    : saveItemPhotos(session, result.itemId, values.photoUrls);
}

// Photos are saved first: repeating that after a refusal changes nothing, unlike a quantity delta.
function saveExistingItem(session, { itemId, baseValues, values }) {
  const photoResult = saveItemPhotos(
    session,
    itemId,
    values.photoUrls,
    baseValues.photoUrls,
  );
  const changes = createItemChanges(itemId, baseValues, values);
  if (photoResult.refusal || changes.length === 0) {
    return photoResult;
  }
  return editItem(session, itemId, changes);
}
