/** Holds the records of one table, with a lookup index per queried field. */
export function createRecordTable(initialRecords) {
  const recordsById = new Map();
  for (const record of initialRecords) {
    recordsById.set(record.id, record);
  }
  // field -> field value -> record id -> record
  const indexesByField = new Map();

  function addToIndex(index, field, record) {
    const matches = index.get(record[field]);
    if (matches) {
      matches.set(record.id, record);
    } else {
      index.set(record[field], new Map().set(record.id, record));
    }
  }

  function getIndex(field) {
    let index = indexesByField.get(field);
    if (!index) {
      index = new Map();
      recordsById.forEach(record => addToIndex(index, field, record));
      indexesByField.set(field, index);
    }
    return index;
  }

  /** Lists the records whose `field` equals `value`, or all without `field`. */
  function listRecords(field, value) {
    const matches = field ? getIndex(field).get(value) : recordsById;
    return matches ? [...matches.values()] : [];
  }

  /** Replaces the record with `recordId`; an undefined `record` removes it. */
  function setRecord(recordId, record) {
    const previous = recordsById.get(recordId);
    if (previous) {
      indexesByField.forEach((index, field) =>
        index.get(previous[field]).delete(recordId),
      );
    }
    if (record) {
      recordsById.set(recordId, record);
      indexesByField.forEach((index, field) =>
        addToIndex(index, field, record),
      );
    } else {
      recordsById.delete(recordId);
    }
  }

  return {
    getRecord: recordId => recordsById.get(recordId),
    listRecords,
    setRecord,
  };
}
