import { useEffect, useState } from 'react';
import { useNavigation } from '@react-navigation/native';
import { AppErrorBoundary } from '../common/app-error-boundary.js';
import { NoticeHost } from '../common/notices.js';
import { OverlayProvider } from '../common/overlay-host.js';
import { ThemeProvider } from '../common/theme.js';
import { useOverlays } from '../common/use-overlays.js';
import { AppLockGate } from '../features/app-lock/app-lock-gate.js';
import { SignInGate } from '../features/auth/sign-in-gate.js';
import { ConnectionGate } from '../features/sync-status/connection-gate.js';
import { SyncBannerProvider } from '../features/sync-status/sync-banner.js';
import { useRefusalNotices } from '../features/sync-status/use-refusal-notices.js';
import { useAccountTheme } from '../store/device-theme.js';
import { useSession } from '../store/hooks.js';
import { loadNavigationState, saveRoutes } from './route-persistence.js';
import { RouteStack } from './route-stack.js';
import { signedInRoutes } from './routes.js';
import { ThemedNavigationContainer } from './themed-navigation-container.js';

export function SignedInNavigator(pendingRouteProps) {
  const session = useSession();
  const themePreference = useAccountTheme();
  return (
    <ThemeProvider preference={themePreference}>
      {/* Restoring the route that failed would fail again. */}
      <AppErrorBoundary onError={() => saveRoutes(session, [])}>
        <RestoredStack {...pendingRouteProps} />
      </AppErrorBoundary>
    </ThemeProvider>
  );
}

function RestoredStack(pendingRouteProps) {
  const session = useSession();
  const [initialState] = useState(() => loadNavigationState(session));
  const [isReady, setIsReady] = useState(false);
  useRefusalNotices();

  return (
    <ThemedNavigationContainer
      initialState={initialState}
      onReady={() => setIsReady(true)}
      onStateChange={state => saveRoutes(session, state.routes)}
    >
      <AppLockGate>
        <SignInGate>
          <ConnectionGate>
            <OverlayProvider>
              <SyncBannerProvider>
                <RouteStack routes={signedInRoutes} />
              </SyncBannerProvider>
              {isReady && <PendingRouteOpener {...pendingRouteProps} />}
            </OverlayProvider>
            <NoticeHost />
          </ConnectionGate>
        </SignInGate>
      </AppLockGate>
    </ThemedNavigationContainer>
  );
}

function PendingRouteOpener({ pendingRoute, clearPendingRoute }) {
  const navigation = useNavigation();
  const { dismissOverlays } = useOverlays();

  useEffect(() => {
    if (pendingRoute) {
      dismissOverlays();
      navigation.navigate(pendingRoute.name, pendingRoute.params);
      clearPendingRoute();
    }
  }, [clearPendingRoute, dismissOverlays, navigation, pendingRoute]);

  return null;
}
