import { createBarcodeScanner } from 'react-native-vision-camera-barcode-scanner';
import { sortCodesByCenterDistance } from './code-order.js';
import { processUprightImage } from './images.js';

const MAX_IMAGE_SIZE = 3000;

export function getBarcodeFormats(symbologies) {
  return symbologies.map(symbology =>
    symbology === 'qr' ? 'qr-code' : symbology,
  );
}

export function convertBarcodes(barcodes, { width, height }) {
  const codes = barcodes
    .filter(barcode => barcode.rawValue)
    .map(({ rawValue, format, boundingBox }) => ({
      value: rawValue,
      symbology: format === 'qr-code' ? 'qr' : format,
      center: {
        x: (boundingBox.left + boundingBox.right) / 2 / width,
        y: (boundingBox.top + boundingBox.bottom) / 2 / height,
      },
    }));
  return sortCodesByCenterDistance(codes);
}

export const barcodeReader = {
  async readCodes(uri, symbologies) {
    const scanner = createBarcodeScanner({
      barcodeFormats: getBarcodeFormats(symbologies),
    });
    try {
      return await processUprightImage(uri, MAX_IMAGE_SIZE, async image =>
        convertBarcodes(await scanner.scanCodesInImageAsync(image), image),
      );
    } finally {
      scanner.dispose();
    }
  },
};
