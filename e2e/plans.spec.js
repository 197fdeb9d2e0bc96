import { createInventory } from '../test/factories.js';
import { firestore } from '../dev/emulator-admin.js';
import { openApp, pressButton } from './support/app.js';
import { createUser, expect, test } from './support/fixtures.js';

test('a purchase lifts the organizer limit', async ({ page }) => {
  const user = await createUser({ plan: 'free', inventory: createInventory() });
  await openApp(page, user);

  await pressButton(page, 'New organizer');
  await pressButton(page, 'See plans');
  await pressButton(page, 'Get Standard for $2.99 a month');
  await pressButton(page, 'Buy');
  await expect(page.getByText('You’re on Standard')).toBeVisible();

  await pressButton(page, 'Back');
  await pressButton(page, 'New organizer');
  await pressButton(page, /Start from a blank grid/);
  await page.getByRole('textbox', { name: 'Name' }).fill('Second cabinet');
  await pressButton(page, 'Save');

  const organizers = firestore.collection(
    `inventories/${user.userId}/organizers`,
  );
  await expect.poll(async () => (await organizers.get()).size).toBe(2);
});
