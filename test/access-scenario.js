import { createDelete } from '#domain/changes';
import {
  commitAs,
  createTestUser,
  firestore,
  seedOrganizer,
} from './emulator.js';
import {
  addMember,
  addShare,
  callSharing,
  inviteMember,
} from './emulator-sharing.js';

export const HOUSEHOLD_ACTORS = ['member', 'owner'];
export const VERIFIED_OUTSIDERS = [
  'stranger',
  'invited',
  'guest',
  'removedMember',
];
export const SIGNED_IN_ACTORS = [
  ...VERIFIED_OUTSIDERS,
  'unverified',
  ...HOUSEHOLD_ACTORS,
];
export const PASSWORD_ONLY_ACTORS = [
  'memberWithoutSecondFactor',
  'ownerWithoutSecondFactor',
];

/** Turns two-factor on and returns `user` with a token that has passed it. */
async function enrollSecondFactor(user) {
  const secondFactorId = `second-factor-${user.userId}`;
  await firestore.doc(`access/${user.userId}`).update({ secondFactorId });
  await firestore
    .doc(`secondFactors/${user.userId}`)
    .set({ email: user.email });
  return { ...user, token: { ...user.token, secondFactorId } };
}

/** Creates one owner's organizer and an actor for every relation to it. */
export async function createAccessScenario() {
  const [owner, member, removedMember, guest, invited, stranger] =
    await Promise.all(
      Array.from({ length: 6 }, () => createTestUser({ plan: 'pro' })),
    );
  const { organizerId, drawerIds, itemId } = await seedOrganizer(owner);
  const { organizerId: deletedOrganizerId } = await seedOrganizer(owner);
  await commitAs(owner, [createDelete('organizers', deletedOrganizerId)]);

  const membershipId = await addMember(owner, member);
  await callSharing(owner, 'removeMembership', {
    membershipId: await addMember(owner, removedMember),
  });
  const invitationId = await inviteMember(owner, invited);
  const shareId = await addShare(owner, organizerId, guest);

  const unverified = await createTestUser({ isEmailVerified: false });
  const unverifiedInvitationId = await inviteMember(owner, unverified);
  await addShare(owner, organizerId, unverified);
  await callSharing(unverified, 'claimInvitations');

  return {
    ownerId: owner.userId,
    organizerId,
    deletedOrganizerId,
    drawerId: drawerIds[0],
    itemId,
    membershipId,
    invitationId,
    unverifiedInvitationId,
    shareId,
    actors: {
      signedOut: null,
      stranger,
      invited,
      unverified,
      guest,
      removedMember,
      memberWithoutSecondFactor: member,
      ownerWithoutSecondFactor: owner,
      member: await enrollSecondFactor(member),
      owner: await enrollSecondFactor(owner),
    },
  };
}
