import { useEffect, useState } from 'react';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import { AppErrorBoundary } from './common/app-error-boundary.js';
import { showNotice } from './common/notices.js';
import { ServicesProvider, useServices } from './common/services-context.js';
import { ThemeProvider } from './common/theme.js';
import { startJobs } from './jobs/start-jobs.js';
import { SignedInNavigator } from './navigation/signed-in-navigator.js';
import { SignedOutNavigator } from './navigation/signed-out-navigator.js';
import { usePendingRoute } from './navigation/use-pending-route.js';
import { AuthProvider, useAuthState } from './store/auth/auth-context.js';
import { createAuthStore } from './store/auth/auth-store.js';
import { getErrorMessage } from './store/error-messages.js';
import { SessionContext } from './store/hooks.js';
import { ServerStateProvider } from './store/server-hooks.js';
import { createSession } from './store/session.js';
import { erasePreviousUserData } from './store/user-data.js';

export function App({ services }) {
  const [authStore] = useState(() => createAuthStore(services));
  useEffect(
    () => services.globalErrors.subscribe(showUncaughtError),
    [services],
  );

  return (
    <GestureHandlerRootView>
      <SafeAreaProvider>
        <ServicesProvider services={services}>
          <ThemeProvider preference="system">
            <AppErrorBoundary>
              <AuthProvider store={authStore}>
                <CurrentUserApp />
              </AuthProvider>
            </AppErrorBoundary>
          </ThemeProvider>
        </ServicesProvider>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}

function showUncaughtError(error) {
  showNotice({ message: getErrorMessage(error), tone: 'danger' });
}

function CurrentUserApp() {
  const services = useServices();
  const userId = useAuthState(state => state.user?.id);
  const pendingRouteProps = usePendingRoute();

  // This runs after the previous user's screens and jobs have stopped.
  useEffect(() => {
    erasePreviousUserData(services, userId).catch(showUncaughtError);
  }, [services, userId]);

  return (
    <ServerStateProvider key={userId}>
      {userId ? (
        <SessionProvider userId={userId}>
          <SignedInNavigator {...pendingRouteProps} />
        </SessionProvider>
      ) : (
        <SignedOutNavigator />
      )}
    </ServerStateProvider>
  );
}

function SessionProvider({ userId, children }) {
  const services = useServices();
  const [session] = useState(() => createSession({ userId, services }));
  const credentialVersion = useAuthState(state => state.credentialVersion);
  const requireSecondFactor = useAuthState(state => state.requireSecondFactor);
  const handleAccountDeletion = useAuthState(
    state => state.handleAccountDeletion,
  );

  // A new credential restarts the listeners that the old one was denied.
  useEffect(
    () =>
      session.sync.startSync({
        onAccessDenied: requireSecondFactor,
        onAccountDeleted: handleAccountDeletion,
      }),
    [credentialVersion, handleAccountDeletion, requireSecondFactor, session],
  );
  useEffect(() => startJobs(session), [session]);

  return <SessionContext value={session}>{children}</SessionContext>;
}
