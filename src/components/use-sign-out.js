import { formatCount } from '#domain/text';
import { useOverlays } from '../common/use-overlays.js';
import { useAuthState } from '../store/auth/auth-context.js';
import { useSession } from '../store/hooks.js';

/** Returns a function that signs out, asking first if that discards edits. */
export function useSignOut() {
  const session = useSession();
  const signOut = useAuthState(state => state.signOut);
  const { showConfirmation } = useOverlays();

  function confirmDiscard(pendingCount) {
    return showConfirmation({
      title: `${formatCount(pendingCount, 'change')} not synced`,
      message:
        'Signing out removes unsynced changes from this phone for good. To keep them, stay signed in until they have synced.',
      confirmLabel: 'Sign out anyway',
      cancelLabel: 'Stay signed in',
      isDestructive: true,
    });
  }

  return async function requestSignOut() {
    const { pendingCount } = session.store.getState();
    if (pendingCount === 0 || (await confirmDiscard(pendingCount))) {
      await signOut();
    }
  };
}
