import { firestore } from '../dev/emulator-admin.js';
import { createInventory } from '../test/factories.js';
import {
  getButton,
  getTextField,
  openApp,
  pressButton,
} from './support/app.js';
import { createUser, expect, test } from './support/fixtures.js';

function getDrawer(page, address) {
  return getButton(page, new RegExp(`^${address},`));
}

async function getDrawerWidth(page, address) {
  return (await getDrawer(page, address).boundingBox()).width;
}

async function dragAcrossDrawers(page, startAddress, endAddress) {
  await getDrawer(page, startAddress).hover();
  const { x, y, width, height } = await getDrawer(
    page,
    endAddress,
  ).boundingBox();
  await page.mouse.down();
  await page.mouse.move(x + width / 2, y + height / 2, { steps: 10 });
  await page.mouse.up();
}

async function countServerRecords({ userId }, table) {
  const snapshot = await firestore
    .collection(`inventories/${userId}/${table}`)
    .where('deletedAt', '==', null)
    .get();
  return snapshot.size;
}

test(
  'a new account creates a 3 x 3 organizer',
  { tag: '@check-1' },
  async ({ page }) => {
    const user = await createUser();
    await openApp(page, user);

    await pressButton(page, 'Create organizer');
    await pressButton(page, 'Start from a blank grid');
    await getTextField(page, 'Name').fill('Workbench');
    await pressButton(page, 'Save');
    await expect(
      page.getByRole('heading', { name: 'Workbench' }),
    ).toBeVisible();
    await expect(getButton(page, /^[A-L]\d+,/)).toHaveCount(9);
    await pressButton(page, 'Back');

    await expect(getButton(page, 'Workbench, 3 × 3 · 9 drawers')).toBeVisible();
    await expect(getButton(page, /^More for/)).toHaveCount(1);
    await expect.poll(() => countServerRecords(user, 'drawers')).toBe(9);
  },
);

test(
  'the Free plan offers an upgrade for a second organizer',
  { tag: '@check-2' },
  async ({ page }) => {
    const user = await createUser({
      plan: 'free',
      inventory: createInventory(),
    });
    await openApp(page, user);

    await pressButton(page, 'New organizer');
    await expect(
      page.getByText('The Free plan includes 1 organizer'),
    ).toBeVisible();
    await expect(getButton(page, 'See plans')).toBeVisible();
    await pressButton(page, 'Not now');

    await expect(getButton(page, /^More for/)).toHaveCount(1);
    expect(await countServerRecords(user, 'organizers')).toBe(1);
  },
);

test(
  'a dragged rectangle merges and an L shape does not',
  { tag: '@check-4' },
  async ({ page }) => {
    const user = await createUser({
      inventory: createInventory({
        organizers: [{ rowCount: 3, colCount: 3 }],
      }),
    });
    await openApp(page, user);
    await pressButton(page, /^Bench cabinet,/);
    await pressButton(page, 'Edit layout');
    await expect(getButton(page, 'Merge')).toBeDisabled();

    await dragAcrossDrawers(page, 'A1', 'A2');
    await expect(page.getByText('2 drawers selected')).toBeVisible();
    await pressButton(page, 'Merge');

    await dragAcrossDrawers(page, 'B1', 'B2');
    await getDrawer(page, 'C1').click();
    await expect(
      page.getByText('Only a rectangle can be merged.'),
    ).toBeVisible();
    await expect(getButton(page, 'Merge')).toBeDisabled();

    await pressButton(page, 'Save');
    await expect(page.getByText('8 drawers · 0 items')).toBeVisible();
    await expect(getDrawer(page, 'A2')).toHaveCount(0);
    const widthRatio =
      (await getDrawerWidth(page, 'A1')) / (await getDrawerWidth(page, 'B1'));
    expect(Math.round(widthRatio)).toBe(2);
    await expect.poll(() => countServerRecords(user, 'drawers')).toBe(8);
  },
);

test('a double tap zooms a 12 x 12 grid until its labels show', async ({
  page,
}) => {
  const organizer = { rowCount: 12, colCount: 12, labels: { F6: 'Fuses' } };
  await openApp(
    page,
    await createUser({
      inventory: createInventory({ organizers: [organizer] }),
    }),
  );
  await pressButton(page, /^Bench cabinet,/);
  await expect(getDrawer(page, 'F6')).toHaveText('F6');

  await getDrawer(page, 'F6').dblclick();

  await expect(getDrawer(page, 'F6').getByText('Fuses')).toBeInViewport();
});
