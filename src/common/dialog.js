import { ScrollView, View } from 'react-native';
import Animated, { useAnimatedStyle } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { KeyboardSafeView } from './keyboard-safe-view.js';
import { FADE_OUT, Scrim } from './scrim.js';
import { Text } from './text.js';
import { createThemedStyles, RADIUS, SPACING } from './theme.js';
import { useEntryTransition } from './use-entry-transition.js';

export function Dialog({ title, message, footer, onClose, children }) {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const scale = useEntryTransition(0.92, 1);
  const scaleStyle = useAnimatedStyle(() => ({
    transform: [{ scale: scale.get() }],
  }));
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
          exiting={FADE_OUT}
          style={[
            styles.dialog,
            scaleStyle,
            { marginTop: insets.top, marginBottom: insets.bottom + SPACING.sm },
          ]}
        >
          <ScrollView
            alwaysBounceVertical={false}
            keyboardShouldPersistTaps="handled"
            contentContainerStyle={styles.content}
          >
            <Text role="heading" variant="header" numberOfLines={3}>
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
