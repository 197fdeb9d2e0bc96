import { screen, waitFor } from '@testing-library/react-native';

import { getButton, pressButtons } from '../../../../test/buttons.js';
import {
  expectServerStock,
  listServerRecords,
} from '../../../../test/catalog-screens.js';
import { createInventory } from '../../../../test/factories.js';
import { TEST_ACCOUNT } from '../../../../test/fake-auth.js';
import { createFakeDeviceServices } from '../../../../test/fake-device-services.js';
import { createMemoryServer } from '../../../../test/memory-server.js';
import { renderApp } from '../../../../test/render-app.js';
import { seedAccount } from '../../../../test/server-accounts.js';

function listHeadings() {
  return screen.getAllByRole('heading').map(heading => heading.props.children);
}

test('shows loading, and not the empty state, before the first sync', async () => {
  const { openStorage } = createFakeDeviceServices();
  const unresponsiveDatabase = {
    subscribeToDocument: () => jest.fn(),
    getDocument: () => new Promise(jest.fn()),
    listDocuments: () => new Promise(jest.fn()),
  };

  await renderApp({
    services: { openStorage, database: unresponsiveDatabase },
  });

  expect(await screen.findByText('Loading your organizers…')).toBeOnTheScreen();
  expect(screen.queryByText('Map your first cabinet')).not.toBeOnTheScreen();
});

test('an empty account offers to create, try the sample or import', async () => {
  await renderApp();

  expect(getButton('Create organizer')).toBeOnTheScreen();
  expect(getButton('Start from sample cabinet')).toBeOnTheScreen();
  expect(getButton('Import a spreadsheet')).toBeOnTheScreen();
});

test('the sample cabinet has 16 labelled drawers and no items', async () => {
  const { user } = await renderApp();

  await pressButtons(user, 'Start from sample cabinet');

  expect(screen.getByText('16 drawers · 0 items')).toBeOnTheScreen();
  expect(getButton('D4, Hooks, 0 items')).toBeOnTheScreen();
});

test('a tile shows the grid size, item count and stock alerts', async () => {
  const items = [
    { minQuantity: 10 },
    { name: 'Epoxy', expiresOn: '2020-01-01' },
  ];

  await renderApp({ inventory: createInventory({ items }) });

  expect(
    getButton('Bench cabinet, 2 × 3 · 2 items, 1 expired, 1 low'),
  ).toBeOnTheScreen();
});

test('groups own, household and shared organizers', async () => {
  const server = createMemoryServer();
  for (const id of ['partner', 'friend']) {
    await seedAccount(server, id, {
      inventory: createInventory({ organizers: [{ id: `${id}-organizer` }] }),
    });
  }
  const access = {
    ownerIds: [TEST_ACCOUNT.id, 'partner'],
    shares: [
      {
        shareId: 'share-1',
        ownerId: 'friend',
        organizerId: 'friend-organizer',
      },
    ],
  };

  await renderApp({ server, access, inventory: createInventory() });

  expect(listHeadings()).toEqual([
    'Drawerdex',
    'My organizers',
    'Household',
    'Shared with me',
  ]);
});

test('the list view opens an organizer', async () => {
  const { user } = await renderApp({ inventory: createInventory() });

  await pressButtons(user, 'Show as list', /^Bench cabinet/);

  expect(screen.getByText('6 drawers · 0 items')).toBeOnTheScreen();
});

test('lists Unsorted when it holds something', async () => {
  await renderApp({
    inventory: createInventory({ items: [{ stock: { Unsorted: 3 } }] }),
  });

  expect(screen.getByText('1 item to put away')).toBeOnTheScreen();
});

test('the upgrade prompt names the limit of the plan', async () => {
  const { user } = await renderApp({
    plan: 'free',
    inventory: createInventory(),
  });

  await pressButtons(user, 'New organizer');

  expect(
    screen.getByText(/The Free plan includes 1 organizer, and you have 1\./),
  ).toBeOnTheScreen();
});

describe('replacing the sample cabinet', () => {
  async function startReplacement() {
    const app = await renderApp({
      plan: 'free',
      inventory: createInventory({
        organizers: [{ name: 'Sample cabinet', isSample: true }],
        items: [{ stock: { A1: 4 } }],
      }),
    });
    await pressButtons(app.user, 'New organizer', 'Replace the sample cabinet');
    return app;
  }

  test('moves its items to Unsorted when the new organizer is saved', async () => {
    const { user, server } = await startReplacement();

    await pressButtons(user, 'Start from a blank grid', 'Save');

    await expectServerStock(server, [['M3 nut', 'Unsorted', 4]]);
    await waitFor(() =>
      expect(listServerRecords(server, 'organizers')).toMatchObject([
        { name: 'My organizer' },
      ]),
    );
  });

  test('keeps it when the user goes back without saving', async () => {
    const { user } = await startReplacement();

    await pressButtons(user, 'Back');

    expect(getButton('Sample cabinet, 2 × 3 · 1 item')).toBeOnTheScreen();
  });
});

test('does not offer to replace the sample when that would not make room', async () => {
  const { user } = await renderApp({
    plan: 'free',
    inventory: createInventory({
      organizers: [{ isSample: true }, { name: 'Desk' }],
    }),
  });

  await pressButtons(user, 'New organizer');

  expect(getButton('See plans')).toBeOnTheScreen();
  expect(
    screen.queryByText('Replace the sample cabinet'),
  ).not.toBeOnTheScreen();
});
