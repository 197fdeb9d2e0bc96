import mapValues from 'lodash/mapValues.js';

import { clampValue } from './clamp-value.js';

/*
 * A layout is `{ rowCount, colCount, cellAspectRatio, drawers }`. Its geometry
 * holds only lengths, in points. `cellWidth` and `cellHeight` include the gap.
 */

// A highlighted drawer grows at least to the size that shows its address.
const MIN_HIGHLIGHT_SIZE = { width: 26, height: 26 };
const HIGHLIGHT_GROWTH = 6;

function getFramePadding({ width, height }) {
  return clampValue(Math.min(width, height) * 0.03, 2, 6.5);
}

function createGeometry(layout, { cellWidth, cellHeight, padding }) {
  const gap = clampValue(Math.min(cellWidth, cellHeight) * 0.11, 0.75, 5);
  return {
    width: layout.colCount * cellWidth + 2 * padding,
    height: layout.rowCount * cellHeight + 2 * padding,
    cellWidth,
    cellHeight,
    padding,
    gap,
    drawerRadius: gap,
    frameRadius: padding + gap,
  };
}

function getMaxCellSize(layout, bounds) {
  const padding = getFramePadding(bounds);
  return {
    cellWidth: Math.max(1, (bounds.width - 2 * padding) / layout.colCount),
    cellHeight: Math.max(1, (bounds.height - 2 * padding) / layout.rowCount),
    padding,
  };
}

/** Returns the largest geometry inside `bounds` that keeps `cellAspectRatio`. */
export function fitGeometry(layout, bounds) {
  const { cellWidth, cellHeight, padding } = getMaxCellSize(layout, bounds);
  const fittedWidth = Math.min(cellWidth, cellHeight * layout.cellAspectRatio);
  return createGeometry(layout, {
    cellWidth: fittedWidth,
    cellHeight: fittedWidth / layout.cellAspectRatio,
    padding,
  });
}

/** Returns a geometry that fills `bounds` and ignores `cellAspectRatio`. */
export function stretchGeometry(layout, bounds) {
  return createGeometry(layout, getMaxCellSize(layout, bounds));
}

export function scaleGeometry(geometry, scale) {
  return mapValues(geometry, length => length * scale);
}

export function getDrawerRect(geometry, { row, col, rowSpan, colSpan }) {
  'worklet';
  const { cellWidth, cellHeight, padding, gap } = geometry;
  return {
    x: padding + col * cellWidth + gap / 2,
    y: padding + row * cellHeight + gap / 2,
    width: colSpan * cellWidth - gap,
    height: rowSpan * cellHeight - gap,
  };
}

export function inflateRect({ x, y, width, height }, distance) {
  return {
    x: x - distance,
    y: y - distance,
    width: width + 2 * distance,
    height: height + 2 * distance,
  };
}

export function getRectCenter({ x, y, width, height }) {
  return { x: x + width / 2, y: y + height / 2 };
}

/** Enlarges `drawerRect` around its center, with a bounded overhang past the frame. */
export function getHighlightRect(geometry, drawerRect) {
  const center = getRectCenter(drawerRect);
  const inflatedRect = inflateRect(drawerRect, HIGHLIGHT_GROWTH);
  const width = Math.max(inflatedRect.width, MIN_HIGHLIGHT_SIZE.width);
  const height = Math.max(inflatedRect.height, MIN_HIGHLIGHT_SIZE.height);
  const maxX = geometry.width + HIGHLIGHT_GROWTH - width;
  const maxY = geometry.height + HIGHLIGHT_GROWTH - height;
  return {
    x: clampValue(center.x - width / 2, -HIGHLIGHT_GROWTH, maxX),
    y: clampValue(center.y - height / 2, -HIGHLIGHT_GROWTH, maxY),
    width,
    height,
  };
}

export function getHandleRect(drawerRect) {
  const width = clampValue(drawerRect.width * 0.28, 4, 96);
  const height = clampValue(drawerRect.height * 0.14, 1.25, 7);
  const bottomMargin = Math.min(drawerRect.height * 0.28, 9);
  return {
    x: drawerRect.x + (drawerRect.width - width) / 2,
    y: drawerRect.y + drawerRect.height - bottomMargin - height,
    width,
    height,
  };
}

/** Returns the cell under `point`, or the nearest cell when it is outside. */
export function getNearestCell(layout, geometry, point) {
  'worklet';
  const row = Math.floor((point.y - geometry.padding) / geometry.cellHeight);
  const col = Math.floor((point.x - geometry.padding) / geometry.cellWidth);
  return {
    row: clampValue(row, 0, layout.rowCount - 1),
    col: clampValue(col, 0, layout.colCount - 1),
  };
}
