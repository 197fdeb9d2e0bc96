import { millisecondsInDay } from 'date-fns/constants';
import { RETENTION_DAY_COUNT, RETENTION_PERIOD_MS } from '#domain/records';
import { formatCount } from '#domain/text';
import { Button } from '../../common/button.js';
import { IconTile } from '../../common/icon-tile.js';
import { CardList } from '../../common/list.js';
import { Row } from '../../common/row.js';
import { Screen } from '../../common/screen.js';
import { EmptyState } from '../../common/states.js';
import { Text } from '../../common/text.js';
import { showResultNotice } from '../../components/item-actions/result-notice.js';
import { useOrganizerLimit } from '../../components/use-organizer-limit.js';
import { restoreItem } from '../../store/actions/items.js';
import { restoreOrganizer } from '../../store/actions/organizers.js';
import { useInventory, useSession } from '../../store/hooks.js';
import { selectDeletedRecords } from '../../store/selectors.js';

export function RecentlyDeletedScreen() {
  const { organizers, items } = useInventory(selectDeletedRecords);
  const records = [...organizers, ...items];

  return (
    <Screen
      title="Recently deleted"
      subtitle={`Kept for ${RETENTION_DAY_COUNT} days`}
    >
      {records.length === 0 ? (
        <EmptyState
          icon="delete-restore"
          title="Nothing to restore"
          message={`Items and organizers that you delete stay here for ${RETENTION_DAY_COUNT} days.`}
        />
      ) : (
        <CardList
          data={records}
          keyExtractor={record => record.id}
          renderRow={(record, index) => (
            <DeletedRecordRow
              record={record}
              isOrganizer={index < organizers.length}
            />
          )}
        />
      )}
    </Screen>
  );
}

function DeletedRecordRow({ record, isOrganizer }) {
  const session = useSession();
  const checkOrganizerLimit = useOrganizerLimit();

  async function restoreRecord() {
    const message = `Restored ${record.name}`;
    if (!isOrganizer) {
      showResultNotice(restoreItem(session, record.id), message);
    } else if (await checkOrganizerLimit()) {
      showResultNotice(restoreOrganizer(session, record.id), message);
    }
  }

  return (
    <Row
      title={
        <Text variant="title" numberOfLines={3}>
          {record.name}
        </Text>
      }
      subtitle={`${isOrganizer ? 'Organizer' : 'Item'} · ${formatRemainingTime(record)}`}
      leading={
        <IconTile
          icon={isOrganizer ? 'view-grid-outline' : 'cube-outline'}
          size={44}
        />
      }
      trailing={
        <Button
          aria-label={`Restore ${record.name}`}
          label="Restore"
          variant="text"
          onPress={restoreRecord}
        />
      }
    />
  );
}

function formatRemainingTime({ deletedAt }) {
  // deletedAt follows the server's clock, which can be ahead of the device's.
  const elapsedMs = Math.max(0, Date.now() - deletedAt);
  const dayCount = Math.ceil(
    (RETENTION_PERIOD_MS - elapsedMs) / millisecondsInDay,
  );
  return `${formatCount(dayCount, 'day')} left`;
}
