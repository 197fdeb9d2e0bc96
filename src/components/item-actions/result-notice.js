import { showNotice } from '../../common/notices.js';

/**
 * Shows `message` with the Undo of a store action's `result`, and returns whether
 * the action succeeded. The app reports a refusal by itself.
 */
export function showResultNotice({ refusal, undo }, message) {
  if (!refusal) {
    showNotice({ message, onUndo: undo });
  }
  return !refusal;
}
