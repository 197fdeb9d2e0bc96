import {
  AccessibilityInfo,
  StyleSheet,
  useWindowDimensions,
} from 'react-native';
import FlashMessage, {
  hideMessage,
  showMessage,
} from 'react-native-flash-message';
import Animated from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import inRange from 'lodash/inRange.js';
import { createStore, useStore } from 'zustand';
import { ContentColumn } from './content-column.js';
import { KeyboardSafeView } from './keyboard-safe-view.js';
import { FADE_IN } from './scrim.js';
import { Text } from './text.js';
import { RADIUS, SIZES, SPACING, useTheme } from './theme.js';
import { TONES } from './tones.js';
import { Touchable } from './touchable.js';

const SHORT_DURATION_MS = 3500;
const LONG_DURATION_MS = 7000;

// A three-line notice with its margin, plus half a touch target.
const NOTICE_AREA_HEIGHT = 124;

const offsetStore = createStore(() => ({ reservations: [], touchY: 0 }));

let muteCount = 0;

export function showNotice({ message, onUndo, action, tone = 'inverse' }) {
  const noticeAction = onUndo ? { label: 'Undo', onPress: onUndo } : action;
  const isLong = Boolean(noticeAction) || tone === 'danger';
  offsetStore.setState({ touchY: 0 });
  showMessage({
    message,
    tone,
    action: noticeAction,
    duration: isLong ? LONG_DURATION_MS : SHORT_DURATION_MS,
  });
  if (muteCount === 0) {
    AccessibilityInfo.announceForAccessibility(message);
  }
}

/** Stops screen readers from announcing notices until the returned function is called. */
export function muteNotices() {
  muteCount += 1;
  return () => {
    muteCount -= 1;
  };
}

export function hideNotice() {
  hideMessage();
}

/** Keeps notices `offset` points above the bottom edge until the returned function is called. */
export function reserveNoticeOffset(offset) {
  const reservation = { offset };
  offsetStore.setState(({ reservations }) => ({
    reservations: [...reservations, reservation],
  }));
  return () =>
    offsetStore.setState(({ reservations }) => ({
      reservations: reservations.filter(other => other !== reservation),
    }));
}

/** Moves the current notice if it covers the window coordinate `touchY`, so a repeated press cannot hit Undo. */
export function moveNoticeAwayFrom(touchY) {
  offsetStore.setState({ touchY });
}

function useNoticeOffset() {
  const insets = useSafeAreaInsets();
  const { height } = useWindowDimensions();
  const { reservations, touchY } = useStore(offsetStore);
  const minOffset = Math.max(
    insets.bottom,
    ...reservations.map(({ offset }) => offset),
  );
  const coversTouch = inRange(height - minOffset - touchY, NOTICE_AREA_HEIGHT);
  return coversTouch ? minOffset + NOTICE_AREA_HEIGHT : minOffset;
}

export function NoticeHost() {
  const marginBottom = useNoticeOffset();
  return (
    <KeyboardSafeView style={[StyleSheet.absoluteFill, styles.host]}>
      <ContentColumn style={[styles.host, { marginBottom }]}>
        {/* The library's animation restarts on each message, which flickers during consecutive steps. */}
        <FlashMessage
          position="bottom"
          animated={false}
          MessageComponent={Notice}
        />
      </ContentColumn>
    </KeyboardSafeView>
  );
}

function Notice({ message: { message, tone, action } }) {
  const { colors } = useTheme();
  const { foreground, background } = TONES[tone];

  function runAction() {
    hideNotice();
    action.onPress();
  }

  return (
    <Animated.View
      role="status"
      entering={FADE_IN}
      style={[styles.notice, { backgroundColor: colors[background] }]}
    >
      <Touchable role="none" onPress={hideNotice} style={styles.message}>
        <Text color={foreground} numberOfLines={tone === 'danger' ? 6 : 3}>
          {message}
        </Text>
      </Touchable>
      {action && (
        <Touchable onPress={runAction} style={styles.action}>
          <Text variant="bodyStrong" color={foreground}>
            {action.label}
          </Text>
        </Touchable>
      )}
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  host: { flex: 1, pointerEvents: 'box-none' },
  notice: {
    flexDirection: 'row',
    marginHorizontal: SPACING.lg,
    marginBottom: SPACING.md,
    borderRadius: RADIUS.control,
  },
  message: {
    flex: 1,
    paddingHorizontal: SPACING.lg,
    paddingVertical: SPACING.md,
  },
  action: {
    justifyContent: 'center',
    minHeight: SIZES.touchTarget,
    paddingRight: SPACING.lg,
    paddingLeft: SPACING.sm,
  },
});
