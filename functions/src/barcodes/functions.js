import { z } from 'zod';

import { itemFieldsSchema } from '#domain/schemas';
import { createCallable } from '../common/callable.js';
import { lookUpBarcode } from './barcode-lookup.js';

// The app sends the stored form, in which eight digits are always EAN-8.
const inputSchema = z.object({
  barcode: itemFieldsSchema.shape.barcode.unwrap(),
});

export function createBarcodeFunctions(dependencies) {
  return {
    lookUpBarcode: createCallable(dependencies, {
      schema: inputSchema,
      handler: lookUpBarcode,
    }),
  };
}
