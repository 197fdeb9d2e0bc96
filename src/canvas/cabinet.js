import { useMemo } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import {
  GestureDetector,
  useCompetingGestures,
  useSimultaneousGestures,
} from 'react-native-gesture-handler';
import Animated, { useAnimatedStyle } from 'react-native-reanimated';

import { Text } from '../common/text.js';
import { SPACING } from '../common/theme.js';
import { CabinetCanvas } from './cabinet-canvas.js';
import { getDrawerRect, scaleGeometry } from './cabinet-geometry.js';
import {
  getDetailLevel,
  canFitLabel,
  MAX_DRAWER_FONT_SCALE,
} from './drawer-detail.js';
import { DrawerLayer } from './drawer-layer.js';
import { GridAxes } from './grid-axes.js';
import { useDragSelection } from './use-drag-selection.js';
import { useDrawerPress } from './use-drawer-press.js';
import { useViewport } from './use-viewport.js';
import { useZoom } from './use-zoom.js';
import { getZoomLimits } from './zoom-limits.js';

function ZoomHint({ limits: { viewport, content } }) {
  const spaceBelow = (viewport.height - content.height) / 2;
  if (spaceBelow < SPACING.xxl) {
    return null;
  }
  return (
    <Text
      aria-hidden
      variant="detail"
      color="textMuted"
      maxFontSizeMultiplier={MAX_DRAWER_FONT_SCALE}
      style={styles.hint}
    >
      Pinch or double-tap to zoom
    </Text>
  );
}

function ZoomableCabinet({
  layout,
  viewport,
  onDrawerPress,
  onDragSelect,
  ...layerProps
}) {
  const { rowCount, colCount, cellAspectRatio, drawers } = layout;
  const fontScale = Math.min(
    useWindowDimensions().fontScale,
    MAX_DRAWER_FONT_SCALE,
  );
  const limits = useMemo(
    () =>
      getZoomLimits(
        { rowCount, colCount, cellAspectRatio },
        viewport,
        SPACING.lg,
      ),
    [rowCount, colCount, cellAspectRatio, viewport],
  );
  const zoom = useZoom(limits, onDragSelect ? 2 : 1);
  const { transform, layoutScale } = zoom;
  const geometry = useMemo(
    () => scaleGeometry(limits.content, layoutScale),
    [limits, layoutScale],
  );

  // Waiting for a second tap delays the first, so only dense grids have double tap.
  const isDense = drawers.some(
    drawer => !canFitLabel(getDrawerRect(limits.content, drawer), fontScale),
  );
  const toggleZoom = drawer =>
    zoom.toggleZoom(getDrawerRect(limits.content, drawer));
  const pressHandlers = useDrawerPress({
    onTap: onDrawerPress,
    onDoubleTap: isDense || zoom.isZoomed ? toggleZoom : null,
  });
  const drag = useDragSelection({ layout, limits, transform, onDragSelect });
  // On iOS a one-finger pan also tracks one finger of a pinch, unless they compete.
  const gesture = useCompetingGestures(
    useSimultaneousGestures(zoom.pinchGesture, zoom.panGesture),
    drag.gesture,
  );

  const zoomStyle = useAnimatedStyle(() => ({
    transform: [
      { translateX: transform.value.x },
      { translateY: transform.value.y },
      { scale: transform.value.scale },
    ],
  }));
  // The inverse scale commits together with the larger layout, so nothing jumps.
  const layoutStyle = {
    width: geometry.width,
    height: geometry.height,
    transform: [{ scale: 1 / layoutScale }],
  };
  const hasAxes = drawers.some(
    drawer =>
      getDetailLevel(getDrawerRect(geometry, drawer), fontScale) === 'none',
  );
  const sharedProps = { drawers, geometry, fontScale };

  return (
    <GestureDetector gesture={gesture}>
      <View style={styles.viewport} collapsable={false}>
        <CabinetCanvas
          {...sharedProps}
          viewport={viewport}
          transform={transform}
          layoutScale={layoutScale}
        />
        <Animated.View style={zoomStyle}>
          <View style={layoutStyle}>
            {hasAxes && (
              <GridAxes
                rowCount={rowCount}
                colCount={colCount}
                geometry={geometry}
              />
            )}
            <DrawerLayer
              {...sharedProps}
              {...layerProps}
              pressHandlers={pressHandlers}
              dragRegion={onDragSelect && drag.region}
            />
          </View>
        </Animated.View>
        {isDense && !zoom.isZoomed && <ZoomHint limits={limits} />}
      </View>
    </GestureDetector>
  );
}

/**
 * Draws `layout` to scale in the space of its parent.
 *
 * - `getDrawerStatus(drawer)` returns `{ itemCount, alertText, isDisabled }`.
 * - `highlightedDrawerId` and the set `matchingDrawerIds` dim the other drawers.
 * - `selectedDrawerIds` is a set. `onDragSelect(drawers)` enables drag selection,
 *   and panning then takes two fingers.
 */
export function Cabinet(props) {
  const { viewport, onLayout } = useViewport();
  return (
    <View style={styles.container} onLayout={onLayout}>
      {viewport && <ZoomableCabinet {...props} viewport={viewport} />}
    </View>
  );
}

const styles = StyleSheet.create({
  container: { flex: 1 },
  hint: { position: 'absolute', bottom: SPACING.sm, userSelect: 'none' },
  viewport: {
    position: 'absolute',
    width: '100%',
    height: '100%',
    alignItems: 'center',
    justifyContent: 'center',
    overflow: 'hidden',
  },
});
