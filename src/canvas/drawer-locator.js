import { memo } from 'react';
import { Path } from 'react-native-svg';

import { useTheme } from '../common/theme.js';
import { lightenColor } from './cabinet-colors.js';
import {
  getDrawerRect,
  inflateRect,
  stretchGeometry,
} from './cabinet-geometry.js';
import { getFrontsPath } from './cabinet-paths.js';
import { CabinetSvg, HighlightRect } from './cabinet-svg.js';

const HEIGHT_RATIO = 52 / 46;

/** Shows `drawer` highlighted in its cabinet, stretched so that rows align. */
export const DrawerLocator = memo(function DrawerLocator({
  layout,
  drawer,
  size = 46,
}) {
  const { colors } = useTheme();
  const bounds = { width: size, height: Math.round(size * HEIGHT_RATIO) };
  const geometry = stretchGeometry(layout, bounds);
  return (
    <CabinetSvg geometry={geometry} {...bounds}>
      <Path
        d={getFrontsPath(geometry, layout.drawers)}
        fill={lightenColor(colors.header, 0.34)}
      />
      <HighlightRect
        rect={inflateRect(getDrawerRect(geometry, drawer), 1.5)}
        radius={2}
        outlineWidth={1}
      />
    </CabinetSvg>
  );
});
