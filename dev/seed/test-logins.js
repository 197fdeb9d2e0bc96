import { auth } from '../emulator-admin.js';
import { BENCH_CABINET } from './organizers/bench-cabinet.js';
import { DESK_DRAWER } from './organizers/desk-drawer.js';
import { FIRST_AID } from './organizers/first-aid.js';
import { SEWING_BOX } from './organizers/sewing-box.js';
import { seedAccount, seedInventory } from './seed-account.js';

export const TEST_PASSWORD = 'drawerdex';

export const WORKSHOP_INVENTORY = {
  organizers: [BENCH_CABINET, DESK_DRAWER, FIRST_AID, SEWING_BOX],
};

export const TEST_LOGINS = [
  {
    email: 'pro@drawerdex.test',
    displayName: 'Priya Raman',
    plan: 'pro',
    inventory: WORKSHOP_INVENTORY,
    description: 'Pro plan, a full workshop',
  },
  {
    email: 'standard@drawerdex.test',
    displayName: 'Sam Okafor',
    plan: 'standard',
    inventory: { organizers: [SEWING_BOX] },
    description: 'Standard plan, one organizer',
  },
  {
    email: 'free@drawerdex.test',
    displayName: 'Frida Lund',
    plan: 'free',
    inventory: { organizers: [] },
    description: 'Free plan, empty',
  },
];

async function findUser(email) {
  const { users } = await auth.getUsers([{ email }]);
  return users[0];
}

async function seedTestLogin(login) {
  try {
    const user = await seedAccount({ ...login, password: TEST_PASSWORD });
    await seedInventory(user, login.inventory);
  } catch (error) {
    // The next start would otherwise skip the incomplete account.
    const user = await findUser(login.email);
    if (user) {
      await auth.deleteUser(user.uid);
    }
    throw error;
  }
}

/** Creates the missing test logins. An existing one keeps its data. */
export async function seedTestLogins() {
  for (const login of TEST_LOGINS) {
    if (!(await findUser(login.email))) {
      await seedTestLogin(login);
    }
  }
}
