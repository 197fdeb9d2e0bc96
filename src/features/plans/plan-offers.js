import { isPaidPlan, PLAN_IDS } from '#domain/plans';

export function findOffer(offers, plan, period) {
  return offers.find(offer => offer.plan === plan && offer.period === period);
}

/** The saving that every paid plan reaches, rounded down; 0 when a price is missing. */
export function getYearlySavingPercent(offers) {
  const percents = PLAN_IDS.filter(isPaidPlan).map(plan => {
    const monthly = findOffer(offers, plan, 'month');
    const yearly = findOffer(offers, plan, 'year');
    return monthly && yearly
      ? 100 * (1 - yearly.price / (12 * monthly.price))
      : 0;
  });
  return Math.max(0, Math.floor(Math.min(...percents)));
}

export function getNextPlan(plan) {
  return PLAN_IDS[PLAN_IDS.indexOf(plan) + 1] ?? plan;
}

/** Buying here as well would bill the user twice. */
export function isBilledByOtherStore(subscription, storeId) {
  return (
    subscription?.source === 'purchase' &&
    (subscription.storeId ?? storeId) !== storeId
  );
}
