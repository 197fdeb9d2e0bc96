import { use, useMemo } from 'react';
import { ActionSheet } from './action-sheet.js';
import { OverlayContext } from './overlay-host.js';
import { PromptDialog } from './prompt-dialog.js';
import { ConfirmationDialog, MessageDialog } from './standard-dialogs.js';

/** Each show function returns a promise that resolves when its overlay closes. */
export function useOverlays() {
  const { showOverlay, dismissOverlays } = use(OverlayContext);
  return useMemo(
    () => ({
      showOverlay,
      dismissOverlays,
      showActionSheet: props => showOverlay(ActionSheet, props),
      showMessage: props => showOverlay(MessageDialog, props),
      showPrompt: props => showOverlay(PromptDialog, props),
      showConfirmation: props =>
        showOverlay(ConfirmationDialog, props).then(Boolean),
    }),
    [showOverlay, dismissOverlays],
  );
}
