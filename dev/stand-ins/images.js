import { fitSize } from '../../src/services/image-size.js';
import { readBlob, readBytes } from './dom.js';

/** Draws the image at `uri` upright, on white, with no side above `maxSize`. */
export async function drawImage(uri, maxSize) {
  const bitmap = await createImageBitmap(await readBlob(uri));
  const { width, height } = fitSize(bitmap, maxSize);
  const context = new OffscreenCanvas(width, height).getContext('2d');
  context.fillStyle = 'white';
  context.fillRect(0, 0, width, height);
  context.drawImage(bitmap, 0, 0, width, height);
  return context;
}

export const images = {
  async createJpeg(uri, { maxSize, quality }) {
    const { canvas } = await drawImage(uri, maxSize);
    const blob = await canvas.convertToBlob({
      type: 'image/jpeg',
      quality: quality / 100,
    });
    return {
      uri: URL.createObjectURL(blob),
      width: canvas.width,
      height: canvas.height,
    };
  },
};

function createTextContext(width, height, fontSize) {
  const context = new OffscreenCanvas(width, height).getContext('2d');
  context.font = `600 ${fontSize}px system-ui, sans-serif`;
  return context;
}

export const labelFont = {
  loadBytes: () => readBytes('/fonts/IBMPlexSans-SemiBold.ttf'),
  async renderTextImage(text, { fontSize }) {
    const metrics = createTextContext(1, 1, fontSize).measureText(text);
    const baseline = Math.ceil(metrics.fontBoundingBoxAscent);
    const width = Math.max(1, Math.ceil(metrics.width));
    const height = baseline + Math.ceil(metrics.fontBoundingBoxDescent);
    const context = createTextContext(width, height, fontSize);
    context.fillText(text, 0, baseline);
    const blob = await context.canvas.convertToBlob();
    const pngBytes = new Uint8Array(await blob.arrayBuffer());
    return { pngBytes, width, height, baseline };
  },
};
