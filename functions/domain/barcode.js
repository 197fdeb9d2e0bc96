import { z } from 'zod';

export const BARCODE_SYMBOLOGIES = ['ean-13', 'ean-8', 'upc-a', 'upc-e'];

export const INVALID_BARCODE_MESSAGE = 'Not a valid barcode';

// Copied text can include invisible format characters (Cf).
const SEPARATOR_PATTERN = /[\s\p{Pd}\p{Cf}\u2212]/gu;

function hasValidCheckDigit(digits) {
  const weightedSum = [...digits]
    .reverse()
    .reduce((sum, digit, index) => sum + digit * (index % 2 === 0 ? 1 : 3), 0);
  return weightedSum % 10 === 0;
}

// The last data digit of a UPC-E code says where its zeros were removed.
function expandUpcE(digits) {
  const [system, a, b, c, d, e, f, checkDigit] = digits;
  if (f <= '2') {
    return `${system}${a}${b}${f}0000${c}${d}${e}${checkDigit}`;
  }
  if (f === '3') {
    return `${system}${a}${b}${c}00000${d}${e}${checkDigit}`;
  }
  if (f === '4') {
    return `${system}${a}${b}${c}${d}00000${e}${checkDigit}`;
  }
  return `${system}${a}${b}${c}${d}${e}0000${f}${checkDigit}`;
}

function normalizeEan13(digits) {
  return hasValidCheckDigit(digits) ? digits.padStart(13, '0') : null;
}

function normalizeEan8(digits) {
  return hasValidCheckDigit(digits) ? digits : null;
}

function normalizeUpcE(digits) {
  return /^[01]/.test(digits) ? normalizeEan13(expandUpcE(digits)) : null;
}

/**
 * Returns the code as 13 digits (8 for EAN-8), or null when it is invalid.
 * Eight digits can be both UPC-E and EAN-8. Without a symbology UPC-E is
 * preferred, because EAN-8 codes that start with 0 are for in-store use only.
 */
export function normalizeBarcode(text, symbology) {
  const digits = text.normalize('NFKC').replace(SEPARATOR_PATTERN, '');
  if (/^\d{12,13}$/.test(digits)) {
    return normalizeEan13(digits);
  }
  if (!/^\d{8}$/.test(digits)) {
    return null;
  }
  if (symbology === 'ean-8') {
    return normalizeEan8(digits);
  }
  if (symbology === 'upc-e') {
    return normalizeUpcE(digits);
  }
  return normalizeUpcE(digits) ?? normalizeEan8(digits);
}

/** Parses typed text into a normalized barcode. */
export const barcodeInputSchema = z
  .string()
  .transform(text => normalizeBarcode(text))
  .pipe(z.string(INVALID_BARCODE_MESSAGE));
