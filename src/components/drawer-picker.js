import { useState } from 'react';

import { Cabinet } from '../canvas/cabinet.js';
import { Button } from '../common/button.js';
import { Chip, ChipRow } from '../common/chip.js';
import { Sheet } from '../common/sheet.js';
import { EmptyState } from '../common/states.js';
import { useOverlays } from '../common/use-overlays.js';
import { useInventory, useSession } from '../store/hooks.js';
import { selectOrganizers } from '../store/selectors.js';
import { UNSORTED_ICON } from './location-row.js';
import { useDrawerSummaries } from './use-drawer-summaries.js';

function PickerCabinet({ organizer, excludedDrawerIds, onDrawerPress }) {
  const summaries = useDrawerSummaries(organizer.id);
  return (
    <Cabinet
      layout={organizer}
      getDrawerStatus={({ id }) => ({
        itemCount: summaries[id]?.itemIds.length,
        isDisabled: excludedDrawerIds.includes(id),
      })}
      onDrawerPress={onDrawerPress}
    />
  );
}

function DrawerPicker({
  title,
  ownerId,
  initialOrganizerId,
  excludedDrawerIds = [],
  canCopy = false,
  onClose,
}) {
  const { userId } = useSession();
  const { showConfirmation } = useOverlays();
  const [organizerId, setOrganizerId] = useState(initialOrganizerId);

  const requiresCopy = candidate =>
    Boolean(ownerId) && candidate.ownerId !== ownerId;
  const organizers = useInventory(selectOrganizers).filter(
    candidate =>
      candidate.role !== 'guest' && (canCopy || !requiresCopy(candidate)),
  );
  const defaultOwnerId = ownerId ?? userId;
  const organizer =
    organizers.find(candidate => candidate.id === organizerId) ??
    organizers.find(candidate => candidate.ownerId === defaultOwnerId) ??
    organizers[0];

  function confirmCopy() {
    return showConfirmation({
      title: `Copy to “${organizer.name}”?`,
      message:
        'That organizer has a different owner, so it gets its own copy. The original stays where it is.',
      confirmLabel: 'Copy there',
    });
  }

  async function handleDrawerPress(drawer) {
    const shouldCopy = requiresCopy(organizer);
    if (!shouldCopy || (await confirmCopy())) {
      onClose({ drawerId: drawer.id, ownerId: organizer.ownerId, shouldCopy });
    }
  }

  const unsortedButton = (
    <Button
      label="Unsorted"
      icon={UNSORTED_ICON}
      variant="secondary"
      onPress={() =>
        onClose({ drawerId: null, ownerId: defaultOwnerId, shouldCopy: false })
      }
    />
  );

  return (
    <Sheet
      title={title}
      isScrollable={false}
      footer={!excludedDrawerIds.includes(null) && unsortedButton}
      onClose={onClose}
    >
      {organizer ? (
        <>
          <ChipRow>
            {organizers.map(candidate => (
              <Chip
                key={candidate.id}
                label={candidate.name}
                icon={requiresCopy(candidate) ? 'content-copy' : undefined}
                isSelected={candidate === organizer}
                onPress={() => setOrganizerId(candidate.id)}
              />
            ))}
          </ChipRow>
          <PickerCabinet
            key={organizer.id}
            organizer={organizer}
            excludedDrawerIds={excludedDrawerIds}
            onDrawerPress={handleDrawerPress}
          />
        </>
      ) : (
        <EmptyState
          icon="view-grid-plus-outline"
          title="No drawers yet"
          message="Create an organizer on the home screen, and its drawers will appear here."
        />
      )}
    </Sheet>
  );
}

/**
 * Returns `pickDrawer(options)`, which resolves to `{ drawerId, ownerId, shouldCopy }`,
 * or to undefined when dismissed. A `null` drawer id is Unsorted. With `ownerId`,
 * other owners' organizers are offered only if `canCopy` is set.
 */
export function useDrawerPicker() {
  const { showOverlay } = useOverlays();
  return options => showOverlay(DrawerPicker, options);
}
