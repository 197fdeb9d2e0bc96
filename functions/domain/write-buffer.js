/** Returns a reader that shows the records passed to `putRecord` on top of `reader`. */
export function createWriteBuffer(reader) {
  const recordsByTable = new Map();

  function getBufferedRecords(table) {
    if (!recordsByTable.has(table)) {
      recordsByTable.set(table, new Map());
    }
    return recordsByTable.get(table);
  }

  return {
    getRecord(table, id) {
      return getBufferedRecords(table).get(id) ?? reader.getRecord(table, id);
    },

    listRecords(table, field, value) {
      const bufferedRecords = getBufferedRecords(table);
      const unchangedRecords = reader
        .listRecords(table, field, value)
        .filter(record => !bufferedRecords.has(record.id));
      const changedRecords = [...bufferedRecords.values()].filter(
        record => field === undefined || record[field] === value,
      );
      return [...unchangedRecords, ...changedRecords];
    },

    putRecord(table, record) {
      getBufferedRecords(table).set(record.id, record);
    },

    countWrites(table) {
      return getBufferedRecords(table).size;
    },

    /** Returns the records of `table` that are new or differ in one of `fieldNames`. */
    listChangedRecords(table, fieldNames) {
      return [...getBufferedRecords(table).values()].filter(record => {
        const previousRecord = reader.getRecord(table, record.id);
        return fieldNames.some(name => previousRecord?.[name] !== record[name]);
      });
    },

    listWrites() {
      return [...recordsByTable].flatMap(([table, records]) =>
        [...records.values()].map(record => ({ table, record })),
      );
    },
  };
}
