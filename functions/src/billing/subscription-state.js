import orderBy from 'lodash/orderBy.js';
import { PLAN_IDS } from '#domain/plans';
import { findProduct } from '#domain/products';

/*
 * Each store converts its data to a subscription:
 *   subscriptionId   stable across renewals
 *   productId
 *   accountToken     given to the store at purchase, or null
 *   source           'purchase' or 'family'
 *   expiresAt, isRevoked, and where known graceExpiresAt and willRenew
 *   periodStartedAt  start of the billing period that the state describes
 *   observedAt       when the store reported the state
 */

/** Receipts can be replayed, and notifications arrive in any order. */
export function isOutdated(subscription, stored) {
  if (!stored) {
    return false;
  }
  return subscription.periodStartedAt === stored.periodStartedAt
    ? subscription.observedAt < stored.observedAt
    : subscription.periodStartedAt < stored.periodStartedAt;
}

/** A receipt lacks the renewal fields of a notification, which hold for the whole period. */
export function mergeSubscription(subscription, stored) {
  return subscription.periodStartedAt === stored?.periodStartedAt
    ? { ...stored, ...subscription }
    : subscription;
}

function getAccessExpiry({
  expiresAt,
  graceExpiresAt = 0,
  isRevoked,
  isReplaced,
}) {
  return isRevoked || isReplaced ? 0 : Math.max(expiresAt, graceExpiresAt);
}

/** Returns the entitlement of the highest active subscription, or null. */
export function computeEntitlement(subscriptions, now) {
  const entitlements = subscriptions
    .filter(subscription => getAccessExpiry(subscription) > now)
    .map(subscription => ({
      plan: findProduct(subscription.productId).plan,
      source: subscription.source,
      expiresAt: getAccessExpiry(subscription),
      productId: subscription.productId,
      storeId: subscription.storeId,
      willRenew: subscription.willRenew ?? true,
    }));
  const [highest] = orderBy(
    entitlements,
    [({ plan }) => PLAN_IDS.indexOf(plan), 'expiresAt'],
    ['desc', 'desc'],
  );
  return highest ?? null;
}
