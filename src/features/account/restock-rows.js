import { useEffect, useState } from 'react';
import { Row } from '../../common/row.js';
import { useOverlays } from '../../common/use-overlays.js';
import { useRetailer } from '../../components/retailers/use-retailer.js';
import {
  getAlertPermission,
  requestAlertPermission,
} from '../../store/alert-permission.js';
import { useSession } from '../../store/hooks.js';

export function AlertsRow() {
  const session = useSession();
  const [permission, setPermission] = useState(null);

  useEffect(() => {
    const refreshPermission = () =>
      getAlertPermission(session).then(setPermission);
    refreshPermission();
    return session.services.appState.subscribe(refreshPermission);
  }, [session]);

  async function changePermission() {
    if (permission === 'undetermined') {
      setPermission(await requestAlertPermission(session));
    } else {
      await session.services.links.openSettings();
    }
  }

  return (
    <Row
      icon="bell-outline"
      title="Alerts"
      subtitle={
        permission === 'denied'
          ? 'Turn on notifications in Settings'
          : 'Low stock and expiry dates'
      }
      value={permission && (permission === 'granted' ? 'On' : 'Off')}
      hasChevron
      onPress={changePermission}
    />
  );
}

export function RetailerRow() {
  const { retailer, retailers, setRetailerId } = useRetailer();
  const { showActionSheet } = useOverlays();

  function pickRetailer() {
    const actions = retailers.map(({ id, name, host }) => ({
      label: name,
      subtitle: host,
      isSelected: id === retailer.id,
      onPress: () => setRetailerId(id),
    }));
    showActionSheet({ title: 'Find replacements at', groups: [actions] });
  }

  return (
    <Row
      icon="storefront-outline"
      title="Retailer"
      value={retailer.host}
      hasChevron
      onPress={pickRetailer}
    />
  );
}
