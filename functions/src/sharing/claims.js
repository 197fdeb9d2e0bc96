// An invitation or share is addressed to an email. Claiming binds it to the user
// who has verified that address, and lists it in their access document.

import { updateAccess } from './access-writes.js';

async function claimInvitation({ firestore, transaction }, snapshot, profile) {
  const { id: membershipId, inviter } = snapshot.data();
  await updateAccess({ firestore, transaction }, [profile.id], access => ({
    invitations: [...access.invitations, { membershipId, inviter }],
  }));
  transaction.update(snapshot.ref, { userId: profile.id });
}

async function claimShare({ firestore, transaction }, snapshot, profile) {
  const { id: shareId, ownerId, ownerName, organizerId } = snapshot.data();
  await updateAccess({ firestore, transaction }, [profile.id], access => ({
    shares: [...access.shares, { shareId, ownerId, organizerId }],
    displayNames: { ...access.displayNames, [ownerId]: ownerName },
  }));
  transaction.update(snapshot.ref, {
    userId: profile.id,
    status: 'accepted',
  });
}

const CLAIMABLE_COLLECTIONS = [
  { collectionId: 'memberships', status: 'invited', claim: claimInvitation },
  { collectionId: 'shares', status: 'pending', claim: claimShare },
];

async function claimForUser(firestore, { userId, email }) {
  for (const { collectionId, status, claim } of CLAIMABLE_COLLECTIONS) {
    const isClaimable = snapshot =>
      snapshot.get('status') === status && snapshot.get('userId') === null;
    const { docs } = await firestore
      .collection(collectionId)
      .where('email', '==', email)
      .where('userId', '==', null)
      .get();
    for (const { ref } of docs.filter(isClaimable)) {
      await firestore.runTransaction(async transaction => {
        const [snapshot, profile] = await transaction.getAll(
          ref,
          firestore.doc(`users/${userId}`),
        );
        if (isClaimable(snapshot) && profile.exists) {
          await claim({ firestore, transaction }, snapshot, profile);
        }
      });
    }
  }
}

export async function claimForExistingUser({ auth, firestore }, email) {
  const {
    users: [user],
  } = await auth.getUsers([{ email }]);
  if (user?.emailVerified) {
    await claimForUser(firestore, { userId: user.uid, email });
  }
}

export async function claimInvitations({ firestore }, caller) {
  if (caller.isEmailVerified) {
    await claimForUser(firestore, caller);
  }
}
