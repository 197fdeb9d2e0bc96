import { memo } from 'react';
import { Path } from 'react-native-svg';
import groupBy from 'lodash/groupBy.js';

import { useTheme } from '../common/theme.js';
import {
  getDrawerFrontColor,
  HANDLE_COLOR,
  lightenColor,
} from './cabinet-colors.js';
import { fitGeometry } from './cabinet-geometry.js';
import { getFrontsPath, getHandlesPath } from './cabinet-paths.js';
import { CabinetSvg } from './cabinet-svg.js';

const MIN_HANDLE_CELL_SIZE = 10;

export function MiniatureDrawers({ geometry, drawers }) {
  const theme = useTheme();
  const drawersByColor = groupBy(drawers, drawer =>
    getDrawerFrontColor(theme, drawer.color),
  );
  const hasHandles =
    Math.min(geometry.cellWidth, geometry.cellHeight) >= MIN_HANDLE_CELL_SIZE;
  return (
    <>
      {Object.entries(drawersByColor).map(([color, colorDrawers]) => (
        <Path
          key={color}
          d={getFrontsPath(geometry, colorDrawers)}
          fill={lightenColor(color, 0.07)}
        />
      ))}
      {hasHandles && (
        <Path d={getHandlesPath(geometry, drawers)} fill={HANDLE_COLOR} />
      )}
    </>
  );
}

export const CabinetMiniature = memo(function CabinetMiniature({
  layout,
  width,
  height,
}) {
  const geometry = fitGeometry(layout, { width, height });
  return (
    <CabinetSvg geometry={geometry} width={width} height={height}>
      <MiniatureDrawers geometry={geometry} drawers={layout.drawers} />
    </CabinetSvg>
  );
});
