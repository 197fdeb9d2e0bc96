import { useRef } from 'react';
import { usePanGesture } from 'react-native-gesture-handler';
import isEqual from 'lodash/isEqual.js';

import { findIntersectingDrawers, getBoundingRegion } from './grid-regions.js';
import { MAX_TAP_DISTANCE } from './use-drawer-press.js';

/**
 * Returns a one-finger gesture that calls `onDragSelect` with the drawers between
 * the first cell and the current one, once per change of cell.
 */
export function useDragSelection({ drawers, getCellAtPoint, onDragSelect }) {
  const dragRef = useRef(null);

  function startDrag(event) {
    dragRef.current = { startCell: getCellAtPoint(event), endCell: null };
  }

  function updateDrag(event) {
    const drag = dragRef.current;
    const cell = getCellAtPoint(event);
    if (!isEqual(cell, drag.endCell)) {
      drag.endCell = cell;
      const region = getBoundingRegion([drag.startCell, cell]);
      onDragSelect(findIntersectingDrawers(drawers, region));
    }
  }

  return usePanGesture({
    enabled: Boolean(onDragSelect),
    disableReanimated: true,
    maxPointers: 1,
    minDistance: MAX_TAP_DISTANCE,
    onBegin: startDrag,
    onActivate: updateDrag,
    onUpdate: updateDrag,
  });
}
