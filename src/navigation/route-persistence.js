import { getLocalValue, setLocalValue } from '../store/local-values.js';

const ROUTES_KEY = 'routes';

// These start a camera, a request or a confirmation when they open.
const TRANSIENT_ROUTE_NAMES = [
  'DeleteAccount',
  'DrawerLink',
  'PhotoSearch',
  'Scanner',
  'TwoFactorSetup',
];

export function saveRoutes(session, routes) {
  const persistentRoutes = routes
    .filter(route => !TRANSIENT_ROUTE_NAMES.includes(route.name))
    .map(({ name, params }) => ({ name, params }));
  setLocalValue(session, ROUTES_KEY, persistentRoutes);
}

/** Returns the stack that was open when the process ended, or undefined. */
export function loadNavigationState(session) {
  const routes = getLocalValue(session, ROUTES_KEY);
  return routes?.length > 0 ? { routes } : undefined;
}
