import { useEffect, useEffectEvent } from 'react';
import { useServices } from './services-context.js';

/** While `isEnabled`, Android's Back button calls `onBack` and does not leave the screen. */
export function useBackHandler(isEnabled, onBack) {
  const { backHandler } = useServices();
  const handleBack = useEffectEvent(() => {
    onBack();
    return true;
  });
  useEffect(
    () => (isEnabled ? backHandler.subscribe(() => handleBack()) : undefined),
    [backHandler, isEnabled],
  );
}
