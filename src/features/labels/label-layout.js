import groupBy from 'lodash/groupBy.js';
import {
  getLabelFormat,
  getPageSize,
  getStartPositionCount,
  MM,
} from './label-formats.js';
import { getGridFrame, listCutMarks, listStripFrames } from './label-frames.js';
import { fitText, LINE_HEIGHT_EM } from './text-fitting.js';

export const ZERO_OFFSET = { x: 0, y: 0 };

const BASELINE_EM = 0.93;
const MAX_DETAIL_HEIGHT_RATIO = 0.4;

function getBlockHeight({ lines, fontSize }) {
  return lines.length * fontSize * LINE_HEIGHT_EM;
}

function positionLines({ lines, fontSize }, { x, y, maxWidth }) {
  return lines.map((text, index) => ({
    text,
    fontSize,
    maxWidth,
    x,
    y: y + (index * LINE_HEIGHT_EM + BASELINE_EM) * fontSize,
  }));
}

function getLabelTexts({ drawerLabel, drawerAddress, organizerName }) {
  const [title = '', ...details] = [
    drawerLabel,
    drawerAddress,
    organizerName,
  ].filter(text => text?.trim());
  return { title, detail: details.join(' · ') };
}

/** The title is above the detail, and the two are centered beside the code. */
function layOutTextLines(label, frame, { code, text }, font) {
  const { title, detail } = getLabelTexts(label);
  const left = code.left + code.size;
  const width = frame.width - left - text.padding;
  const height = frame.height - 2 * text.padding;

  const detailBlock = fitText(
    detail,
    {
      width,
      height: height * MAX_DETAIL_HEIGHT_RATIO,
      maxFontSize: text.detailFontSize,
    },
    font,
  );
  const detailHeight = getBlockHeight(detailBlock);
  const titleBlock = fitText(
    title,
    { width, height: height - detailHeight, maxFontSize: text.titleFontSize },
    font,
  );
  const titleHeight = getBlockHeight(titleBlock);

  const x = frame.x + left;
  const y = frame.y + (frame.height - titleHeight - detailHeight) / 2;
  return [
    ...positionLines(titleBlock, { x, y, maxWidth: width }),
    ...positionLines(detailBlock, { x, y: y + titleHeight, maxWidth: width }),
  ];
}

function layOutLabel(label, frame, format, font) {
  const { left, size, errorCorrectionLevel } = format.code;
  return {
    frame,
    code: {
      url: label.url,
      errorCorrectionLevel,
      size,
      x: frame.x + left,
      y: frame.y + (frame.height - size) / 2,
    },
    textLines: layOutTextLines(label, frame, format, font),
    cutMarks: format.grid ? [] : listCutMarks(frame),
  };
}

/** Rolls and plain paper have no used positions, so they ignore `startIndex`. */
function getSkippedPositionCount(format, startIndex) {
  const maxIndex = getStartPositionCount(format) - 1;
  if (maxIndex === 0) {
    return 0;
  }
  if (
    !Number.isInteger(startIndex) ||
    startIndex < 0 ||
    startIndex > maxIndex
  ) {
    throw new RangeError(
      `startIndex must be an integer between 0 and ${maxIndex}, received ${startIndex}`,
    );
  }
  return startIndex;
}

/**
 * Positions everything that the preview and the PDF draw, from each page's top-left
 * corner. Returns `{ pageSize, pages }`; a page is an array of
 * `{ frame, code, textLines, cutMarks }`, and a text line's `y` is its baseline.
 *
 * @param font The result of `parseLabelFont`.
 * @param startIndex The number of used positions on the first sheet.
 * @param offsetMm `{ x, y }`, which moves the print right and down.
 * @param region A country code, which selects the size of plain paper.
 */
export function layOutLabels({
  formatId,
  labels,
  font,
  startIndex = 0,
  offsetMm = ZERO_OFFSET,
  region,
}) {
  const format = getLabelFormat(formatId);
  const pageSize = getPageSize(format, region);
  const skippedCount = getSkippedPositionCount(format, startIndex);
  const frames = format.grid
    ? labels.map((_, index) => getGridFrame(format.grid, skippedCount + index))
    : listStripFrames(labels, pageSize);

  const labelLayouts = frames.map((frame, index) => {
    const x = frame.x + offsetMm.x * MM;
    const y = frame.y + offsetMm.y * MM;
    return layOutLabel(labels[index], { ...frame, x, y }, format, font);
  });
  const pages = groupBy(labelLayouts, ({ frame }) => frame.pageIndex);
  return { pageSize, pages: Object.values(pages) };
}
