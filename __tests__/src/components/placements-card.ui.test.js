import { screen, waitFor } from '@testing-library/react-native';
import { getDrawerAddress } from '#domain/layout';
import { findButton, pressButtons } from '../../../test/buttons.js';
import { listServerRecords } from '../../../test/catalog-screens.js';
import {
  createGridDrawers,
  createInventory,
  getDrawerId,
} from '../../../test/factories.js';
import { renderApp } from '../../../test/render-app.js';

const stock = Object.fromEntries(
  createGridDrawers(2, 7).map(drawer => [getDrawerAddress(drawer), 5]),
);
const inventory = createInventory({
  organizers: [{ name: 'Bench cabinet', rowCount: 2, colCount: 7 }],
  items: [{ name: 'Desiccant', stock }],
});

function renderItemScreen(name) {
  return renderApp({
    inventory,
    initialRoute: { name, params: { itemId: 'item-1' } },
  });
}

function expectServerQuantity(server, address, quantity) {
  return waitFor(() =>
    expect(listServerRecords(server, 'placements')).toContainEqual(
      expect.objectContaining({ drawerId: getDrawerId(address), quantity }),
    ),
  );
}

test('lists only the first 12 drawers of an item', async () => {
  await renderItemScreen('ItemDetail');

  await findButton('Show all 14 places');

  expect(screen.getAllByRole('button', { name: /^Increase/ })).toHaveLength(12);
});

test('opens a drawer from the full list', async () => {
  const { user } = await renderItemScreen('ItemDetail');

  await pressButtons(user, 'Show all 14 places', /^Drawer A2/);

  expect(await screen.findByText('In this drawer')).toBeOnTheScreen();
});

test('saves a quantity that was edited in the full list', async () => {
  const { user, server } = await renderItemScreen('ItemEditor');

  await pressButtons(user, 'Show all 14 places', 'Increase Quantity in A2');
  await pressButtons(user, 'Done', 'Save');

  await expectServerQuantity(server, 'A2', 6);
});
