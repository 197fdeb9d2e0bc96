import { NoticeHost } from '../common/notices.js';
import { OverlayProvider } from '../common/overlay-host.js';
import { signedOutRoutes } from '../features/auth/routes.js';
import { RouteStack } from './route-stack.js';
import { ThemedNavigationContainer } from './themed-navigation-container.js';

export function SignedOutNavigator() {
  return (
    <ThemedNavigationContainer>
      <OverlayProvider>
        <RouteStack routes={signedOutRoutes} />
      </OverlayProvider>
      <NoticeHost />
    </ThemedNavigationContainer>
  );
}
