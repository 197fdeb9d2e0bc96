import { createReader } from 'exifreader/core';
import { allFormats } from 'exifreader/formats';
import { Orientation } from 'exifreader/tags/exif';
import { Platform } from 'react-native';
import { loadImage } from 'react-native-nitro-image';
import { v4 as createUuid } from 'uuid';
import {
  convertPathToUri,
  convertUriToPath,
  createTemporaryPath,
  readFile,
} from './file-system.js';
import { fitSize } from './image-size.js';

// For each EXIF orientation: a clockwise rotation, then a horizontal mirror.
const ORIENTATION_CORRECTIONS = {
  2: { isMirrored: true },
  3: { degrees: 180 },
  4: { degrees: 180, isMirrored: true },
  5: { degrees: 90, isMirrored: true },
  6: { degrees: 90 },
  7: { degrees: 270, isMirrored: true },
  8: { degrees: 270 },
};

async function readOrientationCorrection(filePath) {
  // UIImage applies the orientation tag itself; Android's BitmapFactory ignores it.
  if (Platform.OS === 'ios') {
    return {};
  }
  const reader = createReader({ formats: allFormats, tags: [Orientation] });
  const { exif } = await reader.load((await readFile(filePath)).buffer);
  return ORIENTATION_CORRECTIONS[exif?.Orientation?.value] ?? {};
}

/** Calls `readImage` with the upright, resized image, then frees the native bitmaps. */
export async function processUprightImage(uri, maxSize, readImage) {
  const filePath = convertUriToPath(uri);
  const { degrees, isMirrored } = await readOrientationCorrection(filePath);
  const original = await loadImage({ filePath });
  const versions = [original];
  try {
    const { width, height } = fitSize(original, maxSize);
    versions.push(await original.resizeAsync(width, height));
    if (degrees) {
      versions.push(await versions.at(-1).rotateAsync(degrees));
    }
    if (isMirrored) {
      versions.push(await versions.at(-1).mirrorHorizontallyAsync());
    }
    return await readImage(versions.at(-1));
  } finally {
    // On Android two versions can share a bitmap, so none is disposed earlier.
    versions.forEach(image => image.dispose());
  }
}

export const images = {
  // Encoding from pixels drops all of the source's metadata, GPS included.
  createJpeg: (uri, { maxSize, quality }) =>
    processUprightImage(uri, maxSize, async image => {
      const path = await createTemporaryPath(`${createUuid()}.jpg`);
      await image.saveToFileAsync(path, 'jpg', quality);
      return {
        uri: convertPathToUri(path),
        width: image.width,
        height: image.height,
      };
    }),
};
