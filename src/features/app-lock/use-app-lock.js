import { useCallback, useEffect, useState } from 'react';
import { Platform } from 'react-native';
import { useServices } from '../../common/services-context.js';
import { useAuthState } from '../../store/auth/auth-context.js';
import { useSessionState } from '../../store/hooks.js';
import { subscribeToLockEvents } from './lock-events.js';

/** `lockCount` is the number of lock events since the last unlock. */
export function useAppLock() {
  const { appState, privacyScreen } = useServices();
  const isEnabled = useSessionState(state => state.profile.appLock);
  const hasSynced = useSessionState(state => state.hasSynced);
  const isNewSignIn = useAuthState(state => state.isNewSignIn);
  const acknowledgeSignIn = useAuthState(state => state.acknowledgeSignIn);
  // The preference is unknown until the first sync, so earlier events count too.
  const shouldCountEvents = isEnabled || !hasSynced;
  const [lockCount, setLockCount] = useState(isNewSignIn ? 0 : 1);
  const unlockApp = useCallback(() => setLockCount(0), []);

  // A password entered just now exempts only the first mount from the lock.
  useEffect(() => {
    acknowledgeSignIn();
  }, [acknowledgeSignIn]);

  useEffect(() => {
    if (!shouldCountEvents) {
      unlockApp();
      return undefined;
    }
    return subscribeToLockEvents({ appState, platform: Platform.OS }, () =>
      setLockCount(count => count + 1),
    );
  }, [appState, shouldCountEvents, unlockApp]);

  useEffect(() => {
    privacyScreen.setEnabled(isEnabled);
    return () => privacyScreen.setEnabled(false);
  }, [isEnabled, privacyScreen]);

  return { lockCount: isEnabled ? lockCount : 0, unlockApp };
}
