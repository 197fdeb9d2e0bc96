import minBy from 'lodash/minBy.js';
import {
  Linking,
  NativeEventEmitter,
  NativeModules,
  Platform,
} from 'react-native';
import {
  findProduct,
  getProductRank,
  isDowngrade,
  PRODUCTS,
} from '#domain/products';
import { trackSystemSheet } from './system-sheets.js';

const PLAY_SUBSCRIPTIONS_URL =
  'https://play.google.com/store/account/subscriptions';

function createAppStore(nativeBilling) {
  return {
    storeId: 'app-store',
    // The products share a subscription group, so StoreKit replaces the current one.
    purchase: ({ productId, accountToken }) =>
      nativeBilling.purchase(productId, accountToken),
    syncPurchases: () => trackSystemSheet(() => nativeBilling.syncPurchases()),
    finishPurchase: ({ transactionId }) =>
      nativeBilling.finishTransaction(transactionId),
    openSubscriptionSettings: () =>
      trackSystemSheet(() => nativeBilling.showSubscriptionSettings()),
  };
}

function createPlayStore(nativeBilling) {
  return {
    storeId: 'play-store',
    async purchase({ productId, accountToken }) {
      // Without a replacement, Play would start a second subscription.
      const [current] = await nativeBilling.listPurchases();
      const replacement = current && {
        productId: current.productId,
        purchaseToken: current.receipt,
        isDeferred: isDowngrade(current.productId, productId),
      };
      return nativeBilling.purchase(
        productId,
        accountToken,
        replacement ?? null,
      );
    },
    // Play keeps its purchase list current, and the server acknowledges purchases.
    syncPurchases: async () => {},
    finishPurchase: async () => {},
    openSubscriptionSettings: () => Linking.openURL(PLAY_SUBSCRIPTIONS_URL),
  };
}

/** A purchase is `{ productId, receipt }`; only the server decides what it grants. */
export function createBilling() {
  const nativeBilling = NativeModules.StoreBilling;
  const events = new NativeEventEmitter(nativeBilling);
  const store =
    Platform.OS === 'ios'
      ? createAppStore(nativeBilling)
      : createPlayStore(nativeBilling);

  return {
    storeId: store.storeId,
    async getOffers() {
      const products = await nativeBilling.getProducts(
        PRODUCTS.map(({ productId }) => productId),
      );
      return products.map(product => ({
        ...findProduct(product.productId),
        ...product,
      }));
    },
    purchasePlan: request => trackSystemSheet(() => store.purchase(request)),
    async restorePurchases() {
      await store.syncPurchases();
      return nativeBilling.listPurchases();
    },
    async getCurrentEntitlement() {
      const purchases = await nativeBilling.listPurchases();
      return (
        minBy(purchases, ({ productId }) => getProductRank(productId)) ?? null
      );
    },
    finishPurchase: store.finishPurchase,
    subscribeToPurchases(listener) {
      const subscription = events.addListener('purchaseUpdated', listener);
      return () => subscription.remove();
    },
    openSubscriptionSettings: store.openSubscriptionSettings,
  };
}
