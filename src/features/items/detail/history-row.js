import { getDrawerAddress } from '#domain/layout';
import { Row } from '../../../common/row.js';
import { formatDateTime } from '../../../common/formatting.js';
import { Text } from '../../../common/text.js';
import { getDrawerName } from '../../../components/drawer-names.js';
import { useSession, useSessionState } from '../../../store/hooks.js';
import { selectRecord } from '../../../store/selectors.js';
import { describeHistoryEntry } from './history-entries.js';

export function HistoryRow({ entry }) {
  const { userId, inventory } = useSession();
  const displayName = useSessionState(
    state => state.access.displayNames[entry.userId] ?? 'A former member',
  );

  // selectRecord includes drawers that were merged or deleted since.
  function getAddress(drawerId) {
    const drawer = selectRecord(inventory, 'drawers', drawerId);
    return drawer ? getDrawerAddress(drawer) : getDrawerName(null);
  }

  const subject = entry.userId === userId ? 'You' : displayName;
  return (
    <Row
      accessible
      title={
        <Text>{`${subject} ${describeHistoryEntry(entry, getAddress)}`}</Text>
      }
      subtitle={formatDateTime(entry.createdAt)}
    />
  );
}
