/** Holds the records of one table, with a lookup index per queried field. */
export function createRecordTable(initialRecords) {
  const recordsById = new Map();
  initialRecords.forEach(record => recordsById.set(record.id, record));
  // field -> field value -> records. They are held in an array, which is cheap to
  // build at launch, and from the first removal in a set, which removes in O(1).
  const indexesByField = new Map();

  function addToIndex(index, field, record) {
    const matches = index.get(record[field]);
    if (!matches) {
      index.set(record[field], [record]);
    } else if (Array.isArray(matches)) {
      matches.push(record);
    } else {
      matches.add(record);
    }
  }

  function removeFromIndex(index, field, record) {
    let matches = index.get(record[field]);
    if (Array.isArray(matches)) {
      matches = new Set(matches);
      index.set(record[field], matches);
    }
    matches.delete(record);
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
    const matches = index.get(value) ?? [];
    return Array.isArray(matches) ? matches : [...matches];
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
