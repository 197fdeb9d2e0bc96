import { readFile } from 'node:fs/promises';
import { createDrawerUrl } from '#domain/drawer-links';
import { createInventory, getQrCode } from '../test/factories.js';
import { cropPage, readPdfPages } from '../test/pdf-reader.js';
import {
  chooseFile,
  getButton,
  openApp,
  pressButton,
  submitSignIn,
} from './support/app.js';
import { createUser, expect, test } from './support/fixtures.js';

const INVENTORY = createInventory({
  organizers: [
    {
      rowCount: 2,
      colCount: 2,
      labels: { A1: 'Screws', A2: '邮箱', B2: 'Washers' },
    },
  ],
  items: [{ name: 'M4 washer', stock: { B2: 30 } }],
});
const FOURTH_LABEL_RECTANGLE = { x: 13.5, y: 108, width: 189, height: 72 };

test(
  'opens the drawer of a printed label',
  { tag: '@check-9' },
  async ({ page }) => {
    await openApp(page, await createUser({ inventory: INVENTORY }));
    await pressButton(page, /^Bench cabinet/);
    await pressButton(page, 'Labels');
    await pressButton(page, 'Avery 5160');
    await expect(getButton(page, 'Page 1 of 1, 4 labels')).toContainText(
      'Washers',
    );

    const download = page.waitForEvent('download');
    await pressButton(page, 'Print');
    const [sheet] = await readPdfPages(
      await readFile(await (await download).path()),
    );
    await pressButton(page, 'Back');
    await pressButton(page, 'Back');
    await pressButton(page, 'Scan');
    await chooseFile(page, 'Choose an image to scan', {
      name: 'label.png',
      mimeType: 'image/png',
      buffer: await cropPage(sheet, FOURTH_LABEL_RECTANGLE),
    });

    await expect(getButton(page, /^M4 washer$/)).toBeVisible();
  },
);

test(
  'opens a scanned drawer after sign-in',
  { tag: '@check-10' },
  async ({ page }) => {
    const user = await createUser({ inventory: INVENTORY });
    const link = createDrawerUrl('drawerdex.test', getQrCode('B2'));

    await page.goto(`/?${new URLSearchParams({ link })}`);
    await submitSignIn(page, user);

    await expect(getButton(page, /^M4 washer$/)).toBeVisible();
  },
);
