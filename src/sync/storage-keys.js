// The stored format of the sync layer. A change here needs a migration.

export const GROUP_COLLECTION = 'groups';
export const REFUSAL_COLLECTION = 'refusals';

export function getGroupKey(index) {
  return `${GROUP_COLLECTION}/${index}`;
}

export function getRefusalKey(index) {
  return `${REFUSAL_COLLECTION}/${index}`;
}

export function getShareKey(shareId) {
  return `shares/${shareId}`;
}

export function getInventoryPrefix(ownerId) {
  return `inventories/${ownerId}/`;
}

export function getCursorKey(ownerId) {
  return `${getInventoryPrefix(ownerId)}cursor`;
}

export function getTableCollection(ownerId, table) {
  return `${getInventoryPrefix(ownerId)}${table}`;
}

export function getRecordKey(ownerId, table, recordId) {
  return `${getTableCollection(ownerId, table)}/${recordId}`;
}
