import { useMemo } from 'react';
import { StyleSheet, View } from 'react-native';
import difference from 'lodash/difference.js';
import intersection from 'lodash/intersection.js';
import { CardCell } from '../../common/card.js';
import { List } from '../../common/list.js';
import { Row } from '../../common/row.js';
import { SectionCaption } from '../../common/section-caption.js';
import { Text } from '../../common/text.js';
import { SPACING } from '../../common/theme.js';
import { useAddItemByBarcode } from '../../components/barcodes/use-add-item-by-barcode.js';
import { DrawerSummary } from './drawer-summary.js';
import { EntryField } from './entry-field.js';
import { EntrySuggestions } from './entry-suggestions.js';
import { PlacementRow } from './placement-row.js';

/** `scroll` is the result of useFooterScroll for `inputRef`. */
export function DrawerContents({
  drawer,
  summary,
  quickEntry,
  inputRef,
  scroll,
  shouldFocusEntry,
}) {
  const { addedItemIds } = quickEntry;
  // Items that were just entered stay next to the field, as confirmation.
  const itemIds = useMemo(
    () => [
      ...difference(summary.itemIds, addedItemIds),
      ...intersection(addedItemIds, summary.itemIds),
    ],
    [summary.itemIds, addedItemIds],
  );
  const isEmpty = itemIds.length === 0;
  const isReadOnly = drawer.role === 'guest';

  const footer = (
    <View style={styles.footer} onLayout={scroll.onFooterLayout}>
      <CardCell isFirst={isEmpty} isLast>
        {isReadOnly ? (
          <Row icon="eye-outline" subtitle="Shared with you to view only." />
        ) : (
          <EntrySection
            ref={inputRef}
            drawer={drawer}
            quickEntry={quickEntry}
            autoFocus={shouldFocusEntry}
            onFocus={scroll.scrollToFooter}
          />
        )}
      </CardCell>
      {isEmpty && !isReadOnly && (
        <Text variant="detail" color="textMuted" style={styles.hint}>
          Put the count after a comma, like “M3 nut, 40”. Paste a list to add
          several items at once.
        </Text>
      )}
    </View>
  );

  return (
    <View style={styles.viewport} onLayout={scroll.onViewportLayout}>
      <List
        ref={scroll.listRef}
        data={itemIds}
        keyExtractor={itemId => itemId}
        renderItem={({ item: itemId, index }) => (
          <CardCell isFirst={index === 0}>
            <PlacementRow itemId={itemId} drawerId={drawer.id} />
          </CardCell>
        )}
        onContentSizeChange={scroll.onContentSizeChange}
        ListHeaderComponent={
          <>
            <DrawerSummary drawer={drawer} summary={summary} />
            <SectionCaption title="In this drawer" isInList />
          </>
        }
        ListFooterComponent={footer}
      />
    </View>
  );
}

function EntrySection({ drawer, quickEntry, ...inputProps }) {
  const addItemByBarcode = useAddItemByBarcode();
  const { entries, submitEntries } = quickEntry;
  return (
    <>
      <EntryField
        quickEntry={quickEntry}
        onScan={() => addItemByBarcode(drawer.id)}
        {...inputProps}
      />
      {entries.length === 1 && (
        <EntrySuggestions
          name={entries[0].name}
          ownerId={drawer.ownerId}
          onSelect={item =>
            submitEntries([{ ...entries[0], name: item.name, item }])
          }
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  viewport: { flex: 1 },
  // Leaves room for a notice below the entry field.
  footer: { paddingBottom: 48 },
  hint: { paddingHorizontal: SPACING.md, paddingTop: SPACING.sm },
});
