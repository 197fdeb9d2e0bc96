import noop from 'lodash/noop.js';
import { createContext, use, useDeferredValue, useLayoutEffect } from 'react';
import { Keyboard, StyleSheet, View } from 'react-native';
import { muteNotices } from '../../common/notices.js';
import { OverlayProvider } from '../../common/overlay-host.js';
import { ScreenBannerContext } from '../../common/screen.js';
import { useBackHandler } from '../../common/use-back-handler.js';

const IsCoveredContext = createContext(false);

/** True while any enclosing ScreenCover hides the caller. */
export function useIsScreenCovered() {
  return use(IsCoveredContext);
}

/**
 * Shows `cover` in place of `children` unless it is null. The children stay
 * mounted and laid out, so routes, drafts and scroll offsets are kept.
 */
export function ScreenCover({ cover, children }) {
  const isCovered = cover !== null;
  const isParentCovered = useIsScreenCovered();
  return (
    <View style={styles.layer}>
      <View
        style={[styles.layer, isCovered && styles.hidden]}
        aria-hidden={isCovered}
        collapsable={false}
        // A restored screen may focus a field by itself.
        onFocus={isCovered ? () => Keyboard.dismiss() : undefined}
        // A hardware keyboard can press a hidden button despite pointerEvents.
        onClickCapture={
          isCovered ? event => event.stopPropagation() : undefined
        }
      >
        <IsCoveredContext value={isCovered || isParentCovered}>
          {children}
        </IsCoveredContext>
      </View>
      {isCovered && (
        <View style={StyleSheet.absoluteFill}>
          <InteractionBlocker />
          <ScreenBannerContext value={null}>
            <OverlayProvider>{cover}</OverlayProvider>
          </ScreenBannerContext>
        </View>
      )}
    </View>
  );
}

/** Disconnects the covered screen from the keyboard, Android Back and announcements. */
function InteractionBlocker() {
  // The newest handler wins, and at launch the navigation container subscribes
  // after its children, so this one waits for a second render.
  const hasMounted = useDeferredValue(true, false);
  useBackHandler(hasMounted, noop);
  useLayoutEffect(() => {
    Keyboard.dismiss();
    return muteNotices();
  }, []);
  return null;
}

const styles = StyleSheet.create({
  layer: { flex: 1 },
  hidden: { opacity: 0, pointerEvents: 'none' },
});
