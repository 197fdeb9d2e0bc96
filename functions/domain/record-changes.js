import { applyCustomFieldPatch } from './custom-fields.js';
import { createRecord, isActive, mergeFields } from './records.js';
import { RefusalError } from './refusals.js';
import { EDITABLE_TABLES } from './tables.js';

/** Accepts a tombstone that can still be restored, which a drawer's cannot. */
function requireRecord(reader, table, id) {
  const record = reader.getRecord(table, id);
  if (!record) {
    throw new RefusalError('record-not-found', { table });
  }
  if (record.isErased) {
    throw new RefusalError('record-erased', { table });
  }
  if (table === 'drawers' && !isActive(record)) {
    throw new RefusalError('layout-conflict');
  }
  return record;
}

/** Nobody would see an edit of a deleted record, so its author must be told. */
function checkRecordIsNotDeleted(table, record) {
  if (record && !isActive(record)) {
    throw new RefusalError('record-deleted', { table });
  }
}

export function checkItemIsActive(reader, itemId) {
  checkRecordIsNotDeleted('items', requireRecord(reader, 'items', itemId));
}

export function checkOrganizerIsNotDeleted(reader, drawerId) {
  const drawer = drawerId && reader.getRecord('drawers', drawerId);
  if (drawer) {
    const organizer = reader.getRecord('organizers', drawer.organizerId);
    checkRecordIsNotDeleted('organizers', organizer);
  }
}

function insertRecord(transaction, table, id, fields) {
  const { schema, defaults } = EDITABLE_TABLES[table];
  const record = createRecord(
    id,
    { ...defaults, ...fields },
    transaction.timestamp,
  );
  // An incomplete upsert is an edit of a record whose creation was refused.
  if (Object.keys(schema.shape).some(name => record[name] === undefined)) {
    throw new RefusalError('record-not-found', { table });
  }
  if (table === 'items') {
    record.customFields = applyCustomFieldPatch({}, record.customFields);
  }
  if (table === 'itemPhotos') {
    record.addedBy = transaction.userId;
  }
  transaction.putRecord(table, record);
}

function updateRecord(transaction, table, id, fields) {
  const record = requireRecord(transaction, table, id);
  const immutableField = EDITABLE_TABLES[table].immutableFields.find(
    name => name in fields && fields[name] !== record[name],
  );
  if (immutableField) {
    throw new RefusalError('invalid-change', {
      path: `fields.${immutableField}`,
    });
  }
  transaction.putRecord(
    table,
    mergeFields(record, fields, transaction.timestamp),
  );
}

export function applyUpsert(transaction, { table, recordId, fields }) {
  const record = transaction.getRecord(table, recordId);
  if (!record) {
    insertRecord(transaction, table, recordId, fields);
    return;
  }
  updateRecord(transaction, table, recordId, fields);
  // Reordering photos stays valid when one of them was deleted meanwhile.
  if (table !== 'itemPhotos') {
    checkRecordIsNotDeleted(table, record);
  }
  if (table === 'drawers') {
    checkOrganizerIsNotDeleted(transaction, recordId);
  }
}

/** The retention period starts at the commit, however long the delete was queued. */
export function applyDelete(transaction, { table, recordId }) {
  updateRecord(transaction, table, recordId, {
    deletedAt: transaction.commitTime,
  });
}

export function applyRestore(transaction, { table, recordId }) {
  updateRecord(transaction, table, recordId, { deletedAt: null });
}
