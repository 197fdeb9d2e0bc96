import { useEffect, useMemo, useRef } from 'react';
import { Keyboard, StyleSheet } from 'react-native';
import { formatCount } from '#domain/text';
import { Button } from '../../common/button.js';
import { CardList } from '../../common/list.js';
import { SectionCaption } from '../../common/section-caption.js';
import { SPACING } from '../../common/theme.js';
import { createRangeFinder } from '../../store/search/match-ranges.js';
import { ResultRow } from './result-row.js';

export function ResultList({ search, photoSearchAction, onOpen }) {
  const { query, filters, itemIds, matches, isLoading } = search;
  const listRef = useRef(null);
  const findMatchRanges = useMemo(() => createRangeFinder(matches), [matches]);

  useEffect(() => {
    listRef.current.scrollToTop({ animated: false });
  }, [query, filters]);

  return (
    <CardList
      ref={listRef}
      data={itemIds}
      keyExtractor={itemId => itemId}
      onScrollBeginDrag={Keyboard.dismiss}
      contentContainerStyle={styles.list}
      ListHeaderComponent={
        <SectionCaption
          isInList
          title={formatCount(itemIds.length, 'item')}
          trailing={isLoading ? 'Still searching…' : undefined}
          style={styles.caption}
        />
      }
      renderRow={itemId => (
        <ResultRow
          itemId={itemId}
          organizerId={filters.organizerId}
          findMatchRanges={findMatchRanges}
          onOpen={onOpen}
        />
      )}
      ListFooterComponent={
        photoSearchAction && (
          <Button {...photoSearchAction} style={styles.photoButton} />
        )
      }
    />
  );
}

const styles = StyleSheet.create({
  list: { paddingTop: 0 },
  caption: { paddingTop: SPACING.sm },
  photoButton: { marginTop: SPACING.md },
});
