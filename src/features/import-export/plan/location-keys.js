import { MAX_GRID_SIZE } from '#domain/layout';
import { normalizeName } from '#domain/text';

const ADDRESS_PATTERN = /^(?:drawer\s*)?([a-z])[\s-]*0?([1-9]\d?)$/i;

/** Returns a key that is equal for "Bin 4", "BIN4" and " bin  4". */
export function getLocationKey(text) {
  return normalizeName(text).replaceAll(' ', '');
}

/** Returns the `{ row, col }` of "C4", "c 4" or "Drawer C-04", or null. */
export function parseDrawerAddress(text) {
  const match = ADDRESS_PATTERN.exec(text);
  if (!match) {
    return null;
  }
  const row = match[1].toUpperCase().charCodeAt(0) - 'A'.charCodeAt(0);
  const col = Number(match[2]) - 1;
  return row < MAX_GRID_SIZE && col < MAX_GRID_SIZE ? { row, col } : null;
}
