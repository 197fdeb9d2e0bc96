import { Fragment } from 'react';
import { formatCount } from '#domain/text';
import { Button } from '../common/button.js';
import { Card } from '../common/card.js';
import { CardList } from '../common/list.js';
import { Row } from '../common/row.js';
import { Sheet } from '../common/sheet.js';

// The card is not virtualized, and an item can be in thousands of drawers.
const MAX_CARD_PLACEMENT_COUNT = 12;

function getPlacementKey({ drawerId }) {
  return drawerId ?? 'unsorted';
}

/** The first placements, between `header` and `children`. */
export function PlacementsCard({
  placements,
  renderRow,
  onShowAll,
  header,
  children,
}) {
  return (
    <Card>
      {header}
      {placements.slice(0, MAX_CARD_PLACEMENT_COUNT).map(placement => (
        <Fragment key={getPlacementKey(placement)}>
          {renderRow(placement)}
        </Fragment>
      ))}
      {placements.length > MAX_CARD_PLACEMENT_COUNT && (
        <Row
          title={`Show all ${formatCount(placements.length, 'place')}`}
          icon="format-list-bulleted"
          tone="primary"
          onPress={onShowAll}
        />
      )}
      {children}
    </Card>
  );
}

export function PlacementsSheet({
  placements,
  renderRow,
  onClose,
  ...sheetProps
}) {
  return (
    <Sheet
      isScrollable={false}
      footer={<Button label="Done" onPress={() => onClose()} />}
      onClose={onClose}
      {...sheetProps}
    >
      <CardList
        data={placements}
        keyExtractor={getPlacementKey}
        renderRow={renderRow}
      />
    </Sheet>
  );
}
