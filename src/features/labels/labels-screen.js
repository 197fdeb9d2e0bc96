import { useState } from 'react';
import { StyleSheet } from 'react-native';
import { useQuery } from '@tanstack/react-query';
import sortBy from 'lodash/sortBy.js';
import { Chip, ChipRow } from '../../common/chip.js';
import { ScrollScreen } from '../../common/screen.js';
import { useServices } from '../../common/services-context.js';
import { EmptyState, ErrorState, LoadingState } from '../../common/states.js';
import { Text } from '../../common/text.js';
import { UnavailableScreen } from '../../common/unavailable-screen.js';
import { useInventory } from '../../store/hooks.js';
import { selectOrganizer } from '../../store/selectors.js';
import { parseLabelFont } from './label-font.js';
import { LABEL_FORMATS } from './label-formats.js';
import { LabelOptions } from './label-options.js';
import { LabelOutputButtons } from './label-output-buttons.js';
import { LabelPreview } from './label-preview.js';
import { useLabelJob } from './use-label-job.js';

const TITLE = 'Print labels';

function useFontQuery() {
  const { labelFont } = useServices();
  return useQuery({
    queryKey: ['labelFont'],
    async queryFn() {
      const fontBytes = await labelFont.loadBytes();
      return { fontBytes, font: parseLabelFont(fontBytes) };
    },
  });
}

function PreviewSection({ job, fontQuery }) {
  if (job.labels.length === 0) {
    return (
      <EmptyState
        icon="label-outline"
        title="No drawers chosen"
        message="Tap Drawers below to choose the ones that need a label."
      />
    );
  }
  if (fontQuery.isError) {
    return (
      <ErrorState
        message="The preview couldn’t be prepared."
        onRetry={fontQuery.refetch}
      />
    );
  }
  if (fontQuery.isPending) {
    return <LoadingState message="Preparing the preview…" />;
  }
  return (
    <LabelPreview key={job.formatId} job={job} font={fontQuery.data.font} />
  );
}

function OrganizerLabels({ organizer, initialDrawerId }) {
  const fontQuery = useFontQuery();
  const labelJob = useLabelJob(organizer, initialDrawerId);
  const { job, format, selectFormat } = labelJob;
  // The remembered format comes first, or its chip could start outside the screen.
  const [formats] = useState(() =>
    sortBy(LABEL_FORMATS, ({ id }) => id !== format.id),
  );
  return (
    <ScrollScreen
      title={TITLE}
      subtitle={organizer.name}
      footer={
        <LabelOutputButtons
          job={job}
          fontBytes={fontQuery.data?.fontBytes}
          fileName={`${organizer.name} labels.pdf`}
        />
      }
    >
      <ChipRow isInset>
        {formats.map(({ id, name }) => (
          <Chip
            key={id}
            label={name}
            isSelected={id === format.id}
            onPress={() => selectFormat(id)}
          />
        ))}
      </ChipRow>
      <PreviewSection job={job} fontQuery={fontQuery} />
      <LabelOptions organizer={organizer} labelJob={labelJob} />
      <Text variant="detail" color="textMuted" style={styles.hint}>
        {`${format.description}.\nPrint at 100%, without “Fit to page”.`}
      </Text>
    </ScrollScreen>
  );
}

export function LabelsScreen({ route }) {
  const { organizerId, drawerId } = route.params;
  const organizer = useInventory(selectOrganizer, organizerId);
  if (!organizer) {
    return <UnavailableScreen title={TITLE} heading="Organizer not found" />;
  }
  if (organizer.role === 'guest') {
    return (
      <UnavailableScreen
        title={TITLE}
        heading="View only"
        message="Only the owner and their household can print labels for this organizer."
      />
    );
  }
  return <OrganizerLabels organizer={organizer} initialDrawerId={drawerId} />;
}

const styles = StyleSheet.create({
  hint: { textAlign: 'center' },
});
