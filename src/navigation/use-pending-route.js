import { useCallback, useEffect, useState } from 'react';
import { parseDrawerUrl } from '#domain/drawer-links';
import { useServices } from '../common/services-context.js';

/** Holds the route of an opened link or alert until a signed-in stack takes it. */
export function usePendingRoute() {
  const { config, links, notifications } = useServices();
  const [pendingRoute, setPendingRoute] = useState(null);
  const clearPendingRoute = useCallback(() => setPendingRoute(null), []);

  useEffect(() => {
    function handleUrl(url) {
      const qrCode = url && parseDrawerUrl(config.linkHost, url);
      if (qrCode) {
        setPendingRoute({ name: 'DrawerLink', params: { qrCode } });
      }
    }
    links.getInitialUrl().then(handleUrl);
    return links.subscribe(handleUrl);
  }, [config, links]);

  useEffect(
    () =>
      notifications.subscribeToPresses(() =>
        setPendingRoute({ name: 'Restock' }),
      ),
    [notifications],
  );

  return { pendingRoute, clearPendingRoute };
}
