import pick from 'lodash/pick.js';

/** Keeps a name only while the user can see that person's inventory. */
function pruneDisplayNames(access) {
  const shareOwnerIds = access.shares.map(share => share.ownerId);
  return {
    ...access,
    displayNames: pick(access.displayNames, access.ownerIds, shareOwnerIds),
  };
}

/**
 * Merges `getChangedFields(access, userId)` into each user's access document. It
 * reads and then writes, so call it between the reads and writes of `transaction`.
 */
export async function updateAccess(
  { firestore, transaction },
  userIds,
  getChangedFields,
) {
  const snapshots = await Promise.all(
    userIds.map(userId => transaction.get(firestore.doc(`access/${userId}`))),
  );
  for (const snapshot of snapshots.filter(({ exists }) => exists)) {
    const access = snapshot.data();
    const changedFields = getChangedFields(access, snapshot.id);
    transaction.set(
      snapshot.ref,
      pruneDisplayNames({ ...access, ...changedFields }),
    );
  }
}
