import { useCallback, useEffect, useState } from 'react';
import { useServices } from '../../common/services-context.js';
import { useAuthState } from '../../store/auth/auth-context.js';
import { useSessionState } from '../../store/hooks.js';
import { subscribeToLockEvents } from './lock-events.js';

/** `lockCount` is the number of lock events since the last unlock. */
export function useAppLock() {
  const { appState, privacyScreen } = useServices();
  const isEnabled = useSessionState(state => state.profile.appLock);
  const isNewSignIn = useAuthState(state => state.isNewSignIn);
  const acknowledgeSignIn = useAuthState(state => state.acknowledgeSignIn);
  const [lockCount, setLockCount] = useState(isEnabled && !isNewSignIn ? 1 : 0);
  const unlockApp = useCallback(() => setLockCount(0), []);

  // A password entered just now exempts only the first mount from the lock.
  useEffect(() => {
    acknowledgeSignIn();
  }, [acknowledgeSignIn]);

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
