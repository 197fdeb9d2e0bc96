import {
  BACKUP_FORMAT,
  BACKUP_VERSION,
  backupCategorySchema,
  backupDrawerSchema,
  backupItemSchema,
  backupOrganizerSchema,
  backupPlacementSchema,
  backupReplacedDrawerSchema,
} from '../json/backup-schema.js';

function pickSchemaFields(schema, records) {
  const fieldNames = Object.keys(schema.shape);
  return records.map(record =>
    Object.fromEntries(fieldNames.map(name => [name, record[name]])),
  );
}

export function formatInventoryJson({ organizers, categories, items }) {
  return JSON.stringify({
    format: BACKUP_FORMAT,
    version: BACKUP_VERSION,
    exportedAt: new Date().toISOString(),
    categories: pickSchemaFields(backupCategorySchema, categories),
    organizers: pickSchemaFields(backupOrganizerSchema, organizers).map(
      organizer => ({
        ...organizer,
        drawers: pickSchemaFields(backupDrawerSchema, organizer.drawers),
        replacedDrawers: pickSchemaFields(
          backupReplacedDrawerSchema,
          organizer.replacedDrawers,
        ),
      }),
    ),
    items: pickSchemaFields(backupItemSchema, items).map(item => ({
      ...item,
      placements: pickSchemaFields(backupPlacementSchema, item.placements),
    })),
  });
}
