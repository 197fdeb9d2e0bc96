import { setPlatform } from '../../../test/native-modules.js';
import { readFileSync } from 'node:fs';
import { fileURLToPath } from 'node:url';
import { loadImage } from 'react-native-nitro-image';
import { createBarcodeScanner } from 'react-native-vision-camera-barcode-scanner';
import sharp from 'sharp';
import { barcodeReader } from '../../../src/services/barcode-reader.js';
import { files } from '../../../src/services/files.js';
import { images } from '../../../src/services/images.js';

// Four different quadrants make every rotation and mirror distinguishable.
const QUADRANTS = Buffer.from(`<svg width="80" height="40">
  <path d="M0 0h40v20H0z" fill="red"/><path d="M40 0h40v20H40z" fill="lime"/>
  <path d="M0 20h40v20H0z" fill="blue"/><path d="M40 20h40v20H40z" fill="white"/>
</svg>`);

/** A native image that, like Android's bitmap, ignores the orientation tag. */
async function createNativeImage(pipeline) {
  const { data, info } = await pipeline
    .png()
    .toBuffer({ resolveWithObject: true });
  return {
    width: info.width,
    height: info.height,
    resizeAsync: (width, height) =>
      createNativeImage(sharp(data).resize(width, height)),
    rotateAsync: degrees => createNativeImage(sharp(data).rotate(degrees)),
    mirrorHorizontallyAsync: () => createNativeImage(sharp(data).flop()),
    saveToFileAsync: (path, format, quality) =>
      sharp(data).toFormat(format, { quality }).toFile(path),
    dispose: jest.fn(),
  };
}

async function writeImage(pipeline) {
  return files
    .openDirectory('user')
    .writeBytes('source', await pipeline.toBuffer());
}

function readQuadrantColors(pipeline) {
  return pipeline
    .resize(2, 2, { fit: 'fill' })
    .threshold(128, { greyscale: false })
    .raw()
    .toBuffer();
}

beforeEach(() => {
  setPlatform('android');
  loadImage.mockImplementation(({ filePath }) =>
    createNativeImage(sharp(readFileSync(filePath))),
  );
});

describe('createJpeg', () => {
  const options = { maxSize: 40, quality: 90 };

  test.each([1, 2, 3, 4, 5, 6, 7, 8])(
    'turns EXIF orientation %i upright on Android',
    async orientation => {
      const sourceUri = await writeImage(
        sharp(QUADRANTS).withMetadata({ orientation }).jpeg(),
      );
      const upright = await sharp(await files.readBytes(sourceUri))
        .autoOrient()
        .toBuffer();

      const { uri } = await images.createJpeg(sourceUri, options);

      expect(await readQuadrantColors(sharp(fileURLToPath(uri)))).toEqual(
        await readQuadrantColors(sharp(upright)),
      );
    },
  );

  test('leaves the orientation to the decoder on iOS', async () => {
    setPlatform('ios');
    const sourceUri = await writeImage(
      sharp(QUADRANTS).withMetadata({ orientation: 6 }).jpeg(),
    );

    expect(await images.createJpeg(sourceUri, options)).toMatchObject({
      width: 40,
      height: 20,
    });
  });

  test.each(['jpeg', 'png', 'webp', 'gif'])(
    'scales down a %s without metadata',
    async format => {
      const sourceUri = await writeImage(sharp(QUADRANTS).toFormat(format));

      expect(await images.createJpeg(sourceUri, options)).toMatchObject({
        width: 40,
        height: 20,
      });
    },
  );

  test('re-encodes a small image without enlarging it or keeping its EXIF', async () => {
    const sourceUri = await writeImage(
      sharp(QUADRANTS)
        .withExif({ IFD3: { GPSLatitudeRef: 'N' } })
        .jpeg(),
    );

    const { uri } = await images.createJpeg(sourceUri, {
      ...options,
      maxSize: 1000,
    });

    const { width, exif } = await sharp(fileURLToPath(uri)).metadata();
    expect({ width, exif }).toEqual({ width: 80, exif: undefined });
  });
});

test('readCodes returns the readable codes, nearest the center first', async () => {
  const cornerBox = { left: 0, right: 16, top: 0, bottom: 8 };
  createBarcodeScanner.mockReturnValue({
    dispose: jest.fn(),
    scanCodesInImageAsync: async () => [
      { rawValue: undefined, format: 'unknown', boundingBox: cornerBox },
      { rawValue: '96385074', format: 'ean-8', boundingBox: cornerBox },
      {
        rawValue: 'link',
        format: 'qr-code',
        boundingBox: { left: 30, right: 50, top: 10, bottom: 30 },
      },
    ],
  });

  const codes = await barcodeReader.readCodes(
    await writeImage(sharp(QUADRANTS).png()),
    ['qr', 'ean-8'],
  );

  expect(createBarcodeScanner).toHaveBeenCalledWith({
    barcodeFormats: ['qr-code', 'ean-8'],
  });
  expect(codes).toEqual([
    { value: 'link', symbology: 'qr', center: { x: 0.5, y: 0.5 } },
    { value: '96385074', symbology: 'ean-8', center: { x: 0.1, y: 0.1 } },
  ]);
});
