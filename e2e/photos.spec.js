import sharp from 'sharp';
import { firestore } from '../dev/emulator-admin.js';
import { createInventory } from '../test/factories.js';
import { chooseFile, getButton, openApp, pressButton } from './support/app.js';
import { createUser, expect, test } from './support/fixtures.js';
import { createPartImage } from './support/part-images.js';

const ITEMS = [
  { name: 'Brass washer', stock: { A1: 40 } },
  { name: 'Wall plug', stock: { B2: 12 } },
  { name: 'Felt pad', stock: { B3: 8 } },
];
const ITEM_SHAPES = ['ring', 'rod', 'disc'];
const inventory = createInventory({ items: ITEMS });

/** Returns an array that receives the data of each call to `functionName`. */
function recordCalls(page, functionName) {
  const calls = [];
  page.on('request', request => {
    if (request.method() === 'POST' && request.url().endsWith(functionName)) {
      calls.push(request.postDataJSON().data);
    }
  });
  return calls;
}

async function addItemPhoto(page, name, shape) {
  await page.getByRole('searchbox').fill(name);
  await pressButton(page, new RegExp(`^${name},`));
  await pressButton(page, new RegExp(`^${name} `));
  await pressButton(page, /^Edit/);
  await chooseFile(page, 'Library', await createPartImage(shape));
  await expect(getButton(page, 'Photo 1 of 1')).toBeVisible();
  await pressButton(page, 'Save');
  await expect(getButton(page, 'Find replacement')).toBeVisible();
  await pressButton(page, 'Back');
  await expect(getButton(page, 'Open drawer')).toBeVisible();
  await pressButton(page, 'Back');
}

test(
  'makes no lookup for a wrong check digit',
  { tag: '@check-5' },
  async ({ page }) => {
    const lookups = recordCalls(page, 'lookUpBarcode');
    await openApp(page, await createUser({ inventory }));
    await pressButton(page, 'Add item');
    await pressButton(page, 'Barcode');
    await pressButton(page, 'Type it');
    const field = page.getByRole('textbox', { name: 'Barcode number' });

    await field.fill('050000463917');
    await pressButton(page, 'Look up');
    await expect(page.getByText('Not a valid barcode')).toBeVisible();

    await field.fill('0 50000-46391 6');
    await pressButton(page, 'Look up');
    await expect(page.getByRole('textbox', { name: 'Name' })).toHaveValue(
      'Wood glue 250 ml',
    );
    expect(lookups).toEqual([{ barcode: '0050000463916' }]);
  },
);

test(
  'keeps text search working after consent is refused',
  { tag: '@check-6' },
  async ({ page }) => {
    await openApp(page, await createUser({ inventory }));
    await pressButton(page, 'Find an item');

    await pressButton(page, 'Photo search');
    await expect(
      page.getByRole('heading', { name: 'Search with a photo?' }),
    ).toBeVisible();
    await pressButton(page, 'No');

    await page.getByRole('searchbox').fill('washer');
    await expect(getButton(page, /^Brass washer,/)).toBeVisible();
    await expect(getButton(page, /photo/i)).toHaveCount(0);

    await pressButton(page, 'Back');
    await pressButton(page, 'Account');
    await expect(
      page.getByRole('switch', { name: 'Photo search' }),
    ).not.toBeChecked();
  },
);

test(
  'offers an upgrade in place of the 21st search',
  { tag: '@check-7' },
  async ({ page }) => {
    const user = await createUser({ inventory });
    const month = new Date().toISOString().slice(0, 'YYYY-MM'.length);
    const usage = firestore.doc(`searchUsage/${user.userId}`);
    await usage.set({ userId: user.userId, month, count: 20 });
    await openApp(page, user);

    await pressButton(page, 'Search by photo');
    await pressButton(page, 'Yes, allow photo search');

    await expect(
      page.getByText('Upgrade for unlimited photo search'),
    ).toBeVisible();
    await expect(getButton(page, 'Take photo')).toHaveCount(0);
    expect((await usage.get()).get('count')).toBe(20);
  },
);

test('reaches the drawer of an item from a picture of it', async ({ page }) => {
  const calls = recordCalls(page, 'photoSearch');
  await openApp(page, await createUser({ inventory }));
  await pressButton(page, 'Find an item');
  for (const [index, { name }] of ITEMS.entries()) {
    await addItemPhoto(page, name, ITEM_SHAPES[index]);
  }

  await pressButton(page, 'Photo search');
  await pressButton(page, 'Yes, allow photo search');
  await expect(getButton(page, 'Take photo')).toBeVisible();
  await expect(page.getByText(/^Getting .* ready/)).toBeHidden();
  await pressButton(page, 'Take photo');
  await chooseFile(
    page,
    'Shutter',
    await createPartImage('rod', { scale: 0.7 }),
  );

  await expect(page.getByText('19 of 20 left this month')).toBeVisible();
  await expect(getButton(page, /% match/)).toHaveText([/Wall plug/]);
  await pressButton(page, /Drawer B2/);
  await pressButton(page, 'Open drawer');
  await expect(page.getByRole('heading', { name: 'Drawer B2' })).toBeVisible();

  const { image } = calls.find(call => call.action === 'describeSearchPhoto');
  const metadata = await sharp(Buffer.from(image, 'base64')).metadata();
  expect(metadata.exif, 'EXIF of the sent image').toBeUndefined();
});
