import { isPaidPlan } from '#domain/plans';
import { findProduct } from '#domain/products';

function callBilling({ backend, billing }, action, data) {
  return backend.callFunction('billing', {
    action,
    storeId: billing.storeId,
    ...data,
  });
}

/**
 * Has the server verify `purchase`, and returns `{ plan, belongsToOtherAccount }`.
 * The store delivers a purchase again until it is finished, so that comes last.
 */
export async function submitPurchase(services, purchase) {
  const result = await callBilling(services, 'verifyPurchase', {
    receipt: purchase.receipt,
  });
  await services.billing.finishPurchase(purchase);
  return result;
}

export function isRejectedPurchase(error) {
  return error.code === 'functions/invalid-argument';
}

async function confirmPayment(services, purchase, productId) {
  try {
    const { plan, belongsToOtherAccount } = await submitPurchase(
      services,
      purchase,
    );
    if (belongsToOtherAccount) {
      return 'other-account';
    }
    const isActive =
      purchase.productId === productId && plan === findProduct(productId).plan;
    if (isActive) {
      return 'purchased';
    }
    return isPaidPlan(plan) ? 'deferred' : 'unconfirmed';
  } catch (error) {
    if (isRejectedPurchase(error)) {
      throw error;
    }
    // The user has paid. The store's notification or startPurchaseUpdates completes it.
    return 'unconfirmed';
  }
}

/** Returns 'purchased', 'deferred', 'pending', 'unconfirmed', 'cancelled' or 'other-account'. */
export async function buyProduct(services, productId) {
  const { accountToken } = await callBilling(services, 'preparePurchase');
  const { status, purchase } = await services.billing.purchasePlan({
    productId,
    accountToken,
  });
  return status === 'purchased'
    ? confirmPayment(services, purchase, productId)
    : status;
}

/** Returns 'restored', 'other-account' or 'nothing-to-restore'. */
export async function restoreSubscription(services) {
  const purchases = await services.billing.restorePurchases();
  const results = await Promise.all(
    purchases.map(purchase => submitPurchase(services, purchase)),
  );
  if (
    results.some(
      ({ plan, belongsToOtherAccount }) =>
        isPaidPlan(plan) && !belongsToOtherAccount,
    )
  ) {
    return 'restored';
  }
  return results.some(result => result.belongsToOtherAccount)
    ? 'other-account'
    : 'nothing-to-restore';
}
