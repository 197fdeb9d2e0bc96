import { useRef, useState } from 'react';

import { useServices } from '../../common/services-context.js';
import { useImageSource } from '../photos/use-image-source.js';

// A code counts as new after it has been out of view for this long.
const RESCAN_INTERVAL_MS = 2000;

/** Passes codes to `onScan`, which returns an error message to reject one. */
export function useCodeReader({ symbologies, onScan }) {
  const { barcodeReader, haptics } = useServices();
  const chooseImageUris = useImageSource();
  const [errorMessage, setErrorMessage] = useState(null);
  const lastSeenTimesRef = useRef(new Map());

  function showResult(message) {
    haptics.trigger(message ? 'error' : 'success');
    setErrorMessage(message);
  }

  // Both readers list the code nearest the center first.
  function handleFrameCodes([code]) {
    const lastSeenAt = lastSeenTimesRef.current.get(code.value) ?? -Infinity;
    lastSeenTimesRef.current.set(code.value, Date.now());
    if (Date.now() - lastSeenAt > RESCAN_INTERVAL_MS) {
      showResult(onScan(code));
    }
  }

  async function scanLibraryImage() {
    const [uri] = await chooseImageUris('library');
    if (!uri) {
      return;
    }
    setErrorMessage(null);
    const codeName = symbologies.includes('qr') ? 'code' : 'barcode';
    await barcodeReader.readCodes(uri, symbologies).then(
      ([code]) =>
        showResult(
          code
            ? onScan(code)
            : `No ${codeName} found. Try a sharper, closer photo.`,
        ),
      () => showResult('That photo couldn’t be opened. Try another one.'),
    );
  }

  return { errorMessage, handleFrameCodes, scanLibraryImage };
}
