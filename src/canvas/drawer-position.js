import upperFirst from 'lodash/upperFirst.js';

// A grid has at most 12 rows and columns, so every other ordinal ends in "th".
const ORDINAL_SUFFIXES = { 2: 'nd', 3: 'rd' };

function formatOrdinal(number) {
  return `${number}${ORDINAL_SUFFIXES[number] ?? 'th'}`;
}

function describeRow({ rowCount }, { row, rowSpan }) {
  if (rowSpan === rowCount) {
    return 'full height';
  }
  if (row === 0) {
    return 'top row';
  }
  if (row + rowSpan === rowCount) {
    return 'bottom row';
  }
  return `${formatOrdinal(row + 1)} row`;
}

function describeColumn({ colCount }, { col, colSpan }, leftDrawerCount) {
  if (colSpan === colCount) {
    return 'full width';
  }
  if (col === 0) {
    return 'far left';
  }
  if (col + colSpan === colCount) {
    return 'far right';
  }
  return `${formatOrdinal(leftDrawerCount + 1)} from left`;
}

/** Describes where `drawer` is, counting drawers from the left and not cells. */
export function describeDrawerPosition(layout, drawer) {
  const leftDrawerCount = layout.drawers.filter(
    ({ row, col, rowSpan }) =>
      col < drawer.col && row <= drawer.row && drawer.row < row + rowSpan,
  ).length;
  const phrases = [
    layout.rowCount > 1 && describeRow(layout, drawer),
    layout.colCount > 1 && describeColumn(layout, drawer, leftDrawerCount),
  ];
  return upperFirst(phrases.filter(Boolean).join(', '));
}
