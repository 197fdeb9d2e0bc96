import { useState } from 'react';
import { useWindowDimensions, View } from 'react-native';
import { Chip } from '../../../common/chip.js';
import { formatNumber } from '../../../common/formatting.js';
import { CardList } from '../../../common/list.js';
import { Text } from '../../../common/text.js';
import { createThemedStyles, RADIUS, SPACING } from '../../../common/theme.js';
import { Touchable } from '../../../common/touchable.js';
import { MessageRow, PlannedItemRow } from './result-rows.js';

// Fits the longest label. Tiles wrap to a second row when the text is enlarged.
const MIN_TILE_WIDTH = 68;

export function createWarningSection(warnings) {
  return { label: 'To check', icon: 'information-outline', entries: warnings };
}

function hasEntries({ entries }) {
  return entries.length > 0;
}

function CountTile({ section, isSelected, onPress }) {
  const styles = useStyles();
  const { fontScale } = useWindowDimensions();
  const { label, entries, color = 'text' } = section;
  const count = formatNumber(entries.length);
  return (
    <Touchable
      role="tab"
      aria-label={`${label}: ${count}`}
      aria-selected={isSelected}
      style={[
        styles.tile,
        { minWidth: MIN_TILE_WIDTH * fontScale },
        isSelected && styles.selectedTile,
      ]}
      onPress={onPress}
    >
      <Text variant="number" color={hasEntries(section) ? color : 'textMuted'}>
        {count}
      </Text>
      <Text variant="label" color={isSelected ? 'text' : 'textMuted'}>
        {label}
      </Text>
    </Touchable>
  );
}

/**
 * Shows the count of each section and lists the selected one. A section is
 * `{ label, entries, color?, createItem? }`; an entry is a message, a planned item,
 * or a value that `createItem` turns into a planned item.
 * `secondarySections` appear as chips, and only when they have entries.
 */
export function ResultList({
  sections,
  secondarySections,
  format,
  drawersById,
  header,
}) {
  const styles = useStyles();
  const [selectedLabel, setSelectedLabel] = useState(null);
  const chipSections = secondarySections.filter(hasEntries);
  const selectedSection =
    [...sections, ...chipSections].find(
      ({ label }) => label === selectedLabel,
    ) ??
    sections.find(hasEntries) ??
    sections[0];
  const getSelectionProps = section => ({
    isSelected: section === selectedSection,
    onPress: () => setSelectedLabel(section.label),
  });

  return (
    <CardList
      data={selectedSection.entries}
      keyExtractor={(entry, index) => `${selectedSection.label} ${index}`}
      ListHeaderComponent={
        <View style={styles.header}>
          {header}
          <View role="tablist" style={[styles.row, styles.tileRow]}>
            {sections.map(section => (
              <CountTile
                key={section.label}
                section={section}
                {...getSelectionProps(section)}
              />
            ))}
          </View>
          {chipSections.length > 0 && (
            <View style={[styles.row, styles.chipRow]}>
              {chipSections.map(section => (
                <Chip
                  key={section.label}
                  icon={section.icon}
                  label={`${section.label} ${formatNumber(section.entries.length)}`}
                  {...getSelectionProps(section)}
                />
              ))}
            </View>
          )}
        </View>
      }
      ListEmptyComponent={
        <Text color="textMuted" style={styles.emptyText}>
          None in this file.
        </Text>
      }
      renderRow={entry =>
        entry.message ? (
          <MessageRow entry={entry} format={format} />
        ) : (
          <PlannedItemRow
            item={selectedSection.createItem?.(entry) ?? entry}
            format={format}
            drawersById={drawersById}
          />
        )
      }
    />
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  header: { gap: SPACING.md, paddingBottom: SPACING.md },
  row: { flexDirection: 'row', flexWrap: 'wrap' },
  chipRow: { columnGap: SPACING.sm },
  tileRow: { gap: SPACING.xs },
  tile: {
    flexGrow: 1,
    flexBasis: 0,
    alignItems: 'center',
    paddingVertical: SPACING.sm,
    borderRadius: RADIUS.control,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
  selectedTile: {
    borderColor: colors.primary,
    backgroundColor: colors.primarySurface,
  },
  emptyText: { padding: SPACING.xl, textAlign: 'center' },
}));
