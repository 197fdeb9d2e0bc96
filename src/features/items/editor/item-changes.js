import differenceBy from 'lodash/differenceBy.js';
import isEmpty from 'lodash/isEmpty.js';
import isEqual from 'lodash/isEqual.js';
import pickBy from 'lodash/pickBy.js';
import {
  createPlacementRemoval,
  createQuantityAdjustment,
  createQuantityCount,
  createUpsert,
} from '#domain/changes';
import { createCustomFieldPatch } from '#domain/custom-fields';
import { baseCustomFieldsSchema, itemFormSchema } from './item-form-schema.js';

/**
 * Returns the changes from the form's `baseValues` to its valid `values`.
 * Untouched fields are omitted, so concurrent edits to them survive.
 */
export function createItemChanges(itemId, baseValues, values) {
  const fields = pickBy(
    itemFormSchema.parse(values),
    (_, name) => !isEqual(values[name], baseValues[name]),
  );
  if (fields.customFields) {
    fields.customFields = createCustomFieldPatch(
      baseCustomFieldsSchema.parse(baseValues.customFields),
      fields.customFields,
    );
  }
  const removals = differenceBy(
    baseValues.placements,
    values.placements,
    'drawerId',
  ).map(({ drawerId }) => createPlacementRemoval({ itemId, drawerId }));

  return [
    ...(isEmpty(fields) ? [] : [createUpsert('items', itemId, fields)]),
    ...removals,
    ...values.placements.flatMap(placement =>
      createQuantityChanges(itemId, baseValues.placements, placement),
    ),
  ];
}

// A typed count replaces the quantity. Steps are sent as a delta, as in a drawer.
function createQuantityChanges(itemId, basePlacements, placement) {
  const { drawerId, quantity, isCounted } = placement;
  if (isCounted) {
    return [createQuantityCount({ itemId, drawerId, quantity })];
  }
  const basePlacement = basePlacements.find(base => base.drawerId === drawerId);
  const delta = quantity - (basePlacement?.quantity ?? 0);
  return basePlacement && delta === 0
    ? []
    : [createQuantityAdjustment({ itemId, drawerId, delta })];
}
