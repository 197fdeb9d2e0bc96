import { useState } from 'react';
import { useMutation } from '@tanstack/react-query';
import { canEditInventory } from '#domain/access';
import { Banner, ErrorBanner } from '../../common/banner.js';
import { Button } from '../../common/button.js';
import { Card } from '../../common/card.js';
import { IconTile } from '../../common/icon-tile.js';
import { OptionRow } from '../../common/row.js';
import { Screen, ScrollScreen } from '../../common/screen.js';
import { SectionCaption } from '../../common/section-caption.js';
import { UnavailableScreen } from '../../common/unavailable-screen.js';
import { FirstSyncState } from '../../components/first-sync-state.js';
import {
  useInventory,
  useSession,
  useSessionState,
} from '../../store/hooks.js';
import { selectOrganizer } from '../../store/selectors.js';
import { selectExportSummary } from './export/export-content.js';
import { createExportFile } from './export/export-file.js';
import { ScopeRow } from './export/scope-row.js';
import { exceedsSizeLimit, MAX_ROW_COUNT } from './import-file.js';

const FORMAT_OPTIONS = [
  {
    format: 'csv',
    icon: 'table-large',
    color: '#5BB47A',
    title: 'Spreadsheet (CSV)',
    subtitle:
      'One row for each item in each drawer. Opens in Excel, Numbers and Google Sheets.',
  },
  {
    format: 'json',
    icon: 'backup-restore',
    color: '#9A7FDB',
    title: 'Backup (JSON)',
    subtitle:
      'Also holds layouts, colors, categories and the codes on your printed labels.',
  },
];

function ExportStatus({ isEmpty, mutation }) {
  if (isEmpty) {
    return (
      <Banner
        isInset
        icon="information-outline"
        message="There is nothing to export here yet."
      />
    );
  }
  if (mutation.isError) {
    return <ErrorBanner message="The file couldn’t be shared. Try again." />;
  }
  return (
    mutation.data?.exceedsImportLimit && (
      <Banner
        isInset
        tone="warning"
        icon="alert-outline"
        message="That file is too large to import again. For a backup, export each organizer as JSON too."
      />
    )
  );
}

function ExportForm({ organizer, onScopeChange }) {
  const session = useSession();
  const [format, setFormat] = useState('csv');
  const organizerId = organizer?.id;
  const summary = useInventory(selectExportSummary, organizerId);
  const isEmpty =
    summary.itemCount === 0 &&
    (format === 'csv' || summary.organizerCount === 0);

  async function shareExport() {
    const file = createExportFile(session, { format, organizerId });
    await session.services.share.shareFile(file);
    return {
      exceedsImportLimit:
        exceedsSizeLimit(file.bytes.length, format) ||
        summary.itemCount > MAX_ROW_COUNT,
    };
  }

  const mutation = useMutation({ mutationFn: shareExport });
  return (
    <ScrollScreen
      title="Export"
      footer={
        <>
          <ExportStatus isEmpty={isEmpty} mutation={mutation} />
          <Button
            label={`Export ${format.toUpperCase()}`}
            icon="export-variant"
            isDisabled={isEmpty}
            isLoading={mutation.isPending}
            onPress={() => mutation.mutate()}
          />
        </>
      }
    >
      <SectionCaption title="What to export" />
      <Card>
        <ScopeRow
          organizer={organizer}
          summary={summary}
          onChange={onScopeChange}
        />
      </Card>
      <SectionCaption title="Format" />
      <Card role="radiogroup" aria-label="Format">
        {FORMAT_OPTIONS.map(option => (
          <OptionRow
            key={option.format}
            title={option.title}
            subtitle={option.subtitle}
            leading={
              <IconTile icon={option.icon} color={option.color} size={44} />
            }
            isSelected={option.format === format}
            onPress={() => setFormat(option.format)}
          />
        ))}
      </Card>
      <Banner
        isInset
        icon="image-off-outline"
        message="Photos are not included. Both formats can be imported again."
      />
    </ScrollScreen>
  );
}

export function ExportScreen({ route, navigation }) {
  const organizerId = route.params?.organizerId;
  const organizer = useInventory(selectOrganizer, organizerId);
  const hasSynced = useSessionState(state => state.hasSynced);

  if (!hasSynced) {
    return (
      <Screen title="Export">
        <FirstSyncState />
      </Screen>
    );
  }
  if (organizerId && !canEditInventory(organizer?.role)) {
    return (
      <UnavailableScreen
        title="Export"
        heading="This organizer can’t be exported"
        message="It was deleted, or it isn’t part of your household."
      />
    );
  }
  return (
    <ExportForm
      organizer={organizer}
      onScopeChange={id => navigation.setParams({ organizerId: id })}
    />
  );
}
