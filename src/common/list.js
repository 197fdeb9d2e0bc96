import { FlashList } from '@shopify/flash-list';
import { CardCell } from './card.js';
import { useScrollPadding } from './screen.js';

// FlashList's default anchoring would hide rows that are inserted at the top.
const SCROLL_ANCHORING = { disabled: true };

/** A virtualized list that fills a screen's body. */
export function List({ contentContainerStyle, ...props }) {
  const padding = useScrollPadding();
  return (
    <FlashList
      keyboardShouldPersistTaps="handled"
      maintainVisibleContentPosition={SCROLL_ANCHORING}
      contentContainerStyle={{ ...padding, ...contentContainerStyle }}
      {...props}
    />
  );
}

/** A List whose rows, each `renderRow(element, index)`, form one card. */
export function CardList({ data, renderRow, ...props }) {
  return (
    <List
      data={data}
      renderItem={({ item, index }) => (
        <CardCell isFirst={index === 0} isLast={index === data.length - 1}>
          {renderRow(item, index)}
        </CardCell>
      )}
      {...props}
    />
  );
}
