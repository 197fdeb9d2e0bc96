import { createInventory } from '../test/factories.js';
import { openApp, setOffline } from './support/app.js';
import { createUser, expect, test } from './support/fixtures.js';

const RECONNECT_SYNC_TIMEOUT_MS = 60_000;

function createStandardUser() {
  return createUser({
    plan: 'standard',
    inventory: createInventory({
      items: [{ name: 'M3 nut', stock: { A1: 4 } }],
    }),
  });
}

function getQuantityButton(page, itemName) {
  return page.getByRole('button', { name: `${itemName}:` });
}

async function openFirstDrawer(page, user) {
  await openApp(page, user);
  await page.getByRole('button', { name: /^Bench cabinet,/ }).click();
  await page.getByRole('button', { name: /^A1,/ }).click();
  await expect(getQuantityButton(page, 'M3 nut')).toHaveText('4');
}

test('shows an edit on a second device and after a reload', async ({
  page,
  createDevice,
}) => {
  const user = await createStandardUser();
  const secondPage = await createDevice();
  await openFirstDrawer(page, user);
  await openFirstDrawer(secondPage, user);

  await page.getByRole('button', { name: 'Increase M3 nut' }).click();
  await expect(getQuantityButton(secondPage, 'M3 nut')).toHaveText('5');

  await page.reload();
  await expect(getQuantityButton(page, 'M3 nut')).toHaveText('5');
});

test(
  'syncs an item added offline to a second device',
  { tag: '@check-8' },
  async ({ page, createDevice }) => {
    const user = await createStandardUser();
    const secondPage = await createDevice();
    await openFirstDrawer(page, user);
    await openFirstDrawer(secondPage, user);

    await setOffline(page, true);
    await page
      .getByRole('textbox', { name: 'New item name' })
      .fill('Cable tie, 30');
    await page.keyboard.press('Enter');
    await expect(getQuantityButton(page, 'Cable tie')).toHaveText('30');
    await expect(
      page.getByText('Offline · 1 change will sync later').last(),
    ).toBeVisible();
    await expect(getQuantityButton(secondPage, 'Cable tie')).toBeHidden();

    await setOffline(page, false);
    await expect(getQuantityButton(secondPage, 'Cable tie')).toHaveText('30', {
      timeout: RECONNECT_SYNC_TIMEOUT_MS,
    });
  },
);
