import { createInventory } from '../test/factories.js';
import { waitForMail } from '../test/mail-inbox.js';
import { openApp, pressButton, setOffline } from './support/app.js';
import { createUser, expect, test } from './support/fixtures.js';

async function enterMailedCode(page, user, subject) {
  await expect(page.getByText('We sent a six-digit code')).toBeVisible();
  const mail = await waitForMail({ to: user.email, subject });
  const [code] = mail.text.match(/\d{6}/);
  await page.getByRole('textbox', { name: 'Six-digit code' }).fill(code);
}

async function enableTwoFactor(page, user) {
  await openApp(page, user);
  await pressButton(page, 'Account');
  await pressButton(page, /Two-factor sign-in/);
  await pressButton(page, 'Turn on');
  await enterMailedCode(page, user, /code to turn on/);
  await expect(
    page.getByRole('button', { name: 'Two-factor sign-in On' }),
  ).toBeVisible();
}

test('asks another device for a code and then syncs its queued edit', async ({
  page,
  createDevice,
}) => {
  const items = [{ name: 'M3 nut', minQuantity: 10, stock: { A1: 4 } }];
  const user = await createUser({
    plan: 'standard',
    inventory: createInventory({ items }),
  });
  const secondPage = await createDevice();
  await openApp(secondPage, user);
  await pressButton(secondPage, /^Restock/);
  await pressButton(secondPage, 'Add stock of M3 nut');
  await setOffline(secondPage, true);
  await secondPage.getByRole('textbox', { name: 'Quantity bought' }).fill('2');
  await pressButton(secondPage, 'Add stock');

  await enableTwoFactor(page, user);
  await setOffline(secondPage, false);
  await enterMailedCode(secondPage, user, /code to sign in/);

  await pressButton(page, 'Back');
  await pressButton(page, /^Restock/);
  await expect(page.getByText('6 of 10')).toBeVisible();
});

test('asks for the code after a password reset', async ({ page }) => {
  const user = await createUser({ inventory: createInventory() });
  await enableTwoFactor(page, user);
  await pressButton(page, 'Sign out');

  await pressButton(page, 'Forgot password?');
  await page.getByRole('textbox', { name: 'Email' }).fill(user.email);
  await pressButton(page, 'Send link');
  const mail = await waitForMail({ to: user.email, subject: /^Reset/ });
  const resetPage = await page.context().newPage();
  await resetPage.goto(mail.text.trim());
  await resetPage.getByLabel('New password').fill('changed-password');
  await pressButton(resetPage, 'Save');
  await expect(resetPage.getByText('Password changed')).toBeVisible();
  await resetPage.close();

  await page
    .getByRole('textbox', { name: 'New password' })
    .fill('changed-password');
  await pressButton(page, 'Continue');
  await enterMailedCode(page, user, /code to sign in/);

  await expect(
    page.getByRole('button', { name: /^Bench cabinet,/ }),
  ).toBeVisible();
});
