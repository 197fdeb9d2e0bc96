import { StyleSheet, View } from 'react-native';

import { CardCell } from '../../common/card.js';
import { IconButton } from '../../common/icon-button.js';
import { List } from '../../common/list.js';
import { SectionCaption } from '../../common/section-caption.js';
import { SPACING } from '../../common/theme.js';
import { useOverlays } from '../../common/use-overlays.js';
import { TileGrid, useTileMetrics } from '../../components/layout-tile.js';
import { useLocalValue } from '../../store/hooks.js';
import { HomeCards } from './home-cards.js';
import { OrganizerRow, OrganizerTile } from './organizer-entries.js';
import { createListEntries, SORT_ORDERS } from './organizer-sections.js';

const DEFAULT_VIEW = { sortOrder: 'name', isTiled: true };

function ViewControls({ view, onChange }) {
  const { showActionSheet } = useOverlays();

  function chooseSortOrder() {
    const actions = Object.entries(SORT_ORDERS).map(
      ([sortOrder, { label, icon }]) => ({
        label,
        icon,
        isSelected: sortOrder === view.sortOrder,
        onPress: () => onChange({ ...view, sortOrder }),
      }),
    );
    showActionSheet({ title: 'Sort by', groups: [actions] });
  }

  return (
    <View style={styles.controls}>
      <IconButton
        label="Sort"
        icon={SORT_ORDERS[view.sortOrder].icon}
        color="textMuted"
        onPress={chooseSortOrder}
      />
      <IconButton
        label={view.isTiled ? 'Show as list' : 'Show as tiles'}
        icon={view.isTiled ? 'view-list-outline' : 'view-grid-outline'}
        color="textMuted"
        onPress={() => onChange({ ...view, isTiled: !view.isTiled })}
      />
    </View>
  );
}

export function OrganizerList({ organizers }) {
  const [view, setView] = useLocalValue('homeView', DEFAULT_VIEW);
  const { columnCount } = useTileMetrics();
  const entries = createListEntries(organizers, {
    sortOrder: view.sortOrder,
    columnCount: view.isTiled ? columnCount : 1,
  });

  function renderEntry({ item: entry, index }) {
    if (entry.type === 'caption') {
      const controls = index === 0 && (
        <ViewControls view={view} onChange={setView} />
      );
      return (
        <SectionCaption
          isInList
          title={entry.title}
          trailing={controls}
          style={controls && styles.firstCaption}
        />
      );
    }
    if (!view.isTiled) {
      return (
        <CardCell isFirst={entry.isFirst} isLast={entry.isLast}>
          <OrganizerRow organizer={entry.organizers[0]} />
        </CardCell>
      );
    }
    return (
      <TileGrid style={!entry.isLast && styles.tileRow}>
        {entry.organizers.map((organizer, columnIndex) => (
          <OrganizerTile key={columnIndex} organizer={organizer} />
        ))}
      </TileGrid>
    );
  }

  return (
    <List
      data={entries}
      keyExtractor={entry => entry.key}
      getItemType={entry => entry.type}
      renderItem={renderEntry}
      ListHeaderComponent={HomeCards}
      contentContainerStyle={styles.content}
    />
  );
}

const styles = StyleSheet.create({
  content: { paddingTop: SPACING.md },
  controls: { flexDirection: 'row', marginRight: -SPACING.sm },
  firstCaption: { paddingTop: 0, paddingBottom: 0 },
  tileRow: { paddingBottom: SPACING.md },
});
