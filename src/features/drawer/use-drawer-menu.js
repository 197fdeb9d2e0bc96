import { useNavigation } from '@react-navigation/native';
import { drawerFieldsSchema } from '#domain/schemas';
import { DrawerLocator } from '../../canvas/drawer-locator.js';
import { useOverlays } from '../../common/use-overlays.js';
import { getDrawerTitle } from '../../components/drawer-names.js';
import { updateDrawer } from '../../store/actions/organizers.js';
import { useSession } from '../../store/hooks.js';
import { describeSummary } from './drawer-summary.js';
import { useDeleteDrawer } from './use-delete-drawer.js';

export function useDrawerMenu(drawer, summary) {
  const navigation = useNavigation();
  const session = useSession();
  const { showActionSheet, showPrompt } = useOverlays();
  const deleteDrawer = useDeleteDrawer(drawer, summary.itemIds);
  const routeParams = { organizerId: drawer.organizerId, drawerId: drawer.id };

  async function renameDrawer() {
    const label = await showPrompt({
      title: `Rename drawer ${drawer.address}`,
      label: 'Label',
      initialValue: drawer.label,
      schema: drawerFieldsSchema.shape.label,
    });
    if (label !== undefined && label !== drawer.label) {
      updateDrawer(session, drawer.id, { label });
    }
  }

  function showDrawerMenu() {
    showActionSheet({
      title: getDrawerTitle(drawer),
      subtitle: describeSummary(summary),
      leading: <DrawerLocator layout={drawer.organizer} drawer={drawer} />,
      groups: [
        [
          { label: 'Rename', icon: 'rename-outline', onPress: renameDrawer },
          {
            label: 'Show in organizer',
            icon: 'view-grid-outline',
            onPress: () => navigation.navigate('Organizer', routeParams),
          },
          {
            label: 'Print label',
            icon: 'printer-outline',
            onPress: () => navigation.navigate('Labels', routeParams),
          },
        ],
        [
          {
            label: 'Delete drawer',
            icon: 'trash-can-outline',
            isDestructive: true,
            onPress: deleteDrawer,
          },
        ],
      ],
    });
  }

  return { showDrawerMenu, renameDrawer };
}
