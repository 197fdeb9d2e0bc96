import map from 'lodash/map.js';
import { saveItemPhotos } from '../photos/photo-actions.js';
import { selectItem } from '../selectors.js';
import { copyItem } from './items.js';

function copyItemWithPhotos(session, copy) {
  const result = copyItem(session, copy);
  if (!result.refusal) {
    const { photos } = selectItem(session.inventory, copy.itemId);
    saveItemPhotos(session, result.itemId, map(photos, 'url'));
  }
  return result;
}

/** Makes each `{ itemId, drawerId, quantity }` copy, with one screen update for all. */
export function copyItems(session, copies) {
  const { batchUpdates } = session.inventory;
  const results = batchUpdates(() =>
    copies.map(copy => copyItemWithPhotos(session, copy)),
  );
  return (
    results.find(result => result.refusal) ?? {
      undo: () => batchUpdates(() => results.forEach(result => result.undo())),
    }
  );
}
