import { useRef } from 'react';
import { useNavigation } from '@react-navigation/native';
import { Button, ButtonRow } from '../../common/button.js';
import { Screen } from '../../common/screen.js';
import { UnavailableScreen } from '../../common/unavailable-screen.js';
import { getDrawerTitle } from '../../components/drawer-names.js';
import { useMoveItems } from '../../components/item-actions/use-move-items.js';
import { useInventory } from '../../store/hooks.js';
import { selectDrawer, selectDrawerSummary } from '../../store/selectors.js';
import { AdjacentDrawers } from './adjacent-drawers.js';
import { DrawerContents } from './drawer-contents.js';
import { useDrawerMenu } from './use-drawer-menu.js';
import { useFooterScroll } from './use-footer-scroll.js';
import { useQuickEntry } from './use-quick-entry.js';

export function DrawerScreen({ route }) {
  const { drawerId, shouldFocusEntry } = route.params;
  const drawer = useInventory(selectDrawer, drawerId);
  if (!drawer) {
    return (
      <UnavailableScreen
        title="Drawer"
        heading="This drawer is not available"
      />
    );
  }
  return <DrawerView drawer={drawer} shouldFocusEntry={shouldFocusEntry} />;
}

function DrawerView({ drawer, shouldFocusEntry }) {
  const navigation = useNavigation();
  const inputRef = useRef(null);
  const scroll = useFooterScroll(inputRef);
  const summary = useInventory(selectDrawerSummary, drawer.id);
  const quickEntry = useQuickEntry(drawer);
  const { showDrawerMenu, renameDrawer } = useDrawerMenu(drawer, summary);
  const canEdit = drawer.role !== 'guest';
  const editingProps = canEdit && {
    onTitlePress: renameDrawer,
    actions: [
      {
        label: 'Drawer menu',
        icon: 'dots-horizontal-circle-outline',
        onPress: showDrawerMenu,
      },
    ],
  };

  // Changing the parameter keeps the field mounted, so the keyboard stays open.
  function openDrawer(drawerId) {
    navigation.setParams({ drawerId });
    if (quickEntry.addedItemIds.length > 0 || inputRef.current?.isFocused()) {
      inputRef.current?.focus();
    } else {
      scroll.listRef.current.scrollToTop();
    }
  }

  return (
    <Screen
      title={getDrawerTitle(drawer)}
      subtitle={drawer.organizer.name}
      footer={
        <>
          <AdjacentDrawers drawer={drawer} onSelect={openDrawer} />
          {canEdit && (
            <DrawerButtons
              drawer={drawer}
              summary={summary}
              quickEntry={quickEntry}
            />
          )}
        </>
      }
      {...editingProps}
    >
      <DrawerContents
        drawer={drawer}
        summary={summary}
        quickEntry={quickEntry}
        inputRef={inputRef}
        scroll={scroll}
        shouldFocusEntry={shouldFocusEntry}
      />
    </Screen>
  );
}

function DrawerButtons({ drawer, summary: { itemIds }, quickEntry }) {
  const navigation = useNavigation();
  const moveItems = useMoveItems();

  // A name and quantity that are already typed continue in the editor.
  function openEditor() {
    const { entries, setText } = quickEntry;
    const entry = entries.length === 1 ? entries[0] : null;
    if (entry) {
      setText('');
    }
    navigation.push('ItemEditor', { drawerId: drawer.id, ...entry });
  }

  return (
    <ButtonRow>
      <Button
        label="Move item"
        icon="swap-horizontal"
        variant="secondary"
        isDisabled={itemIds.length === 0}
        onPress={() => moveItems(itemIds, drawer)}
      />
      <Button label="Add item" icon="plus" onPress={openEditor} />
    </ButtonRow>
  );
}
