import { seedAccount, seedInventory } from '../../../dev/seed/seed-account.js';
import {
  TEST_PASSWORD,
  WORKSHOP_INVENTORY,
} from '../../../dev/seed/test-logins.js';
import { createTestEmail, firestore } from '../../../test/emulator.js';

function seedUser(plan) {
  return seedAccount({
    email: createTestEmail(),
    password: TEST_PASSWORD,
    displayName: 'Test User',
    plan,
  });
}

test('commits the workshop to a Pro account', async () => {
  const user = await seedUser('pro');

  await seedInventory(user, WORKSHOP_INVENTORY);

  const items = await firestore
    .collection(`inventories/${user.userId}/items`)
    .get();
  expect(items.size).toBe(145);
});

test('reports a refusal of the server', async () => {
  const user = await seedUser('free');

  await expect(seedInventory(user, WORKSHOP_INVENTORY)).rejects.toThrow(
    'organizer-limit',
  );
});
