import { colord } from 'colord';

import { mixColors, SECTION_COLORS } from '../common/theme.js';

export const HANDLE_COLOR = 'rgba(0, 0, 0, 0.3)';
export const HIGHLIGHT_OUTLINE_COLOR = '#FFFFFF';

export function getSectionColor(name) {
  return SECTION_COLORS.find(color => color.name === name).hex;
}

export function getDrawerFrontColor({ colors, isDark }, sectionColor) {
  if (!sectionColor) {
    return colors.drawerFront;
  }
  // In the dark theme, a near-white color would lower the text contrast below 4.5:1.
  const darkRatio = colord(sectionColor).brightness() > 0.8 ? 0.27 : 0.36;
  return mixColors(colors.drawerFront, sectionColor, isDark ? darkRatio : 0.42);
}

export function lightenColor(color, ratio) {
  return mixColors(color, '#FFFFFF', ratio);
}

export function darkenColor(color, ratio) {
  return mixColors(color, '#000000', ratio);
}
