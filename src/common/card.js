import { Children, Fragment } from 'react';
import { View } from 'react-native';
import { createThemedStyles, RADIUS, SPACING } from './theme.js';

/** A padded surface or, by default, a group of rows with dividers between them. */
export function Card({ isPadded = false, style, children, ...props }) {
  const styles = useStyles();
  return (
    <View style={[styles.card, isPadded && styles.padded, style]} {...props}>
      {Children.toArray(children).map((child, index) => (
        <Fragment key={child.key}>
          {index > 0 && !isPadded && <Divider />}
          {child}
        </Fragment>
      ))}
    </View>
  );
}

/** One row of a card whose rows are the cells of a virtualized list. */
export function CardCell({ isFirst, isLast, children }) {
  const styles = useStyles();
  return (
    <View
      style={[
        styles.cell,
        isFirst && styles.firstCell,
        isLast && styles.lastCell,
      ]}
    >
      {children}
    </View>
  );
}

export function Divider() {
  const styles = useStyles();
  return <View style={styles.divider} />;
}

const useStyles = createThemedStyles(({ colors }) => {
  const surface = {
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
    overflow: 'hidden',
  };
  return {
    card: { ...surface, borderRadius: RADIUS.card },
    padded: { gap: SPACING.sm, padding: SPACING.md },
    // FlashList ignores a 1-point height difference, so every cell has both borders and they overlap.
    cell: { ...surface, marginTop: -1 },
    firstCell: {
      borderTopLeftRadius: RADIUS.card,
      borderTopRightRadius: RADIUS.card,
    },
    lastCell: {
      borderBottomLeftRadius: RADIUS.card,
      borderBottomRightRadius: RADIUS.card,
    },
    divider: { height: 1, backgroundColor: colors.border },
  };
});
