import { addMonths } from 'date-fns/addMonths';
import { v4 as createUuid } from 'uuid';
import { findProduct, PRODUCTS } from '#domain/products';
import { createEmitter } from '../emitter.js';

const SUBSCRIPTION_KEY = 'subscription';
const MONTH_COUNTS = { month: 1, year: 12 };
const PRICES = {
  standard: { month: 2.99, year: 24.99 },
  pro: { month: 5.99, year: 49.99 },
};

function createOffer(product) {
  const price = PRICES[product.plan][product.period];
  return {
    ...product,
    price,
    displayPrice: `$${price}`,
    isFamilyShareable: product.plan === 'pro',
  };
}

/**
 * A store that sells every plan without payment. Its receipts are unsigned
 * JSON, which only the verifier of the dev functions accepts.
 * `confirmPurchase(offer)` resolves with 'purchased', 'pending', 'declined' or 'cancelled'.
 */
export function createFakeBilling({
  storage,
  confirmPurchase = async () => 'purchased',
}) {
  const purchases = createEmitter();
  let pendingRequest = null;

  function getPurchase() {
    const receipt = storage.getString(SUBSCRIPTION_KEY);
    return receipt ? { ...JSON.parse(receipt), receipt } : null;
  }

  function saveSubscription({ productId, accountToken, expiresAt }) {
    const previous = getPurchase();
    const subscriptionId =
      previous?.accountToken === accountToken
        ? previous.subscriptionId
        : createUuid();
    storage.set(
      SUBSCRIPTION_KEY,
      JSON.stringify({ subscriptionId, productId, accountToken, expiresAt }),
    );
    return getPurchase();
  }

  function completePurchase(request) {
    const { period } = findProduct(request.productId);
    const expiresAt = addMonths(Date.now(), MONTH_COUNTS[period]).getTime();
    return saveSubscription({ ...request, expiresAt });
  }

  function listActivePurchases() {
    const purchase = getPurchase();
    return purchase?.expiresAt > Date.now() ? [purchase] : [];
  }

  return {
    storeId: 'test-store',
    getOffers: async () => PRODUCTS.map(createOffer),
    async purchasePlan(request) {
      const status = await confirmPurchase(
        createOffer(findProduct(request.productId)),
      );
      if (status === 'declined') {
        const error = new Error(
          `Payment for productId ${request.productId} was declined`,
        );
        throw Object.assign(error, { code: 'store-error' });
      }
      pendingRequest = status === 'pending' ? request : null;
      return status === 'purchased'
        ? { status, purchase: completePurchase(request) }
        : { status };
    },
    restorePurchases: async () => listActivePurchases(),
    getCurrentEntitlement: async () => listActivePurchases()[0] ?? null,
    finishPurchase: async () => {},
    subscribeToPurchases: purchases.subscribe,
    /** Ends the subscription at once, in place of the store's settings page. */
    async openSubscriptionSettings() {
      for (const purchase of listActivePurchases()) {
        purchases.emit(
          saveSubscription({ ...purchase, expiresAt: Date.now() - 1 }),
        );
      }
    },
    approvePendingPurchase: () =>
      purchases.emit(completePurchase(pendingRequest)),
  };
}
