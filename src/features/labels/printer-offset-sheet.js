import { Button, ButtonRow } from '../../common/button.js';
import { Card } from '../../common/card.js';
import { formatNumber } from '../../common/formatting.js';
import { IconButton } from '../../common/icon-button.js';
import { Row } from '../../common/row.js';
import { Sheet } from '../../common/sheet.js';
import { usePrinterOffset } from './use-label-job.js';

const OFFSET_STEP_MM = 0.5;
const MAX_OFFSET_MM = 5;

const AXES = [
  { key: 'x', title: 'Sideways', negativeName: 'left', positiveName: 'right' },
  { key: 'y', title: 'Up or down', negativeName: 'up', positiveName: 'down' },
];

export function describeOffset(offsetMm, axes = AXES) {
  const descriptions = axes
    .filter(({ key }) => offsetMm[key] !== 0)
    .map(({ key, negativeName, positiveName }) => {
      const direction = offsetMm[key] < 0 ? negativeName : positiveName;
      return `${formatNumber(Math.abs(offsetMm[key]))} mm ${direction}`;
    });
  return descriptions.join(', ') || 'None';
}

function AxisRow({ axis, offsetMm, onChange }) {
  function getButtonProps(direction, deltaMm) {
    const distanceMm = offsetMm[axis.key] + deltaMm;
    return {
      icon: `arrow-${direction}`,
      label: `Move ${direction}`,
      isDisabled: Math.abs(distanceMm) > MAX_OFFSET_MM,
      onPress: () => onChange({ ...offsetMm, [axis.key]: distanceMm }),
    };
  }

  return (
    <Row
      title={axis.title}
      subtitle={describeOffset(offsetMm, [axis])}
      aria-live="polite"
      trailing={
        <>
          <IconButton {...getButtonProps(axis.negativeName, -OFFSET_STEP_MM)} />
          <IconButton {...getButtonProps(axis.positiveName, OFFSET_STEP_MM)} />
        </>
      }
    />
  );
}

export function PrinterOffsetSheet({ format, onClose }) {
  const [offsetMm, setOffsetMm] = usePrinterOffset(format.id);
  return (
    <Sheet
      title="Printer offset"
      subtitle={`If the print misses the labels, move it here. This phone remembers it for ${format.name}.`}
      onClose={onClose}
      footer={
        <ButtonRow>
          <Button
            label="Reset"
            variant="secondary"
            onPress={() => setOffsetMm(undefined)}
          />
          <Button label="Done" onPress={() => onClose()} />
        </ButtonRow>
      }
    >
      <Card>
        {AXES.map(axis => (
          <AxisRow
            key={axis.key}
            axis={axis}
            offsetMm={offsetMm}
            onChange={setOffsetMm}
          />
        ))}
      </Card>
    </Sheet>
  );
}
