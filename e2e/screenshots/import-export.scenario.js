import { createInventory } from '../../test/factories.js';
import { chooseFile, openApp } from '../support/app.js';
import { createUser, test } from '../support/fixtures.js';
import { captureState, captureVariants } from './capture.js';
import {
  openWorkshop,
  pressButtons,
  pressSystemBack,
} from './scenario-setup.js';

const PARTS_CSV = `Part,Maker,Organizer,Drawer,Qty,Expires,Finish
M6 wing nut,Fixwell,Bench cabinet,D4,24,,Zinc
Thread locker,Joinwell,Bench cabinet,F1,1,03/04/2031,
M3 × 6 pan head,Stainless,Bench cabinet,A2,150,,
Rubber foot,,Bench cabinet,Z9,16,,
`;

function createCsvFile(text) {
  return { name: 'parts.csv', mimeType: 'text/csv', buffer: Buffer.from(text) };
}

test('import', async ({ page }) => {
  await openWorkshop(page);
  await pressButtons(page, 'Account', 'Import');
  await captureVariants(page, 'import', 'Bring in your list');
  await chooseFile(page, 'Choose a file', createCsvFile(''));
  await page.getByRole('alert').waitFor();
  await captureState(page, 'import-error', 'Bring in your list');
  await chooseFile(page, 'Choose a file', createCsvFile(PARTS_CSV));
  await captureVariants(page, 'import-columns', 'Maker');
  await pressButtons(page, /^Maker/);
  await captureVariants(page, 'import-field', 'Barcode');
  await pressSystemBack(page);
  await pressButtons(page, 'Continue');
  await captureVariants(page, 'import-questions', '03/04/2031');
  await page.getByRole('radio').first().click();
  await pressButtons(page, 'Continue');
  await captureVariants(page, 'import-preview', 'M6 wing nut');
  await pressButtons(page, /^Import \d+ items/);
  await captureVariants(page, 'import-report', 'items imported');
});

test('import at the organizer limit', async ({ page }) => {
  const file = createCsvFile('Name,Organizer,Drawer\nHose clamp,Garage,A1\n');
  await openApp(page, await createUser({ inventory: createInventory() }));
  await pressButtons(page, 'Account', 'Import');
  await chooseFile(page, 'Choose a file', file);
  await pressButtons(page, 'Continue');
  await captureState(page, 'import-limit', 'Skipped');
});

test('export', async ({ page }) => {
  await openWorkshop(page);
  await pressButtons(page, 'Account', 'Export');
  await captureVariants(page, 'export', 'Export CSV');
  await pressButtons(page, /^Everything I own/);
  await captureVariants(page, 'export-scope', 'Sewing box');
});

test('export of an empty account', async ({ page }) => {
  await openApp(page, await createUser());
  await pressButtons(page, 'Account', 'Export');
  await captureState(page, 'export-empty', 'nothing to export');
});
