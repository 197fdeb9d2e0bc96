import { randomUUID } from 'node:crypto';
import range from 'lodash/range.js';
import {
  createDelete,
  createRestore,
  createUpsert,
  getGroupTimestamp,
  MAX_BATCH_CHANGE_COUNT,
} from '#domain/changes';
import { createCustomFieldPatch } from '#domain/custom-fields';
import { getPhotoUrl } from '#domain/photos';
import { MAX_CUSTOM_FIELD_COUNT } from '#domain/schemas';
import {
  A1,
  buildAdjustment,
  buildCount,
  buildMove,
  createDomainInventory,
  ITEM_ID,
} from '../../../test/domain-inventory.js';
import { ORGANIZER_ID } from '../../../test/factories.js';

const DELAYED = { ageMs: 1500 };

const buildItemEdit = fields => [createUpsert('items', ITEM_ID, fields)];
const createPhotoUpsert = (id, fields) =>
  createUpsert('itemPhotos', id, {
    itemId: ITEM_ID,
    url: getPhotoUrl(randomUUID()),
    position: 0,
    ...fields,
  });

let inventory;
const getItem = () => inventory.getRecord('items', ITEM_ID);

beforeEach(() => {
  inventory = createDomainInventory({ items: [{ name: 'M3 nut' }] });
});

describe('fields', () => {
  test('keeps concurrent edits of different fields', () => {
    inventory.applyChanges(buildItemEdit({ name: 'M4 nut' }));
    inventory.applyChanges(buildItemEdit({ notes: 'Brass' }), DELAYED);

    expect(getItem()).toMatchObject({ name: 'M4 nut', notes: 'Brass' });
  });

  test('keeps the later edit of one field', () => {
    inventory.applyChanges(buildItemEdit({ name: 'Later' }));
    inventory.applyChanges(buildItemEdit({ name: 'Earlier' }), DELAYED);

    expect(getItem().name).toBe('Later');
  });

  test('gives a tie to the later arrival', () => {
    inventory.applyChanges(buildItemEdit({ name: 'First' }));
    inventory.applyChanges(buildItemEdit({ name: 'Second' }), { ageMs: 1000 });

    expect(getItem().name).toBe('Second');
  });

  test('stamps a group above its target when the clock is slow', () => {
    const timestamp = getGroupTimestamp(
      inventory,
      buildItemEdit({ name: 'M4 nut' }),
      5,
    );

    expect(timestamp).toBe(getItem().updatedAt + 1);
  });

  test('replaces an unpaired surrogate, which Firestore cannot store', () => {
    inventory.applyChanges(buildItemEdit({ name: '🔩🔩'.slice(0, 3) }));

    expect(getItem().name).toBe('🔩\uFFFD');
  });
});

describe('custom fields', () => {
  const buildPatch = customFields => buildItemEdit({ customFields });

  test('keeps concurrent edits of different custom fields', () => {
    inventory.applyChanges(buildPatch({ Finish: 'Zinc' }));
    inventory.applyChanges(buildPatch({ Pitch: 0.5 }), DELAYED);

    expect(getItem().customFields).toEqual({ Finish: 'Zinc', Pitch: 0.5 });
  });

  test('keeps a removal over an earlier edit that arrives later', () => {
    inventory.applyChanges(buildPatch({ Finish: 'Zinc', Pitch: 0.5 }));
    inventory.applyChanges(buildPatch({ Finish: null }));
    inventory.applyChanges(buildPatch({ Finish: 'Black' }), DELAYED);

    expect(getItem().customFields).toEqual({ Pitch: 0.5 });
  });

  test('creates a patch of only the changed and removed fields', () => {
    const patch = createCustomFieldPatch(
      { Finish: 'Zinc', Pitch: 0.5, Grade: 8 },
      { Coating: 'Zinc', Pitch: 0.5, Grade: 10 },
    );

    expect(patch).toEqual({ Finish: null, Coating: 'Zinc', Grade: 10 });
  });

  test('refuses a custom field above the limit', () => {
    const entries = range(MAX_CUSTOM_FIELD_COUNT).map(index => [
      `Field ${index}`,
      1,
    ]);
    inventory.applyChanges(buildPatch(Object.fromEntries(entries)));

    const refusal = inventory.applyChanges(buildPatch({ Finish: 'Zinc' }));

    expect(refusal.code).toBe('custom-field-limit');
  });
});

describe('validation', () => {
  test.each([
    ['a blank name', buildItemEdit({ name: '  ' })],
    ['a name of 121 characters', buildItemEdit({ name: 'x'.repeat(121) })],
    ['a date that does not exist', buildItemEdit({ expiresOn: '2027-02-30' })],
    ['a wrong check digit', buildItemEdit({ barcode: '0050000463917' })],
    [
      'a reserved custom field name',
      buildItemEdit({ customFields: { __id__: 1 } }),
    ],
    [
      'a custom field named @type',
      buildItemEdit({ customFields: { '@type': 'a' } }),
    ],
    ['a nested custom field', buildItemEdit({ customFields: { size: [1] } })],
    [
      'a product source that is not a web address',
      buildItemEdit({ productSource: { name: 'Shop', url: 'tel:5550100' } }),
    ],
    ['a revision', buildItemEdit({ revision: 99 })],
    ['a descriptor', [createPhotoUpsert('photo-1', { descriptor: 'nut' })]],
    ['a photo author', [createPhotoUpsert('photo-1', { addedBy: 'user-2' })]],
    ['a fractional quantity', buildCount(A1, 2.5)],
    ['a negative count', buildCount(A1, -1)],
    ['a slash in an id', [createUpsert('items', 'a/b', { name: 'Nut' })]],
    [
      'a direct placement write',
      [createUpsert('placements', 'a', { quantity: 1 })],
    ],
    ['a changed drawer position', [createUpsert('drawers', A1, { row: 1 })]],
    ['a drawer restore', [createRestore('drawers', A1)]],
    ['a change that is not an object', [null]],
  ])('refuses %s', (name, changes) => {
    expect(inventory.applyChanges(changes).code).toBe('invalid-change');
  });

  test('refuses a group above the change limit', () => {
    const changes = range(MAX_BATCH_CHANGE_COUNT + 1).flatMap(() =>
      buildAdjustment(A1, 1),
    );

    expect(inventory.applyChanges(changes).code).toBe('too-many-changes');
  });

  test('refuses an edit of a record that was never created', () => {
    const changes = [createUpsert('items', 'item-2', { notes: 'Brass' })];

    expect(inventory.applyChanges(changes).code).toBe('record-not-found');
  });

  test('applies nothing of a refused group', () => {
    inventory.applyChanges([
      ...buildItemEdit({ name: 'M4 nut' }),
      createDelete('drawers', A1),
    ]);

    expect(getItem().name).toBe('M3 nut');
  });
});

describe('deletes', () => {
  beforeEach(() => {
    inventory.applyChanges([createDelete('items', ITEM_ID)]);
  });

  test.each([
    ['an edit', buildItemEdit({ notes: 'Brass' })],
    ['a stock change', buildAdjustment(A1, 50)],
    ['a new photo', [createPhotoUpsert('photo-1')]],
  ])('%s of the deleted item is refused', (name, changes) => {
    expect(inventory.applyChanges(changes)).toEqual({
      code: 'record-deleted',
      table: 'items',
    });
  });

  test('a second delete is not refused', () => {
    const refusal = inventory.applyChanges([createDelete('items', ITEM_ID)]);

    expect(refusal).toBeUndefined();
  });

  test('a restore wins over an earlier delete that arrives later', () => {
    inventory.applyChanges([createRestore('items', ITEM_ID)]);
    inventory.applyChanges([createDelete('items', ITEM_ID)], DELAYED);

    expect(getItem().deletedAt).toBeNull();
  });

  test('an erased record cannot be restored', () => {
    inventory.putRecord('items', { ...getItem(), isErased: true });

    const refusal = inventory.applyChanges([createRestore('items', ITEM_ID)]);

    expect(refusal.code).toBe('record-erased');
  });
});

test.each([
  ['a rename', [createUpsert('organizers', ORGANIZER_ID, { name: 'Shed' })]],
  ['a drawer label', [createUpsert('drawers', A1, { label: 'Nuts' })]],
  ['an addition to a hidden placement', buildAdjustment(A1, 50)],
  [
    'a move onto a hidden placement',
    [...buildCount(null, 5), ...buildMove(null, A1, 5)],
  ],
])('refuses %s in a deleted organizer', (name, changes) => {
  inventory.applyChanges([createDelete('organizers', ORGANIZER_ID)]);

  expect(inventory.applyChanges(changes)).toEqual({
    code: 'record-deleted',
    table: 'organizers',
  });
});
