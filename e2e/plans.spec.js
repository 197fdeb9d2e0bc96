import { createInventory } from '../test/factories.js';
import { firestore } from '../dev/emulator-admin.js';
import { openApp } from './support/app.js';
import { createUser, expect, test } from './support/fixtures.js';

test('a purchase lifts the organizer limit', async ({ page }) => {
  const pressButton = name =>
    page.getByRole('button', { name, exact: true }).click();
  const user = await createUser({ plan: 'free', inventory: createInventory() });
  await openApp(page, user);

  await pressButton('New organizer');
  await pressButton('See plans');
  await pressButton('Get Standard for $2.99 a month');
  await pressButton('Buy');
  await expect(page.getByText('You’re on Standard')).toBeVisible();

  await pressButton('Back');
  await pressButton('New organizer');
  await pressButton(/Start from a blank grid/);
  await page.getByRole('textbox', { name: 'Name' }).fill('Second cabinet');
  await pressButton('Save');

  const organizers = firestore.collection(
    `inventories/${user.userId}/organizers`,
  );
  await expect.poll(async () => (await organizers.get()).size).toBe(2);
});
