import { readFile } from 'node:fs/promises';
import { firestore } from '../dev/emulator-admin.js';
import { createInventory } from '../test/factories.js';
import { chooseFile, openApp, pressButton } from './support/app.js';
import { createUser, expect, test } from './support/fixtures.js';

const ITEMS = [
  { name: 'M3 nut', stock: { A1: 4, B2: 3 } },
  { name: '-5V regulator', stock: { A2: 1200 } },
  { name: 'Würth screw, 1/2"', stock: { Unsorted: 9 } },
];

async function exportFile(page, format) {
  await page.getByRole('radio', { name: `(${format})` }).click();
  const downloadEvent = page.waitForEvent('download');
  await pressButton(page, `Export ${format}`);
  return (await downloadEvent).path();
}

async function exportStock(page) {
  const backup = JSON.parse(await readFile(await exportFile(page, 'JSON')));
  return backup.items.map(({ name, placements }) => ({
    name,
    quantities: placements.map(placement => placement.quantity),
  }));
}

async function openExport(page) {
  await pressButton(page, 'Account');
  await pressButton(page, /^Export/);
}

test(
  'an export imported into an empty account gives the same names and quantities',
  { tag: '@check-12' },
  async ({ page, createDevice }) => {
    await openApp(
      page,
      await createUser({ inventory: createInventory({ items: ITEMS }) }),
    );
    await openExport(page);
    const expectedStock = await exportStock(page);
    const csvPath = await exportFile(page, 'CSV');

    const secondUser = await createUser();
    const secondPage = await createDevice();
    await openApp(secondPage, secondUser);
    await pressButton(secondPage, /^Import/);
    await chooseFile(secondPage, 'Choose a file', csvPath);
    await pressButton(secondPage, 'Continue');
    await pressButton(secondPage, 'Import 3 items');
    await expect(secondPage.getByText('Import complete')).toBeVisible();
    await pressButton(secondPage, 'Done');
    await openExport(secondPage);

    expect(await exportStock(secondPage)).toEqual(expectedStock);
    const placements = firestore
      .collection(`inventories/${secondUser.userId}/placements`)
      .orderBy('quantity');
    await expect
      .poll(async () =>
        (await placements.get()).docs.map(snapshot => snapshot.get('quantity')),
      )
      .toEqual([3, 4, 9, 1200]);
  },
);
