import { createUserError } from '../common/user-error.js';
import { updateAccess } from './access-writes.js';
import {
  getHousehold,
  readMemberships,
  removeMembership,
} from './households.js';

function createNotInvitedError(membershipId) {
  return createUserError(
    'not-found',
    `Membership ${membershipId} is not an invitation of the caller`,
    'This invitation is no longer open.',
  );
}

function createInHouseholdError() {
  return createUserError(
    'failed-precondition',
    'The caller has a householdId',
    'Leave your current household before joining another.',
  );
}

/** Someone who only sent invitations owns a household without members, which ends here. */
async function endEmptyHousehold(dependencies, caller) {
  const { household } = await getHousehold(dependencies, caller);
  const members = household?.members.filter(
    ({ status }) => status === 'active',
  );
  if (members?.length === 1) {
    await removeMembership(dependencies, caller, {
      membershipId: members[0].id,
    });
  }
}

async function activateMembership(
  { firestore, transaction },
  caller,
  membershipId,
) {
  const [invitation, profile] = await transaction.getAll(
    firestore.doc(`memberships/${membershipId}`),
    firestore.doc(`users/${caller.userId}`),
  );
  if (invitation.get('userId') !== caller.userId) {
    throw createNotInvitedError(membershipId);
  }
  if (profile.get('householdId')) {
    throw createInHouseholdError();
  }

  const householdId = invitation.get('householdId');
  const displayName = profile.get('displayName');
  const memberships = await readMemberships(
    { firestore, transaction },
    householdId,
  );
  const displayNames = Object.fromEntries([
    ...memberships
      .filter(({ status }) => status === 'active')
      .map(member => [member.userId, member.displayName]),
    [caller.userId, displayName],
  ]);
  const ownerIds = Object.keys(displayNames);

  await updateAccess({ firestore, transaction }, ownerIds, access => ({
    ownerIds,
    displayNames: { ...access.displayNames, ...displayNames },
    invitations: access.invitations.filter(
      other => other.membershipId !== membershipId,
    ),
  }));
  transaction.update(invitation.ref, { status: 'active', displayName });
  transaction.update(profile.ref, { householdId });
}

export async function acceptInvitation(dependencies, caller, { membershipId }) {
  const { firestore } = dependencies;
  const { invitations } = caller.access;
  if (
    !invitations.some(invitation => invitation.membershipId === membershipId)
  ) {
    throw createNotInvitedError(membershipId);
  }
  await endEmptyHousehold(dependencies, caller);
  await firestore.runTransaction(transaction =>
    activateMembership({ firestore, transaction }, caller, membershipId),
  );
}
