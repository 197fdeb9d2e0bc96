import { View } from 'react-native';
import Svg, { G, Rect } from 'react-native-svg';

import { useTheme } from '../common/theme.js';
import { HIGHLIGHT_OUTLINE_COLOR } from './cabinet-colors.js';

/** Draws the frame of `geometry` and `children`, centered in the given size. */
export function CabinetSvg({ geometry, width, height, children }) {
  const { colors } = useTheme();
  const offsetX = (width - geometry.width) / 2;
  const offsetY = (height - geometry.height) / 2;
  return (
    <View aria-hidden>
      <Svg width={width} height={height}>
        <G transform={`translate(${offsetX} ${offsetY})`}>
          <Rect
            width={geometry.width}
            height={geometry.height}
            rx={geometry.frameRadius}
            fill={colors.cabinetFrame}
          />
          {children}
        </G>
      </Svg>
    </View>
  );
}

export function HighlightRect({ rect, radius, outlineWidth }) {
  const { colors } = useTheme();
  return (
    <Rect
      {...rect}
      rx={radius}
      fill={colors.accent}
      stroke={HIGHLIGHT_OUTLINE_COLOR}
      strokeWidth={outlineWidth}
    />
  );
}
