import sharp from 'sharp';

const SHAPES = {
  ring: '<circle r="160" fill="none" stroke="#D2A521" stroke-width="90"/>',
  rod: '<rect x="-300" y="-45" width="600" height="90" rx="20" fill="#2F6FD0"/>',
  disc: '<circle r="190" fill="#D03A2F"/>',
};

/** Returns a JPEG file of `shape`, with the EXIF and GPS tags that a phone writes. */
export async function createPartImage(shape, { scale = 1 } = {}) {
  const svg = `<svg xmlns="http://www.w3.org/2000/svg" width="900" height="675">
    <rect width="900" height="675" fill="#E9E6DF"/>
    <g transform="translate(450 337) scale(${scale})">${SHAPES[shape]}</g>
  </svg>`;
  const buffer = await sharp(Buffer.from(svg))
    .withExif({ IFD3: { GPSLatitudeRef: 'N', GPSLatitude: '51/1 30/1 0/1' } })
    .jpeg()
    .toBuffer();
  return { name: `${shape}.jpg`, mimeType: 'image/jpeg', buffer };
}
