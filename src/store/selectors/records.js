/** Returns the first replica that holds the record, as a tombstone too. */
export function findReplica(inventory, table, recordId) {
  return inventory
    .listReplicas()
    .find(replica => replica.getRecord(table, recordId));
}

/** Returns the stored record with its `ownerId`, tombstones included, or null. */
export function selectRecord(inventory, table, recordId) {
  const replica = findReplica(inventory, table, recordId);
  return replica
    ? addOwnership(replica, replica.getRecord(table, recordId))
    : null;
}

export function addOwnership({ ownerId, role }, record) {
  return { ...record, ownerId, role };
}

export function listEditableReplicas(inventory) {
  return inventory.listReplicas().filter(replica => replica.role !== 'guest');
}
