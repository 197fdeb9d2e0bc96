import { z } from 'zod';

import { PHOTO_VARIANTS } from '#domain/photos';

const JPEG_SIGNATURE = Buffer.from([0xff, 0xd8, 0xff]);

export function createJpegSchema(variant) {
  const { maxByteCount } = PHOTO_VARIANTS[variant];
  return z
    .instanceof(Buffer)
    .refine(
      bytes => bytes.subarray(0, JPEG_SIGNATURE.length).equals(JPEG_SIGNATURE),
      'The image must be a JPEG',
    )
    .refine(
      bytes => bytes.length <= maxByteCount,
      `The image must have at most ${maxByteCount} bytes`,
    );
}
