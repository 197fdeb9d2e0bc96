import times from 'lodash/times.js';
import { createInventory } from '../test/factories.js';
import { openApp, pressButton } from './support/app.js';
import { createUser, expect, test } from './support/fixtures.js';

test('a list stays virtualized while another screen covers it', async ({
  page,
}) => {
  const items = times(150, index => ({
    name: `Part ${index + 1}`,
    stock: { A1: 1 },
  }));
  await openApp(
    page,
    await createUser({ inventory: createInventory({ items }) }),
  );
  await pressButton(page, /^Bench cabinet,/);
  await pressButton(page, /^A1,/);

  await pressButton(page, 'Part 1');
  await expect(page.getByText('You added 1')).toBeVisible();

  expect(await page.getByText(/^Part \d+$/).count()).toBeLessThan(40);
});
