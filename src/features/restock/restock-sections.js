/** Returns the non-empty sections of `selectRestockLists`' result. */
export function listRestockSections({
  lowItemIds,
  expiredItemIds,
  expiringItemIds,
}) {
  return [
    { kind: 'low', title: 'Running low', itemIds: lowItemIds },
    { kind: 'expired', title: 'Expired', itemIds: expiredItemIds },
    { kind: 'expiring', title: 'Expiring soon', itemIds: expiringItemIds },
  ].filter(section => section.itemIds.length > 0);
}
