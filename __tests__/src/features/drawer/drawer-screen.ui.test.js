import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import {
  expectServerStock,
  getButton,
  listServerRecords,
  pressButtons,
  renderGuestApp,
} from '../../../../test/catalog-screens.js';
import { createInventory, getDrawerId } from '../../../../test/factories.js';
import { TEST_ACCOUNT } from '../../../../test/fake-auth.js';
import { createMemoryServer } from '../../../../test/memory-server.js';
import {
  createPhotoChanges,
  createPhotoUrls,
  servePhoto,
} from '../../../../test/photo-factories.js';
import { renderApp } from '../../../../test/render-app.js';
import { seedAccount, setAccess } from '../../../../test/server-accounts.js';

const DRAWER_ROUTE = {
  name: 'Drawer',
  params: { drawerId: getDrawerId('A1') },
};
const NUT = { name: 'Nut', stock: { A1: 10 } };
const BOLT = { name: 'Bolt', stock: { A1: 5, B3: 2 } };

const getEntryField = () => screen.getByLabelText('New item name');

function renderDrawer(items = []) {
  return renderApp({
    inventory: createInventory({ items }),
    initialRoute: DRAWER_ROUTE,
  });
}

async function submitEntry(text) {
  await fireEvent.changeText(getEntryField(), text);
  await fireEvent(getEntryField(), 'submitEditing');
}

describe('entry field', () => {
  test('saves the item on Return and clears the field', async () => {
    const { server } = await renderDrawer();

    await submitEntry('M3 nut, 40');

    await expectServerStock(server, [['M3 nut', 'A1', 40]]);
    expect(getEntryField()).toHaveDisplayValue('');
  });

  test('shows the quantity before saving', async () => {
    const { user } = await renderDrawer();

    await user.paste(getEntryField(), 'M3 nut, 40');

    expect(screen.getByText('× 40')).toBeOnTheScreen();
  });

  test('adds each line of a pasted list', async () => {
    const { server } = await renderDrawer([NUT]);

    await submitEntry('Washer, 3\nnut, 2');

    await expectServerStock(server, [
      ['Washer', 'A1', 3],
      ['Nut', 'A1', 12],
    ]);
  });

  test('undoes a pasted list', async () => {
    const { user, server } = await renderDrawer([NUT]);
    await submitEntry('Washer, 3\nnut, 2');

    await pressButtons(user, 'Undo');

    await expectServerStock(server, [['Nut', 'A1', 10]]);
  });

  test('adds a placement to a suggested item', async () => {
    const { user, server } = await renderDrawer([
      { name: 'M3 washer', stock: { B1: 7 } },
    ]);

    await user.paste(getEntryField(), 'wash, 4');
    await pressButtons(user, 'Add M3 washer here');

    await expectServerStock(server, [
      ['M3 washer', 'A1', 4],
      ['M3 washer', 'B1', 7],
    ]);
    expect(listServerRecords(server, 'items')).toHaveLength(1);
  });

  test('keeps invalid text and shows the reason', async () => {
    await renderDrawer();
    const longName = 'x'.repeat(121);

    await submitEntry(longName);

    expect(screen.getByRole('alert')).toHaveTextContent(
      'Use 120 characters or fewer.',
    );
    expect(getEntryField()).toHaveDisplayValue(longName);
  });

  test('asks before discarding typed text', async () => {
    const { user } = await renderDrawer();
    await user.paste(getEntryField(), 'M3 nut');

    await pressButtons(user, 'Back', 'Keep editing');

    expect(getEntryField()).toHaveDisplayValue('M3 nut');
  });

  test('passes typed text to the item editor', async () => {
    const { user, server } = await renderDrawer();
    await user.paste(getEntryField(), 'M3 nut, 40');

    await pressButtons(user, 'Add item', 'Save');

    await expectServerStock(server, [['M3 nut', 'A1', 40]]);
  });

  test('adds to the next drawer after one press', async () => {
    const { user, server } = await renderDrawer();

    await pressButtons(user, 'Next drawer: A2');
    await submitEntry('Nut');

    await expectServerStock(server, [['Nut', 'A2', 1]]);
  });
});

test('renames the drawer', async () => {
  const { user } = await renderDrawer();

  await pressButtons(user, 'Drawer menu', 'Rename');
  await user.paste(screen.getByLabelText('Label'), 'Nuts');
  await pressButtons(user, 'Save');

  expect(screen.getByRole('heading', { name: 'Nuts' })).toBeOnTheScreen();
});

describe('moving', () => {
  test('moves one item wholly and another in part', async () => {
    const { user, server } = await renderDrawer([NUT, BOLT]);

    await pressButtons(
      user,
      'Move item',
      'Select all',
      'Decrease Nut to move',
      'Choose drawer',
      /^B3\b/,
    );

    await expectServerStock(server, [
      ['Nut', 'A1', 1],
      ['Nut', 'B3', 9],
      ['Bolt', 'B3', 7],
    ]);
  });

  test('undoes a move', async () => {
    const { user, server } = await renderDrawer([NUT]);
    await pressButtons(user, 'Move item', 'Choose drawer', 'Unsorted');

    await pressButtons(user, 'Undo');

    await expectServerStock(server, [['Nut', 'A1', 10]]);
  });

  test('moves an item out of Unsorted', async () => {
    const { user, server } = await renderApp({
      inventory: createInventory({
        items: [{ name: 'Nut', stock: { Unsorted: 1 } }],
      }),
      initialRoute: { name: 'Unsorted' },
    });

    await pressButtons(user, 'Move to a drawer', /^A2\b/);

    await expectServerStock(server, [['Nut', 'A2', 1]]);
    expect(screen.getByText('Everything has a drawer')).toBeOnTheScreen();
  });
});

test('removes an item from this drawer only', async () => {
  const { user, server } = await renderDrawer([BOLT]);

  await user.longPress(getButton('Bolt'));
  await pressButtons(user, 'Remove from A1');

  await expectServerStock(server, [['Bolt', 'B3', 2]]);
});

describe('deleting the drawer', () => {
  test('moves its items first when asked', async () => {
    const { user, server } = await renderDrawer([NUT]);

    await pressButtons(
      user,
      'Drawer menu',
      'Delete drawer',
      'Move 1 item',
      /^A2\b/,
    );

    await expectServerStock(server, [['Nut', 'A2', 10]]);
  });

  test('keeps the stock in other drawers when its contents are deleted', async () => {
    const { user, server } = await renderDrawer([NUT, BOLT]);

    await pressButtons(
      user,
      'Drawer menu',
      'Delete drawer',
      'Delete the contents',
    );

    await expectServerStock(server, [
      ['Nut', 'Unsorted', 0],
      ['Bolt', 'B3', 2],
    ]);
  });

  test('leaves a blank drawer in its cell', async () => {
    const { user, server } = await renderDrawer();

    await pressButtons(user, 'Drawer menu', 'Delete drawer', 'Delete');

    const drawerIds = listServerRecords(server, 'drawers').map(({ id }) => id);
    expect(drawerIds).toHaveLength(6);
    expect(drawerIds).not.toContain(getDrawerId('A1'));
  });
});

describe('for a household member', () => {
  const ownerId = 'other-member';
  const organizerId = 'garage';

  const [photoUrl] = createPhotoUrls(1);
  const copyButtonNames = [
    'Move item',
    'Choose drawer',
    'Bench cabinet',
    /^B1\b/,
    'Copy there',
  ];

  async function renderHousehold({ memberItem, ownItems = [], initialRoute }) {
    const server = createMemoryServer();
    const access = {
      ownerIds: [TEST_ACCOUNT.id, ownerId],
      displayNames: { [ownerId]: 'Sam' },
    };
    await seedAccount(server, ownerId, {
      access,
      inventory: [
        ...createInventory({
          organizers: [{ id: organizerId, name: 'Garage' }],
          items: [{ ...memberItem, id: 'member-item', organizerId }],
        }),
        createPhotoChanges('member-item', [photoUrl]),
      ],
    });
    const inventory = createInventory({ items: ownItems });
    return renderApp({ server, access, inventory, initialRoute });
  }

  function renderMemberDrawer() {
    const params = { drawerId: getDrawerId('A1', organizerId) };
    return renderHousehold({
      memberItem: NUT,
      initialRoute: { name: 'Drawer', params },
    });
  }

  test('gives an entered item to the owner of the organizer', async () => {
    const { server } = await renderMemberDrawer();

    await submitEntry('Washer');

    await waitFor(() =>
      expect(
        server.listDocuments(`inventories/${ownerId}/items`),
      ).toContainEqual(expect.objectContaining({ name: 'Washer' })),
    );
  });

  test('copies an item to an organizer of another owner', async () => {
    const { user, server } = await renderMemberDrawer();

    await pressButtons(user, ...copyButtonNames);

    await expectServerStock(server, [['Nut', 'B1', 10]]);
  });

  test('uploads the photo of a copied item for the new owner', async () => {
    const { user, server, services } = await renderMemberDrawer();
    servePhoto(services, photoUrl);

    await pressButtons(user, ...copyButtonNames);

    await waitFor(() => expect(services.files.upload).toHaveBeenCalledTimes(2));
    const [copy] = listServerRecords(server, 'itemPhotos');
    expect(services.files.upload.mock.lastCall[1].url).toContain(
      `${copy.url}/full?ownerId=${TEST_ACCOUNT.id}`,
    );
  });

  test('moves the Unsorted items of the chosen owner', async () => {
    const { user } = await renderHousehold({
      memberItem: { name: 'Nut', stock: { Unsorted: 1 } },
      ownItems: [{ name: 'Bolt', stock: { Unsorted: 1 } }],
      initialRoute: { name: 'Unsorted' },
    });

    await pressButtons(user, 'Move to a drawer', /^Sam’s items/, /^A2\b/);

    expect(await screen.findByText('Moved Nut to A2')).toBeOnTheScreen();
  });

  test('names the other member in the history of an item', async () => {
    const { user } = await renderMemberDrawer();

    await pressButtons(user, 'Nut');

    expect(await screen.findByText('Sam added 10 to A1')).toBeOnTheScreen();
  });
});

describe('for a guest', () => {
  function renderSharedDrawer() {
    return renderGuestApp({
      inventory: createInventory({ items: [NUT] }),
      initialRoute: DRAWER_ROUTE,
    });
  }

  test('lists the items without editing controls', async () => {
    await renderSharedDrawer();

    expect(getButton('Nut')).toBeOnTheScreen();
    expect(
      screen.queryByLabelText(/New item name|Increase|Add item|Drawer menu/),
    ).toBeNull();
  });

  test('explains that the drawer is unavailable when the share is revoked', async () => {
    const { server } = await renderSharedDrawer();

    await act(() => setAccess(server, TEST_ACCOUNT.id, { shares: [] }));

    expect(
      await screen.findByText('This drawer is not available'),
    ).toBeOnTheScreen();
  });
});
