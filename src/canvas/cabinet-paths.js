import { getDrawerRect, getHandleRect } from './cabinet-geometry.js';

/* SVG path data. One path for many drawers keeps the native node count low. */

function getRoundedRectPath({ x, y, width, height }, radius) {
  const arc = `a${radius} ${radius} 0 0 1`;
  const edgeWidth = width - 2 * radius;
  const edgeHeight = height - 2 * radius;
  return [
    `M${x + radius} ${y}`,
    `h${edgeWidth}${arc} ${radius} ${radius}`,
    `v${edgeHeight}${arc} ${-radius} ${radius}`,
    `h${-edgeWidth}${arc} ${-radius} ${-radius}`,
    `v${-edgeHeight}${arc} ${radius} ${-radius}z`,
  ].join('');
}

export function getHandlePath(drawerRect) {
  const { x, y, width, height } = getHandleRect(drawerRect);
  const radiusX = Math.min(height, width / 2);
  const arc = `a${radiusX} ${height} 0 0 1 ${-radiusX}`;
  const bottomEdge = `h${2 * radiusX - width}`;
  return `M${x} ${y}h${width}${arc} ${height}${bottomEdge}${arc} ${-height}z`;
}

export function getFrontsPath(geometry, drawers) {
  return drawers
    .map(drawer => getDrawerRect(geometry, drawer))
    .map(rect => getRoundedRectPath(rect, geometry.drawerRadius))
    .join('');
}

export function getHandlesPath(geometry, drawers) {
  return drawers
    .map(drawer => getHandlePath(getDrawerRect(geometry, drawer)))
    .join('');
}
