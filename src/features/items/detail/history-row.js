import compact from 'lodash/compact.js';
import uniq from 'lodash/uniq.js';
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
  const getDrawer = drawerId => selectRecord(inventory, 'drawers', drawerId);

  function getAddress(drawerId) {
    const drawer = getDrawer(drawerId);
    return drawer ? getDrawerAddress(drawer) : getDrawerName(null);
  }

  function getOrganizerName(drawerId) {
    const organizerId = getDrawer(drawerId)?.organizerId;
    return selectRecord(inventory, 'organizers', organizerId)?.name;
  }

  // Every organizer has a drawer A1, so an address alone is ambiguous.
  const organizerNames = uniq(
    compact([entry.drawerId, entry.otherDrawerId].map(getOrganizerName)),
  );
  const details = [
    formatDateTime(entry.createdAt),
    organizerNames.join(' to '),
  ];
  const subject = entry.userId === userId ? 'You' : displayName;
  return (
    <Row
      accessible
      title={
        <Text>{`${subject} ${describeHistoryEntry(entry, getAddress)}`}</Text>
      }
      subtitle={compact(details).join(' · ')}
    />
  );
}
