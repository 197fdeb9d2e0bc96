import orderBy from 'lodash/orderBy.js';
import { millisecondsInDay } from 'date-fns/constants';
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

// A renewal notification can be late: Apple's third retry comes after 37 hours.
const RENEWAL_MARGIN_MS = 2 * millisecondsInDay;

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

function createEntitlement(subscription) {
  const { productId, source, storeId, willRenew = true } = subscription;
  const accessExpiry = getAccessExpiry(subscription);
  return {
    plan: findProduct(productId).plan,
    source,
    productId,
    storeId,
    renewsAt: willRenew ? accessExpiry : null,
    expiresAt: willRenew ? accessExpiry + RENEWAL_MARGIN_MS : accessExpiry,
  };
}

/** Returns the entitlement of the highest active subscription, or null. */
export function computeEntitlement(subscriptions, now) {
  const entitlements = subscriptions
    .filter(subscription => getAccessExpiry(subscription) > now)
    .map(createEntitlement);
  const [highest] = orderBy(
    entitlements,
    [({ plan }) => PLAN_IDS.indexOf(plan), 'expiresAt'],
    ['desc', 'desc'],
  );
  return highest ?? null;
}
