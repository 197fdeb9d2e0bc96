import { useState } from 'react';
import union from 'lodash/union.js';
import xor from 'lodash/xor.js';
import { Cabinet } from '../../canvas/cabinet.js';
import { Button } from '../../common/button.js';
import { Chip, ChipRow } from '../../common/chip.js';
import { Sheet } from '../../common/sheet.js';
import { useDrawerSummaries } from '../../components/use-drawer-summaries.js';

const listIds = drawers => drawers.map(({ id }) => id);

/** Reports each change, so dismissing the sheet keeps the selection. */
export function DrawerSelectionSheet({
  organizer,
  initialDrawers,
  onChange,
  onClose,
}) {
  const { drawers } = organizer;
  const summaries = useDrawerSummaries(organizer.id);
  const [drawerIds, setDrawerIds] = useState(() => listIds(initialDrawers));
  const getItemCount = ({ id }) => summaries[id]?.itemIds.length;
  const presets = [
    { label: 'All', ids: listIds(drawers) },
    { label: 'None', ids: [] },
    { label: 'Named', ids: listIds(drawers.filter(({ label }) => label)) },
    { label: 'With items', ids: listIds(drawers.filter(getItemCount)) },
  ];
  const activePreset = presets.find(
    ({ ids }) => xor(ids, drawerIds).length === 0,
  );

  function selectDrawerIds(ids) {
    setDrawerIds(ids);
    onChange(ids);
  }

  return (
    <Sheet
      title="Choose drawers"
      subtitle={`${drawerIds.length} chosen. Tap or drag to change.`}
      isScrollable={false}
      footer={<Button label="Done" onPress={() => onClose()} />}
      onClose={onClose}
    >
      <ChipRow>
        {presets.map(preset => (
          <Chip
            key={preset.label}
            label={preset.label}
            isSelected={preset === activePreset}
            onPress={() => selectDrawerIds(preset.ids)}
          />
        ))}
      </ChipRow>
      <Cabinet
        layout={organizer}
        getDrawerStatus={drawer => ({ itemCount: getItemCount(drawer) })}
        selectedDrawerIds={new Set(drawerIds)}
        onDrawerPress={({ id }) => selectDrawerIds(xor(drawerIds, [id]))}
        onDragSelect={draggedDrawers =>
          selectDrawerIds(union(drawerIds, listIds(draggedDrawers)))
        }
      />
    </Sheet>
  );
}
