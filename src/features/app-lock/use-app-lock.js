import { useCallback, useEffect, useState } from 'react';
import { useServices } from '../../common/services-context.js';
import { useAuthState } from '../../store/auth/auth-context.js';
import { useSessionState } from '../../store/hooks.js';
import { subscribeToLockEvents } from './lock-events.js';

/** `lockCount` is the number of lock events since the last unlock. */
export function useAppLock() {
  const { appState, privacyScreen } = useServices();
  const isEnabled = useSessionState(state => state.profile.appLock);
  const hasSignedInSinceLaunch = useAuthState(
    state => state.hasSignedInSinceLaunch,
  );
  const [lockCount, setLockCount] = useState(
    isEnabled && !hasSignedInSinceLaunch ? 1 : 0,
  );
  const unlockApp = useCallback(() => setLockCount(0), []);

  useEffect(() => {
    if (!isEnabled) {
      return undefined;
    }
    privacyScreen.setEnabled(true);
    const unsubscribe = subscribeToLockEvents(appState, () =>
      setLockCount(count => count + 1),
    );
    return () => {
      unsubscribe();
      privacyScreen.setEnabled(false);
    };
  }, [appState, isEnabled, privacyScreen]);

  return { lockCount, unlockApp };
}
