import { Icon } from './icon.js';
import { Text } from './text.js';
import { createThemedStyles, RADIUS, SPACING } from './theme.js';
import { Touchable } from './touchable.js';

export function TileButton({ icon, label, ...props }) {
  const styles = useStyles();
  return (
    <Touchable aria-label={label} style={styles.tile} {...props}>
      <Icon name={icon} size={28} />
      <Text variant="detailStrong" color="primary" style={styles.label}>
        {label}
      </Text>
    </Touchable>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  tile: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.xs,
    minHeight: 84,
    padding: SPACING.xs,
    borderRadius: RADIUS.card,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
  label: { textAlign: 'center' },
}));
