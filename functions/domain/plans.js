export const PLAN_IDS = ['free', 'standard', 'pro'];
export const PLAN_NAMES = { free: 'Free', standard: 'Standard', pro: 'Pro' };
export const FREE_MONTHLY_PHOTO_SEARCH_LIMIT = 20;

const ORGANIZER_LIMITS = { free: 1, standard: 5, pro: 25 };

export function getOrganizerLimit(plan) {
  return ORGANIZER_LIMITS[plan];
}

/** Paid plans include offline access and unlimited photo search. */
export function isPaidPlan(plan) {
  return plan !== 'free';
}

/** A missing or expired `entitlement` gives the free plan. */
export function getActivePlan(entitlement, now) {
  if (!entitlement) {
    return 'free';
  }
  const { plan, expiresAt } = entitlement;
  return expiresAt === null || expiresAt > now ? plan : 'free';
}
