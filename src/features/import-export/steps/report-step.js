import { useMemo } from 'react';
import { StyleSheet, View } from 'react-native';
import { useNavigation } from '@react-navigation/native';
import { formatCount } from '#domain/text';
import { Banner } from '../../../common/banner.js';
import { Button } from '../../../common/button.js';
import { IconTile } from '../../../common/icon-tile.js';
import { Screen } from '../../../common/screen.js';
import { Text } from '../../../common/text.js';
import { SPACING, useTheme } from '../../../common/theme.js';
import { useInventory, useSessionState } from '../../../store/hooks.js';
import { selectOrganizers } from '../../../store/selectors.js';
import { createWarningSection, ResultList } from './result-list.js';
import { indexDrawers } from './result-rows.js';

function getOutcome({ remainingCount, importedItems, errors, failures }) {
  if (remainingCount > 0) {
    return {
      heading: 'Import stopped',
      icon: 'stop-circle-outline',
      color: 'warning',
    };
  }
  if (failures.length > 0 && importedItems.length === 0) {
    return {
      heading: 'Import failed',
      icon: 'alert-circle-outline',
      color: 'danger',
    };
  }
  if (failures.length + errors.length > 0) {
    return {
      heading: 'Import finished',
      icon: 'playlist-check',
      color: 'warning',
    };
  }
  return {
    heading: 'Import complete',
    icon: 'check-circle-outline',
    color: 'success',
  };
}

function describeReport({ importedItems, organizerCount, unchangedCount }) {
  const unsortedCount = importedItems.filter(({ placements }) =>
    placements.some(
      ({ drawerId, quantity }) => drawerId === null && quantity > 0,
    ),
  ).length;
  return [
    `${formatCount(importedItems.length, 'item')} imported.`,
    organizerCount > 0 &&
      `${formatCount(organizerCount, 'organizer')} created.`,
    unchangedCount > 0 &&
      `${formatCount(unchangedCount, 'item')} already up to date.`,
    unsortedCount > 0 &&
      `Unsorted has ${formatCount(unsortedCount, 'item')} to put away.`,
  ]
    .filter(Boolean)
    .join(' ');
}

function UploadBanner() {
  const pendingCount = useSessionState(state => state.pendingCount);
  return (
    pendingCount > 0 && (
      <Banner
        isInset
        icon="cloud-upload-outline"
        message={`Saved on this phone, with ${formatCount(pendingCount, 'change')} left to sync. You don’t need to wait.`}
      />
    )
  );
}

function ReportSummary({ report }) {
  const { colors } = useTheme();
  const { heading, icon, color } = getOutcome(report);
  return (
    <View style={styles.summary}>
      <IconTile icon={icon} color={colors[color]} size={72} />
      <Text role="heading" variant="heading" style={styles.text}>
        {heading}
      </Text>
      <Text color="textMuted" style={styles.text}>
        {describeReport(report)}
      </Text>
    </View>
  );
}

export function ReportStep({ report }) {
  const navigation = useNavigation();
  const organizers = useInventory(selectOrganizers);
  const drawersById = useMemo(() => indexDrawers(organizers), [organizers]);
  return (
    <Screen
      title="Import"
      subtitle={report.file.name}
      footer={
        <>
          <UploadBanner />
          <Button label="Done" onPress={() => navigation.popToTop()} />
        </>
      }
    >
      <ResultList
        header={<ReportSummary report={report} />}
        format={report.file.format}
        drawersById={drawersById}
        sections={[
          {
            label: 'Imported',
            entries: report.importedItems,
            color: 'success',
          },
          { label: 'Skipped', entries: report.errors, color: 'warning' },
          { label: 'Failed', entries: report.failures, color: 'danger' },
        ]}
        secondarySections={[createWarningSection(report.warnings)]}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  summary: {
    alignItems: 'center',
    gap: SPACING.sm,
    paddingVertical: SPACING.sm,
  },
  text: { maxWidth: 340, textAlign: 'center' },
});
