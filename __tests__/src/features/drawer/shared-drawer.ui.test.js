import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { getButton, pressButtons } from '../../../../test/buttons.js';
import {
  expectServerStock,
  listServerRecords,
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

const getEntryField = () => screen.getByLabelText('New item name');

async function submitEntry(text) {
  await fireEvent.changeText(getEntryField(), text);
  await fireEvent(getEntryField(), 'submitEditing');
}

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
