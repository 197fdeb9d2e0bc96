import { StyleSheet, Text, View } from 'react-native';
import clamp from 'lodash/clamp.js';

import { createThemedStyles, FONTS } from '../common/theme.js';
import { HANDLE_COLOR } from './cabinet-colors.js';
import { getHandleRect } from './cabinet-geometry.js';

export function getRectStyle({ x, y, width, height }) {
  return { position: 'absolute', left: x, top: y, width, height };
}

/** Repeats the handle of a drawer whose native view covers the canvas. */
export function DrawerHandle({ drawerRect }) {
  const styles = useStyles();
  const rect = getHandleRect({ ...drawerRect, x: 0, y: 0 });
  return <View style={[getRectStyle(rect), styles.handle]} />;
}

/** Shows the section color that a selected drawer's tint covers. */
export function ColorBand({ color, radius }) {
  const styles = useStyles();
  return (
    <View
      style={[
        StyleSheet.absoluteFill,
        styles.band,
        { borderColor: color, borderRadius: radius },
      ]}
    />
  );
}

export function AlertMark({ drawerRect }) {
  const styles = useStyles();
  const size = clamp(
    Math.min(drawerRect.width, drawerRect.height) * 0.4,
    9,
    19,
  );
  const offset = -size / 4;
  return (
    <View
      style={[
        styles.alert,
        { width: size, height: size, top: offset, right: offset },
      ]}
    >
      {size >= 14 && (
        <Text allowFontScaling={false} style={styles.alertText}>
          !
        </Text>
      )}
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  handle: {
    borderBottomLeftRadius: 7,
    borderBottomRightRadius: 7,
    backgroundColor: HANDLE_COLOR,
  },
  band: { borderBottomWidth: 4 },
  alert: {
    position: 'absolute',
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: 10,
    borderWidth: 1.5,
    borderColor: colors.cabinetFrame,
    backgroundColor: colors.accent,
  },
  alertText: {
    color: colors.onAccent,
    fontFamily: FONTS.semiBold,
    fontSize: 11,
    lineHeight: 12,
  },
}));
