import { StyleSheet } from 'react-native';
import { Button } from '../../common/button.js';
import { Card } from '../../common/card.js';
import { showNotice } from '../../common/notices.js';
import { Row } from '../../common/row.js';
import { ScrollBody } from '../../common/screen.js';
import { SectionCaption } from '../../common/section-caption.js';
import { EmptyState } from '../../common/states.js';
import { SPACING } from '../../common/theme.js';
import { useRecentSearches } from './use-recent-searches.js';

export function RecentSearches({ photoSearchAction, onSelect }) {
  const { recentQueries, setRecentQueries } = useRecentSearches();

  function clearRecentQueries() {
    setRecentQueries([]);
    showNotice({
      message: 'Recent searches cleared',
      onUndo: () => setRecentQueries(recentQueries),
    });
  }

  if (recentQueries.length === 0) {
    return (
      <EmptyState
        icon="magnify"
        title="Which drawer is it in?"
        message="Type a name, brand, size or part number the way you’d write it: m3x10, 4k7, 1/4-20."
        secondaryAction={photoSearchAction}
      />
    );
  }
  return (
    <ScrollBody>
      <SectionCaption
        title="Recent searches"
        trailing={
          <Button label="Clear" variant="text" onPress={clearRecentQueries} />
        }
        style={styles.caption}
      />
      <Card>
        {recentQueries.map(query => (
          <Row
            key={query}
            icon="history"
            title={query}
            aria-label={query}
            onPress={() => onSelect(query)}
          />
        ))}
      </Card>
      {photoSearchAction && <Button {...photoSearchAction} />}
    </ScrollBody>
  );
}

const styles = StyleSheet.create({
  // The button's touch target already provides the spacing.
  caption: { marginTop: -SPACING.lg, marginBottom: -SPACING.md },
});
