import { useOverlays } from '../common/use-overlays.js';
import { useAuthState } from '../store/auth/auth-context.js';
import { useUnsyncedSummary } from './use-unsynced-summary.js';

/** Returns a function that signs out, asking first if that discards edits or photos. */
export function useSignOut() {
  const signOut = useAuthState(state => state.signOut);
  const unsyncedSummary = useUnsyncedSummary();
  const { showConfirmation } = useOverlays();

  function confirmDiscard() {
    return showConfirmation({
      title: `${unsyncedSummary} not synced`,
      message:
        'Signing out removes anything unsynced from this phone for good. To keep it, stay signed in until it has synced.',
      confirmLabel: 'Sign out anyway',
      cancelLabel: 'Stay signed in',
      isDestructive: true,
    });
  }

  return async function requestSignOut() {
    if (!unsyncedSummary || (await confirmDiscard())) {
      await signOut();
    }
  };
}
