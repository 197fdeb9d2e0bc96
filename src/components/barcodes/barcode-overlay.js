import { useState } from 'react';

import {
  BARCODE_SYMBOLOGIES,
  barcodeInputSchema,
  INVALID_BARCODE_MESSAGE,
  normalizeBarcode,
} from '#domain/barcode';
import { Button } from '../../common/button.js';
import { useOverlays } from '../../common/use-overlays.js';
import { MediaOverlay } from '../photos/media-overlay.js';
import { CodeScanner } from './code-scanner.js';

/** Closes with a valid, normalized barcode. */
export function BarcodeOverlay({ onClose }) {
  const { showPrompt } = useOverlays();
  const [isTyping, setIsTyping] = useState(false);

  function handleScan({ value, symbology }) {
    const barcode = normalizeBarcode(value, symbology);
    if (!barcode) {
      return INVALID_BARCODE_MESSAGE;
    }
    onClose(barcode);
    return null;
  }

  async function promptForBarcode() {
    setIsTyping(true);
    const barcode = await showPrompt({
      title: 'Type the barcode',
      message: 'Enter the 8, 12 or 13 digits under the bars.',
      label: 'Barcode number',
      confirmLabel: 'Look up',
      schema: barcodeInputSchema,
      inputProps: { inputMode: 'numeric' },
    });
    setIsTyping(false);
    if (barcode) {
      onClose(barcode);
    }
  }

  return (
    <MediaOverlay title="Scan barcode" leading="cancel" onClose={onClose}>
      <CodeScanner
        symbologies={BARCODE_SYMBOLOGIES}
        hint="Hold the barcode inside the frame"
        isActive={!isTyping}
        onScan={handleScan}
        actions={
          <Button
            label="Type it"
            icon="dialpad"
            variant="secondary"
            onPress={promptForBarcode}
          />
        }
      />
    </MediaOverlay>
  );
}
