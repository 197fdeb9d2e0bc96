import { StyleSheet, View } from 'react-native';

import { Screen, ScreenBannerContext } from '../../common/screen.js';
import { ThemeProvider } from '../../common/theme.js';
import { useBackHandler } from '../../common/use-back-handler.js';

/** The dark, full-screen frame of the camera, the scanner and the viewer. */
export function MediaOverlay({ onClose, ...screenProps }) {
  const dismissOverlay = () => onClose();
  useBackHandler(true, dismissOverlay);

  return (
    <View
      role="dialog"
      aria-modal
      aria-label={screenProps.title}
      onAccessibilityEscape={dismissOverlay}
      style={styles.overlay}
    >
      <ThemeProvider preference="dark">
        <ScreenBannerContext value={null}>
          <Screen onBack={dismissOverlay} {...screenProps} />
        </ScreenBannerContext>
      </ThemeProvider>
    </View>
  );
}

const styles = StyleSheet.create({
  overlay: { flex: 1 },
});
