import { waitFor } from '@testing-library/react-native';
import { getDrawerAddress } from '#domain/layout';
import { isActive } from '#domain/records';
import { TEST_ACCOUNT } from './fake-auth.js';
import { ORGANIZER_ID } from './factories.js';
import { createMemoryServer } from './memory-server.js';
import { renderApp } from './render-app.js';
import { seedAccount } from './server-accounts.js';

const INVENTORY_PATH = `inventories/${TEST_ACCOUNT.id}`;

export function listServerRecords(server, table) {
  return server.listDocuments(`${INVENTORY_PATH}/${table}`).filter(isActive);
}

function listServerStock(server) {
  function getAddress(drawerId) {
    return drawerId
      ? getDrawerAddress(
          server.getDocument(`${INVENTORY_PATH}/drawers/${drawerId}`),
        )
      : 'Unsorted';
  }
  return listServerRecords(server, 'items').flatMap(({ id, name }) =>
    listServerRecords(server, 'placements')
      .filter(({ itemId }) => itemId === id)
      .map(({ drawerId, quantity }) => [name, getAddress(drawerId), quantity]),
  );
}

/** Waits until the server holds exactly `expectedRows`, each `[name, address, quantity]`. */
export function expectServerStock(server, expectedRows) {
  return waitFor(() =>
    expect(listServerStock(server).sort()).toEqual([...expectedRows].sort()),
  );
}

/** Renders the app for a guest of the first organizer of `inventory`. */
export async function renderGuestApp({ inventory, initialRoute }) {
  const ownerId = 'other-owner';
  const server = createMemoryServer();
  await seedAccount(server, ownerId, { inventory });
  const shares = [{ shareId: 'share-1', ownerId, organizerId: ORGANIZER_ID }];
  return renderApp({ server, initialRoute, access: { shares } });
}
