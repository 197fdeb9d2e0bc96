import { useSignOut } from '../../components/use-sign-out.js';
import { CodeScreen } from './code-screen.js';

export function SecondFactorScreen() {
  const signOut = useSignOut();
  return (
    <CodeScreen
      title="Two-factor"
      purpose="sign-in"
      leading="none"
      actions={[{ label: 'Sign out', onPress: signOut }]}
    />
  );
}
