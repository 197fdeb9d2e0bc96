import { createSharingFunctions } from '../functions/src/sharing/functions.js';
import { callAs, createTestDependencies, readDocument } from './emulator.js';

export const dependencies = createTestDependencies();
const sharingFunctions = createSharingFunctions(dependencies);

export function callSharing(user, action, input) {
  return callAs(sharingFunctions.sharing, user, { action, ...input });
}

export function readAccess({ userId }) {
  return readDocument(`access/${userId}`);
}

/** Invites `email` and returns the membership id. */
export async function inviteMember(owner, { email }) {
  await callSharing(owner, 'inviteMember', { email });
  const { household } = await callSharing(owner, 'getHousehold');
  return household.members.find(member => member.email === email).id;
}

/** Invites `member`, accepts as them and returns the membership id. */
export async function addMember(owner, member) {
  const membershipId = await inviteMember(owner, member);
  await callSharing(member, 'acceptInvitation', { membershipId });
  return membershipId;
}

/** Shares the organizer with `email` and returns the share id. */
export async function addShare(owner, organizerId, { email }) {
  await callSharing(owner, 'shareOrganizer', { organizerId, email });
  const { shares } = await callSharing(owner, 'listShares', { organizerId });
  return shares.find(share => share.email === email).id;
}
