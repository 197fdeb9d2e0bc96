import { formatCount } from '#domain/text';
import { CabinetMiniature } from '../../../canvas/cabinet-miniature.js';
import { IconTile } from '../../../common/icon-tile.js';
import { Row } from '../../../common/row.js';
import { SIZES } from '../../../common/theme.js';
import { useOverlays } from '../../../common/use-overlays.js';
import { describeOrganizerSize } from '../../../components/organizer-actions/organizer-descriptions.js';
import { useInventory } from '../../../store/hooks.js';
import { selectOrganizers } from '../../../store/selectors.js';

const ACCOUNT_TITLE = 'Everything I own';
const THUMBNAIL_SIZE = SIZES.touchTarget;

/** Shows what is exported, the `organizer` or else the account, and changes it. */
export function ScopeRow({ organizer, summary, onChange }) {
  const { showActionSheet } = useOverlays();
  const organizers = useInventory(selectOrganizers);

  function chooseScope() {
    const createAction = (id, label, icon) => ({
      label,
      icon,
      isSelected: id === organizer?.id,
      onPress: () => onChange(id),
    });
    showActionSheet({
      title: 'What to export',
      groups: [
        [createAction(undefined, ACCOUNT_TITLE, 'account-outline')],
        organizers
          .filter(({ role }) => role !== 'guest')
          .map(({ id, name }) => createAction(id, name, 'view-grid-outline')),
      ],
    });
  }

  const rowProps = organizer
    ? {
        title: organizer.name,
        subtitle: describeOrganizerSize(organizer, summary),
        leading: (
          <CabinetMiniature
            layout={organizer}
            width={THUMBNAIL_SIZE}
            height={THUMBNAIL_SIZE}
          />
        ),
      }
    : {
        title: ACCOUNT_TITLE,
        subtitle: `${formatCount(summary.organizerCount, 'organizer')} · ${formatCount(summary.itemCount, 'item')}`,
        leading: (
          <IconTile icon="view-dashboard-outline" size={THUMBNAIL_SIZE} />
        ),
      };
  return <Row hasChevron onPress={chooseScope} {...rowProps} />;
}
