import { drawObject, grayscale } from 'pdf-lib';
import { encodeQrCode } from './qr-code.js';

const CUT_MARK_THICKNESS = 0.3;

/**
 * Draws the code as one form XObject. pdf-lib's drawing methods allocate several
 * objects per path segment and deflate them in JavaScript, which takes seconds
 * per sheet without a JIT. A single fill leaves no seams between the rows.
 */
export function drawCode(page, code) {
  const { moduleCount, runs } = encodeQrCode(code);
  const moduleSize = code.size / moduleCount;
  const rectangles = runs.map(({ x, y, length }) => `${x} ${y} ${length} 1 re`);
  const { context } = page.doc;
  const form = context.stream(`0 g\n${rectangles.join('\n')}\nf`, {
    Type: 'XObject',
    Subtype: 'Form',
    BBox: [0, 0, moduleCount, moduleCount],
    Matrix: [moduleSize, 0, 0, -moduleSize, code.x, page.getHeight() - code.y],
    Resources: {},
  });
  const formName = page.node.newXObject('Code', context.register(form));
  page.pushOperators(drawObject(formName));
}

export function drawCutMarks(page, cutMarks) {
  const pageHeight = page.getHeight();
  for (const { x1, y1, x2, y2 } of cutMarks) {
    page.drawLine({
      start: { x: x1, y: pageHeight - y1 },
      end: { x: x2, y: pageHeight - y2 },
      thickness: CUT_MARK_THICKNESS,
      color: grayscale(0),
    });
  }
}
