import { FORMULA_PATTERN } from './native-format.js';

// Some exporters write ="0805" to keep a spreadsheet from dropping the zero.
const TEXT_FORMULA_PATTERN = /^="([^"]*)"$/;
const PLACEHOLDER_PATTERN =
  /^([-–—?]+|#?n\/?a|n\.a\.|none|null|nan|never|unknown|tbd|no|no expiry|no expiration|0000-00-00)$/i;
const NUMERIC_PATTERN = /^[-+$€£\s]*\d[\d.,/\-\s]*$/;

export function hasText(cell) {
  return cell.trim() !== '';
}

/** Returns the trimmed and unescaped text, or null when `cell` is blank or missing. */
export function getCellText(cell) {
  if (!cell) {
    return null;
  }
  const text = cell.trim();
  switch (text[0]) {
    case "'":
      return FORMULA_PATTERN.test(text) ? text.slice(1) : text;
    case '=':
      return text.replace(TEXT_FORMULA_PATTERN, '$1').trim() || null;
    default:
      return text || null;
  }
}

/** True for what people type to mean "no value". */
export function isPlaceholder(text) {
  return PLACEHOLDER_PATTERN.test(text);
}

/** True for a number, a price or a numeric date. */
export function isNumeric(text) {
  return NUMERIC_PATTERN.test(text);
}
