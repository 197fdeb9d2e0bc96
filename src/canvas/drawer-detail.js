export const MAX_DRAWER_FONT_SCALE = 1.3;
export const LINE_HEIGHT_RATIO = 1.15;

const LARGE_FONT_SIZE = 13;
const SMALL_FONT_SIZE = 11;
// Mean glyph advance of Barlow Semi Condensed SemiBold, in em.
const GLYPH_WIDTH_RATIO = 0.47;
const LABEL_HORIZONTAL_INSET = 10;
// The footer line and the padding around it and the label.
const LABEL_VERTICAL_INSET = 25;

// Ordered from the most detail to the least.
const DETAIL_LEVELS = [
  { name: 'full', minWidth: 68, minHeight: 52 },
  { name: 'label', minWidth: 48, minHeight: 35 },
  { name: 'inline', minWidth: 96, minHeight: 17 },
  { name: 'stackedCount', minWidth: 18, minHeight: 24 },
  { name: 'count', minWidth: 34, minHeight: 14 },
  { name: 'address', minWidth: 17, minHeight: 12 },
  { name: 'none', minWidth: 0, minHeight: 0 },
];

/** Returns the name of the most detailed level that fits a drawer's size. */
export function getDetailLevel({ width, height }, fontScale) {
  return DETAIL_LEVELS.find(
    ({ minWidth, minHeight }) =>
      width >= minWidth * fontScale && height >= minHeight * fontScale,
  ).name;
}

export function canFitLabel(size, fontScale) {
  return ['full', 'label', 'inline'].includes(getDetailLevel(size, fontScale));
}

/**
 * Returns the font size and line limit for `label`. A label with a word wider
 * than the drawer gets one line, so it ends in an ellipsis and no word is split.
 */
export function getLabelFormat(label, { width, height }, fontScale) {
  const availableWidth = (width - LABEL_HORIZONTAL_INSET) / fontScale;
  const availableHeight = height / fontScale - LABEL_VERTICAL_INSET;
  const isWithinLine = (text, fontSize) =>
    text.length * fontSize * GLYPH_WIDTH_RATIO <= availableWidth;
  const getLineCount = fontSize =>
    Math.max(1, Math.floor(availableHeight / (fontSize * LINE_HEIGHT_RATIO)));

  const canWrap = fontSize =>
    label.split(' ').every(word => isWithinLine(word, fontSize));

  const isFullSize = getDetailLevel({ width, height }, fontScale) === 'full';
  const fitsLargeFont =
    isWithinLine(label, LARGE_FONT_SIZE) ||
    (canWrap(LARGE_FONT_SIZE) && getLineCount(LARGE_FONT_SIZE) >= 4);
  const fontSize =
    isFullSize && fitsLargeFont ? LARGE_FONT_SIZE : SMALL_FONT_SIZE;
  return {
    fontSize,
    lineCount: canWrap(fontSize) ? getLineCount(fontSize) : 1,
  };
}
