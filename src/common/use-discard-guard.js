import { use, useRef } from 'react';
import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { OverlayContext } from './overlay-host.js';
import { ConfirmationDialog } from './standard-dialogs.js';

// useOverlays would be a circular import, through PromptDialog.
function useDiscardConfirmation(dialogProps) {
  const { showOverlay } = use(OverlayContext);
  return () =>
    showOverlay(ConfirmationDialog, {
      title: 'Discard your changes?',
      message: 'What you changed here has not been saved.',
      confirmLabel: 'Discard',
      cancelLabel: 'Keep editing',
      isDestructive: true,
      ...dialogProps,
    });
}

/**
 * Asks before the screen closes while `hasChanges` is true. Returns a function
 * that disables the guard, for the navigation that follows a save.
 */
export function useDiscardGuard(
  hasChanges,
  { onDiscard, ...dialogProps } = {},
) {
  const navigation = useNavigation();
  const confirmDiscard = useDiscardConfirmation(dialogProps);
  const isExitAllowedRef = useRef(false);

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

/** Returns an `onClose` for a Sheet or Dialog that asks first while `hasChanges` is true. */
export function useDismissGuard(hasChanges, onClose) {
  const confirmDiscard = useDiscardConfirmation();
  return async function requestDismissal() {
    if (!hasChanges || (await confirmDiscard())) {
      onClose();
    }
  };
}
