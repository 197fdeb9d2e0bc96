import range from 'lodash/range.js';
import { createInventory } from '../test/factories.js';
import { openApp } from './support/app.js';
import { createUser, expect, test } from './support/fixtures.js';

const QUANTITIES_BY_DRAWER = {
  A1: { 'M3 nut': 40, 'M4 nut': 25, 'M5 nut': 12, 'M6 nut': 8 },
  A2: { 'M3 washer': 100, 'M4 washer': 60, 'Washer, nylon': 30 },
  A3: { 'Fuse 2 A': 5, 'Fuse 5 A': 7, 'Fuse holder': 2 },
};

test('enters 10 items into 3 drawers with 10 Returns and 2 taps', async ({
  page,
}) => {
  await openApp(page, await createUser({ inventory: createInventory() }));
  await page.getByRole('button', { name: /^Bench cabinet,/ }).click();
  await page.getByRole('button', { name: 'Add items' }).click();
  await expect(
    page.getByRole('textbox', { name: 'New item name' }),
  ).toBeFocused();

  // page.keyboard types into the focused element, so the flow fails if the field loses focus.
  for (const [address, quantities] of Object.entries(QUANTITIES_BY_DRAWER)) {
    if (address !== 'A1') {
      await page
        .getByRole('button', { name: `Next drawer: ${address}` })
        .click();
    }
    for (const [name, quantity] of Object.entries(quantities)) {
      await page.keyboard.type(`${name}, ${quantity}`);
      await page.keyboard.press('Enter');
    }
  }

  for (const [address, quantities] of Object.entries(QUANTITIES_BY_DRAWER)) {
    const entries = Object.entries(quantities);
    await page.getByRole('button', { name: 'Back' }).click();
    await page
      .getByRole('button', { name: `${address}, ${entries.length} items` })
      .click();
    for (const [name, quantity] of entries) {
      await expect(
        page.getByRole('button', { name: `${name}: ${quantity}`, exact: true }),
      ).toBeVisible();
    }
  }
});

test('keeps Undo away from a stepper at the bottom of the screen', async ({
  page,
}) => {
  const items = range(7).map(index => ({
    name: `Part ${index}`,
    stock: { A1: 10 },
  }));
  await openApp(
    page,
    await createUser({ inventory: createInventory({ items }) }),
  );
  await page.getByRole('button', { name: /^Bench cabinet,/ }).click();
  await page.getByRole('button', { name: /^A1,/ }).click();
  const increaseButton = page.getByRole('button', { name: 'Increase Part 6' });
  await increaseButton.evaluate(element =>
    element.scrollIntoView({ block: 'end' }),
  );

  await increaseButton.click({ clickCount: 3 });

  await expect(page.getByRole('button', { name: 'Part 6: 13' })).toBeVisible();
});
