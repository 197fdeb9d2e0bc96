import { useEffect } from 'react';
import { useSession, useSessionState } from './hooks.js';

const STORAGE_ID = 'device';
const THEME_KEY = 'theme';

/** Returns the theme preference last used on this device. It outlasts a sign-out. */
export function readDeviceTheme(services) {
  return services.openStorage(STORAGE_ID).getString(THEME_KEY) ?? 'system';
}

/** Returns the account's theme preference, or the device's until the account has loaded. */
export function useAccountTheme() {
  const { services } = useSession();
  const theme = useSessionState(state =>
    state.isAccessConfirmed ? state.profile.theme : readDeviceTheme(services),
  );
  useEffect(() => {
    services.openStorage(STORAGE_ID).set(THEME_KEY, theme);
  }, [services, theme]);
  return theme;
}
