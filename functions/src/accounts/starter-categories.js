import { v4 as createUuid } from 'uuid';
import { createRecord } from '#domain/records';
import { commitInventoryWrites } from '../inventory/commit-writes.js';

const STARTER_CATEGORIES = [
  { name: 'Adhesives', color: '#5BB47A', icon: 'water' },
  { name: 'Batteries', color: '#F2994A', icon: 'battery-70' },
  { name: 'Crafts', color: '#9A7FDB', icon: 'content-cut' },
  { name: 'Electronics', color: '#EBC547', icon: 'chip' },
  { name: 'Fasteners', color: '#5596E0', icon: 'screw-lag' },
  { name: 'First aid', color: '#E5604D', icon: 'pill' },
  { name: 'Tools', color: '#3FB3B0', icon: 'hammer-wrench' },
];

/** Writes nothing to an inventory that has ever had a category. */
export async function createStarterCategories(dependencies, ownerId) {
  const now = dependencies.getNow();
  const writes = STARTER_CATEGORIES.map(fields => ({
    table: 'categories',
    record: createRecord(createUuid(), fields, now),
  }));
  await commitInventoryWrites(dependencies, ownerId, reader =>
    reader.listRecords('categories').length === 0 ? writes : [],
  );
}
