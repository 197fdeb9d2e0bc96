import { useState } from 'react';
import { useIsFocused } from '@react-navigation/native';
import {
  BARCODE_SYMBOLOGIES,
  INVALID_BARCODE_MESSAGE,
  normalizeBarcode,
} from '#domain/barcode';
import { parseDrawerUrl } from '#domain/drawer-links';
import { Screen } from '../../common/screen.js';
import { useServices } from '../../common/services-context.js';
import { ThemeProvider } from '../../common/theme.js';
import { useOverlays } from '../../common/use-overlays.js';
import { CodeScanner } from '../../components/barcodes/code-scanner.js';
import { useSession, useSessionState } from '../../store/hooks.js';
import { selectItemsByBarcode } from '../../store/photos/photo-selectors.js';
import { selectDrawerByQrCode } from '../../store/selectors.js';

const SYMBOLOGIES = ['qr', ...BARCODE_SYMBOLOGIES];

export function ScannerScreen({ navigation }) {
  const { config } = useServices();
  const { inventory } = useSession();
  const hasSynced = useSessionState(state => state.hasSynced);
  const { showConfirmation } = useOverlays();
  const [isPrompting, setIsPrompting] = useState(false);
  const isActive = useIsFocused() && !isPrompting;

  function openDrawer(qrCode) {
    const drawer = selectDrawerByQrCode(inventory, qrCode);
    if (drawer) {
      navigation.replace('Drawer', { drawerId: drawer.id });
    } else {
      navigation.replace('DrawerLink', { qrCode });
    }
  }

  async function offerNewItem(barcode) {
    setIsPrompting(true);
    const isAccepted = await showConfirmation({
      title: 'Not in your inventory',
      message: `None of your items has the barcode ${barcode}. Add it, and Drawerdex looks up its name.`,
      confirmLabel: 'Add item',
      cancelLabel: 'Keep scanning',
    });
    if (isAccepted) {
      navigation.replace('ItemEditor', { barcode });
    } else {
      setIsPrompting(false);
    }
  }

  function handleLabelScan(url) {
    const qrCode = parseDrawerUrl(config.linkHost, url);
    if (!qrCode) {
      return 'That code isn’t a Drawerdex label.';
    }
    openDrawer(qrCode);
    return null;
  }

  function handleBarcodeScan(value, symbology) {
    const barcode = normalizeBarcode(value, symbology);
    if (!barcode) {
      return INVALID_BARCODE_MESSAGE;
    }
    if (!hasSynced) {
      return 'Your inventory is still loading. Scan again in a moment.';
    }
    const items = selectItemsByBarcode(inventory, barcode);
    const item = items.find(({ role }) => role !== 'guest') ?? items[0];
    if (item) {
      navigation.replace('ItemDetail', { itemId: item.id });
    } else {
      offerNewItem(barcode);
    }
    return null;
  }

  function handleScan({ value, symbology }) {
    // The camera delivers frames until it has stopped.
    if (!isActive) {
      return null;
    }
    return symbology === 'qr'
      ? handleLabelScan(value)
      : handleBarcodeScan(value, symbology);
  }

  return (
    <ThemeProvider preference="dark">
      <Screen title="Scan">
        <CodeScanner
          symbologies={SYMBOLOGIES}
          hint="Point at a drawer label or a product barcode"
          isActive={isActive}
          onScan={handleScan}
        />
      </Screen>
    </ThemeProvider>
  );
}
