import { createInventory } from '../test/factories.js';
import { openApp } from './support/app.js';
import { createUser, expect, test } from './support/fixtures.js';

async function passBiometricPrompt(page) {
  await page
    .getByRole('dialog', { name: 'Biometric prompt' })
    .getByRole('button', { name: 'Recognize' })
    .click();
}

async function expectDraftBehindLock(page, nameField) {
  await expect(page.getByText('Drawerdex is locked')).toBeVisible();
  await expect(nameField).toHaveCount(0);
  await expect(page.locator('input:focus')).toHaveCount(0);
  await passBiometricPrompt(page);
  await expect(nameField).toHaveValue('Brass hin');
}

test(
  'keeps a draft behind the lock on resume and after a restart',
  { tag: '@check-11' },
  async ({ page }) => {
    await openApp(page, await createUser({ inventory: createInventory() }));
    await page.getByRole('button', { name: 'Account' }).click();
    await page.getByRole('switch', { name: 'App lock' }).click();
    await passBiometricPrompt(page);
    await page.getByRole('button', { name: 'Back', exact: true }).click();
    await page.getByRole('button', { name: 'Add item' }).click();
    const nameField = page.getByRole('textbox', { name: 'Name', exact: true });
    await nameField.fill('Brass hin');

    await page.evaluate(() => window.previewDevice.setAppState('background'));
    await page.evaluate(() => window.previewDevice.setAppState('active'));
    await expectDraftBehindLock(page, nameField);

    await page.reload();
    await expectDraftBehindLock(page, nameField);
  },
);
