import 'react-native-get-random-values';
import packageJson from '../../package.json';
import { barcodeReader } from './barcode-reader.js';
import { createBilling } from './billing.js';
import { biometrics } from './biometrics.js';
import { camera, CameraView } from './camera.js';
import { DatePicker } from './date-picker.js';
import { printer, share } from './file-output.js';
import { files } from './files.js';
import { images } from './images.js';
import { labelFont } from './label-font.js';
import { createNotifications } from './notifications.js';
import { documentPicker, imagePicker } from './pickers.js';
import { openStorage } from './storage.js';
import {
  appState,
  backHandler,
  createNetwork,
  globalErrors,
  haptics,
  links,
  locale,
  privacyScreen,
} from './system.js';

export function createDeviceServices({ linkHost }) {
  return {
    config: { linkHost, appVersion: packageJson.version },
    openStorage,
    network: createNetwork(),
    appState,
    backHandler,
    haptics,
    links,
    locale,
    globalErrors,
    DatePicker,
    camera,
    CameraView,
    imagePicker,
    images,
    barcodeReader,
    files,
    documentPicker,
    share,
    printer,
    labelFont,
    biometrics,
    privacyScreen,
    notifications: createNotifications(),
    billing: createBilling(),
  };
}
