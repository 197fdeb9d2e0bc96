import { z } from 'zod';
import { millisecondsInHour } from 'date-fns/constants';
import { readActivePlan } from '../common/plan.js';
import { consumeRateLimit } from '../common/rate-limit.js';
import { createUserError } from '../common/user-error.js';
import { ensureAccountToken } from './billing-accounts.js';
import { recordSubscription } from './record-subscription.js';

const MAX_RECEIPT_LENGTH = 20_000;
// All users share the daily quota of the Play Developer API.
const VERIFICATION_RATE_LIMIT = {
  name: 'purchase-verification',
  limit: 60,
  windowMs: millisecondsInHour,
  userMessage: 'Purchases were checked too often. Try again in an hour.',
};

// The suffix also excludes inherited keys of billingStores, such as `constructor`.
const storeIdSchema = z.string().max(40).endsWith('-store');

export function getStore({ billingStores }, storeId) {
  if (!billingStores[storeId]) {
    throw createUserError(
      'failed-precondition',
      `storeId ${storeId} is not configured`,
      'Purchases are not available right now.',
    );
  }
  return billingStores[storeId];
}

/** Precedes payment, so that nobody pays in a store that the server cannot verify. */
export const preparePurchase = {
  schema: z.object({ storeId: storeIdSchema }),
  async handler(dependencies, { userId }, { storeId }) {
    getStore(dependencies, storeId);
    return { accountToken: await ensureAccountToken(dependencies, userId) };
  },
};

export const verifyPurchase = {
  schema: z.object({
    storeId: storeIdSchema,
    receipt: z.string().min(1).max(MAX_RECEIPT_LENGTH),
  }),
  async handler(dependencies, { userId }, { storeId, receipt }) {
    const store = getStore(dependencies, storeId);
    await consumeRateLimit(dependencies, userId, VERIFICATION_RATE_LIMIT);
    const subscriberId = await recordSubscription(dependencies, {
      storeId,
      subscription: await store.readSubscription(receipt),
      claimantId: userId,
    });
    return {
      belongsToOtherAccount: subscriberId !== userId,
      plan: await readActivePlan(dependencies, userId),
    };
  },
};
