import { useState, useSyncExternalStore } from 'react';
import { StyleSheet, View } from 'react-native';

import { IconButton } from '../../common/icon-button.js';
import { useServices } from '../../common/services-context.js';
import {
  ErrorState,
  LoadingState,
  PermissionState,
} from '../../common/states.js';
import { createThemedStyles, SIZES, SPACING } from '../../common/theme.js';
import { useIsScreenCovered } from '../auth/screen-cover.js';
import { useCameraPermission } from './use-camera-permission.js';

/** The camera with its torch and its states. `children` are drawn above it. */
export function Viewfinder({ isActive = true, children, ...cameraProps }) {
  const styles = useStyles();
  const { appState, CameraView } = useServices();
  const permission = useCameraPermission();
  const isInBackground = useSyncExternalStore(
    appState.subscribe,
    () => appState.getState() === 'background',
  );
  const isCovered = useIsScreenCovered();
  const [isTorchOn, setIsTorchOn] = useState(false);
  const [hasFailed, setHasFailed] = useState(false);

  if (permission === 'undetermined') {
    return <LoadingState message="Waiting for camera access…" />;
  }
  if (permission === 'denied') {
    return (
      <PermissionState
        icon="camera-off-outline"
        title="Camera access is off"
        message="Allow the camera in Settings, or use a photo from your library."
      />
    );
  }
  if (hasFailed) {
    return (
      <ErrorState
        title="The camera didn’t start"
        message="Try again, or use a photo from your library."
        onRetry={() => setHasFailed(false)}
      />
    );
  }
  return (
    <View style={styles.viewfinder}>
      <CameraView
        {...cameraProps}
        style={StyleSheet.absoluteFill}
        isActive={isActive && !isInBackground && !isCovered}
        isTorchOn={isTorchOn}
        onError={() => setHasFailed(true)}
      />
      {children}
      <IconButton
        icon={isTorchOn ? 'flashlight' : 'flashlight-off'}
        label={isTorchOn ? 'Turn the light off' : 'Turn the light on'}
        color={isTorchOn ? 'onAccent' : 'headerText'}
        style={[styles.torch, isTorchOn && styles.activeTorch]}
        onPress={() => setIsTorchOn(!isTorchOn)}
      />
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  viewfinder: { flex: 1, overflow: 'hidden', backgroundColor: 'black' },
  torch: {
    position: 'absolute',
    top: SPACING.lg,
    right: SPACING.lg,
    borderRadius: SIZES.touchTarget / 2,
    backgroundColor: colors.scrim,
  },
  activeTorch: { backgroundColor: colors.accent },
}));
