import packageJson from '../../package.json';
import { readCodes } from './barcode-reader.js';
import { createBilling } from './billing.js';
import { CameraView } from './camera-view.js';
import { DatePicker } from './date-picker.js';
import { chooseFiles, downloadFile, showSystemDialog } from './dom.js';
import { files } from './files.js';
import { images, labelFont } from './images.js';
import { createNotifications } from './notifications.js';
import {
  getPermission,
  requestPermission,
  setPermission,
} from './permissions.js';
import { loadStorage } from './storage.js';
import {
  biometrics,
  createAppState,
  createBackHandler,
  createLinks,
  globalErrors,
  locale,
  network,
} from './system.js';

/**
 * The browser's counterpart of createDeviceServices. The global `previewDevice`
 * raises the phone's events from the browser console or from Playwright.
 */
export async function createStandInServices() {
  const openStorage = await loadStorage();
  const { appState, setAppState } = createAppState();
  const { links, openLink } = createLinks();
  const notifications = createNotifications();
  const billing = createBilling(openStorage('test-store'));

  window.previewDevice = {
    setAppState,
    openLink,
    setPermission,
    listScheduledNotifications: notifications.listScheduled,
    approvePendingPurchase: billing.approvePendingPurchase,
  };

  return {
    config: { linkHost: 'drawerdex.test', appVersion: packageJson.version },
    openStorage,
    network,
    appState,
    backHandler: createBackHandler(),
    haptics: { trigger() {} },
    links,
    locale,
    globalErrors,
    DatePicker,
    camera: {
      getPermission: () => getPermission('camera'),
      requestPermission: () => requestPermission('camera'),
    },
    CameraView,
    imagePicker: {
      pickImages: ({ limit } = {}) => chooseFiles({ accept: 'image/*', limit }),
    },
    images,
    barcodeReader: { readCodes },
    files,
    documentPicker: {
      async pickDocument() {
        const [file] = await chooseFiles({ accept: '.csv,.tsv,.txt,.json' });
        return file ?? null;
      },
    },
    share: {
      shareFile: downloadFile,
      async shareText({ text }) {
        await showSystemDialog({ title: 'Share', content: text });
      },
    },
    printer: {
      printPdf: file => downloadFile({ ...file, mimeType: 'application/pdf' }),
    },
    labelFont,
    biometrics,
    privacyScreen: { setEnabled() {} },
    notifications,
    billing,
  };
}
