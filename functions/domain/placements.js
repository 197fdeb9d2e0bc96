/**
 * `drawerId` is null for Unsorted. Record ids contain no underscore, so distinct
 * arguments give distinct ids.
 */
export function getPlacementId(itemId, drawerId) {
  return `${itemId}_${drawerId ?? '_unsorted'}`;
}
