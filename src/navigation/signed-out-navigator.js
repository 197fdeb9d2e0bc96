import { NoticeHost } from '../common/notices.js';
import { OverlayProvider } from '../common/overlay-host.js';
import { useServices } from '../common/services-context.js';
import { ThemeProvider } from '../common/theme.js';
import { signedOutRoutes } from '../features/auth/routes.js';
import { readDeviceTheme } from '../store/device-theme.js';
import { RouteStack } from './route-stack.js';
import { ThemedNavigationContainer } from './themed-navigation-container.js';

export function SignedOutNavigator() {
  const services = useServices();
  return (
    <ThemeProvider preference={readDeviceTheme(services)}>
      <ThemedNavigationContainer>
        <OverlayProvider>
          <RouteStack routes={signedOutRoutes} />
        </OverlayProvider>
        <NoticeHost />
      </ThemedNavigationContainer>
    </ThemeProvider>
  );
}
