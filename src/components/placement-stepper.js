import { useRef } from 'react';

import { MAX_QUANTITY } from '#domain/schemas';
import { formatNumber } from '../common/formatting.js';
import { hideNotice, showNotice } from '../common/notices.js';
import { Stepper } from '../common/stepper.js';
import { Text } from '../common/text.js';
import { adjustQuantity, setQuantity } from '../store/actions/stock.js';
import { useInventory, useSession } from '../store/hooks.js';
import { findPlacement, selectItem } from '../store/selectors.js';
import { showResultNotice } from './item-actions/result-notice.js';

// Steps at most this far apart share one notice and one Undo.
const STEP_SEQUENCE_TIMEOUT_MS = 4000;

function describeDelta(delta, itemName) {
  const verb = delta < 0 ? 'Took' : 'Added';
  return `${verb} ${formatNumber(Math.abs(delta))} of ${itemName}`;
}

function EditableQuantity({ item, placement, label = item.name }) {
  const session = useSession();
  const sequenceRef = useRef(null);
  const location = { itemId: item.id, drawerId: placement.drawerId };

  function accumulateDelta(delta) {
    const sequence = sequenceRef.current;
    const isContinued =
      sequence?.placementId === placement.id && Date.now() < sequence.expiresAt;
    sequenceRef.current = {
      placementId: placement.id,
      expiresAt: Date.now() + STEP_SEQUENCE_TIMEOUT_MS,
      delta: isContinued ? sequence.delta + delta : delta,
    };
    return sequenceRef.current.delta;
  }

  function undoSteps(totalDelta) {
    sequenceRef.current = null;
    adjustQuantity(session, { ...location, delta: -totalDelta });
  }

  function handleStep(delta) {
    if (adjustQuantity(session, { ...location, delta }).refusal) {
      return;
    }
    const totalDelta = accumulateDelta(delta);
    if (totalDelta === 0) {
      hideNotice();
      return;
    }
    showNotice({
      message: describeDelta(totalDelta, item.name),
      onUndo: () => undoSteps(totalDelta),
    });
  }

  function handleCount(quantity) {
    sequenceRef.current = null;
    showResultNotice(
      setQuantity(session, { ...location, quantity }),
      `Counted ${formatNumber(quantity)} of ${item.name}`,
    );
  }

  return (
    <Stepper
      label={label}
      value={placement.quantity}
      max={MAX_QUANTITY}
      onStep={handleStep}
      onChange={handleCount}
    />
  );
}

/** The quantity of one item in one drawer: a stepper, or a plain number for guests. */
export function PlacementStepper({ itemId, drawerId, label }) {
  const item = useInventory(selectItem, itemId);
  const placement = findPlacement(item, drawerId);
  if (!placement) {
    return null;
  }
  if (item.role === 'guest') {
    return <Text variant="number">{formatNumber(placement.quantity)}</Text>;
  }
  return <EditableQuantity item={item} placement={placement} label={label} />;
}
