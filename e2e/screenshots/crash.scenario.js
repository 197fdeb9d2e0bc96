import { createInventory } from '../../test/factories.js';
import { getButton, openApp } from '../support/app.js';
import { createUser, test } from '../support/fixtures.js';
import { captureVariants } from './capture.js';
import { pressButtons } from './scenario-setup.js';

const ERROR_MESSAGE = 'Simulated render failure';

test.use({ expectedErrorMessage: ERROR_MESSAGE });

test('a screen that fails to render', async ({ page }) => {
  await openApp(page, await createUser({ inventory: createInventory() }));
  await pressButtons(page, 'Add item');
  const increaseButton = getButton(page, /^Increase/);
  await increaseButton.waitFor();
  // The stepper formats its quantity while it renders.
  await page.evaluate(message => {
    Object.defineProperty(Intl.NumberFormat.prototype, 'format', {
      get() {
        throw new Error(message);
      },
    });
  }, ERROR_MESSAGE);
  await increaseButton.click();
  await captureVariants(page, 'crash', 'could not show this screen');
});
