import { useState, useTransition } from 'react';
import { useIsFocused } from '@react-navigation/native';
import { useBackHandler } from '../../../common/use-back-handler.js';
import { suggestMapping } from '../csv/column-mapping.js';
import { MappingStep } from './mapping-step.js';
import { PreviewStep } from './preview-step.js';
import { QuestionsStep } from './questions-step.js';
import { useImportDraft } from './use-import-draft.js';

function ReviewSteps({ file, mapping, onBack, onCancel }) {
  const draft = useImportDraft(file, mapping);
  const [isAnswered, setIsAnswered] = useState(false);
  const hasQuestions =
    draft.source.questions.length > 0 ||
    draft.ownerIds.length > 1 ||
    draft.organizerQuestion !== null;
  const goBack = isAnswered ? () => setIsAnswered(false) : onBack;
  useBackHandler(useIsFocused(), goBack);

  const screenProps = { draft, subtitle: file.name, onBack: goBack };
  return hasQuestions && !isAnswered ? (
    <QuestionsStep {...screenProps} onContinue={() => setIsAnswered(true)} />
  ) : (
    <PreviewStep {...screenProps} file={file} onCancel={onCancel} />
  );
}

/** The steps from a file that was read to the user's confirmation. They write nothing. */
export function ImportWizard({ file, onCancel }) {
  const isCsv = file.format === 'csv';
  const [mapping, setMapping] = useState(() =>
    isCsv ? suggestMapping(file.table) : null,
  );
  const [isMapping, setIsMapping] = useState(isCsv);
  // In a transition, React yields between parsing the rows and planning the import.
  const [isPreparing, startTransition] = useTransition();
  useBackHandler(useIsFocused() && isMapping, onCancel);

  if (isMapping) {
    return (
      <MappingStep
        subtitle={file.name}
        table={file.table}
        mapping={mapping}
        isPreparing={isPreparing}
        onChange={setMapping}
        onBack={onCancel}
        onContinue={() => startTransition(() => setIsMapping(false))}
      />
    );
  }
  return (
    <ReviewSteps
      file={file}
      mapping={mapping}
      onBack={isCsv ? () => setIsMapping(true) : onCancel}
      onCancel={onCancel}
    />
  );
}
