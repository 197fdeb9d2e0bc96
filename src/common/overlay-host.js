import { createContext, useEffect, useState } from 'react';
import { Keyboard, StyleSheet, View } from 'react-native';
import uniqueId from 'lodash/uniqueId.js';
import { createStore, useStore } from 'zustand';
import { hideNotice } from './notices.js';

export const OverlayContext = createContext(null);

/**
 * Draws sheets and dialogs above its children. They are ordinary views, because
 * a native Modal would stay visible above the app lock.
 */
export function OverlayProvider({ children }) {
  const [controller] = useState(createOverlayController);
  const overlays = useStore(controller.store, state => state.overlays);
  useEffect(() => controller.dismissOverlays, [controller]);

  return (
    <OverlayContext value={controller}>
      <View
        aria-hidden={overlays.length > 0}
        collapsable={false}
        style={styles.content}
      >
        {children}
      </View>
      {overlays.map(({ id, Component, props, close }, index) => (
        <View
          key={id}
          aria-hidden={index < overlays.length - 1}
          collapsable={false}
          style={[StyleSheet.absoluteFill, styles.overlay]}
        >
          <Component {...props} onClose={close} />
        </View>
      ))}
    </OverlayContext>
  );
}

function createOverlayController() {
  const store = createStore(() => ({ overlays: [] }));

  /** Resolves with the value that `Component` passes to its `onClose` prop. */
  function showOverlay(Component, props) {
    // Both would cover the overlay.
    Keyboard.dismiss();
    hideNotice();
    return new Promise(resolve => {
      const id = uniqueId();
      function closeOverlay(result) {
        store.setState(({ overlays }) => ({
          overlays: overlays.filter(overlay => overlay.id !== id),
        }));
        resolve(result);
      }
      store.setState(({ overlays }) => ({
        overlays: [...overlays, { id, Component, props, close: closeOverlay }],
      }));
    });
  }

  function dismissOverlays() {
    store.getState().overlays.forEach(overlay => overlay.close());
  }

  return { store, showOverlay, dismissOverlays };
}

const styles = StyleSheet.create({
  content: { flex: 1 },
  overlay: { overflow: 'hidden' },
});
