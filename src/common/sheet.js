import { ScrollView, useWindowDimensions, View } from 'react-native';
import { GestureDetector, usePanGesture } from 'react-native-gesture-handler';
import Animated, {
  SlideOutDown,
  useAnimatedStyle,
  withTiming,
} from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { scheduleOnRN } from 'react-native-worklets';
import { KeyboardSafeView } from './keyboard-safe-view.js';
import { ScrollPaddingTopContext } from './screen.js';
import { Scrim } from './scrim.js';
import { Text } from './text.js';
import {
  ANIMATION_DURATION_MS,
  createThemedStyles,
  RADIUS,
  SIZES,
  SPACING,
} from './theme.js';
import { useEntryTransition } from './use-entry-transition.js';

const SLIDE_OUT = SlideOutDown.duration(ANIMATION_DURATION_MS);
const DISMISS_DISTANCE = 80;
const CONTENT_PADDING_TOP = SPACING.xs;

// Leaves the screen's header visible, and enough of the scrim to press.
const TOP_MARGIN = SIZES.touchTarget + SPACING.sm;

/** With `isScrollable` false the sheet takes its full height, for a virtualized list. */
export function Sheet({
  title,
  subtitle,
  leading,
  label = title,
  footer,
  isScrollable = true,
  onClose,
  children,
}) {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const dismissSheet = () => onClose();
  const { gesture, offsetStyle } = useSheetMotion(dismissSheet);
  const heightStyle = isScrollable ? styles.contentHeight : styles.fullHeight;

  return (
    <>
      <Scrim onDismiss={dismissSheet} />
      <KeyboardSafeView
        style={[styles.window, { paddingTop: insets.top + TOP_MARGIN }]}
      >
        <Animated.View exiting={SLIDE_OUT} style={[styles.column, heightStyle]}>
          <Animated.View
            role="dialog"
            aria-modal
            aria-label={label}
            onAccessibilityEscape={dismissSheet}
            style={[
              styles.sheet,
              heightStyle,
              { paddingBottom: insets.bottom },
              offsetStyle,
            ]}
          >
            <GestureDetector gesture={gesture}>
              <View collapsable={false}>
                <View style={styles.handle} />
                {Boolean(title) && (
                  <SheetHeading
                    title={title}
                    subtitle={subtitle}
                    leading={leading}
                  />
                )}
              </View>
            </GestureDetector>
            {isScrollable ? (
              <ScrollView
                alwaysBounceVertical={false}
                keyboardShouldPersistTaps="handled"
                contentContainerStyle={styles.content}
              >
                {children}
              </ScrollView>
            ) : (
              <ScrollPaddingTopContext value={CONTENT_PADDING_TOP}>
                <View style={styles.fullHeight}>{children}</View>
              </ScrollPaddingTopContext>
            )}
            {footer && (
              <View style={[styles.content, styles.footer]}>{footer}</View>
            )}
          </Animated.View>
        </Animated.View>
      </KeyboardSafeView>
    </>
  );
}

function SheetHeading({ title, subtitle, leading }) {
  const styles = useStyles();
  return (
    <View style={styles.heading}>
      {leading}
      <View style={styles.headingTexts}>
        <Text role="heading" variant="header" numberOfLines={3}>
          {title}
        </Text>
        {Boolean(subtitle) && (
          <Text variant="detail" color="textMuted">
            {subtitle}
          </Text>
        )}
      </View>
    </View>
  );
}

function useSheetMotion(onDismiss) {
  const offset = useEntryTransition(useWindowDimensions().height, 0);

  // The sheet stays open when onDismiss asks a question and the user declines.
  async function handleRelease() {
    if (offset.get() > DISMISS_DISTANCE) {
      await onDismiss();
    }
    offset.set(withTiming(0, { duration: ANIMATION_DURATION_MS }));
  }

  const gesture = usePanGesture({
    onUpdate: event => {
      'worklet';
      offset.set(Math.max(0, event.translationY));
    },
    onDeactivate: () => {
      'worklet';
      scheduleOnRN(handleRelease);
    },
  });
  const offsetStyle = useAnimatedStyle(() => ({
    transform: [{ translateY: offset.get() }],
  }));
  return { gesture, offsetStyle };
}

const useStyles = createThemedStyles(({ colors }) => ({
  window: {
    flex: 1,
    justifyContent: 'flex-end',
    pointerEvents: 'box-none',
  },
  column: {
    alignSelf: 'center',
    width: '100%',
    maxWidth: SIZES.maxContentWidth,
  },
  contentHeight: { flexShrink: 1 },
  fullHeight: { flex: 1 },
  sheet: {
    borderTopLeftRadius: RADIUS.sheet,
    borderTopRightRadius: RADIUS.sheet,
    backgroundColor: colors.background,
  },
  handle: {
    alignSelf: 'center',
    width: 38,
    height: 5,
    marginVertical: SPACING.sm,
    borderRadius: 3,
    backgroundColor: colors.border,
  },
  heading: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    paddingHorizontal: SPACING.lg,
    paddingVertical: SPACING.sm,
  },
  headingTexts: { flex: 1 },
  content: {
    gap: SPACING.md,
    paddingHorizontal: SPACING.lg,
    paddingTop: CONTENT_PADDING_TOP,
    paddingBottom: SPACING.sm,
  },
  footer: { paddingTop: SPACING.sm },
}));
