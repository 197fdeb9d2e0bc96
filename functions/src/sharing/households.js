import compact from 'lodash/compact.js';
import orderBy from 'lodash/orderBy.js';
import { createUserError } from '../common/user-error.js';
import { updateAccess } from './access-writes.js';

export async function readMemberships({ firestore, transaction }, householdId) {
  const { docs } = await transaction.get(
    firestore.collection('memberships').where('householdId', '==', householdId),
  );
  return docs.map(snapshot => snapshot.data());
}

/** An invitation does not reveal whether its address has an account. */
function createMemberSummary({ id, userId, email, displayName, role, status }) {
  return {
    id,
    userId: status === 'active' ? userId : null,
    email,
    displayName,
    role,
    status,
  };
}

async function readHousehold({ firestore, transaction }, userId) {
  const profile = await transaction.get(firestore.doc(`users/${userId}`));
  const householdId = profile.get('householdId');
  if (!householdId) {
    return null;
  }
  const household = await transaction.get(
    firestore.doc(`households/${householdId}`),
  );
  const memberships = await readMemberships(
    { firestore, transaction },
    householdId,
  );
  const sortedMemberships = orderBy(
    memberships,
    ['role', 'createdAt'],
    ['desc', 'asc'],
  );
  return {
    ...household.data(),
    members: sortedMemberships.map(createMemberSummary),
  };
}

export async function getHousehold({ firestore }, caller) {
  const household = await firestore.runTransaction(
    transaction => readHousehold({ firestore, transaction }, caller.userId),
    { readOnly: true },
  );
  return { household };
}

/** Deletes `membership`, and the whole household when it is the owner's. */
async function deleteMembership({ firestore, transaction }, membership) {
  const { householdId } = membership;
  const memberships = await readMemberships(
    { firestore, transaction },
    householdId,
  );
  const deletedMemberships =
    membership.role === 'owner' ? memberships : [membership];
  const deletedIds = deletedMemberships.map(({ id }) => id);
  const removedUserIds = deletedMemberships
    .filter(({ status }) => status === 'active')
    .map(({ userId }) => userId);

  await updateAccess(
    { firestore, transaction },
    compact(memberships.map(({ userId }) => userId)),
    (access, userId) => ({
      ownerIds: removedUserIds.includes(userId)
        ? [userId]
        : access.ownerIds.filter(ownerId => !removedUserIds.includes(ownerId)),
      invitations: access.invitations.filter(
        ({ membershipId }) => !deletedIds.includes(membershipId),
      ),
    }),
  );
  for (const id of deletedIds) {
    transaction.delete(firestore.doc(`memberships/${id}`));
  }
  for (const userId of removedUserIds) {
    transaction.update(firestore.doc(`users/${userId}`), { householdId: null });
  }
  if (membership.role === 'owner') {
    transaction.delete(firestore.doc(`households/${householdId}`));
  }
}

/** Declines or cancels an invitation, leaves, or removes a member. Safe to repeat. */
export async function removeMembership(
  { firestore },
  caller,
  { membershipId },
) {
  await firestore.runTransaction(async transaction => {
    const snapshot = await transaction.get(
      firestore.doc(`memberships/${membershipId}`),
    );
    if (!snapshot.exists) {
      return;
    }
    const membership = snapshot.data();
    if (![membership.userId, membership.ownerId].includes(caller.userId)) {
      throw createUserError(
        'permission-denied',
        `The caller is neither the user nor the household owner of membership ${membershipId}`,
        'Only the household’s owner can remove people.',
      );
    }
    await deleteMembership({ firestore, transaction }, membership);
  });
}
