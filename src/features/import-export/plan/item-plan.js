// A planned item is `{ status, name, lineNumbers, fields, placements }`, with the
// `itemId` of a stored item or the `sourceId` of a new one. A placement is
// `{ drawerId, quantity, oldQuantity? }`, with the quantity after the import.

import { sumGroupStock } from './group-stock.js';
import { isPlacementChanged, planPlacements } from './placement-plan.js';

const DETAIL_FIELD_NAMES = ['barcode', 'minQuantity', 'expiresOn', 'notes'];
const ALL_FIELD_NAMES = ['name', 'brand', ...DETAIL_FIELD_NAMES];

/** @param context `{ getCategoryId }` */
export function planNewItem(group, sourceId, context) {
  const { row } = group;
  const { lineNumbers, placements } = sumGroupStock(group);
  const fields = {
    name: row.name,
    brand: row.brand,
    categoryId: row.categoryName && context.getCategoryId(row.categoryName),
    barcode: row.barcode,
    minQuantity: row.minQuantity,
    expiresOn: row.expiresOn,
    notes: row.notes,
    customFields: row.customFields,
    productSource: row.productSource,
  };
  return {
    status: 'new',
    name: row.name,
    sourceId,
    lineNumbers,
    placements,
    fields,
  };
}

/** A blank cell never erases a stored value. */
function getChangedFields(row, { item, isIdMatch }, context) {
  const fields = {};
  for (const fieldName of isIdMatch ? ALL_FIELD_NAMES : DETAIL_FIELD_NAMES) {
    if (row[fieldName] !== null && row[fieldName] !== item[fieldName]) {
      fields[fieldName] = row[fieldName];
    }
  }
  if (row.categoryName && row.categoryName !== item.category?.name) {
    const categoryId = context.getCategoryId(row.categoryName);
    if (categoryId !== item.categoryId) {
      fields.categoryId = categoryId;
    }
  }
  const changedEntries = Object.entries(row.customFields).filter(
    ([name, value]) => value !== item.customFields[name],
  );
  if (changedEntries.length > 0) {
    fields.customFields = Object.fromEntries(changedEntries);
  }
  return fields;
}

/**
 * @param match `{ item, isIdMatch }`. Only an id match can rename the item.
 * @param context `{ quantityMode, getCategoryId, addWarning }`
 */
export function planStoredItem(group, match, context) {
  const { item } = match;
  const fields = getChangedFields(group.row, match, context);
  const stock = sumGroupStock(group);
  const placements = planPlacements(group.row, stock, item, context);
  const isChanged =
    Object.keys(fields).length > 0 || placements.some(isPlacementChanged);
  return {
    status: isChanged ? 'updated' : 'unchanged',
    name: item.name,
    itemId: item.id,
    lineNumbers: stock.lineNumbers,
    placements,
    fields,
  };
}
