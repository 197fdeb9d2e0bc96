import invert from 'lodash/invert.js';
import { prepareZXingModule, readBarcodes } from 'zxing-wasm/reader';
import { sortCodesByCenterDistance } from '../../src/services/code-order.js';
import { drawImage } from './images.js';

const MAX_IMAGE_SIZE = 4096;
const FORMATS_BY_SYMBOLOGY = {
  qr: 'QRCode',
  'ean-13': 'EAN13',
  'ean-8': 'EAN8',
  'upc-a': 'UPCA',
  'upc-e': 'UPCE',
};
const SYMBOLOGIES_BY_FORMAT = invert(FORMATS_BY_SYMBOLOGY);

// The library's default location is a CDN.
prepareZXingModule({ overrides: { locateFile: () => '/zxing_reader.wasm' } });

function convertResult({ text, format, extra, position }, { width, height }) {
  const { topLeft, bottomRight } = position;
  return {
    // ZXing expands UPC-E in `text`; the phone's scanner reports the 8 digits.
    value: format === 'UPCE' ? JSON.parse(extra).UPCE : text,
    symbology: SYMBOLOGIES_BY_FORMAT[format],
    center: {
      x: (topLeft.x + bottomRight.x) / 2 / width,
      y: (topLeft.y + bottomRight.y) / 2 / height,
    },
  };
}

export async function readCodes(uri, symbologies) {
  const context = await drawImage(uri, MAX_IMAGE_SIZE);
  const { width, height } = context.canvas;
  const results = await readBarcodes(
    context.getImageData(0, 0, width, height),
    {
      formats: symbologies.map(symbology => FORMATS_BY_SYMBOLOGY[symbology]),
    },
  );
  return sortCodesByCenterDistance(
    results.map(result => convertResult(result, context.canvas)),
  );
}
