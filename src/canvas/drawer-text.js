import { memo } from 'react';
import { Text, View } from 'react-native';

import { createThemedStyles, FONTS, useTheme } from '../common/theme.js';
import {
  getDetailLevel,
  getLabelFormat,
  LINE_HEIGHT_RATIO,
  MAX_DRAWER_FONT_SCALE,
} from './drawer-detail.js';

function CondensedText({ fontSize, lineCount = 1, color, children }) {
  const styles = useStyles();
  const lineHeight = fontSize * LINE_HEIGHT_RATIO;
  return (
    <Text
      numberOfLines={lineCount}
      maxFontSizeMultiplier={MAX_DRAWER_FONT_SCALE}
      style={[styles.text, { color, fontSize, lineHeight }]}
    >
      {children}
    </Text>
  );
}

function DrawerLabel({ label, format, style }) {
  const styles = useStyles();
  const { colors } = useTheme();
  return (
    <View style={[styles.label, style]}>
      <CondensedText {...format} color={colors.onAccent}>
        {label}
      </CondensedText>
    </View>
  );
}

/** Shows as much of a drawer's label, address and item count as its size allows. */
export const DrawerText = memo(function DrawerText({
  label,
  address,
  itemCount,
  width,
  height,
  fontScale,
  color,
}) {
  const styles = useStyles();
  const level = getDetailLevel({ width, height }, fontScale);
  if (level === 'none') {
    return null;
  }

  const format = getLabelFormat(label, { width, height }, fontScale);
  const textProps = { color, fontSize: level === 'full' ? 12 : 10 };
  const addressText = <CondensedText {...textProps}>{address}</CondensedText>;
  const countText = itemCount > 0 && (
    <CondensedText {...textProps}>{itemCount}</CondensedText>
  );

  if (level === 'address' || level === 'stackedCount') {
    return (
      <View style={styles.centered}>
        {addressText}
        {level === 'stackedCount' && countText}
      </View>
    );
  }
  if (level === 'count' || level === 'inline') {
    return (
      <View style={styles.inline}>
        {addressText}
        {level === 'inline' && label !== '' && (
          <DrawerLabel
            label={label}
            format={format}
            style={styles.inlineLabel}
          />
        )}
        {countText}
      </View>
    );
  }
  return (
    <View style={styles.stacked}>
      {label !== '' && (
        <DrawerLabel
          label={label}
          format={format}
          style={level === 'full' && styles.fullLabel}
        />
      )}
      <View style={[styles.footer, level === 'full' && styles.fullFooter]}>
        {addressText}
        {countText}
      </View>
    </View>
  );
});

const useStyles = createThemedStyles(({ colors }) => ({
  text: {
    fontFamily: FONTS.condensed,
    textAlign: 'center',
    userSelect: 'none',
  },
  centered: { flex: 1, alignItems: 'center', justifyContent: 'center' },
  inline: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    paddingHorizontal: 3,
  },
  stacked: { flex: 1, paddingTop: 3, paddingHorizontal: 3 },
  label: {
    justifyContent: 'center',
    paddingHorizontal: 1,
    borderRadius: 3,
    borderWidth: 1,
    borderColor: 'rgba(0, 0, 0, 0.22)',
    backgroundColor: colors.drawerLabel,
  },
  fullLabel: { minHeight: 23 },
  inlineLabel: { flex: 1, marginHorizontal: 4 },
  footer: {
    flexDirection: 'row',
    justifyContent: 'space-between',
    marginTop: 'auto',
    paddingBottom: 3,
  },
  fullFooter: { paddingHorizontal: 2, paddingBottom: 5 },
}));
