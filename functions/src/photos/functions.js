import { onRequest } from 'firebase-functions/https';
import { z } from 'zod';

import { MAX_DESCRIBE_BATCH_SIZE } from '#domain/photos';
import { recordIdSchema, userIdSchema } from '#domain/schemas';
import { createActionCallable } from '../common/callable.js';
import { describePhotos, suggestName } from './descriptors.js';
import { createJpegSchema } from './jpeg-schema.js';
import { handleMediaRequest } from './media-handler.js';
import { describeSearchPhoto, getStatus } from './photo-search.js';

const imageInputSchema = z.object({
  image: z
    .string()
    .transform(base64 => Buffer.from(base64, 'base64'))
    .pipe(createJpegSchema('full')),
});

const batchInputSchema = z.object({
  ownerId: userIdSchema,
  photoIds: z.array(recordIdSchema).max(MAX_DESCRIBE_BATCH_SIZE),
});

export function createPhotoFunctions(dependencies) {
  return {
    media: onRequest(async (request, response) => {
      const result = await handleMediaRequest(dependencies, request);
      response
        .status(result.status)
        .type(result.type ?? 'text/plain')
        .set('Cache-Control', 'private, no-store')
        .send(result.body);
    }),

    photoSearch: createActionCallable(
      dependencies,
      {
        getStatus: { handler: getStatus },
        describeSearchPhoto: {
          schema: imageInputSchema,
          handler: describeSearchPhoto,
        },
        suggestName: { schema: imageInputSchema, handler: suggestName },
        describePhotos: { schema: batchInputSchema, handler: describePhotos },
      },
      { timeoutSeconds: 110 },
    ),
  };
}
