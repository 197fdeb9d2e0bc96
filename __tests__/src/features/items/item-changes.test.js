import {
  createPlacementRemoval,
  createQuantityAdjustment,
  createQuantityCount,
  createUpsert,
} from '#domain/changes';
import { createItemChanges } from '../../../../src/features/items/editor/item-changes.js';

const itemId = 'item-1';
const BASE_VALUES = {
  name: 'M3 nut',
  brand: '',
  categoryId: null,
  barcode: null,
  productSource: null,
  minQuantity: '',
  expiresOn: null,
  notes: '',
  customFields: [{ name: 'Material', type: 'text', value: 'Brass' }],
  placements: [{ drawerId: 'a1', quantity: 10 }],
};

function getChanges(changedValues) {
  return createItemChanges(itemId, BASE_VALUES, {
    ...BASE_VALUES,
    ...changedValues,
  });
}

test('returns no change for equal values', () => {
  expect(
    getChanges({
      customFields: [{ name: 'Material', type: 'text', value: 'Brass' }],
    }),
  ).toEqual([]);
});

test('sends only the changed fields', () => {
  expect(getChanges({ minQuantity: '5' })).toEqual([
    createUpsert('items', itemId, { minQuantity: 5 }),
  ]);
});

test('sends only the changed custom fields', () => {
  const customFields = [
    ...BASE_VALUES.customFields,
    { name: 'Pitch', type: 'number', value: '0.5' },
  ];

  expect(getChanges({ customFields })).toEqual([
    createUpsert('items', itemId, { customFields: { Pitch: 0.5 } }),
  ]);
});

test('sends a stepped quantity as a delta', () => {
  expect(getChanges({ placements: [{ drawerId: 'a1', quantity: 8 }] })).toEqual(
    [createQuantityAdjustment({ itemId, drawerId: 'a1', delta: -2 })],
  );
});

test('sends a typed quantity as a count', () => {
  expect(
    getChanges({
      placements: [{ drawerId: 'a1', quantity: 8, isCounted: true }],
    }),
  ).toEqual([createQuantityCount({ itemId, drawerId: 'a1', quantity: 8 })]);
});

test('adds a placement whose quantity is 0', () => {
  const placements = [
    ...BASE_VALUES.placements,
    { drawerId: 'b2', quantity: 0 },
  ];

  expect(getChanges({ placements })).toEqual([
    createQuantityAdjustment({ itemId, drawerId: 'b2', delta: 0 }),
  ]);
});

test('removes a placement that the form no longer lists', () => {
  expect(getChanges({ placements: [] })).toEqual([
    createPlacementRemoval({ itemId, drawerId: 'a1' }),
  ]);
});
