import { useNavigation } from '@react-navigation/native';

import {
  MAX_ORGANIZER_NAME_LENGTH,
  organizerFieldsSchema,
} from '#domain/schemas';
import { CabinetMiniature } from '../../canvas/cabinet-miniature.js';
import { useOverlays } from '../../common/use-overlays.js';
import {
  deleteOrganizer,
  updateOrganizer,
} from '../../store/actions/organizers.js';
import { useSession } from '../../store/hooks.js';
import { selectOrganizerSummary } from '../../store/selectors.js';
import { showResultNotice } from '../item-actions/result-notice.js';
import { useLeaveShare } from '../sharing/use-leave-share.js';
import { useOrganizerLimitPrompt } from '../use-organizer-limit.js';
import {
  describeOrganizerDeletion,
  describeOrganizerSize,
} from './organizer-descriptions.js';

function useOrganizerCommands() {
  const session = useSession();
  const navigation = useNavigation();
  const { showConfirmation, showPrompt } = useOverlays();
  const promptAtOrganizerLimit = useOrganizerLimitPrompt();

  async function requestRename(organizer) {
    const name = await showPrompt({
      title: 'Rename organizer',
      label: 'Name',
      initialValue: organizer.name,
      schema: organizerFieldsSchema.shape.name,
      inputProps: { maxLength: MAX_ORGANIZER_NAME_LENGTH },
    });
    if (name && name !== organizer.name) {
      updateOrganizer(session, organizer.id, { name });
    }
  }

  async function requestDuplicate(organizer) {
    const limitChoice = await promptAtOrganizerLimit();
    if (limitChoice) {
      navigation.navigate('LayoutEditor', {
        ...limitChoice,
        sourceOrganizerId: organizer.id,
      });
    }
  }

  async function requestDelete(organizer) {
    const isConfirmed = await showConfirmation({
      title: `Delete “${organizer.name}”?`,
      message: describeOrganizerDeletion(session.inventory, organizer),
      confirmLabel: 'Delete',
      isDestructive: true,
    });
    if (isConfirmed) {
      navigation.popTo('Home');
      showResultNotice(
        deleteOrganizer(session, organizer.id),
        `Deleted “${organizer.name}”`,
      );
    }
  }

  return { requestRename, requestDuplicate, requestDelete };
}

/** Returns a function that opens an organizer's action sheet, limited to the user's role. */
export function useOrganizerMenu() {
  const { inventory } = useSession();
  const navigation = useNavigation();
  const { showActionSheet } = useOverlays();
  const commands = useOrganizerCommands();
  const leaveShare = useLeaveShare();

  return function openOrganizerMenu(organizer) {
    const isOwner = organizer.role === 'owner';
    const canEdit = organizer.role !== 'guest';
    const createLink = (label, icon, routeName) => ({
      label,
      icon,
      onPress: () =>
        navigation.navigate(routeName, { organizerId: organizer.id }),
    });
    const createCommand = (label, icon, runCommand) => ({
      label,
      icon,
      onPress: () => runCommand(organizer),
    });

    showActionSheet({
      title: organizer.name,
      subtitle: describeOrganizerSize(
        organizer,
        selectOrganizerSummary(inventory, organizer.id),
      ),
      leading: <CabinetMiniature layout={organizer} width={56} height={56} />,
      groups: [
        [
          canEdit &&
            createLink(
              'Edit layout',
              'view-dashboard-edit-outline',
              'LayoutEditor',
            ),
          canEdit &&
            createCommand('Rename', 'rename-outline', commands.requestRename),
          createCommand(
            'Duplicate layout',
            'content-copy',
            commands.requestDuplicate,
          ),
        ],
        [
          isOwner &&
            createLink('Share by email', 'email-outline', 'OrganizerShares'),
          canEdit && createLink('Print labels', 'printer-outline', 'Labels'),
          canEdit && createLink('Export', 'export-variant', 'Export'),
        ],
        [
          isOwner && {
            ...createCommand(
              'Delete',
              'trash-can-outline',
              commands.requestDelete,
            ),
            isDestructive: true,
          },
          !canEdit && {
            ...createCommand('Leave organizer', 'exit-to-app', leaveShare),
            isDestructive: true,
          },
        ],
      ],
    });
  };
}
