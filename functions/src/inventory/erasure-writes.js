import { isActive } from '#domain/records';
import { EDITABLE_TABLES } from '#domain/tables';

// Ids, parent ids, geometry and qrCode stay, so references still resolve.
const ERASED_FIELDS = {
  organizers: { name: '', photoUrl: null },
  drawers: { label: '', color: null, photoUrl: null },
  categories: { name: '' },
  items: { ...EDITABLE_TABLES.items.defaults, name: '', fieldTimestamps: {} },
  placements: { quantity: 0 },
  itemPhotos: {
    ...EDITABLE_TABLES.itemPhotos.defaults,
    url: null,
    addedBy: null,
  },
};

function createErasure(table, record, deletedAt) {
  return {
    table,
    record: {
      ...record,
      ...ERASED_FIELDS[table],
      deletedAt: record.deletedAt ?? deletedAt,
      isErased: true,
    },
  };
}

function listItemErasures(reader, item, deletedAt) {
  const childErasures = ['placements', 'itemPhotos'].flatMap(table =>
    reader
      .listRecords(table, 'itemId', item.id)
      .map(record => createErasure(table, record, deletedAt)),
  );
  return [createErasure('items', item, deletedAt), ...childErasures];
}

/** Returns no writes when the record was restored, or deleted again after `cutoff`. */
export function listRecordErasures(reader, { table, recordId }, cutoff) {
  const record = reader.getRecord(table, recordId);
  if (!record || isActive(record) || record.deletedAt >= cutoff) {
    return [];
  }
  return table === 'items'
    ? listItemErasures(reader, record, record.deletedAt)
    : [createErasure(table, record, record.deletedAt)];
}

function listPlacementErasures(reader, placement, deletedAt) {
  const item = reader.getRecord('items', placement.itemId);
  const isStoredElsewhere = reader
    .listRecords('placements', 'itemId', placement.itemId)
    .some(other => isActive(other) && other.id !== placement.id);
  // An item that an interrupted run erased is listed again, to finish its cleanup.
  if (item && (item.isErased || (isActive(placement) && !isStoredElsewhere))) {
    return listItemErasures(reader, item, deletedAt);
  }
  return [createErasure('placements', placement, deletedAt)];
}

/** Erases a drawer of an erased organizer, and the items that are in no other drawer. */
export function listDrawerErasures(reader, drawer, deletedAt) {
  const contentErasures = reader
    .listRecords('placements', 'drawerId', drawer.id)
    .flatMap(placement => listPlacementErasures(reader, placement, deletedAt));
  return [createErasure('drawers', drawer, deletedAt), ...contentErasures];
}
