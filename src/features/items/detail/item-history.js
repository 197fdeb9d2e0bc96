import { useState } from 'react';
import { Button } from '../../../common/button.js';
import { Card } from '../../../common/card.js';
import { CardList } from '../../../common/list.js';
import { Row } from '../../../common/row.js';
import { SectionCaption } from '../../../common/section-caption.js';
import { Sheet } from '../../../common/sheet.js';
import { useOverlays } from '../../../common/use-overlays.js';
import { HistoryRow } from './history-row.js';
import { useItemHistory } from './use-item-history.js';

const PREVIEW_ENTRY_COUNT = 5;
const PAGE_SIZE = 50;

export function ItemHistory({ item }) {
  const { showOverlay } = useOverlays();
  const query = useItemHistory(item, PREVIEW_ENTRY_COUNT);
  const { entries = [], hasMore } = query.data ?? {};
  const statusProps = getStatusRowProps(query);

  return (
    <>
      <SectionCaption title="History" />
      <Card>
        {entries.map(entry => (
          <HistoryRow key={entry.id} entry={entry} />
        ))}
        {hasMore && (
          <Row
            title="Show all history"
            icon="history"
            tone="primary"
            onPress={() => showOverlay(HistorySheet, { item })}
          />
        )}
        {statusProps && <Row {...statusProps} />}
      </Card>
    </>
  );
}

function HistorySheet({ item, onClose }) {
  const [entryLimit, setEntryLimit] = useState(PAGE_SIZE);
  const query = useItemHistory(item, entryLimit);
  const { entries = [], hasMore } = query.data ?? {};
  const statusProps = getStatusRowProps(query);

  // Each request reads from the start, so doubling keeps the total reads linear.
  function loadMore() {
    if (hasMore && !query.isPlaceholderData) {
      setEntryLimit(entryLimit * 2);
    }
  }

  return (
    <Sheet
      title="History"
      subtitle={item.name}
      isScrollable={false}
      onClose={onClose}
    >
      <CardList
        data={entries}
        keyExtractor={entry => entry.id}
        renderRow={entry => <HistoryRow entry={entry} />}
        onEndReached={loadMore}
        ListFooterComponent={statusProps && <Row {...statusProps} />}
      />
    </Sheet>
  );
}

function getStatusRowProps({ data, isOffline, isError, refetch }) {
  if (isOffline) {
    return {
      icon: 'cloud-off-outline',
      subtitle: 'Connect to the internet to see the latest history.',
    };
  }
  if (isError) {
    return {
      icon: 'alert-circle-outline',
      subtitle: 'The history could not be loaded.',
      trailing: (
        <Button label="Try again" variant="text" onPress={() => refetch()} />
      ),
    };
  }
  if (!data) {
    return { icon: 'history', subtitle: 'Loading…' };
  }
  return data.entries.length === 0
    ? { icon: 'history', subtitle: 'Changes to the count will appear here.' }
    : null;
}
