import { useRef } from 'react';
import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { useOverlays } from './use-overlays.js';

/**
 * Asks before the screen closes while `hasChanges` is true. Returns a function
 * that disables the guard, for the navigation that follows a save.
 */
export function useDiscardGuard(
  hasChanges,
  { onDiscard, ...dialogProps } = {},
) {
  const navigation = useNavigation();
  const { showConfirmation } = useOverlays();
  const isExitAllowedRef = useRef(false);

  function confirmDiscard() {
    return showConfirmation({
      title: 'Discard your changes?',
      message: 'What you changed here has not been saved.',
      confirmLabel: 'Discard',
      cancelLabel: 'Keep editing',
      isDestructive: true,
      ...dialogProps,
    });
  }

  usePreventRemove(hasChanges, async ({ data }) => {
    if (isExitAllowedRef.current) {
      navigation.dispatch(data.action);
    } else if (await confirmDiscard()) {
      onDiscard?.();
      navigation.dispatch(data.action);
    }
  });

  return function allowExit() {
    isExitAllowedRef.current = true;
  };
}
