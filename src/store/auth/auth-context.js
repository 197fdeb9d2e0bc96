import { createContext, useContext, useEffect } from 'react';
import { useStore } from 'zustand';

const AuthContext = createContext(null);

export function AuthProvider({ store, children }) {
  useEffect(() => store.getState().watchCredential(), [store]);

  return <AuthContext value={store}>{children}</AuthContext>;
}

export function useAuthState(selector) {
  return useStore(useContext(AuthContext), selector);
}
