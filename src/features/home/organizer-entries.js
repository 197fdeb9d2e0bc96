import { StyleSheet, View } from 'react-native';
import { useNavigation } from '@react-navigation/native';

import { formatCount } from '#domain/text';
import { CabinetMiniature } from '../../canvas/cabinet-miniature.js';
import { Badge } from '../../common/badge.js';
import { IconButton } from '../../common/icon-button.js';
import { Row } from '../../common/row.js';
import { RADIUS, SPACING } from '../../common/theme.js';
import { LayoutTile } from '../../components/layout-tile.js';
import { useOrganizerMenu } from '../../components/organizer-actions/use-organizer-menu.js';
import { PhotoImage } from '../../components/photos/photo-image.js';
import { listStockAlerts } from '../../components/stock-alerts.js';
import { useInventory, useSessionState } from '../../store/hooks.js';
import { selectOrganizerSummary } from '../../store/selectors.js';

const THUMBNAIL_SIZE = 60;

// A recycled cell can render once more after its organizer is deleted.
const EMPTY_SUMMARY = { itemCount: 0 };

/** The content and actions that an organizer's tile and row have in common. */
function useOrganizerEntry(organizer) {
  const { id, name, role, ownerId, rowCount, colCount, drawers } = organizer;
  const navigation = useNavigation();
  const openOrganizerMenu = useOrganizerMenu();
  const summary = useInventory(selectOrganizerSummary, id) ?? EMPTY_SUMMARY;
  const ownerName = useSessionState(
    ({ access }) => access?.displayNames[ownerId],
  );
  const count =
    summary.itemCount > 0
      ? formatCount(summary.itemCount, 'item')
      : formatCount(drawers.length, 'drawer');
  const ownerLine = role !== 'owner' && ownerName ? `\nFrom ${ownerName}` : '';

  return {
    detail: `${rowCount} × ${colCount} · ${count}${ownerLine}`,
    alerts: listStockAlerts(summary),
    openOrganizer: () => navigation.navigate('Organizer', { organizerId: id }),
    menuButton: (
      <IconButton
        icon="dots-horizontal"
        label={`More for ${name}`}
        color="textMuted"
        onPress={() => openOrganizerMenu(organizer)}
      />
    ),
  };
}

function AlertBadges({ alerts, style }) {
  return (
    <View style={[styles.badges, style]}>
      {alerts.map(({ label, tone }) => (
        <Badge key={label} label={label} tone={tone} />
      ))}
    </View>
  );
}

export function OrganizerTile({ organizer }) {
  const { detail, alerts, openOrganizer, menuButton } =
    useOrganizerEntry(organizer);
  // More than the most urgent alert and low stock would cover the picture.
  const visibleAlerts = alerts.filter(
    ({ status }, index) => index === 0 || status === 'low',
  );
  const alertLabels = alerts.map(({ label }) => label);
  return (
    <LayoutTile
      layout={organizer}
      photoUrl={organizer.photoUrl}
      title={organizer.name}
      detail={detail}
      action={menuButton}
      aria-label={[organizer.name, detail, ...alertLabels].join(', ')}
      onPress={openOrganizer}
    >
      <AlertBadges alerts={visibleAlerts} style={styles.tileBadges} />
    </LayoutTile>
  );
}

export function OrganizerRow({ organizer }) {
  const { detail, alerts, openOrganizer, menuButton } =
    useOrganizerEntry(organizer);
  const miniature = (
    <CabinetMiniature
      layout={organizer}
      width={THUMBNAIL_SIZE}
      height={THUMBNAIL_SIZE}
    />
  );
  return (
    <Row
      title={organizer.name}
      subtitle={detail}
      leading={
        organizer.photoUrl ? (
          <PhotoImage
            url={organizer.photoUrl}
            fallback={miniature}
            style={styles.thumbnail}
          />
        ) : (
          miniature
        )
      }
      trailing={menuButton}
      onPress={openOrganizer}
    >
      <AlertBadges alerts={alerts} />
    </Row>
  );
}

const styles = StyleSheet.create({
  badges: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.xs },
  tileBadges: {
    position: 'absolute',
    top: 6,
    right: 6,
    left: 6,
    justifyContent: 'flex-end',
  },
  thumbnail: {
    width: THUMBNAIL_SIZE,
    height: THUMBNAIL_SIZE,
    borderRadius: RADIUS.tile,
  },
});
