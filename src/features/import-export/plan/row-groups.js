import { validate as isUuid } from 'uuid';
import { quoteValue } from '../text-limits.js';
import { getCodeKey, getProductKey } from './item-identity.js';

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

function addRow(group, row, { drawerId, isUnspecified }, addWarning) {
  const placement = group.placements.find(other => other.drawerId === drawerId);
  if (placement) {
    placement.quantity += row.quantity;
  } else {
    group.placements.push({ drawerId, quantity: row.quantity });
  }
  // The placements of one JSON item share its number.
  if (group.lineNumbers.at(-1) !== row.lineNumber) {
    group.lineNumbers.push(row.lineNumber);
  }
  const { mergedRow, droppedValues } = mergeRows(group.row, row);
  group.row = mergedRow;
  group.hasLocation ||= !isUnspecified;
  if (droppedValues.length > 0) {
    addWarning(
      row,
      `Combined with line ${mergedRow.lineNumber}, whose details are kept instead of ${droppedValues.join(', ')}.`,
    );
  }
}

/**
 * Combines the rows of each item into `{ row, productKey, lineNumbers, placements,
 * hasLocation }`. Rows whose location has an error are left out.
 */
export function groupRows(rows, rowLocations, addWarning) {
  const groupsByKey = new Map();

  function groupRow(row, location) {
    const productKey = getProductKey(row);
    const key = row.itemId ?? productKey + getCodeKey(row);
    const group = groupsByKey.get(key);
    if (!group) {
      groupsByKey.set(key, {
        row,
        productKey,
        lineNumbers: [row.lineNumber],
        placements: [{ drawerId: location.drawerId, quantity: row.quantity }],
        hasLocation: !location.isUnspecified,
      });
    } else if (
      !row.itemId ||
      isUuid(row.itemId) ||
      group.productKey === productKey
    ) {
      addRow(group, row, location, addWarning);
    } else {
      // A typed id that repeats under another name identifies nothing.
      groupRow({ ...row, itemId: null }, location);
    }
  }

  rows.forEach((row, index) => {
    if (!rowLocations[index].error) {
      groupRow(row, rowLocations[index]);
    }
  });
  return [...groupsByKey.values()];
}
