// Importing this file registers mock native modules, so that a test runs each
// library's real JavaScript. Import it before any adapter.
import { NativeModules, Platform } from 'react-native';
import { createNativeFileSystem } from './native-file-system.js';

// Nitro libraries create their native objects at import, so they are mocked whole.
jest.mock('react-native-nitro-modules', () => ({}));
jest.mock('react-native-nitro-image', () => ({ loadImage: jest.fn() }));
jest.mock('react-native-vision-camera', () => ({
  Camera: jest.fn(() => null),
  CommonResolutions: {},
  useCameraDevice: jest.fn(),
  usePhotoOutput: jest.fn(),
  VisionCamera: { requestCameraPermission: jest.fn() },
}));
jest.mock('react-native-vision-camera-barcode-scanner', () => ({
  createBarcodeScanner: jest.fn(),
  useBarcodeScannerOutput: jest.fn(),
}));

function createModule(asyncMethodNames, members) {
  const methodNames = ['addListener', 'removeListeners', ...asyncMethodNames];
  return {
    getConstants: () => ({}),
    ...Object.fromEntries(
      methodNames.map(name => [name, jest.fn(async () => null)]),
    ),
    ...members,
  };
}

export const nativeModules = {
  ImagePicker: createModule(['launchImageLibrary']),
  NotifeeApiModule: createModule([
    'cancelAllNotifications',
    'createChannel',
    'createTriggerNotification',
    'displayNotification',
    'getInitialNotification',
    'getNotificationSettings',
    'getTriggerNotifications',
    'requestPermission',
  ]),
  PrivacyScreen: createModule(['setEnabled']),
  ReactNativeBiometrics: createModule(['isSensorAvailable', 'simplePrompt']),
  ReactNativeBlobUtil: createModule(
    [
      'cancelRequest',
      'enableUploadProgressReport',
      'fetchBlob',
      'fetchBlobForm',
    ],
    createNativeFileSystem(),
  ),
  RNCNetInfo: createModule(['configure'], {
    getCurrentState: async () => ({ isConnected: true }),
  }),
  RNDocumentPicker: createModule(['keepLocalCopy', 'pick']),
  RNHapticFeedback: createModule(['trigger']),
  RNLocalize: createModule([], { getCountry: () => 'DE' }),
  RNPrint: createModule(['print']),
  RNShare: createModule(['open']),
  StoreBilling: createModule([
    'finishTransaction',
    'getProducts',
    'listPurchases',
    'purchase',
    'showSubscriptionSettings',
    'syncPurchases',
  ]),
};

Object.assign(NativeModules, nativeModules);

const defaultPlatform = Platform.OS;

/** Sets `Platform.OS` until the end of the test. */
export function setPlatform(platform) {
  Platform.OS = platform;
}

afterEach(() => {
  setPlatform(defaultPlatform);
  jest.clearAllMocks();
});
