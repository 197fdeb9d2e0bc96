import { ScrollScreen } from '../../common/screen.js';
import { FormTextField } from '../../common/text-field.js';
import { Text } from '../../common/text.js';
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
  MIN_PASSWORD_LENGTH,
  signUpFormSchema,
} from '../../components/auth/credential-schemas.js';
import { StepIntro } from '../../components/auth/step-intro.js';
import { LegalLinks } from '../../components/legal-links.js';
import { useAuthState } from '../../store/auth/auth-context.js';

export function SignUpScreen({ route }) {
  const signUp = useAuthState(state => state.signUp);
  const { form, submitForm } = useAuthForm({
    schema: signUpFormSchema,
    defaultValues: { displayName: '', email: route.params.email, password: '' },
    onSubmit: signUp,
  });

  return (
    <ScrollScreen
      title="Create an account"
      footer={
        <AuthSubmitButton
          form={form}
          label="Create account"
          onPress={submitForm}
        />
      }
    >
      <StepIntro
        icon="account-plus-outline"
        heading="Start for free"
        message="One organizer and unlimited items, with no time limit."
      />
      <AuthFormError form={form} />
      <FormTextField
        form={form}
        name="displayName"
        nextName="email"
        label="Name"
        hint="Shown to the people you share with."
        autoCapitalize="words"
        autoComplete="name"
      />
      <EmailField form={form} nextName="password" />
      <PasswordField
        form={form}
        hint={`At least ${MIN_PASSWORD_LENGTH} characters.`}
        autoComplete="new-password"
        onSubmit={submitForm}
      />
      <Text variant="detail" color="textMuted">
        By creating an account, you accept the terms of use.
      </Text>
      <LegalLinks />
    </ScrollScreen>
  );
}
