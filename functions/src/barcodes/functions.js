import { z } from 'zod';

import { barcodeInputSchema } from '#domain/barcode';
import { createCallable } from '../common/callable.js';
import { lookUpBarcode } from './barcode-lookup.js';

const inputSchema = z.object({ barcode: barcodeInputSchema });

export function createBarcodeFunctions(dependencies) {
  return {
    lookUpBarcode: createCallable(dependencies, {
      schema: inputSchema,
      handler: lookUpBarcode,
    }),
  };
}
