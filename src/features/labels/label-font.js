import fontkit from '@pdf-lib/fontkit';
import memoize from 'lodash/memoize.js';
import sumBy from 'lodash/sumBy.js';

// Scripts that are written left to right with one glyph per character.
const UNSHAPED_CHARACTER_PATTERN =
  /[\p{sc=Latin}\p{sc=Greek}\p{sc=Cyrillic}\p{sc=Han}\p{sc=Hiragana}\p{sc=Katakana}\p{sc=Hangul}\p{sc=Common}]/u;

// Estimated widths, in em, of the characters that a system font draws.
const FIRST_WIDE_CODE_POINT = 0x2600;
const WIDE_CHARACTER_WIDTH = 1.05;
const NARROW_CHARACTER_WIDTH = 0.65;

/** Parses a font file into the measuring and encoding functions of the labels. */
export function parseLabelFont(fontBytes) {
  const font = fontkit.create(fontBytes);
  const substituteGlyph = font.glyphForCodePoint('?'.codePointAt(0));
  const getGlyphWidth = glyph => glyph.advanceWidth / font.unitsPerEm;

  const getCharacterMetrics = memoize(character => {
    const codePoint = character.codePointAt(0);
    if (
      UNSHAPED_CHARACTER_PATTERN.test(character) &&
      font.hasGlyphForCodePoint(codePoint)
    ) {
      const glyph = font.glyphForCodePoint(codePoint);
      return {
        isSupported: true,
        glyphId: glyph.id,
        width: getGlyphWidth(glyph),
      };
    }
    const estimatedWidth =
      codePoint < FIRST_WIDE_CODE_POINT
        ? NARROW_CHARACTER_WIDTH
        : WIDE_CHARACTER_WIDTH;
    return {
      isSupported: false,
      glyphId: substituteGlyph.id,
      width: Math.max(estimatedWidth, getGlyphWidth(substituteGlyph)),
    };
  });
  const listMetrics = text =>
    Array.from(text, character => getCharacterMetrics(character));

  return {
    /** Returns the width of `text` in em. */
    measureText: text => sumBy(listMetrics(text), ({ width }) => width),
    canDrawText: text =>
      listMetrics(text).every(({ isSupported }) => isSupported),
    /** An unsupported character gets the glyph of a question mark. */
    listGlyphIds: text => listMetrics(text).map(({ glyphId }) => glyphId),
  };
}
