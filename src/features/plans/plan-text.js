import {
  FREE_MONTHLY_PHOTO_SEARCH_LIMIT,
  getOrganizerLimit,
  isPaidPlan,
} from '#domain/plans';
import { formatCount } from '#domain/text';
import { formatDate } from '../../common/formatting.js';

const STORE_NAMES = {
  'app-store': 'the App Store',
  'play-store': 'Google Play',
};

export function getStoreName(storeId) {
  return STORE_NAMES[storeId] ?? 'the store';
}

export function listBenefits(plan, offer) {
  const organizers = formatCount(getOrganizerLimit(plan), 'organizer');
  if (!isPaidPlan(plan)) {
    return [
      organizers,
      `${FREE_MONTHLY_PHOTO_SEARCH_LIMIT} photo searches a month`,
    ];
  }
  const benefits = [organizers, 'Unlimited photo search', 'Works offline'];
  return offer?.isFamilyShareable
    ? [...benefits, 'Share with up to 5 family members']
    : benefits;
}

export function describeSubscription({ source, expiresAt, renewsAt }) {
  if (source === 'family') {
    return 'Shared with you by your family';
  }
  if (renewsAt) {
    return `Renews ${formatDate(renewsAt)}`;
  }
  return expiresAt && `Ends ${formatDate(expiresAt)}`;
}

export function describeRenewalTerms(storeId) {
  const storeName = getStoreName(storeId);
  return `You pay through ${storeName}. A subscription renews automatically for the same period unless you cancel it there at least 24 hours before the period ends. On a smaller plan you keep everything you have entered.`;
}
