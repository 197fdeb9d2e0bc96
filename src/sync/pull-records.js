import { REPLICATED_TABLES } from '#domain/records';

async function readRevision(database, ownerId) {
  const inventory = await database.getDocument(`inventories/${ownerId}`);
  return inventory?.revision ?? 0;
}

async function readTableWrites(database, ownerId, table, cursor) {
  const records = await database.listDocuments(
    `inventories/${ownerId}/${table}`,
    { where: [['revision', '>', cursor]], orderBy: ['revision', 'asc'] },
  );
  return records.map(record => ({ table, record }));
}

/**
 * Downloads the records written after `initialCursor`. Tables are read by
 * separate queries, so a commit during a pass can be seen in part: passes
 * repeat until the revision is the same before and after one.
 */
export async function pullRecords(database, ownerId, initialCursor) {
  let writes = [];
  let cursor = initialCursor;
  let revision = await readRevision(database, ownerId);
  while (revision > cursor) {
    const tableWrites = await Promise.all(
      REPLICATED_TABLES.map(table =>
        readTableWrites(database, ownerId, table, cursor),
      ),
    );
    writes = writes.concat(...tableWrites);
    cursor = revision;
    revision = await readRevision(database, ownerId);
  }
  return { writes, cursor };
}
