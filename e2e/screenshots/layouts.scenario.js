import { getTextField, openApp } from '../support/app.js';
import { createUser, test } from '../support/fixtures.js';
import { captureState, captureVariants } from './capture.js';
import {
  openWorkshop,
  pressButtons,
  pressSystemBack,
} from './scenario-setup.js';

test('a new layout', async ({ page }) => {
  await openApp(page, await createUser());
  await pressButtons(page, 'Create organizer');
  await captureVariants(page, 'templates', 'Choose a layout');
  await pressButtons(page, 'Modular grid');
  await captureState(page, 'templates-modular', 'Baseplate 12 × 7');
  await pressButtons(page, 'Start from a blank grid');
  await captureVariants(page, 'layout-editor-new', 'Shape');
  await getTextField(page, 'Name').clear();
  await pressButtons(page, 'Save');
  await captureState(page, 'layout-editor-error', 'Enter a name');
  await pressButtons(page, 'Cancel');
  await captureVariants(page, 'layout-editor-discard', 'Discard your changes?');
});

test('an existing layout', async ({ page }) => {
  await openWorkshop(page);
  await pressButtons(
    page,
    /^Bench cabinet,/,
    'Edit layout',
    'Decrease Columns',
  );
  await captureVariants(page, 'layout-editor-shrink', 'Empty these drawers');
  await pressButtons(page, 'OK', /^D4,/, /^D3,/);
  await captureVariants(page, 'layout-editor', '2 drawers selected');
  await pressButtons(page, /^C3,/);
  await captureState(page, 'layout-editor-l-shape', 'Only a rectangle');
  await page.getByLabel('Custom color').click();
  await captureVariants(page, 'color-wheel', 'Use this color');
  await pressSystemBack(page);
  await pressButtons(page, 'Delete');
  await captureVariants(page, 'layout-editor-delete', 'These 3 drawers hold');
});
