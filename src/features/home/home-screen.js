import { useNavigation } from '@react-navigation/native';

import { IconButton } from '../../common/icon-button.js';
import { Screen } from '../../common/screen.js';
import { SearchFieldButton } from '../../common/search-field.js';
import { Toolbar } from '../../common/toolbar.js';
import { FirstSyncState } from '../../components/first-sync-state.js';
import { usePhotoSearchEntry } from '../../components/photos/use-photo-search-entry.js';
import { useOrganizerLimitPrompt } from '../../components/use-organizer-limit.js';
import { useInventory, useSessionState } from '../../store/hooks.js';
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

export function HomeScreen({ navigation }) {
  const organizers = useInventory(selectOrganizers);
  const hasSynced = useSessionState(state => state.hasSynced);
  const promptAtOrganizerLimit = useOrganizerLimitPrompt();
  const isEmpty = hasSynced && organizers.length === 0;

  async function startNewOrganizer() {
    const limitChoice = await promptAtOrganizerLimit();
    if (limitChoice) {
      navigation.navigate('Templates', limitChoice);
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
