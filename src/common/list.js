import { FlashList } from '@shopify/flash-list';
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
