import { createContext, use, useCallback } from 'react';
import { useStore } from 'zustand';
import { useShallow } from 'zustand/react/shallow';
import { getLocalValue, setLocalValue } from './local-values.js';

export const SessionContext = createContext(null);

export function useSession() {
  return use(SessionContext);
}

export function useSessionState(selector) {
  return useStore(useSession().store, useShallow(selector));
}

/** Renders again when `selector(inventory, ...args)` changes, compared shallowly. */
export function useInventory(selector, ...args) {
  const { inventory } = useSession();
  return useStore(
    inventory.store,
    useShallow(() => selector(inventory, ...args)),
  );
}

export function useLocalValue(key, defaultValue) {
  const session = useSession();
  const value = useStore(session.localValues.store, () =>
    getLocalValue(session, key),
  );
  const setValue = useCallback(
    nextValue => setLocalValue(session, key, nextValue),
    [session, key],
  );
  return [value ?? defaultValue, setValue];
}
