// Every length in this feature is in PDF points unless its name gives another unit.
const INCH = 72;
export const MM = INCH / 25.4;

const LETTER_PAGE = { width: 8.5 * INCH, height: 11 * INCH };
const A4_PAGE = { width: 210 * MM, height: 297 * MM };

// Regions whose office paper is Letter.
const LETTER_REGIONS = 'BZ CA CL CO CR GT MX NI PA PH PR SV US VE'.split(' ');

/**
 * - `grid` positions die-cut labels. A format without it is cut from plain paper.
 * - `code.size` includes the quiet zone; `code.left` is its distance from the label's edge.
 * - `text.padding` keeps text inside the printable area despite feed tolerances.
 */
export const LABEL_FORMATS = [
  {
    id: 'avery-5160',
    name: 'Avery 5160',
    description: '30 labels of 2⅝ × 1 in per Letter sheet',
    page: LETTER_PAGE,
    grid: {
      colCount: 3,
      rowCount: 10,
      width: 2.625 * INCH,
      height: INCH,
      left: 0.1875 * INCH,
      top: 0.5 * INCH,
      colPitch: 2.75 * INCH,
    },
    code: { left: 0, size: 70, errorCorrectionLevel: 'M' },
    text: { padding: 2 * MM, titleFontSize: 16, detailFontSize: 9 },
  },
  {
    id: 'brother-dk-11201',
    name: 'Brother DK-11201',
    description: 'A roll of 90 × 29 mm labels for Brother QL printers',
    page: { width: 90 * MM, height: 29 * MM },
    grid: {
      colCount: 1,
      rowCount: 1,
      width: 90 * MM,
      height: 29 * MM,
      left: 0,
      top: 0,
      colPitch: 0,
    },
    code: { left: 2 * MM, size: 26 * MM, errorCorrectionLevel: 'M' },
    text: { padding: 3.5 * MM, titleFontSize: 20, detailFontSize: 10 },
  },
  {
    id: 'a4-sheet',
    name: 'A4 sheet',
    description: '21 labels of 63.5 × 38.1 mm per sheet, like Avery L7160',
    page: A4_PAGE,
    grid: {
      colCount: 3,
      rowCount: 7,
      width: 63.5 * MM,
      height: 38.1 * MM,
      left: 7.2 * MM,
      top: 15.15 * MM,
      colPitch: 66.04 * MM,
    },
    code: { left: 0, size: 27 * MM, errorCorrectionLevel: 'M' },
    text: { padding: 2.5 * MM, titleFontSize: 18, detailFontSize: 10 },
  },
  {
    id: 'letter-sheet',
    name: 'Letter sheet',
    description: '10 labels of 4 × 2 in per sheet, like Avery 5163',
    page: LETTER_PAGE,
    grid: {
      colCount: 2,
      rowCount: 5,
      width: 4 * INCH,
      height: 2 * INCH,
      left: 0.15625 * INCH,
      top: 0.5 * INCH,
      colPitch: 4.1875 * INCH,
    },
    code: { left: 2, size: 116, errorCorrectionLevel: 'M' },
    text: { padding: 4 * MM, titleFontSize: 26, detailFontSize: 13 },
  },
  {
    id: 'modular-strip',
    name: 'Modular strips',
    description: '12 mm strips for 42 mm bins, cut from plain paper',
    // Level L saves one QR version, so the modules are larger.
    code: { left: 0, size: 12 * MM, errorCorrectionLevel: 'L' },
    text: { padding: 0.8 * MM, titleFontSize: 11, detailFontSize: 6.5 },
  },
];

export function getLabelFormat(formatId) {
  const format = LABEL_FORMATS.find(({ id }) => id === formatId);
  if (!format) {
    const formatIds = LABEL_FORMATS.map(({ id }) => id).join(', ');
    throw new RangeError(
      `formatId must be one of ${formatIds}, received ${formatId}`,
    );
  }
  return format;
}

/** Returns the number of positions at which a job can start. */
export function getStartPositionCount({ grid }) {
  return grid ? grid.colCount * grid.rowCount : 1;
}

/** Plain paper has the usual size of `region`, in landscape to fit wide strips. */
export function getPageSize(format, region) {
  const paper = LETTER_REGIONS.includes(region) ? LETTER_PAGE : A4_PAGE;
  return format.page ?? { width: paper.height, height: paper.width };
}
