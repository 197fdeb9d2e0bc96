import { expect } from '@playwright/test';

/** Fills in and submits the sign-in screen, which must be open. */
export async function submitSignIn(page, { email, password }) {
  await page.getByRole('textbox', { name: 'Email' }).fill(email);
  await page.getByRole('textbox', { name: 'Password' }).fill(password);
  await page.getByRole('button', { name: 'Sign in', exact: true }).click();
}

/** Loads the app, signs in as `user` and waits for Home. */
export async function openApp(page, user) {
  await page.goto('/');
  await submitSignIn(page, user);
  await expect(
    page.getByRole('button', { name: 'Account', exact: true }),
  ).toBeVisible();
}

/** Switches airplane mode on the device of `page`. */
export function setOffline(page, isOffline) {
  return page.context().setOffline(isOffline);
}
