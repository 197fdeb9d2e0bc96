import { useEffect } from 'react';
import { useIsFocused, useNavigation } from '@react-navigation/native';
import { Screen } from '../../common/screen.js';
import {
  EmptyState,
  ErrorState,
  LoadingState,
  OfflineState,
} from '../../common/states.js';
import { getErrorMessage } from '../../store/error-messages.js';
import { useInventory, useSession } from '../../store/hooks.js';
import { selectDrawerByQrCode } from '../../store/selectors.js';
import { useServerQuery } from '../../store/server-hooks.js';

/** The drawer may be newer than this device's copy, so it is missing only after a sync. */
function UnknownDrawer({ qrCode }) {
  const navigation = useNavigation();
  const { sync } = useSession();
  const syncQuery = useServerQuery({
    queryKey: ['drawerLinkSync', qrCode],
    queryFn: () => sync.syncEverything().then(() => null),
  });

  if (syncQuery.isOffline) {
    return (
      <OfflineState message="This drawer isn’t on your phone yet. Drawerdex looks for it as soon as you’re back online." />
    );
  }
  if (syncQuery.isPending || syncQuery.isFetching) {
    return <LoadingState message="Looking for the drawer…" />;
  }
  if (syncQuery.isError) {
    return (
      <ErrorState
        title="Couldn’t look for the drawer"
        message={getErrorMessage(syncQuery.error)}
        onRetry={syncQuery.refetch}
      />
    );
  }
  return (
    <EmptyState
      icon="qrcode-remove"
      title="Drawer not found or not shared with you"
      message="Its organizer may have been deleted. If it’s someone else’s, ask them to share it with you."
      action={{
        label: 'Scan another label',
        icon: 'qrcode-scan',
        onPress: () => navigation.replace('Scanner'),
      }}
      secondaryAction={{
        label: 'Go to Home',
        onPress: () => navigation.popTo('Home'),
      }}
    />
  );
}

export function DrawerLinkScreen({ navigation, route }) {
  const { qrCode } = route.params;
  const drawerId = useInventory(selectDrawerByQrCode, qrCode)?.id;
  const isFocused = useIsFocused();

  useEffect(() => {
    // `replace` acts on the top screen, which an alert may have opened during the sync.
    if (drawerId && isFocused) {
      navigation.replace('Drawer', { drawerId });
    }
  }, [drawerId, isFocused, navigation]);

  return (
    <Screen title="Drawer label">
      {!drawerId && <UnknownDrawer qrCode={qrCode} />}
    </Screen>
  );
}
