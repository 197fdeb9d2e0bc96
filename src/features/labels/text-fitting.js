export const LINE_HEIGHT_EM = 1.2;

const MIN_FONT_SIZE = 4;
const FONT_SIZE_STEP = 0.25;

// Fractions of the maximum font size. Text shrinks to the first before it wraps,
// and as far as the second if that keeps a long word on one line.
const WRAP_SCALE = 0.75;
const WORD_BREAK_SCALE = 0.5;

// The positions at which a line may end. The text between two of them is a segment.
const LINE_BREAK_PATTERNS = [
  /(?<= )/u,
  // After a separator, except in a word such as O-ring or a number such as 1/4.
  /(?<=\S{2}[-/,])(?=\p{L})/u,
  /(?<=\S\p{L}[-/,])(?=\d)/u,
  // These scripts have no spaces.
  /(?=[\p{sc=Han}\p{sc=Hiragana}\p{sc=Katakana}])/u,
];

// A flag, or a character with its combining marks, skin tone and joined emoji.
// Hermes has no Intl.Segmenter.
const GRAPHEME_PATTERN =
  /\p{Regional_Indicator}{2}|.(?:\p{M}|\p{Emoji_Modifier}|\u200D.)*/gu;

function splitSegments(text) {
  return LINE_BREAK_PATTERNS.reduce(
    (segments, pattern) => segments.flatMap(segment => segment.split(pattern)),
    [text],
  );
}

/** Joins consecutive `parts` for as long as the line fits. */
function joinIntoLines(parts, fitsLine) {
  const lines = [];
  for (const part of parts) {
    if (lines.length > 0 && fitsLine(lines.at(-1) + part)) {
      lines[lines.length - 1] += part;
    } else {
      lines.push(part);
    }
  }
  return lines;
}

function wrapGraphemes(text, fitsLine) {
  return joinIntoLines(text.match(GRAPHEME_PATTERN), fitsLine);
}

function wrapSegments(segments, fitsLine) {
  const parts = segments.flatMap(segment =>
    fitsLine(segment) ? segment : wrapGraphemes(segment, fitsLine),
  );
  return joinIntoLines(parts, fitsLine)
    .map(line => line.trim())
    .filter(Boolean);
}

function truncateLines(lines, lineCount, fitsLine) {
  const [lastLine] = wrapGraphemes(lines[lineCount - 1], line =>
    fitsLine(`${line}…`),
  );
  return [...lines.slice(0, lineCount - 1), `${lastLine}…`];
}

function wrapIntoBox(segments, fontSize, box, font) {
  const fitsLine = line =>
    font.measureText(line.trimEnd()) <= box.width / fontSize;
  const lines = wrapSegments(segments, fitsLine);
  const maxLineCount = Math.floor(box.height / (fontSize * LINE_HEIGHT_EM));
  if (lines.length <= maxLineCount) {
    return { lines, fontSize };
  }
  if (fontSize <= MIN_FONT_SIZE) {
    return { lines: truncateLines(lines, maxLineCount, fitsLine), fontSize };
  }
  return wrapIntoBox(segments, fontSize - FONT_SIZE_STEP, box, font);
}

/**
 * Returns `{ lines, fontSize }` that fit `box`, which is `{ width, height, maxFontSize }`.
 * Text shrinks, then wraps, and is truncated only at the minimum font size.
 */
export function fitText(text, box, font) {
  const { width, maxFontSize } = box;
  const singleLine = text
    .normalize('NFC')
    .replace(/[\s\p{Cc}]+/gu, ' ')
    .trim();
  if (!singleLine) {
    return { lines: [], fontSize: maxFontSize };
  }
  const getFittingFontSize = line => width / font.measureText(line.trimEnd());
  const singleLineFontSize = Math.min(
    getFittingFontSize(singleLine),
    maxFontSize,
  );
  if (singleLineFontSize >= maxFontSize * WRAP_SCALE) {
    return { lines: [singleLine], fontSize: singleLineFontSize };
  }
  const segments = splitSegments(singleLine);
  const minFontSize = Math.max(maxFontSize * WORD_BREAK_SCALE, MIN_FONT_SIZE);
  const wrappedFontSize = Math.min(
    maxFontSize * WRAP_SCALE,
    ...segments.map(getFittingFontSize).filter(size => size >= minFontSize),
  );
  const stepCount = Math.floor(wrappedFontSize / FONT_SIZE_STEP);
  return wrapIntoBox(segments, stepCount * FONT_SIZE_STEP, box, font);
}
