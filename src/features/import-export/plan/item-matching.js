import partition from 'lodash/partition.js';
import { validate as isUuid } from 'uuid';
import { findPlacement } from '../../../store/selectors.js';
import { deriveRecordId } from './destination.js';
import { sumGroupStock } from './group-stock.js';
import {
  getCodeKey,
  getNameKey,
  getPartNumberKey,
  getProductKey,
} from './item-identity.js';

/** `occupiedGroups` have a derived id that a record, perhaps a deleted one, uses. */
function matchByIds(groups, { ownerId, items, hasRecord }) {
  const itemsById = new Map(items.map(item => [item.id, item]));
  const matches = new Map();
  const occupiedGroups = new Set();
  for (const group of groups.filter(({ row }) => row.itemId)) {
    const { itemId } = group.row;
    const id = itemsById.has(itemId) ? itemId : deriveRecordId(ownerId, itemId);
    if (hasRecord('items', id)) {
      occupiedGroups.add(group);
    }
    if (itemsById.has(id)) {
      matches.set(group, { item: itemsById.get(id), isIdMatch: true });
      itemsById.delete(id);
    }
  }
  return { matches, occupiedGroups };
}

/**
 * Unrelated spreadsheets all number their rows 1, 2, 3. Such an id on an item of
 * another name is a rename only if the user says so, or most other names agree.
 */
function findIdConflict(matches, shouldTrustIds) {
  const groups = [...matches.keys()].filter(group => {
    const { row } = group;
    const { item } = matches.get(group);
    return (
      row.name !== item.name &&
      !isUuid(row.itemId) &&
      getNameKey(row) !== getNameKey(item)
    );
  });
  if (groups.length === 0) {
    return null;
  }
  return {
    groups,
    oldName: matches.get(groups[0]).item.name,
    newName: groups[0].row.name,
    shouldTrustIds: shouldTrustIds ?? groups.length * 2 <= matches.size,
  };
}

/** Lists each item under its product key, and under that key with each of its codes. */
function indexByIdentity(items) {
  const itemsByKey = new Map();

  function addItem(key, item) {
    const equalItems = itemsByKey.get(key);
    if (equalItems) {
      equalItems.push(item);
    } else {
      itemsByKey.set(key, [item]);
    }
  }

  items.forEach(item => {
    const productKey = getProductKey(item);
    const partNumberKey = getPartNumberKey(item);
    addItem(productKey, item);
    if (item.barcode) {
      addItem(productKey + item.barcode, item);
    }
    if (partNumberKey) {
      addItem(productKey + partNumberKey, item);
    }
  });
  return itemsByKey;
}

/**
 * Returns the items with the name, brand and code of `row`. A row without a code
 * also matches the only item of its name and brand, whose code may have been added
 * in the app. A row whose barcode no item has falls back to its part number.
 */
function listCandidates(row, itemsByKey) {
  const productKey = getProductKey(row);
  const codeKey = getCodeKey(row);
  const items = itemsByKey.get(productKey + codeKey) ?? [];
  if (!codeKey) {
    return items.length > 1 ? items.filter(item => !getCodeKey(item)) : items;
  }
  const partNumberKey = getPartNumberKey(row);
  if (items.length > 0 || !partNumberKey) {
    return items;
  }
  const partNumberMatches = itemsByKey.get(productKey + partNumberKey) ?? [];
  return partNumberMatches.filter(item => !item.barcode);
}

/** Among equal items, prefers the one that is stored where the row says. */
function chooseCandidate(candidates, group) {
  if (candidates.length === 1) {
    return candidates[0];
  }
  const [{ drawerId, quantity }] = sumGroupStock(group).placements;
  return (
    candidates.find(
      item => findPlacement(item, drawerId)?.quantity === quantity,
    ) ??
    candidates.find(item => findPlacement(item, drawerId)) ??
    candidates[0]
  );
}

/** Adds the groups that have no id match to `matches`. */
function matchByIdentity(groups, items, matches) {
  const unmatchedGroups = groups.filter(group => !matches.has(group));
  const itemsByKey = indexByIdentity(unmatchedGroups.length > 0 ? items : []);
  const claimedItems = new Set([...matches.values()].map(({ item }) => item));
  const isUnclaimed = item => !claimedItems.has(item);
  // Rows with a code choose first, because a row without one accepts any code.
  const orderedGroups = partition(unmatchedGroups, ({ row }) =>
    getCodeKey(row),
  ).flat();
  orderedGroups.forEach(group => {
    const candidates = listCandidates(group.row, itemsByKey).filter(
      isUnclaimed,
    );
    if (candidates.length > 0) {
      const item = chooseCandidate(candidates, group);
      matches.set(group, { item, isIdMatch: false });
      claimedItems.add(item);
    }
  });
}

/**
 * Pairs row groups with stored items: by id first, then by name, brand and code.
 * `matches` is a Map from group to `{ item, isIdMatch }`.
 */
export function matchItems(allGroups, destination, { shouldTrustIds }) {
  const groups = destination.hasItemRecords ? allGroups : [];
  const { matches, occupiedGroups } = matchByIds(groups, destination);
  const idConflict = findIdConflict(matches, shouldTrustIds);
  if (idConflict && !idConflict.shouldTrustIds) {
    idConflict.groups.forEach(group => matches.delete(group));
  }
  matchByIdentity(groups, destination.items, matches);
  return { matches, occupiedGroups, idConflict };
}
