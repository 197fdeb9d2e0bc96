import { useForm } from 'react-hook-form';
import { zodResolver } from '@hookform/resolvers/zod';
import { z } from 'zod';
import { Button, ButtonRow } from './button.js';
import { Dialog } from './dialog.js';
import { FormTextField } from './text-field.js';

export function MessageDialog({ title, message, onClose }) {
  return (
    <Dialog
      title={title}
      message={message}
      onClose={onClose}
      footer={<Button label="OK" onPress={() => onClose()} />}
    />
  );
}

export function ConfirmationDialog({
  title,
  message,
  confirmLabel,
  cancelLabel = 'Cancel',
  isDestructive = false,
  onClose,
}) {
  return (
    <Dialog
      title={title}
      message={message}
      onClose={onClose}
      footer={
        <>
          <Button
            label={confirmLabel}
            variant={isDestructive ? 'danger' : 'primary'}
            onPress={() => onClose(true)}
          />
          <Button
            label={cancelLabel}
            variant="secondary"
            onPress={() => onClose(false)}
          />
        </>
      }
    />
  );
}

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
  return (
    <Dialog
      title={title}
      message={message}
      onClose={onClose}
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
