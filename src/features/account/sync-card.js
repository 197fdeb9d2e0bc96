import { useNavigation } from '@react-navigation/native';
import { Button } from '../../common/button.js';
import { Card } from '../../common/card.js';
import { formatDateTime } from '../../common/formatting.js';
import { showNotice } from '../../common/notices.js';
import { Row } from '../../common/row.js';
import { useUnsyncedSummary } from '../../components/use-unsynced-summary.js';
import { getErrorMessage } from '../../store/error-messages.js';
import { useSession, useSessionState } from '../../store/hooks.js';
import { useServerMutation } from '../../store/server-hooks.js';

function describeSyncStatus(
  { isOnline, failedAttemptCount, hasSynced },
  unsyncedSummary,
) {
  if (unsyncedSummary) {
    return {
      icon: 'cloud-sync-outline',
      title: `${unsyncedSummary} to sync`,
      canRetry: true,
    };
  }
  if (!isOnline) {
    return {
      icon: 'cloud-off-outline',
      title: 'You’re offline',
      canRetry: true,
    };
  }
  if (failedAttemptCount > 0 || !hasSynced) {
    return {
      icon: 'cloud-alert-outline',
      title: 'Not up to date',
      canRetry: true,
    };
  }
  return { icon: 'cloud-check-outline', title: 'Up to date', canRetry: false };
}

export function SyncCard() {
  const navigation = useNavigation();
  const { sync } = useSession();
  const unsyncedSummary = useUnsyncedSummary();
  const { icon, title, canRetry } = useSessionState(state =>
    describeSyncStatus(state, unsyncedSummary),
  );
  const lastSyncAt = useSessionState(state => state.lastSyncAt);
  const refusalCount = useSessionState(state => state.refusals.length);
  const retry = useServerMutation({
    mutationFn: sync.syncEverything,
    onError: error =>
      showNotice({ message: getErrorMessage(error), tone: 'danger' }),
  });

  return (
    <Card>
      <Row
        icon={icon}
        title={title}
        subtitle={`Last sync: ${lastSyncAt ? formatDateTime(lastSyncAt) : 'never'}`}
        trailing={
          canRetry && (
            <Button
              variant="text"
              label="Retry"
              isLoading={retry.isPending}
              onPress={() => retry.mutate()}
            />
          )
        }
      />
      {refusalCount > 0 && (
        <Row
          icon="alert-outline"
          title="Changes not saved"
          value={refusalCount}
          hasChevron
          onPress={() => navigation.navigate('RefusedChanges')}
        />
      )}
    </Card>
  );
}
