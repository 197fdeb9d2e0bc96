import { HttpsError, onRequest } from 'firebase-functions/https';
import { warn } from 'firebase-functions/logger';
import { onMessagePublished } from 'firebase-functions/pubsub';
import { createActionCallable } from '../common/callable.js';
import { getStore, preparePurchase, verifyPurchase } from './purchases.js';
import { recordSubscription } from './record-subscription.js';

/** Returns whether `notification` is valid. Any other failure throws, so the store retries. */
async function processNotification(dependencies, storeId, notification) {
  try {
    const subscription = await getStore(dependencies, storeId).readNotification(
      notification,
    );
    if (subscription) {
      await recordSubscription(dependencies, { storeId, subscription });
    }
    return true;
  } catch (error) {
    if (error instanceof HttpsError && error.code === 'invalid-argument') {
      warn(`Invalid notification from storeId ${storeId}: ${error.message}`);
      return false;
    }
    throw error;
  }
}

/** `dependencies.billingStores` maps each configured store id to its client. */
export function createBillingFunctions(dependencies) {
  return {
    billing: createActionCallable(dependencies, {
      preparePurchase,
      verifyPurchase,
    }),
    receiveAppStoreNotification: onRequest(async (request, response) => {
      const isValid = await processNotification(
        dependencies,
        'app-store',
        request.body?.signedPayload,
      );
      response.sendStatus(isValid ? 200 : 400);
    }),
    receivePlayNotification: onMessagePublished(
      { topic: 'play-billing', retry: true },
      event =>
        processNotification(
          dependencies,
          'play-store',
          event.data.message.json,
        ),
    ),
  };
}
