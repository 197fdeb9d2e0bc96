const hasLowStock = summary => summary.lowCount > 0;
const hasExpiry = summary => summary.expiredCount + summary.expiringCount > 0;

/** `isMatch` tests a drawer's summary. */
const DRAWER_FILTERS = [
  { label: 'Low stock', isMatch: hasLowStock },
  { label: 'Expiring', isMatch: hasExpiry },
  { label: 'Empty', isMatch: summary => summary.itemIds.length === 0 },
];

/** Returns each filter that matches a drawer, with the matching `drawerIds`. */
export function listMatchingFilters(summaries) {
  return DRAWER_FILTERS.map(({ label, isMatch }) => ({
    label,
    drawerIds: new Set(
      Object.keys(summaries).filter(id => isMatch(summaries[id])),
    ),
  })).filter(({ drawerIds }) => drawerIds.size > 0);
}
