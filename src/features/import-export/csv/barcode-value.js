import { normalizeBarcode } from '#domain/barcode';

const SCIENTIFIC_NOTATION_PATTERN = /^\d([.,]\d+)?e\+?\d+$/i;

/** True for "4.9E+10", which a spreadsheet saves in place of the digits. */
export function isRoundedBarcode(text) {
  return SCIENTIFIC_NOTATION_PATTERN.test(text);
}

/** Returns the code as it is stored, or null when it is no UPC or EAN code. */
export function parseBarcode(text) {
  // A spreadsheet drops leading zeros and GTIN-14 adds one. The check digit still holds.
  const [, digits] = /^'?0?(\d{10,13})(\.0)?$/.exec(text) ?? [];
  const code = digits?.padStart(13, '0') ?? text;
  return normalizeBarcode(code, 'ean-8') ?? normalizeBarcode(code);
}
