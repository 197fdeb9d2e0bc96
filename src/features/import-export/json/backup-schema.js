import { z } from 'zod';
import { validateLayout } from '#domain/layout';
import {
  categoryFieldsSchema,
  drawerFieldsSchema,
  itemFieldsSchema,
  organizerFieldsSchema,
  quantitySchema,
  recordIdSchema,
} from '#domain/schemas';

export const BACKUP_FORMAT = 'drawerdex';
export const BACKUP_VERSION = 1;

/** Unknown keys are dropped, so adding a field needs no new version. */
function createRecordSchema(fieldsSchema, extraShape) {
  return z.object({ id: recordIdSchema, ...fieldsSchema.shape, ...extraShape });
}

export const backupCategorySchema = createRecordSchema(categoryFieldsSchema);

export const backupDrawerSchema = createRecordSchema(
  drawerFieldsSchema.omit({ organizerId: true, photoUrl: true }),
);

/** A drawer that was merged or split. Its printed label opens the one at its cell. */
export const backupReplacedDrawerSchema = z.object(
  drawerFieldsSchema.pick({ row: true, col: true, qrCode: true }).shape,
);

export const backupOrganizerSchema = createRecordSchema(
  organizerFieldsSchema.omit({ photoUrl: true }),
  {
    drawers: z.array(backupDrawerSchema),
    replacedDrawers: z.array(backupReplacedDrawerSchema).default([]),
  },
);

export const backupPlacementSchema = z.object({
  drawerId: recordIdSchema.nullable(),
  quantity: quantitySchema,
});

export const backupItemSchema = createRecordSchema(itemFieldsSchema, {
  placements: z.array(backupPlacementSchema).min(1),
});

/** Items are validated one by one, so that a damaged item does not reject the file. */
export const backupSchema = z.object({
  categories: z.array(backupCategorySchema),
  organizers: z.array(
    backupOrganizerSchema.pipe(
      z.custom(organizer => validateLayout(organizer) === null),
    ),
  ),
  items: z.array(z.unknown()),
});
