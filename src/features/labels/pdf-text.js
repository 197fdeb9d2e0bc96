import fontkit from '@pdf-lib/fontkit';
import memoize from 'lodash/memoize.js';
import {
  beginText,
  endText,
  moveText,
  PDFHexString,
  setFontAndSize,
  showText,
} from 'pdf-lib';

const IMAGE_PIXELS_PER_POINT = 300 / 72;

function encodeGlyphIds(glyphIds) {
  return PDFHexString.of(
    glyphIds.map(id => id.toString(16).padStart(4, '0')).join(''),
  );
}

/**
 * Embeds the font and returns `drawTextLine(page, textLine)`. A line that the font
 * cannot draw becomes an image; without `renderTextImage`, each of its unsupported
 * characters prints as a question mark.
 */
export async function createTextRenderer(
  pdfDocument,
  { font, fontBytes, renderTextImage },
) {
  pdfDocument.registerFontkit(fontkit);
  // Embedded whole, so that its glyph ids are the character codes. fontkit's
  // subsetter also corrupts fonts whose glyphs have an odd byte length.
  const pdfFont = await pdfDocument.embedFont(fontBytes, { subset: false });
  const getFontName = memoize(page =>
    page.node.newFontDictionary(pdfFont.name, pdfFont.ref),
  );

  const embedTextImage = memoize(
    async (text, fontSize) => {
      const { pngBytes, baseline } = await renderTextImage(text, { fontSize });
      return { image: await pdfDocument.embedPng(pngBytes), baseline };
    },
    (text, fontSize) => `${fontSize} ${text}`,
  );

  function drawGlyphs(page, { text, fontSize, x, y }) {
    page.pushOperators(
      beginText(),
      setFontAndSize(getFontName(page), fontSize),
      moveText(x, page.getHeight() - y),
      showText(encodeGlyphIds(font.listGlyphIds(text))),
      endText(),
    );
  }

  async function drawTextImage(page, { text, fontSize, maxWidth, x, y }) {
    const pixelFontSize = Math.ceil(fontSize * IMAGE_PIXELS_PER_POINT);
    const { image, baseline } = await embedTextImage(text, pixelFontSize);
    // Compresses the image now, between progress reports, and not during `save`.
    await image.embed();
    // The layout only estimated the width of this line.
    const scale = Math.min(fontSize / pixelFontSize, maxWidth / image.width);
    page.drawImage(image, {
      ...image.scale(scale),
      x,
      y: page.getHeight() - y - (image.height - baseline) * scale,
    });
  }

  return async function drawTextLine(page, textLine) {
    if (renderTextImage && !font.canDrawText(textLine.text)) {
      await drawTextImage(page, textLine);
    } else {
      drawGlyphs(page, textLine);
    }
  };
}
