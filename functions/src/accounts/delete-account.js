import { deleteBillingData } from '../billing/billing-accounts.js';
import { requireSecondFactor } from '../common/caller.js';
import { eraseInventoryMedia } from '../photos/erase-media.js';
import { removeUserFromSharing } from '../sharing/remove-user.js';
import { deleteAuthUser } from './auth-user.js';
import { requireRecentPassword } from './password-claim.js';
import { getSecondFactorReference } from './second-factor.js';

async function deleteUserData(dependencies, userId) {
  const { firestore } = dependencies;
  await removeUserFromSharing(dependencies, { userId });
  await eraseInventoryMedia(dependencies, userId);
  await deleteBillingData(dependencies, userId);
  await firestore.recursiveDelete(firestore.doc(`inventories/${userId}`));
  await firestore.recursiveDelete(firestore.doc(`users/${userId}`));
  await firestore.doc(`searchUsage/${userId}`).delete();
}

/**
 * Every step is idempotent. The second factor protects the data until it is
 * deleted, and the Auth user is deleted last, so that a retry can sign in.
 */
export async function eraseAccount(dependencies, userId) {
  const { auth, firestore } = dependencies;
  await deleteUserData(dependencies, userId);
  await firestore
    .batch()
    .delete(firestore.doc(`access/${userId}`))
    .delete(getSecondFactorReference(firestore, userId))
    .commit();
  // The user's devices could write until the access document was deleted.
  await deleteUserData(dependencies, userId);
  await deleteAuthUser(auth, userId);
}

export async function deleteAccount(dependencies, caller) {
  requireSecondFactor(caller);
  requireRecentPassword(caller.token, dependencies.getNow());
  await eraseAccount(dependencies, caller.userId);
  return {};
}
