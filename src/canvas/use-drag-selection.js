import { usePanGesture } from 'react-native-gesture-handler';
import { useSharedValue } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

import { getNearestCell } from './cabinet-geometry.js';
import { findIntersectingDrawers, getBoundingRegion } from './grid-regions.js';
import { MAX_TAP_DISTANCE } from './use-drawer-press.js';
import { getContentPoint } from './zoom-transform.js';

/**
 * `region` follows a one-finger drag on the UI thread, so React does not render
 * during it. On release, `onDragSelect` receives the drawers in the region.
 */
export function useDragSelection({ layout, limits, transform, onDragSelect }) {
  const startCell = useSharedValue(null);
  const region = useSharedValue(null);
  const gridSize = { rowCount: layout.rowCount, colCount: layout.colCount };

  function selectRegion(finalRegion) {
    onDragSelect(findIntersectingDrawers(layout.drawers, finalRegion));
  }

  function getCellAtPoint(point) {
    'worklet';
    const contentPoint = getContentPoint(point, transform.get(), limits);
    return getNearestCell(gridSize, limits.content, contentPoint);
  }

  function updateRegion(event) {
    'worklet';
    region.set(getBoundingRegion([startCell.get(), getCellAtPoint(event)]));
  }

  const gesture = usePanGesture({
    enabled: Boolean(onDragSelect),
    maxPointers: 1,
    minDistance: MAX_TAP_DISTANCE,
    onBegin: event => {
      'worklet';
      startCell.set(getCellAtPoint(event));
    },
    onActivate: updateRegion,
    onUpdate: updateRegion,
    onDeactivate: ({ canceled }) => {
      'worklet';
      if (!canceled) {
        scheduleOnRN(selectRegion, region.get());
      }
      region.set(null);
    },
  });

  return { gesture, region };
}
