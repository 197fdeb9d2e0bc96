import { randomUUID } from 'node:crypto';
import { getTextField, pressButton } from './support/app.js';
import { expect, test } from './support/fixtures.js';

async function signUp(page) {
  await page.goto('/');
  await pressButton(page, 'Create an account');
  await getTextField(page, 'Name').fill('Robin');
  await getTextField(page, 'Email').fill(`${randomUUID()}@drawerdex.test`);
  await getTextField(page, 'Password').fill('test-password');
  await pressButton(page, 'Create account');
}

async function createOrganizer(page, name) {
  await pressButton(page, 'Create organizer');
  await pressButton(page, /^Start from a blank grid/);
  await getTextField(page, 'Name').fill(name);
  await pressButton(page, 'Save');
}

async function addItem(page, drawerAddress, entryText) {
  await pressButton(page, new RegExp(`^${drawerAddress},`));
  await getTextField(page, 'New item name').fill(entryText);
  await pressButton(page, 'Add to this drawer');
  await pressButton(page, 'Back');
}

test('a new user catalogues a cabinet and finds a drawer', async ({ page }) => {
  await signUp(page);
  await createOrganizer(page, 'Parts cabinet');
  await addItem(page, 'A1', 'Resistor 22 kΩ, 15');
  await addItem(page, 'B3', 'Resistor 2.2 kΩ, 40');
  await pressButton(page, 'Back');

  await pressButton(page, 'Find an item');
  await expect(page.getByRole('searchbox')).toBeFocused();
  await page.keyboard.type('2k2');
  await expect(page.getByRole('heading', { name: '1 item' })).toBeVisible();
  await pressButton(page, 'Resistor 2.2 kΩ, 40 in B3, Parts cabinet');

  await expect(
    page.getByRole('button', { name: 'Resistor 2.2 kΩ: 40' }),
  ).toBeVisible();
  await pressButton(page, 'Open drawer');
  await expect(page.getByRole('heading', { name: 'Drawer B3' })).toBeVisible();
});
