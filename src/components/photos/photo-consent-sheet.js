import { Button } from '../../common/button.js';
import { Card } from '../../common/card.js';
import { IconTile } from '../../common/icon-tile.js';
import { Row } from '../../common/row.js';
import { Sheet } from '../../common/sheet.js';
import { Text } from '../../common/text.js';
import { usePhotoSearchStatus } from './use-photo-search-status.js';

/** Closes with 'granted' or 'denied', or with undefined when dismissed. */
export function PhotoConsentSheet({ onClose }) {
  const providerName = usePhotoSearchStatus().data?.providerName;
  const recipient = providerName ? ` to ${providerName}` : '';

  return (
    <Sheet
      label="Search with a photo?"
      onClose={onClose}
      footer={
        <>
          <Button
            label="Yes, allow photo search"
            onPress={() => onClose('granted')}
          />
          <Button
            label="No"
            variant="secondary"
            onPress={() => onClose('denied')}
          />
        </>
      }
    >
      <IconTile icon="image-search-outline" size={60} />
      <Text role="heading" variant="heading">
        Search with a photo?
      </Text>
      <Card>
        <Row
          icon="cloud-upload-outline"
          title="Photos go to an outside AI service"
          subtitle={`Your search photo and item photos are sent${recipient} to be described in words.`}
        />
        <Row
          icon="map-marker-off-outline"
          title="Only the picture"
          subtitle="No name, email or location goes with it."
        />
        <Row
          icon="toggle-switch-outline"
          title="Your choice"
          subtitle="Everything else works if you say no. Change it any time in Account."
        />
      </Card>
    </Sheet>
  );
}
