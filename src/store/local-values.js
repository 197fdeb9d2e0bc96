import { createStore } from 'zustand/vanilla';

// Local values belong to one user on one device: drafts, recent searches, view options.

function getStorageKey(key) {
  return `local/${key}`;
}

export function createLocalValueStore() {
  return { valuesByKey: new Map(), store: createStore(() => ({ version: 0 })) };
}

export function getLocalValue({ localValues, storage }, key) {
  const { valuesByKey } = localValues;
  if (!valuesByKey.has(key)) {
    valuesByKey.set(key, storage.readValue(getStorageKey(key)));
  }
  return valuesByKey.get(key);
}

/** An undefined `value` removes the key. */
export function setLocalValue({ localValues, storage }, key, value) {
  storage.writeValue(getStorageKey(key), value);
  localValues.valuesByKey.set(key, value);
  localValues.store.setState(({ version }) => ({ version: version + 1 }));
}
