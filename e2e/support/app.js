import { expect } from '@playwright/test';

/** `name` is the whole accessible name, or a regular expression. */
export function getButton(page, name) {
  return page.getByRole('button', { name, exact: true });
}

export function pressButton(page, name) {
  return getButton(page, name).click();
}

export function getTextField(page, name) {
  return page.getByRole('textbox', { name, exact: true });
}

/** Presses the button that opens a file picker and answers it with `file`. */
export async function chooseFile(page, buttonName, file) {
  const fileChooser = page.waitForEvent('filechooser');
  await pressButton(page, buttonName);
  await (await fileChooser).setFiles(file);
}

/** Fills in and submits the sign-in screen, which must be open. */
export async function submitSignIn(page, { email, password }) {
  await getTextField(page, 'Email').fill(email);
  await getTextField(page, 'Password').fill(password);
  await pressButton(page, 'Sign in');
}

/** Loads the app, signs in as `user` and waits for Home. */
export async function openApp(page, user) {
  await page.goto('/');
  await submitSignIn(page, user);
  await expect(getButton(page, 'Account')).toBeVisible();
}

/** Switches airplane mode on the device of `page`. */
export function setOffline(page, isOffline) {
  return page.context().setOffline(isOffline);
}
