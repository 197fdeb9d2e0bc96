import clamp from 'lodash/clamp.js';

export const LINE_HEIGHT_EM = 1.2;

const MIN_FONT_SIZE = 4;
const FONT_SIZE_STEP = 0.25;

// Fractions of the maximum font size. Text shrinks to the first before it wraps
// between words, and to the second before it wraps inside a word.
const WRAP_SCALE = 0.75;
const WORD_BREAK_SCALE = 0.5;

// These scripts have no spaces, and a line may end after any of their characters.
const UNSPACED_SCRIPT_PATTERN = /[\p{sc=Han}\p{sc=Hiragana}\p{sc=Katakana}]/u;

/** Joins consecutive `parts` with `separator` for as long as the line fits. */
function joinIntoLines(parts, separator, fitsLine) {
  const lines = [];
  for (const part of parts) {
    if (lines.length > 0 && fitsLine(lines.at(-1) + separator + part)) {
      lines[lines.length - 1] += separator + part;
    } else {
      lines.push(part);
    }
  }
  return lines;
}

/** Combining marks stay with the preceding character. */
function splitCharacters(text) {
  return text.match(/.\p{M}*/gu);
}

function wrapWords(words, fitsLine) {
  const parts = words.flatMap(word =>
    fitsLine(word) ? word : joinIntoLines(splitCharacters(word), '', fitsLine),
  );
  return joinIntoLines(parts, ' ', fitsLine);
}

function truncateLines(lines, lineCount, fitsLine) {
  const [lastLine] = joinIntoLines(
    splitCharacters(lines[lineCount - 1]),
    '',
    line => fitsLine(`${line}…`),
  );
  return [...lines.slice(0, lineCount - 1), `${lastLine}…`];
}

function wrapIntoBox(words, fontSize, box, font) {
  const fitsLine = line => font.measureText(line) <= box.width / fontSize;
  const lines = wrapWords(words, fitsLine);
  const maxLineCount = Math.floor(box.height / (fontSize * LINE_HEIGHT_EM));
  if (lines.length <= maxLineCount) {
    return { lines, fontSize };
  }
  if (fontSize <= MIN_FONT_SIZE) {
    return { lines: truncateLines(lines, maxLineCount, fitsLine), fontSize };
  }
  return wrapIntoBox(words, fontSize - FONT_SIZE_STEP, box, font);
}

/**
 * Returns `{ lines, fontSize }` that fit `box`, which is `{ width, height, maxFontSize }`.
 * Text shrinks, then wraps, and is truncated only at the minimum font size.
 */
export function fitText(text, box, font) {
  const { width, maxFontSize } = box;
  const words = text.normalize('NFC').match(/[^\s\p{Cc}]+/gu);
  if (!words) {
    return { lines: [], fontSize: maxFontSize };
  }
  const singleLine = words.join(' ');
  const singleLineFontSize = width / font.measureText(singleLine);
  if (singleLineFontSize >= maxFontSize * WRAP_SCALE) {
    const fontSize = Math.min(singleLineFontSize, maxFontSize);
    return { lines: [singleLine], fontSize };
  }
  const wordWidths = words
    .filter(word => !UNSPACED_SCRIPT_PATTERN.test(word))
    .map(font.measureText);
  const wrappedFontSize = clamp(
    width / Math.max(0, ...wordWidths),
    Math.max(maxFontSize * WORD_BREAK_SCALE, MIN_FONT_SIZE),
    maxFontSize * WRAP_SCALE,
  );
  const stepCount = Math.floor(wrappedFontSize / FONT_SIZE_STEP);
  return wrapIntoBox(words, stepCount * FONT_SIZE_STEP, box, font);
}
