import { millisecondsInDay } from 'date-fns/constants';

import { isPaidPlan } from '#domain/plans';
import { readActivePlan } from '../common/plan.js';
import { consumeRateLimit } from '../common/rate-limit.js';
import { describeImage, formatDescriptor } from './describe-image.js';
import { openSearchQuota } from './search-quota.js';

// Applies to Free too, whose failed searches are not counted by the quota.
const SEARCH_RATE_LIMIT = {
  name: 'photoSearches',
  limit: 500,
  windowMs: millisecondsInDay,
  userMessage: 'You’ve made 500 photo searches today. Try again tomorrow.',
};

const UNLIMITED_QUOTA = {
  readRemainingCount: async () => null,
  reserveSearch: async () => true,
  refundSearch: async () => {},
};

async function openPlanQuota(dependencies, userId) {
  const plan = await readActivePlan(dependencies, userId);
  return isPaidPlan(plan)
    ? UNLIMITED_QUOTA
    : openSearchQuota(dependencies, userId);
}

export async function getStatus(dependencies, { userId }) {
  const { photoDescriber } = dependencies;
  const quota = await openPlanQuota(dependencies, userId);
  return {
    isAvailable: Boolean(photoDescriber),
    providerName: photoDescriber?.providerName ?? null,
    remainingCount: await quota.readRemainingCount(),
  };
}

/** `description` is null when the quota is exhausted. */
export async function describeSearchPhoto(dependencies, { userId }, { image }) {
  await consumeRateLimit(dependencies, userId, SEARCH_RATE_LIMIT);
  const quota = await openPlanQuota(dependencies, userId);
  // Reserved before the call, so that concurrent searches cannot exceed the quota.
  if (!(await quota.reserveSearch())) {
    return { description: null };
  }
  try {
    const description = await describeImage(dependencies, userId, image);
    return {
      description: formatDescriptor(description),
      kind: description.kind,
    };
  } catch (error) {
    await quota.refundSearch();
    throw error;
  }
}
