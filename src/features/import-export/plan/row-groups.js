import { validate as isUuid } from 'uuid';
import { quoteValue } from '../text-limits.js';
import {
  getBrandKey,
  getCodeKey,
  getNameKey,
  getProductKey,
} from './item-identity.js';

const MERGED_FIELD_LABELS = {
  name: 'name',
  brand: 'brand',
  categoryName: 'category',
  barcode: 'barcode',
  minQuantity: 'minimum',
  notes: 'note',
};

/** Returns `base` with its blanks filled from `other`, and reports differing values. */
function fillBlanks(base, other, fieldNames, onConflict) {
  const merged = { ...base };
  for (const fieldName of fieldNames) {
    const value = other[fieldName];
    if (!Object.hasOwn(merged, fieldName) || merged[fieldName] === null) {
      merged[fieldName] = value;
    } else if (value !== null && value !== merged[fieldName]) {
      onConflict(fieldName, quoteValue(String(value)));
    }
  }
  return merged;
}

/** The first value of each field wins, and the earliest expiry date. */
function mergeRows(base, row) {
  const droppedValues = [];
  // Without an id these two are the group's key, and differ at most in case.
  const fieldNames = Object.keys(MERGED_FIELD_LABELS).filter(
    fieldName => row.itemId || (fieldName !== 'name' && fieldName !== 'brand'),
  );
  const mergedRow = fillBlanks(base, row, fieldNames, (fieldName, value) =>
    droppedValues.push(`${MERGED_FIELD_LABELS[fieldName]} ${value}`),
  );
  mergedRow.customFields = fillBlanks(
    base.customFields,
    row.customFields,
    Object.keys(row.customFields),
    (fieldName, value) => droppedValues.push(`${fieldName} ${value}`),
  );
  if (row.expiresOn && (!base.expiresOn || row.expiresOn < base.expiresOn)) {
    mergedRow.expiresOn = row.expiresOn;
  }
  return { mergedRow, droppedValues };
}

/**
 * Returns a key that is equal for rows of one name, brand and code. For speed, the
 * first item of each name is keyed by the name alone: most names occur once, and
 * those rows then need no key for their brand and code.
 */
function getIdentityKey(row, groupsByIdentity) {
  const nameKey = getNameKey(row);
  const firstRow = groupsByIdentity.get(nameKey)?.row;
  if (!firstRow) {
    return nameKey;
  }
  const suffix = getBrandKey(row) + getCodeKey(row);
  const isFirstItem = suffix === getBrandKey(firstRow) + getCodeKey(firstRow);
  return isFirstItem ? nameKey : nameKey + suffix;
}

function addRow(group, row, location, addWarning) {
  const { mergedRow, droppedValues } = mergeRows(group.row, row);
  group.row = mergedRow;
  group.laterRows ??= [];
  group.laterRows.push({ row, location });
  if (droppedValues.length > 0) {
    addWarning(
      row,
      `Combined with line ${mergedRow.lineNumber}, whose details are kept instead of ${droppedValues.join(', ')}.`,
    );
  }
}

/**
 * Combines the rows of each item into `{ row, location, laterRows }`.
 * `row` is the first row, with its blanks filled from `laterRows`, which is null
 * or a list of `{ row, location }`. Rows whose location has an error are left out.
 */
export function groupRows(rows, rowLocations, addWarning) {
  const groups = [];
  const groupsById = new Map();
  const groupsByIdentity = new Map();

  function groupRow(row, index) {
    const location = rowLocations[index];
    if (location.error) {
      return;
    }
    const { itemId } = row;
    const groupsByKey = itemId ? groupsById : groupsByIdentity;
    const key = itemId ?? getIdentityKey(row, groupsByIdentity);
    const group = groupsByKey.get(key);
    if (!group) {
      const newGroup = { row, location, laterRows: null };
      groupsByKey.set(key, newGroup);
      groups.push(newGroup);
    } else if (
      !itemId ||
      isUuid(itemId) ||
      getProductKey(group.row) === getProductKey(row)
    ) {
      addRow(group, row, location, addWarning);
    } else {
      // A typed id that repeats under another name identifies nothing.
      groupRow({ ...row, itemId: null }, index);
    }
  }

  rows.forEach(groupRow);
  return groups;
}
