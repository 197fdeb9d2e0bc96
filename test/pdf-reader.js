import { readFileSync } from 'node:fs';
import { PDFiumLibrary } from '@hyzyla/pdfium';
import once from 'lodash/once.js';
import sharp from 'sharp';
import { prepareZXingModule, readBarcodes } from 'zxing-wasm/reader';

const PIXELS_PER_POINT = 300 / 72;

const loadPdfium = once(() => PDFiumLibrary.init());

// The library's default location is a CDN.
prepareZXingModule({
  overrides: {
    wasmBinary: readFileSync(
      'node_modules/zxing-wasm/dist/reader/zxing_reader.wasm',
    ),
  },
});

async function readPage(page) {
  const { originalWidth: width, originalHeight: height } =
    page.getOriginalSize();
  const text = page.getText();
  const objectTypes = Array.from(page.objects(), ({ type }) => type);
  const bitmap = await page.render({
    width: Math.round(width * PIXELS_PER_POINT),
    height: Math.round(height * PIXELS_PER_POINT),
    colorSpace: 'Gray',
    render: 'bitmap',
  });
  return { width, height, text, objectTypes, bitmap };
}

/** Returns each page's size in points, its text, its object types and a 300 dpi bitmap. */
export async function readPdfPages(bytes) {
  const pdfDocument = await (await loadPdfium()).loadDocument(bytes);
  const pages = [];
  for (const page of pdfDocument.pages()) {
    pages.push(await readPage(page));
  }
  pdfDocument.destroy();
  return pages;
}

/** Returns a PNG of a rectangle that is given in points from the page's top-left corner. */
export function cropPage({ bitmap }, { x, y, width, height }) {
  const convertToPixels = length => Math.floor(length * PIXELS_PER_POINT);
  const raw = { width: bitmap.width, height: bitmap.height, channels: 1 };
  return sharp(Buffer.from(bitmap.data.buffer), { raw })
    .extract({
      left: convertToPixels(x),
      top: convertToPixels(y),
      width: convertToPixels(width),
      height: convertToPixels(height),
    })
    .png()
    .toBuffer();
}

export async function decodeQrCodes(page, rectangle) {
  const png = Uint8Array.from(await cropPage(page, rectangle));
  const results = await readBarcodes(png, { formats: ['QRCode'] });
  return results.map(({ text }) => text);
}

/** Returns the blank distance, in points, between each edge of `rectangle` and its ink. */
export async function measureInkMargins(page, rectangle) {
  const { info } = await sharp(await cropPage(page, rectangle))
    .trim({ background: 'white', lineArt: true })
    .toBuffer({ resolveWithObject: true });
  const left = -info.trimOffsetLeft / PIXELS_PER_POINT;
  const top = -info.trimOffsetTop / PIXELS_PER_POINT;
  return {
    left,
    top,
    right: rectangle.width - left - info.width / PIXELS_PER_POINT,
    bottom: rectangle.height - top - info.height / PIXELS_PER_POINT,
  };
}
