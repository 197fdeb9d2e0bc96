import { useState } from 'react';
import { Screen } from '../../common/screen.js';
import { FirstSyncState } from '../../components/first-sync-state.js';
import { useLocalValue, useSessionState } from '../../store/hooks.js';
import { IMPORT_JOB_KEY } from './job/import-job.js';
import { ImportWizard } from './steps/import-wizard.js';
import { PickStep } from './steps/pick-step.js';
import { ProgressStep } from './steps/progress-step.js';
import { ReportStep } from './steps/report-step.js';

export function ImportScreen() {
  const hasSynced = useSessionState(state => state.hasSynced);
  const [job] = useLocalValue(IMPORT_JOB_KEY, null);
  const [file, setFile] = useState(null);
  const [report, setReport] = useState(null);

  if (report) {
    return <ReportStep report={report} />;
  }
  if (job) {
    return <ProgressStep fileName={job.file.name} onEnd={setReport} />;
  }
  // Before the first sync, every stored item would be planned as a new one.
  if (!hasSynced) {
    return (
      <Screen title="Import">
        <FirstSyncState />
      </Screen>
    );
  }
  return file ? (
    <ImportWizard file={file} onCancel={() => setFile(null)} />
  ) : (
    <PickStep onFileRead={setFile} />
  );
}
