import { z } from 'zod';
import { INVALID_BARCODE_MESSAGE, normalizeBarcode } from './barcode.js';
import { MAX_GRID_SIZE, MIN_GRID_SIZE } from './layout.js';
import { MAX_ITEM_PHOTO_COUNT, PHOTO_URL_PATTERN } from './photos.js';

export const MAX_ORGANIZER_NAME_LENGTH = 60;
export const MAX_DRAWER_LABEL_LENGTH = 40;
export const MAX_CATEGORY_NAME_LENGTH = 60;
export const MAX_ITEM_NAME_LENGTH = 120;
export const MAX_BRAND_LENGTH = 120;
export const MAX_NOTES_LENGTH = 5000;
export const MAX_CUSTOM_FIELD_COUNT = 50;
export const MAX_CUSTOM_FIELD_NAME_LENGTH = 60;
export const MAX_CUSTOM_FIELD_VALUE_LENGTH = 1000;
export const MAX_QUANTITY = 9_999_999;

// Firestore rejects unpaired surrogates and keys of the form __name__, and the
// callable protocol cannot encode the other two keys. A failed request is retried
// without limit, so none of these may pass validation.
const UNPAIRED_SURROGATE_PATTERN = /[\uD800-\uDFFF]/gu;
const RESERVED_KEY_PATTERN = /^(__[^]*__|@type|hasOwnProperty)$/;

function createTextSchema(maxLength) {
  return z
    .string()
    .trim()
    .overwrite(text => text.replace(UNPAIRED_SURROGATE_PATTERN, '\uFFFD'))
    .max(maxLength, `Use ${maxLength} characters or fewer.`);
}

export function createNameSchema(maxLength) {
  return createTextSchema(maxLength).min(1, 'Enter a name.');
}

function createOptionalTextSchema(maxLength) {
  return createTextSchema(maxLength)
    .transform(text => text || null)
    .nullable();
}

export const recordIdSchema = z.string().regex(/^[A-Za-z0-9-]{1,64}$/);
export const userIdSchema = z.string().regex(/^[A-Za-z0-9][\w-]{0,127}$/);

export const quantitySchema = z
  .int('Enter a whole number.')
  .min(0, 'Enter 0 or more.')
  .max(MAX_QUANTITY, 'Enter a number below 10 million.');

export const dateSchema = z.iso.date('Enter a valid date.');

const colorSchema = z.string().regex(/^#[0-9a-f]{6}$/i, 'Choose a color.');
const photoUrlSchema = z.string().regex(PHOTO_URL_PATTERN);

const GRID_SIZE_MESSAGE = `Enter a number from ${MIN_GRID_SIZE} to ${MAX_GRID_SIZE}.`;
const gridSizeSchema = z
  .int(GRID_SIZE_MESSAGE)
  .min(MIN_GRID_SIZE, GRID_SIZE_MESSAGE)
  .max(MAX_GRID_SIZE, GRID_SIZE_MESSAGE);
const gridIndexSchema = z.int().min(0).lt(MAX_GRID_SIZE);

export const customFieldNameSchema = createNameSchema(
  MAX_CUSTOM_FIELD_NAME_LENGTH,
).refine(
  name => !RESERVED_KEY_PATTERN.test(name),
  'This name can’t be used. Choose another.',
);

export const customFieldTextSchema = createTextSchema(
  MAX_CUSTOM_FIELD_VALUE_LENGTH,
);

// One patch can remove every custom field and add as many.
const customFieldPatchSchema = z
  .record(
    customFieldNameSchema,
    z.union([customFieldTextSchema, z.number(), z.null()]),
  )
  .refine(patch => Object.keys(patch).length <= 2 * MAX_CUSTOM_FIELD_COUNT);

// The product database that a barcode lookup used; its license requires the credit.
const productSourceSchema = z.strictObject({
  name: createNameSchema(120),
  url: createTextSchema(2000).regex(/^https?:\/\/\S+$/),
});

export const organizerFieldsSchema = z.strictObject({
  name: createNameSchema(MAX_ORGANIZER_NAME_LENGTH),
  rowCount: gridSizeSchema,
  colCount: gridSizeSchema,
  cellAspectRatio: z.number().min(0.05).max(20),
  photoUrl: photoUrlSchema.nullable(),
  templateId: createOptionalTextSchema(64),
  isSample: z.boolean(),
});

export const drawerFieldsSchema = z.strictObject({
  organizerId: recordIdSchema,
  label: createTextSchema(MAX_DRAWER_LABEL_LENGTH),
  row: gridIndexSchema,
  col: gridIndexSchema,
  rowSpan: gridSizeSchema,
  colSpan: gridSizeSchema,
  color: colorSchema.nullable(),
  qrCode: recordIdSchema,
  photoUrl: photoUrlSchema.nullable(),
});

export const categoryFieldsSchema = z.strictObject({
  name: createNameSchema(MAX_CATEGORY_NAME_LENGTH),
  color: colorSchema,
  icon: z.string().regex(/^[a-z0-9-]{1,64}$/, 'Choose an icon.'),
});

export const itemFieldsSchema = z.strictObject({
  name: createNameSchema(MAX_ITEM_NAME_LENGTH),
  brand: createOptionalTextSchema(MAX_BRAND_LENGTH),
  categoryId: recordIdSchema.nullable(),
  // A stored code of eight digits is EAN-8, even when it is also valid as UPC-E.
  barcode: z
    .string()
    .transform(
      text => normalizeBarcode(text, 'ean-8') ?? normalizeBarcode(text),
    )
    .pipe(z.string(INVALID_BARCODE_MESSAGE))
    .nullable(),
  minQuantity: quantitySchema.nullable(),
  expiresOn: dateSchema.nullable(),
  notes: createOptionalTextSchema(MAX_NOTES_LENGTH),
  customFields: customFieldPatchSchema,
  productSource: productSourceSchema.nullable(),
});

export const itemPhotoFieldsSchema = z.strictObject({
  itemId: recordIdSchema,
  url: photoUrlSchema,
  position: z.int().min(0).lt(MAX_ITEM_PHOTO_COUNT),
});
