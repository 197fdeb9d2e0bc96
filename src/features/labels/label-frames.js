import { MM } from './label-formats.js';

// A frame is `{ pageIndex, x, y, width, height }`, from the page's top-left corner.

const MODULAR_GRID_PITCH = 42 * MM;
const STRIP_CLEARANCE = 6 * MM;
const STRIP_HEIGHT = 12 * MM;
const STRIP_GAP = 5 * MM;
const PAGE_MARGIN = 15 * MM;
const CUT_MARK_START = 0.5 * MM;
const CUT_MARK_END = 2 * MM;

// The widest strip that fits both A4 and Letter. Wider drawers get this width.
const MAX_STRIP_COL_SPAN = 6;

/** `positionIndex` counts in reading order and continues across pages. */
export function getGridFrame(grid, positionIndex) {
  const { colCount, rowCount, width, height, left, top, colPitch } = grid;
  const rowIndex = Math.floor(positionIndex / colCount);
  return {
    pageIndex: Math.floor(rowIndex / rowCount),
    x: left + (positionIndex % colCount) * colPitch,
    y: top + (rowIndex % rowCount) * height,
    width,
    height,
  };
}

/** Returns one frame per label, filling each row before starting the next. */
export function listStripFrames(labels, pageSize) {
  let pageIndex = 0;
  let x = PAGE_MARGIN;
  let y = PAGE_MARGIN;
  return labels.map(({ colSpan }) => {
    const width =
      Math.min(colSpan ?? 1, MAX_STRIP_COL_SPAN) * MODULAR_GRID_PITCH -
      STRIP_CLEARANCE;
    if (x + width > pageSize.width - PAGE_MARGIN) {
      x = PAGE_MARGIN;
      y += STRIP_HEIGHT + STRIP_GAP;
    }
    if (y + STRIP_HEIGHT > pageSize.height - PAGE_MARGIN) {
      y = PAGE_MARGIN;
      pageIndex += 1;
    }
    const frame = { pageIndex, x, y, width, height: STRIP_HEIGHT };
    x += width + STRIP_GAP;
    return frame;
  });
}

/** Returns two lines per corner, which extend the frame's edges outwards. */
export function listCutMarks({ x, y, width, height }) {
  const corners = [
    { x, y, xSign: -1, ySign: -1 },
    { x: x + width, y, xSign: 1, ySign: -1 },
    { x, y: y + height, xSign: -1, ySign: 1 },
    { x: x + width, y: y + height, xSign: 1, ySign: 1 },
  ];
  return corners.flatMap(listCornerMarks);
}

function listCornerMarks({ x, y, xSign, ySign }) {
  return [
    {
      x1: x + xSign * CUT_MARK_START,
      y1: y,
      x2: x + xSign * CUT_MARK_END,
      y2: y,
    },
    {
      x1: x,
      y1: y + ySign * CUT_MARK_START,
      x2: x,
      y2: y + ySign * CUT_MARK_END,
    },
  ];
}
