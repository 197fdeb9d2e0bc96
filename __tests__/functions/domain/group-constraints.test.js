import { randomUUID } from 'node:crypto';
import range from 'lodash/range.js';
import { createDelete, createRestore, createUpsert } from '#domain/changes';
import { getPhotoUrl } from '#domain/photos';
import {
  A1,
  buildAdjustment,
  createDomainInventory,
  ITEM_ID,
} from '../../../test/domain-inventory.js';
import { createInventory, ORGANIZER_ID } from '../../../test/factories.js';

const [NEW_ORGANIZER_CHANGES] = createInventory({
  organizers: [{ id: 'organizer-2' }],
});

const createPhotoUpsert = (id, fields) =>
  createUpsert('itemPhotos', id, {
    itemId: ITEM_ID,
    url: getPhotoUrl(randomUUID()),
    position: 0,
    ...fields,
  });

let inventory;

beforeEach(() => {
  inventory = createDomainInventory({ items: [{ name: 'M3 nut' }] });
});

describe('organizer limit', () => {
  const FREE_PLAN = { organizerLimit: 1 };

  test('refuses a new organizer at the limit', () => {
    const refusal = inventory.applyChanges(NEW_ORGANIZER_CHANGES, FREE_PLAN);

    expect(refusal).toEqual({ code: 'organizer-limit', organizerLimit: 1 });
  });

  test('does not count a deleted organizer', () => {
    inventory.applyChanges([createDelete('organizers', ORGANIZER_ID)]);

    expect(
      inventory.applyChanges(NEW_ORGANIZER_CHANGES, FREE_PLAN),
    ).toBeUndefined();
  });

  test('refuses a restore at the limit', () => {
    inventory.applyChanges([createDelete('organizers', ORGANIZER_ID)]);
    inventory.applyChanges(NEW_ORGANIZER_CHANGES);

    const refusal = inventory.applyChanges(
      [createRestore('organizers', ORGANIZER_ID)],
      FREE_PLAN,
    );

    expect(refusal.code).toBe('organizer-limit');
  });

  test('allows edits above the limit after a downgrade', () => {
    inventory.applyChanges(NEW_ORGANIZER_CHANGES);
    const changes = [
      createUpsert('organizers', ORGANIZER_ID, { name: 'Shed' }),
    ];

    expect(inventory.applyChanges(changes, FREE_PLAN)).toBeUndefined();
  });
});

describe('roles', () => {
  test('a member can rename an organizer', () => {
    inventory.applyChanges(
      [createUpsert('organizers', ORGANIZER_ID, { name: 'Shed' })],
      { role: 'member' },
    );

    expect(inventory.getRecord('organizers', ORGANIZER_ID).name).toBe('Shed');
  });

  test.each([
    ['create', NEW_ORGANIZER_CHANGES],
    ['delete', [createDelete('organizers', ORGANIZER_ID)]],
  ])('a member cannot %s an organizer', (name, changes) => {
    expect(inventory.applyChanges(changes, { role: 'member' }).code).toBe(
      'owner-only',
    );
  });

  test('a member cannot restore an organizer', () => {
    inventory.applyChanges([createDelete('organizers', ORGANIZER_ID)]);

    const refusal = inventory.applyChanges(
      [createRestore('organizers', ORGANIZER_ID)],
      { role: 'member' },
    );

    expect(refusal.code).toBe('owner-only');
  });

  test('a guest cannot edit', () => {
    const refusal = inventory.applyChanges(buildAdjustment(A1, 1), {
      role: 'guest',
    });

    expect(refusal.code).toBe('access-denied');
  });
});

describe('photos', () => {
  const FIVE_PHOTO_CHANGES = range(5).map(index =>
    createPhotoUpsert(`photo-${index}`),
  );

  test('records who added a photo', () => {
    inventory.applyChanges([createPhotoUpsert('photo-1')], {
      userId: 'user-2',
      role: 'member',
    });

    expect(inventory.getRecord('itemPhotos', 'photo-1')).toMatchObject({
      addedBy: 'user-2',
      descriptorStatus: 'none',
    });
  });

  test('refuses a sixth photo', () => {
    inventory.applyChanges(FIVE_PHOTO_CHANGES);

    expect(inventory.applyChanges([createPhotoUpsert('photo-5')]).code).toBe(
      'photo-limit',
    );
  });

  test('allows replacing one of five photos in one group', () => {
    inventory.applyChanges(FIVE_PHOTO_CHANGES);
    const changes = [
      createPhotoUpsert('photo-5'),
      createDelete('itemPhotos', 'photo-0'),
    ];

    expect(inventory.applyChanges(changes)).toBeUndefined();
  });
});
