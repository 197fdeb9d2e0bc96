import { removeUserFromSharing } from '../../../../functions/src/sharing/remove-user.js';
import {
  createTestEmail,
  createTestUser,
  readDocument,
  seedOrganizer,
} from '../../../../test/emulator.js';
import {
  addShare,
  callSharing,
  dependencies,
  readAccess,
} from '../../../../test/emulator-sharing.js';

let owner;
let organizerId;

async function readShareIds(user) {
  const { shares } = await readAccess(user);
  return shares.map(({ shareId }) => shareId);
}

beforeEach(async () => {
  owner = await createTestUser({ displayName: 'Olivia' });
  ({ organizerId } = await seedOrganizer(owner));
});

describe('a share with a verified user', () => {
  let guest;
  let shareId;

  beforeEach(async () => {
    guest = await createTestUser();
    shareId = await addShare(owner, organizerId, guest);
  });

  test('grants that organizer at once, and not the inventory', async () => {
    expect(await readAccess(guest)).toMatchObject({
      ownerIds: [guest.userId],
      shares: [{ shareId, ownerId: owner.userId, organizerId }],
      displayNames: { [owner.userId]: 'Olivia' },
    });
  });

  test('cannot be created twice', async () => {
    await expect(addShare(owner, organizerId, guest)).rejects.toMatchObject({
      code: 'already-exists',
    });
  });

  test('ends when the owner revokes it', async () => {
    await callSharing(owner, 'revokeShare', { shareId });

    expect(await readShareIds(guest)).toEqual([]);
  });

  test('leaves the owner’s list when the guest leaves', async () => {
    await callSharing(guest, 'revokeShare', { shareId });

    expect(await callSharing(owner, 'listShares', { organizerId })).toEqual({
      shares: [],
    });
  });

  test('can be created again after it was revoked', async () => {
    await callSharing(owner, 'revokeShare', { shareId });

    const newShareId = await addShare(owner, organizerId, guest);

    expect(await readShareIds(guest)).toEqual([newShareId]);
  });

  test('is deleted with the guest’s account', async () => {
    await removeUserFromSharing(dependencies, guest);

    expect(await readDocument(`shares/${shareId}`)).toBeUndefined();
  });

  test('ends with the owner’s account', async () => {
    await removeUserFromSharing(dependencies, owner);

    expect(await readShareIds(guest)).toEqual([]);
  });
});

describe('a share with an address that has no account', () => {
  let email;
  let shareId;

  beforeEach(async () => {
    email = createTestEmail();
    shareId = await addShare(owner, organizerId, { email });
  });

  test('is claimed once after that address is verified', async () => {
    const guest = await createTestUser({ email });

    await callSharing(guest, 'claimInvitations');
    await callSharing(guest, 'claimInvitations');

    expect(await readShareIds(guest)).toEqual([shareId]);
  });

  test('is not claimed by an unverified address', async () => {
    const guest = await createTestUser({ email, isEmailVerified: false });

    await callSharing(guest, 'claimInvitations');

    expect(await readShareIds(guest)).toEqual([]);
  });

  test('is not claimed after it was revoked', async () => {
    await callSharing(owner, 'revokeShare', { shareId });
    const guest = await createTestUser({ email });

    await callSharing(guest, 'claimInvitations');

    expect(await readShareIds(guest)).toEqual([]);
  });
});
