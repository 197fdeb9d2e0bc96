import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import range from 'lodash/range.js';
import times from 'lodash/times.js';
import {
  createDelete,
  createQuantityAdjustment,
  createQuantityCount,
  createQuantityMove,
} from '#domain/changes';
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
import { renderApp } from '../../../../test/render-app.js';
import { commitChangeLists } from '../../../../test/server-accounts.js';

const itemId = 'item-1';
const inventory = createInventory({
  categories: [{ name: 'Fasteners' }],
  items: [
    {
      name: 'Nut',
      categoryId: 'category-1',
      minQuantity: 10,
      customFields: { Material: 'Brass' },
      stock: { A1: 4, B2: 3 },
    },
  ],
});
const NUT_STOCK = [
  ['Nut', 'A1', 4],
  ['Nut', 'B2', 3],
];

describe('Item detail', () => {
  const initialRoute = { name: 'ItemDetail', params: { itemId } };

  function renderWithCounts(quantities) {
    const counts = quantities.map(quantity => [
      createQuantityCount({ itemId, drawerId: getDrawerId('A1'), quantity }),
    ]);
    return renderApp({ inventory: [...inventory, ...counts], initialRoute });
  }

  test('totals the placements and shows the shortfall', async () => {
    await renderApp({ inventory, initialRoute });
    await screen.findByText('You added 4 to A1');

    expect(screen.getByLabelText('Total: 7')).toBeOnTheScreen();
    expect(screen.getByText('Low · 3 short')).toBeOnTheScreen();
  });

  test('shows consecutive steps as one history entry', async () => {
    const { user } = await renderWithCounts([6]);

    await pressButtons(
      user,
      'Decrease Quantity in A1',
      'Decrease Quantity in A1',
    );

    expect(await screen.findByText('You took 2 from A1')).toBeOnTheScreen();
  });

  test('lists older history in a sheet', async () => {
    const { user } = await renderWithCounts([5, 6, 7, 8, 9]);

    await pressButtons(user, 'Show all history');

    expect(await screen.findAllByText(/^You /)).toHaveLength(7);
  });

  test('sums a run of more steps than the first request reads', async () => {
    const steps = times(120, () => [
      createQuantityAdjustment({
        itemId,
        drawerId: getDrawerId('A2'),
        delta: 1,
      }),
    ]);
    await renderApp({ inventory: [...inventory, ...steps], initialRoute });

    expect(await screen.findByText('You added 120 to A2')).toBeOnTheScreen();
  });

  test('loads older history at the end of the sheet', async () => {
    const { user } = await renderWithCounts(range(5, 125));
    await pressButtons(user, 'Show all history');

    const [scrollView] = screen
      .getByLabelText('History')
      .queryAll(({ type }) => type === 'RCTScrollView');
    const contentOffset = { x: 0, y: 0 };
    await waitFor(async () => {
      contentOffset.y += 2000;

      await fireEvent.scroll(scrollView, { nativeEvent: { contentOffset } });

      expect(screen.getByText('You counted 5 in A1')).toBeOnTheScreen();
    });
  });

  test('names both organizers of a move in the history', async () => {
    const move = createQuantityMove({
      itemId,
      fromDrawerId: getDrawerId('A1'),
      toDrawerId: getDrawerId('A1', 'organizer-2'),
    });
    const organizers = [{ name: 'Bench' }, { name: 'Desk' }];
    await renderApp({
      inventory: [...createInventory({ organizers, items: [{}] }), [move]],
      initialRoute,
    });

    expect(await screen.findByText(/· Bench to Desk$/)).toBeOnTheScreen();
  });

  test('explains that history needs a connection', async () => {
    const { services } = await renderApp({ inventory, initialRoute });

    await act(() => services.simulate.setOnline(false));

    expect(
      await screen.findByText(/^Connect to the internet to see/),
    ).toBeOnTheScreen();
  });

  test('duplicates the details without the stock', async () => {
    const { user, server } = await renderApp({ inventory, initialRoute });

    await pressButtons(user, 'Item menu', 'Duplicate');
    await user.paste(screen.getByLabelText('Name'), 'Wing nut');
    await pressButtons(user, 'Save');

    await expectServerStock(server, [...NUT_STOCK, ['Wing nut', 'A1', 1]]);
    expect(listServerRecords(server, 'items')).toContainEqual(
      expect.objectContaining({
        name: 'Wing nut',
        customFields: { Material: 'Brass' },
      }),
    );
  });

  test('deletes the item with Undo', async () => {
    const { user, server } = await renderApp({ inventory, initialRoute });

    await pressButtons(user, 'Item menu', 'Delete item');
    await expectServerStock(server, []);
    await pressButtons(user, 'Undo');

    await expectServerStock(server, NUT_STOCK);
  });

  test('explains that the item is unavailable when another device deletes it', async () => {
    const { server } = await renderApp({ inventory, initialRoute });

    await act(() =>
      commitChangeLists(server, TEST_ACCOUNT.id, [
        [createDelete('items', itemId)],
      ]),
    );

    expect(
      await screen.findByText('This item is not available'),
    ).toBeOnTheScreen();
  });

  test('shows a guest neither editing controls nor history', async () => {
    await renderGuestApp({ inventory, initialRoute });

    expect(screen.getByRole('heading', { name: 'Nut' })).toBeOnTheScreen();
    expect(screen.queryByLabelText(/Edit item|Item menu|Increase/)).toBeNull();
    expect(screen.queryByText('History')).toBeNull();
  });
});

describe('Categories', () => {
  const initialRoute = { name: 'Categories' };

  test('edits the color and icon of a category', async () => {
    const { user, server } = await renderApp({ inventory, initialRoute });

    await pressButtons(user, 'Fasteners');
    await user.press(screen.getByRole('radio', { name: 'Green' }));
    await user.press(screen.getByRole('radio', { name: 'Nail' }));
    await pressButtons(user, 'Save');

    await waitFor(() =>
      expect(listServerRecords(server, 'categories')).toMatchObject([
        { name: 'Fasteners', color: '#5BB47A', icon: 'nail' },
      ]),
    );
  });

  test('refuses a repeated name', async () => {
    const { user } = await renderApp({ inventory, initialRoute });

    await pressButtons(user, 'New category');
    await user.paste(screen.getByLabelText('Category name'), 'fasteners');
    await pressButtons(user, 'Save');

    expect(screen.getByRole('alert')).toHaveTextContent(
      'Another category already has this name.',
    );
  });

  test('asks before a dismissal discards a typed name', async () => {
    const { user } = await renderApp({ inventory, initialRoute });
    await pressButtons(user, 'New category');
    await user.paste(screen.getByLabelText('Category name'), 'Beads');

    await pressButtons(user, 'Dismiss', 'Keep editing');

    expect(screen.getByDisplayValue('Beads')).toBeOnTheScreen();
  });

  test('keeps the items of a deleted category', async () => {
    const { user, server } = await renderApp({ inventory, initialRoute });

    await pressButtons(user, 'Fasteners', 'Delete');

    await waitFor(() =>
      expect(listServerRecords(server, 'categories')).toEqual([]),
    );
    await expectServerStock(server, NUT_STOCK);
  });
});

describe('Recently deleted', () => {
  const initialRoute = { name: 'RecentlyDeleted' };

  function renderWithDeletedOrganizer(plan) {
    return renderApp({
      plan,
      initialRoute,
      inventory: [
        ...createInventory({
          organizers: [{ name: 'Bench' }, { name: 'Desk' }],
        }),
        [createDelete('organizers', ORGANIZER_ID)],
      ],
    });
  }

  test('restores an item with its stock', async () => {
    const { user, server } = await renderApp({
      inventory: [...inventory, [createDelete('items', itemId)]],
      initialRoute,
    });
    expect(screen.getByText('Item · 30 days left')).toBeOnTheScreen();

    await pressButtons(user, 'Restore Nut');

    await expectServerStock(server, NUT_STOCK);
  });

  test('restores an organizer within the plan limit', async () => {
    const { user, server } = await renderWithDeletedOrganizer('standard');

    await pressButtons(user, 'Restore Bench');

    await waitFor(() =>
      expect(listServerRecords(server, 'organizers')).toHaveLength(2),
    );
  });

  test('offers an upgrade instead of restoring an organizer above the limit', async () => {
    const { user, server } = await renderWithDeletedOrganizer('free');

    await pressButtons(user, 'Restore Bench');

    expect(getButton('See plans')).toBeOnTheScreen();
    expect(listServerRecords(server, 'organizers')).toHaveLength(1);
  });
});
