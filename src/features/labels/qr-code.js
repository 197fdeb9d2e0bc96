import QRCode from 'qrcode';

const QUIET_ZONE_MODULE_COUNT = 4;

// Scoring all eight masks takes over 90% of the encoding time. Every mask is
// decodable, and a random identifier has no regular pattern that one must break up.
const MASK_PATTERN = 2;

/**
 * Returns the side length `moduleCount`, which includes the quiet zone, and the
 * horizontal `runs` of dark modules as `{ x, y, length }`.
 */
export function encodeQrCode({ url, errorCorrectionLevel }) {
  const { size, data } = QRCode.create(url, {
    errorCorrectionLevel,
    maskPattern: MASK_PATTERN,
  }).modules;

  const runs = [];
  for (let row = 0; row < size; row += 1) {
    let run = null;
    for (let col = 0; col < size; col += 1) {
      if (!data[row * size + col]) {
        run = null;
      } else if (run) {
        run.length += 1;
      } else {
        run = {
          x: col + QUIET_ZONE_MODULE_COUNT,
          y: row + QUIET_ZONE_MODULE_COUNT,
          length: 1,
        };
        runs.push(run);
      }
    }
  }
  return { moduleCount: size + 2 * QUIET_ZONE_MODULE_COUNT, runs };
}

export function createSvgPath(runs) {
  return runs
    .map(({ x, y, length }) => `M${x} ${y}h${length}v1h-${length}z`)
    .join('');
}
