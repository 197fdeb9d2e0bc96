/** Holds the records of one table, with a lookup index per queried field. */
export function createRecordTable(initialRecords) {
  const recordsById = new Map();
  initialRecords.forEach(record => recordsById.set(record.id, record));
  // field -> field value -> records
  const indexesByField = new Map();

  function addToIndex(index, field, record) {
    const matches = index.get(record[field]);
    if (matches) {
      matches.push(record);
    } else {
      index.set(record[field], [record]);
    }
  }

  function removeFromIndex(index, field, record) {
    const matches = index.get(record[field]);
    matches.splice(matches.lastIndexOf(record), 1);
  }

  function buildIndex(field) {
    const index = new Map();
    recordsById.forEach(record => addToIndex(index, field, record));
    indexesByField.set(field, index);
    return index;
  }

  /**
   * Lists the records whose `field` equals `value`, or all without `field`.
   * The array belongs to the index: callers must not modify or retain it.
   */
  function listRecords(field, value) {
    if (!field) {
      return [...recordsById.values()];
    }
    const index = indexesByField.get(field) ?? buildIndex(field);
    return index.get(value) ?? [];
  }

  /** Replaces the record with `recordId`; an undefined `record` removes it. */
  function setRecord(recordId, record) {
    const previous = recordsById.get(recordId);
    if (previous) {
      indexesByField.forEach((index, field) =>
        removeFromIndex(index, field, previous),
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
