import { createMemoryServer } from './memory-server.js';
import { seedAccount } from './server-accounts.js';
import { createSimulatedDevice } from './simulated-device.js';

export const OWNER_ID = 'owner';
export const MEMBER_ID = 'member';

/**
 * Returns the synced, disconnected phones of an owner and a household member.
 * Every reading of the shared clock advances it, so no two edits tie.
 */
export async function createHouseholdDevices({
  inventory,
  memberInventory,
  memberClockSkewMs = 0,
}) {
  let now = Date.UTC(2027, 0, 1);
  let clockSkewMs = memberClockSkewMs;
  const getNow = () => (now += 1000);
  const server = createMemoryServer({ getNow });
  const access = { ownerIds: [OWNER_ID, MEMBER_ID] };
  await seedAccount(server, OWNER_ID, { access, inventory });
  await seedAccount(server, MEMBER_ID, { access, inventory: memberInventory });
  return {
    server,
    advanceTime(durationMs) {
      now += durationMs;
    },
    setMemberClockSkew(skewMs) {
      clockSkewMs = skewMs;
    },
    owner: await createSimulatedDevice({
      server,
      userId: OWNER_ID,
      getDeviceTime: getNow,
    }),
    member: await createSimulatedDevice({
      server,
      userId: MEMBER_ID,
      getDeviceTime: () => getNow() + clockSkewMs,
    }),
  };
}
