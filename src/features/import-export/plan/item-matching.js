import partition from 'lodash/partition.js';
import { validate as isUuid } from 'uuid';
import { findPlacement } from '../../../store/selectors.js';
import { deriveRecordId } from './destination.js';
import {
  getCodeKey,
  getNameKey,
  getPartNumberKey,
  getProductKey,
} from './item-identity.js';

const ANY_CODE = '*';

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
      matches.set(group, itemsById.get(id));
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
  const groups = [...matches.keys()].filter(
    group =>
      group.row.name !== matches.get(group).name &&
      !isUuid(group.row.itemId) &&
      getNameKey(group.row) !== getNameKey(matches.get(group)),
  );
  if (groups.length === 0) {
    return null;
  }
  return {
    groups,
    oldName: matches.get(groups[0]).name,
    newName: groups[0].row.name,
    shouldTrustIds: shouldTrustIds ?? groups.length * 2 <= matches.size,
  };
}

function indexByIdentity(items) {
  const itemsByKey = new Map();
  for (const item of items) {
    const productKey = getProductKey(item);
    const codes = [ANY_CODE, getCodeKey(item)];
    if (item.barcode && getPartNumberKey(item)) {
      codes.push(getPartNumberKey(item));
    }
    for (const code of codes) {
      const key = productKey + code;
      if (itemsByKey.has(key)) {
        itemsByKey.get(key).push(item);
      } else {
        itemsByKey.set(key, [item]);
      }
    }
  }
  return itemsByKey;
}

/** A code that was added in the app since the last import does not prevent a match. */
function listCandidates({ row, productKey }, itemsByKey) {
  const listItems = code => itemsByKey.get(productKey + code) ?? [];
  const exactMatches = listItems(getCodeKey(row));
  if (exactMatches.length > 0) {
    return exactMatches;
  }
  if (getCodeKey(row)) {
    const partNumberKey = getPartNumberKey(row);
    return partNumberKey
      ? listItems(partNumberKey).filter(item => !item.barcode)
      : [];
  }
  return listItems(ANY_CODE).length === 1 ? listItems(ANY_CODE) : [];
}

/** Among equal items, prefers the one that is stored where the row says. */
function chooseCandidate(candidates, { placements }) {
  const { drawerId, quantity } = placements[0];
  return (
    candidates.find(
      item => findPlacement(item, drawerId)?.quantity === quantity,
    ) ??
    candidates.find(item => findPlacement(item, drawerId)) ??
    candidates[0]
  );
}

function matchByIdentity(groups, items, idMatches) {
  const unmatchedGroups = groups.filter(group => !idMatches.has(group));
  const itemsByKey = indexByIdentity(unmatchedGroups.length > 0 ? items : []);
  const claimedItems = new Set(idMatches.values());
  const matches = new Map();
  // Rows with a code choose first, because a row without one accepts any code.
  const orderedGroups = partition(unmatchedGroups, ({ row }) =>
    getCodeKey(row),
  ).flat();
  for (const group of orderedGroups) {
    const candidates = listCandidates(group, itemsByKey).filter(
      item => !claimedItems.has(item),
    );
    if (candidates.length > 0) {
      const item = chooseCandidate(candidates, group);
      matches.set(group, item);
      claimedItems.add(item);
    }
  }
  return matches;
}

/**
 * Pairs row groups with stored items: by id first, then by name, brand and code.
 * `idMatches` and `identityMatches` are Maps from group to item.
 */
export function matchItems(allGroups, destination, { shouldTrustIds }) {
  const groups = destination.hasItemRecords ? allGroups : [];
  const { matches: idMatches, occupiedGroups } = matchByIds(
    groups,
    destination,
  );
  const idConflict = findIdConflict(idMatches, shouldTrustIds);
  if (idConflict && !idConflict.shouldTrustIds) {
    idConflict.groups.forEach(group => idMatches.delete(group));
  }
  const identityMatches = matchByIdentity(groups, destination.items, idMatches);
  return { idMatches, identityMatches, occupiedGroups, idConflict };
}
