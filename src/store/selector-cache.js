/** One map per kind of derived value, keyed by record id; `lists` by function. */
export function createSelectorCache() {
  return {
    organizers: new Map(),
    drawers: new Map(),
    items: new Map(),
    organizerSummaries: new Map(),
    drawerSummaries: new Map(),
    lists: new Map(),
    flaggedItems: null,
  };
}

/** Returns a selector that caches `compute(inventory, key)` until it is invalidated. */
export function createCachedSelector(cacheName, compute) {
  return (inventory, key) => {
    const valuesByKey = inventory.cache[cacheName];
    let value = valuesByKey.get(key);
    if (value === undefined) {
      value = compute(inventory, key);
      valuesByKey.set(key, value);
    }
    return value;
  };
}

/** Returns a cached selector for a value that is derived from the whole inventory. */
export function createListSelector(compute) {
  const selectList = createCachedSelector('lists', compute);
  return inventory => selectList(inventory, compute);
}
