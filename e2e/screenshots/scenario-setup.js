import { HOST, PORTS } from '../../dev/config.js';
import { seedInventory } from '../../dev/seed/seed-account.js';
import { WORKSHOP_INVENTORY } from '../../dev/seed/test-logins.js';
import { openApp, pressButton } from '../support/app.js';
import { createUser } from '../support/fixtures.js';

export const FIRESTORE_URL_PATTERN = `http://${HOST}:${PORTS.firestore}/**`;

export async function openWorkshop(page) {
  const user = await createUser({ plan: 'pro', displayName: 'Priya Raman' });
  await seedInventory(user, WORKSHOP_INVENTORY);
  await openApp(page, user);
}

export async function pressButtons(page, ...names) {
  for (const name of names) {
    await pressButton(page, name);
  }
}

/** The screen behind a sheet can have a button of the same name. */
export function pressSheetButton(page, name) {
  return pressButton(page.getByRole('dialog').last(), name);
}

/** The preview maps Escape to Android's Back button. */
export function pressSystemBack(page) {
  return page.keyboard.press('Escape');
}

/** Leaves requests to `urlPattern` pending. The returned function aborts them, and later ones. */
export async function stallRequests(page, urlPattern) {
  let abortRequests;
  const abortPromise = new Promise(resolve => {
    abortRequests = resolve;
  });
  await page.route(urlPattern, async route => {
    await abortPromise;
    await route.abort();
  });
  return abortRequests;
}

export function failRequests(page, urlPattern) {
  return page.route(urlPattern, route => route.abort());
}

export function denyPermission(page, permissionName) {
  return page.evaluate(
    name => previewDevice.setPermission(name, 'denied'),
    permissionName,
  );
}
