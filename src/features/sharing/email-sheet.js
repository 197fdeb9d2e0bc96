import { zodResolver } from '@hookform/resolvers/zod';
import { useForm } from 'react-hook-form';
import { Button } from '../../common/button.js';
import { showNotice } from '../../common/notices.js';
import { Sheet } from '../../common/sheet.js';
import { useDismissGuard } from '../../common/use-discard-guard.js';
import { EmailField } from '../../components/auth/credential-fields.js';
import { emailFormSchema } from '../../components/auth/credential-schemas.js';
import { useSharingRequest } from '../../components/sharing/sharing-hooks.js';
import { getErrorMessage } from '../../store/error-messages.js';

const resolver = zodResolver(emailFormSchema);

/** Asks for an address and sends `request` with it. A failure keeps the typed text. */
export function EmailSheet({ title, message, submitLabel, request, onClose }) {
  const sendRequest = useSharingRequest();
  const form = useForm({ resolver, defaultValues: { email: '' } });
  const { isDirty, isSubmitting } = form.formState;
  const requestDismissal = useDismissGuard(isDirty, onClose);

  const submitForm = form.handleSubmit(async ({ email }) => {
    try {
      const { isMailSent } = await sendRequest({ ...request, email });
      showNotice({
        message: isMailSent
          ? `Email sent to ${email}`
          : `Added ${email}, but the email couldn’t be sent. Ask them to open Drawerdex.`,
      });
      onClose();
    } catch (error) {
      form.setError('email', { message: getErrorMessage(error) });
    }
  });

  return (
    <Sheet
      title={title}
      subtitle={message}
      onClose={requestDismissal}
      footer={
        <Button
          label={submitLabel}
          isLoading={isSubmitting}
          onPress={submitForm}
        />
      }
    >
      <EmailField
        form={form}
        autoFocus
        autoComplete="off"
        textContentType="none"
        onSubmit={isSubmitting ? undefined : submitForm}
      />
    </Sheet>
  );
}
