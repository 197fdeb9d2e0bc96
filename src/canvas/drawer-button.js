import { memo } from 'react';
import { Pressable, StyleSheet, View } from 'react-native';

import { getDrawerAddress } from '#domain/layout';
import { formatCount } from '#domain/text';
import { createThemedStyles, useTheme } from '../common/theme.js';
import {
  getDrawerFrontColor,
  HIGHLIGHT_OUTLINE_COLOR,
} from './cabinet-colors.js';
import { getDrawerRect } from './cabinet-geometry.js';
import {
  AlertMark,
  ColorBand,
  DrawerHandle,
  getRectStyle,
} from './drawer-decorations.js';
import { getDetailLevel } from './drawer-detail.js';
import { DrawerText } from './drawer-text.js';

function getAccessibleName(drawer, itemCount, alertText) {
  const countText =
    itemCount === undefined ? '' : formatCount(itemCount, 'item');
  return [getDrawerAddress(drawer), drawer.label, countText, alertText]
    .filter(Boolean)
    .join(', ');
}

/**
 * The touch target and text of one drawer, above the canvas. With an `emphasis`
 * ('selected', 'matching' or 'highlighted') it also paints its own front, so a
 * change of selection or filter does not redraw the canvas.
 */
export const DrawerButton = memo(function DrawerButton({
  drawer,
  geometry,
  rect = getDrawerRect(geometry, drawer),
  zIndex,
  fontScale,
  itemCount,
  alertText,
  emphasis,
  isDisabled,
  onPressIn,
  onPress,
}) {
  const theme = useTheme();
  const styles = useStyles();
  const { colors } = theme;
  const radius = geometry.drawerRadius;
  const frontStyle = emphasis && [
    { backgroundColor: getDrawerFrontColor(theme, drawer.color) },
    styles[emphasis],
  ];
  const hasHandle =
    Boolean(emphasis) && getDetailLevel(rect, fontScale) === 'full';
  return (
    <Pressable
      role="button"
      aria-label={getAccessibleName(drawer, itemCount, alertText)}
      aria-selected={Boolean(emphasis)}
      disabled={isDisabled}
      onPressIn={onPressIn}
      onPress={event => onPress(event, drawer)}
      style={[getRectStyle(rect), { borderRadius: radius, zIndex }, frontStyle]}
    >
      {({ pressed }) => (
        <>
          {emphasis === 'selected' && drawer.color && (
            <ColorBand color={drawer.color} radius={radius} />
          )}
          {hasHandle && <DrawerHandle drawerRect={rect} />}
          <DrawerText
            label={drawer.label}
            address={getDrawerAddress(drawer)}
            itemCount={itemCount}
            width={rect.width}
            height={rect.height}
            fontScale={fontScale}
            color={emphasis === 'highlighted' ? colors.onAccent : colors.text}
          />
          {(pressed || isDisabled) && (
            <View
              style={[
                StyleSheet.absoluteFill,
                isDisabled ? styles.disabled : styles.pressed,
                { borderRadius: radius },
              ]}
            />
          )}
          {Boolean(alertText) && <AlertMark drawerRect={rect} />}
        </>
      )}
    </Pressable>
  );
});

const useStyles = createThemedStyles(({ colors }) => ({
  selected: {
    backgroundColor: colors.highlight,
    boxShadow: `0 0 0 2.5px ${colors.accent}`,
  },
  matching: { boxShadow: `0 0 0 2px ${colors.accent}` },
  highlighted: {
    backgroundColor: colors.accent,
    boxShadow: `0 0 0 2.5px ${HIGHLIGHT_OUTLINE_COLOR}, 0 12px 16px rgba(0, 0, 0, 0.55)`,
  },
  disabled: { backgroundColor: colors.scrim },
  pressed: { backgroundColor: 'rgba(0, 0, 0, 0.2)', pointerEvents: 'none' },
}));
