import { useEffect, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { usePreventRemove } from '@react-navigation/native';
import { Button } from '../../../common/button.js';
import { IconTile } from '../../../common/icon-tile.js';
import { showNotice } from '../../../common/notices.js';
import { ProgressBar } from '../../../common/progress-bar.js';
import { ScrollScreen } from '../../../common/screen.js';
import { Text } from '../../../common/text.js';
import { SPACING } from '../../../common/theme.js';
import { useOverlays } from '../../../common/use-overlays.js';
import { useSession } from '../../../store/hooks.js';
import {
  endImportJob,
  getImportProgress,
  runImportSlice,
} from '../job/import-job.js';

/** Runs the stored import job while it is mounted, from wherever the job stopped. */
export function ProgressStep({ fileName, onEnd }) {
  const session = useSession();
  const { showConfirmation } = useOverlays();
  const [progress, setProgress] = useState(() => getImportProgress(session));
  const [isStopped, setIsStopped] = useState(false);

  // Leaving would pause the import unnoticed, so Stop is the only way out.
  usePreventRemove(true, () =>
    showNotice({ message: 'Wait for the import to finish, or tap Stop.' }),
  );

  useEffect(() => {
    function continueImport() {
      if (isStopped || progress === 1) {
        onEnd(endImportJob(session));
      } else {
        runImportSlice(session);
        setProgress(getImportProgress(session));
      }
    }
    const timeoutId = setTimeout(continueImport, 0);
    return () => clearTimeout(timeoutId);
  }, [session, progress, isStopped, onEnd]);

  async function confirmStop() {
    const isConfirmed = await showConfirmation({
      title: 'Stop importing?',
      message: 'Items that are already imported stay. The rest are left out.',
      confirmLabel: 'Stop import',
      cancelLabel: 'Keep going',
      isDestructive: true,
    });
    setIsStopped(isConfirmed);
  }

  return (
    <ScrollScreen
      title="Import"
      subtitle={fileName}
      leading="none"
      footer={<Button variant="secondary" label="Stop" onPress={confirmStop} />}
    >
      <View style={styles.content}>
        <IconTile icon="file-import-outline" size={72} />
        <Text role="heading" variant="heading">
          Importing…
        </Text>
        <ProgressBar progress={progress} label="Import progress" />
        <Text variant="number">{`${Math.floor(progress * 100)}%`}</Text>
        <Text color="textMuted" style={styles.message}>
          If the app closes, the import carries on when you open it again.
        </Text>
      </View>
    </ScrollScreen>
  );
}

const styles = StyleSheet.create({
  content: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.md,
    padding: SPACING.lg,
  },
  message: { textAlign: 'center' },
});
