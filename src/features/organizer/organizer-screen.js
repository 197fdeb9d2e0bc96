import { useIsFocused, useNavigation } from '@react-navigation/native';

import { Button } from '../../common/button.js';
import { Screen } from '../../common/screen.js';
import { LoadingState } from '../../common/states.js';
import { Toolbar } from '../../common/toolbar.js';
import { UnavailableScreen } from '../../common/unavailable-screen.js';
import { describeOrganizerSize } from '../../components/organizer-actions/organizer-descriptions.js';
import { useOrganizerMenu } from '../../components/organizer-actions/use-organizer-menu.js';
import { usePhotoMenu } from '../../components/photos/use-photo-menu.js';
import { useDrawerSummaries } from '../../components/use-drawer-summaries.js';
import { useIsShortWindow } from '../../components/use-is-short-window.js';
import { useInventory, useSessionState } from '../../store/hooks.js';
import {
  selectDrawer,
  selectOrganizer,
  selectOrganizerSummary,
} from '../../store/selectors.js';
import { GuestView } from './guest-view.js';
import { OrganizerCabinet } from './organizer-cabinet.js';
import { ResultPanel } from './result-panel.js';

function OrganizerToolbar({ organizer }) {
  const navigation = useNavigation();
  const openPhotoMenu = usePhotoMenu();
  const openScreen = name =>
    navigation.navigate(name, { organizerId: organizer.id });
  return (
    <Toolbar
      actions={[
        { label: 'Find', icon: 'magnify', onPress: () => openScreen('Search') },
        {
          label: 'Edit layout',
          icon: 'view-dashboard-edit-outline',
          onPress: () => openScreen('LayoutEditor'),
        },
        {
          label: 'Labels',
          icon: 'printer-outline',
          onPress: () => openScreen('Labels'),
        },
        {
          label: 'Photo',
          icon: 'image-outline',
          onPress: () => openPhotoMenu('organizers', organizer),
        },
      ]}
    />
  );
}

/** Cataloguing continues at the first empty drawer. */
function AddItemsButton({ drawers, summaries }) {
  const navigation = useNavigation();
  const drawer =
    drawers.find(({ id }) => summaries[id].itemIds.length === 0) ?? drawers[0];
  return (
    <Button
      label="Add items"
      icon="plus"
      onPress={() =>
        navigation.navigate('Drawer', {
          drawerId: drawer.id,
          shouldFocusEntry: true,
        })
      }
    />
  );
}

function MissingOrganizerScreen() {
  const hasSynced = useSessionState(state => state.hasSynced);
  // After the user deletes the organizer, the screen is only visible while it closes.
  const isFocused = useIsFocused();
  if (hasSynced && isFocused) {
    return (
      <UnavailableScreen
        title="Organizer"
        heading="This organizer is not available"
      />
    );
  }
  return <Screen title="Organizer">{!hasSynced && <LoadingState />}</Screen>;
}

export function OrganizerScreen({ route, navigation }) {
  const { organizerId, drawerId, itemId } = route.params;
  const organizer = useInventory(selectOrganizer, organizerId);
  const summary = useInventory(selectOrganizerSummary, organizerId);
  const highlightedDrawer = useInventory(selectDrawer, drawerId);
  const summaries = useDrawerSummaries(organizerId);
  const openOrganizerMenu = useOrganizerMenu();
  const isShortWindow = useIsShortWindow();
  if (!organizer) {
    return <MissingOrganizerScreen />;
  }

  const isGuest = organizer.role === 'guest';
  const hasToolbar = !isGuest && !(highlightedDrawer && isShortWindow);
  const cabinet = (
    <OrganizerCabinet
      key={`${organizerId}/${drawerId}`}
      organizer={organizer}
      summaries={summaries}
      highlightedDrawerId={highlightedDrawer?.id}
    />
  );

  function renderFooter() {
    if (highlightedDrawer) {
      return <ResultPanel drawer={highlightedDrawer} itemId={itemId} />;
    }
    if (isGuest) {
      return (
        <Button
          label="Find"
          icon="magnify"
          onPress={() => navigation.navigate('Search', { organizerId })}
        />
      );
    }
    return <AddItemsButton drawers={organizer.drawers} summaries={summaries} />;
  }

  return (
    <Screen
      title={organizer.name}
      subtitle={describeOrganizerSize(organizer, summary)}
      actions={[
        {
          label: 'More',
          icon: 'dots-horizontal-circle-outline',
          onPress: () => openOrganizerMenu(organizer),
        },
      ]}
      toolbar={hasToolbar && <OrganizerToolbar organizer={organizer} />}
      footer={renderFooter()}
      hasPegboard
    >
      {isGuest ? (
        <GuestView ownerId={organizer.ownerId}>{cabinet}</GuestView>
      ) : (
        cabinet
      )}
    </Screen>
  );
}
