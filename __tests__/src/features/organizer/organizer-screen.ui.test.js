import { act, screen, waitFor } from '@testing-library/react-native';

import { createUpsert } from '#domain/changes';
import { getButton, pressButtons } from '../../../../test/buttons.js';
import {
  expectServerStock,
  listServerRecords,
  renderGuestApp,
} from '../../../../test/catalog-screens.js';
import {
  createInventory,
  getDrawerId,
  ORGANIZER_ID,
} from '../../../../test/factories.js';
import { TEST_ACCOUNT } from '../../../../test/fake-auth.js';
import { createMemoryServer } from '../../../../test/memory-server.js';
import { renderApp } from '../../../../test/render-app.js';
import {
  commitChangeLists,
  seedAccount,
  setAccess,
} from '../../../../test/server-accounts.js';

const inventory = createInventory({
  organizers: [{ labels: { A1: 'Screws' } }],
  items: [
    { name: 'M3 screw', minQuantity: 10, stock: { A1: 4, Unsorted: 3 } },
    { name: 'Epoxy', expiresOn: '2020-01-01', stock: { A2: 1 } },
  ],
});
const initialRoute = {
  name: 'Organizer',
  params: { organizerId: ORGANIZER_ID },
};
const INITIAL_STOCK = [
  ['M3 screw', 'A1', 4],
  ['M3 screw', 'Unsorted', 3],
  ['Epoxy', 'A2', 1],
];

function renderOrganizer() {
  return renderApp({ inventory, initialRoute });
}

function renderSearchResult() {
  const params = {
    organizerId: ORGANIZER_ID,
    drawerId: getDrawerId('A1'),
    itemId: 'item-1',
  };
  return renderApp({ inventory, initialRoute: { name: 'Organizer', params } });
}

test('names each drawer with its label, item count and alerts', async () => {
  await renderOrganizer();

  expect(getButton('A1, Screws, 1 item, 1 low')).toBeOnTheScreen();
  expect(getButton('A2, 1 item, 1 expired')).toBeOnTheScreen();
});

test.each([
  ['Low stock 1', ['A1']],
  ['Expiring 1', ['A2']],
  ['Empty 4', ['A3', 'B1', 'B2', 'B3']],
])('the chip "%s" highlights %j', async (chipLabel, expectedAddresses) => {
  const { user } = await renderOrganizer();

  await pressButtons(user, chipLabel);

  const drawers = screen.getAllByRole('button', {
    name: /^[AB]\d,/,
    selected: true,
  });
  expect(drawers).toEqual(
    expectedAddresses.map(address => getButton(new RegExp(`^${address},`))),
  );
});

test('Add items opens the first empty drawer', async () => {
  const { user } = await renderOrganizer();

  await pressButtons(user, 'Add items');

  expect(await screen.findByText('Top row, far right')).toBeOnTheScreen();
});

test('renames the organizer', async () => {
  const { user } = await renderOrganizer();
  await pressButtons(user, 'More', 'Rename');

  await user.paste(screen.getByLabelText('Name'), 'Garage');
  await pressButtons(user, 'Save');

  expect(
    await screen.findByRole('heading', { name: 'Garage' }),
  ).toBeOnTheScreen();
});

test('a duplicated layout has the labels, no items and its own QR codes', async () => {
  const { user, server } = await renderOrganizer();

  await pressButtons(user, 'More', 'Duplicate layout', 'Save');

  expect(
    await screen.findByRole('heading', { name: 'Bench cabinet 2' }),
  ).toBeOnTheScreen();
  expect(getButton('A1, Screws, 0 items')).toBeOnTheScreen();
  await waitFor(() => {
    const qrCodes = listServerRecords(server, 'drawers').map(
      ({ qrCode }) => qrCode,
    );
    expect(new Set(qrCodes).size).toBe(12);
  });
});

describe('deleting', () => {
  test('states the exact counts first', async () => {
    const { user } = await renderOrganizer();

    await pressButtons(user, 'More', 'Delete');

    expect(
      screen.getByText(
        /This deletes 6 drawers and 1 item stored only here\. 1 item also stored elsewhere/,
      ),
    ).toBeOnTheScreen();
  });

  test('keeps the stock that an item has elsewhere', async () => {
    const { user } = await renderOrganizer();

    await pressButtons(user, 'More', 'Delete', 'Delete', /^Unsorted/);

    expect(getButton('M3 screw: 3')).toBeOnTheScreen();
  });

  test('can be undone from the notice', async () => {
    const { user } = await renderOrganizer();

    await pressButtons(user, 'More', 'Delete', 'Delete', 'Undo');

    expect(getButton(/^Bench cabinet, 2 × 3 · 2 items/)).toBeOnTheScreen();
  });
});

describe('a search result', () => {
  test('highlights its drawer and names the other stock', async () => {
    await renderSearchResult();

    expect(getButton(/^A1,/)).toBeSelected();
    expect(screen.getByText('3 more in Unsorted')).toBeOnTheScreen();
  });

  test('reports a run of steps in one notice', async () => {
    const { user } = await renderSearchResult();

    await pressButtons(user, 'Decrease M3 screw', 'Decrease M3 screw');

    expect(screen.getByText('Took 2 of M3 screw')).toBeOnTheScreen();
    expect(getButton('M3 screw: 2')).toBeOnTheScreen();
  });

  test('undoes a run of steps at once', async () => {
    const { user, server } = await renderSearchResult();

    await pressButtons(user, 'Decrease M3 screw', 'Decrease M3 screw', 'Undo');

    expect(getButton('M3 screw: 4')).toBeOnTheScreen();
    await expectServerStock(server, INITIAL_STOCK);
  });
});

test('a household member can edit, but not share or delete', async () => {
  const server = createMemoryServer();
  await seedAccount(server, 'partner', { inventory });
  const access = { ownerIds: [TEST_ACCOUNT.id, 'partner'] };
  const { user } = await renderApp({ server, access, initialRoute });

  await pressButtons(user, 'More');

  expect(getButton('Rename')).toBeOnTheScreen();
  expect(screen.queryByText(/^(Share by email|Delete)$/)).not.toBeOnTheScreen();
});

describe('a guest', () => {
  test('has no editing controls', async () => {
    await renderGuestApp({ inventory, initialRoute });

    expect(screen.getByText('View only')).toBeOnTheScreen();
    expect(
      screen.queryByText(/^(Edit layout|Labels|Add items)$/),
    ).not.toBeOnTheScreen();
  });

  test('sees the owner’s changes after a refresh', async () => {
    const { user, server } = await renderGuestApp({ inventory, initialRoute });
    const [{ ownerId }] = server.getDocument(
      `access/${TEST_ACCOUNT.id}`,
    ).shares;
    await commitChangeLists(server, ownerId, [
      [createUpsert('organizers', ORGANIZER_ID, { name: 'Garage' })],
    ]);

    await pressButtons(user, 'Refresh');

    expect(
      await screen.findByRole('heading', { name: 'Garage' }),
    ).toBeOnTheScreen();
  });

  test('is told when the share is revoked', async () => {
    const { server } = await renderGuestApp({ inventory, initialRoute });

    await act(() => setAccess(server, TEST_ACCOUNT.id, { shares: [] }));

    expect(
      await screen.findByText('This organizer is not available'),
    ).toBeOnTheScreen();
  });
});
