import { render, userEvent } from '@testing-library/react-native';
import { App } from '../src/App.js';
import { saveRoutes } from '../src/navigation/route-persistence.js';
import {
  createFakeAuth,
  handleFakeAccountsCall,
  storeSignedInUser,
  TEST_ACCOUNT,
} from './fake-auth.js';
import { createTestSession } from './test-session.js';

/** Renders the app on `services`. After `unmount`, call it again for a restart. */
export async function launchApp(services) {
  const { unmount } = await render(<App services={services} />);
  return { unmount, user: userEvent.setup() };
}

/**
 * Renders the real app over a memory server, for a user who has synced before.
 *
 * @param initialRoute `{ name, params }` to open above Home.
 * @param services Replacements for single services.
 * @param prepareSession Receives the session before launch, to store local state.
 * @param options `inventory`, `plan`, `profile`, `access`, `functions` and
 *   `server`, as for `createTestSession`.
 */
export async function renderApp({
  initialRoute,
  isSignedIn = true,
  services: serviceOverrides,
  prepareSession,
  ...options
} = {}) {
  const { email, displayName, id } = TEST_ACCOUNT;
  const { session, services, server, stopSync } = await createTestSession({
    ...options,
    profile: { email, displayName, ...options.profile },
    functions: {
      accounts: handleFakeAccountsCall,
      sharing: () => null,
      ...options.functions,
    },
  });
  stopSync();
  const auth = createFakeAuth({ signedInUserId: isSignedIn ? id : undefined });
  Object.assign(services, { auth }, serviceOverrides);
  if (isSignedIn) {
    storeSignedInUser(services);
  }
  if (initialRoute) {
    saveRoutes(session, [{ name: 'Home' }, initialRoute]);
  }
  await prepareSession?.(session);
  return { services, server, ...(await launchApp(services)) };
}
