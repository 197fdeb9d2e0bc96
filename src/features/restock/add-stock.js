import pick from 'lodash/pick.js';
import { v4 as createUuid } from 'uuid';
import {
  createDelete,
  createQuantityAdjustment,
  createUpsert,
} from '#domain/changes';
import { itemFieldsSchema } from '#domain/schemas';
import { submitChanges } from '../../store/actions/submit.js';
import { saveItemPhotos } from '../../store/photos/photo-actions.js';

/** True when one `expiresOn` cannot describe both the old and the bought stock. */
export function hasDateConflict(item, expiresOn) {
  return item.totalQuantity > 0 && item.expiresOn !== expiresOn;
}

function createStockEdit(itemId, drawerId, delta) {
  return {
    change: createQuantityAdjustment({ itemId, drawerId, delta }),
    undoChange: createQuantityAdjustment({ itemId, drawerId, delta: -delta }),
  };
}

function createFieldEdit(item, fields) {
  return {
    change: createUpsert('items', item.id, fields),
    undoChange: createUpsert('items', item.id, pick(item, Object.keys(fields))),
  };
}

/**
 * Divides the minimum between the two items. While the old stock is used first,
 * their shortfalls then add up to that of one item holding both.
 */
function splitMinQuantity(minQuantity, boughtQuantity) {
  if (minQuantity === null || minQuantity <= boughtQuantity) {
    return { oldMinQuantity: null, newMinQuantity: minQuantity };
  }
  return {
    oldMinQuantity: minQuantity - boughtQuantity,
    newMinQuantity: boughtQuantity,
  };
}

function listSeparateItemEdits(
  item,
  newItemId,
  { drawerId, quantity, expiresOn },
) {
  const { oldMinQuantity, newMinQuantity } = splitMinQuantity(
    item.minQuantity,
    quantity,
  );
  const fields = {
    ...pick(item, Object.keys(itemFieldsSchema.shape)),
    expiresOn,
    minQuantity: newMinQuantity,
  };
  return [
    {
      change: createUpsert('items', newItemId, fields),
      undoChange: createDelete('items', newItemId),
    },
    createStockEdit(newItemId, drawerId, quantity),
    createFieldEdit(item, { minQuantity: oldMinQuantity }),
  ];
}

function listSameItemEdits(
  item,
  { drawerId, quantity, expiresOn, oldStockAction },
) {
  const addition = createStockEdit(item.id, drawerId, quantity);
  if (expiresOn === item.expiresOn) {
    return [addition];
  }
  if (hasDateConflict(item, expiresOn) && oldStockAction === 'combine') {
    const [earlierDate] = [item.expiresOn, expiresOn].filter(Boolean).sort();
    return [addition, createFieldEdit(item, { expiresOn: earlierDate })];
  }
  const removals = item.placements
    .filter(placement => placement.quantity > 0)
    .map(placement =>
      createStockEdit(item.id, placement.drawerId, -placement.quantity),
    );
  return [...removals, addition, createFieldEdit(item, { expiresOn })];
}

/**
 * Adds `purchase`, `{ drawerId, quantity, expiresOn, oldStockAction }`, as one
 * change group. On a date conflict `oldStockAction` decides: 'separate' creates
 * a second item, 'combine' keeps the earlier date, 'discard' empties the old stock.
 */
export function addStock(session, item, purchase) {
  function submitEdits(edits) {
    return submitChanges(session, {
      ownerId: item.ownerId,
      description: `Restock “${item.name}”`,
      changes: edits.map(edit => edit.change),
      undoChanges: edits.map(edit => edit.undoChange).reverse(),
    });
  }

  if (
    purchase.oldStockAction !== 'separate' ||
    !hasDateConflict(item, purchase.expiresOn)
  ) {
    return submitEdits(listSameItemEdits(item, purchase));
  }
  const newItemId = createUuid();
  const result = submitEdits(listSeparateItemEdits(item, newItemId, purchase));
  if (!result.refusal) {
    saveItemPhotos(
      session,
      newItemId,
      item.photos.map(photo => photo.url),
    );
  }
  return result;
}
