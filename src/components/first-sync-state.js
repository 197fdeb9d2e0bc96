import { ErrorState, LoadingState, OfflineState } from '../common/states.js';
import { getErrorMessage } from '../store/error-messages.js';
import { useSession, useSessionState } from '../store/hooks.js';

export function FirstSyncState() {
  const { sync } = useSession();
  const isOnline = useSessionState(state => state.isOnline);
  const syncError = useSessionState(state => state.lastSyncError);
  if (!isOnline) {
    return (
      <OfflineState message="Connect to the internet to download your organizers to this phone." />
    );
  }
  if (syncError) {
    return (
      <ErrorState
        title="Couldn’t load your organizers"
        message={getErrorMessage(syncError)}
        onRetry={sync.requestSync}
      />
    );
  }
  return <LoadingState message="Loading your organizers…" />;
}
