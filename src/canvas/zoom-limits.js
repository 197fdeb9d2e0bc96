import clamp from 'lodash/clamp.js';

import { fitGeometry } from './cabinet-geometry.js';

// At the maximum scale, one cell has room for a 40-character label.
const ZOOMED_CELL_SIZE = { width: 104, height: 76 };

export function getZoomLimits(grid, viewport, margin) {
  const content = fitGeometry(grid, {
    width: viewport.width - 2 * margin,
    height: viewport.height - 2 * margin,
  });
  const requiredScale = Math.max(
    ZOOMED_CELL_SIZE.width / content.cellWidth,
    ZOOMED_CELL_SIZE.height / content.cellHeight,
  );
  return { viewport, content, margin, maxScale: clamp(requiredScale, 2, 8) };
}
