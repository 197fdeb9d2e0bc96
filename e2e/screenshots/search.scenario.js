import { test } from '../support/fixtures.js';
import { captureState, captureVariants } from './capture.js';
import {
  openWorkshop,
  pressButtons,
  pressSystemBack,
} from './scenario-setup.js';

test('text search', async ({ page }) => {
  await openWorkshop(page);
  await pressButtons(page, 'Find an item');
  await captureState(page, 'search-empty', 'Which drawer is it in?');
  await page.getByRole('searchbox').fill('flux capacitor housing');
  await captureState(page, 'search-no-match', 'Add it as a new item');
  await page.getByRole('searchbox').fill('m3x10');
  await captureVariants(page, 'search', 'socket cap');
  await pressButtons(page, 'Category');
  await captureVariants(page, 'search-filter', 'Any category');
  await pressSystemBack(page);
  await pressButtons(page, /^M3 × 10 socket cap,/);
  await captureVariants(page, 'organizer-result', 'Open drawer');
  await pressButtons(page, 'Back', 'Clear search');
  await captureState(page, 'search-recent', 'Recent searches');
});
