import sharp from 'sharp';

// The 95 modules of the EAN-13 code 4006381333931, where 1 is a bar.
const MODULES =
  '10100011010100111010111101111010001001011001101010100001010000101000010111010010000101100110101';

export async function createBarcodeImage() {
  const bars = [...MODULES].map((bit, index) =>
    bit === '1' ? `<rect x="${index + 15}" y="10" width="1" height="40"/>` : '',
  );
  const svg = `<svg xmlns="http://www.w3.org/2000/svg" width="500" height="240" viewBox="0 0 125 60">${bars.join('')}</svg>`;
  const buffer = await sharp(Buffer.from(svg))
    .flatten({ background: 'white' })
    .png()
    .toBuffer();
  return { name: 'barcode.png', mimeType: 'image/png', buffer };
}
