import sharp from 'sharp';

const BOTTLE_SVG = `<svg xmlns="http://www.w3.org/2000/svg" width="400" height="400">
  <rect width="400" height="400" fill="#fff"/>
  <path d="M190 30h20l10 70h-40z" fill="#d6452f"/>
  <rect x="168" y="96" width="64" height="30" rx="6" fill="#d6452f"/>
  <rect x="130" y="124" width="140" height="246" rx="30" fill="#f0c75e"/>
  <rect x="130" y="200" width="140" height="100" fill="#24507d"/>
</svg>`;

const FAKE_BARCODES = {
  glue: '0050000463916',
  batteries: '0049000006346',
  sourceFailure: '4006381333931',
};

const PRODUCTS = {
  [FAKE_BARCODES.glue]: {
    name: 'Wood glue 250 ml',
    brand: 'Joinwell',
    svg: BOTTLE_SVG,
  },
  [FAKE_BARCODES.batteries]: {
    name: 'AA batteries, 4 pack',
    brand: 'Voltline',
  },
};

async function renderBase64Jpeg(svg) {
  const bytes = await sharp(Buffer.from(svg)).jpeg().toBuffer();
  return bytes.toString('base64');
}

export function createFakeBarcodeSource() {
  async function findProduct(barcode) {
    if (barcode === FAKE_BARCODES.sourceFailure) {
      throw new Error(`Simulated failure for barcode ${barcode}`);
    }
    if (!(barcode in PRODUCTS)) {
      return null;
    }
    const { name, brand, svg } = PRODUCTS[barcode];
    return {
      name,
      brand,
      imageBase64: svg ? await renderBase64Jpeg(svg) : null,
      source: {
        name: 'Test catalogue',
        url: `https://catalogue.test/product/${barcode}`,
      },
    };
  }

  return { findProduct };
}
