import { ScrollView, View } from 'react-native';
import Animated from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { KeyboardSafeView } from './keyboard-safe-view.js';
import { FADE_IN, FADE_OUT, Scrim } from './scrim.js';
import { Text } from './text.js';
import { createThemedStyles, RADIUS, SPACING } from './theme.js';

export function Dialog({ title, message, footer, onClose, children }) {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const dismissDialog = () => onClose();
  return (
    <>
      <Scrim onDismiss={dismissDialog} />
      <KeyboardSafeView style={styles.window}>
        <Animated.View
          role="dialog"
          aria-modal
          aria-label={title}
          onAccessibilityEscape={dismissDialog}
          entering={FADE_IN}
          exiting={FADE_OUT}
          style={[
            styles.dialog,
            { marginTop: insets.top, marginBottom: insets.bottom + SPACING.sm },
          ]}
        >
          <ScrollView
            alwaysBounceVertical={false}
            keyboardShouldPersistTaps="handled"
            contentContainerStyle={styles.content}
          >
            <Text role="heading" variant="header">
              {title}
            </Text>
            {Boolean(message) && <Text color="textMuted">{message}</Text>}
            {children}
          </ScrollView>
          <View style={[styles.content, styles.footer]}>{footer}</View>
        </Animated.View>
      </KeyboardSafeView>
    </>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  window: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: SPACING.lg,
    pointerEvents: 'box-none',
  },
  dialog: {
    flexShrink: 1,
    width: '100%',
    maxWidth: 400,
    borderRadius: RADIUS.sheet,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.background,
  },
  content: { gap: SPACING.md, padding: 20 },
  footer: { paddingTop: 0 },
}));
