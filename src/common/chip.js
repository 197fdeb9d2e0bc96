import { ScrollView, View } from 'react-native';
import { Icon } from './icon.js';
import { Text } from './text.js';
import { createThemedStyles, SIZES, SPACING } from './theme.js';
import { Touchable } from './touchable.js';

const CHIP_HEIGHT = 36;

export function Chip({ label, icon, isSelected = false, ...props }) {
  const styles = useStyles();
  const color = isSelected ? 'inverseText' : 'text';
  return (
    <Touchable
      aria-label={label}
      aria-selected={isSelected}
      style={styles.target}
      {...props}
    >
      <View style={[styles.chip, isSelected && styles.selectedChip]}>
        {icon && <Icon name={icon} size={18} color={color} />}
        <Text
          variant="detailStrong"
          color={color}
          numberOfLines={1}
          style={styles.label}
        >
          {label}
        </Text>
      </View>
    </Touchable>
  );
}

/** `isInset` extends the row through the padding of its parent, to the screen's edges. */
export function ChipRow({ isInset = false, style, children }) {
  const styles = useStyles();
  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      style={[styles.row, isInset && styles.insetRow, style]}
      contentContainerStyle={styles.rowContent}
    >
      {children}
    </ScrollView>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  target: { paddingVertical: (SIZES.touchTarget - CHIP_HEIGHT) / 2 },
  chip: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.xs,
    maxWidth: 260,
    minHeight: CHIP_HEIGHT,
    paddingHorizontal: 14,
    borderRadius: CHIP_HEIGHT,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
  selectedChip: {
    borderColor: colors.inverseSurface,
    backgroundColor: colors.inverseSurface,
  },
  label: { flexShrink: 1 },
  row: { flexGrow: 0, flexShrink: 0 },
  insetRow: { marginHorizontal: -SPACING.lg },
  rowContent: { gap: SPACING.sm, paddingHorizontal: SPACING.lg },
}));
