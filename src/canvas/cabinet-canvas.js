import { memo } from 'react';
import { StyleSheet } from 'react-native';
import {
  BlurMask,
  Canvas,
  Group,
  LinearGradient,
  Path,
  RoundedRect,
} from '@shopify/react-native-skia';
import { useDerivedValue } from 'react-native-reanimated';

import { useTheme } from '../common/theme.js';
import {
  darkenColor,
  getDrawerFrontColor,
  HANDLE_COLOR,
  lightenColor,
} from './cabinet-colors.js';
import { getDrawerRect } from './cabinet-geometry.js';
import { getHandlePath } from './cabinet-paths.js';
import { getDetailLevel } from './drawer-detail.js';

const SHADOW_COLOR = 'rgba(0, 0, 0, 0.25)';

function Frame({ geometry: { width, height, frameRadius }, color }) {
  const shape = { x: 0, y: 0, width, height, r: frameRadius };
  return (
    <>
      <RoundedRect {...shape} y={4} color={SHADOW_COLOR}>
        <BlurMask blur={5} />
      </RoundedRect>
      <RoundedRect {...shape} color={color} />
      <RoundedRect
        {...shape}
        color={lightenColor(color, 0.14)}
        style="stroke"
        strokeWidth={1}
      />
    </>
  );
}

// React context does not cross into Skia's renderer, so `theme` is a prop.
const Front = memo(function Front({ drawer, geometry, theme, fontScale }) {
  const rect = getDrawerRect(geometry, drawer);
  const radius = geometry.drawerRadius;
  const color = getDrawerFrontColor(theme, drawer.color);
  const hasHandle = getDetailLevel(rect, fontScale) === 'full';
  const bevelHeight = Math.min(2.5, rect.height * 0.06);
  return (
    <>
      <RoundedRect {...rect} r={radius} color={darkenColor(color, 0.14)} />
      <RoundedRect {...rect} height={rect.height - bevelHeight} r={radius}>
        <LinearGradient
          start={{ x: 0, y: rect.y }}
          end={{ x: 0, y: rect.y + rect.height }}
          colors={[lightenColor(color, 0.1), color]}
        />
      </RoundedRect>
      {hasHandle && <Path path={getHandlePath(rect)} color={HANDLE_COLOR} />}
    </>
  );
});

/**
 * Draws the frame and the drawer fronts. The canvas keeps the viewport's size at
 * every zoom level, because a zoomed cabinet can exceed the GPU's texture limit.
 */
export const CabinetCanvas = memo(function CabinetCanvas({
  drawers,
  geometry,
  viewport,
  transform,
  layoutScale,
  fontScale,
}) {
  const theme = useTheme();
  const zoomMatrix = useDerivedValue(() => [
    { translateX: viewport.width / 2 + transform.value.x },
    { translateY: viewport.height / 2 + transform.value.y },
    { scale: transform.value.scale },
  ]);
  const layoutMatrix = [
    { scale: 1 / layoutScale },
    { translateX: -geometry.width / 2 },
    { translateY: -geometry.height / 2 },
  ];
  return (
    <Canvas style={styles.canvas} colorSpace="srgb">
      <Group transform={zoomMatrix}>
        <Group transform={layoutMatrix}>
          <Frame geometry={geometry} color={theme.colors.cabinetFrame} />
          {drawers.map(drawer => (
            <Front
              key={drawer.id}
              drawer={drawer}
              geometry={geometry}
              theme={theme}
              fontScale={fontScale}
            />
          ))}
        </Group>
      </Group>
    </Canvas>
  );
});

const styles = StyleSheet.create({
  canvas: {
    position: 'absolute',
    width: '100%',
    height: '100%',
    pointerEvents: 'none',
  },
});
