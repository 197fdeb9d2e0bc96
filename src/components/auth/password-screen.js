import { Button } from '../../common/button.js';
import { ScrollScreen } from '../../common/screen.js';
import { useServices } from '../../common/services-context.js';
import { useBackHandler } from '../../common/use-back-handler.js';
import { useOverlays } from '../../common/use-overlays.js';
import { useAuthState } from '../../store/auth/auth-context.js';
import { useServerMutation } from '../../store/server-hooks.js';
import { useSignOut } from '../use-sign-out.js';
import { toAuthFormError } from './auth-errors.js';
import { AuthFormError, AuthSubmitButton, useAuthForm } from './auth-form.js';
import { PasswordField } from './credential-fields.js';
import { passwordFormSchema } from './credential-schemas.js';
import { StepIntro } from './step-intro.js';

/** Asks the signed-in user for their password without ending the session. */
export function PasswordScreen({ message, onConfirmed, onBack }) {
  const email = useAuthState(state => state.user?.email);
  const confirmPassword = useAuthState(state => state.confirmPassword);
  const signOut = useSignOut();
  const { form, submitForm } = useAuthForm({
    schema: passwordFormSchema,
    defaultValues: { password: '' },
    async onSubmit({ password }) {
      await confirmPassword(password);
      onConfirmed?.();
    },
  });
  useBackHandler(Boolean(onBack), onBack);

  return (
    <ScrollScreen
      title="Drawerdex"
      subtitle={email}
      leading={onBack ? 'back' : 'none'}
      onBack={onBack}
      actions={[{ label: 'Sign out', onPress: signOut }]}
      footer={
        <AuthSubmitButton form={form} label="Continue" onPress={submitForm} />
      }
    >
      <StepIntro
        icon="key-outline"
        heading="Confirm it’s you"
        message={message}
      />
      <AuthFormError form={form} />
      <PasswordField form={form} onSubmit={submitForm} />
      <ResetLinkButton email={email} />
    </ScrollScreen>
  );
}

function ResetLinkButton({ email }) {
  const { auth } = useServices();
  const { showMessage } = useOverlays();
  const { mutate: sendLink, isPending } = useServerMutation({
    mutationFn: auth.sendPasswordReset,
    onSuccess: () =>
      showMessage({
        title: 'Check your email',
        message: `Open the link we sent to ${email}, choose a new password, then enter it here.`,
      }),
    onError: error =>
      showMessage({
        title: 'No link was sent',
        message: toAuthFormError(error).message,
      }),
  });

  return (
    <Button
      variant="text"
      label="Forgot password?"
      isLoading={isPending}
      onPress={() => sendLink(email)}
    />
  );
}
