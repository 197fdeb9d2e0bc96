import { useState } from 'react';
import { Button } from '../../common/button.js';
import { ScrollScreen } from '../../common/screen.js';
import { useServices } from '../../common/services-context.js';
import {
  AuthFormError,
  AuthSubmitButton,
  useAuthForm,
} from '../../components/auth/auth-form.js';
import {
  EmailField,
  PasswordField,
} from '../../components/auth/credential-fields.js';
import {
  emailFormSchema,
  passwordFormSchema,
} from '../../components/auth/credential-schemas.js';
import { StepIntro } from '../../components/auth/step-intro.js';
import { useAuthState } from '../../store/auth/auth-context.js';

const TITLE = 'Reset password';

export function PasswordResetScreen({ route }) {
  const [request, setRequest] = useState({
    email: route.params.email,
    isSent: false,
  });

  return request.isSent ? (
    <NewPasswordStep
      email={request.email}
      onRestart={() => setRequest({ ...request, isSent: false })}
    />
  ) : (
    <LinkRequestStep
      initialEmail={request.email}
      onSent={email => setRequest({ email, isSent: true })}
    />
  );
}

function LinkRequestStep({ initialEmail, onSent }) {
  const { auth } = useServices();
  const { form, submitForm } = useAuthForm({
    schema: emailFormSchema,
    defaultValues: { email: initialEmail },
    async onSubmit({ email }) {
      await auth.sendPasswordReset(email);
      onSent(email);
    },
  });

  return (
    <ScrollScreen
      title={TITLE}
      footer={
        <AuthSubmitButton form={form} label="Send link" onPress={submitForm} />
      }
    >
      <StepIntro
        icon="key-outline"
        heading="Get a reset link"
        message="We’ll email you a link for choosing a new password."
      />
      <AuthFormError form={form} />
      <EmailField form={form} onSubmit={submitForm} />
    </ScrollScreen>
  );
}

// Firebase's reset page cannot ask for the second factor, so this sign-in does.
function NewPasswordStep({ email, onRestart }) {
  const signIn = useAuthState(state => state.signIn);
  const { form, submitForm } = useAuthForm({
    schema: passwordFormSchema,
    defaultValues: { password: '' },
    onSubmit: ({ password }) => signIn({ email, password }),
  });

  return (
    <ScrollScreen
      title={TITLE}
      footer={
        <AuthSubmitButton form={form} label="Continue" onPress={submitForm} />
      }
    >
      <StepIntro
        icon="email-check-outline"
        heading="Check your email"
        message={`If ${email} has an account, a link is on its way. Choose a new password there, then enter it here. With two-factor on, we’ll ask for your code next.`}
      />
      <AuthFormError form={form} />
      <PasswordField form={form} label="New password" onSubmit={submitForm} />
      <Button variant="text" label="Didn’t get the link?" onPress={onRestart} />
    </ScrollScreen>
  );
}
