import { createItem } from '../../../store/actions/items.js';
import { submitRecordChanges } from '../../../store/actions/submit.js';
import { saveItemPhotos } from '../../../store/photos/photo-actions.js';
import { createItemChanges } from './item-changes.js';
import { itemFormSchema } from './item-form-schema.js';

/**
 * Saves the valid form `values` to `itemId`, or as a new item without it.
 * `baseValues` are the values that the form started from.
 */
export function saveItem(session, { itemId, baseValues, values }) {
  const result = itemId
    ? submitItemChanges(session, { itemId, baseValues, values })
    : createItem(session, {
        ownerId: values.ownerId,
        fields: itemFormSchema.parse(values),
        placements: values.placements,
      });
  if (!result.refusal) {
    const baseUrls = itemId ? baseValues.photoUrls : [];
    saveItemPhotos(
      session,
      itemId ?? result.itemId,
      values.photoUrls,
      baseUrls,
    );
  }
  return result;
}

function submitItemChanges(session, { itemId, baseValues, values }) {
  const changes = createItemChanges(itemId, baseValues, values);
  if (changes.length === 0) {
    return {};
  }
  return submitRecordChanges(session, 'items', itemId, item => ({
    description: `Edit “${item.name}”`,
    changes,
  }));
}
