import { formatCount } from '#domain/text';
import { describeDrawerPosition } from '../../canvas/drawer-position.js';
import { Card } from '../../common/card.js';
import { LocationRow } from '../../components/location-row.js';
import { RecordPhotoButton } from '../../components/photos/record-photo-button.js';

export function DrawerSummary({ drawer, summary }) {
  return (
    <Card>
      <LocationRow
        drawer={drawer}
        title={describeDrawerPosition(drawer.organizer, drawer)}
        subtitle={describeSummary(summary)}
        trailing={<RecordPhotoButton table="drawers" record={drawer} />}
      />
    </Card>
  );
}

export function describeSummary(summary) {
  const { itemIds, lowCount, expiredCount, expiringCount } = summary;
  return [
    itemIds.length === 0 ? 'Empty' : formatCount(itemIds.length, 'item'),
    lowCount > 0 && `${lowCount} low`,
    expiredCount > 0 && `${expiredCount} expired`,
    expiringCount > 0 && `${expiringCount} expiring`,
  ]
    .filter(Boolean)
    .join(' · ');
}
