import { Filter } from 'firebase-admin/firestore';
import { removeMembership } from './households.js';
import { deleteShares } from './shares.js';

/**
 * Deletes the memberships, invitations and shares that the user gave or received,
 * and the household that they own. Safe to repeat.
 */
export async function removeUserFromSharing(dependencies, { userId }) {
  const { firestore } = dependencies;
  const filter = Filter.or(
    Filter.where('ownerId', '==', userId),
    Filter.where('userId', '==', userId),
  );

  const memberships = await firestore
    .collection('memberships')
    .where(filter)
    .get();
  for (const { id } of memberships.docs) {
    await removeMembership(dependencies, { userId }, { membershipId: id });
  }
  await deleteShares(
    dependencies,
    firestore.collection('shares').where(filter),
  );
}
