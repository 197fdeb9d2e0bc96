import { createContext, use } from 'react';
import { StyleSheet, useColorScheme } from 'react-native';
import { colord } from 'colord';
import memoize from 'lodash/memoize.js';

export const SPACING = { xs: 4, sm: 8, md: 12, lg: 16, xl: 24, xxl: 32 };

export const RADIUS = { badge: 6, tile: 10, control: 12, card: 14, sheet: 22 };

export const SIZES = {
  touchTarget: 44,
  button: 50,
  field: 56,
  maxContentWidth: 640,
};

export const ANIMATION_DURATION_MS = 200;

// Each weight is a family of its own, so styles never set fontWeight.
export const FONTS = {
  regular: 'Barlow-Regular',
  medium: 'Barlow-Medium',
  semiBold: 'Barlow-SemiBold',
  condensed: 'BarlowSemiCondensed-SemiBold',
};

export const TYPOGRAPHY = StyleSheet.create({
  display: { fontFamily: FONTS.condensed, fontSize: 36, lineHeight: 44 },
  heading: { fontFamily: FONTS.condensed, fontSize: 27, lineHeight: 33 },
  header: { fontFamily: FONTS.condensed, fontSize: 21, lineHeight: 26 },
  number: {
    fontFamily: FONTS.condensed,
    fontSize: 22,
    lineHeight: 27,
    fontVariant: ['tabular-nums'],
  },
  title: { fontFamily: FONTS.semiBold, fontSize: 17, lineHeight: 22 },
  action: { fontFamily: FONTS.medium, fontSize: 17, lineHeight: 22 },
  input: { fontFamily: FONTS.regular, fontSize: 17 },
  body: { fontFamily: FONTS.regular, fontSize: 16, lineHeight: 22 },
  bodyStrong: { fontFamily: FONTS.semiBold, fontSize: 16, lineHeight: 22 },
  detail: { fontFamily: FONTS.regular, fontSize: 14, lineHeight: 19 },
  detailStrong: { fontFamily: FONTS.semiBold, fontSize: 14, lineHeight: 19 },
  label: { fontFamily: FONTS.medium, fontSize: 13, lineHeight: 16 },
  labelStrong: { fontFamily: FONTS.semiBold, fontSize: 13, lineHeight: 16 },
  caption: {
    fontFamily: FONTS.semiBold,
    fontSize: 13,
    lineHeight: 16,
    letterSpacing: 0.9,
    textTransform: 'uppercase',
  },
});

export const SECTION_COLORS = [
  { name: 'Red', hex: '#E5604D' },
  { name: 'Orange', hex: '#F2994A' },
  { name: 'Yellow', hex: '#EBC547' },
  { name: 'Green', hex: '#5BB47A' },
  { name: 'Teal', hex: '#3FB3B0' },
  { name: 'Blue', hex: '#5596E0' },
  { name: 'Purple', hex: '#9A7FDB' },
  { name: 'Gray', hex: '#8D99A6' },
];

const LIGHT_COLORS = {
  header: '#16324F',
  headerText: '#FFFFFF',
  headerTextMuted: '#B9C8D8',
  background: '#F1EFEA',
  surface: '#FFFFFF',
  surfaceInset: '#E8E5DE',
  border: '#D9D5CC',
  text: '#17212B',
  textMuted: '#56616D',
  inverseSurface: '#17212B',
  inverseText: '#FFFFFF',
  primary: '#1B4F82',
  primarySurface: '#DAE8F8',
  accent: '#F7941E',
  onAccent: '#17212B',
  highlight: '#FDDFBB',
  danger: '#B3261E',
  dangerSurface: '#FBE4E1',
  warning: '#8A4B00',
  warningSurface: '#FDEBCB',
  success: '#1B6E3F',
  successSurface: '#DDF1E4',
  cabinetFrame: '#2B3A4A',
  drawerFront: '#E4E9ED',
  drawerLabel: '#FFFDF5',
  pegboardHole: '#DAD6CC',
  scrim: 'rgba(0, 0, 0, 0.55)',
};

const DARK_COLORS = {
  header: '#0D1722',
  headerText: '#FFFFFF',
  headerTextMuted: '#B9C8D8',
  background: '#121920',
  surface: '#1C2631',
  surfaceInset: '#27333F',
  border: '#303D4B',
  text: '#ECEFF2',
  textMuted: '#A3AFBB',
  inverseSurface: '#ECEFF2',
  inverseText: '#17212B',
  primary: '#8CC2F5',
  primarySurface: '#293F58',
  accent: '#FFA23A',
  onAccent: '#17212B',
  highlight: '#604B34',
  danger: '#FF9B91',
  dangerSurface: '#46211E',
  warning: '#FFC670',
  warningSurface: '#41300F',
  success: '#7FD6A1',
  successSurface: '#173826',
  cabinetFrame: '#06090D',
  drawerFront: '#2A3541',
  drawerLabel: '#DDDACF',
  pegboardHole: '#080C11',
  scrim: 'rgba(0, 0, 0, 0.65)',
};

export const THEMES = {
  light: { isDark: false, colors: LIGHT_COLORS },
  dark: { isDark: true, colors: DARK_COLORS },
};

const ThemeContext = createContext(THEMES.light);

/** `preference` is 'light', 'dark' or 'system'. */
export function ThemeProvider({ preference, children }) {
  const systemTheme = useColorScheme() === 'dark' ? THEMES.dark : THEMES.light;
  return (
    <ThemeContext value={THEMES[preference] ?? systemTheme}>
      {children}
    </ThemeContext>
  );
}

export function useTheme() {
  return use(ThemeContext);
}

/** Returns a hook that gives the style sheet of `getStyles(theme)`, built once per theme. */
export function createThemedStyles(getStyles) {
  const getStyleSheet = memoize(theme => StyleSheet.create(getStyles(theme)));
  return function useStyles() {
    return getStyleSheet(useTheme());
  };
}

/** Mixes `ratio` (0 to 1) of `color` into `baseColor`, in sRGB. */
export function mixColors(baseColor, color, ratio) {
  const base = colord(baseColor).toRgb();
  const added = colord(color).toRgb();
  const mixChannel = key => base[key] + (added[key] - base[key]) * ratio;
  return colord({
    r: mixChannel('r'),
    g: mixChannel('g'),
    b: mixChannel('b'),
  }).toHex();
}
