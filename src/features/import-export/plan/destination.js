import { v5 as createNameBasedUuid } from 'uuid';
import { getOrganizerLimit } from '#domain/plans';
import {
  selectCategories,
  selectItems,
  selectOrganizers,
  selectRecord,
} from '../../../store/selectors.js';
import { getLocationKey } from './location-keys.js';

// Changing it would stop files from matching the records that they created.
const IMPORT_NAMESPACE = '8f0c6b52-3d1e-4a7b-9c55-2e6f41d7a903';

/**
 * Returns the id for a record that the file calls `sourceId`. Ids are looked up
 * across all inventories on a device, so another account's id is never reused.
 */
export function deriveRecordId(ownerId, sourceId) {
  return createNameBasedUuid(`${ownerId}/${sourceId}`, IMPORT_NAMESPACE);
}

/** Returns what the planner needs to know about the inventory of `ownerId`. */
export function readDestination(
  { inventory, userId },
  { ownerId, accountPlan },
) {
  const hasOwner = record => record.ownerId === ownerId;
  const organizers = selectOrganizers(inventory)
    .filter(hasOwner)
    .map(organizer => ({
      ...organizer,
      nameKey: getLocationKey(organizer.name),
    }));
  const isOwn = ownerId === userId;
  const organizerLimit = isOwn ? getOrganizerLimit(accountPlan) : 0;
  return {
    ownerId,
    isOwn,
    organizers,
    organizerCapacity: Math.max(0, organizerLimit - organizers.length),
    categories: selectCategories(inventory, ownerId),
    items: selectItems(inventory).filter(hasOwner),
    // These two include tombstones, whose ids cannot be used again.
    hasItemRecords: inventory
      .listReplicas()
      .filter(hasOwner)
      .some(replica => replica.listRecords('items').length > 0),
    hasRecord: (table, id) => selectRecord(inventory, table, id) !== null,
  };
}
