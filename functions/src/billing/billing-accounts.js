import { v4 as createUuid, validate as isUuid } from 'uuid';

// The stores receive a random token in place of the user id: Apple requires a
// UUID, and Google forbids personal data.
const getAccounts = firestore => firestore.collection('billingAccounts');

export async function ensureAccountToken({ firestore }, userId) {
  const accounts = getAccounts(firestore);
  const { docs } = await accounts.where('userId', '==', userId).limit(1).get();
  if (docs.length > 0) {
    return docs[0].id;
  }
  const accountToken = createUuid();
  await accounts.doc(accountToken).create({ userId });
  return accountToken;
}

export async function findTokenUserId({ firestore }, accountToken) {
  if (!isUuid(accountToken)) {
    return null;
  }
  const snapshot = await getAccounts(firestore)
    .doc(accountToken.toLowerCase())
    .get();
  return snapshot.get('userId') ?? null;
}

/**
 * Unbinds the user's subscriptions, so that another account can restore them.
 * Their state stays, or a receipt from before a refund would be valid again.
 */
export async function deleteBillingData({ firestore }, userId) {
  const [accounts, subscriptions] = await Promise.all(
    [getAccounts(firestore), firestore.collection('subscriptions')].map(
      collection => collection.where('userId', '==', userId).get(),
    ),
  );
  const batch = firestore.batch();
  accounts.forEach(({ ref }) => batch.delete(ref));
  subscriptions.forEach(({ ref }) => batch.update(ref, { userId: null }));
  await batch.delete(firestore.doc(`entitlements/${userId}`)).commit();
}
