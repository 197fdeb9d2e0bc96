import { createRecord, isActive, mergeFields } from './records.js';
import { RefusalError } from './refusals.js';
import { EDITABLE_TABLES } from './tables.js';

/**
 * A tombstone stays editable until it is erased, so that restoring it includes
 * the edits that arrived after the delete. Drawers cannot be restored.
 */
export function requireEditableRecord(reader, table, id) {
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
  if (table === 'itemPhotos') {
    record.addedBy = transaction.userId;
  }
  transaction.putRecord(table, record);
}

function updateRecord(transaction, table, id, fields) {
  const record = requireEditableRecord(transaction, table, id);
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
  if (transaction.getRecord(table, recordId)) {
    updateRecord(transaction, table, recordId, fields);
  } else {
    insertRecord(transaction, table, recordId, fields);
  }
}

export function applyDelete(transaction, { table, recordId }) {
  updateRecord(transaction, table, recordId, {
    deletedAt: transaction.timestamp,
  });
}

export function applyRestore(transaction, { table, recordId }) {
  updateRecord(transaction, table, recordId, { deletedAt: null });
}
