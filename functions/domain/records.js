import { millisecondsInDay } from 'date-fns/constants';
import { applyCustomFieldPatch } from './custom-fields.js';

/** The tables that every device stores a copy of. */
export const REPLICATED_TABLES = [
  'organizers',
  'drawers',
  'categories',
  'items',
  'placements',
  'itemPhotos',
];

/** How long a deleted record keeps its content and can be restored. */
export const RETENTION_DAY_COUNT = 30;
export const RETENTION_PERIOD_MS = RETENTION_DAY_COUNT * millisecondsInDay;

/** True when `record` exists and is not a tombstone. */
export function isActive(record) {
  return record?.deletedAt === null;
}

export function createRecord(id, fields, timestamp) {
  return {
    id,
    createdAt: timestamp,
    updatedAt: timestamp,
    deletedAt: null,
    ...fields,
  };
}

/**
 * Last writer wins per field and per custom field, and a tie goes to `fields`. To keep
 * records small, `fieldTimestamps` holds only the fields written after `createdAt`.
 */
export function mergeFields(record, fields, timestamp) {
  const fieldTimestamps = { ...record.fieldTimestamps };

  function acceptNewerValues(values, keyPrefix = '') {
    const acceptedValues = {};
    for (const [name, value] of Object.entries(values)) {
      if (
        timestamp >= (fieldTimestamps[keyPrefix + name] ?? record.createdAt)
      ) {
        acceptedValues[name] = value;
        fieldTimestamps[keyPrefix + name] = timestamp;
      }
    }
    return acceptedValues;
  }

  const { customFields: patch, ...otherFields } = fields;
  const mergedRecord = {
    ...record,
    ...acceptNewerValues(otherFields),
    updatedAt: Math.max(record.updatedAt, timestamp),
    fieldTimestamps,
  };
  if (patch) {
    mergedRecord.customFields = applyCustomFieldPatch(
      record.customFields,
      acceptNewerValues(patch, 'customFields.'),
    );
  }
  return mergedRecord;
}
