import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { useNavigation } from '@react-navigation/native';

import { Cabinet } from '../../canvas/cabinet.js';
import { Chip, ChipRow } from '../../common/chip.js';
import { SPACING } from '../../common/theme.js';
import { RecordPhotoButton } from '../../components/photos/record-photo-button.js';
import { listStockAlerts } from '../../components/stock-alerts.js';
import { listMatchingFilters } from './drawer-filters.js';

function getDrawerStatus(summary) {
  return {
    itemCount: summary.itemIds.length,
    alertText: listStockAlerts(summary)
      .map(({ label }) => label)
      .join(', '),
  };
}

/** The cabinet with its filter chips or, for a search result, its highlighted drawer. */
export function OrganizerCabinet({
  organizer,
  summaries,
  highlightedDrawerId,
}) {
  const navigation = useNavigation();
  const [filterLabel, setFilterLabel] = useState(null);
  const filters = listMatchingFilters(summaries);
  const activeFilter = filters.find(({ label }) => label === filterLabel);
  const hasBar =
    !highlightedDrawerId && (filters.length > 0 || Boolean(organizer.photoUrl));

  return (
    <>
      {hasBar && (
        <View style={styles.bar}>
          <ChipRow style={styles.chips}>
            <Chip
              label="All"
              isSelected={!activeFilter}
              onPress={() => setFilterLabel(null)}
            />
            {filters.map(filter => (
              <Chip
                key={filter.label}
                label={`${filter.label} ${filter.drawerIds.size}`}
                isSelected={filter === activeFilter}
                onPress={() =>
                  setFilterLabel(filter === activeFilter ? null : filter.label)
                }
              />
            ))}
          </ChipRow>
          {organizer.photoUrl && (
            <View style={styles.photo}>
              <RecordPhotoButton table="organizers" record={organizer} />
            </View>
          )}
        </View>
      )}
      <Cabinet
        layout={organizer}
        highlightedDrawerId={highlightedDrawerId}
        matchingDrawerIds={activeFilter?.drawerIds}
        getDrawerStatus={({ id }) => getDrawerStatus(summaries[id])}
        onDrawerPress={({ id }) =>
          navigation.navigate('Drawer', { drawerId: id })
        }
      />
    </>
  );
}

const styles = StyleSheet.create({
  bar: {
    flexDirection: 'row',
    alignItems: 'center',
    marginTop: SPACING.md,
  },
  chips: { flexGrow: 1, flexShrink: 1 },
  photo: { marginLeft: SPACING.sm, marginRight: SPACING.lg },
});
