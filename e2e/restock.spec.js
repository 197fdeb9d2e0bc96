import { createInventory } from '../test/factories.js';
import { openApp } from './support/app.js';
import { createUser, expect, test } from './support/fixtures.js';

test(
  'lists an item whose drawers total less than its minimum',
  { tag: '@check-3' },
  async ({ page }) => {
    const items = [
      { name: 'M3 nut', minQuantity: 10, stock: { A1: 4, B1: 3 } },
    ];
    await openApp(
      page,
      await createUser({ inventory: createInventory({ items }) }),
    );

    await page.getByRole('button', { name: /^Restock/ }).click();

    const row = page.getByRole('button', { name: /^M3 nut/ });
    await expect(row.getByText('7 of 10')).toBeVisible();
    await expect(row.getByText('3', { exact: true })).toBeVisible();
  },
);
