import { useForm } from 'react-hook-form';
import { zodResolver } from '@hookform/resolvers/zod';
import { z } from 'zod';
import { Button, ButtonRow } from './button.js';
import { Dialog } from './dialog.js';
import { FormTextField } from './text-field.js';
import { useDismissGuard } from './use-discard-guard.js';

/** Closes with the output of the zod `schema` for the typed text. */
export function PromptDialog({
  title,
  message,
  label,
  initialValue = '',
  confirmLabel = 'Save',
  schema = z.string(),
  inputProps,
  onClose,
}) {
  const form = useForm({
    defaultValues: { text: initialValue },
    resolver: zodResolver(z.object({ text: schema })),
  });
  const submitForm = form.handleSubmit(({ text }) => onClose(text));
  const requestDismissal = useDismissGuard(form.formState.isDirty, onClose);
  return (
    <Dialog
      title={title}
      message={message}
      onClose={requestDismissal}
      footer={
        <ButtonRow>
          <Button
            label="Cancel"
            variant="secondary"
            onPress={() => onClose()}
          />
          <Button label={confirmLabel} onPress={submitForm} />
        </ButtonRow>
      }
    >
      <FormTextField
        autoFocus
        selectTextOnFocus
        form={form}
        name="text"
        label={label}
        onSubmit={submitForm}
        {...inputProps}
      />
    </Dialog>
  );
}
