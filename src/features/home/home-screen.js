import { useNavigation } from '@react-navigation/native';

import { IconButton } from '../../common/icon-button.js';
import { Screen } from '../../common/screen.js';
import { SearchFieldButton } from '../../common/search-field.js';
import { ErrorState, LoadingState, OfflineState } from '../../common/states.js';
import { Toolbar } from '../../common/toolbar.js';
import { usePhotoSearchEntry } from '../../components/photos/use-photo-search-entry.js';
import { useOrganizerLimit } from '../../components/use-organizer-limit.js';
import { getErrorMessage } from '../../store/error-messages.js';
import {
  useInventory,
  useSession,
  useSessionState,
} from '../../store/hooks.js';
import { selectOrganizers, selectRestockCount } from '../../store/selectors.js';
import { EmptyHome, EmptyHomeActions } from './empty-home.js';
import { OrganizerList } from './organizer-list.js';

function HomeSearchField() {
  const navigation = useNavigation();
  const { isPhotoSearchVisible } = usePhotoSearchEntry();
  const photoButton = (
    <IconButton
      icon="camera-outline"
      label="Search by photo"
      onPress={() =>
        navigation.navigate('Search', { shouldStartPhotoSearch: true })
      }
    />
  );
  return (
    <SearchFieldButton
      placeholder="Find an item"
      trailing={isPhotoSearchVisible && photoButton}
      onPress={() => navigation.navigate('Search')}
    />
  );
}

function HomeToolbar({ canCreateOrganizer, canAddItem, onCreateOrganizer }) {
  const navigation = useNavigation();
  const restockCount = useInventory(selectRestockCount);
  return (
    <Toolbar
      actions={[
        {
          label: 'New organizer',
          icon: 'view-grid-plus-outline',
          isDisabled: !canCreateOrganizer,
          onPress: onCreateOrganizer,
        },
        {
          label: 'Add item',
          icon: 'plus-box-outline',
          isDisabled: !canAddItem,
          onPress: () => navigation.navigate('ItemEditor', {}),
        },
        {
          label: 'Scan',
          icon: 'qrcode-scan',
          onPress: () => navigation.navigate('Scanner'),
        },
        {
          label: 'Restock',
          icon: 'cart-outline',
          badgeCount: restockCount,
          onPress: () => navigation.navigate('Restock'),
        },
      ]}
    />
  );
}

/** Before the first sync, an empty replica does not mean an empty account. */
function FirstSyncState() {
  const { sync } = useSession();
  const isOnline = useSessionState(state => state.isOnline);
  const syncError = useSessionState(state => state.lastSyncError);
  if (!isOnline) {
    return (
      <OfflineState message="Connect to the internet to download your organizers to this phone." />
    );
  }
  if (syncError) {
    return (
      <ErrorState
        title="Couldn’t load your organizers"
        message={getErrorMessage(syncError)}
        onRetry={sync.requestSync}
      />
    );
  }
  return <LoadingState message="Loading your organizers…" />;
}

export function HomeScreen({ navigation }) {
  const organizers = useInventory(selectOrganizers);
  const hasSynced = useSessionState(state => state.hasSynced);
  const checkOrganizerLimit = useOrganizerLimit();
  const isEmpty = hasSynced && organizers.length === 0;

  async function startNewOrganizer() {
    if (await checkOrganizerLimit()) {
      navigation.navigate('Templates');
    }
  }

  function renderBody() {
    if (organizers.length > 0) {
      return <OrganizerList organizers={organizers} />;
    }
    return isEmpty ? <EmptyHome /> : <FirstSyncState />;
  }

  return (
    <Screen
      title="Drawerdex"
      leading="none"
      actions={[
        {
          label: 'Account',
          icon: 'account-circle-outline',
          onPress: () => navigation.navigate('Account'),
        },
      ]}
      headerContent={<HomeSearchField />}
      toolbar={
        <HomeToolbar
          canCreateOrganizer={hasSynced}
          canAddItem={organizers.some(({ role }) => role !== 'guest')}
          onCreateOrganizer={startNewOrganizer}
        />
      }
      hasPegboard={isEmpty}
      footer={
        isEmpty && <EmptyHomeActions onCreateOrganizer={startNewOrganizer} />
      }
    >
      {renderBody()}
    </Screen>
  );
}
