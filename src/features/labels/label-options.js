import { Card } from '../../common/card.js';
import { Row } from '../../common/row.js';
import { Stepper } from '../../common/stepper.js';
import { useOverlays } from '../../common/use-overlays.js';
import { DrawerSelectionSheet } from './drawer-selection-sheet.js';
import { getStartPositionCount } from './label-formats.js';
import { describeOffset, PrinterOffsetSheet } from './printer-offset-sheet.js';

/** `labelJob` is the result of `useLabelJob`. */
export function LabelOptions({ organizer, labelJob }) {
  const { job, format, selectedDrawers, setDrawerIds, setStartIndex } =
    labelJob;
  const { showOverlay } = useOverlays();
  const positionCount = getStartPositionCount(format);

  function chooseDrawers() {
    showOverlay(DrawerSelectionSheet, {
      organizer,
      initialDrawers: selectedDrawers,
      onChange: setDrawerIds,
    });
  }

  return (
    <Card>
      <Row
        title="Drawers"
        value={`${selectedDrawers.length} of ${organizer.drawers.length}`}
        hasChevron
        onPress={chooseDrawers}
      />
      {positionCount > 1 && (
        <Row
          title="Start at label"
          subtitle="Reuse a part-used sheet"
          trailing={
            <Stepper
              label="Start at label"
              fieldLabel="Position"
              value={job.startIndex + 1}
              min={1}
              max={positionCount}
              onChange={position => setStartIndex(position - 1)}
            />
          }
        />
      )}
      <Row
        title="Printer offset"
        value={describeOffset(job.offsetMm)}
        hasChevron
        onPress={() => showOverlay(PrinterOffsetSheet, { format })}
      />
    </Card>
  );
}
