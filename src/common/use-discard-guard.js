import { useRef } from 'react';
import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { useOverlays } from './use-overlays.js';

/**
 * Asks before the screen closes while `hasChanges` is true. Returns a function
 * that disables the guard, for the navigation that follows a save.
 */
export function useDiscardGuard(hasChanges, dialogProps) {
  const navigation = useNavigation();
  const { showConfirmation } = useOverlays();
  const isExitAllowedRef = useRef(false);

  usePreventRemove(hasChanges, async ({ data }) => {
    const shouldExit =
      isExitAllowedRef.current ||
      (await showConfirmation({
        title: 'Discard your changes?',
        message: 'What you changed here has not been saved.',
        confirmLabel: 'Discard',
        cancelLabel: 'Keep editing',
        isDestructive: true,
        ...dialogProps,
      }));
    if (shouldExit) {
      navigation.dispatch(data.action);
    }
  });

  return function allowExit() {
    isExitAllowedRef.current = true;
  };
}
