import { z } from 'zod';
import {
  customFieldNameSchema,
  customFieldTextSchema,
  dateSchema,
  itemFieldsSchema,
} from '#domain/schemas';
import { normalizeName } from '#domain/text';
import { createNumberTextSchema } from '../../../common/number-schemas.js';

const { shape } = itemFieldsSchema;

const customFieldSchema = z.discriminatedUnion(
  'type',
  Object.entries({
    text: customFieldTextSchema,
    number: createNumberTextSchema(z.number('Enter a number.')),
    date: dateSchema,
  }).map(([type, value]) =>
    z.object({ type: z.literal(type), name: customFieldNameSchema, value }),
  ),
);

function checkUniqueNames(customFields, context) {
  const nameKeys = customFields.map(({ name }) => normalizeName(name));
  nameKeys.forEach((nameKey, index) => {
    if (nameKeys.indexOf(nameKey) < index) {
      context.addIssue({
        code: 'custom',
        path: [index, 'name'],
        message: 'Another field already has this name.',
      });
    }
  });
}

function createCustomFieldMap(customFields) {
  return Object.fromEntries(
    customFields.map(({ name, value }) => [name, value]),
  );
}

/** Converts the form's initial custom fields, whose stored names can differ only in case. */
export const baseCustomFieldsSchema = z
  .array(customFieldSchema)
  .transform(createCustomFieldMap);

/** Converts the values of the item form to the fields of an item record. */
export const itemFormSchema = z.object({
  ...shape,
  minQuantity: createNumberTextSchema(shape.minQuantity),
  customFields: z
    .array(customFieldSchema)
    .superRefine(checkUniqueNames)
    .transform(createCustomFieldMap),
});
