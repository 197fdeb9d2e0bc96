import times from 'lodash/times.js';
import { createInventory } from '../../test/factories.js';
import { chooseFile, openApp } from '../support/app.js';
import { createUser, test } from '../support/fixtures.js';
import { captureState, captureVariants } from './capture.js';
import {
  openWorkshop,
  pressButtons,
  pressSystemBack,
  stallRequests,
} from './scenario-setup.js';

const PARTS_CSV = `Part,Maker,Organizer,Drawer,Qty,Expires,Finish
M6 wing nut,Fixwell,Bench cabinet,D4,24,,Zinc
Thread locker,Joinwell,Bench cabinet,F1,1,03/04/2031,
M3 × 6 pan head,Accu,Bench cabinet,A2,150,,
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

test('import of an item in many drawers', async ({ page }) => {
  const rows = times(10, index => `Cable tie,Shed,A${index + 1}`);
  const file = createCsvFile(['name,organizer,drawer', ...rows].join('\n'));
  await openApp(page, await createUser());
  await pressButtons(page, 'Account', 'Import');
  await chooseFile(page, 'Choose a file', file);
  await pressButtons(page, 'Continue');
  await captureVariants(page, 'import-combined', 'and 2 more drawers');
});

test('import at the organizer limit', async ({ page }) => {
  const file = createCsvFile('Name,Organizer,Drawer\nHose clamp,Garage,A1\n');
  await openApp(page, await createUser({ inventory: createInventory() }));
  await pressButtons(page, 'Account', 'Import');
  await chooseFile(page, 'Choose a file', file);
  await pressButtons(page, 'Continue');
  await captureState(page, 'import-limit', 'Skipped');
});

test('a long import', async ({ page }) => {
  const rows = times(10_000, index => `Part ${index},1`);
  const file = createCsvFile(['Name,Quantity', ...rows].join('\n'));
  await page.clock.install();
  await openApp(page, await createUser());
  await pressButtons(page, 'Account', 'Import');
  await chooseFile(page, 'Choose a file', file);
  await pressButtons(page, 'Continue');
  await stallRequests(page, '**/commitChanges');
  await pressButtons(page, /^Import [\d,]+ items/);
  await page.getByText('Importing…').waitFor();
  // Each slice of the import starts from a timer, so a paused clock holds it.
  await page.clock.pauseAt(Date.now() + 5000);
  await captureState(page, 'import-progress', 'Importing…');
  await pressButtons(page, 'Stop');
  await captureState(page, 'import-stop', 'Stop importing?');
});

test('export', async ({ page }) => {
  await openWorkshop(page);
  await pressButtons(page, 'Account', 'Export');
  await captureVariants(page, 'export', 'Export CSV');
  await pressButtons(page, /^Everything I own/);
  await captureVariants(page, 'export-scope', 'Sewing box');
  await pressSystemBack(page);
  // The preview shares a file through an object URL.
  await page.evaluate(() => delete URL.createObjectURL);
  await pressButtons(page, 'Export CSV');
  await captureState(page, 'export-error', 'couldn’t be shared');
});

test('export of an empty account', async ({ page }) => {
  await openApp(page, await createUser());
  await pressButtons(page, 'Account', 'Export');
  await captureState(page, 'export-empty', 'nothing to export');
});
