import { Path, Rect } from 'react-native-svg';

import { getSectionColor, HANDLE_COLOR } from './cabinet-colors.js';
import { fitGeometry, getDrawerRect, inflateRect } from './cabinet-geometry.js';
import { MiniatureDrawers } from './cabinet-miniature.js';
import { getHandlePath } from './cabinet-paths.js';
import { CabinetSvg, HighlightRect } from './cabinet-svg.js';
import { listGridCells } from './grid-regions.js';

function createLogoLayout(rowColors) {
  const grid = {
    rowCount: rowColors.length,
    colCount: 3,
    cellAspectRatio: 1.3,
  };
  const drawers = listGridCells(grid).map(cell => ({
    ...cell,
    color: rowColors[cell.row],
  }));
  return { ...grid, drawers };
}

const VARIANTS = {
  logo: {
    layout: createLogoLayout(['Blue', 'Yellow', 'Green'].map(getSectionColor)),
    highlightedIndex: 5,
  },
  blank: {
    layout: createLogoLayout([null, null, null, null]),
    highlightedIndex: 4,
  },
};

// Stacked translucent rectangles approximate a blur without an SVG filter.
const SHADOW_SPREADS = [-2, -1, 0, 1, 2, 3, 4];

export function CabinetLogo({ width = 152, variant = 'logo' }) {
  const { layout, highlightedIndex } = VARIANTS[variant];
  const geometry = fitGeometry(layout, { width, height: Infinity });
  const rect = inflateRect(
    getDrawerRect(geometry, layout.drawers[highlightedIndex]),
    geometry.gap,
  );
  const radius = geometry.drawerRadius * 1.5;
  return (
    <CabinetSvg geometry={geometry} width={width} height={geometry.height}>
      <MiniatureDrawers geometry={geometry} drawers={layout.drawers} />
      {SHADOW_SPREADS.map(spread => (
        <Rect
          key={spread}
          {...inflateRect({ ...rect, y: rect.y + 7 }, spread - 2)}
          rx={radius + spread}
          opacity={0.07}
        />
      ))}
      <HighlightRect rect={rect} radius={radius} outlineWidth={2.5} />
      <Path d={getHandlePath(rect)} fill={HANDLE_COLOR} />
    </CabinetSvg>
  );
}
