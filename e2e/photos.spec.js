import sharp from 'sharp';
import { firestore } from '../dev/emulator-admin.js';
import { createInventory } from '../test/factories.js';
import { openApp } from './support/app.js';
import { createUser, expect, test } from './support/fixtures.js';
import { createPartImage } from './support/part-images.js';

const ITEMS = [
  { name: 'Brass washer', stock: { A1: 40 } },
  { name: 'Wall plug', stock: { B2: 12 } },
  { name: 'Felt pad', stock: { B3: 8 } },
];
const ITEM_SHAPES = ['ring', 'rod', 'disc'];
const inventory = createInventory({ items: ITEMS });

function getButton(page, name) {
  return page.getByRole('button', { name, exact: true });
}

async function chooseImage(page, buttonName, file) {
  const fileChooser = page.waitForEvent('filechooser');
  await getButton(page, buttonName).click();
  await (await fileChooser).setFiles(file);
}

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
  await getButton(page, new RegExp(`^${name},`)).click();
  await getButton(page, new RegExp(`^${name} `)).click();
  await getButton(page, /^Edit/).click();
  await chooseImage(page, 'Library', await createPartImage(shape));
  await expect(getButton(page, 'Photo 1 of 1')).toBeVisible();
  await getButton(page, 'Save').click();
  await expect(getButton(page, 'Find replacement')).toBeVisible();
  await getButton(page, 'Back').click();
  await expect(getButton(page, 'Open drawer')).toBeVisible();
  await getButton(page, 'Back').click();
}

test(
  'makes no lookup for a wrong check digit',
  { tag: '@check-5' },
  async ({ page }) => {
    const lookups = recordCalls(page, 'lookUpBarcode');
    await openApp(page, await createUser({ inventory }));
    await getButton(page, 'Add item').click();
    await getButton(page, 'Barcode').click();
    await getButton(page, 'Type it').click();
    const field = page.getByRole('textbox', { name: 'Barcode number' });

    await field.fill('050000463917');
    await getButton(page, 'Look up').click();
    await expect(page.getByText('Not a valid barcode')).toBeVisible();

    await field.fill('0 50000-46391 6');
    await getButton(page, 'Look up').click();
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
    await getButton(page, 'Find an item').click();

    await getButton(page, 'Photo search').click();
    await expect(
      page.getByRole('heading', { name: 'Search with a photo?' }),
    ).toBeVisible();
    await getButton(page, 'No').click();

    await page.getByRole('searchbox').fill('washer');
    await expect(getButton(page, /^Brass washer,/)).toBeVisible();
    await expect(getButton(page, /photo/i)).toHaveCount(0);

    await getButton(page, 'Back').click();
    await getButton(page, 'Account').click();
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

    await getButton(page, 'Search by photo').click();
    await getButton(page, 'Yes, allow photo search').click();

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
  await getButton(page, 'Find an item').click();
  for (const [index, { name }] of ITEMS.entries()) {
    await addItemPhoto(page, name, ITEM_SHAPES[index]);
  }

  await getButton(page, 'Photo search').click();
  await getButton(page, 'Yes, allow photo search').click();
  await expect(getButton(page, 'Take photo')).toBeVisible();
  await expect(page.getByText(/^Getting .* ready/)).toBeHidden();
  await getButton(page, 'Take photo').click();
  await chooseImage(
    page,
    'Shutter',
    await createPartImage('rod', { scale: 0.7 }),
  );

  await expect(page.getByText('19 of 20 left this month')).toBeVisible();
  await expect(getButton(page, /% match/)).toHaveText([/Wall plug/]);
  await getButton(page, /Drawer B2/).click();
  await getButton(page, 'Open drawer').click();
  await expect(page.getByRole('heading', { name: 'Drawer B2' })).toBeVisible();

  const { image } = calls.find(call => call.action === 'describeSearchPhoto');
  const metadata = await sharp(Buffer.from(image, 'base64')).metadata();
  expect(metadata.exif, 'EXIF of the sent image').toBeUndefined();
});
