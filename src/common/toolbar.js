import { View } from 'react-native';
import { ContentColumn } from './content-column.js';
import { Icon } from './icon.js';
import { Text } from './text.js';
import { createThemedStyles, SPACING } from './theme.js';
import { Touchable } from './touchable.js';

const MAX_BADGE_COUNT = 99;

export function Toolbar({ actions }) {
  const styles = useStyles();
  return (
    <View style={styles.toolbar}>
      <ContentColumn role="toolbar" style={styles.actions}>
        {actions.filter(Boolean).map(action => (
          <ToolbarAction key={action.label} {...action} />
        ))}
      </ContentColumn>
    </View>
  );
}

function ToolbarAction({ label, icon, badgeCount = 0, ...props }) {
  const styles = useStyles();
  return (
    <Touchable
      aria-label={badgeCount > 0 ? `${label}, ${badgeCount}` : label}
      style={styles.action}
      {...props}
    >
      <Icon name={icon} size={26} />
      <Text variant="labelStrong" color="primary" style={styles.label}>
        {label}
      </Text>
      {badgeCount > 0 && (
        <View style={styles.badge}>
          <Text
            variant="labelStrong"
            color="onAccent"
            maxFontSizeMultiplier={1.3}
          >
            {badgeCount > MAX_BADGE_COUNT ? `${MAX_BADGE_COUNT}+` : badgeCount}
          </Text>
        </View>
      )}
    </Touchable>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  toolbar: {
    borderBottomWidth: 1,
    borderBottomColor: colors.border,
    backgroundColor: colors.surface,
  },
  actions: { flexDirection: 'row' },
  action: {
    flex: 1,
    alignItems: 'center',
    gap: 2,
    paddingVertical: SPACING.sm,
  },
  label: { textAlign: 'center' },
  badge: {
    position: 'absolute',
    top: SPACING.xs,
    left: '50%',
    alignItems: 'center',
    minWidth: 18,
    marginLeft: 6,
    paddingHorizontal: SPACING.xs,
    paddingVertical: 1,
    borderRadius: 12,
    backgroundColor: colors.accent,
  },
}));
