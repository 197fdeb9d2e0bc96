import { isActive } from '#domain/records';
import { compareByName } from './ordering.js';

/** The categories of `ownerId`, or without it those of every owner, by name. */
export function selectCategories(inventory, ownerId) {
  return inventory
    .listReplicas()
    .filter(replica => !ownerId || replica.ownerId === ownerId)
    .flatMap(replica => replica.listRecords('categories'))
    .filter(isActive)
    .sort(compareByName);
}
