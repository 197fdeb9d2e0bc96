import { memo } from 'react';
import { StyleSheet, Text, View } from 'react-native';
import range from 'lodash/range.js';

import { getDrawerAddress } from '#domain/layout';
import { createThemedStyles, FONTS, SPACING } from '../common/theme.js';

const FONT_SIZE = 10;
const LABEL_SIZE = SPACING.lg;

function getRowLetter(row) {
  return getDrawerAddress({ row, col: 0 }).charAt(0);
}

/** Skips indexes where the labels of adjacent cells would overlap. */
function listLabelledIndexes(cellCount, cellSize) {
  return range(0, cellCount, Math.ceil(FONT_SIZE / cellSize));
}

function AxisLabel({ left, top, children }) {
  const styles = useStyles();
  return (
    <Text allowFontScaling={false} style={[styles.label, { left, top }]}>
      {children}
    </Text>
  );
}

/** Row letters and column numbers outside the frame, for cells too small for an address. */
export const GridAxes = memo(function GridAxes({
  rowCount,
  colCount,
  geometry: { cellWidth, cellHeight, padding },
}) {
  const styles = useStyles();
  const getOffset = (index, cellSize) =>
    padding + (index + 0.5) * cellSize - LABEL_SIZE / 2;
  return (
    <View aria-hidden style={[StyleSheet.absoluteFill, styles.axes]}>
      {listLabelledIndexes(rowCount, cellHeight).map(row => (
        <AxisLabel
          key={row}
          left={-LABEL_SIZE}
          top={getOffset(row, cellHeight)}
        >
          {getRowLetter(row)}
        </AxisLabel>
      ))}
      {listLabelledIndexes(colCount, cellWidth).map(col => (
        <AxisLabel key={col} left={getOffset(col, cellWidth)} top={-LABEL_SIZE}>
          {col + 1}
        </AxisLabel>
      ))}
    </View>
  );
});

const useStyles = createThemedStyles(({ colors }) => ({
  axes: { pointerEvents: 'none' },
  label: {
    position: 'absolute',
    width: LABEL_SIZE,
    color: colors.text,
    fontFamily: FONTS.condensed,
    fontSize: FONT_SIZE,
    lineHeight: LABEL_SIZE,
    textAlign: 'center',
    userSelect: 'none',
  },
}));
