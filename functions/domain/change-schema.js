import { z } from 'zod';
import { MAX_QUANTITY, quantitySchema, recordIdSchema } from './schemas.js';
import { EDITABLE_TABLES } from './tables.js';

const tableSchema = z.enum(Object.keys(EDITABLE_TABLES));
const drawerIdSchema = recordIdSchema.nullable();

function createOperationSchema(op, shape) {
  return z.object({ op: z.literal(op), ...shape });
}

const upsertSchemas = Object.entries(EDITABLE_TABLES).map(
  ([table, { schema }]) =>
    createOperationSchema('upsert', {
      table: z.literal(table),
      recordId: recordIdSchema,
      fields: schema.partial(),
    }),
);

export const changeSchema = z.discriminatedUnion('op', [
  z.discriminatedUnion('table', upsertSchemas),
  createOperationSchema('delete', {
    table: tableSchema,
    recordId: recordIdSchema,
  }),
  // A replaced drawer forwards its stock permanently, so it cannot be restored.
  createOperationSchema('restore', {
    table: tableSchema.exclude(['drawers']),
    recordId: recordIdSchema,
  }),
  createOperationSchema('adjustQuantity', {
    itemId: recordIdSchema,
    drawerId: drawerIdSchema,
    delta: z.int().min(-MAX_QUANTITY).max(MAX_QUANTITY),
  }),
  createOperationSchema('setQuantity', {
    itemId: recordIdSchema,
    drawerId: drawerIdSchema,
    quantity: quantitySchema,
  }),
  createOperationSchema('moveQuantity', {
    itemId: recordIdSchema,
    fromDrawerId: drawerIdSchema,
    toDrawerId: drawerIdSchema,
    quantity: quantitySchema.nullable(),
  }),
  createOperationSchema('removePlacement', {
    itemId: recordIdSchema,
    drawerId: drawerIdSchema,
  }),
]);
