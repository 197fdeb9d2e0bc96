import { formatCount } from '#domain/text';
import { useOverlays } from '../common/use-overlays.js';
import { useAuthState } from '../store/auth/auth-context.js';
import { useSession } from '../store/hooks.js';
import { countItemDrafts } from '../store/item-drafts.js';
import { useUnsyncedSummary } from './use-unsynced-summary.js';

/** Returns the `{ title, message }` of the warning, or null when nothing would be lost. */
function describeDataLoss(unsyncedSummary, draftCount) {
  const draftSummary = formatCount(draftCount, 'unsaved item draft');
  if (unsyncedSummary) {
    const draftClause = draftCount > 0 ? `, along with ${draftSummary}` : '';
    return {
      title: `${unsyncedSummary} not synced`,
      message: `Signing out removes anything unsynced from this phone for good${draftClause}. To keep it, stay signed in until it has synced.`,
    };
  }
  if (draftCount > 0) {
    return {
      title: draftSummary,
      message:
        'Signing out removes drafts and their photos from this phone for good. To keep a draft, stay signed in and save it.',
    };
  }
  return null;
}

/** Returns a function that signs out, asking first if that discards edits, photos or drafts. */
export function useSignOut() {
  const session = useSession();
  const signOut = useAuthState(state => state.signOut);
  const unsyncedSummary = useUnsyncedSummary();
  const { showConfirmation } = useOverlays();

  function confirmDiscard(warning) {
    return showConfirmation({
      ...warning,
      confirmLabel: 'Sign out anyway',
      cancelLabel: 'Stay signed in',
      isDestructive: true,
    });
  }

  return async function requestSignOut() {
    const warning = describeDataLoss(unsyncedSummary, countItemDrafts(session));
    if (!warning || (await confirmDiscard(warning))) {
      await signOut();
    }
  };
}
