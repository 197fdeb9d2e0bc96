import { RETENTION_PERIOD_MS } from '#domain/records';
import { createListSelector } from '../selector-cache.js';
import { addOwnership, listEditableReplicas } from './records.js';

function listRestorableRecords(inventory, table) {
  const minDeletedAt = Date.now() - RETENTION_PERIOD_MS;
  return listEditableReplicas(inventory)
    .flatMap(replica =>
      replica
        .listRecords(table)
        .filter(record => record.deletedAt > minDeletedAt && !record.isErased)
        .map(record => addOwnership(replica, record)),
    )
    .sort((left, right) => right.deletedAt - left.deletedAt);
}

/** What the user can restore, most recently deleted first. */
export const selectDeletedRecords = createListSelector(inventory => ({
  items: listRestorableRecords(inventory, 'items'),
  organizers: listRestorableRecords(inventory, 'organizers').filter(
    ({ role }) => role === 'owner',
  ),
}));
