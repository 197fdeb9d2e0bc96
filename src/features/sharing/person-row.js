import { ActivityIndicator, StyleSheet } from 'react-native';
import { Badge } from '../../common/badge.js';
import { IconButton } from '../../common/icon-button.js';
import { IconTile } from '../../common/icon-tile.js';
import { Row } from '../../common/row.js';
import { SIZES, useTheme } from '../../common/theme.js';
import { useSharingAction } from '../../components/sharing/sharing-hooks.js';

/** `removal` is a `runAction` argument plus the `label` of the button that runs it. */
export function PersonRow({ isOwner, isPending, removal, ...rowProps }) {
  const { colors } = useTheme();
  return (
    <Row
      leading={
        <IconTile
          icon={isPending ? 'email-outline' : 'account-outline'}
          color={isPending ? colors.textMuted : undefined}
          size={SIZES.touchTarget}
        />
      }
      accessory={isOwner && <Badge label="Owner" style={styles.badge} />}
      trailing={removal && <RemoveButton {...removal} />}
      {...rowProps}
    />
  );
}

function RemoveButton({ label, ...action }) {
  const { colors } = useTheme();
  const { runAction, pendingRequest } = useSharingAction();
  if (pendingRequest) {
    return (
      <ActivityIndicator
        accessible
        accessibilityLabel="Removing"
        color={colors.primary}
        style={styles.spinner}
      />
    );
  }
  return (
    <IconButton
      icon="close"
      label={label}
      color="textMuted"
      onPress={() => runAction(action)}
    />
  );
}

const styles = StyleSheet.create({
  badge: { alignSelf: 'center' },
  spinner: { width: SIZES.touchTarget, height: SIZES.touchTarget },
});
