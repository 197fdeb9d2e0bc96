import { Button } from './button.js';
import { Dialog } from './dialog.js';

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
