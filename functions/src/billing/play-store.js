import {
  androidpublisher,
  auth as googleAuth,
} from '@googleapis/androidpublisher';
import maxBy from 'lodash/maxBy.js';
import {
  createInvalidPurchaseError,
  createStoreUnreachableError,
} from './purchase-errors.js';

const API_SCOPE = 'https://www.googleapis.com/auth/androidpublisher';
const REQUEST_TIMEOUT_MS = 10_000;
// Play gives these for a token that is forged, of another app, or long expired.
const INVALID_TOKEN_STATUSES = [400, 404, 410];
// A cancelled subscription stays paid until its expiryTime.
const PAID_STATES = [
  'SUBSCRIPTION_STATE_ACTIVE',
  'SUBSCRIPTION_STATE_CANCELED',
  'SUBSCRIPTION_STATE_IN_GRACE_PERIOD',
];

// The future line item of a deferred plan change has no expiryTime.
const getExpiry = ({ expiryTime }) => (expiryTime ? Date.parse(expiryTime) : 0);

function convertPurchase(purchase) {
  const lineItem = maxBy(purchase.lineItems, getExpiry);
  const isPaid = PAID_STATES.includes(purchase.subscriptionState);
  // A resubscription made in the Play Store app names the expired purchase's account.
  const account =
    purchase.externalAccountIdentifiers ??
    purchase.outOfAppPurchaseContext?.expiredExternalAccountIdentifiers;
  return {
    productId: lineItem.productId,
    accountToken: account?.obfuscatedExternalAccountId ?? null,
    source: 'purchase',
    expiresAt: getExpiry(lineItem),
    isRevoked: !isPaid,
    willRenew: Boolean(lineItem.autoRenewingPlan?.autoRenewEnabled),
    replacedSubscriptionId: isPaid ? purchase.linkedPurchaseToken : undefined,
    needsAcknowledgement:
      isPaid &&
      purchase.acknowledgementState === 'ACKNOWLEDGEMENT_STATE_PENDING',
  };
}

/** `auth` defaults to the function's service account, and `rootUrl` to Google's API. */
export function createPlayStore({
  packageName,
  rootUrl,
  auth = new googleAuth.GoogleAuth({ scopes: API_SCOPE }),
}) {
  const { purchases } = androidpublisher({ version: 'v3', auth });
  const requestOptions = {
    rootUrl,
    timeout: REQUEST_TIMEOUT_MS,
    retry: false,
    fetchImplementation: fetch,
  };

  async function fetchPurchase(token) {
    try {
      const { data } = await purchases.subscriptionsv2.get(
        { packageName, token },
        requestOptions,
      );
      return data;
    } catch (error) {
      const message = `subscriptionsv2.get failed with status ${error.status ?? error.code}`;
      throw INVALID_TOKEN_STATUSES.includes(error.status)
        ? createInvalidPurchaseError(message)
        : createStoreUnreachableError(message);
    }
  }

  async function readSubscription(token) {
    const observedAt = Date.now();
    const purchase = await fetchPurchase(token);
    // The API describes only the current period, so `observedAt` alone orders states.
    return {
      ...convertPurchase(purchase),
      subscriptionId: token,
      periodStartedAt: 0,
      observedAt,
    };
  }

  return {
    readSubscription,
    /** A notification only names a token; the state always comes from the API. */
    async readNotification(notification) {
      const event =
        notification.subscriptionNotification ??
        notification.voidedPurchaseNotification;
      return event && notification.packageName === packageName
        ? readSubscription(event.purchaseToken)
        : null;
    },
    async acknowledgeSubscription({ subscriptionId: token, productId }) {
      await purchases.subscriptions.acknowledge(
        { packageName, subscriptionId: productId, token, requestBody: {} },
        requestOptions,
      );
    },
  };
}
