import { createHash } from 'node:crypto';
import { findProduct } from '#domain/products';
import { findTokenUserId } from './billing-accounts.js';
import { createInvalidPurchaseError } from './purchase-errors.js';
import {
  computeEntitlement,
  isOutdated,
  mergeSubscription,
} from './subscription-state.js';

// A Play purchase token can be too long for a document id.
function getSubscriptionReference(firestore, storeId, subscriptionId) {
  const digest = createHash('sha256').update(subscriptionId).digest('hex');
  return firestore.doc(`subscriptions/${storeId}-${digest}`);
}

function updateEntitlement({ firestore, getNow }, userId) {
  const reference = firestore.doc(`entitlements/${userId}`);
  const query = firestore
    .collection('subscriptions')
    .where('userId', '==', userId);
  return firestore.runTransaction(async transaction => {
    const { docs } = await transaction.get(query);
    const entitlement = computeEntitlement(
      docs.map(snapshot => snapshot.data()),
      getNow(),
    );
    if (entitlement) {
      transaction.set(reference, entitlement);
    } else {
      transaction.delete(reference);
    }
  });
}

/**
 * A subscription belongs to the account that last paid for it. One without an
 * account token, such as a family member's, belongs to the first claimant.
 */
function saveSubscription(reference, state, { purchaserId, claimantId }) {
  return reference.firestore.runTransaction(async transaction => {
    const stored = (await transaction.get(reference)).data();
    const previousUserId = stored?.userId ?? null;
    const subscription = isOutdated(state, stored)
      ? { ...stored, userId: previousUserId ?? purchaserId ?? claimantId }
      : {
          ...mergeSubscription(state, stored),
          userId: purchaserId ?? previousUserId ?? claimantId,
        };
    transaction.set(reference, subscription);
    return { userId: subscription.userId, previousUserId };
  });
}

/** Play keeps reporting a replaced token as active. Returns its user id. */
async function markReplaced(reference) {
  await reference.set(
    { isReplaced: true, periodStartedAt: 0 },
    { merge: true },
  );
  return (await reference.get()).get('userId') ?? null;
}

/**
 * Stores a subscription that its store has verified, updates the entitlements
 * that depend on it, and returns the id of the user it belongs to, or null.
 */
export async function recordSubscription(
  dependencies,
  { storeId, subscription, claimantId = null },
) {
  const { firestore, billingStores } = dependencies;
  const {
    subscriptionId,
    replacedSubscriptionId,
    accountToken,
    needsAcknowledgement,
    ...state
  } = subscription;
  if (!findProduct(state.productId)) {
    throw createInvalidPurchaseError(`Unknown productId ${state.productId}`);
  }

  const { userId, previousUserId } = await saveSubscription(
    getSubscriptionReference(firestore, storeId, subscriptionId),
    { ...state, storeId },
    {
      purchaserId: await findTokenUserId(dependencies, accountToken),
      claimantId,
    },
  );
  const replacedUserId =
    replacedSubscriptionId &&
    (await markReplaced(
      getSubscriptionReference(firestore, storeId, replacedSubscriptionId),
    ));

  const affectedUserIds = [userId, previousUserId, replacedUserId].filter(
    Boolean,
  );
  for (const affectedUserId of new Set(affectedUserIds)) {
    await updateEntitlement(dependencies, affectedUserId);
  }
  // Play refunds an unacknowledged purchase, which is right while nobody has received it.
  if (needsAcknowledgement && userId) {
    await billingStores[storeId].acknowledgeSubscription(subscription);
  }
  return userId;
}
