import { StyleSheet, View } from 'react-native';
import { Button } from './button.js';
import { ContentColumn } from './content-column.js';
import { Icon } from './icon.js';
import { Text } from './text.js';
import { FONTS, RADIUS, SPACING, useTheme } from './theme.js';
import { TONES } from './tones.js';

/** A full-width status strip or, with `isInset`, a rounded message inside padded content. */
export function Banner({
  icon,
  message,
  tone = 'neutral',
  action,
  isInset = false,
}) {
  const { colors } = useTheme();
  const { foreground, background } = TONES[tone];
  return (
    <View
      style={[{ backgroundColor: colors[background] }, isInset && styles.inset]}
    >
      <ContentColumn style={styles.content}>
        {icon && <Icon name={icon} size={20} color={foreground} />}
        <Text
          role={tone === 'danger' ? 'alert' : undefined}
          accessibilityLiveRegion="polite"
          variant="detail"
          color={foreground}
          style={styles.message}
        >
          {message}
        </Text>
        {action && <Button variant="text" {...action} />}
      </ContentColumn>
    </View>
  );
}

export function ErrorBanner(props) {
  return (
    <Banner isInset tone="danger" icon="alert-circle-outline" {...props} />
  );
}

const styles = StyleSheet.create({
  inset: { borderRadius: RADIUS.control, paddingVertical: SPACING.xs },
  content: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.sm,
    paddingHorizontal: SPACING.lg,
  },
  message: { flex: 1, paddingVertical: SPACING.sm, fontFamily: FONTS.medium },
});
