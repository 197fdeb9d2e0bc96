import { StyleSheet } from 'react-native';
import { Banner } from '../../common/banner.js';
import { Button } from '../../common/button.js';
import { SPACING } from '../../common/theme.js';
import {
  AuthFormError,
  AuthSubmitButton,
  useAuthForm,
} from '../../components/auth/auth-form.js';
import { BrandScreen } from '../../components/auth/brand-screen.js';
import {
  EmailField,
  PasswordField,
} from '../../components/auth/credential-fields.js';
import { signInFormSchema } from '../../components/auth/credential-schemas.js';
import { useAuthState } from '../../store/auth/auth-context.js';

export function SignInScreen({ navigation }) {
  const signIn = useAuthState(state => state.signIn);
  const wasAccountDeleted = useAuthState(state => state.wasAccountDeleted);
  const { form, submitForm } = useAuthForm({
    schema: signInFormSchema,
    defaultValues: { email: '', password: '' },
    onSubmit: signIn,
  });

  function openRoute(routeName) {
    navigation.navigate(routeName, { email: form.getValues('email') });
  }

  return (
    <BrandScreen>
      {wasAccountDeleted && (
        <Banner
          isInset
          icon="account-remove-outline"
          message="Your account was deleted, and its data was removed from this phone."
        />
      )}
      <AuthFormError form={form} />
      <EmailField form={form} nextName="password" style={styles.firstField} />
      <PasswordField form={form} onSubmit={submitForm} />
      <Button
        variant="text"
        label="Forgot password?"
        style={styles.resetButton}
        onPress={() => openRoute('PasswordReset')}
      />
      <AuthSubmitButton form={form} label="Sign in" onPress={submitForm} />
      <Button
        variant="secondary"
        label="Create an account"
        onPress={() => openRoute('SignUp')}
      />
    </BrandScreen>
  );
}

const styles = StyleSheet.create({
  firstField: { marginTop: SPACING.sm },
  resetButton: { alignSelf: 'flex-end', marginVertical: -SPACING.sm },
});
