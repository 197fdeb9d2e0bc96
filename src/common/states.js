import { ActivityIndicator, ScrollView, StyleSheet, View } from 'react-native';
import { Button } from './button.js';
import { IconTile } from './icon-tile.js';
import { useServices } from './services-context.js';
import { Text } from './text.js';
import { SPACING, useTheme } from './theme.js';

export function LoadingState({ message = 'Loading…' }) {
  const { colors } = useTheme();
  return (
    <View accessible aria-busy aria-label={message} style={styles.state}>
      <ActivityIndicator size="large" color={colors.primary} />
      <Text color="textMuted" style={styles.text}>
        {message}
      </Text>
    </View>
  );
}

/** `action` and `secondaryAction` are Button props. */
export function EmptyState({
  icon,
  iconColor,
  title,
  message,
  action,
  secondaryAction,
}) {
  return (
    <ScrollView
      alwaysBounceVertical={false}
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={styles.state}
    >
      {icon && <IconTile icon={icon} color={iconColor} size={72} />}
      <Text role="heading" variant="heading" style={styles.text}>
        {title}
      </Text>
      {Boolean(message) && (
        <Text color="textMuted" style={styles.text}>
          {message}
        </Text>
      )}
      <View style={styles.actions}>
        {action && <Button {...action} />}
        {secondaryAction && <Button variant="secondary" {...secondaryAction} />}
      </View>
    </ScrollView>
  );
}

export function ErrorState({
  title = 'Something went wrong',
  onRetry,
  ...props
}) {
  const { colors } = useTheme();
  return (
    <EmptyState
      icon="alert-circle-outline"
      iconColor={colors.danger}
      title={title}
      action={onRetry && { label: 'Try again', onPress: () => onRetry() }}
      {...props}
    />
  );
}

export function OfflineState({
  message = 'Connect to the internet to continue.',
  ...props
}) {
  return (
    <EmptyState
      icon="cloud-off-outline"
      title="Connection needed"
      message={message}
      {...props}
    />
  );
}

export function PermissionState(props) {
  const { links } = useServices();
  return (
    <EmptyState
      action={{ label: 'Open Settings', onPress: () => links.openSettings() }}
      {...props}
    />
  );
}

const styles = StyleSheet.create({
  state: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.md,
    padding: SPACING.xl,
  },
  text: { maxWidth: 340, textAlign: 'center' },
  actions: {
    gap: SPACING.md,
    width: '100%',
    maxWidth: 280,
    marginTop: SPACING.sm,
  },
});
