import once from 'lodash/once.js';
import { useCallback, useEffect, useState } from 'react';
import { useServices } from '../../common/services-context.js';

/** Opens the biometric prompt once, as soon as the app is active. */
export function useUnlockPrompt(onUnlock) {
  const { appState, biometrics } = useServices();
  const [status, setStatus] = useState('idle');

  const openPrompt = useCallback(async () => {
    setStatus('pending');
    const result = await biometrics.authenticateUser({
      promptMessage: 'Unlock Drawerdex',
    });
    setStatus(result);
    if (result === 'success') {
      onUnlock();
    }
  }, [biometrics, onUnlock]);

  useEffect(() => {
    // Closing the prompt makes the app active again, which must not reopen it.
    const openPromptOnce = once(openPrompt);
    function handleAppState(state) {
      if (state === 'active') {
        openPromptOnce();
      }
    }
    handleAppState(appState.getState());
    return appState.subscribe(handleAppState);
  }, [appState, openPrompt]);

  return { status, openPrompt };
}
