import { deleteBillingData } from '../billing/billing-accounts.js';
import { requireSecondFactor } from '../common/caller.js';
import { eraseInventoryMedia } from '../photos/erase-media.js';
import { removeUserFromSharing } from '../sharing/remove-user.js';
import { requireRecentPassword } from './password-claim.js';
import { getSecondFactorReference } from './second-factor.js';

async function deleteAuthUser(auth, userId) {
  try {
    await auth.deleteUser(userId);
  } catch (error) {
    if (error.code !== 'auth/user-not-found') {
      throw error;
    }
  }
}

/**
 * Every step is idempotent. Other users lose access first, so they cannot write
 * again; the second factor and the Auth user go last, so a retry can sign in.
 */
export async function deleteAccount(dependencies, caller) {
  const { auth, firestore, getNow } = dependencies;
  const { userId } = caller;
  requireSecondFactor(caller);
  requireRecentPassword(caller.token, getNow());

  await removeUserFromSharing(dependencies, caller);
  await eraseInventoryMedia(dependencies, userId);
  await deleteBillingData(dependencies, userId);
  await firestore.recursiveDelete(firestore.doc(`inventories/${userId}`));
  await firestore.recursiveDelete(firestore.doc(`users/${userId}`));
  await firestore
    .batch()
    .delete(firestore.doc(`searchUsage/${userId}`))
    .delete(firestore.doc(`access/${userId}`))
    .delete(getSecondFactorReference(firestore, userId))
    .commit();
  await deleteAuthUser(auth, userId);
  return {};
}
