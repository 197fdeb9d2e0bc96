import { DeleteAccountScreen } from './delete-account-screen.js';
import { PasswordResetScreen } from './password-reset-screen.js';
import { SignInScreen } from './sign-in-screen.js';
import { SignUpScreen } from './sign-up-screen.js';
import { TwoFactorSetupScreen } from './two-factor-setup-screen.js';

export const signedOutRoutes = [
  { name: 'SignIn', getComponent: () => SignInScreen },
  { name: 'SignUp', getComponent: () => SignUpScreen },
  { name: 'PasswordReset', getComponent: () => PasswordResetScreen },
];

export const authRoutes = [
  { name: 'TwoFactorSetup', getComponent: () => TwoFactorSetupScreen },
  { name: 'DeleteAccount', getComponent: () => DeleteAccountScreen },
];
