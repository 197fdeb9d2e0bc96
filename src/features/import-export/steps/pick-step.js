import { useMutation } from '@tanstack/react-query';
import { formatCount } from '#domain/text';
import { ErrorBanner } from '../../../common/banner.js';
import { Button } from '../../../common/button.js';
import { Card } from '../../../common/card.js';
import { IconTile } from '../../../common/icon-tile.js';
import { Row } from '../../../common/row.js';
import { ScrollScreen } from '../../../common/screen.js';
import { useServices } from '../../../common/services-context.js';
import { Text } from '../../../common/text.js';
import { StepIntro } from '../../../components/auth/step-intro.js';
import { getErrorMessage } from '../../../store/error-messages.js';
import { MAX_SIZE_MB_BY_FORMAT, MAX_ROW_COUNT } from '../import-file.js';
import { readImportFile } from '../read-import-file.js';

const FILE_KINDS = [
  {
    icon: 'table-large',
    color: '#5BB47A',
    title: 'Your own spreadsheet',
    subtitle:
      'Saved as “CSV UTF-8”. A list of names is enough; brand, category, organizer, drawer, quantity, min and expires are optional.',
  },
  {
    icon: 'package-variant-closed',
    color: '#F2994A',
    title: 'An order or another app’s export',
    subtitle: 'CSV files from DigiKey, LCSC, Part-DB, Homebox and others.',
  },
  {
    icon: 'backup-restore',
    color: '#9A7FDB',
    title: 'A Drawerdex backup',
    subtitle: 'The JSON file restores layouts and printed labels too.',
  },
];

export function PickStep({ onFileRead }) {
  const { documentPicker, files } = useServices();

  async function pickFile() {
    const pickedDocument = await documentPicker.pickDocument();
    if (pickedDocument) {
      onFileRead(await readImportFile(files, pickedDocument));
    }
  }

  const { mutate, isPending, error } = useMutation({ mutationFn: pickFile });
  return (
    <ScrollScreen
      title="Import"
      footer={
        <>
          {error && <ErrorBanner message={getErrorMessage(error)} />}
          <Button
            label="Choose a file"
            icon="folder-open-outline"
            isLoading={isPending}
            onPress={() => mutate()}
          />
        </>
      }
    >
      <StepIntro
        icon="file-import-outline"
        heading="Bring in your list"
        message="You’ll see what changes before anything is saved."
      />
      <Card>
        {FILE_KINDS.map(({ icon, color, ...texts }) => (
          <Row
            key={icon}
            leading={<IconTile icon={icon} color={color} size={44} />}
            {...texts}
          />
        ))}
      </Card>
      <Text variant="detail" color="textMuted">
        {`Up to ${formatCount(MAX_ROW_COUNT, 'row')} and ${MAX_SIZE_MB_BY_FORMAT.csv} MB per file, or ${MAX_SIZE_MB_BY_FORMAT.json} MB for a backup.`}
      </Text>
    </ScrollScreen>
  );
}
