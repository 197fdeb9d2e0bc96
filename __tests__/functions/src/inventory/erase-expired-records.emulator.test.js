import { millisecondsInHour } from 'date-fns/constants';
import {
  createDelete,
  createQuantityCount,
  createRestore,
  createUpsert,
} from '#domain/changes';
import { RETENTION_PERIOD_MS } from '#domain/records';
import { eraseExpiredRecords } from '../../../../functions/src/inventory/erase-expired-records.js';
import {
  commitAs,
  createTestDependencies,
  createTestUser,
  firestore,
  readDocument,
  seedOrganizer,
} from '../../../../test/emulator.js';
import { addUploadedPhoto } from '../../../../test/emulator-photos.js';
import { addShare, readAccess } from '../../../../test/emulator-sharing.js';

// The job covers every inventory, so the tests backdate deletes instead of advancing its clock.
const CUTOFF = Date.now() - RETENTION_PERIOD_MS;
const createBackdatedOptions = updatedAt => ({
  updatedAt,
  dependencies: createTestDependencies({ getNow: () => updatedAt }),
});
const EXPIRED = createBackdatedOptions(CUTOFF - millisecondsInHour);
const NOT_EXPIRED = createBackdatedOptions(CUTOFF + millisecondsInHour);

let user;
let organizerId;
let drawerIds;
let itemId;

const runJob = overrides =>
  eraseExpiredRecords(createTestDependencies(overrides));
const readRecord = (table, id) =>
  readDocument(`inventories/${user.userId}/${table}/${id}`);

beforeEach(async () => {
  user = await createTestUser();
  ({ organizerId, drawerIds, itemId } = await seedOrganizer(user, {
    updatedAt: 1000,
  }));
});

describe('an item deleted over 30 days ago', () => {
  let photo;

  beforeEach(async () => {
    photo = await addUploadedPhoto(user, { itemId });
    await commitAs(
      user,
      [
        createUpsert('items', itemId, { notes: 'Private' }),
        createDelete('items', itemId),
      ],
      EXPIRED,
    );
  });

  test('keeps only its tombstone', async () => {
    await runJob();

    expect(await readRecord('items', itemId)).toMatchObject({
      name: '',
      notes: null,
      isErased: true,
      deletedAt: EXPIRED.updatedAt,
    });
  });

  test('loses its photos', async () => {
    await runJob();

    expect(await readRecord('itemPhotos', photo.recordId)).toMatchObject({
      url: null,
      isErased: true,
    });
    expect(await readDocument(photo.photoUrl)).toBeUndefined();
  });

  test('loses its history', async () => {
    await runJob();

    const history = await firestore
      .collection(`inventories/${user.userId}/stockMovements`)
      .get();
    expect(history.size).toBe(0);
  });

  test('loses its photos in the next run when the media store fails', async () => {
    const mediaStore = {
      removeFile: jest.fn().mockRejectedValue(new Error('Unavailable')),
    };
    await expect(runJob({ mediaStore })).rejects.toThrow('erasures failed');

    await runJob();

    expect(await readDocument(photo.photoUrl)).toBeUndefined();
  });

  test('is kept when it was restored before the job ran', async () => {
    await commitAs(user, [createRestore('items', itemId)]);

    await runJob();

    expect(await readRecord('items', itemId)).toMatchObject({
      name: 'M3 nut',
      deletedAt: null,
    });
  });
});

test('an item deleted less than 30 days ago keeps its content', async () => {
  await commitAs(user, [createDelete('items', itemId)], NOT_EXPIRED);

  await runJob();

  expect(await readRecord('items', itemId)).toMatchObject({ name: 'M3 nut' });
});

describe('an organizer deleted over 30 days ago', () => {
  const deleteOrganizer = () =>
    commitAs(user, [createDelete('organizers', organizerId)], EXPIRED);

  test('is erased with its drawers and the items that are nowhere else', async () => {
    await commitAs(user, [
      createUpsert('drawers', drawerIds[0], { label: 'Nuts' }),
      createQuantityCount({ itemId, drawerId: drawerIds[1], quantity: 3 }),
    ]);
    await deleteOrganizer();

    await runJob();

    expect(await readRecord('organizers', organizerId)).toMatchObject({
      name: '',
    });
    expect(await readRecord('drawers', drawerIds[0])).toMatchObject({
      label: '',
    });
    expect(await readRecord('items', itemId)).toMatchObject({ name: '' });
  });

  test('leaves an item that is also stored elsewhere', async () => {
    await commitAs(user, [
      createQuantityCount({ itemId, drawerId: null, quantity: 3 }),
    ]);
    await deleteOrganizer();

    await runJob();

    expect(await readRecord('items', itemId)).toMatchObject({
      name: 'M3 nut',
      deletedAt: null,
    });
  });

  test('loses its shares', async () => {
    const guest = await createTestUser();
    await addShare(user, organizerId, guest);
    await deleteOrganizer();

    await runJob();

    expect(await readAccess(guest)).toMatchObject({ shares: [] });
  });
});
