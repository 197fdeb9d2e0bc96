import { AUTH_URL } from '../../dev/config.js';
import { waitForMail } from '../../test/mail-inbox.js';
import {
  getTextField,
  openApp,
  setOffline,
  submitSignIn,
} from '../support/app.js';
import { createUser, test } from '../support/fixtures.js';
import { captureState, captureVariants } from './capture.js';
import {
  pressButtons,
  pressSheetButton,
  stallRequests,
} from './scenario-setup.js';

test('the signed-out screens', async ({ page }) => {
  const user = await createUser();
  await page.goto('/');
  await captureVariants(page, 'sign-in', 'Forgot password?');
  await submitSignIn(page, { ...user, password: 'wrong-password' });
  await captureState(page, 'sign-in-error', /email (or|and) password/i);
  await setOffline(page, true);
  await submitSignIn(page, user);
  await captureState(page, 'sign-in-offline', 'Connection needed');
  await setOffline(page, false);

  await pressButtons(page, 'Forgot password?');
  await captureVariants(page, 'password-reset', 'Get a reset link');
  await pressButtons(page, 'Send link');
  await captureVariants(page, 'password-reset-sent', 'Check your email');
});

test('a slow sign-in', async ({ page }) => {
  await stallRequests(page, `${AUTH_URL}/**`);
  await page.goto('/');
  await submitSignIn(page, await createUser());
  await captureState(page, 'sign-in-loading', 'Forgot password?');
  await captureState(page, 'sign-in-timeout', 'Try again');
});

test('sign-up', async ({ page }) => {
  await page.goto('/');
  await pressButtons(page, 'Create an account');
  await captureVariants(page, 'sign-up', 'Start for free');
  await getTextField(page, 'Email').fill('robin');
  await pressButtons(page, 'Create account');
  await captureState(page, 'sign-up-error', /^Enter/);
});

test('two-factor setup', async ({ page }) => {
  const user = await createUser();
  await openApp(page, user);
  await pressButtons(page, 'Account', /^Two-factor sign-in/);
  await captureVariants(page, 'two-factor-setup', 'Add a second step');
  await pressButtons(page, 'Turn on');
  await captureVariants(page, 'two-factor-code', 'We sent a six-digit code');
  await getTextField(page, 'Six-digit code').fill('000000');
  await page.getByRole('alert').waitFor();
  await captureState(page, 'two-factor-error', 'Enter your code');
  const mail = await waitForMail({ to: user.email, subject: /code/ });
  await getTextField(page, 'Six-digit code').fill(
    mail.text.match(/\b\d{6}\b/)[0],
  );
  await pressButtons(page, 'Two-factor sign-in On');
  await captureVariants(page, 'two-factor-on', 'Two-factor is on');

  await pressButtons(page, 'Back', 'Sign out');
  await submitSignIn(page, user);
  await captureVariants(page, 'sign-in-code', 'We sent a six-digit code');
});

test('the lock screen', async ({ page }) => {
  await openApp(page, await createUser());
  await pressButtons(page, 'Account');
  await page.getByRole('switch', { name: 'App lock' }).click();
  await pressSheetButton(page, 'Recognize');
  await page.getByRole('switch', { name: 'App lock', checked: true }).waitFor();
  await page.reload();
  await pressSheetButton(page, 'Cancel');
  await captureVariants(page, 'lock', 'Drawerdex is locked');
  await pressButtons(page, 'Use account password');
  await captureVariants(page, 'lock-password', 'Enter your account password');
});
