import pick from 'lodash/pick.js';
import { v4 as createUuid } from 'uuid';
import {
  createDelete,
  createQuantityAdjustment,
  createQuantityCount,
  createUpsert,
} from '#domain/changes';
import { organizerFieldsSchema } from '#domain/schemas';
import { deriveRecordId } from '../plan/destination.js';
import { isPlacementChanged } from '../plan/placement-plan.js';

function createOrganizerChanges(organizer) {
  const fields = pick(organizer, Object.keys(organizerFieldsSchema.shape));
  return [
    createUpsert('organizers', organizer.id, fields),
    ...organizer.drawers.map(({ id, qrCode = createUuid(), ...drawer }) =>
      createUpsert('drawers', id, {
        ...drawer,
        qrCode,
        organizerId: organizer.id,
      }),
    ),
  ];
}

/** Recreates the tombstones that resolve labels printed before a merge or split. */
function createTombstoneChanges({ organizerId, drawers }, job) {
  return drawers.flatMap(drawer => {
    const id = deriveRecordId(job.ownerId, `${organizerId}/${drawer.qrCode}`);
    return [
      createUpsert('drawers', id, { ...drawer, organizerId }),
      createDelete('drawers', id),
    ];
  });
}

function createCategoryChanges({ id, ...fields }) {
  return [createUpsert('categories', id, fields)];
}

/** An addition is a delta, so that it keeps what others take in the meantime. */
function createStockChange(itemId, placement, quantityMode) {
  const { drawerId, quantity, oldQuantity = 0 } = placement;
  return quantityMode === 'add'
    ? createQuantityAdjustment({
        itemId,
        drawerId,
        delta: quantity - oldQuantity,
      })
    : createQuantityCount({ itemId, drawerId, quantity });
}

function createItemChanges(item, job) {
  const sourceId = item.sourceId ?? `${job.id}/${item.lineNumbers[0]}`;
  const itemId = item.itemId ?? deriveRecordId(job.ownerId, sourceId);
  return [
    createUpsert('items', itemId, item.fields),
    ...item.placements
      .filter(isPlacementChanged)
      .map(placement => createStockChange(itemId, placement, job.quantityMode)),
  ];
}

const CHANGE_BUILDERS = {
  organizers: createOrganizerChanges,
  drawers: createTombstoneChanges,
  categories: createCategoryChanges,
  items: createItemChanges,
};

/**
 * Returns the change group of one step of `job`. Its first change is always an
 * upsert, with or without fields, which raises the `updatedAt` of its record.
 */
export function createStepGroup(job, { table, entry }) {
  return {
    ownerId: job.ownerId,
    description: `Import “${entry.name}”`,
    changes: CHANGE_BUILDERS[table](entry, job),
  };
}
