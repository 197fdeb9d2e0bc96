import { PasswordScreen } from '../../components/auth/password-screen.js';
import { ScreenCover } from '../../components/auth/screen-cover.js';
import { useAuthState } from '../../store/auth/auth-context.js';
import { SecondFactorScreen } from './second-factor-screen.js';

/** Covers the app while the server needs the password or a code. */
export function SignInGate({ children }) {
  const isPasswordRequired = useAuthState(state => state.isPasswordRequired);
  const isSecondFactorRequired = useAuthState(
    state => state.isSecondFactorRequired,
  );

  function renderCover() {
    if (isPasswordRequired) {
      return (
        <PasswordScreen message="Your sign-in has ended. Enter your password to carry on. Your changes are safe on this phone. If you deleted this account, sign out to remove its data." />
      );
    }
    return isSecondFactorRequired ? <SecondFactorScreen /> : null;
  }

  return <ScreenCover cover={renderCover()}>{children}</ScreenCover>;
}
