import { FREE_MONTHLY_PHOTO_SEARCH_LIMIT } from '#domain/plans';
import { updateDocument } from '../common/compare-and-swap.js';

/** The Free plan's counter, fixed to the current UTC month. */
export function openSearchQuota({ firestore, getNow }, userId) {
  const reference = firestore.doc(`searchUsage/${userId}`);
  const month = new Date(getNow()).toISOString().slice(0, 'YYYY-MM'.length);
  const getCount = usage => (usage?.month === month ? usage.count : 0);

  async function readRemainingCount() {
    const snapshot = await reference.get();
    return FREE_MONTHLY_PHOTO_SEARCH_LIMIT - getCount(snapshot.data());
  }

  /** Resolves to false, and writes nothing, when the quota is exhausted. */
  async function reserveSearch() {
    const newUsage = await updateDocument(reference, usage =>
      getCount(usage) < FREE_MONTHLY_PHOTO_SEARCH_LIMIT
        ? { userId, month, count: getCount(usage) + 1 }
        : undefined,
    );
    return newUsage !== undefined;
  }

  async function refundSearch() {
    await updateDocument(reference, usage =>
      getCount(usage) > 0 ? { ...usage, count: usage.count - 1 } : undefined,
    );
  }

  return { readRemainingCount, reserveSearch, refundSearch };
}
