import { CardCell } from '../../common/card.js';
import { List } from '../../common/list.js';
import { Row } from '../../common/row.js';
import { Screen } from '../../common/screen.js';
import { Sheet } from '../../common/sheet.js';
import { Text } from '../../common/text.js';
import { useOverlays } from '../../common/use-overlays.js';
import credits from './credits.json';

export function CreditsScreen() {
  const { showOverlay } = useOverlays();
  return (
    <Screen title="Open-source credits">
      <List
        data={credits}
        keyExtractor={credit => credit.name}
        renderItem={({ item: credit, index }) => (
          <CardCell isFirst={index === 0} isLast={index === credits.length - 1}>
            <Row
              title={credit.name}
              subtitle={credit.license}
              hasChevron
              onPress={() => showOverlay(LicenseSheet, credit)}
            />
          </CardCell>
        )}
      />
    </Screen>
  );
}

// License files are wrapped at 80 columns, which is wider than a phone.
function unwrapParagraphs(text) {
  return text
    .split(/\n\s*\n/)
    .map(paragraph => paragraph.trim().replace(/\s+/g, ' '))
    .join('\n\n');
}

function LicenseSheet({ name, license, text, onClose }) {
  return (
    <Sheet title={name} subtitle={license} onClose={onClose}>
      <Text selectable variant="detail">
        {text ? unwrapParagraphs(text) : `Used under the ${license} license.`}
      </Text>
    </Sheet>
  );
}
