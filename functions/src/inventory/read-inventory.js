import groupBy from 'lodash/groupBy.js';

/**
 * Runs the pure, synchronous `compute(reader)` against a stored inventory and returns
 * its result. A read that is not loaded yet returns nothing; all such reads are then
 * loaded together and `compute` runs again, until a run misses nothing.
 */
export async function readInventory(documentStore, ownerId, compute) {
  const recordsByPath = new Map();
  const recordsByQuery = new Map();
  const missedPaths = new Set();
  const missedQueries = new Map();
  const getTablePath = table => `inventories/${ownerId}/${table}`;

  const reader = {
    getRecord(table, id) {
      const path = `${getTablePath(table)}/${id}`;
      if (!recordsByPath.has(path)) {
        missedPaths.add(path);
      }
      return recordsByPath.get(path);
    },
    listRecords(table, field, value) {
      const key = JSON.stringify([table, field, value]);
      if (!recordsByQuery.has(key)) {
        missedQueries.set(key, { key, table, field, value });
      }
      return recordsByQuery.get(key) ?? [];
    },
  };

  async function loadRecords(paths) {
    if (paths.length > 0) {
      const records = await documentStore.getDocuments(paths);
      paths.forEach((path, index) => recordsByPath.set(path, records[index]));
    }
  }

  /** All of `queries` have the same table and field. */
  async function loadQueries(queries) {
    const [{ table, field }] = queries;
    const filter = field && {
      field,
      values: queries.map(({ value }) => value),
    };
    const records = await documentStore.listDocuments(
      getTablePath(table),
      filter,
    );
    const recordsByValue = new Map(Object.entries(groupBy(records, field)));
    for (const { key, value } of queries) {
      recordsByQuery.set(
        key,
        field ? (recordsByValue.get(value) ?? []) : records,
      );
    }
  }

  let result = compute(reader);
  while (missedPaths.size > 0 || missedQueries.size > 0) {
    const queryBatches = groupBy(
      [...missedQueries.values()],
      ({ table, field }) => `${table}.${field}`,
    );
    await Promise.all([
      loadRecords([...missedPaths]),
      ...Object.values(queryBatches).map(loadQueries),
    ]);
    missedPaths.clear();
    missedQueries.clear();
    result = compute(reader);
  }
  return result;
}
