import { useSessionState } from '../../store/hooks.js';
import { useSharingAction } from './sharing-hooks.js';

/** Returns a function that removes an organizer whose role is 'guest' from the account. */
export function useLeaveShare() {
  const shares = useSessionState(state => state.access.shares);
  const { runAction } = useSharingAction();

  return function leaveShare(organizer) {
    const share = shares.find(
      ({ organizerId }) => organizerId === organizer.id,
    );
    // The owner can revoke the share while the organizer's menu is open.
    if (!share) {
      return;
    }
    runAction({
      request: { action: 'revokeShare', shareId: share.shareId },
      confirmation: {
        title: `Leave “${organizer.name}”?`,
        message:
          'You’ll no longer see it, unless its owner shares it with you again.',
        confirmLabel: 'Leave',
      },
      successMessage: `You left “${organizer.name}”`,
    });
  };
}
