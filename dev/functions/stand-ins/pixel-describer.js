import { colord } from 'colord';
import meanBy from 'lodash/meanBy.js';
import sharp from 'sharp';

const SAMPLE_SIZE = 96;
const MIN_FOREGROUND_DISTANCE = 60;

const HUE_NAMES = [
  { maxHue: 15, name: 'red' },
  { maxHue: 40, name: 'orange' },
  { maxHue: 70, name: 'yellow' },
  { maxHue: 170, name: 'green' },
  { maxHue: 255, name: 'blue' },
  { maxHue: 335, name: 'purple' },
  { maxHue: 360, name: 'red' },
];

async function readPixels(jpegBytes) {
  const { data, info } = await sharp(jpegBytes)
    .resize(SAMPLE_SIZE, SAMPLE_SIZE, { fit: 'inside' })
    .toColourspace('srgb')
    .raw()
    .toBuffer({ resolveWithObject: true });
  return Array.from({ length: info.width * info.height }, (_, index) => {
    const [r, g, b] = data.subarray(index * info.channels);
    return {
      r,
      g,
      b,
      x: index % info.width,
      y: Math.floor(index / info.width),
    };
  });
}

// The top-left pixel is taken as the background.
function selectForeground(pixels) {
  const [background] = pixels;
  return pixels.filter(
    ({ r, g, b }) =>
      Math.hypot(r - background.r, g - background.g, b - background.b) >
      MIN_FOREGROUND_DISTANCE,
  );
}

function getColorName(pixels) {
  const { h, s, l } = colord({
    r: meanBy(pixels, 'r'),
    g: meanBy(pixels, 'g'),
    b: meanBy(pixels, 'b'),
  }).toHsl();
  if (s < 15) {
    return l < 30 ? 'black' : 'gray';
  }
  return HUE_NAMES.find(({ maxHue }) => h <= maxHue).name;
}

function getExtent(pixels, axis) {
  const coordinates = pixels.map(pixel => pixel[axis]);
  return Math.max(...coordinates) - Math.min(...coordinates) + 1;
}

function getShapeName(pixels) {
  const width = getExtent(pixels, 'x');
  const height = getExtent(pixels, 'y');
  const fillRatio = pixels.length / (width * height);
  if (Math.max(width / height, height / width) > 2) {
    return 'rod';
  }
  if (fillRatio > 0.87) {
    return 'block';
  }
  return fillRatio > 0.68 ? 'disc' : 'ring';
}

/** Names the color and outline of an image. It recognizes no real object. */
export function createPixelDescriber() {
  async function describeImage(jpegBytes) {
    const foreground = selectForeground(await readPixels(jpegBytes));
    if (foreground.length === 0) {
      throw new Error(
        'The image has no pixel that differs from its background',
      );
    }
    const color = getColorName(foreground);
    const shape = getShapeName(foreground);
    return {
      kind: `${color} ${shape}`,
      synonyms: [],
      material: '',
      color,
      shape,
      markings: '',
    };
  }

  return { providerName: 'a development stand-in', describeImage };
}
