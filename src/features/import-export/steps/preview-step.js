import { useMemo } from 'react';
import { formatCount } from '#domain/text';
import { Banner, ErrorBanner } from '../../../common/banner.js';
import { Button } from '../../../common/button.js';
import { Screen } from '../../../common/screen.js';
import { useSession } from '../../../store/hooks.js';
import { startImportJob } from '../job/import-job.js';
import { countWrites, planImport } from '../plan/import-plan.js';
import { getOrganizerQuestion } from './organizer-question.js';
import { PreviewOptions } from './preview-options.js';
import { createWarningSection, ResultList } from './result-list.js';
import { indexDrawers } from './result-rows.js';

function createPreview(source, destination, choices) {
  const { defaultOrganizer } =
    getOrganizerQuestion(source, destination, choices) ?? {};
  const plan = planImport(source, destination, {
    ...choices,
    defaultOrganizer,
  });
  const { newGroups, createNewItem, updated, unchanged, combined } = plan.items;
  return {
    plan,
    drawersById: indexDrawers(
      destination.organizers.concat(plan.newOrganizers),
    ),
    sections: [
      {
        label: 'New',
        entries: newGroups,
        createItem: createNewItem,
        color: 'success',
      },
      { label: 'Updated', entries: updated, color: 'primary' },
      { label: 'Unchanged', entries: unchanged },
      { label: 'Skipped', entries: plan.errors, color: 'warning' },
    ],
    secondarySections: [
      { label: 'Combined', icon: 'call-merge', entries: combined },
      createWarningSection(plan.warnings),
    ],
  };
}

function PreviewFooter({ plan, onConfirm, onCancel }) {
  const itemCount = plan.items.newGroups.length + plan.items.updated.length;
  if (countWrites(plan) > 0) {
    const label =
      itemCount > 0 ? `Import ${formatCount(itemCount, 'item')}` : 'Import';
    return <Button label={label} onPress={onConfirm} />;
  }
  return (
    <>
      {plan.items.unchanged.length > 0 ? (
        <Banner
          isInset
          tone="success"
          icon="check-circle-outline"
          message="Nothing to change. These items are already up to date."
        />
      ) : (
        <ErrorBanner message="This file can’t be imported: it has no usable rows." />
      )}
      <Button label="Choose another file" onPress={onCancel} />
    </>
  );
}

export function PreviewStep({ file, draft, onCancel, ...screenProps }) {
  const session = useSession();
  const { source, destination, choices } = draft;
  const { plan, ...listProps } = useMemo(
    () => createPreview(source, destination, choices),
    [source, destination, choices],
  );
  return (
    <Screen
      title="Preview"
      {...screenProps}
      footer={
        <PreviewFooter
          plan={plan}
          onConfirm={() => startImportJob(session, plan, file)}
          onCancel={onCancel}
        />
      }
    >
      <ResultList
        {...listProps}
        format={file.format}
        header={<PreviewOptions plan={plan} draft={draft} />}
      />
    </Screen>
  );
}
